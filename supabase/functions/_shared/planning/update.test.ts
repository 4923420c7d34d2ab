import { describe, expect, test } from 'vitest';
import { planWith, TUESDAYS } from '../../../../test/support/planning.ts';

const MONDAYS = { start: '2027-01-18T17:00', rrule: 'FREQ=WEEKLY;BYDAY=MO' };
const FOUR_TUESDAYS = { ...TUESDAYS, rrule: 'FREQ=WEEKLY;BYDAY=TU;COUNT=4' };

describe('from a date on', () => {
  test('a new weekday keeps this week, the weather check and the guests', () => {
    const sam = { id: 'invite', toId: 'sam', displayName: 'Sam', state: 'accepted' };
    const { item, planner, check, update, starts } = planWith({ fields: { invites: [sam] } });
    check({ offsetMin: 10 });
    const outcome = update({ scope: 'following', occurrence: '2027-01-18', schedules: [MONDAYS] });

    expect(starts(4, 0)).toBe('01-05T17:00 01-12T17:00 01-18T17:00 01-25T17:00');
    const [earlier, later] = planner.items;
    expect(outcome).toMatchObject({
      itemIds: [later.id],
      changes: ['now every Monday at 5:00 PM'],
      notes: ['Dates up to Tue 12 Jan stay as they were.'],
    });
    expect(earlier).toMatchObject({ id: item.id, version: 4 });
    expect(later).toMatchObject({ planId: item.planId, version: 1, durationMin: 60 });
    expect(later).toMatchObject({
      conditions: [{ offsetMin: 10 }],
      invites: [{ toId: 'sam', state: 'accepted' }],
    });
    expect(later.conditions[0].id).not.toBe(earlier.conditions[0].id);
    expect(later.invites[0].id).not.toBe(sam.id);
  });

  test('a new title leaves the past as it was', () => {
    const { planner, update } = planWith();
    update({ scope: 'following', title: 'Bass' });
    expect(planner.items).toMatchObject([
      { title: 'Guitar', until: '2027-01-05T17:00:00.000Z' },
      { title: 'Bass', startAt: '2027-01-12T17:00:00.000Z' },
    ]);
  });

  test('a series that has not begun is changed in place', () => {
    const { item, update } = planWith({ schedule: MONDAYS });
    expect(update({ scope: 'following', time: '18:00' }).itemIds).toEqual([item.id]);
  });

  test.each([
    [{ time: '18:00' }, '01-12T18:00 01-19T18:00 01-26T18:00'],
    [{ shiftMin: 480 }, '01-13T01:00 01-20T01:00 01-27T01:00'],
    [{ schedules: [MONDAYS] }, '01-18T17:00 01-25T17:00 02-01T17:00'],
    [
      { schedules: [MONDAYS, { start: '2027-01-14T09:00', rrule: 'FREQ=WEEKLY' }] },
      '01-14T09:00 01-18T17:00 01-21T09:00',
    ],
  ])('a course of four still has three to come after %j', (change, expected) => {
    const { update, starts } = planWith({ schedule: FOUR_TUESDAYS });
    update({ scope: 'following', ...change });
    expect(starts(9, 0)).toBe(`01-05T17:00 ${expected}`);
  });

  test('a later call with the old id reaches the new part', () => {
    const { planner, update, remove, check, starts } = planWith();
    update({ scope: 'following', occurrence: '2027-01-19', time: '18:00' });
    remove({ scope: 'one', occurrence: '2027-01-26' });
    check({});
    expect(starts()).toBe('01-12T17:00 01-19T18:00 02-02T18:00');
    expect(planner.items.map(({ conditions }) => conditions.length)).toEqual([1, 1]);
  });

  test('a new pattern takes up a series that has run out', () => {
    const { update, starts } = planWith({ schedule: { ...TUESDAYS, until: '2027-01-06' } });
    update({ scope: 'following', schedules: [MONDAYS] });
    expect(starts(3, 0)).toBe('01-05T17:00 01-18T17:00 01-25T17:00');
  });
});

