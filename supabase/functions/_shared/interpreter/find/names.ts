// Finds the items that a name fits.
import type { Item } from '../../schemas/item.ts';
import type { Reference } from '../requests.ts';
import { isContentWord } from '../spans/site.ts';
import { nearestWord } from '../text/spelling.ts';
import type { Words } from '../words/phrase.ts';
import { categoryOf } from './category.ts';
import { getTitleAliases, termsOf, type Terms } from './terms.ts';

export interface NameMatch {
  items: Item[];
  /** False when the name only resembles these items, as "lunch with Tom" does "Lunch with Jess". */
  sure: boolean;
  /** The name has words that no title explains: "gym during the move". */
  loose?: boolean;
}

interface Index {
  titles: Map<Item, Terms>;
  /** The items whose title or place holds each term. */
  holders: Map<string, Item[]>;
}

/** Built when a message first names an item, and kept for the rest of its turn. */
const indexes = new WeakMap<Item[], Index>();

function indexOf(items: Item[]): Index {
  const known = indexes.get(items);
  if (known) return known;
  const index: Index = { titles: new Map(), holders: new Map() };
  for (const item of items) {
    const title = termsOf(item.title);
    index.titles.set(item, title);
    for (const term of [
      ...title.all,
      ...getTitleAliases(item.title),
      ...termsOf(item.locationText ?? '').all,
    ]) {
      if (!index.holders.has(term)) index.holders.set(term, []);
      index.holders.get(term)?.push(item);
    }
  }
  indexes.set(items, index);
  return index;
}

/** Short words differ by one letter too often to be slips: "bank" and "band", "Jess" and "Tess". */
const SHORTEST_SLIP = 5;

function asStored(term: string, { holders }: Index): string {
  if (holders.has(term) || term.length < SHORTEST_SLIP || /\d/.test(term)) return term;
  const alike = [...holders.keys()].filter((known) => known[0] === term[0] && known.length >= SHORTEST_SLIP);
  return (
    alike.find((known) => known.startsWith(term) || term.startsWith(known)) ??
    nearestWord(term, alike) ??
    term
  );
}

const RESEMBLES = 1;
const HOLDS_TITLE = 100;
const FITS = 200;

function scoreOf(item: Item, name: Terms, matched: string[], title: Terms): number {
  const telling = name.telling.filter((term) => matched.includes(term));
  const inTitle = matched.filter((term) => title.all.includes(term));
  const wholeTitle = title.telling.every((term) => matched.includes(term));
  // "The dentist" means the appointment before it means "Call the dentist".
  const bonus = 2 * inTitle.length + (item.kind === 'event' || wholeTitle ? 1 : 0);
  if (telling.length === name.telling.length) return FITS + bonus;
  if (wholeTitle && inTitle.length > 0) return HOLDS_TITLE + bonus;
  return telling.length > 0 ? RESEMBLES + bonus : 0;
}

function scoresFor(text: string, items: Item[]): Map<Item, number> {
  const index = indexOf(items);
  const typed = termsOf(text);
  const stored = new Map(typed.all.map((term) => [term, asStored(term, index)]));
  const name = { all: [...stored.values()], telling: typed.telling.map((term) => stored.get(term) ?? term) };

  const matches = new Map<Item, string[]>();
  for (const term of name.all) {
    for (const item of new Set(index.holders.get(term))) {
      matches.set(item, [...(matches.get(item) ?? []), term]);
    }
  }
  return new Map(
    [...matches].map(([item, matched]) => [
      item,
      scoreOf(item, name, matched, index.titles.get(item) ?? typed),
    ]),
  );
}

function isOfSort(item: Item, sort: Reference['sort']): boolean {
  if (sort === undefined) return true;
  if (sort === 'alarm') return item.kind === 'reminder' && /\b(?:alarm|wake|get up)\b/i.test(item.title);
  if (sort === 'event' || sort === 'reminder') return item.kind === sort;
  return item.category === sort || categoryOf(item.title, item.kind) === sort;
}

function bestOf(scores: [Item, number][]): NameMatch {
  const best = scores.reduce((most, [, score]) => Math.max(most, score), RESEMBLES);
  return {
    items: scores.filter(([, score]) => score === best).map(([item]) => item),
    sure: best >= HOLDS_TITLE,
    loose: best < FITS,
  };
}

/** "The taxi to the dentist" and "Sam from game night" hold a title, and name something else. */
export function isAboutOther(name: string, found: Item[]): boolean {
  const [head = '', ...rest] = name.split(/ (?:to|from|for|before|after|about|off) /i);
  const terms = termsOf(head).all;
  return (
    rest.length > 0 &&
    terms.length > 0 &&
    !found.some(({ title }) => termsOf(title).all.some((term) => terms.includes(term)))
  );
}

export function matchName({ name, sort }: Pick<Reference, 'name' | 'sort'>, items: Item[]): NameMatch {
  if (!name) return { items: items.filter((item) => isOfSort(item, sort)), sure: true };
  const scores = [...scoresFor(name, items)];
  const ofSort = bestOf(scores.filter(([item]) => isOfSort(item, sort === 'alarm' ? 'reminder' : sort)));
  const any = bestOf(scores);
  if (ofSort.sure) return ofSort;
  // Deleting "the dentist reminder" must not take the appointment.
  const wantsReminder = sort === 'reminder' || sort === 'alarm';
  return wantsReminder ? { items: ofSort.items.length > 0 ? ofSort.items : any.items, sure: false } : any;
}

export const namesItem = (name: string, items: Item[]): boolean =>
  name !== '' && matchName({ name }, items).sure;

const normalizeTitle = (text: string) => text.toLowerCase().replace(/ w\/? /, ' with ');

/** True when one title holds all of these words, as "Sunday roast" does. */
export const withinTitle = (text: string, items: Item[]): boolean =>
  termsOf(text).all.some((term) =>
    indexOf(items)
      .holders.get(term)
      ?.some(({ title }) => normalizeTitle(title).includes(normalizeTitle(text))),
  );

/** Returns the content words of `words` that occur in a title of `items`. */
export const findTitleWords = (words: Words, items: Item[]): Words =>
  words.filter((word) => isContentWord(word) && withinTitle(word.normal.replace(/'s$/, ''), items));

/** Sharing one of these does not make "lunch with Tom" the same as "Lunch with Jess". */
const COMMON = new Set(
  termsOf('meeting lunch dinner breakfast brunch coffee drinks party birthday call wedding').all,
);

export function resemblesTitle(name: string, { title }: Item): boolean {
  const stored = termsOf(title).telling;
  return termsOf(name).telling.some((term) => stored.includes(term) && !COMMON.has(term));
}
