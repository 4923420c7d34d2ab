// Works out the changes that take back an action card, or why it is too late.
import { isOpen } from '../planning/guests.ts';
import type { ItemChange } from '../planning/outcome.ts';
import type { Changes } from '../repositories/commit.ts';
import type { LastAction } from '../repositories/undo.ts';
import type { Fact } from '../schemas/account.ts';
import { BrollyError } from '../schemas/errors.ts';
import type { Item } from '../schemas/item.ts';
import { LIMITS } from '../schemas/limits.ts';
import { firstFew, quoted } from './wording.ts';

export type Reversal = Required<Pick<Changes, 'items' | 'facts' | 'undoes'>>;

const changedSince = (name: string) =>
  new BrollyError('refused', `${quoted(name)} has changed since, so that can't be undone.`);

/** Someone whom the card invited, and who has said yes. Guests of the plan from before do not count. */
function newGuestOf(present: Item, card: ItemChange[]) {
  const earlier = card
    .flatMap(({ before }) => (before?.planId === present.planId ? before.invites : []))
    .filter(isOpen);
  return present.invites.find(
    ({ state, toId }) => state === 'accepted' && !earlier.some((invite) => invite.toId === toId),
  );
}

function reverseItem({ before, after }: ItemChange, action: LastAction): ItemChange {
  const present = action.items.find(({ id }) => id === after.id);
  if (present?.version !== after.version) throw changedSince(after.title);
  const guest = newGuestOf(present, action.record.items);
  if (guest) {
    throw new BrollyError('refused', `${guest.displayName} has already accepted, so that can't be undone.`);
  }
  const restored: Item = before ?? { ...present, status: 'cancelled', invites: [] };
  return { before: present, after: { ...restored, version: present.version + 1 } };
}

export function reverse(action: LastAction, facts: Fact[], now: number): Reversal {
  if (now > Date.parse(action.undoUntil)) {
    throw new BrollyError(
      'refused',
      `Undo works for ${LIMITS.undoSeconds} seconds, and that time has passed.`,
    );
  }
  const { add: added, remove: removed } = action.record.facts;
  const edited = added.find(({ id }) => !facts.some((fact) => fact.id === id));
  if (edited) throw changedSince(edited.text);

  return {
    items: action.record.items.map((change) => reverseItem(change, action)),
    facts: { add: removed, remove: added.map(({ id }) => id) },
    undoes: action.messageId,
  };
}

/** "“Poker” is removed and “Yoga” is back as it was". */
export function reversalInWords({ items, facts }: Reversal): string {
  const plans = new Map<string, string>();
  for (const { planId, title, status } of items.map(({ after }) => after)) {
    if (status === 'active') plans.set(planId, `${quoted(title)} is back as it was`);
    else if (!plans.has(planId)) plans.set(planId, `${quoted(title)} is removed`);
  }
  const memory = facts.add.length + facts.remove.length > 0 ? ['Memory is back as it was'] : [];
  return firstFew([...plans.values(), ...memory]);
}
