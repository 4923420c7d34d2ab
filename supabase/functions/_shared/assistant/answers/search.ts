// Finds the occurrences that a question asks for.
import { countShared, keywordsOf } from '../../memory/keywords.ts';
import { earliestAcross } from '../../recurrence/merge.ts';
import { BrollyError } from '../../schemas/errors.ts';
import type { Item } from '../../schemas/item.ts';
import { LIMITS } from '../../schemas/limits.ts';
import type { ModelContext } from '../../schemas/model.ts';
import { runsFor, walk, type Found } from './busy.ts';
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

/** With a look back, an event that began before a stretch and still runs is found too, once. */
function earliestWithin(
  items: Item[],
  stretches: Stretch[],
  limit: number,
  lookBack: (item: Item) => number,
): Found[] {
  const found: Found[] = [];
  let previousEnd = -Infinity;
  for (const { from, to, firsts } of walk(items, stretches, lookBack)) {
    const present = firsts.map(({ item }) => item);
    found.push(...firsts.filter(({ start }) => previousEnd <= start && start < from));
    found.push(...earliestAcross(present, from, to, limit));
    if (found.length >= limit) break;
    previousEnd = to;
  }
  return found;
}

/** An overview names each item once, so that a daily reminder does not crowd out the rest. */
function eachOnce(items: Item[], stretches: Stretch[], limit: number): Found[] {
  const found = new Map<Item, Found>();
  for (const { firsts } of walk(items, stretches, () => 0)) {
    for (const first of firsts) if (!found.has(first.item)) found.set(first.item, first);
    if (found.size >= limit) break;
  }
  return [...found.values()];
}

const isOpenEnded = ({ to, days, limit, focus }: Query): boolean =>
  !to && !days && !limit && focus !== 'count' && focus !== 'availability';

function find(items: Item[], query: Query, stretches: Stretch[], limit: number): Found[] {
  if (isOpenEnded(query) && !query.itemIds && !query.about) return eachOnce(items, stretches, limit);
  if (query.focus === 'availability') return earliestWithin(items, stretches, limit, runsFor);
  const [only] = stretches.length === 1 ? stretches : [];
  return only
    ? earliestAcross(items, only.from, only.to, limit)
    : earliestWithin(items, stretches, limit, () => 0);
}

/** `more` says that the list was cut short by a limit that the user did not ask for. */
export function search(query: Query, context: ModelContext): { found: Found[]; more: boolean } {
  const items = namedItems(context.items, query).filter(
    ({ kind, category }) => kind === (query.kind ?? kind) && category === (query.category ?? category),
  );
  const limit = query.limit ?? (isOpenEnded(query) ? OPEN_LIST_LENGTH : LIMITS.occurrencesAhead);
  const found = find(items, query, stretchesOf(query, context), query.limit ?? limit + 1);
  return { found: found.slice(0, limit), more: !query.limit && found.length > limit };
}
