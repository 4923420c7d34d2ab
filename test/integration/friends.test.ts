import { beforeEach, expect, test } from 'vitest';
import { newAccount } from '../support/accounts.ts';
import { systemLines } from '../support/records.ts';

const NOBODY = { friends: [], incoming: [], outgoing: [] };
let ann;
let sam;

beforeEach(async () => {
  [ann, sam] = await Promise.all([newAccount({ displayName: 'Ann' }), newAccount({ displayName: 'Sam' })]);
});

const ask = (from, username) => from.client.rpc('request_friend', { p_username: username });
const answer = (by, from, accept) =>
  by.client.rpc('answer_friend_request', { p_from: from.id, p_accept: accept });
const remove = (by, other) => by.client.rpc('remove_friend', { p_friend: other.id });
const listOf = async (account) => (await account.client.rpc('list_friends')).data;
const person = ({ id, displayName, username }) => ({ id, displayName, username });

test('a request, however the name is typed, is accepted and then removed by either side', async () => {
  expect((await ask(ann, ` @${sam.username.toUpperCase()} `)).data).toEqual({
    outcome: 'requested',
    person: person(sam),
  });
  expect((await ask(ann, sam.username)).data.outcome).toBe('already_requested');
  expect(await listOf(ann)).toEqual({ ...NOBODY, outgoing: [person(sam)] });
  expect(await listOf(sam)).toEqual({ ...NOBODY, incoming: [person(ann)] });
  expect(await systemLines(sam)).toEqual([`Ann (@${ann.username}) sent you a friend request.`]);

  await answer(sam, ann, true);
  expect((await answer(sam, ann, true)).error).toBeNull();
  expect(await listOf(ann)).toEqual({ ...NOBODY, friends: [person(sam)] });
  expect(await systemLines(ann)).toEqual(['Sam accepted your friend request.']);
  expect((await ask(sam, ann.username)).data.outcome).toBe('already_friends');

  await remove(sam, ann);
  expect([await listOf(ann), await listOf(sam)]).toEqual([NOBODY, NOBODY]);
});

test('an unknown name and your own are refused with the reason', async () => {
  for (const name of ['nobody_at_all', '', '%', sam.username.slice(0, -1), sam.email, null]) {
    expect((await ask(ann, name)).error.message).toMatch(/^Nobody has that username/);
  }
  expect((await ask(ann, ann.username)).error.message).toBe('That is your own username.');
  expect(await listOf(ann)).toEqual(NOBODY);
});

test('requests that cross make one friendship', async () => {
  const replies = await Promise.all([ask(ann, sam.username), ask(sam, ann.username)]);

  expect(replies.map(({ data }) => data.outcome).sort()).toEqual(['now_friends', 'requested']);
  expect(await listOf(ann)).toEqual({ ...NOBODY, friends: [person(sam)] });
});

test('only the addressee can accept a request', async () => {
  const stranger = await newAccount();
  await ask(ann, sam.username);

  for (const attempt of [answer(ann, sam, true), answer(ann, ann, true), answer(stranger, ann, true)]) {
    expect((await attempt).status).toBe(404);
  }
  expect((await listOf(ann)).friends).toEqual([]);
});

test('a request that was taken back cannot be accepted', async () => {
  await ask(ann, sam.username);
  await remove(ann, sam);

  expect((await answer(sam, ann, true)).error.message).toBe('That friend request is no longer open.');
});

test('after a rejection, asking again raises no second notice', async () => {
  await ask(ann, sam.username);
  await answer(sam, ann, false);
  expect([await listOf(ann), await listOf(sam), await systemLines(ann)]).toEqual([NOBODY, NOBODY, []]);

  await ask(ann, sam.username);

  expect((await listOf(sam)).incoming).toEqual([person(ann)]);
  expect(await systemLines(sam)).toHaveLength(1);
});

test('taking a request back and sending it again raises no second notice', async () => {
  await ask(ann, sam.username);
  await remove(ann, sam);
  expect([await listOf(ann), await listOf(sam)]).toEqual([NOBODY, NOBODY]);

  await ask(ann, sam.username);

  expect((await listOf(sam)).incoming).toEqual([person(ann)]);
  expect(await systemLines(sam)).toHaveLength(1);
});

test('whoever rejected a request can send their own', async () => {
  await ask(ann, sam.username);
  await answer(sam, ann, false);

  expect((await ask(sam, ann.username)).data.outcome).toBe('requested');
  expect(await listOf(ann)).toEqual({ ...NOBODY, incoming: [person(sam)] });
});
