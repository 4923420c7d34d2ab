// What the parts of planning share. Each tool is a pure function from an item and its arguments to a Step.
import type { Person, Viewer } from '../schemas/account.ts';
import { BrollyError } from '../schemas/errors.ts';
import type { Item, Series } from '../schemas/item.ts';
import type { City } from '../schemas/schedule.ts';
import type { Ask, Done, Outcome } from './outcome.ts';

export interface Situation {
  user: Viewer;
  now: number;
  friends: Person[];
}

export interface Step {
  outcome: Outcome;
  /** The items that it made or changed. */
  items: Item[];
  home?: City;
}

/** The items that one call acts on. */
export type Targets = [Item, ...Item[]];

/** When one item of a plan happens, with its length if that is its own. */
export type Part = Series & { ownLengthMin?: number };

export const itemNotFound = () => new BrollyError('not_found', "That item isn't in your schedule any more.");

export const unchanged = (reason: string): Step => ({ outcome: { kind: 'unchanged', reason }, items: [] });

export function done(kind: Done['kind'], items: Item[], details: Partial<Done> = {}): Step {
  const itemIds = items.map((item) => item.id);
  return { outcome: { kind, itemIds, changes: [], notes: [], ...details }, items };
}

/** Thrown from any depth when a call cannot go on without an answer. The Planner returns it as an outcome. */
export class NeedsAnswer extends Error {
  readonly ask: Ask;

  constructor(question: string, chips: string[] = [], waiting?: Ask['waiting']) {
    super(question);
    this.ask = { kind: 'ask', question, chips, ...(waiting && { waiting }) };
  }
}

export function withTimes(item: Item, part: Part): Item {
  const { startAt, timeZone, rrule, until, exceptions, ownLengthMin } = part;
  const durationMin = item.kind === 'event' ? (ownLengthMin ?? item.durationMin) : null;
  return { ...item, startAt, timeZone, rrule, until, exceptions, durationMin };
}

/** A new item of the same plan, with the same details, weather checks and guests. */
export function siblingOf(item: Item, part: Part): Item {
  const fresh = <Row>(row: Row) => ({ ...row, id: crypto.randomUUID() });
  return {
    ...fresh(withTimes(item, part)),
    version: 1,
    conditions: item.conditions.map(fresh),
    invites: item.invites.map(fresh),
  };
}

/** The item takes the first part, and each other part becomes a sibling. */
export const spreadOver = (item: Item, parts: Part[]): Item[] =>
  parts.map((part, index) => (index === 0 ? withTimes(item, part) : siblingOf(item, part)));
