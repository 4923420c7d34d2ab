// A plan is often changed by one call for each of its items. These keep such calls from doubling it.
import type { Item } from '../schemas/item.ts';
import { toLastInstant } from '../time/zone.ts';
import type { Update } from './new-times.ts';
import { cancelled } from './remove.ts';
import type { Step } from './step.ts';

/** True when an update would lengthen the earlier part of a split series into the later one. */
export function runsIntoLaterPart(item: Item, { until }: Update, plan: Item[]): boolean {
  if (until === undefined || !item.until) return false;
  const oldEnd = Date.parse(item.until);
  const newEnd = until === null ? Infinity : toLastInstant(until, item.timeZone);
  const starts = plan.filter(({ rrule }) => rrule).map(({ startAt }) => Date.parse(startAt));
  return starts.some((start) => start > oldEnd && start <= newEnd);
}

const TWIN_FIELDS = ['title', 'startAt', 'timeZone', 'rrule', 'until'] as const;

/** Cancels a changed series that has become the same as another of its plan. */
export function withoutTwins(step: Step, plan: Item[]): Step {
  const others = plan.filter(({ id, rrule }) => rrule && step.items.every((item) => item.id !== id));
  const hasTwin = (item: Item) =>
    others.some((other) => TWIN_FIELDS.every((field) => item[field] === other[field]));
  return { ...step, items: step.items.map((item) => (hasTwin(item) ? cancelled(item) : item)) };
}
