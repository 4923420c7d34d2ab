// RFC 5545 rules as text and as data. What Brolly cannot follow exactly is refused here, with the reason.
import { BrollyError } from '../schemas/errors.ts';
import { LIMITS } from '../schemas/limits.ts';
import { localDate, moment, type LocalDate, type Moment } from '../schemas/time.ts';
import { cached } from '../time/cached.ts';

const FREQUENCIES = ['MINUTELY', 'HOURLY', 'DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY'] as const;
const DAY_CODES = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'];
const LONGEST_INTERVAL = 10_000;
const HIGHEST_COUNT = 2000;

/** The lowest and highest value of each list. Negative values count from the end. */
const LISTS = {
  byMonth: [1, 12],
  byWeekNo: [-53, 53],
  byYearDay: [-366, 366],
  byMonthDay: [-31, 31],
  byHour: [0, 23],
  byMinute: [0, 59],
  bySetPos: [-366, 366],
} as const;
type ListName = keyof typeof LISTS;
const LIST_NAMES = Object.keys(LISTS) as ListName[];

export type Frequency = (typeof FREQUENCIES)[number];

export interface RuleDay {
  /** Monday is 0. */
  weekday: number;
  /** 2 for the second such day, -1 for the last. */
  nth?: number;
}

export interface Rule extends Partial<Record<ListName, number[]>> {
  freq: Frequency;
  interval: number;
  byDay?: RuleDay[];
  /** Monday, 0, unless given. */
  weekStart?: number;
  count?: number;
  until?: LocalDate | Moment;
}

export const TOO_DENSE = `The shortest repetition is every ${LIMITS.shortestRepeatMin} minutes.`;

export const isSubDaily = (rule: Rule): boolean => rule.freq === 'HOURLY' || rule.freq === 'MINUTELY';

/** For a daily or slower rule. */
export const timesPerDay = (rule: Rule): number => (rule.byHour?.length ?? 1) * (rule.byMinute?.length ?? 1);

function refuse(reason: string): never {
  throw new BrollyError('refused', `I can't use that repetition: ${reason}.`);
}

function readNumber(part: string, text: string, [lowest, highest]: readonly [number, number]): number {
  const value = Number(text);
  const fits = value >= lowest && value <= highest && (value !== 0 || lowest === 0);
  if (!/^[+-]?\d+$/.test(text) || !fits) refuse(`${part} can't be "${text}"`);
  return value;
}

function readWeekday(code: string): number {
  if (!DAY_CODES.includes(code)) refuse(`"${code}" is not a day of the week`);
  return DAY_CODES.indexOf(code);
}

function readDay(text: string): RuleDay {
  const nth = /^[+-]?\d+/.exec(text)?.[0] ?? '';
  const weekday = readWeekday(text.slice(nth.length));
  return nth ? { weekday, nth: readNumber('BYDAY', nth, [-53, 53]) } : { weekday };
}

function readUntil(text: string): LocalDate | Moment {
  const until = text
    .replace(/^(\d{4})(\d\d)(\d\d)/, '$1-$2-$3')
    .replace(/T(\d\d)(\d\d)(\d\d)/, 'T$1:$2:$3')
    .replace(/(T\d\d:\d\d):\d\d$/, '$1');
  if (!localDate.or(moment).safeParse(until).success) refuse(`UNTIL can't be "${text}"`);
  return until;
}

function readPart(name: string, value: string): Partial<Rule> {
  const values = [...new Set(value.split(','))];
  switch (name) {
    case 'FREQ':
      if (value === 'SECONDLY') throw new BrollyError('refused', TOO_DENSE);
      return { freq: FREQUENCIES.find((freq) => freq === value) ?? refuse(`FREQ can't be "${value}"`) };
    case 'INTERVAL':
      return { interval: readNumber(name, value, [1, LONGEST_INTERVAL]) };
    case 'COUNT':
      if (Number(value) > HIGHEST_COUNT) refuse('I can count up to 2,000 times');
      return { count: readNumber(name, value, [1, HIGHEST_COUNT]) };
    case 'UNTIL':
      return { until: readUntil(value) };
    case 'WKST':
      return { weekStart: readWeekday(value) };
    case 'BYDAY':
      return { byDay: values.map(readDay).sort((a, b) => a.weekday - b.weekday) };
    case 'BYSECOND':
      return /^0+$/.test(value) ? {} : refuse('times are kept to the minute');
  }
  const list = LIST_NAMES.find((key) => key.toUpperCase() === name) ?? refuse(`${name} is not supported`);
  const numbers = new Set(values.map((text) => readNumber(name, text, LISTS[list])));
  return { [list]: [...numbers].sort((a, b) => a - b) };
}

function checkCombination(rule: Rule): void {
  const hasNth = rule.byDay?.some((day) => day.nth);
  if (hasNth && rule.freq !== 'MONTHLY' && rule.freq !== 'YEARLY') {
    refuse('a numbered weekday needs a monthly or yearly rule');
  }
  if (hasNth && rule.byWeekNo) refuse("a numbered weekday can't go with week numbers");
  if (hasNth && rule.byDay?.some((day) => !day.nth)) {
    refuse('numbered and plain weekdays each need a schedule of their own');
  }
  if ((rule.byWeekNo || rule.byYearDay) && rule.freq !== 'YEARLY') {
    refuse('weeks and days of the year need a yearly rule');
  }
  if (rule.byMonthDay && rule.freq === 'WEEKLY') refuse("a weekly rule can't name days of the month");
  if (!rule.bySetPos) return;
  if (isSubDaily(rule) || rule.freq === 'DAILY') refuse('BYSETPOS needs a weekly, monthly or yearly rule');
  if (timesPerDay(rule) > 1) {
    refuse('with BYSETPOS, each time of day needs a schedule of its own');
  }
}

/** Callers share the result, so they copy it to change it. */
export const parseRule = cached(10_000, (text: string): Readonly<Rule> => {
  const compact = text.toUpperCase().replace(/\s/g, '');
  const seen = new Set<string>();
  const parts: Partial<Rule> = {};
  for (const part of compact.replace(/^RRULE:/, '').split(';')) {
    if (!part) continue;
    const [name = '', value, extra] = part.split('=');
    if (value === undefined || extra !== undefined) refuse(`"${part}" is not a part of a rule`);
    if (seen.has(name)) refuse(`${name} is given twice`);
    seen.add(name);
    Object.assign(parts, readPart(name, value));
  }
  const rule = { interval: 1, ...parts, freq: parts.freq ?? refuse("it doesn't say how often") };
  checkCombination(rule);
  return rule;
});

function formatUntil(until: LocalDate | Moment): string {
  if (until.length > 16) return new Date(until).toISOString().replace(/[-:]|\.\d+/g, '');
  return until.replace(/[-:]/g, '') + (until.length === 16 ? '00' : '');
}

export function formatRule(rule: Rule): string {
  const parts = [
    ['FREQ', rule.freq],
    ['INTERVAL', rule.interval !== 1 && String(rule.interval)],
    ['BYDAY', rule.byDay?.map((day) => `${day.nth ?? ''}${DAY_CODES[day.weekday]}`).join()],
    ...LIST_NAMES.map((list) => [list.toUpperCase(), rule[list]?.join()]),
    ['WKST', rule.weekStart && DAY_CODES[rule.weekStart]],
    ['COUNT', rule.count?.toString()],
    ['UNTIL', rule.until && formatUntil(rule.until)],
  ];
  return parts
    .filter(([, value]) => value)
    .map((part) => part.join('='))
    .join(';');
}
