// A whole series moved earlier or later, across midnight too.
import type { Lead, Series } from '../schemas/item.ts';
import type { DateRange, LocalDate, LocalTime } from '../schemas/time.ts';
import type { Schedule } from '../schemas/tools.ts';
import { dateOf, DAY, HOUR, localOf, midnightOf, MINUTE } from '../time/local.ts';
import { instantToWall, toInstant, toLastInstant, toLocal, wallToInstant } from '../time/zone.ts';
import { movedOccurrences } from './cursor.ts';
import { nextOccurrences, skippedStarts } from './expand.ts';
import { dailyTimes, wallFinder, withDaysOf } from './pattern.ts';
import { atTimeOfDay, rebuilt, repeats, type Repeating } from './retime.ts';
import { isSubDaily, parseRule, type Rule } from './rule.ts';
import { atTimes, onceAt } from './series.ts';
import { shiftDays } from './shift-days.ts';
import { endingAt, skipping, splitSeries } from './split.ts';
import { firstWallOf, startFinder, startsBetween } from './starts.ts';

/** Whole days keep the time of day across a clock change. Anything else is elapsed time. */
export function shiftInstant(at: number, minutes: number, timeZone: string): number {
  const by = minutes * MINUTE;
  return by !== 0 && by % DAY === 0 ? wallToInstant(instantToWall(at, timeZone) + by, timeZone) : at + by;
}

/** Sorts times into as few groups as BYHOUR × BYMINUTE can spell once they have moved, each within one day. */
function groupTimes(times: number[], by: number): number[][] {
  const groups = new Map<string, number[]>();
  for (const hour of new Set(times.map((time) => Math.floor((time + by) / HOUR)))) {
    const inHour = times.filter((time) => Math.floor((time + by) / HOUR) === hour);
    const key = `${Math.floor(hour / 24)} ${inHour.map((time) => time + by - hour * HOUR)}`;
    groups.set(key, [...(groups.get(key) ?? []), ...inHour]);
  }
  return [...groups.values()];
}

/** Moves the rule's occurrences, which can take several rules. Null when no rules give the result. */
export function shiftRule(series: Repeating, minutes: number): Repeating[] | null {
  const { timeZone } = series;
  const by = minutes * MINUTE;
  const first = firstWallOf(series);
  const saved = withDaysOf(parseRule(series.rrule), first);
  const partOn = (rule: Rule, oldStart: number) =>
    rebuilt(series, { rule, startWall: oldStart + by, timeZone }, (wall) => wall + by);

  const isNarrowed = saved.byHour || saved.byMinute || saved.byDay || saved.byMonthDay || saved.byMonth;
  if (isSubDaily(saved) && !isNarrowed) return partOn(saved, first);
  const times = dailyTimes(saved, first);
  if (!times) return null;

  const parts = [];
  for (const group of groupTimes(times, by)) {
    const old = atTimes(saved, group);
    const oldStart = Math.min(...group.map((time) => wallFinder(atTimes(saved, [time]), first)(first)));
    const days = (midnightOf(oldStart + by) - midnightOf(oldStart)) / DAY;
    const rule = shiftDays({ ...old, byHour: undefined, byMinute: undefined }, midnightOf(oldStart), days);
    if (!rule) return null;
    const newTimes = group.map((time) => time + by - days * DAY);
    parts.push(partOn(group.length > 1 ? atTimes(rule, newTimes) : rule, oldStart));
  }
  return parts.flat();
}

/** For each day with a skip, the original starts on it that are not skipped. */
function unskippedByDay(series: Series): [LocalDate, number[]][] {
  const { timeZone } = series;
  const startFrom = startFinder(series);
  const skipped = new Set(skippedStarts(series));
  const days = new Set([...skipped].map((at) => dateOf(toLocal(at, timeZone))));
  return [...days].map((day) => {
    const starts = startsBetween(startFrom, toInstant(day, timeZone), toLastInstant(day, timeZone));
    return [day, [...starts].filter((at) => !skipped.has(at))];
  });
}

/** The days on which all of a series' occurrences are skipped. */
export const skippedDays = (series: Series): LocalDate[] =>
  unskippedByDay(series).flatMap(([day, left]) => (left.length === 0 ? [day] : []));

/** Joins skipped days that have no occurrence between them. */
function asRanges(days: LocalDate[], series: Series): DateRange[] {
  const startFrom = startFinder(series);
  const ranges: DateRange[] = [];
  for (const day of days) {
    const range = ranges.at(-1);
    const adjoins =
      range && startFrom(toLastInstant(range.to, series.timeZone)) >= toInstant(day, series.timeZone);
    if (adjoins) range.to = day;
    else ranges.push({ from: day, to: day });
  }
  return ranges;
}

/** A schedule can leave out only whole days, so the rest of a partly skipped day becomes one-time schedules. */
export function toSchedules(series: Series): Schedule[] {
  const { timeZone } = series;
  if (!series.rrule) return [{ start: series.startAt }];
  const loose = unskippedByDay(series).flatMap(([, left]) => left);
  const rest = skipping(series, loose);
  const singles = loose.flatMap((start) => toSchedules(onceAt(start, timeZone)));
  if (nextOccurrences(rest, -Infinity, 1).length === 0) return singles;
  const skip = asRanges(skippedDays(rest), series);
  const schedule = {
    start: localOf(firstWallOf(series)),
    rrule: endingAt(series, null).rrule ?? undefined,
    ...(series.until && { until: series.until }),
    ...(skip.length > 0 && { skip }),
  };
  return [schedule, ...singles];
}

function atTime(part: Series, time: LocalTime): Series[] | null {
  if (repeats(part)) return atTimeOfDay(part, time);
  const { startAt, timeZone } = part;
  return [onceAt(toInstant(`${dateOf(toLocal(Date.parse(startAt), timeZone))}T${time}`, timeZone), timeZone)];
}

function shiftedParts(series: Series, minutes: number): Series[] | null {
  const { timeZone } = series;
  const singles = series.rrule ? movedOccurrences(series) : nextOccurrences(series, -Infinity, 1);
  const originals = singles.map(({ originalStart }) => originalStart);
  const regular = skipping(series, originals);
  const rules = repeats(regular) ? shiftRule(regular, minutes) : [];
  return (
    rules && [
      ...rules,
      ...singles.map(({ start }) => onceAt(shiftInstant(start, minutes, timeZone), timeZone)),
    ]
  );
}

const allOf = (lists: (Series[] | null)[]): Series[] | null =>
  lists.every((list) => list !== null) ? lists.flat() : null;

/**
 * What comes a lead before each occurrence of a plan, from some instant on. Null when rules cannot say that,
 * and empty when all of it would be earlier.
 */
export function leadingUpTo(plan: Series[], { leadMin, time }: Lead, from: number): Series[] | null {
  const shifted = allOf(plan.map((series) => shiftedParts(series, -leadMin)));
  const timed = shifted && time ? allOf(shifted.map((part) => atTime(part, time))) : shifted;
  return timed && timed.flatMap((part) => splitSeries(part, from).after);
}
