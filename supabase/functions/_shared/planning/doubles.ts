// A plan is often changed by one call for each of its items. These keep such calls from doubling it.
import type { Item } from '../schemas/item.ts';
import { toLastInstant } from '../time/zone.ts';
import type { Update } from './new-times.ts';

/** True when an update would lengthen the earlier part of a split series into the later one. */
export function runsIntoLaterPart(item: Item, { until }: Update, plan: Item[]): boolean {
  if (until === undefined || !item.until) return false;
  const oldEnd = Date.parse(item.until);
  const newEnd = until === null ? Infinity : toLastInstant(until, item.timeZone);
  const starts = plan.filter(({ rrule }) => rrule).map(({ startAt }) => Date.parse(startAt));
  return starts.some((start) => start > oldEnd && start <= newEnd);
}

const buildSeriesKey = ({ planId, title, startAt, timeZone, rrule, until }: Item): string =>
  JSON.stringify([planId, title, startAt, timeZone, rrule, until]);

/** Returns each series in `changed` that equals one in `unchanged` or an earlier one in `changed`. */
export function findDuplicateSeries(changed: Item[], unchanged: Item[]): Item[] {
  const planIds = new Set(changed.map(({ planId }) => planId));
  const seenKeys = new Set(unchanged.filter(({ planId }) => planIds.has(planId)).map(buildSeriesKey));
  const duplicates: Item[] = [];
  for (const item of changed.filter(({ rrule }) => rrule)) {
    const key = buildSeriesKey(item);
    if (seenKeys.has(key)) duplicates.push(item);
    seenKeys.add(key);
  }
  return duplicates;
}
