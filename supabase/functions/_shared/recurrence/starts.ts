// A series' original starts: its rule in its zone, between its start and its end, before exceptions.
import type { Series } from '../schemas/item.ts';
import { DAY } from '../time/local.ts';
import { instantToWall, toLastInstant, wallToInstant } from '../time/zone.ts';
import { LAST_YEAR } from './days.ts';
import { wallFinder } from './pattern.ts';
import { isSubDaily, parseRule } from './rule.ts';
import type { Finder } from './search.ts';

export const CALENDAR_END = Date.UTC(LAST_YEAR + 1, 0);

/** Where a search of wall times begins, so that one which the clocks have just skipped is still found. */
const earliestWall = (at: number, timeZone: string): number =>
  Math.min(instantToWall(at, timeZone), instantToWall(at - DAY, timeZone) + DAY);

function firstInZone(wallFrom: Finder, from: number, timeZone: string): number {
  let best = Infinity;
  for (let wall = wallFrom(earliestWall(from, timeZone)); wall < Infinity; wall = wallFrom(wall + 1)) {
    const at = wallToInstant(wall, timeZone);
    if (at < from) continue;
    best = Math.min(best, at);
    // A skipped time moves forward, so the search goes on through the times that it has passed.
    if (wall >= instantToWall(best, timeZone)) break;
  }
  return best;
}

/** The original starts from one instant up to, but not including, another. */
export function* startsBetween(startFrom: Finder, from: number, to: number): Generator<number> {
  for (let at = startFrom(from); at < to; at = startFrom(at + 1)) yield at;
}

export function startFinder(series: Series): Finder {
  const first = Date.parse(series.startAt);
  if (!series.rrule) return (from) => (from <= first ? first : Infinity);

  const { timeZone } = series;
  const rule = parseRule(series.rrule);
  const startWall = instantToWall(first, timeZone);
  const anyWallFrom = wallFinder(rule, startWall);
  // Steps count on from the start. One before it that the clocks skip must not move in after it.
  const wallFrom: Finder = isSubDaily(rule) ? (from) => anyWallFrom(Math.max(from, startWall)) : anyWallFrom;
  const until = series.until ?? rule.until;
  let last = until ? toLastInstant(until, timeZone) : CALENDAR_END;

  const startFrom: Finder = (from) => {
    if (from > last) return Infinity;
    const at = firstInZone(wallFrom, Math.max(from, first), timeZone);
    return at <= last ? at : Infinity;
  };

  // A saved series has its count worked into `until`. A draft may not.
  if (rule.count && !series.until) {
    let at = startFrom(first);
    for (let count = 1; count < rule.count; count++) at = startFrom(at + 1);
    last = Math.min(last, at);
  }
  return startFrom;
}

/** Searches backwards, by halving. */
export function lastMatchBefore(startFrom: Finder, before: number): number | null {
  let found = startFrom(-Infinity);
  let limit = Math.min(before, CALENDAR_END);
  if (found >= limit) return null;
  while (startFrom(found + 1) < limit) {
    const middle = Math.ceil((found + limit) / 2);
    const later = startFrom(middle);
    if (later < limit) found = later;
    else limit = middle;
  }
  return found;
}

/** The wall time that the rule gives an original start. In a skipped hour, no clock ever shows it. */
export function intendedWall(series: Series, originalStart: number): number {
  const { rrule, timeZone } = series;
  const shown = instantToWall(originalStart, timeZone);
  const skipped = earliestWall(originalStart, timeZone);
  if (!rrule || skipped === shown || wallToInstant(skipped, timeZone) !== originalStart) return shown;
  const wallFrom = wallFinder(parseRule(rrule), instantToWall(Date.parse(series.startAt), timeZone));
  return wallFrom(shown) === shown ? shown : skipped;
}

export const firstWallOf = (series: Series): number => intendedWall(series, Date.parse(series.startAt));
