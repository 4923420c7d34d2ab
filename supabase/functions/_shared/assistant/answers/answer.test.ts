import { describe, expect, test } from 'vitest';
import { contextFor } from '../../../../../test/support/chat-in-memory.ts';
import { answerQuery } from './answer.ts';

const items = [
  {
    kind: 'event',
    category: 'lesson',
    title: 'Cello',
    start: '2027-01-05T17:00',
    rrule: 'FREQ=WEEKLY;BYDAY=TU',
  },
  {
    kind: 'event',
    title: 'Board meeting',
    start: '2027-01-14T14:00',
    durationMin: 120,
    location: 'Town hall',
  },
  { kind: 'reminder', title: 'Vitamins', start: '2027-01-01T08:00', rrule: 'FREQ=DAILY' },
];
const THURSDAY = { from: '2027-01-14T00:00', to: '2027-01-15T00:00' };

const ask = (query, given = {}, forecaster = null) =>
  answerQuery(query, contextFor({ given: { items, ...given } }), forecaster);

test.each([
  [{ limit: 1 }, ['01-12T17:00']],
  [{ limit: 2, kind: 'reminder' }, ['01-13T08:00', '01-14T08:00']],
  [{ limit: 1, about: 'the meetings' }, ['01-14T14:00']],
  [{}, ['01-12T17:00', '01-13T08:00', '01-14T14:00']],
  [THURSDAY, ['01-14T08:00', '01-14T14:00']],
  [{ from: '2027-01-12T00:00', to: '2027-01-13T00:00' }, ['01-12T17:00']],
  [{ from: '2027-01-05T00:00', to: '2027-01-06T00:00' }, ['01-05T08:00', '01-05T17:00']],
  [
    { to: '2027-01-20T00:00', hours: { from: '12:00', to: '18:00' } },
    ['01-12T17:00', '01-14T14:00', '01-19T17:00'],
  ],
  [{ days: ['2027-01-19', '2027-01-14'], kind: 'event' }, ['01-14T14:00', '01-19T17:00']],
  [{ days: ['2027-01-12'], hours: { from: '22:00', to: '09:00' } }, ['01-13T08:00']],
  [{ from: '2027-01-14T15:00', to: '2027-01-14T15:01', focus: 'availability' }, ['01-14T14:00']],
  [{ from: '2027-01-14T16:00', to: '2027-01-14T16:01', focus: 'availability' }, []],
])('%j finds %j', async (query, starts) => {
  expect((await ask(query)).results.map(({ local }) => local.slice(5))).toEqual(starts);
});

test.each([
  [{ limit: 1, about: 'board', focus: 'where' }, 'Town hall'],
  [{ limit: 1, about: 'cello', focus: 'where' }, 'No place is saved'],
  [{ limit: 1, about: 'board', focus: 'length' }, 'It lasts 2 hours.'],
  [{ limit: 1, about: 'board', focus: 'countdown' }, 'in 2 days 4 hours.'],
  [{ limit: 1, about: 'board', focus: 'who' }, 'Nobody else is invited.'],
  [{ limit: 1, about: 'board', focus: 'weather' }, 'No forecast service is set up'],
  [
    { category: 'lesson', to: '2027-02-01T00:00', focus: 'count' },
    'You have 3 lessons from now to Sun 31 Jan',
  ],
  [{ limit: 1, about: 'optician' }, 'You have no plans matching “optician” coming up.'],
  [{ ...THURSDAY, category: 'lesson' }, 'You have no lessons on Thu 14 Jan.'],
  [
    { from: '2027-01-14T16:00', to: '2027-01-14T16:01', focus: 'availability' },
    'free on Thu 14 Jan at 4:00 PM.',
  ],
  [{ focus: 'availability' }, "You're free right now."],
  [{ days: ['2027-01-11'], kind: 'event' }, 'You had no events on Mon 11 Jan.'],
  [{ days: ['2026-11-03'] }, 'Calendar'],
  [{ to: '2029-01-01T00:00' }, 'more than 366 plans'],
])('%j says “%s”', async (query, words) => {
  expect((await ask(query)).text).toContain(words);
});

test('gives the forecast for an occurrence', async () => {
  const forecaster = {
    getHourlyForecast: async () => ({ precipProbability: 70, tempC: 4, summary: 'sleet' }),
  };
  expect((await ask({ limit: 1, focus: 'weather' }, {}, forecaster)).text).toMatch(/London: sleet.*70%/i);
});

test('gives both times for an item in another zone', async () => {
  const context = contextFor({ given: { items } });
  context.user.timeZone = 'Asia/Tokyo';
  const { text } = await answerQuery({ limit: 1 }, context, null);
  expect(text).toContain('Wed 13 Jan at 2:00 AM (Tue 12 Jan at 5:00 PM London time)');
});

test("refuses an id that is not the user's", async () => {
  await expect(ask({ itemIds: [crypto.randomUUID()] })).rejects.toMatchObject({ code: 'not_found' });
});

describe('free slots', () => {
  const timesOf = ({ chips }) => chips.map((chip) => /at (.+ [AP]M)/.exec(chip)[1]);

  test('follow a remembered preference and avoid events', async () => {
    const query = { ...THURSDAY, freeSlotMin: 60, about: 'swim' };
    const offer = await ask(query, { facts: ['I prefer afternoons'] });
    expect(offer.chips[0]).toBe('Add “Swim” on Thu 14 Jan at 1:00 PM for 1 hour');
    expect(timesOf(offer)).toEqual(['1:00 PM', '4:00 PM', '10:00 AM']);
    expect(timesOf(await ask(query, { facts: ['I prefer mornings'] }))).toEqual([
      '10:00 AM',
      '9:00 AM',
      '11:00 AM',
    ]);
  });

  test('are never in the past', async () => {
    const offer = await ask({ days: ['2027-01-12'], freeSlotMin: 30 }, { facts: ['I prefer mornings'] });
    expect(timesOf(offer)).toEqual(['11:00 AM', '2:00 PM', '6:00 PM']);
  });

  test('are not invented when there are none', async () => {
    const offer = await ask({ ...THURSDAY, hours: { from: '13:30', to: '16:30' }, freeSlotMin: 60 });
    expect(offer).toEqual({
      text: expect.stringContaining("don't have 1 hour free on Thu 14 Jan"),
      chips: [],
    });
  });
});
