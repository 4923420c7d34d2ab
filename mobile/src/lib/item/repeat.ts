// The repetitions that the edit form offers, to and from RFC 5545 rules.
import { dayNumber, monthLength, monthNumber } from '../month';
import { ordinal, WEEKDAYS, weekdayOf, type LocalDate } from '../shared';

export const DAY_CODES = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'];
export const FREQUENCY_UNITS = { DAILY: 'day', WEEKLY: 'week', MONTHLY: 'month', YEARLY: 'year' } as const;
const ORDINALS = ['First', 'Second', 'Third', 'Fourth'];
/** How the server stores a day that short months lack. */
const CLAMPED_DAY = /BYMONTHDAY=28,(?:29,)?(?:30,)?(\d+);BYSETPOS=-1/;

type Frequency = keyof typeof FREQUENCY_UNITS;
type MonthlyOn = 'date' | 'nthWeekday' | 'lastWeekday' | 'lastDay';

export interface Repeat {
  /** "kept" is a rule too rich for the form, which passes through as it is. */
  frequency: Frequency | 'never' | 'kept';
  interval: string;
  /** "MO,WE". Null follows the weekday of the date. */
  weekdays: string | null;
  monthlyOn: MonthlyOn;
}

const PLAIN = { interval: '1', weekdays: null, monthlyOn: 'date' } as const;

export const hasInterval = (frequency: Repeat['frequency']): frequency is Frequency =>
  frequency in FREQUENCY_UNITS;

const dayCodeOf = (date: LocalDate) => DAY_CODES[weekdayOf(date)] ?? '';
const weekOfMonth = (date: LocalDate) => Math.ceil(dayNumber(date) / 7);

export const chosenDays = (weekdays: string | null, date: LocalDate): string[] =>
  (weekdays ?? dayCodeOf(date)).split(',');

/** The ways to repeat monthly that include this date. */
export function monthlyChoices(date: LocalDate): { value: MonthlyOn; label: string }[] {
  const weekday = WEEKDAYS[weekdayOf(date)];
  const nth = ORDINALS[weekOfMonth(date) - 1];
  const daysLeft = monthLength(date) - dayNumber(date);
  const choices: ReturnType<typeof monthlyChoices> = [
    { value: 'date', label: `The ${ordinal(dayNumber(date))}` },
  ];
  if (nth) choices.push({ value: 'nthWeekday', label: `${nth} ${weekday}` });
  if (daysLeft < 7) choices.push({ value: 'lastWeekday', label: `Last ${weekday}` });
  if (daysLeft === 0) choices.push({ value: 'lastDay', label: 'Last day' });
  return choices;
}

/** A choice that no longer fits the date, such as "last day" on the 12th, gives way to the date itself. */
export const fittingMonthlyOn = (wanted: MonthlyOn, date: LocalDate): MonthlyOn =>
  monthlyChoices(date).some((choice) => choice.value === wanted) ? wanted : 'date';

function dayParts(repeat: Repeat, date: LocalDate): string[] {
  if (repeat.frequency === 'WEEKLY') return [`BYDAY=${chosenDays(repeat.weekdays, date).join(',')}`];
  const monthDay = `BYMONTHDAY=${dayNumber(date)}`;
  if (repeat.frequency === 'YEARLY') return [`BYMONTH=${monthNumber(date)}`, monthDay];
  if (repeat.frequency !== 'MONTHLY') return [];
  return {
    date: [monthDay],
    nthWeekday: [`BYDAY=${weekOfMonth(date)}${dayCodeOf(date)}`],
    lastWeekday: [`BYDAY=-1${dayCodeOf(date)}`],
    lastDay: ['BYMONTHDAY=-1'],
  }[fittingMonthlyOn(repeat.monthlyOn, date)];
}

/** A rule's parts without its end, which the form holds as a day of its own. */
const patternParts = (rrule: string) =>
  rrule.split(';').filter((part) => !/^(COUNT=|UNTIL=|INTERVAL=1$)/.test(part));

/** The rule for a series that starts on `date`, or null for a one-time item. */
export function ruleOf(repeat: Repeat, date: LocalDate, presentRule: string | null): string | null {
  if (repeat.frequency === 'never') return null;
  if (repeat.frequency === 'kept') return presentRule && patternParts(presentRule).join(';');
  const interval = Number(repeat.interval) > 1 ? [`INTERVAL=${Number(repeat.interval)}`] : [];
  return [`FREQ=${repeat.frequency}`, ...interval, ...dayParts(repeat, date)].join(';');
}

/** The form's reading of a rule. It counts only if it gives the same rule back, so no clause is ever dropped. */
export function repeatOf(rrule: string | null, date: LocalDate): Repeat {
  if (!rrule) return { ...PLAIN, frequency: 'never' };
  const kept: Repeat = { ...PLAIN, frequency: 'kept' };
  const parts = patternParts(rrule.replace(CLAMPED_DAY, 'BYMONTHDAY=$1'));
  const valueOf = (name: string) => parts.find((part) => part.startsWith(`${name}=`))?.split('=')[1];

  const frequency = valueOf('FREQ') as Frequency;
  if (!hasInterval(frequency)) return kept;
  const days = valueOf('BYDAY') ?? null;
  const weekdays = frequency === 'WEEKLY' && days !== dayCodeOf(date) ? days : null;
  const plain: Repeat = { ...PLAIN, frequency, weekdays, interval: valueOf('INTERVAL') ?? '1' };
  if (!rrule.includes(';BY')) return plain;

  const wanted = [...parts].sort().join();
  const readings = monthlyChoices(date).map((choice) => ({ ...plain, monthlyOn: choice.value }));
  return readings.find((reading) => ruleOf(reading, date, null)?.split(';').sort().join() === wanted) ?? kept;
}

/** Whether the rule names its own times of day, which one time field cannot hold. */
export const setsOwnTimes = (rrule: string | null): boolean =>
  /BYHOUR|BYMINUTE|HOURLY|MINUTELY/.test(rrule ?? '');
