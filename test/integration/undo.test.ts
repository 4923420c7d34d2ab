import { expect, test } from 'vitest';
import { createScheduleHandler } from '../../supabase/functions/schedule/handler.ts';
import { befriend, newAccount } from '../support/accounts.ts';
import { say } from '../support/chat.ts';
import { callHandler } from '../support/functions.ts';
import { functionEnv } from '../support/stack.ts';
import { messagesOf, stateOf } from '../support/stored.ts';

const now = Date.parse('2027-01-12T10:00Z');

const schedule = (account, body, at = now) =>
  callHandler(createScheduleHandler({ env: functionEnv, clock: () => at }), account, body);
const pressUndo = (account, reply, at?) => schedule(account, { op: 'undo', messageId: reply.id }, at);
const itemOn = (reply) => reply.actionJson.card.rows[0].itemId;
const rename = (account, itemId, version) =>
  schedule(account, {
    op: 'edit',
    calls: [{ name: 'update_item', args: { itemId, scope: 'all', title: 'Chorus' } }],
    versions: { [itemId]: version },
  });

async function withChoir() {
  const [account, friend] = await Promise.all([newAccount(), newAccount({ displayName: 'Ida Berg' })]);
  await befriend(account, friend);
  return { account, friend, created: await say(account, 'choir every Thursday at 7pm', { now }) };
}

test('undo restores exceptions, conditions, invites, alerts and facts, by button and by typing', async () => {
  const { account } = await withChoir();
  const setUp = [
    'skip choir on the 21st',
    'check the weather 20 min before choir',
    'invite Ida to choir',
    'I prefer mornings',
  ];
  for (const text of setUp) await say(account, text, { now });
  const before = await stateOf(account);
  expect(Object.values(before).every((rows) => rows.length > 0)).toBe(true);

  const changes = [
    'delete the whole choir series',
    'move choir to 8pm from now on',
    'move choir to Mondays from next week',
    'skip choir on the 14th',
    'check the weather 45 min before choir',
    'fencing Mondays at 6pm and Fridays at 7:30pm',
    'I prefer evenings',
  ];
  for (const [index, text] of changes.entries()) {
    const reply = await say(account, text, { now });
    expect(await stateOf(account), text).not.toEqual(before);
    await (index % 2 ? say(account, 'undo', { now }) : pressUndo(account, reply));
    expect(await stateOf(account), text).toEqual(before);
  }
});

test("it works for 30 seconds on the server's clock, and marks the card", async () => {
  const { account, created } = await withChoir();
  expect((await pressUndo(account, created, now + 30_001)).body.error.message).toContain('30 seconds');
  expect((await say(account, 'undo', { now: now + 30_001 })).text).toContain('30 seconds');
  expect((await stateOf(account)).items).toHaveLength(1);

  const { body } = await pressUndo(account, created, now + 30_000);
  expect(body.messages).toMatchObject([{ id: created.id, actionJson: { card: { undone: true } } }]);
  expect(await stateOf(account)).toMatchObject({ items: [], alerts: [] });
});

test("only the owner's last card can be undone, once", async () => {
  const { account, friend, created } = await withChoir();
  const last = await say(account, 'fencing on Friday at 6pm', { now });
  const statuses = [];
  for (const [who, card] of [
    [account, created],
    [friend, last],
    [account, last],
    [account, last],
    [account, created],
  ]) {
    statuses.push((await pressUndo(who, card)).status);
  }
  expect(statuses).toEqual([422, 422, 200, 422, 422]);
  expect((await stateOf(account)).items).toMatchObject([{ title: 'Choir' }]);
});

test('it is refused after a newer edit', async () => {
  const { account, created } = await withChoir();
  await rename(account, itemOn(created), 1);
  expect((await pressUndo(account, created)).body.error.message).toContain('has changed since');
  expect((await stateOf(account)).items).toMatchObject([{ title: 'Chorus' }]);
});

test('it is refused after the fact was edited in Memory', async () => {
  const account = await newAccount();
  const reply = await say(account, 'remember that I keep bees', { now });
  const { body } = await schedule(account, { op: 'memory', args: { action: 'recall' } });
  await schedule(account, {
    op: 'memory',
    args: { action: 'save', text: 'I keep hens', factIds: [body.facts[0].id] },
  });
  expect((await pressUndo(account, reply)).status).toBe(422);
  expect((await stateOf(account)).facts).toEqual([{ text: 'I keep hens', source: 'manual' }]);
});

test('an invite is taken back unseen, but not once it is accepted', async () => {
  const { account, friend, created } = await withChoir();
  await pressUndo(account, await say(account, 'invite Ida to choir', { now }));
  expect([(await stateOf(account)).invites, await messagesOf(friend)]).toEqual([[], []]);

  await say(account, 'invite Ida to choir', { now });
  await friend.client.rpc('answer_invite', { p_item: itemOn(created), p_accept: true }).throwOnError();
  expect((await say(account, 'undo', { now })).text).toContain('Ida Berg has already accepted');
  expect((await stateOf(account)).invites).toMatchObject([{ state: 'accepted' }]);
});

test('when an undo races an edit, exactly one of them happens', async () => {
  const account = await newAccount();
  for (let round = 0; round < 6; round++) {
    const created = await say(account, 'choir every Thursday at 7pm', { now });
    const [undo, edit] = await Promise.all([
      pressUndo(account, created),
      rename(account, itemOn(created), 1),
    ]);
    expect([undo.status, edit.status].filter((status) => status === 200)).toHaveLength(1);
    const item = (await stateOf(account)).items.find(({ id }) => id === itemOn(created));
    expect(item?.title).toBe(edit.status === 200 ? 'Chorus' : undefined);
  }
});
