import { describe, expect, test } from 'vitest';
import { loadFacts } from '../../supabase/functions/_shared/repositories/facts.ts';
import { loadItems } from '../../supabase/functions/_shared/repositories/items.ts';
import { loadTurn } from '../../supabase/functions/_shared/repositories/turn.ts';
import { loadLastAction } from '../../supabase/functions/_shared/repositories/undo.ts';
import { LIMITS } from '../../supabase/functions/_shared/schemas/limits.ts';
import { newAccount } from '../support/accounts.ts';
import {
  commitAs,
  created,
  edited,
  newItem,
  newRainCheck,
  newTurn,
  reloadItem,
  saveItem,
  saveWithCard,
} from '../support/records.ts';
import { sql } from '../support/stack.ts';

const nextTurn = (account, now = Date.now()) =>
  loadTurn(account.client, { clientId: crypto.randomUUID(), now });

describe('items', () => {
  test('an item comes back exactly as it was saved', async () => {
    const ann = await newAccount();
    const item = await saveItem(ann, {
      title: `O'Neill's "jam"; \\ 🎸`,
      durationMin: 45,
      until: '2030-06-30T22:59:59.999Z',
      locationText: 'The Old Hall, Leeds',
      city: 'Leeds',
      lat: 53.8,
      lon: -1.55,
      exceptions: [
        { originalStart: '2026-01-13T17:00:00.000Z', action: 'skip', newStart: null },
        { originalStart: '2026-01-20T17:00:00.000Z', action: 'moved', newStart: '2026-01-21T09:30:00.000Z' },
      ],
      conditions: [{ ...newRainCheck(), lastRunAt: '2026-01-06T16:50:00.120Z', lastResult: 'Dry' }],
    });
    expect(await reloadItem(ann, item)).toEqual(item);
  });

  test('of two edits to one version, one is saved and the other stores nothing', async () => {
    const ann = await newAccount();
    const item = await saveItem(ann);
    const rename = (title) =>
      commitAs(ann, { items: [edited(item, { title })], turn: newTurn({ text: title }) });

    const results = await Promise.allSettled([rename('Bass'), rename('Drums')]);

    expect(results.filter(({ reason }) => reason?.code === 'conflict')).toHaveLength(1);
    const { title, version } = await reloadItem(ann, item);
    expect(version).toBe(2);
    expect((await nextTurn(ann)).history.map(({ text }) => text)).toEqual([title, 'Hi']);
  });

  test('an edit keeps the result of a weather check that ran meanwhile', async () => {
    const ann = await newAccount();
    const check = newRainCheck();
    const item = await saveItem(ann, { conditions: [check] });
    await sql`update conditions set last_result = 'Rain likely', last_run_at = now() where id = ${check.id}`;

    await commitAs(ann, { items: [edited(item, { conditions: [{ ...check, offsetMin: 30 }] })] });

    expect((await reloadItem(ann, item)).conditions).toMatchObject([
      { offsetMin: 30, lastResult: 'Rain likely' },
    ]);
  });

  test('a period holds long events and moved occurrences that reach into it', async () => {
    const ann = await newAccount();
    const movedIn = (originalStart) => [
      { originalStart, action: 'moved', newStart: '2026-03-10T09:00:00.000Z' },
    ];
    const ended = { until: '2026-02-01T00:00:00.000Z' };
    const later = { startAt: '2026-05-05T16:00:00.000Z' };
    const items = [
      { title: 'running' },
      { title: 'ended', ...ended },
      { title: 'later', ...later },
      { title: 'past', rrule: null },
      { title: 'trip', rrule: null, startAt: '2026-02-25T09:00:00.000Z', durationMin: 14_400 },
      { title: 'moved later', ...ended, exceptions: movedIn('2026-01-27T17:00:00.000Z') },
      { title: 'moved earlier', ...later, exceptions: movedIn(later.startAt) },
    ];
    await commitAs(ann, { items: items.map((fields) => created(newItem(ann, fields))) });

    const march = await loadItems(ann.client, Date.parse('2026-03-01'), Date.parse('2026-04-01'));

    expect(march.items.map(({ title }) => title).sort()).toEqual([
      'moved earlier',
      'moved later',
      'running',
      'trip',
    ]);
  });

  test('a full account loads completely and takes no more, and ended items do not count', async () => {
    const ann = await newAccount();
    await sql`
      insert into items (owner_id, kind, title, start_at, time_zone)
      select ${ann.id}, 'reminder', 'Item ' || n, now() + (n - 0.5) * interval '1 day', 'Europe/London'
      from generate_series(-99, ${LIMITS.activeItems - 1}::int) n`;

    const last = await saveItem(ann);
    await expect(saveItem(ann)).rejects.toMatchObject({
      code: 'refused',
      message: expect.stringContaining('5,000'),
    });
    await commitAs(ann, { items: [edited(last, { title: 'Still editable' })] });

    expect((await loadItems(ann.client, Date.now())).items).toHaveLength(LIMITS.activeItems);
  });
});

