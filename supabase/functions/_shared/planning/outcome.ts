import type { Person } from '../schemas/account.ts';
import type { Item, Series, WeatherRule } from '../schemas/item.ts';
import type { OpenQuestion } from '../schemas/model.ts';
import type { Instant } from '../schemas/time.ts';

/** One item to save. A deleted one has the status "cancelled". */
export interface ItemChange {
  before: Item | null;
  after: Item;
}

/** What a call did to an item's times: the starts that it skipped, or the series that it replaced. */
export type Retiming = { skipped: number[] } | { old: Series; parts: Series[] };

export interface Done {
  /** "deleted" is for a whole item. Skipping occurrences or ending a series is "changed". */
  kind: 'created' | 'changed' | 'deleted' | 'invited';
  /** The items that carry the change: after a split, the later part. */
  itemIds: string[];
  /** For "changed": exactly what did, as phrases to follow the title: "skipped Tue 19 Jan". */
  changes: string[];
  /** The data behind those phrases that are about times, so that several calls can be told as one. */
  retiming?: Retiming;
  /** Whole sentences about what else matters: a short February, the city that was chosen. */
  notes: string[];
  /** Set when one occurrence of a series was skipped, moved or restored. */
  originalStart?: Instant;
  /** Set when a weather check was added or replaced. */
  checkRule?: WeatherRule;
  /** Set for "invited". */
  guest?: Person;
}

interface Unchanged {
  kind: 'unchanged';
  /** A whole sentence. */
  reason: string;
}

/** Nothing was changed. With `waiting`, the answer completes those calls. */
export interface Ask {
  kind: 'ask';
  question: string;
  chips: string[];
  waiting?: OpenQuestion['waiting'];
}

export type Outcome = Done | Unchanged | Ask;