describe('a whole series', () => {
  test.each([
    [{ time: '18:30' }, '01-12T18:30 01-28T12:00 02-02T18:30'],
    [{ shiftMin: -60 }, '01-12T16:00 01-28T12:00 02-02T16:00'],
    [{ timeZone: 'America/New_York' }, '01-12T22:00 01-28T12:00 02-02T22:00'],
    [{ schedules: [{ ...TUESDAYS, start: '2027-01-12T20:00' }] }, '01-12T20:00 01-28T12:00 02-02T20:00'],
    [{ schedules: [MONDAYS] }, '01-18T17:00 01-28T12:00 02-01T17:00'],
  ])('%j keeps the skipped date, the moved lesson and the end', (change, expected) => {
    const { update, remove, starts } = planWith({ schedule: { ...TUESDAYS, until: '2027-02-02' } });
    remove({ scope: 'one', occurrence: '2027-01-19' });
    update({ scope: 'one', occurrence: '2027-01-26', date: '2027-01-28', time: '12:00' });
    update(change);
    expect(starts(9)).toBe(expected);
  });

  test("says so when an earlier time loses today's", () => {
    const { notes } = planWith().update({ time: '09:00' });
    expect(notes).toEqual(['There is none left today. The next is Tue 19 Jan at 9:00 AM.']);
  });

  test('a course that has not begun loses no lesson to a time that has passed', () => {
    const { update, starts } = planWith({
      schedule: { start: '2027-01-12T17:00', rrule: 'FREQ=DAILY;COUNT=2' },
    });
    update({ time: '09:00' });
    expect(starts(9, 0)).toBe('01-13T09:00 01-14T09:00');
  });

  test('can be shortened, lengthened and left open', () => {
    const { update, starts } = planWith({ schedule: FOUR_TUESDAYS });
    expect(update({ until: '2027-01-20' }).changes).toEqual(['now ends after Tue 19 Jan at 5:00 PM']);
    update({ scope: 'following', until: '2027-02-02' });
    expect(starts(9)).toBe('01-12T17:00 01-19T17:00 01-26T17:00 02-02T17:00');
    expect(update({ until: null }).changes).toEqual(['now has no end date']);
    expect(() => update({ until: '2026-12-01' })).toThrow('before it starts');
  });

  test('one time of day for a twice-daily series brings a question', () => {
    const { update, planner } = planWith({ schedule: { ...TUESDAYS, rrule: 'FREQ=DAILY;BYHOUR=8,20' } });
    expect(update({ time: '09:00', title: 'Pills' }).question).toContain('several times a day');
    expect(planner.changes()).toEqual([]);
  });

  test.each([
    {},
    { title: 'Guitar', durationMin: 60, location: null },
    { scope: 'following', time: '17:00' },
    { scope: 'one', time: '17:00' },
    { until: null },
    { schedules: [{ start: '2027-01-12T17:00', rrule: 'FREQ=WEEKLY' }] },
  ])('%j changes nothing, and says so', (change) => {
    const { update, planner } = planWith();
    expect(update(change)).toEqual({ kind: 'unchanged', reason: '“Guitar” is already set that way.' });
    expect(planner.changes()).toEqual([]);
  });
});

