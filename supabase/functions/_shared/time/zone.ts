import type { Instant, LocalDate, LocalDateTime, Moment } from '../schemas/time.ts';
import { DAY, localOf, wallOf } from './local.ts';

const formats = new Map<string, Intl.DateTimeFormat>();

function formatFor(timeZone: string): Intl.DateTimeFormat {
  let format = formats.get(timeZone);
  if (!format) {
    const numeric = 'numeric';
    format = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: numeric,
      month: numeric,
      day: numeric,
      hour: numeric,
      minute: numeric,
      second: numeric,
    });
    formats.set(timeZone, format);
  }
  return format;
}

export function isTimeZone(name: string): boolean {
  try {
    formatFor(name);
    return /^[A-Za-z]/.test(name);
  } catch {
    return false;
  }
}

function offsetAt(at: number, timeZone: string): number {
  const second = Math.floor(at / 1000) * 1000;
  return Date.parse(`${formatFor(timeZone).format(second)} UTC`) - second;
}

export const instantToWall = (at: number, timeZone: string): number => at + offsetAt(at, timeZone);

/** A time that a clock change skips moves forward by the gap. One that happens twice is the first. */
export function wallToInstant(wall: number, timeZone: string): number {
  const before = offsetAt(wall - DAY, timeZone);
  const after = offsetAt(wall + DAY, timeZone);
  if (before === after || offsetAt(wall - before, timeZone) === before) return wall - before;
  return offsetAt(wall - after, timeZone) === after ? wall - after : wall - before;
}

export const toLocal = (at: number, timeZone: string): LocalDateTime => localOf(instantToWall(at, timeZone));

/** Epoch milliseconds. A day stands for its first minute. */
export const toInstant = (when: LocalDate | Moment, timeZone: string): number =>
  when.length > 16 ? Date.parse(when) : wallToInstant(wallOf(when), timeZone);

export const isoOf = (at: number): Instant => new Date(at).toISOString();
