// Saves and loads items through the repositories, for tests that are not about language or planning.
import { connectBackend } from '../../supabase/functions/_shared/http/backend.ts';
import { commitChanges, type Changes } from '../../supabase/functions/_shared/repositories/commit.ts';
import { loadPlans } from '../../supabase/functions/_shared/repositories/items.ts';
import type { Condition, Invite, Item } from '../../supabase/functions/_shared/schemas/item.ts';
import type { Account } from './accounts.ts';
import { functionEnv, sql } from './stack.ts';

const { service } = connectBackend(functionEnv);

/** A lesson every Tuesday at 17:00 in London, unless told otherwise. */
export const newItem = (owner: Account, fields: Partial<Item> = {}): Item => ({
  id: crypto.randomUUID(),
  planId: crypto.randomUUID(),
  ownerId: owner.id,
  kind: 'event',
  category: 'lesson',
  title: 'Guitar',
  startAt: '2026-01-06T17:00:00.000Z',
  durationMin: null,
  timeZone: 'Europe/London',
  rrule: 'FREQ=WEEKLY;BYDAY=TU',
  until: null,
  locationText: null,
  city: null,
  lat: null,
  lon: null,
  status: 'active',
  version: 1,
  exceptions: [],
  anchor: null,
  conditions: [],
  invites: [],
  ...fields,
});

export const newInvite = (guest: Account, state: Invite['state'] = 'pending'): Invite => ({
  id: crypto.randomUUID(),
  toId: guest.id,
  displayName: guest.displayName,
  state,
});

export const newRainCheck = (): Condition => ({
  id: crypto.randomUUID(),
  rule: 'rain',
  offsetMin: 10,
  threshold: null,
  alwaysAlert: true,
  lastRunAt: null,
  lastResult: null,
});

export const created = (after: Item) => ({ before: null, after });

export const edited = (before: Item, fields: Partial<Item>) => ({
  before,
  after: { ...before, ...fields, version: before.version + 1 },
});

export const newTurn = (fields = {}) => ({
  clientId: crypto.randomUUID(),
  text: 'Hello',
  reply: 'Hi',
  attachments: null,
  question: null,
  focus: null,
  ...fields,
});

export const commitAs = (account: Account, changes: Partial<Changes>) =>
  commitChanges(service, { userId: account.id, now: Date.now(), ...changes });

export async function saveItem(owner: Account, fields: Partial<Item> = {}): Promise<Item> {
  const item = newItem(owner, fields);
  await commitAs(owner, { items: [created(item)] });
  return item;
}

/** Commits as a chat turn with a card, and returns the id of the reply that holds it. */
export async function saveWithCard(owner: Account, items: NonNullable<Changes['items']>, now = Date.now()) {
  const turn = newTurn({ attachments: { card: { rows: [], undone: false } } });
  const undoRecord = { items, facts: { add: [], remove: [] } };
  const [, reply] = await commitAs(owner, { now, items, turn, undoRecord });
  return reply?.id;
}

export const reloadItem = async (reader: Account, { id }: Item) =>
  (await loadPlans(reader.client, [id])).items.find((item) => item.id === id);

export const answerInvite = (guest: Account, { id }: { id: string }, accept: boolean) =>
  guest.client.rpc('answer_invite', { p_item: id, p_accept: accept });

export async function systemLines(account: Account): Promise<string[]> {
  const rows =
    await sql`select text from messages where user_id = ${account.id} and role = 'system' order by seq`;
  return rows.map(({ text }) => text);
}

/** The notices that are queued for a push, held back or not. */
export async function queuedNotices(account: Account): Promise<string[]> {
  const rows = await sql`
    select content ->> 'body' as text from scheduled_notifications
    where user_id = ${account.id} and item_id is null and state = 'pending' order by fire_at`;
  return rows.map(({ text }) => text);
}
