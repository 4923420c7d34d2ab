import { expect, test } from 'vitest';
import { clientFor } from '../../dev/accounts.ts';
import { newAccount } from '../support/accounts.ts';
import { newCast } from '../support/cast.ts';
import { callFunction } from '../support/functions.ts';
import { commitAs, newTurn, queuedNotices, reloadItem, systemLines } from '../support/records.ts';
import { sql, stack } from '../support/stack.ts';

const deleteAccount = (account, body = { confirm: 'DELETE' }) =>
  callFunction('delete-account', account, body);

/** The tables, in any schema, with a row that holds the account's id or e-mail in any column. */
async function tablesHolding({ id, email }) {
  const tables = await sql`
    select schemaname || '.' || tablename as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`;
  const holding = [];
  for (const { name } of tables) {
    const rows = await sql`
      select from ${sql(name)} whole_row
      where strpos(whole_row::text, ${id}) > 0 or strpos(whole_row::text, ${email}) > 0 limit 1`;
    if (rows.length > 0) holding.push(name);
  }
  return holding;
}

test('nothing of an owner is left in any schema, and their guests are told', async () => {
  const { owner, participant, invitee, stranger } = await newCast();
  await owner.client.rpc('request_friend', { p_username: stranger.username });
  await clientFor(stack).auth.signInWithPassword(owner);
  await clientFor(stack).auth.signInWithOtp({ email: owner.email });
  await owner.client.auth.refreshSession();
  expect(await tablesHolding(owner)).toEqual(
    expect.arrayContaining(['auth.users', 'auth.audit_log_entries', 'public.items', 'private.undo_records']),
  );

  expect((await deleteAccount(owner)).status).toBe(200);

  expect(await tablesHolding(owner)).toEqual([]);
  expect(await systemLines(participant)).toEqual([
    '“Surprise party” is cancelled, because its host has left Brolly.',
  ]);
  expect(await queuedNotices(invitee)).toEqual([]);
});

test("nothing of a participant is left, not in the host's drafts either, and the event is intact", async () => {
  const { owner, participant, item } = await newCast();
  const question = { text: 'Which one?', chips: [], draft: { friendId: participant.id } };
  await commitAs(owner, { turn: newTurn({ question }) });
  const before = await reloadItem(owner, item);

  await deleteAccount(participant);

  expect(await tablesHolding(participant)).toEqual([]);
  expect(await reloadItem(owner, item)).toEqual({
    ...before,
    invites: [expect.objectContaining({ displayName: 'Ivy' })],
  });
});

test('the old password and session stop working, and the address can start afresh', async () => {
  const ann = await newAccount();
  await commitAs(ann, { turn: newTurn() });
  await deleteAccount(ann);
  const client = clientFor(stack);

  expect((await client.auth.signInWithPassword(ann)).error.code).toBe('invalid_credentials');
  expect((await ann.client.auth.refreshSession()).data.session).toBeNull();

  expect((await client.auth.signUp(ann)).data.user.id).not.toBe(ann.id);
  expect((await client.from('messages').select()).data).toEqual([]);
});

test('without the exact word nothing is deleted', async () => {
  const ann = await newAccount();
  for (const body of [{}, { confirm: 'delete' }, { confirm: true }]) {
    expect(await deleteAccount(ann, body)).toEqual({
      status: 400,
      body: { error: { code: 'invalid', message: 'Type DELETE to confirm.' } },
    });
  }
  expect((await ann.client.rpc('my_profile')).data.id).toBe(ann.id);
});
