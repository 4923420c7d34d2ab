import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { typedMessage } from '../../dev/requests.ts';
import { createMessageHandler } from '../../supabase/functions/message/handler.ts';
import { calling, completion, startModelFake } from '../fakes/model.ts';
import { befriend, newAccount } from '../support/accounts.ts';
import { create, list } from '../support/calls.ts';
import { say } from '../support/chat.ts';
import { callHandler } from '../support/functions.ts';
import { functionEnv, sql } from '../support/stack.ts';
import { messagesOf, stateOf } from '../support/stored.ts';

const now = Date.parse('2027-01-12T10:00Z');
const choir = create('Choir', { start: '2027-01-14T19:00' });

let model, account;
beforeEach(async () => {
  [model, account] = await Promise.all([startModelFake(), newAccount()]);
  // The handler logs each fault of the model.
  vi.spyOn(console, 'error').mockImplementation(() => undefined);
});
afterEach(() => model.close());

const send = (message, env = {}) =>
  callHandler(
    createMessageHandler({ env: { ...functionEnv, ...model.env, ...env }, clock: () => now }),
    account,
    message,
  );
const sayToModel = (text) => say(account, text, { now, env: model.env });
const newItemOf = async (owner, text) => (await say(owner, text, { now })).actionJson.card.rows[0].itemId;

test('the request follows the protocol, is bounded, and holds what people typed only as data', async () => {
  await befriend(account, await newAccount({ displayName: 'Ida "Berg"' }));
  await sql`insert into memory_facts (user_id, text, source) select ${account.id}, 'Fact ' || n, 'chat' from generate_series(1, 80) n`;
  await sql`insert into messages (user_id, role, text) select ${account.id}, 'user', repeat('x', 2000) from generate_series(1, 30)`;
  await sql`
    insert into items (owner_id, kind, title, start_at, time_zone)
    select ${account.id}, 'event', 'Talk ' || n, ${new Date(now)}::timestamptz + n * interval '1 day', 'UTC'
    from generate_series(1, 300) n`;
  await sayToModel('move talk 250. My PIN is 4821');

  const [{ path, authorization, body }] = model.requests;
  expect([path, authorization, body.model]).toEqual(['/v1/chat/completions', 'Bearer fake-key', 'fake']);
  expect(body.tools).toHaveLength(8);
  expect(body.tools[0]).toMatchObject({
    type: 'function',
    function: {
      name: 'create_item',
      parameters: { type: 'object', required: expect.arrayContaining(['title']) },
    },
  });
  expect(body.messages[0]).toEqual({
    role: 'system',
    content: expect.stringContaining('friendly and casual'),
  });

  const data = JSON.parse(body.messages[1].content);
  expect(data).toMatchObject({
    now: 'Tuesday 2027-01-12T10:00',
    timeZone: 'Europe/London',
    friends: [expect.stringContaining('Ida "Berg"')],
    message: 'move talk 250. My PIN is [hidden]',
  });
  expect([data.facts.length, data.history.length, data.items[0].title]).toEqual([50, 20, 'Talk 250']);
  expect(JSON.stringify(body).length).toBeLessThan(50_000);
});

test("a tool call is saved, and confirmed in the server's words", async () => {
  model.body = calling([choir], 'Booked for Friday at noon!');
  const reply = await sayToModel('singing, the usual evening');
  expect(reply.text).toContain('“Choir”, Thu 14 Jan at 7:00 PM');
  expect(reply.text).not.toContain('Friday');
  expect((await stateOf(account)).items).toMatchObject([{ title: 'Choir' }]);
});

