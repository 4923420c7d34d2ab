import { describe, expect, test } from 'vitest';
import { create, list, remember } from '../../../../test/support/calls.ts';
import { chatInMemory, contextFor } from '../../../../test/support/chat-in-memory.ts';
import { planTurn } from './turn.ts';

const CELLO = { kind: 'event', title: 'Cello', start: '2027-01-12T17:00', rrule: 'FREQ=WEEKLY;BYDAY=TU' };
const pottery = create('Pottery', {
  start: '2027-01-13T18:00',
  rrule: 'FREQ=WEEKLY;BYDAY=WE',
  durationMin: 90,
});
const rainCheck = { name: 'add_condition', args: { itemId: 'new', rule: 'rain', offsetMin: 10 } };
const withCello = (given = {}) => chatInMemory({ given: { items: [CELLO], ...given } });

describe('a confirmation', () => {
  test('is built from the planned rows', async () => {
    const { reply, attachments, changes, focus } = await chatInMemory().call(pottery);
    const itemId = changes.items[0].after.id;
    expect(reply).toMatch(/added “Pottery”, every Wednesday at 6:00 PM, for 1 hour 30 minutes\.$/i);
    expect(attachments.card).toMatchObject({
      undoUntil: '2027-01-12T10:00:30.000Z',
      rows: [
        {
          action: 'created',
          itemId,
          firstDates: ['2027-01-13T18:00', '2027-01-20T18:00', '2027-01-27T18:00'],
        },
      ],
    });
    expect(focus).toEqual({ cause: 'created', items: [{ itemId }] });
  });

  test('puts the rules of one plan, its check and its guest on one row', async () => {
    const schedules = [
      { start: '2027-01-13T18:00', rrule: 'FREQ=WEEKLY;BYDAY=WE' },
      { start: '2027-01-16T09:00', rrule: 'FREQ=WEEKLY;BYDAY=SA' },
    ];
    const invite = { name: 'invite_friend', args: { itemId: 'new', friend: 'ida' } };
    const chat = chatInMemory({ given: { friends: ['Ida Berg'] } });
    const { reply, attachments } = await chat.call(
      create('Rowing', schedules[0], { schedules }),
      rainCheck,
      invite,
    );
    expect(attachments.card.rows).toMatchObject([
      {
        schedule: ['Every Wednesday at 6:00 PM', 'Every Saturday at 9:00 AM'],
        weather: [expect.stringContaining('Check for rain 10 minutes before')],
        guests: ['Ida Berg'],
      },
    ]);
    expect(reply).toContain('invited Ida Berg');
    expect(reply).toContain('No forecast service is set up');
  });

  test('gives both times for an item in another zone', async () => {
    const call = create('Pitch', { start: '2027-01-14T09:00' }, { timeZone: 'America/New_York' });
    expect((await chatInMemory().call(call)).reply).toContain('9:00 AM New York time (2:00 PM your time)');
  });

  test('shows the present forecast within 7 days, and when the check runs beyond', async () => {
    const forecaster = {
      getHourlyForecast: async () => ({ precipProbability: 80, tempC: 9, summary: 'rain' }),
    };
    const weatherOn = async (start) => {
      const turn = await planTurn(
        '',
        { calls: [create('Picnic', { start }), rainCheck] },
        contextFor(),
        forecaster,
      );
      return turn.attachments.card.rows[0].weather[0];
    };
    expect(await weatherOn('2027-01-15T12:00')).toContain('80%');
    expect(await weatherOn('2027-02-15T12:00')).toContain('Mon 15 Feb at 11:50 AM');
  });

  test('of many deletions stays short, and counts them all', async () => {
    const items = Array.from({ length: 30 }, (_, index) => ({ ...CELLO, title: `Class ${index}` }));
    const chat = chatInMemory({ given: { items } });
    const calls = chat.context.items.map(({ id }) => ({
      name: 'delete_item',
      args: { itemId: id, scope: 'all' },
    }));
    const { reply, changes } = await chat.call(...calls);
    expect(reply).toContain('27 more changes');
    expect(changes.undoRecord.items).toHaveLength(30);
  });
});

