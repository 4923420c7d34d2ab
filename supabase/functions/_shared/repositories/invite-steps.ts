// A guest can answer at any moment, and an answer does not raise the item's version. So a commit never
// writes the guest list that it loaded. It sends only what the owner did to that list.
import type { ItemChange } from '../planning/outcome.ts';
import type { Invite, InviteState, Item } from '../schemas/item.ts';

interface InviteStep {
  /** "carry" takes a guest over to a new item of the same plan, with whatever they have answered by now. */
  step: 'send' | 'carry' | 'cancel';
  id: string;
  itemId: string;
  planId: string;
  toId: string;
  /** As it was loaded. */
  state: InviteState;
}

const stateOf = (item: Item | null, guestId: string): InviteState | undefined =>
  item?.invites.find(({ toId }) => toId === guestId)?.state;

export function inviteSteps(changes: ItemChange[]): InviteStep[] {
  const steps: InviteStep[] = [];
  for (const { before, after } of changes) {
    const { id: itemId, planId } = after;
    const add = (step: InviteStep['step'], { id, toId, state }: Invite) =>
      steps.push({ step, id, itemId, planId, toId, state });
    const wasInvitedToPlan = ({ toId, state }: Invite) =>
      state !== 'pending' ||
      changes.some((other) => other.after.planId === planId && stateOf(other.before, toId) === 'pending');

    for (const invite of after.invites.filter(({ state }) => state !== 'cancelled')) {
      if (!before && wasInvitedToPlan(invite)) add('carry', invite);
      else if (invite.state === 'pending' && stateOf(before, invite.toId) !== 'pending') add('send', invite);
    }
    for (const invite of before?.invites ?? []) {
      if (invite.state === 'pending' && stateOf(after, invite.toId) !== 'pending') add('cancel', invite);
    }
  }
  return steps;
}
