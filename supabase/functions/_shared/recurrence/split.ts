import type { Series } from '../schemas/item.ts';
import { isoOf } from '../time/zone.ts';
import { movedOccurrences } from './cursor.ts';
import { hasEnded, nextOccurrences } from './expand.ts';
import { formatRule, isSubDaily, parseRule } from './rule.ts';
import { beginningAt, exceptionFor, onceAt } from './series.ts';
import { intendedWall, lastMatchBefore, startFinder, startsBetween } from './starts.ts';

/** The series with another end, or none. COUNT gives way to it. */
export function endingAt(series: Series, until: number | null): Series {
  const { startAt, timeZone, rrule, exceptions } = series;
  return {
    startAt,
    timeZone,
    rrule: rrule && formatRule({ ...parseRule(rrule), count: undefined, until: undefined }),
    until: rrule && until !== null ? isoOf(until) : null,
    exceptions: exceptions.filter(({ originalStart }) => Date.parse(originalStart) <= (until ?? Infinity)),
  };
}

function partsBefore(series: Series, at: number): Series[] {
  const startFrom = startFinder(series);
  const hasEnd = !series.rrule || series.until;
  if (hasEnd && startFrom(at) === Infinity) return [series];
  const last = lastMatchBefore(startFrom, at);
  return last === null ? [] : [endingAt(series, last)];
}

function partsFrom(series: Series, at: number): Series[] {
  const startFrom = startFinder(series);
  const first = startFrom(at);
  if (first === Infinity) return [];
  if (!series.rrule || first === startFrom(-Infinity)) return [series];
  const rule = parseRule(series.rrule);
  const count = rule.count && [...startsBetween(startFrom, first, Infinity)].length;
  const part = {
    ...beginningAt({ ...rule, count }, intendedWall(series, first), series.timeZone),
    until: series.until,
    exceptions: series.exceptions.filter(({ originalStart }) => Date.parse(originalStart) >= first),
  };

  // "Every 45 minutes" cannot be taken up in the hour that the clocks skip, so that start stands alone.
  const opening = (some: Series) => JSON.stringify(nextOccurrences({ ...some, exceptions: [] }, first, 30));
  if (!isSubDaily(rule) || opening(part) === opening(series)) return [part];
  const exception = part.exceptions.find(({ originalStart }) => Date.parse(originalStart) === first);
  const start = exception ? exception.newStart : part.startAt;
  return [...partsFrom(series, first + 1), ...(start ? [onceAt(Date.parse(start), series.timeZone)] : [])];
}

/** The series with these occurrences skipped, whether or not they had moved. */
export function skipping(series: Series, originalStarts: number[]): Series {
  const { startAt, timeZone, rrule, until } = series;
  const skipped = new Set(originalStarts);
  const others = series.exceptions.filter(({ originalStart }) => !skipped.has(Date.parse(originalStart)));
  const exceptions = [...others, ...originalStarts.map((at) => exceptionFor(at))];
  return { startAt, timeZone, rrule, until, exceptions };
}

/**
 * Divides a series into what happens before an instant and the rest, changing no occurrence. Each side has
 * its part of the rule first, then a one-time series for each occurrence that had been moved across the cut.
 * An occurrence whose original start is the cut itself is what the cut names, so it goes with the rest.
 */
export function splitSeries(series: Series, at: number): { before: Series[]; after: Series[] } {
  const crossing = movedOccurrences(series).filter(
    ({ start, originalStart }) => (originalStart < at && start >= at) || (originalStart > at && start < at),
  );
  const originals = crossing.map(({ originalStart }) => originalStart);
  const rest = skipping(series, originals);
  const side = (parts: Series[], isOnSide: (start: number) => boolean) => [
    ...parts.filter((part) => !hasEnded(part, -Infinity)),
    ...crossing.filter(({ start }) => isOnSide(start)).map(({ start }) => onceAt(start, series.timeZone)),
  ];
  return {
    before: side(partsBefore(rest, at), (start) => start < at),
    after: side(partsFrom(rest, at), (start) => start >= at),
  };
}
