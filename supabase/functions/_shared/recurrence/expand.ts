// The occurrences of one series, with its exceptions applied.
import type { Series } from '../schemas/item.ts';
import { LIMITS } from '../schemas/limits.ts';
import { Cursor, type Occurrence } from './cursor.ts';
import { lastMatchBefore } from './starts.ts';

export type { Occurrence };

/** The first `limit` occurrences that start from `from` up to, but not including, `to`. */
export function occurrencesBetween(
  series: Series,
  from: number,
  to: number,
  limit: number = LIMITS.occurrencesAhead,
): Occurrence[] {
  const found: Occurrence[] = [];
  const cursor = new Cursor(series, from);
  while (cursor.start < to && found.length < limit) {
    found.push({ start: cursor.start, originalStart: cursor.originalStart });
    if (found.length < limit) cursor.advance();
  }
  return found;
}

export const nextOccurrences = (series: Series, from: number, count: number): Occurrence[] =>
  occurrencesBetween(series, from, Infinity, count);

export const hasEnded = (series: Series, now: number): boolean => new Cursor(series, now).start === Infinity;

export function lastOccurrenceBefore(series: Series, before: number): Occurrence | null {
  const cursor = new Cursor(series, -Infinity);
  const start = lastMatchBefore((from) => cursor.seek(from), before);
  return start === null ? null : (nextOccurrences(series, start, 1)[0] ?? null);
}

/** The original starts that are skipped, earliest first. */
export const skippedStarts = (series: Series): number[] =>
  series.exceptions
    .filter((exception) => exception.action === 'skip')
    .map((exception) => Date.parse(exception.originalStart))
    .sort((a, b) => a - b);

/** The start of the last occurrence: Infinity for an unbounded series, -Infinity for one with no occurrence. */
export const getLastStart = (series: Series): number =>
  series.rrule && !series.until ? Infinity : (lastOccurrenceBefore(series, Infinity)?.start ?? -Infinity);
