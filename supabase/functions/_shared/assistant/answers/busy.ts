// When events take up the user's time. A reminder takes none.
import { occurrencesBetween, type Occurrence } from '../../recurrence/expand.ts';
import type { Item } from '../../schemas/item.ts';
import { MINUTE } from '../../time/local.ts';
import type { Stretch } from './period.ts';

export type Found = Occurrence & { item: Item };

/** An event with no length counts as an hour. */
export const lengthOf = ({ kind, durationMin }: Pick<Item, 'kind' | 'durationMin'>): number =>
  kind === 'event' ? (durationMin ?? 60) * MINUTE : 0;

/** The item's occurrences that start in the stretch, or began earlier and still run. */
export const underWay = (item: Item, { from, to }: Stretch, limit?: number): Found[] =>
  occurrencesBetween(item, from - Math.max(lengthOf(item) - 1, 0), to, limit).map((occurrence) => ({
    ...occurrence,
    item,
  }));

/** One event that is under way in the stretch. It stops at the first, so a full calendar answers soonest. */
export function firstClash(items: Item[], stretch: Stretch): Found | undefined {
  for (const item of items) {
    const [clash] = item.kind === 'event' ? underWay(item, stretch, 1) : [];
    if (clash) return clash;
  }
  return undefined;
}
