import type { Instant, LocalDate, LocalDateTime, Moment } from '../schemas/time.ts';
import { cached } from './cached.ts';
import type { DateStyle } from './format.ts';
import { dateOf, DAY, localOf, SECOND, wallOf } from './local.ts';

/** No zone changes its clocks twice within this. */
const STRETCH = 6 * DAY;

function offsetReader(timeZone: string): (at: number) => number {
  const numeric = 'numeric';
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hourCycle: 'h23',
    year: numeric,
    month: numeric,
    day: numeric,
    hour: numeric,
    minute: numeric,
    second: numeric,
  });
  return (at) => Date.parse(`${format.format(at)} UTC`) - at;
}

/** Intl is slow, so it is asked about each stretch of days once: at its ends, and between if they differ. */
const offsetsIn = cached(600, (timeZone: string) => {
  const read = offsetReader(timeZone);
  const stretch = cached(2000, (index: number) => {
    let unchangedAt = index * STRETCH;
    let changedAt = unchangedAt + STRETCH;
    const before = read(unchangedAt);
    const after = read(changedAt);
    while (before !== after && changedAt - unchangedAt > SECOND) {
      const middle = Math.floor((unchangedAt + changedAt) / 2 / SECOND) * SECOND;
      if (read(middle) === before) unchangedAt = middle;
      else changedAt = middle;
    }
    return { before, after, changedAt };
  });
  return (at: number): number => {
    const { before, after, changedAt } = stretch(Math.floor(at / STRETCH));
    return at < changedAt ? before : after;
  };
});

export function isTimeZone(name: string): boolean {
  try {
    offsetsIn(name);
    return /^[A-Za-z]/.test(name);
  } catch {
    return false;
  }
}

export const instantToWall = (at: number, timeZone: string): number => at + offsetsIn(timeZone)(at);

/** A time that a clock change skips moves forward by the gap. One that happens twice is the first. */
export function wallToInstant(wall: number, timeZone: string): number {
  const offsetAt = offsetsIn(timeZone);
  const before = offsetAt(wall - DAY);
  const after = offsetAt(wall + DAY);
  if (before === after || offsetAt(wall - before) === before) return wall - before;
  return offsetAt(wall - after) === after ? wall - after : wall - before;
}

export const toLocal = (at: number, timeZone: string): LocalDateTime => localOf(instantToWall(at, timeZone));

/** Epoch milliseconds. A day stands for its first minute. */
export const toInstant = (when: LocalDate | Moment, timeZone: string): number =>
  when.length > 16 ? Date.parse(when) : wallToInstant(wallOf(when), timeZone);

/** Epoch milliseconds. A day stands for its last moment. */
export const toLastInstant = (when: LocalDate | Moment, timeZone: string): number =>
  when.length === 10 ? wallToInstant(wallOf(when) + DAY, timeZone) - 1 : toInstant(when, timeZone);

export const startOfDay = (at: number, timeZone: string): number =>
  toInstant(dateOf(toLocal(at, timeZone)), timeZone);

export const isoOf = (at: number): Instant => new Date(at).toISOString();

export const dateStyleOf = (reader: { clock24: boolean; timeZone: string }, now: number): DateStyle => ({
  clock24: reader.clock24,
  today: dateOf(toLocal(now, reader.timeZone)),
});
