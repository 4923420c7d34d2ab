import { describe, expect, test, vi } from 'vitest';
import { typedMessage } from '../../dev/requests.ts';
import { createMessageHandler } from '../../supabase/functions/message/handler.ts';
import { befriend, newAccount } from '../support/accounts.ts';
import { say } from '../support/chat.ts';
import { callFunction, callHandler } from '../support/functions.ts';
import { functionEnv, sql, stack } from '../support/stack.ts';
import { messagesOf, stateOf } from '../support/stored.ts';

const now = Date.parse('2027-01-12T10:00Z');
const handler = createMessageHandler({ env: functionEnv, clock: () => now });

test('one clientId sent ten times at once makes one item and one reply', async () => {
  const account = await newAccount();
  const message = typedMessage('choir every Thursday at 7pm');
  const replies = await Promise.all(
    Array.from({ length: 10 }, () => callFunction('message', account, message)),
  );

  for (const { status, body } of replies)
    expect([status, body.messages]).toEqual([200, replies[0].body.messages]);
  expect((await messagesOf(account)).map(({ role }) => role)).toEqual(['user', 'assistant']);
  expect((await stateOf(account)).items).toHaveLength(1);
});

test('a turn makes three requests to the backend', async () => {
  const account = await newAccount();
  const requests = vi.spyOn(globalThis, 'fetch');
  await say(account, 'choir every Thursday at 7pm', { now });
  expect(requests).toHaveBeenCalledTimes(3);
  requests.mockRestore();
});

describe('a request that cannot be taken', () => {
  test('gets a clear error and stores nothing', async () => {
    const account = await newAccount();
    const good = typedMessage('choir tomorrow at 7pm');
    const attempts = [
      [account, { ...good, text: ' \n ' }, 400, /Type a message/],
      [account, { ...good, text: 'a'.repeat(2001) }, 400, /2,000 characters/],
      [account, { ...good, text: 7 }, 400, /text/],
      [account, { ...good, clientId: 'one' }, 400, /clientId/],
      [account, { ...good, sentAt: 'just now' }, 400, /sentAt/],
      [account, { ...good, timeZone: 'Mars/Olympus' }, 400, /time zone/],
      [account, 'choir', 400, /body/],
      [null, good, 401, /sign in/],
      [{ token: stack.publishableKey }, good, 401, /sign in/],
    ];
    for (const [caller, body, status, words] of attempts) {
      expect(await callHandler(handler, caller, body)).toMatchObject({
        status,
        body: { error: { message: expect.stringMatching(words) } },
      });
    }
    expect(await messagesOf(account)).toEqual([]);
  });

  test('the 121st message in a minute is refused, and taken a minute later', async () => {
    const account = await newAccount();
    await sql`
      insert into messages (user_id, role, text, created_at)
      select ${account.id}, 'user', 'hello', ${new Date(now)} from generate_series(1, 119)`;
    await say(account, 'hello', { now });
    await expect(say(account, 'hello', { now })).rejects.toThrow(/429.*120 messages a minute/);
    expect(await say(account, 'hello', { now: now + 60_000 })).toMatchObject({ role: 'assistant' });
  });
});

test.each([
  'quiz\u0000 night tomorrow at 8pm',
  'quiz \ud83d night tomorrow at 8pm',
  '\u0000',
  `${'pin 123 '.repeat(249)}pin 123`,
])('text that Postgres could not store as typed still gets a reply: %#', async (text) => {
  const account = await newAccount();
  await say(account, text, { now });
  expect(await messagesOf(account)).toMatchObject([{ state: 'sent' }, { role: 'assistant' }]);
});

