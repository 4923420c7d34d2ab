import { expect, test } from 'vitest';
import { chatInMemory } from '../../../../test/support/chat-in-memory.ts';
import { earliestAcross } from '../recurrence/merge.ts';
import { toLocal } from '../time/zone.ts';

const FERRY = ['ferry friday 10:30am', 'remind me 24 hours before the ferry to print the tickets'];
const CHOIR = ['choir every tuesday 5pm', 'remind me an hour before choir to warm up'];

/** It is Tuesday 12 January 2027, 10:00 in London. */
async function afterSaying(...texts) {
  const chat = chatInMemory();
  let turn;
  for (const text of texts) turn = await chat.say(text);
  const reminders = () => chat.context.items.filter(({ kind }) => kind === 'reminder');
  const rings = () =>
    earliestAcross(reminders(), chat.context.now, Infinity, 3)
      .map(({ start }) => toLocal(start, 'Europe/London').slice(5))
      .join(' ');
  return { ...chat, reply: turn.reply, reminders, rings };
}

test.each([
  [FERRY, 'move the ferry to saturday', '01-15T10:30'],
  [FERRY, 'move the ferry to saturday » actually make it 2pm', '01-15T14:00'],
  [FERRY, 'move the ferry to saturday » undo', '01-14T10:30'],
  [FERRY, 'cancel the ferry', ''],
  [CHOIR, 'no choir on the 19th', '01-12T16:00 01-26T16:00 02-02T16:00'],
  [CHOIR, 'move choir on the 19th to 8pm', '01-12T16:00 01-19T19:00 01-26T16:00'],
  [CHOIR, 'move choir to mondays from next week', '01-12T16:00 01-18T16:00 01-25T16:00'],
  [CHOIR, 'no choir on the 19th » end choir on 27 january', '01-12T16:00 01-26T16:00'],
  [['vet thursday 3pm', 'remind me the day before at 6pm'], 'move the vet to friday 9am', '01-14T18:00'],
  [
    ['vet tomorrow at 3pm, remind me 30 min before. squash tomorrow at 5pm, remind me 10 min before'],
    'move the vet to 2pm',
    '01-13T13:30 01-13T16:50',
  ],
])('%j follows "%s"', async (setUp, change, rings) => {
  expect((await afterSaying(...setUp, ...change.split(' » '))).rings()).toBe(rings);
});

test('a time of its own holds on each day of a plan', async () => {
  const { rings } = await afterSaying(
    'judo mondays 4:30pm and thursdays 5pm',
    'remind me the night before judo at 8pm to wash the kit',
  );
  expect(rings()).toBe('01-13T20:00 01-17T20:00 01-20T20:00');
});

test('one that has rung rings again for the new date', async () => {
  const { context, say, rings } = await afterSaying(...FERRY);
  context.now = context.typedAt = Date.parse('2027-01-14T12:00Z');
  await say('move the ferry to 22 january');
  expect(rings()).toBe('01-21T10:30');
});

test('one that is named after its plan takes the new name', async () => {
  const { reminders } = await afterSaying(
    'vet thursday 3pm, remind me 30 min before',
    'rename vet to Groomer',
  );
  expect(reminders()).toMatchObject([{ title: 'Groomer in 30 minutes' }]);
});

test('the reply says when no time is left for one', async () => {
  const { reply, rings } = await afterSaying(...FERRY, 'move the ferry to today 11am');
  expect(rings()).toBe('');
  expect(reply).toMatch(/deleted “Print the tickets”.*already have passed/);
});

test('one for a single date stays, and the reply says so only when that date changes', async () => {
  const { say, rings } = await afterSaying(CHOIR[0], 'remind me an hour before choir on the 19th to pay');
  expect((await say('no choir on the 26th')).reply).not.toContain('“Pay”');
  expect((await say('no choir on the 19th')).reply).toContain('The reminder “Pay” stays as it was.');
  expect(rings()).toBe('01-19T16:00');
});
