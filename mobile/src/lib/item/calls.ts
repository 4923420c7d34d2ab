// The one-tap changes of Item detail, as the tool calls that Chat makes too.
import type { Condition, EditCall, Entry, Instant, Item, ItemDetail, Person } from '../shared';

export const skipOccurrence = ({ itemId, originalStart }: Entry): EditCall => ({
  name: 'delete_item',
  args: { itemId, scope: 'one', occurrence: originalStart },
});

export const restoreOccurrence = ({ itemId, originalStart }: Entry): EditCall => ({
  name: 'update_item',
  args: { itemId, scope: 'one', occurrence: originalStart, restore: true },
});

export const endSeriesAt = (itemId: string, occurrence: Instant): EditCall => ({
  name: 'delete_item',
  args: { itemId, scope: 'following', occurrence },
});

export const deleteWholeItem = (itemId: string): EditCall => ({
  name: 'delete_item',
  args: { itemId, scope: 'all' },
});

export const removeCondition = (item: Item, { rule }: Condition): EditCall => ({
  name: 'add_condition',
  args: { itemId: item.id, rule, remove: true },
});

export const invitePerson = (item: Item, friend: Person): EditCall => ({
  name: 'invite_friend',
  args: { itemId: item.id, friend: `@${friend.username}` },
});

/** The version of each item of the plan, as the user saw it. */
export const versionsIn = ({ item, related }: ItemDetail): Record<string, number> => ({
  ...Object.fromEntries(related.map((other) => [other.itemId, other.version])),
  [item.id]: item.version,
});
