import { randomBytes } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import { clientFor } from '../../dev/accounts.ts';
import { codeSentTo, newAccount } from '../support/accounts.ts';
import { saveItem } from '../support/records.ts';
import { sql, stack } from '../support/stack.ts';

const randomName = () => `n${randomBytes(6).toString('hex')}`;
const save = (account, changes) => account.client.rpc('save_profile', { p_changes: changes });
const profileOf = async (client) => (await client.rpc('my_profile')).data;

async function signUp(data) {
  const client = clientFor(stack);
  const email = `${randomName()}@example.com`;
  const { error } = await client.auth.signUp({ email, password: randomName(), options: { data } });
  expect(error).toBeNull();
  return profileOf(client);
}

describe('a new account', () => {
  test('takes the names and the zone that it was given', async () => {
    const username = randomName();
    const given = {
      display_name: ' Zoë Ng ',
      username: `@${username.toUpperCase()}`,
      time_zone: 'Asia/Tokyo',
    };
    expect(await signUp(given)).toMatchObject({
      displayName: 'Zoë Ng',
      username,
      named: true,
      timeZone: 'Asia/Tokyo',
      personaId: 'warm',
    });
  });

  test('is still made when its username is taken or its details are not valid', async () => {
    const { username } = await newAccount();
    const unnamed = { named: false, username: expect.stringMatching(/^user_/), timeZone: null };

    expect(await signUp({ display_name: 'Zoë', username })).toMatchObject({ ...unnamed, displayName: 'Zoë' });
    expect(await signUp({ display_name: 'Z', username: 'a b', time_zone: 'Mars/Base' })).toMatchObject(
      unnamed,
    );
  });

  test('made by e-mail code gets names that give nothing of the address away', async () => {
    const client = clientFor(stack);
    const mailbox = randomName();
    const email = `${mailbox}@example.com`;
    await client.auth.signInWithOtp({ email });
    await client.auth.verifyOtp({ type: 'email', email, token: await codeSentTo(email) });

    const profile = await profileOf(client);
    expect(profile.named).toBe(false);
    expect(JSON.stringify(profile)).not.toContain(mailbox);
    expect((await save({ client }, { displayName: 'Kim', username: randomName() })).data.named).toBe(true);
  });
});

describe('saving settings', () => {
  let ann;
  beforeAll(async () => {
    ann = await newAccount();
  });

  test('changes only what is given', async () => {
    const before = await profileOf(ann.client);
    const changes = { units: 'F', personaId: 'direct', timeZone: 'America/Lima', homeCity: null };
    expect((await save(ann, changes)).data).toEqual({ ...before, ...changes });
  });

  test('says when a username is taken, in any spelling', async () => {
    const taken = `@${(await newAccount()).username.toUpperCase()}`;
    const isFree = async (client, name) =>
      (await client.rpc('username_free', { p_username: name })).data.free;

    expect(await save(ann, { username: taken })).toMatchObject({
      status: 409,
      error: { message: 'That username is taken. Try another.' },
    });
    expect(await isFree(clientFor(stack), taken)).toBe(false);
    expect(await isFree(clientFor(stack), randomName())).toBe(true);
    expect(await isFree(ann.client, ann.username)).toBe(true);
  });

  test.each([
    [{ timeZone: 'Europe/Atlantis' }, 'time zone'],
    [{ timeZone: 'UTC+3' }, 'time zone'],
    [{ timeZone: 'posixrules' }, 'time zone'],
    [{ timeZone: null }, 'time zone'],
    [{ displayName: ' x ' }, '2 to 40'],
    [{ displayName: 'Sam\r\nLee' }, 'one line'],
    [{ username: 'no spaces' }, '3 to 20'],
    [{ weatherLeadMin: 0 }, '1 minute to 24 hours'],
    [{ eventLeadMin: 1441 }, '24 hours'],
    [{ weatherLeadMin: 'soon' }, 'not valid'],
    [{ personaId: 'pirate' }, 'not valid'],
    [{ homeLat: 91 }, 'not valid'],
    [{ homeLat: null }, 'not valid'],
    [{ id: crypto.randomUUID() }, 'not a setting'],
    [{ pushToken: 'abc' }, 'not a setting'],
    [{ 'two\r\nlines': true }, 'not a setting'],
  ])('refuses %j and keeps the rest', async (changes, reason) => {
    const before = await profileOf(ann.client);

    const { status, error } = await save(ann, { clock24: true, ...changes });

    expect([status, error.message]).toEqual([400, expect.stringContaining(reason)]);
    // PostgREST copies it into the HTTP status line.
    expect(error.message).not.toMatch(/[\r\n]/);
    expect(await profileOf(ann.client)).toEqual(before);
  });

  test('a new event lead moves the queued alerts, and Off cancels them', async () => {
    const start = Date.parse('2040-03-06T17:00Z');
    await saveItem(ann, { rrule: null, startAt: new Date(start).toISOString() });
    const leads = async () => {
      const rows = await sql`
        select fire_at from scheduled_notifications where user_id = ${ann.id} and state = 'pending'`;
      return rows.map(({ fire_at }) => (start - fire_at) / 60_000);
    };
    expect(await leads()).toEqual([10]);

    await save(ann, { eventLeadMin: 60 });
    expect(await leads()).toEqual([60]);

    await save(ann, { eventLeadMin: null });
    expect(await leads()).toEqual([]);
  });
});