test.each([
  ['slow', { body: calling([choir]), delayMs: 5000 }, { MODEL_TIMEOUT_SECONDS: '0.2' }],
  ['overloaded', { status: 429 }],
  ['refusing', { body: completion({ refusal: 'I cannot help with that.' }) }],
  ['cut short', { body: completion({ content: 'Well,' }, 'length') }],
  ['silent', { body: completion({ content: ' ' }) }],
  ['not speaking JSON', { body: '<html>' }],
  ['sending broken arguments', { body: calling([choir, { name: 'create_item', args: '{"title": ' }]) }],
  ['sending an impossible date', { body: calling([choir, create('Gala', { start: '2027-02-30T10:00' })]) }],
  ['calling an unknown tool', { body: calling([choir, { name: 'send_email', args: {} }]) }],
  ['set up without a name', {}, { MODEL_NAME: '' }],
])(
  'with a model that is %s, nothing is written and the message can be retried',
  async (_, fault, env = {}) => {
    const message = typedMessage('choir on Thursday at 7pm', now);
    Object.assign(model, fault);
    expect(await send(message, env)).toMatchObject({
      status: 502,
      body: { error: { code: 'model_failed' } },
    });
    expect(await messagesOf(account)).toMatchObject([{ role: 'user', state: 'failed' }]);
    expect((await stateOf(account)).items).toEqual([]);

    Object.assign(model, { status: 200, body: calling([choir]), delayMs: 0 });
    await send(message);
    expect(await messagesOf(account)).toMatchObject([{ role: 'user', state: 'sent' }, { role: 'assistant' }]);
    expect((await stateOf(account)).items).toHaveLength(1);
  },
);

test("another user's item id reaches nothing", async () => {
  const stranger = await newAccount();
  const itemId = await newItemOf(stranger, 'therapy on Friday at 2pm');
  const before = await stateOf(stranger);
  for (const call of [{ name: 'delete_item', args: { itemId, scope: 'all' } }, list({ itemIds: [itemId] })]) {
    model.body = calling([choir, call]);
    expect((await send(typedMessage('tidy up', now))).status).toBe(502);
  }
  expect(await stateOf(stranger)).toEqual(before);
  expect((await stateOf(account)).items).toEqual([]);
});

test.each(['Done!', 'Consider it gone.', 'No more pills for you! Anything else?'])(
  'a model that says “%s” and calls no tool shows no success',
  async (words) => {
    await say(account, 'remind me every day at 8am to take my vitamin', { now });
    model.body = completion({ content: words });
    const reply = await sayToModel('stop the vitamin reminder');
    expect(reply.text).toMatch(/didn't change|Nothing has changed/);
    expect(reply.text).not.toMatch(/Done|gone|No more/);
    expect(reply.actionJson?.card).toBeUndefined();
    expect((await stateOf(account)).items).toMatchObject([{ until: null }]);
  },
);

test("a model's small talk is passed on", async () => {
  model.body = completion({ content: 'Good morning to you too.' });
  expect((await sayToModel('good morning')).text).toBe('Good morning to you too.');
});

test.each([
  [Array(21).fill(choir), 'up to 20 items'],
  [[choir, create('Blink', { start: '2027-01-14T19:00', rrule: 'FREQ=MINUTELY' })], '5 minutes'],
])('a refusal names its reason and saves no part of the message: %#', async (calls, reason) => {
  model.body = calling(calls);
  expect(await sayToModel('fill my week')).toMatchObject({
    text: expect.stringContaining(reason),
    actionJson: null,
  });
  expect((await stateOf(account)).items).toEqual([]);
});

test('an edit made while the model thinks is kept, and the turn is planned again', async () => {
  const itemId = await newItemOf(account, 'choir on Thursday at 7pm');
  model.body = calling([{ name: 'update_item', args: { itemId, scope: 'all', time: '20:00' } }]);
  model.meanwhile = () => sql`update items set title = 'Chorus', version = 2 where id = ${itemId}`;

  expect((await sayToModel('make it eight')).text).toContain('Chorus');
  expect(model.requests).toHaveLength(2);
  expect((await stateOf(account)).items).toMatchObject([
    { title: 'Chorus', start_at: new Date('2027-01-14T20:00Z') },
  ]);
});

test('an invite that the database turns down is not confirmed', async () => {
  await befriend(account, await newAccount({ displayName: 'Ida Berg' }));
  const itemId = await newItemOf(account, 'choir on Thursday at 7pm');
  model.body = calling([{ name: 'invite_friend', args: { itemId, friend: 'Ida' } }]);
  model.meanwhile = () => sql`delete from friendships where requester_id = ${account.id}`;

  expect(await sayToModel('bring Ida')).toMatchObject({
    text: expect.stringContaining('friend'),
    actionJson: null,
  });
  expect((await stateOf(account)).invites).toEqual([]);
});
