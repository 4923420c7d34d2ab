// New times for a series. What was skipped stays skipped, and what was moved stays where it is.
import type { Series } from '../schemas/item.ts';
import type { LocalTime } from '../schemas/time.ts';
import { midnightOf, MINUTE, minuteOfDay } from '../time/local.ts';
import { isoOf, wallToInstant } from '../time/zone.ts';
import { dailyTimes } from './pattern.ts';
import { parseRule, type Rule } from './rule.ts';
import { atTimes, beginningAt, exceptionFor } from './series.ts';
import { firstWallOf, intendedWall, lastMatchBefore, startFinder, startsBetween } from './starts.ts';

export type Repeating = Series & { rrule: string };

export const repeats = <Some extends Series>(series: Some): series is Some & Repeating =>
  series.rrule !== null;

/**
 * Rebuilds a series on a rule that begins at `startWall` and gives all or some of its occurrences
 * as `move` moves them. Gives one series, or none when it would end before that.
 */
export function rebuilt(
  series: Series,
  target: { rule: Rule; startWall: number; timeZone: string },
  move: (wall: number) => number,
): Repeating[] {
  const { startWall, timeZone } = target;
  const rule = { ...target.rule, count: undefined, until: undefined };
  const moveStart = (at: number) => wallToInstant(move(intendedWall(series, at)), timeZone);
  const startFrom = startFinder({ ...beginningAt(rule, startWall, timeZone), until: null, exceptions: [] });

  const oldUntil = series.until ? Date.parse(series.until) : Infinity;
  const ends = series.until ?? target.rule.count ?? target.rule.until;
  const oldLast = ends ? lastMatchBefore(startFinder(series), oldUntil + 1) : null;
  const last = oldLast === null ? Infinity : moveStart(oldLast);
  if (startFrom(-Infinity) > last) return [];
  const count = target.rule.count && [...startsBetween(startFrom, -Infinity, last + 1)].length;
  // "Until 30 June" keeps its wording for as long as it ends the series at the same occurrence.
  const keepsEnd = oldLast === null || (!count && oldUntil >= last && oldUntil < startFrom(last + 1));

  const newStarts = new Map<number, number | undefined>();
  for (const { originalStart, newStart } of series.exceptions) {
    newStarts.set(moveStart(Date.parse(originalStart)), newStart ? Date.parse(newStart) : undefined);
  }
  const exceptions = [...newStarts]
    .filter(([original, start]) => startFrom(original) === original && start !== original)
    .map(([original, start]) => exceptionFor(original, start));
  const until = keepsEnd ? series.until : isoOf(last);
  return [{ ...beginningAt({ ...rule, count }, startWall, timeZone), until, exceptions }];
}

/** The same days at another time. Null for a series that happens several times a day. */
export function atTimeOfDay(series: Repeating, localTime: LocalTime): Repeating[] | null {
  const saved = parseRule(series.rrule);
  const first = firstWallOf(series);
  if (dailyTimes(saved, first)?.length !== 1) return null;
  const time = minuteOfDay(localTime) * MINUTE;
  const move = (wall: number) => midnightOf(wall) + time;
  const rule = { ...atTimes(saved, [time]), byHour: undefined, byMinute: undefined };
  return rebuilt(series, { rule, startWall: move(first), timeZone: series.timeZone }, move);
}

/** The same wall-clock times in another zone. */
export function inZone(series: Repeating, timeZone: string): Repeating[] {
  const target = { rule: parseRule(series.rrule), startWall: firstWallOf(series), timeZone };
  return rebuilt(series, target, (wall) => wall);
}
