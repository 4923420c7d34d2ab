// Every rpc and function, called by everyone about the owner's things.
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { clientFor } from '../../dev/accounts.ts';
import { ROOT } from '../../dev/paths.ts';
import { typedMessage } from '../../dev/requests.ts';
import { scheduleRequest } from '../../supabase/functions/_shared/schemas/schedule.ts';
import { newAccount } from '../support/accounts.ts';
import { newCast } from '../support/cast.ts';
import { callFunction } from '../support/functions.ts';
import { commitAs, edited, newInvite, reloadItem } from '../support/records.ts';
import { sql, stack } from '../support/stack.ts';

const OTHERS = ['participant', 'invitee', 'friend', 'stranger'];
const NOW = new Date().toISOString();

/** The rpcs that a signed-in user may call. Those that end a relation come last. */
const userRpcs = ({ owner, item, pushToken }) => ({
  username_free: { p_username: owner.username },
  my_profile: {},
  save_profile: { p_changes: { units: 'F' } },
  my_facts: {},
  list_friends: {},
  load_items: { p_from: NOW, p_to: null },
  load_plans: { p_items: [item.id] },
  load_invited_items: { p_now: NOW },
  load_last_action: {},
  load_turn: { p_client_id: crypto.randomUUID(), p_now: NOW, p_with_last_action: true },
  start_new_chat: {},
  claim_push_token: { p_token: crypto.randomUUID() },
  release_push_token: { p_token: pushToken },
  request_friend: { p_username: owner.username },
  answer_friend_request: { p_from: owner.id, p_accept: true },
  leave_item: { p_item: item.id },
  answer_invite: { p_item: item.id, p_accept: true },
  remove_friend: { p_friend: owner.id },
});

const editOf = (item, name, args) => ({
  op: 'edit',
  calls: [{ name, args: { itemId: item.id, ...args } }],
  versions: { [item.id]: item.version },
});

const scheduleOps = ({ item, fact, cardId }) => [
  { op: 'calendar', from: '2027-01-01', to: '2027-01-31' },
  { op: 'detail', itemId: item.id },
  editOf(item, 'update_item', { scope: 'all', title: 'Mine now' }),
  { op: 'undo', messageId: cardId },
  { op: 'memory', args: { action: 'forget', factIds: [fact.id] } },
  { op: 'invites' },
  { op: 'alerts' },
  { op: 'zones', query: 'lima' },
  { op: 'cities', query: 'lima' },
];

const functionCalls = (cast) => [
  ...scheduleOps(cast).map((body) => ['schedule', body]),
  ['message', typedMessage("what's next?")],
  ['tick', {}],
  ['delete-account', { confirm: 'DELETE', userId: cast.owner.id }],
];

/** The replies in which each role may learn of the owner's event. */
const TOLD_OF_EVENT = {
  participant: ['calendar', 'detail', 'edit', 'alerts', 'message', 'load_items', 'load_plans', 'load_turn'],
  invitee: ['invites', 'load_invited_items'],
  friend: [],
  stranger: [],
};

const catalogue = () => sql`
  select proname as name, coalesce(proargnames[1:pronargs], '{}') as parameters,
    has_function_privilege('authenticated', oid, 'execute') as signed_in,
    has_function_privilege('anon', oid, 'execute') as signed_out
  from pg_proc where pronamespace = 'public'::regnamespace`;

/** All that the owner has, less what one guest may decide for themselves. */
async function ownersThings({ owner, item }, guest) {
  const { invites, ...rest } = await reloadItem(owner, item);
  return {
    item: rest,
    invites: invites.filter(({ toId }) => toId !== guest.id),
    profile: await sql`select * from profiles where id = ${owner.id}`,
    facts: await sql`select * from memory_facts where user_id = ${owner.id}`,
    chat: await sql`select * from messages where user_id = ${owner.id} and role <> 'system' order by seq`,
  };
}

test.each(OTHERS)(
  "the %s learns only what is meant for them, and changes nothing of the owner's",
  async (role) => {
    const cast = await newCast();
    const caller = cast[role];
    const before = await ownersThings(cast, caller);
    const calls = functionCalls(cast);
    const [deletion, deletionBody] = calls.pop();

    const replies = {};
    for (const [name, body] of calls) replies[body.op ?? name] = await callFunction(name, caller, body);
    for (const [name, args] of Object.entries(userRpcs(cast)))
      replies[name] = await caller.client.rpc(name, args);
    const invites = await sql`select state from invites where to_id = ${caller.id}`;
    replies[deletion] = await callFunction(deletion, caller, deletionBody);

    const repliesWith = (text) =>
      Object.keys(replies).filter((name) => JSON.stringify(replies[name]).includes(text));
    expect(cast.secrets.flatMap(repliesWith)).toEqual([]);
    expect(repliesWith(cast.item.title)).toEqual(TOLD_OF_EVENT[role]);
    expect(Object.values(replies).filter(({ status }) => status >= 500)).toEqual([]);
    expect(replies.tick.status).toBe(401);
    expect(invites[0]?.state).toBe({ participant: 'declined', invitee: 'accepted' }[role]);
    expect(await ownersThings(cast, caller)).toEqual(before);
  },
);

