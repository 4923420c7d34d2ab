// Wall-clock arithmetic. A "wall" number is a local time in epoch milliseconds, read as if it were UTC.
import type { LocalDate, LocalDateTime, LocalTime } from '../schemas/time.ts';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const wallOf = (local: LocalDate | LocalDateTime): number =>
  Date.parse(local.length === 10 ? `${local}T00:00Z` : `${local}Z`);
export const localOf = (wall: number): LocalDateTime => new Date(wall).toISOString().slice(0, 16);

export const dateOf = (local: LocalDate | LocalDateTime): LocalDate => local.slice(0, 10);
export const timeOf = (local: LocalDateTime): LocalTime => local.slice(11, 16);

export const addDays = (date: LocalDate, days: number): LocalDate =>
  dateOf(localOf(wallOf(date) + days * DAY));

/** Monday is 0. */
export const weekdayOf = (local: LocalDate | LocalDateTime): number =>
  (new Date(wallOf(local)).getUTCDay() + 6) % 7;

/** January is 1. */
export const daysInMonth = (year: number, month: number): number =>
  new Date(Date.UTC(year, month, 0)).getUTCDate();

export const minuteOfDay = (time: LocalTime): number =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
export const timeAtMinute = (minute: number): LocalTime => timeOf(localOf(minute * MINUTE));

/** The wall time at which that day began. */
export const midnightOf = (wall: number): number => Math.floor(wall / DAY) * DAY;
