import { expect, test } from 'vitest';
import { planWith, TUESDAYS } from '../../../../test/support/planning.ts';

test('skipping one day leaves the rest, and can be taken back', () => {
  const { remove, update, starts } = planWith();
  const one = { scope: 'one', occurrence: '2027-01-19' };
  expect(remove(one)).toMatchObject({ kind: 'changed', changes: ['skipped Tue 19 Jan at 5:00 PM'] });
  expect(starts()).toBe('01-12T17:00 01-26T17:00 02-02T17:00');
  expect(remove(one).reason).toBe('“Guitar” is already skipped on Tue 19 Jan.');
  expect(update({ ...one, restore: true }).changes).toEqual(['back on Tue 19 Jan at 5:00 PM']);
});

test("skipping a series' only date is still a skip, not a deletion", () => {
  const { remove } = planWith({ schedule: { start: '2027-01-12T17:00', rrule: 'FREQ=WEEKLY;COUNT=1' } });
  expect(remove({ scope: 'one' }).changes).toEqual(['skipped Tue 12 Jan at 5:00 PM']);
});

test('a range goes by where occurrences are now, and spares the past', () => {
  const { remove, update, starts } = planWith();
  update({ scope: 'one', occurrence: '2027-01-19', date: '2027-01-30' });
  update({ scope: 'one', occurrence: '2027-02-02', date: '2027-01-20' });
  remove({ scope: 'range', range: { from: '2027-01-01', to: '2027-01-26' } });
  expect(starts(3, 0)).toBe('01-05T17:00 01-30T17:00 02-09T17:00');
});

test("a day is the user's day, also for an item in another zone", () => {
  const { remove, starts } = planWith({ fields: { timeZone: 'Asia/Tokyo', rrule: 'FREQ=DAILY' } });
  remove({ scope: 'one', occurrence: '2027-01-13' });
  expect(starts(2)).toBe('01-12T17:00 01-14T17:00');
});

test('a long break in a dense series needs no exceptions', () => {
  const { remove, planner, starts } = planWith({
    schedule: { ...TUESDAYS, rrule: 'FREQ=MINUTELY;INTERVAL=5' },
  });
  remove({ scope: 'range', range: { from: '2027-02-01', to: '2027-08-31' } });
  expect(starts(2, Date.parse('2027-01-31T23:55Z'))).toBe('01-31T23:55 09-01T00:00');
  expect(planner.items.flatMap(({ exceptions }) => exceptions)).toEqual([]);
});

test('stopping keeps the past, and drops an earlier lesson that was put off until after the stop', () => {
  const { remove, update, starts } = planWith();
  update({ scope: 'one', occurrence: '2027-01-12', date: '2027-01-22' });
  expect(remove({ scope: 'following', occurrence: '2027-01-19' }).changes).toEqual(['stopped from now on']);
  expect(starts(9, 0)).toBe('01-05T17:00');
  expect(remove({ scope: 'following' }).kind).toBe('unchanged');
});

test.each([
  [{ start: '2027-01-14T09:00' }, 'one'],
  [{ start: '2027-01-14T09:00', rrule: 'FREQ=DAILY' }, 'following'],
])('%j is deleted when "%s" leaves nothing', (schedule, scope) => {
  const { remove, planner } = planWith({ schedule });
  expect(remove({ scope }).kind).toBe('deleted');
  expect(planner.items).toEqual([]);
});

test('deleting cancels the invites that are still open', () => {
  const invites = ['pending', 'accepted'].map((state) => ({
    id: state,
    toId: state,
    displayName: 'Sam',
    state,
  }));
  const { remove, planner } = planWith({ fields: { invites } });
  remove({});
  expect(planner.changes()[0].after).toMatchObject({
    status: 'cancelled',
    invites: [{ state: 'cancelled' }, { state: 'accepted' }],
  });
});
