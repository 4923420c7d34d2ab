// Which occurrences a call means. A day is the user's; a wall-clock time is the item's.
import { movedOccurrences } from '../recurrence/cursor.ts';
import { nextOccurrences, occurrencesBetween, skippedStarts, type Occurrence } from '../recurrence/expand.ts';
import { checkInCalendar } from '../recurrence/series.ts';
import type { Item } from '../schemas/item.ts';
import type { LocalDate, Moment } from '../schemas/time.ts';
import { dateOf, MINUTE } from '../time/local.ts';
import { toInstant, toLastInstant, toLocal } from '../time/zone.ts';
import type { Situation } from './step.ts';
import { dayWords, named, timeWords } from './words.ts';

type Mention = LocalDate | Moment;

const isDay = (mention: Mention): boolean => mention === dateOf(mention);

function spanOf(item: Item, mention: Mention, { user }: Situation) {
  const from = toInstant(mention, isDay(mention) ? user.timeZone : item.timeZone);
  checkInCalendar(from);
  const to = isDay(mention) ? toLastInstant(mention, user.timeZone) + 1 : from + MINUTE;
  return { from, to, holds: (at: number) => at >= from && at < to };
}

/** A day means what happens on it now, and a time is an original start. Either falls back on the other. */
export function occurrencesAt(item: Item, mention: Mention | undefined, situation: Situation): Occurrence[] {
  if (!mention) return nextOccurrences(item, item.rrule ? situation.now : -Infinity, 1);
  const { from, to, holds } = spanOf(item, mention, situation);
  const present = occurrencesBetween(item, from, to);
  const original = [...movedOccurrences(item), ...present].filter(({ originalStart }) =>
    holds(originalStart),
  );
  if (!isDay(mention)) return [...original, ...present].slice(0, 1);

  const ahead = present.filter(({ start }) => start >= situation.now);
  return [ahead, present, original].find((found) => found.length > 0) ?? [];
}

/** With no mention, any time that is still ahead. */
const timesMeant = (item: Item, mention: Mention | undefined, situation: Situation) =>
  mention ? spanOf(item, mention, situation).holds : (at: number) => at >= situation.now;

export const skipsAt = (item: Item, mention: Mention | undefined, situation: Situation): number[] =>
  skippedStarts(item).filter(timesMeant(item, mention, situation));

/** The original starts of the occurrences that were moved from or to the time that is meant. */
export function movesAt(item: Item, mention: Mention | undefined, situation: Situation): number[] {
  const isMeant = timesMeant(item, mention, situation);
  const moved = movedOccurrences(item);
  const from = moved.filter(({ originalStart }) => isMeant(originalStart));
  const meant = mention && from.length > 0 ? from : moved.filter(({ start }) => isMeant(start));
  return meant.map(({ originalStart }) => originalStart);
}

export function whyNoOccurrence(item: Item, mention: Mention | undefined, situation: Situation): string {
  if (!mention) return `${named(item)} has no dates left.`;
  const { from } = spanOf(item, mention, situation);
  const when = isDay(mention) ? dayWords(from, situation) : timeWords(from, situation);
  const isSkipped = skipsAt(item, mention, situation).length > 0;
  return `${named(item)} ${isSkipped ? 'is already skipped' : "isn't"} on ${when}.`;
}

/** Where "this and following" begins. "From today" leaves alone what has already happened today. */
export function cutAt(item: Item, mention: Mention | undefined, situation: Situation): number {
  if (!mention) return situation.now;
  const { from, holds } = spanOf(item, mention, situation);
  return isDay(mention) && holds(situation.now) ? situation.now : from;
}

/** An occurrence that got details of its own is skipped in its series and lives on as an item of the plan. */
export function isDetached(item: Item, originalStart: number, plan: Item[]): boolean {
  const dayOf = (at: number) => dateOf(toLocal(at, item.timeZone));
  return plan.some((other) => !other.rrule && dayOf(Date.parse(other.startAt)) === dayOf(originalStart));
}
