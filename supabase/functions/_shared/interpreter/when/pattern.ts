// What the dates of a repeating message are for: "monthly on the 5th" names its day,
// "weekly, 5 March" its start, and "Tuesdays in March" its bounds.
import { runOf, WEEKEND } from '../spans/rules/day-set.ts';
import type { Days, NthDay, Repeat } from '../spans/values.ts';
import { isOneDay, longestMonth, partsOf, type Run } from './calendar.ts';
import { findDays } from './days.ts';
import type { Request } from './starts.ts';

export interface Pattern extends Repeat {
  /** Days of the year, for a yearly series. */
  yearDays?: { month: number; day: NthDay }[];
  /** A day that was named without "starting". */
  firstDay?: number;
  /** It happens only on these days. */
  within?: Run[];
}

/** The values that every description gives, or undefined if one of them gives none. */
function allAs<Value>(list: Days[], read: (days: Days) => Value[] | undefined): Value[] | undefined {
  const values = list.map(read);
  return values.includes(undefined) ? undefined : values.flatMap((value) => value ?? []);
}

function weekdaysOf(days: Days): number[] | undefined {
  if (days.type === 'weekday') return days.which ? undefined : [days.weekday];
  if (days.type !== 'range') return undefined;
  const [first, last] = asWeekdays([days.from, days.to]) ?? [];
  return first === undefined || last === undefined ? undefined : runOf(first, last, 7);
}

export const asWeekdays = (list: Days[]): number[] | undefined => allAs(list, weekdaysOf);

function nthDaysOf(days: Days): NthDay[] | undefined {
  if (days.type === 'date' && !days.month && days.day <= 31) return [{ nth: days.day, of: 'day' }];
  if (days.type === 'weekday' && days.which === 'last') return [{ nth: -1, of: days.weekday }];
  const isOfTheMonth =
    days.type === 'nth' &&
    days.within.type === 'current' &&
    days.within.unit === 'month' &&
    days.within.plus === 0;
  return isOfTheMonth ? [days.day] : undefined;
}

export const asNthDays = (list: Days[]): NthDay[] | undefined => allAs(list, nthDaysOf);

function yearDaysOf(days: Days): Pattern['yearDays'] {
  if (days.type !== 'date' || !days.month || days.year || days.day > longestMonth(days.month))
    return undefined;
  return [{ month: days.month, day: { nth: days.day, of: 'day' } }];
}

function monthsOf(days: Days): number[] | undefined {
  if (days.type === 'month') return days.year ? undefined : [days.month];
  if (days.type !== 'range') return undefined;
  const [first, last] = allAs([days.from, days.to], monthsOf) ?? [];
  return first && last ? runOf(first, last, 12, 1) : undefined;
}

const isUnbroken = (months: number[]) =>
  months.every((month, index) => index === 0 || month === ((months[index - 1] ?? 0) % 12) + 1);

export const repeatsByDay = ({ every, weekdays, nthDays, rota }: Repeat): boolean =>
  !!(every ?? weekdays ?? nthDays ?? rota);

/** Dates that complete the repetition itself. */
function asPartOfRule(repeat: Repeat, list: Days[]): Pattern | undefined {
  const { every, stepMin, rota, everyYear } = repeat;
  const unit = every?.unit;
  const isForOneDay = stepMin !== undefined && !repeatsByDay(repeat);
  if (isForOneDay) return undefined;

  const [only] = list;
  const isWeekend =
    unit === 'week' && !repeat.weekdays && only?.type === 'current' && only.unit === 'weekend';
  const weekdays = isWeekend ? WEEKEND : asWeekdays(list);
  const countsDays = !!rota || (unit === 'day' && weekdays?.length === 1);
  if (weekdays && !countsDays) {
    // "Every weekend, on Saturday" narrows.
    const narrows = weekdays.every((day) => repeat.weekdays?.includes(day));
    return { ...repeat, weekdays: narrows ? weekdays : [...(repeat.weekdays ?? []), ...weekdays] };
  }

  const nthDays = asNthDays(list);
  const takesNthDays = unit ? unit === 'month' || unit === 'year' : !repeat.weekdays && !rota;
  if (nthDays && takesNthDays) return { ...repeat, nthDays: [...(repeat.nthDays ?? []), ...nthDays] };

  const yearDays = unit === 'year' ? allAs(list, yearDaysOf) : undefined;
  if (yearDays) return { ...repeat, yearDays };

  const months = allAs(list, monthsOf);
  return months && (unit === 'year' || everyYear || !isUnbroken(months)) ? { ...repeat, months } : undefined;
}

export function patternOf(repeat: Repeat, list: Days[] | undefined, { when, calendar }: Request): Pattern {
  if (!list) return repeat;
  const completed = asPartOfRule(repeat, list);
  if (completed) return completed;

  const runs = findDays(list, calendar, 'date');
  const unit = repeat.every?.unit;
  const hasOwnEnd =
    !!(when.end ?? when.lasting ?? when.count) || (when.lengthMin ?? 0) >= (repeat.stepMin ?? 1);
  const isForTheseDays = repeatsByDay(repeat)
    ? unit === 'day' && runs.length > 1
    : repeat.stepMin !== undefined && !hasOwnEnd;
  if (isForTheseDays || !runs.every(isOneDay)) {
    const startsOnDay = list[0]?.type === 'range' && list[0].from.type !== 'month';
    return { ...repeat, within: runs, firstDay: startsOnDay ? runs[0]?.from : undefined };
  }

  const dates = runs.map(({ from }) => partsOf(from));
  const pattern = { ...repeat, firstDay: Math.min(...runs.map(({ from }) => from)) };
  const nthDays = dates.map(({ day }, index): NthDay => {
    const days = list[index];
    return days?.type === 'nth' ? days.day : { nth: day, of: 'day' };
  });
  if (repeat.weekdays ?? repeat.nthDays) return pattern;
  if (unit === 'week') return { ...pattern, weekdays: dates.map(({ weekday }) => weekday) };
  if (unit === 'month') return { ...pattern, nthDays };
  if (unit !== 'year') return pattern;
  return {
    ...pattern,
    yearDays: dates.map(({ month }, index) => ({ month, day: nthDays[index] as NthDay })),
  };
}

/** "Every third Saturday" counts weeks when it starts on a Saturday that is not the third of its month. */
export function resolveEveryNth(pattern: Pattern, firstDay?: number): Pattern {
  const { everyNth, every, nthDays: [only, other] = [] } = pattern;
  if (!everyNth || every || !only || other || only.nth < 3 || firstDay === undefined) return pattern;
  const { day, weekday } = partsOf(firstDay);
  return weekday === only.of && Math.ceil(day / 7) !== only.nth
    ? { ...pattern, nthDays: undefined, weekdays: [weekday], every: { count: only.nth, unit: 'week' } }
    : pattern;
}
