// invite_friend: find the friend whom a name means, and add them to an event.
import { wordsOf } from '../memory/keywords.ts';
import { hasEnded } from '../recurrence/expand.ts';
import type { Person } from '../schemas/account.ts';
import type { Invite, Item } from '../schemas/item.ts';
import type { EditCall, ToolArguments } from '../schemas/tools.ts';
import { joinWords } from '../time/format.ts';
import { MINUTE } from '../time/local.ts';
import { done, NeedsAnswer, unchanged, type Situation, type Step, type Targets } from './step.ts';
import { named } from './words.ts';

const MOST_CHIPS = 12;

export const isOpen = ({ state }: Invite): boolean => state === 'pending' || state === 'accepted';

function friendsCalled(
  name: string,
  friends: Person[],
  fits = (part: string, typed: string) => part === typed,
) {
  const username = /(?:^|[\s(])@(\w+)/.exec(name)?.[1]?.toLowerCase();
  if (username) return friends.filter((friend) => friend.username === username);
  const typedParts = wordsOf(name);
  if (typedParts.length === 0) return friends.filter((friend) => friend.displayName === name);
  return friends.filter((friend) => {
    if (friend.username === name.toLowerCase()) return true;
    const parts = wordsOf(friend.displayName);
    return typedParts.every((typed) => parts.some((part) => fits(part, typed)));
  });
}

/** Text that means this friend and no other. */
function chipFor({ displayName, username }: Person, friends: Person[]): string {
  return friendsCalled(displayName, friends).length === 1 ? displayName : `${displayName} (@${username})`;
}

/** "Sam" is never taken for Samantha without asking. */
function chooseFriend(name: string, items: Item[], friends: Person[]): Person | undefined {
  const exact = friendsCalled(name, friends);
  const choices =
    exact.length > 0 ? exact : friendsCalled(name, friends, (part, typed) => part.startsWith(typed));
  if (exact.length === 1 || choices.length === 0) return exact[0];

  const chips = choices.slice(0, MOST_CHIPS).map((friend) => chipFor(friend, friends));
  const cause = exact.length > 0 ? `You have more than one friend called ${name}.` : notAFriend(name);
  const calls = items.map(({ id }): EditCall => ({
    name: 'invite_friend',
    args: { itemId: id, friend: name },
  }));
  throw new NeedsAnswer(`${cause} Do you mean ${joinWords(chips, 'or')}?`, chips, { field: 'friend', calls });
}

const notAFriend = (name: string): string => `${name} is not in your friends list.`;

export function inviteFriend(
  items: Targets,
  args: ToolArguments<'invite_friend'>,
  situation: Situation,
): Step {
  const title = named(items[0]);
  if (items[0].kind !== 'event') return unchanged(`${title} is a reminder, and only events can have guests.`);
  if (items.every((item) => hasEnded(item, situation.now - (item.durationMin ?? 0) * MINUTE))) {
    return unchanged(`${title} is in the past, so no invite was sent.`);
  }
  const guest = chooseFriend(args.friend, items, situation.friends);
  if (!guest) return unchanged(`${notAFriend(args.friend)} You can add them by username in Friends.`);

  const changed = items.flatMap((item) => {
    const old = item.invites.find(({ toId }) => toId === guest.id);
    if (old && isOpen(old)) return [];
    const id = old?.id ?? crypto.randomUUID();
    const invite: Invite = { id, toId: guest.id, displayName: guest.displayName, state: 'pending' };
    return [{ ...item, invites: [...item.invites.filter((other) => other !== old), invite] }];
  });
  if (changed.length === 0) return unchanged(`${guest.displayName} is already invited to ${title}.`);
  return done('invited', changed, { guest });
}
