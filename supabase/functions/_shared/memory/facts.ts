// The rules of a user's memory, for chat and the Memory screen alike.
import type { Fact } from '../schemas/account.ts';
import { BrollyError } from '../schemas/errors.ts';
import { LIMITS } from '../schemas/limits.ts';
import type { ToolArguments } from '../schemas/tools.ts';
import { isoOf } from '../time/zone.ts';
import { corrects, repeats } from './corrections.ts';
import { countShared, keywordsOf } from './keywords.ts';
import { holdsSecret } from './secrets.ts';

export const NO_SECRETS =
  "I never store passwords, card numbers or health identifiers, so that one wasn't saved.";

export interface FactChanges {
  add: Fact[];
  remove: Fact[];
}

export const newestFirst = (facts: Fact[]): Fact[] =>
  facts.toSorted((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));

/** What a model is told: the facts that share most words with the message, then the newest. */
export function relevantFacts(facts: Fact[], message: string): Fact[] {
  const words = keywordsOf(message);
  return newestFirst(facts)
    .map((fact) => ({ fact, shared: countShared(keywordsOf(fact.text), words) }))
    .sort((first, second) => second.shared - first.shared)
    .slice(0, LIMITS.factsInContext)
    .map(({ fact }) => fact);
}

export function factsById(facts: Fact[], ids: string[]): Fact[] {
  const found = facts.filter((fact) => ids.includes(fact.id));
  if (found.length < new Set(ids).size) throw new BrollyError('not_found', 'That fact is no longer saved.');
  return found;
}

const without = (facts: Fact[], gone: Fact[]): Fact[] => facts.filter((fact) => !gone.includes(fact));

function withRoomForOne(facts: Fact[]): Fact[] {
  if (facts.length < LIMITS.facts) return facts;
  const oldestFromChat = newestFirst(facts).findLast((fact) => fact.source === 'chat');
  if (oldestFromChat) return without(facts, [oldestFromChat]);
  throw new BrollyError(
    'refused',
    `Memory is full with ${LIMITS.facts} facts that you added yourself. Delete one in Memory to make room.`,
  );
}

/** The facts as they stand after a save or a forget, newest first. */
export function editFacts(
  facts: Fact[],
  { action, text, factIds = [] }: ToolArguments<'save_memory'>,
  origin: { source: Fact['source']; now: number },
): Fact[] {
  if (action === 'recall') return newestFirst(facts);
  const others = newestFirst(without(facts, factsById(facts, factIds)));
  if (action === 'forget') return others;

  if (!text) throw new BrollyError('invalid', 'Tell me what to remember.');
  if (holdsSecret(text)) throw new BrollyError('refused', NO_SECRETS);
  if (others.some((fact) => repeats(text, fact.text))) return others;

  // Only chat has a card that shows, and can undo, a replacement that the user did not point at.
  const outdated = origin.source === 'chat' ? others.filter((fact) => corrects(text, fact.text)) : [];
  const fact = { id: crypto.randomUUID(), text, source: origin.source, createdAt: isoOf(origin.now) };
  return [fact, ...withRoomForOne(without(others, outdated))];
}

export const factChanges = (before: Fact[], after: Fact[]): FactChanges => ({
  add: without(after, before),
  remove: without(before, after),
});