describe('with one cast', () => {
  let cast;
  beforeAll(async () => {
    cast = await newCast();
  });

  test('this file covers every function, every schedule op and every rpc that a user can call', async () => {
    const rpcs = await catalogue();
    const functions = readdirSync(join(ROOT, 'supabase/functions')).filter((name) => /^[a-z-]+$/.test(name));
    const ops = scheduleRequest.options.map(({ shape }) => shape.op.value);

    expect(new Set(functionCalls(cast).map(([name]) => name))).toEqual(new Set(functions));
    expect(new Set(scheduleOps(cast).map(({ op }) => op))).toEqual(new Set(ops));
    expect(new Set(Object.keys(userRpcs(cast)))).toEqual(
      new Set(rpcs.filter((rpc) => rpc.signed_in).map(({ name }) => name)),
    );
    expect(rpcs.filter((rpc) => rpc.signed_out).map(({ name }) => name)).toEqual(['username_free']);
  });

  test('the API refuses each rpc to those who were not granted it', async () => {
    for (const rpc of await catalogue()) {
      const args = Object.fromEntries(rpc.parameters.map((name) => [name, null]));
      const barred = [!rpc.signed_out && clientFor(stack), !rpc.signed_in && cast.owner.client].filter(
        Boolean,
      );
      for (const client of barred)
        expect((await client.rpc(rpc.name, args)).error?.code, rpc.name).toBe('42501');
    }
  });

  test('every function refuses no token, a made-up one and the publishable key', async () => {
    for (const caller of [null, { token: 'not.a.token' }, { token: stack.publishableKey }]) {
      for (const [name, body] of functionCalls(cast)) {
        expect((await callFunction(name, caller, body)).status, name).toBe(401);
      }
    }
  });

  test("a deleted account's token can do nothing", async () => {
    const gone = await newAccount();
    await callFunction('delete-account', gone, { confirm: 'DELETE' });
    // Anyone may ask about a username, and releasing a token that one does not hold is no error.
    const { username_free, release_push_token, ...rpcs } = userRpcs(cast);

    for (const [name, args] of Object.entries(rpcs))
      expect((await gone.client.rpc(name, args)).status, name).toBe(401);
    for (const [name, body] of functionCalls(cast))
      expect((await callFunction(name, gone, body)).status, name).toBe(401);
    for (const { tablename } of await sql`select tablename from pg_tables where schemaname = 'public'`) {
      expect((await gone.client.from(tablename).select()).data, tablename).toEqual([]);
    }
  });

  test.each(OTHERS)('the %s can make no kind of edit to the event', async (role) => {
    const { owner, item, friend } = cast;
    const before = await reloadItem(owner, item);
    const edits = [
      editOf(item, 'update_item', { scope: 'one', occurrence: '2040-03-06', time: '09:00' }),
      editOf(item, 'delete_item', { scope: 'all' }),
      editOf(item, 'add_condition', { rule: 'snow' }),
      editOf(item, 'invite_friend', { friend: `@${friend.username}` }),
    ];

    for (const edit of edits)
      expect((await callFunction('schedule', cast[role], edit)).status).toBeOneOf([404, 422]);
    // The commit refuses by itself too, whatever a function were to pass it.
    await expect(commitAs(cast[role], { items: [edited(before, { title: 'Mine' })] })).rejects.toMatchObject({
      code: 'not_found',
    });
    expect(await reloadItem(owner, item)).toEqual(before);
  });

  test('the owner cannot invite someone whose friend request is still open', async () => {
    const { owner, stranger, item } = cast;
    await owner.client.rpc('request_friend', { p_username: stranger.username });
    const invite = editOf(item, 'invite_friend', { friend: `@${stranger.username}` });
    const change = edited(item, { invites: [...item.invites, newInvite(stranger)] });

    expect((await callFunction('schedule', owner, invite)).status).toBe(422);
    await expect(commitAs(owner, { items: [change] })).rejects.toThrow('friends list');
    expect(await sql`select from invites where to_id = ${stranger.id}`).toHaveLength(0);
  });
});
