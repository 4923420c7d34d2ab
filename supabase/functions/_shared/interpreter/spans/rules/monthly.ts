// Repetition on days of the month or of the year.
import { ordinal } from '../../../time/format.ts';
import { dateOn, THIS_MONTH } from '../days.ts';
import { EVERY, ONE_MONTH, ONE_YEAR } from '../repeats.ts';
import { clause, phrase, PLAIN } from '../rule.ts';
import {
  countsSomething,
  firstWord,
  lastWord,
  not,
  standsAlone,
  wordAfter,
  wordsIn,
  type Site,
} from '../site.ts';
import type { Ask, DayPart, Days, Length, NthDay, Repeat, Said } from '../values.ts';
import { isBetween } from './number.ts';

const onDay = (nth: number): NthDay[] => [{ nth, of: 'day' }];
const monthly = (nthDays: NthDay[], every: Length = ONE_MONTH) =>
  every.unit === 'month' && { every, nthDays };
const yearly = (nthDays: NthDay[], months: number[]): Repeat => ({ every: ONE_YEAR, nthDays, months });
const endsInQuarter = (site: Site) => lastWord(site) === 'quarter';
const onlyIn = (months: number[]) => months.length > 1 && { repeat: { months } };

/** The first days of a quarter fall in its first month, and the last days in its last. */
function quarterly(nthDays: NthDay[]): Repeat | false {
  if (nthDays.every(({ nth }) => nth > 0)) return { nthDays, months: [1, 4, 7, 10] };
  return nthDays.every(({ nth }) => nth < 0) && { nthDays, months: [3, 6, 9, 12] };
}

/** "Every third day" is an interval, and "every first day" a day of the month. */
function countsDays(site: Site): boolean {
  const words = wordsIn(site);
  return words.includes('day') && !words.some((word) => ['first', '1', 'last'].includes(word));
}

const isEverySecond = ([day, other]: NthDay[]) => !other && day?.nth === 2 && typeof day.of === 'number';

/** "First Thursday" repeats without saying so. "Last Thursday" is in the past. */
function numberedWeekdays(nthDays: NthDay[], part?: DayPart): Said | false {
  return (
    nthDays.every(({ of }) => typeof of === 'number') &&
    nthDays.some(({ nth }) => nth !== -1) && { repeat: { nthDays }, dayParts: part && [part] }
  );
}

function anniversaries(days: Days[]): Said | false {
  const namesMonth = (date: Days) => date.type === 'numeric' || (date.type === 'date' && date.month);
  return days.every(namesMonth) && { days, repeat: { every: ONE_YEAR } };
}

/** "The 1st of the month" may be the coming one or all of them. */
function perhapsMonthly([day, other]: NthDay[]): Said | false {
  if (other || day?.of !== 'day') return false;
  const doubt: Ask = {
    slot: 'days',
    question: 'Every month, or just once?',
    chips: ['Every month', 'Just once'],
  };
  return { days: [day.nth > 0 ? dateOn(day.nth) : { type: 'nth', day, within: THIS_MONTH }], doubt };
}

function whichWeekendDay(nth: number): Said | false {
  const place = nth === -1 ? 'Last' : ordinal(nth);
  const chips = ['Saturday', 'Sunday', 'Saturday and Sunday'].map((days) => `${place} ${days} of each month`);
  const doubt: Ask = { slot: 'days', question: 'Which day of that weekend?', chips };
  return isBetween(nth, -1, 4) && { repeat: { every: ONE_MONTH }, doubt };
}

const MONTHLY = [
  phrase('repeat', `${EVERY}? <nthDays> of|in|,? <interval>`, monthly).where(not(endsInQuarter)),
  phrase('repeat', `${EVERY}? <nthDays> of|in! the|a? month`, (nthDays) => ({ nthDays })),
  phrase('repeat', `${EVERY}? <nthDays> of|in? every|each|the! quarter`, quarterly),
  phrase(
    'repeat',
    `${EVERY}! <nthDays>`,
    (nthDays) => !isEverySecond(nthDays) && { nthDays, everyNth: true },
  ).where((site) => !countsDays(site) && !countsSomething(site) && wordAfter(site) !== 'weekend'),
  phrase(
    'repeat',
    `the|day? <number> of ${EVERY}! month`,
    (nth) => isBetween(nth, 1, 31) && monthly(onDay(nth)),
  ),
  phrase(
    'repeat',
    '<interval> on|in day <number>',
    (every, nth) => isBetween(nth, 1, 31) && monthly(onDay(nth), every),
  ),
  phrase(
    'repeat',
    '<interval> on <number>',
    (every, nth) => isBetween(nth, 1, 31) && monthly(onDay(nth), every),
  ).where((site) => ['', 'at', ',', 'to', 'remind'].includes(wordAfter(site))),
  phrase(
    'repeat',
    `${EVERY}|on? day <number> of! the month`,
    (nth) => isBetween(nth, 1, 31) && monthly(onDay(nth)),
  ),
  phrase('repeat', `${EVERY}! month_end|month_-_end|end_of_month|end_of_the_month`, () => monthly(onDay(-1))),
  phrase('repeat', 'the? start|beginning of <interval>', (every) => monthly(onDay(1), every)).where(
    not(endsInQuarter),
  ),
  phrase('repeat', 'the? end of <interval>', (every) => monthly(onDay(-1), every)).where(not(endsInQuarter)),
  phrase('repeat', `the? start|beginning of ${EVERY}! quarter`, () => quarterly(onDay(1))),
  phrase('repeat', `the? end of ${EVERY}! quarter`, () => quarterly(onDay(-1))),
];

const YEARLY = [
  phrase('repeat', `<nthDays> of|in? ${EVERY}! <months>`, yearly),
  phrase('repeat', `${EVERY}! <nthDays> of|in? <months>`, yearly),
  phrase(
    'repeat',
    '<nthDays> of|in! <months>',
    (nthDays, months) => months.length > 1 && { nthDays, months },
  ),
  phrase('repeat', `${EVERY}! <months>`, (months) => ({ every: ONE_YEAR, months })),
];

const CLAUSES = [
  clause('repeat', `on? ${EVERY}! <dates>`, anniversaries),
  clause('repeat', 'on|every? the? <nth> weekend of|in! the|a|each|every month', whichWeekendDay),
  clause('date', 'on|by|for? <nthDays> of! the month', perhapsMonthly),
  clause(
    'repeat',
    'on|for? <nthDays> of|in|of_each_of! the? next|coming <length>',
    (nthDays, { count, unit }) => unit === 'month' && { repeat: { nthDays }, count: count * nthDays.length },
  ),
  clause('repeat', 'on!? <nthDays> <dayPart>?', numberedWeekdays),
  clause('repeat', `on|${EVERY}? <nthDays> <dayPart> of|in! the|each|every month`, (nthDays, part) => ({
    repeat: { nthDays },
    dayParts: [part],
  })),
  clause('repeat', 'on!? the? <nthRun>', (nthDays) => ({ repeat: { nthDays } }))
    .as(PLAIN)
    .inSeries()
    .where((site) => standsAlone(site) || firstWord(site) === 'on'),
  clause('repeat', 'but? only|just! in|during|from|for? <months>', onlyIn),
  clause('repeat', 'in|during|from? <months> only!', onlyIn),
];

export const MONTHLY_RULES = [...MONTHLY, ...YEARLY, ...CLAUSES];
