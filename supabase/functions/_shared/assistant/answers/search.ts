// Finds the occurrences that a question asks for.
import { countShared, keywordsOf } from '../../memory/keywords.ts';
import { occurrencesBetween } from '../../recurrence/expand.ts';
import { earliestAcross } from '../../recurrence/merge.ts';
import { BrollyError } from '../../schemas/errors.ts';
import type { Item } from '../../schemas/item.ts';
import { LIMITS } from '../../schemas/limits.ts';
import type { ModelContext } from '../../schemas/model.ts';
import { underWay, type Found } from './busy.ts';
import { stretchesOf, type Query, type Stretch } from './period.ts';

/** How many are listed when the question names neither a number nor an end. */
const OPEN_LIST_LENGTH = 10;

function namedItems(items: Item[], { itemIds, about }: Query): Item[] {
  if (itemIds) {
    const ids = new Set(itemIds);
    const named = items.filter(({ id }) => ids.has(id));
    if (named.length < ids.size) throw new BrollyError('not_found', "That item isn't in your schedule.");
    return named;
  }
  if (!about) return items;
  const words = keywordsOf(about);
  return items.filter(({ title, category, kind, locationText }) => {
    const known = keywordsOf([title, category, kind, locationText].join(' '));
    return countShared(words, known) === words.size;
  });
}

function earliestWithin(items: Item[], stretches: Stretch[], limit: number): Found[] {
  const [from, to] = [stretches[0]?.from ?? 0, stretches.at(-1)?.to ?? 0];
  const inPeriod =
    stretches.length > 2 ? items.filter((item) => occurrencesBetween(item, from, to, 1).length > 0) : items;
  const found: Found[] = [];
  for (const stretch of stretches) {
    if (found.length === limit) break;
    found.push(...earliestAcross(inPeriod, stretch.from, stretch.to, limit - found.length));
  }
  return found;
}

const byStart = (first: Found, second: Found) => first.start - second.start;

/** An overview names each item once, so that a daily reminder does not crowd out the rest. */
function eachOnce(items: Item[], stretches: Stretch[], limit: number): Found[] {
  const found: Found[] = [];
  const unseen = new Set(items);
  for (const { from, to } of stretches) {
    if (found.length >= limit) break;
    for (const item of unseen) {
      const [next] = occurrencesBetween(item, from, to, 1);
      if (next && unseen.delete(item)) found.push({ ...next, item });
    }
  }
  return found.sort(byStart);
}

/** Events that began before a stretch, and not in the one before it, and still run when it opens. */
const stillRunning = (items: Item[], stretches: Stretch[]): Found[] =>
  stretches.slice(0, 31).flatMap(({ from }, index) =>
    items
      .filter(({ kind }) => kind === 'event')
      .flatMap((item) => underWay(item, { from, to: from }, 1))
      .filter(({ start }) => start >= (stretches[index - 1]?.to ?? -Infinity)),
  );

/** `more` says that the list was cut short by a limit that the user did not ask for. */
export function search(query: Query, context: ModelContext): { found: Found[]; more: boolean } {
  const items = namedItems(context.items, query).filter(
    ({ status, kind, category }) =>
      status === 'active' && kind === (query.kind ?? kind) && category === (query.category ?? category),
  );
  const stretches = stretchesOf(query, context);
  const open = !query.to && !query.days && !query.limit && query.focus !== 'count';
  const limit = query.limit ?? (open ? OPEN_LIST_LENGTH : LIMITS.occurrencesAhead);
  const sought = query.limit ?? limit + 1;

  const find = open && !query.itemIds && !query.about ? eachOnce : earliestWithin;
  const running = query.focus === 'availability' ? stillRunning(items, stretches) : [];
  const found = [...running, ...find(items, stretches, sought)].sort(byStart);
  return { found: found.slice(0, limit), more: !query.limit && found.length > limit };
}