describe('the same call for each item of a plan', () => {
  test('a new end does not lengthen the earlier part of a split', () => {
    const { update, starts, planner } = planWith();
    update({ scope: 'following', occurrence: '2027-01-18', schedules: [MONDAYS] });
    for (const { id } of planner.items) update({ itemId: id, occurrence: '2027-01-12', until: '2027-01-31' });
    expect(starts(9)).toBe('01-12T17:00 01-18T17:00 01-25T17:00');
  });

  test('a new pattern is kept once', () => {
    const { create, remove, update, starts, planner } = planWith();
    remove({});
    const { itemIds } = create({
      schedules: [TUESDAYS, { start: '2027-01-14T18:30', rrule: 'FREQ=WEEKLY' }],
    });
    for (const itemId of itemIds) update({ itemId, scope: 'following', schedules: [MONDAYS] });
    planner.finalizeChanges();
    expect(starts()).toBe('01-18T17:00 01-25T17:00 02-01T17:00');
  });

  test("a shift onto a sibling's old start keeps both series", () => {
    const { create, remove, update, starts, planner } = planWith();
    remove({});
    const rrule = 'FREQ=DAILY;INTERVAL=4';
    const { itemIds } = create({
      schedules: [
        { start: '2027-01-18T07:00', rrule },
        { start: '2027-01-19T07:00', rrule },
      ],
    });
    for (const itemId of itemIds) update({ itemId, shiftMin: 1440 });
    planner.finalizeChanges();
    expect(starts()).toBe('01-19T07:00 01-20T07:00 01-23T07:00');
  });
});

describe('one occurrence', () => {
  test('moves, moves again from its new day, and goes back', () => {
    const { update, starts, planner } = planWith();
    expect(update({ scope: 'one', occurrence: '2027-01-19', date: '2027-01-21' })).toMatchObject({
      changes: ['moved from Tue 19 Jan at 5:00 PM to Thu 21 Jan at 5:00 PM'],
      originalStart: '2027-01-19T17:00:00.000Z',
    });
    update({ scope: 'one', occurrence: '2027-01-21', shiftMin: 30 });
    expect(starts()).toBe('01-12T17:00 01-21T17:30 01-26T17:00');
    update({ scope: 'one', occurrence: '2027-01-19T17:00:00Z', restore: true });
    expect(planner.items[0].exceptions).toEqual([]);
  });

  test('cannot be moved on top of another', () => {
    const { update } = planWith();
    expect(update({ scope: 'one', occurrence: '2027-01-19', date: '2027-01-26' }).question).toContain(
      'already',
    );
  });

  test('a place of its own detaches it, and it cannot be restored into a double', () => {
    const { item, update, starts, planner } = planWith();
    const { itemIds } = update({ scope: 'one', occurrence: '2027-01-19', location: 'Room 4', time: '16:00' });
    expect(planner.items).toMatchObject([
      { id: item.id, locationText: null },
      { id: itemIds[0], planId: item.planId, locationText: 'Room 4', rrule: null },
    ]);
    expect(update({ scope: 'one', occurrence: '2027-01-19', restore: true }).kind).toBe('unchanged');
    expect(starts()).toBe('01-12T17:00 01-19T16:00 01-26T17:00');
  });

  test('a day with none, or with two, changes nothing', () => {
    const { update } = planWith({ schedule: { ...TUESDAYS, rrule: 'FREQ=WEEKLY;BYHOUR=8,20' } });
    const change = { scope: 'one', time: '09:00' };
    expect(update({ ...change, occurrence: '2027-01-20' }).reason).toBe("“Guitar” isn't on Wed 20 Jan.");
    expect(update({ ...change, occurrence: '2027-01-19' }).question).toMatch(/8:00 AM or .* 8:00 PM/);
  });
});

describe('a one-time item', () => {
  const schedule = { start: '2027-01-14T09:30' };

  test('is not moved into the past', () => {
    expect(planWith({ schedule }).update({ date: '2027-01-12' }).question).toBe(
      'Tue 12 Jan at 9:30 AM has already passed. When should it be?',
    );
  });

  test('keeps its time of day when pushed a week across a clock change', () => {
    const { update, starts } = planWith({ schedule: { start: '2027-03-25T09:30' } });
    update({ shiftMin: 7 * 1440 });
    expect(starts()).toBe('04-01T09:30');
  });

  test('can be made to repeat, and into a reminder', () => {
    const { update, starts, planner } = planWith({ schedule });
    update({ kind: 'reminder', schedules: [{ ...schedule, rrule: 'FREQ=DAILY' }], until: '2027-01-15' });
    expect(starts()).toBe('01-14T09:30 01-15T09:30');
    expect(planner.items).toMatchObject([{ kind: 'reminder', durationMin: null }]);
  });
});