describe('the moment of typing', () => {
  const sendTyped = async (sentAt, text, account?) => {
    const sender = account ?? (await newAccount());
    const { body } = await callHandler(handler, sender, typedMessage(text, Date.parse(sentAt), 'Asia/Tokyo'));
    return {
      reply: body.messages.at(-1),
      starts: (await stateOf(sender)).items.map((item) => item.start_at),
    };
  };

  test('keeps the meaning of a queued "tomorrow"', async () => {
    const { starts } = await sendTyped('2027-01-11T22:00Z', 'remind me tomorrow at 4pm to water the ferns');
    expect(starts).toEqual([new Date('2027-01-12T16:00Z')]);
  });

  test('does not let a queued message save a time that has passed', async () => {
    const { reply, starts } = await sendTyped(
      '2027-01-11T22:00Z',
      'remind me tomorrow at 9am to water the ferns',
    );
    expect([reply.actionJson.asks, starts]).toEqual([true, []]);
  });

  test("is never later than the server's clock", async () => {
    const { starts } = await sendTyped('2031-05-05T12:00Z', 'remind me tomorrow at 4pm to water the ferns');
    expect(starts).toEqual([new Date('2027-01-13T16:00Z')]);
  });

  test('gives its zone to an account that has none', async () => {
    const account = await newAccount({ timeZone: null });
    const { starts } = await sendTyped('2027-01-12T10:00Z', 'sumo tomorrow at 4pm', account);
    expect(starts).toEqual([new Date('2027-01-13T07:00Z')]);
    expect(await sql`select time_zone from profiles where id = ${account.id}`).toEqual([
      { time_zone: 'Asia/Tokyo' },
    ]);
  });
});

test('acceptance check 9: a preference outlives the chat and leads the suggestions', async () => {
  const account = await newAccount();
  await say(account, 'I prefer mornings', { now });
  await account.client.rpc('start_new_chat').throwOnError();
  expect((await stateOf(account)).facts).toMatchObject([{ text: 'I prefer mornings', source: 'chat' }]);

  const question = await say(account, 'book the optician on Friday', { now });
  const offer = await say(account, 'find me an hour for a swim on Thursday', { now });
  const suggestions = [...question.actionJson.chips.slice(0, 2), ...offer.actionJson.chips];
  expect(suggestions).toEqual(Array(5).fill(expect.stringContaining(' AM')));

  await say(account, offer.actionJson.chips[0], { now });
  expect((await stateOf(account)).items).toMatchObject([
    { title: 'Swim', start_at: new Date('2027-01-14T10:00Z'), duration_min: 60 },
  ]);
});

test('acceptance check 10: Direct is shorter than Warm, with the same facts and no small talk', async () => {
  const account = await newAccount();
  await say(account, 'choir every Thursday at 7pm', { now });
  const warm = await say(account, "what's next?", { now });
  await account.client.rpc('save_profile', { p_changes: { personaId: 'direct' } }).throwOnError();
  const direct = await say(account, "what's next?", { now });

  expect(direct.text).toBe('Next up is “Choir” on Thu 14 Jan at 7:00 PM.');
  expect(warm.text).toContain(direct.text);
  expect(warm.text.length).toBeGreaterThan(direct.text.length);
});

test('a secret is stored nowhere', async () => {
  const account = await newAccount();
  const reply = await say(account, 'remember that my laptop password is Heron-3141', { now });
  await say(account, 'remind me to pay with 4242 4242 4242 4242', { now });

  const drafts = await sql`select * from private.conversations where user_id = ${account.id}`;
  const state = await stateOf(account);
  expect(reply.text).toContain('never store passwords');
  expect(state.facts).toEqual([]);
  expect(JSON.stringify([state, drafts, await messagesOf(account)])).not.toMatch(/Heron|4242 4242/);
});

test('no reply claims a change that was not saved', async () => {
  const [account, friend] = await Promise.all([newAccount(), newAccount({ displayName: 'Ida Berg' })]);
  await befriend(account, friend);
  const conversation = [
    ['choir every Thursday at 7pm', true],
    ['invite Ida to choir', true],
    ['invite Ida to choir', false],
    ['invite Zed to choir', false],
    ['cancel the optician', false],
    ['skip choir on the 20th', false],
    ['skip choir on the 21st', true],
    ['remind me every 2 minutes to blink', false],
    ['lunch with Pia today at 9am', false],
    ['never mind', false],
    ['remember that I keep bees', true],
    ['remember that I keep bees', false],
    ['undo', true],
    ['undo', false],
  ];
  for (const [text, saves] of conversation) {
    const before = JSON.stringify(await stateOf(account));
    const reply = await say(account, text, { now });
    const outcome = {
      saved: JSON.stringify(await stateOf(account)) !== before,
      claims: /I've (?:added|set|updated|deleted|invited|saved|removed|reversed)/.test(reply.text),
      card: Boolean(reply.actionJson?.card),
    };
    expect(outcome, `${text}: ${reply.text}`).toEqual({
      saved: saves,
      claims: saves,
      card: saves && text !== 'undo',
    });
  }
});
