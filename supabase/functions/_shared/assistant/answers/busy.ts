// When events take up the user's time. A reminder takes none.
import { Cursor } from '../../recurrence/cursor.ts';
import type { ItemOccurrence } from '../../recurrence/merge.ts';
import type { Item } from '../../schemas/item.ts';
import { MINUTE } from '../../time/local.ts';
import type { Stretch } from './period.ts';

export type Found = ItemOccurrence<Item>;

export const foundAt = ({ series, start, originalStart }: Cursor<Item>): Found => ({
  item: series,
  start,
  originalStart,
});

/** From an occurrence's start to its last millisecond. An event with no length counts as an hour. */
export const runsFor = ({ kind, durationMin }: Item): number =>
  kind === 'event' ? (durationMin ?? 60) * MINUTE - 1 : 0;

/** One occurrence that is under way in the stretch. It stops at the first, so a full calendar answers soonest. */
export function firstUnderWay(items: Iterable<Item>, { from, to }: Stretch): Found | undefined {
  for (const item of items) {
    const cursor = new Cursor(item, from - runsFor(item));
    if (cursor.start < to) return foundAt(cursor);
  }
  return undefined;
}

/** Each stretch in turn, with the first occurrence in it of every item that has one. */
export function* walk(items: Item[], stretches: Stretch[], lookBack: (item: Item) => number) {
  const cursors = items.map((item) => new Cursor(item, (stretches[0]?.from ?? 0) - lookBack(item)));
  for (const stretch of stretches) {
    const firsts: Found[] = [];
    for (const cursor of cursors) {
      const opens = stretch.from - lookBack(cursor.series);
      if (cursor.start < opens) cursor.seek(opens);
      if (cursor.start < stretch.to) firsts.push(foundAt(cursor));
    }
    yield { ...stretch, firsts: firsts.sort((one, other) => one.start - other.start) };
  }
}
