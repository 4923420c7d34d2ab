// Arithmetic on days. A day is the wall time of its midnight.
import type { DateRange, LocalDate } from '../../schemas/time.ts';
import { formatDay, type DateStyle } from '../../time/format.ts';
import { dateOf, DAY, daysInMonth, HOUR, localOf, midnightOf, MINUTE } from '../../time/local.ts';
import { dateStyleOf, instantToWall } from '../../time/zone.ts';
import type { Length, NthDay } from '../spans/values.ts';
import type { Setting } from './types.ts';

/** Until this hour, "tomorrow" may mean the day that has just begun. */
const END_OF_NIGHT = 4 * HOUR;

/** Days, both ends included. */
export interface Run {
  from: number;
  to: number;
}

/** The present, on the wall clock of the zone that a plan is in. */
export interface Calendar {
  timeZone: string;
  now: number;
  typedAt: number;
  /** The user's own day of typing. */
  today: number;
  inSmallHours: boolean;
  style: DateStyle;
}

export function calendarOf(setting: Setting, timeZone = setting.timeZone): Calendar {
  const usersWall = instantToWall(setting.typedAt, setting.timeZone);
  const today = midnightOf(usersWall);
  return {
    timeZone,
    now: instantToWall(setting.now, timeZone),
    typedAt: instantToWall(setting.typedAt, timeZone),
    today,
    inSmallHours: usersWall - today < END_OF_NIGHT,
    style: dateStyleOf(setting, setting.now),
  };
}

export const oneDay = (day: number): Run => ({ from: day, to: day });
export const isOneDay = ({ from, to }: Run): boolean => from === to;
export const dateOfDay = (day: number): LocalDate => dateOf(localOf(day));
export const rangeOf = ({ from, to }: Run): DateRange => ({ from: dateOfDay(from), to: dateOfDay(to) });
export const dayWords = (day: number, { style }: Calendar): string => formatDay(dateOfDay(day), style.today);

export function partsOf(day: number) {
  const date = new Date(day);
  const weekday = (date.getUTCDay() + 6) % 7;
  return { year: date.getUTCFullYear(), month: date.getUTCMonth() + 1, day: date.getUTCDate(), weekday };
}

export const daysOf = ({ from, to }: Run, most = 366): number[] =>
  Array.from({ length: Math.min(most, (to - from) / DAY + 1) }, (_, index) => from + index * DAY);

export const weekdayFrom = (day: number, weekday: number): number =>
  day + ((weekday - partsOf(day).weekday + 7) % 7) * DAY;

export function weekOf(day: number): Run {
  const to = weekdayFrom(day, 6);
  return { from: to - 6 * DAY, to };
}

/** Months beyond 12 run on into the next year. */
export const monthsFrom = (year: number, month: number, count = 1): Run => ({
  from: Date.UTC(year, month - 1),
  to: Date.UTC(year, month - 1 + count, 0),
});

/** The days of a month in a leap year. */
export const longestMonth = (month: number): number => daysInMonth(2028, month);

const isWorkday = (day: number) => partsOf(day).weekday < 5;

function plusWorkdays(wall: number, count: number): number {
  const step = Math.sign(count) * DAY;
  const weeks = Math.max(0, Math.ceil(Math.abs(count) / 5) - 1);
  let moved = wall + weeks * 7 * step;
  for (let left = Math.abs(count) - weeks * 5; left > 0; left -= Number(isWorkday(moved))) moved += step;
  return moved;
}

/** A month after 31 January is the last day of February. */
export function plus(wall: number, { count, unit }: Length): number {
  if (unit === 'workday') return plusWorkdays(wall, count);
  if (unit !== 'month' && unit !== 'year')
    return wall + count * { minute: MINUTE, day: DAY, week: 7 * DAY }[unit];
  const { year, month, day } = partsOf(wall);
  const later = month + count * (unit === 'year' ? 12 : 1);
  return Date.UTC(year, later - 1, Math.min(day, daysInMonth(year, later))) + wall - midnightOf(wall);
}

export function nthDayOf(run: Run, { nth, of }: NthDay): number | undefined {
  const counts = (day: number) =>
    of === 'day' || (of === 'workday' ? isWorkday(day) : partsOf(day).weekday === of);
  return daysOf(run)
    .filter(counts)
    .at(nth > 0 ? nth - 1 : nth);
}
