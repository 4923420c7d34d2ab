// Dates and times in words, for the server and the app alike.
import type { LocalDate, LocalDateTime, LocalTime } from '../schemas/time.ts';
import { timeOf, weekdayOf } from './local.ts';

export const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];
export const MONTHS = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

/** How one reader sees dates. */
export interface DateStyle {
  clock24: boolean;
  /** A date in another year shows its year. */
  today: LocalDate;
}

/** "5:00 PM" or "17:00". */
export function formatTime(time: LocalTime, clock24: boolean): string {
  if (clock24) return time;
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** "Sat 16 Jan". */
export function formatDay(date: LocalDate | LocalDateTime, today: LocalDate): string {
  const weekday = WEEKDAYS[weekdayOf(date)]?.slice(0, 3);
  const month = MONTHS[Number(date.slice(5, 7)) - 1]?.slice(0, 3);
  const year = date.slice(0, 4);
  return `${weekday} ${Number(date.slice(8, 10))} ${month}${today.startsWith(year) ? '' : ` ${year}`}`;
}

/** "Sat 16 Jan at 5:00 PM". */
export const formatDayTime = (local: LocalDateTime, style: DateStyle): string =>
  `${formatDay(local, style.today)} at ${formatTime(timeOf(local), style.clock24)}`;

export const countOf = (count: number, noun: string): string => `${count} ${noun}${count === 1 ? '' : 's'}`;

/** "1 hour 30 minutes". */
export function formatMinutes(minutes: number): string {
  const parts: [number, string][] = [
    [Math.floor(minutes / 1440), 'day'],
    [Math.floor(minutes / 60) % 24, 'hour'],
    [minutes % 60, 'minute'],
  ];
  const words = parts.filter(([count]) => count > 0).map(([count, unit]) => countOf(count, unit));
  return words.join(' ') || '0 minutes';
}

/** "New York" for America/New_York. */
export const zoneName = (timeZone: string): string =>
  timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');

/** "a, b and c". */
export const joinWords = (words: readonly string[], last = 'and'): string =>
  words.length < 2 ? words.join('') : `${words.slice(0, -1).join(', ')} ${last} ${words.at(-1)}`;

/** "1st", "12th", "23rd". */
export function ordinal(number: number): string {
  const isTeen = Math.floor(number / 10) % 10 === 1;
  return `${number}${(!isTeen && ['th', 'st', 'nd', 'rd'][number % 10]) || 'th'}`;
}

export const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);