describe('turns', () => {
  test('one clientId committed ten times at once saves once, and all get the same reply', async () => {
    const ann = await newAccount();
    const turn = newTurn();

    const replies = await Promise.all(
      Array.from({ length: 10 }, () => commitAs(ann, { turn, items: [created(newItem(ann))] })),
    );

    const { earlier, items } = await loadTurn(ann.client, { clientId: turn.clientId, now: Date.now() });
    expect(items).toHaveLength(1);
    expect(earlier).toMatchObject([{ role: 'user', actionJson: null }, { role: 'assistant' }]);
    expect(replies).toEqual(Array(10).fill(earlier));
  });

  test('a failed message is retried at the end of the chat, and a late failure cannot spoil it', async () => {
    const ann = await newAccount();
    const turn = newTurn({ text: 'first' });
    const [failed] = await commitAs(ann, { failedTurn: turn });
    expect(failed.state).toBe('failed');
    expect((await nextTurn(ann)).history).toEqual([]);

    await commitAs(ann, { turn: newTurn({ text: 'second' }) });
    await commitAs(ann, { turn });

    expect((await commitAs(ann, { failedTurn: turn }))[0]).toMatchObject({ id: failed.id, state: 'sent' });
    expect((await nextTurn(ann)).history.map(({ text }) => text)).toEqual(['second', 'Hi', 'first', 'Hi']);
  });

  test('characters that Postgres cannot hold do not lose the message', async () => {
    const ann = await newAccount();
    const [message] = await commitAs(ann, { turn: newTurn({ text: 'a\u0000b \ud83c 🎸' }) });
    expect(message.text).toBe('a\uFFFDb \uFFFD 🎸');
  });

  test('past the rate limit a new message is refused for a minute, but a resend is answered', async () => {
    const ann = await newAccount();
    const now = Date.now();
    await sql`
      insert into messages (user_id, role, text, created_at)
      select ${ann.id}, 'user', 'hi', ${new Date(now)} from generate_series(2, ${LIMITS.messagesPerMinute}::int)`;
    const turn = newTurn();
    await commitAs(ann, { now, turn });

    await expect(nextTurn(ann, now)).rejects.toMatchObject({ code: 'rate_limited' });
    await expect(commitAs(ann, { now, turn: newTurn() })).rejects.toThrow('120 messages a minute');
    expect(await commitAs(ann, { now, turn })).toHaveLength(2);
    expect((await nextTurn(ann, now + 60_000)).history).toHaveLength(LIMITS.messagesInContext);
  });

  test('New chat clears the question, the focus and the context, and keeps the messages', async () => {
    const ann = await newAccount();
    const question = { text: 'What time?', chips: ['9:00'], draft: { title: 'Swim' } };
    const focus = { cause: 'created', items: [{ itemId: crypto.randomUUID() }] };
    await commitAs(ann, { turn: newTurn({ question, focus }) });
    expect(await nextTurn(ann)).toMatchObject({ question, focus });

    const { data: line } = await ann.client.rpc('start_new_chat');
    expect((await ann.client.rpc('start_new_chat')).data).toEqual(line);

    expect(line).toMatchObject({ role: 'system', actionJson: { notice: { about: 'new_chat' } } });
    expect(await nextTurn(ann)).toMatchObject({ question: null, focus: null, history: [] });
    expect((await ann.client.from('messages').select()).data).toHaveLength(3);
  });

  test('"it" means the latest alert until the next reply, unless a question is open', async () => {
    const ann = await newAccount();
    const alert = (itemId, minutesAgo) => sql`
      insert into messages (user_id, role, text, action_json, created_at)
      values (${ann.id}, 'system', 'Due', ${sql.json({ notice: { about: 'alert', itemId } })},
        ${new Date(Date.now() - minutesAgo * 60_000)})`;
    await alert('bins', 60);
    await alert('pills', 0);
    expect((await nextTurn(ann)).focus).toEqual({ cause: 'alerted', items: [{ itemId: 'pills' }] });

    await commitAs(ann, { turn: newTurn() });
    expect((await nextTurn(ann)).focus).toBeNull();

    await commitAs(ann, { turn: newTurn({ question: { text: 'What time?', chips: [] } }) });
    await alert('rent', 0);
    expect((await nextTurn(ann)).focus).toBeNull();
  });

  test("a message sets the account's zone only while it has none", async () => {
    const ann = await newAccount({ timeZone: null });
    await commitAs(ann, { profile: { timeZone: 'Asia/Tokyo', home: null } });
    await commitAs(ann, {
      profile: { timeZone: 'America/Lima', home: { name: 'Oslo', lat: 59.9, lon: 10.7 } },
    });
    expect((await nextTurn(ann)).profile).toMatchObject({
      timeZone: 'Asia/Tokyo',
      homeCity: 'Oslo',
      homeLat: 59.9,
    });
  });
});

