// The occurrences of many series in one order, without expanding more of any than the answer needs.
import type { Series } from '../schemas/item.ts';
import { Cursor, type Occurrence } from './cursor.ts';
import { firstIndex } from './search.ts';

export interface ItemOccurrence<Owner extends Series> extends Occurrence {
  item: Owner;
}

interface Period<Owner extends Series> {
  /** Every item that has an occurrence in the period. */
  items: Owner[];
  earliest: ItemOccurrence<Owner>[];
}

function takeEarliest<Owner extends Series>(cursors: Cursor<Owner>[], to: number, limit: number) {
  const queue: Cursor<Owner>[] = [];
  const enqueue = (cursor: Cursor<Owner>) => {
    // Whatever is behind `limit` others in the queue would never be reached.
    if (cursor.start >= (queue[limit - 1]?.start ?? to)) return;
    const place = firstIndex(queue, (other) => other.start > cursor.start);
    queue.splice(place, 0, cursor);
  };
  cursors.forEach(enqueue);

  const taken: ItemOccurrence<Owner>[] = [];
  while (taken.length < limit) {
    const cursor = queue.shift();
    if (!cursor) break;
    taken.push({ item: cursor.series, start: cursor.start, originalStart: cursor.originalStart });
    cursor.advance();
    enqueue(cursor);
  }
  return taken;
}

/** The first `limit` occurrences from `from` up to, but not including, `to`, which may be Infinity. */
export function earliestAcross<Owner extends Series>(
  items: readonly Owner[],
  from: number,
  to: number,
  limit: number,
): ItemOccurrence<Owner>[] {
  const cursors = items.map((item) => new Cursor(item, from));
  return takeEarliest(cursors, to, limit);
}

/** What falls in each of the adjoining periods that begin at `from` and stop at each of `ends`. */
export function periodsAcross<Owner extends Series>(
  items: readonly Owner[],
  from: number,
  ends: number[],
  limit: number,
): Period<Owner>[] {
  const cursors = items.map((item) => new Cursor(item, from));
  return ends.map((end) => {
    const present = cursors.filter((cursor) => cursor.start < end);
    const earliest = takeEarliest(present, end, limit);
    for (const cursor of present) if (cursor.start < end) cursor.seek(end);
    return { items: present.map((cursor) => cursor.series), earliest };
  });
}
