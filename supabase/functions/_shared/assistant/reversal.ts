// Works out the changes that take back an action card, or why it is too late.
import { isOpen } from '../planning/guests.ts';
import type { ItemChange } from '../planning/outcome.ts';
import type { Changes } from '../repositories/commit.ts';
import type { LastAction } from '../repositories/undo.ts';
import type { Fact } from '../schemas/account.ts';
import { BrollyError } from '../schemas/errors.ts';
import type { Invite, Item } from '../schemas/item.ts';
import { LIMITS } from '../schemas/limits.ts';
import { firstFew, quoted } from './wording.ts';

type Reversal = Required<Pick<Changes, 'items' | 'facts' | 'undoes'>>;

const changedSince = (name: string) =>
  new BrollyError('refused', `${quoted(name)} has changed since, so that can't be undone.`);

/** Someone whom the card invited, and who has said yes. Guests of the plan from before do not count. */
function newGuestOf({ planId, invites }: Item, card: ItemChange[]): Invite | undefined {
  const wasGuest = (guestId: string) =>
    card.some(
      ({ before }) =>
        before?.planId === planId && before.invites.filter(isOpen).some(({ toId }) => toId === guestId),
    );
  return invites.find(({ state, toId }) => state === 'accepted' && !wasGuest(toId));
}

function reverseItem(
  { before, after }: ItemChange,
  present: Item | undefined,
  card: ItemChange[],
): ItemChange {
  if (present?.version !== after.version) throw changedSince(after.title);
  const guest = newGuestOf(present, card);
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

  const card = action.record.items;
  const present = new Map(action.items.map((item) => [item.id, item]));
  return {
    items: card.map((change) => reverseItem(change, present.get(change.after.id), card)),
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
