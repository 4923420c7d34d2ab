// Faults that other schedulers are known for, from the typed message to the calendar.
import { expect, test } from 'vitest';
import { newAccount } from '../support/accounts.ts';
import { say } from '../support/chat.ts';
import { callFunction } from '../support/functions.ts';

const GUITAR = 'guitar lesson every Tuesday 5pm';

/** It is Tuesday 12 January 2027, 10:00 in London. */
async function afterSaying(...texts) {
  const account = await newAccount();
  let reply;
  for (const text of texts) reply = await say(account, text, { now: Date.parse('2027-01-12T10:00Z') });

  async function utcStarts(from, to) {
    const { body } = await callFunction('schedule', account, {
      op: 'calendar',
      from: `2027-${from}`,
      to: `2027-${to}`,
    });
    const entries = Object.values(body.days).flatMap((day) => day.entries);
    return entries.map(({ start }) => start.slice(5, 16)).join(' ');
  }
  return { ...reply.actionJson, utcStarts };
}

test('the card keeps the "second" of "second Monday"', async () => {
  const { card, utcStarts } = await afterSaying('book club second Monday of each month 7pm');
  expect(card.rows[0].schedule).toEqual(['Second Monday of each month at 7:00 PM']);
  expect(await utcStarts('01-12', '03-14')).toBe('02-08T19:00 03-08T19:00');
});

test('the 30th falls on 28 February and then returns to the 30th', async () => {
  const { card, utcStarts } = await afterSaying('remind me to pay the nursery on the 30th monthly at 9am');
  expect(card.rows[0].notes.join()).toContain('February');
  expect(await utcStarts('01-29', '03-31')).toBe('01-30T09:00 02-28T09:00 03-30T08:00');
});

test('a daily 01:30 happens once on each night that the clocks change', async () => {
  const { utcStarts } = await afterSaying('remind me daily at 1:30am to do the ward round');
  expect(await utcStarts('03-28', '03-29')).toBe('03-28T01:30 03-29T00:30');
  expect(await utcStarts('10-31', '11-01')).toBe('10-31T00:30 11-01T01:30');
});

test('cancelling a series with no date asks how much of it', async () => {
  const { chips, utcStarts } = await afterSaying(GUITAR, 'cancel guitar');
  expect(chips.length).toBeGreaterThan(1);
  expect(await utcStarts('01-12', '01-19')).toBe('01-12T17:00 01-19T17:00');
});

test('cancelling with a date skips only that day', async () => {
  const { utcStarts } = await afterSaying(GUITAR, 'no guitar on the 19th');
  expect(await utcStarts('01-12', '01-31')).toBe('01-12T17:00 01-26T17:00');
});

test('a new weekday from next week loses no week', async () => {
  const { utcStarts } = await afterSaying(GUITAR, 'move guitar to Mondays from next week');
  expect(await utcStarts('01-12', '01-31')).toBe('01-12T17:00 01-18T17:00 01-25T17:00');
});