test('only the last card can be undone, once, within its time', async () => {
  const ann = await newAccount();
  const now = Date.now();
  const deadline = now + LIMITS.undoSeconds * 1000;
  const first = await saveWithCard(ann, [created(newItem(ann))], now);
  const last = await saveWithCard(ann, [created(newItem(ann, { title: 'Swim' }))], now);
  expect((await loadLastAction(ann.client)).action).toMatchObject({
    messageId: last,
    items: [{ title: 'Swim' }],
  });

  await expect(commitAs(ann, { now, undoes: first })).rejects.toThrow('last action');
  await expect(commitAs(ann, { now: deadline + 1, undoes: last })).rejects.toThrow('30 seconds');
  expect(await commitAs(ann, { now: deadline, undoes: last })).toMatchObject([
    { id: last, actionJson: { card: { undone: true } } },
  ]);
  await expect(commitAs(ann, { now, undoes: last })).rejects.toThrow('last action');
});

test('a full memory drops its oldest chat fact, and refuses when all are manual', async () => {
  const ann = await newAccount();
  const fact = (text, source) => ({
    id: crypto.randomUUID(),
    text,
    source,
    createdAt: '2027-01-12T10:00:00.000Z',
  });
  const remember = (...add) => commitAs(ann, { facts: { add, remove: [] } });
  const fromChat = async () => (await loadFacts(ann.client)).filter(({ source }) => source === 'chat');
  const [older, newer] = [fact('older', 'chat'), fact('newer', 'chat')];
  await remember(
    ...Array.from({ length: LIMITS.facts - 2 }, (_, n) => fact(`Fact ${n}`, 'manual')),
    older,
    newer,
  );
  expect(await fromChat()).toEqual([newer, older]);

  await remember(fact('one more', 'manual'));
  expect(await fromChat()).toEqual([newer]);

  await remember(fact('two more', 'manual'));
  await expect(remember(fact('too many', 'chat'))).rejects.toThrow('200 facts');
});