describe('what else is in the calendar', () => {
  test.each([
    ['Tea', { start: '2027-06-01T17:30' }, 'overlaps “Cello” on Tue 1 Jun at 5:00 PM.'],
    ['Tea', { start: '2027-01-19T15:00', durationMin: 121 }, 'overlaps “Cello” on Tue 19 Jan at 5:00 PM.'],
    [
      'Walk',
      { start: '2027-01-13T17:00', rrule: 'FREQ=DAILY' },
      'overlaps “Cello” on Tue 19 Jan at 5:00 PM.',
    ],
    ['Cello lesson', { start: '2027-01-19T11:00' }, 'You already have “Cello” on Tue 19 Jan at 5:00 PM.'],
  ])('is mentioned and does not block: %s %j', async (title, schedule, note) => {
    const { reply, changes } = await withCello().call(create(title, schedule));
    expect(reply).toContain(note);
    expect(changes.items).toHaveLength(1);
  });

  test.each([
    create('Tea', { start: '2027-01-19T16:00' }),
    create('Tea', { start: '2027-01-19T18:00' }),
    create('Stretch', { start: '2027-01-19T17:15' }, { kind: 'reminder' }),
  ])('is left unsaid when nothing clashes: %#', async (call) => {
    expect((await withCello().call(call)).reply).not.toContain('Cello');
  });
});

describe('a turn that saves nothing has no card', () => {
  test.each([
    [{ name: 'invite_friend', args: { friend: 'Zed' } }, 'not in your friends list'],
    [{ name: 'add_condition', args: { rule: 'snow', remove: true } }, 'no such weather check'],
    [remember('I keep bees'), 'already have that'],
    [remember('My card number is 4242 4242 4242 4242'), 'never store'],
    [{ name: 'save_memory', args: { action: 'recall' } }, '“I keep bees”'],
  ])('%j', async ({ name, args }, words) => {
    const chat = withCello({ facts: ['I keep bees'] });
    const turn = await chat.call({ name, args: { ...args, itemId: chat.context.items[0].id } });
    expect(turn.reply).toContain(words);
    expect(turn.attachments).toBeNull();
    expect(turn.changes.undoRecord).toBeUndefined();
  });
});

test('a correction shows both facts on its card', async () => {
  const { attachments } = await withCello({ facts: ['I live in Leeds'] }).call(remember('I live in York'));
  expect(attachments.card.rows).toEqual([
    { action: 'remembered', text: 'I live in York' },
    { action: 'forgot', text: 'I live in Leeds' },
  ]);
});

test('two checks that lack a city save the item and wait for one answer', async () => {
  const snowCheck = { ...rainCheck, args: { ...rainCheck.args, rule: 'snow' } };
  const turn = await chatInMemory({ given: { home: false } }).call(pottery, rainCheck, snowCheck);
  expect(turn.reply).toMatch(/Pottery.*Which city are you in\?$/);
  expect(turn.attachments.asks).toBe(true);
  expect(turn.question.waiting.calls.map(({ args }) => args.rule)).toEqual(['rain', 'snow']);
});

test("a free slot's chip books it, even when its subject reads like a command", async () => {
  const chat = withCello();
  const { attachments, question } = await chat.call(
    list({ freeSlotMin: 30, about: 'cancel the cello hire' }),
  );
  expect(attachments).toEqual({ chips: question.chips });
  expect((await chat.say(attachments.chips[1])).changes.items).toMatchObject([
    {
      before: null,
      after: { title: 'Cancel the cello hire', startAt: '2027-01-12T18:00:00.000Z', durationMin: 30 },
    },
  ]);
});

describe('the personas', () => {
  const ask = { name: 'ask_clarification', args: { question: 'What time?' } };
  const repliesOf = (personaId, answer) =>
    Promise.all(
      [0, 1, 2, 3, 4, 5].map(async (seconds) => {
        const context = contextFor({ given: { items: [CELLO] } });
        const user = { ...context.user, personaId };
        return (await planTurn('', answer, { ...context, user, now: context.now + seconds * 1000 })).reply;
      }),
    );

  test.each([
    [{ calls: [pottery] }, '“Pottery”, every Wednesday at 6:00 PM, for 1 hour 30 minutes.'],
    [{ calls: [list({ limit: 1 })] }, 'Tue 12 Jan at 5:00 PM.'],
    [{ calls: [ask] }, 'What time?'],
    [{ calls: [], smallTalk: 'greeting' }, ''],
  ])('keep the facts, vary their words, and Direct is shortest: %#', async (answer, facts) => {
    const direct = await repliesOf('direct', answer);
    const others = await Promise.all(['warm', 'playful', 'formal'].map((id) => repliesOf(id, answer)));
    for (const reply of [direct, ...others].flat()) expect(reply).toContain(facts);
    expect(new Set(others.flat()).size).toBeGreaterThanOrEqual(6);
    const lengths = (replies) => replies.map((reply) => reply.length);
    expect(Math.max(...lengths(direct))).toBeLessThan(Math.min(...lengths(others.flat())));
  });
});
