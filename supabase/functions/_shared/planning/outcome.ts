import type { Person } from '../schemas/account.ts';
import type { Item, Series, WeatherRule } from '../schemas/item.ts';
import type { OpenQuestion } from '../schemas/model.ts';
import type { Instant } from '../schemas/time.ts';

/** One item to save. A deleted one has the status "cancelled". */
export interface ItemChange {
  before: Item | null;
  after: Item;
}

export interface Replacement {
  old: Series;
  parts: Series[];
}

/**
 * A phrase to follow the title, such as "now at the pool". What happened to times stays data, so that the
 * calls on the items of one plan can be told as one. `endsAfter` is Infinity for no end.
 */
export type Change = string | Replacement | { skipped: number[] } | { endsAfter: number };

export interface Done {
  /** "deleted" is for a whole item. Skipping occurrences or ending a series is "changed". */
  kind: 'created' | 'changed' | 'deleted' | 'invited';
  /** The items that carry the change: after a split, the later part. */
  itemIds: string[];
  /** For "changed": exactly what did. */
  changes: Change[];
  /** Whole sentences about what else matters: a short February, the city that was chosen. */
  notes: string[];
  /** Set when one occurrence of a series was skipped, moved or restored. */
  originalStart?: Instant;
  /** Set when a weather check was added or replaced. */
  checkRule?: WeatherRule;
  /** Set when a reminder changed only because the plan that it follows did. */
  followed?: true;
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
