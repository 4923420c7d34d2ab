import fc from 'fast-check';
import { expect, test } from 'vitest';
import { planWith } from '../../../../test/support/planning.ts';
import { editedSeries } from '../../../../test/support/series.ts';
import { parseRule } from '../recurrence/rule.ts';
import { startFinder, startsBetween } from '../recurrence/starts.ts';
import { addDays, dateOf, HOUR } from '../time/local.ts';
import { toLocal } from '../time/zone.ts';
import { Planner } from './planner.ts';

const onDay = (day) => ({ start: `${addDays('2027-02-01', day)}T09:00` });
const onDays = (count) => Array.from({ length: count }, (_, day) => onDay(day));

test('several schedules become one plan, without doubles', () => {
  const { create, planner } = planWith();
  create({ kind: 'reminder', schedules: [{ ...onDay(0), durationMin: 5 }, onDay(1), onDay(1)] });
  const [first, second, ...rest] = planner.changes();
  expect(first).toMatchObject({
    before: null,
    after: { version: 1, durationMin: null, planId: second.after.planId },
  });
  expect(rest).toEqual([]);
});

test('a time that the clocks skip is explained', () => {
  const { notes } = planWith().create({ schedules: [{ start: '2027-03-28T01:30' }] });
  expect(notes).toEqual(['The clocks skip 1:30 AM that day, so it is at 2:30 AM.']);
});

test('a past time saves nothing, and its weather check lands on no other item', () => {
  const { create, check, planner } = planWith();
  create({ schedules: [onDay(0)] });
  expect(create({ schedules: [onDay(1), { start: '2027-01-12T09:59' }] }).kind).toBe('ask');
  check({ itemId: 'new' });
  expect(planner.changes()).toMatchObject([{ after: { conditions: [] } }]);
});

test('one message makes at most 20 items', () => {
  const { create } = planWith();
  create({ schedules: onDays(20) });
  expect(() => create({ schedules: onDays(1) })).toThrow('up to 20 items');
});

test('an account holds 5,000 items, not counting those that have ended', () => {
  const { context, item } = planWith();
  const items = Array.from({ length: 5000 }, (_, index) => ({ ...item, id: String(index) }));
  const planner = new Planner({ ...context, items: items.with(0, { ...item, rrule: null }) });
  const call = {
    name: 'create_item',
    args: { kind: 'event', category: 'event', title: 'Tea', schedules: onDays(1) },
  };
  expect(planner.apply(call).kind).toBe('created');
  expect(() => planner.apply(call)).toThrow('5,000');
});

test('several edits raise the version once', () => {
  const { item, update, planner } = planWith();
  update({ title: 'Bass' });
  update({ durationMin: 45 });
  expect(planner.changes()).toEqual([
    { before: item, after: { ...item, title: 'Bass', durationMin: 45, version: 4 } },
  ]);
});

test('a participant changes nothing, and an unknown id is not found', () => {
  const { update, remove, check, invite, planner } = planWith({ fields: { ownerId: 'someone else' } });
  for (const outcome of [update({ title: 'Mine' }), remove({}), check({}), invite({ friend: 'Sam' })]) {
    expect(outcome.reason).toContain('Only the owner');
  }
  expect(planner.changes()).toEqual([]);
  expect(() => remove({ itemId: crypto.randomUUID() })).toThrow(
    expect.objectContaining({ code: 'not_found' }),
  );
});

const anyEdit = fc.record({
  scope: fc.constantFrom('one', 'following', 'all'),
  inDays: fc.constantFrom(undefined, 0, 1, 7, 14, 35),
  make: fc.constantFrom(
    () => null,
    () => ({ title: 'Renamed' }),
    () => ({ time: '02:15' }),
    () => ({ time: '23:00', durationMin: 20 }),
    () => ({ shiftMin: -90 }),
    () => ({ shiftMin: 2880 }),
    () => ({ timeZone: 'America/Santiago' }),
    () => ({ restore: true }),
    () => ({ until: null }),
    (day) => ({ until: addDays(day, 20) }),
    (day) => ({ date: addDays(day, 9) }),
    (day) => ({ schedules: [{ start: `${addDays(day, 2)}T01:30`, rrule: 'FREQ=WEEKLY;BYDAY=WE,SU' }] }),
  ),
});

function expectSound(item) {
  const startFrom = startFinder(item);
  const isReal = (instant) => startFrom(Date.parse(instant)) === Date.parse(instant);
  const originals = item.exceptions.map(({ originalStart }) => originalStart);
  expect([item.startAt, ...originals].filter((instant) => !isReal(instant))).toEqual([]);
  expect(new Set(originals).size).toBe(item.rrule ? originals.length : 0);

  const count = item.rrule && parseRule(item.rrule).count;
  if (count) expect([...startsBetween(startFrom, -Infinity, Infinity)]).toHaveLength(count);
}

test('any run of edits leaves sound series, or is refused with a reason', () => {
  const staysSound = fc.property(editedSeries, fc.array(anyEdit, { maxLength: 5 }), (series, edits) => {
    const now = Date.parse(series.startAt) + 20 * HOUR;
    const today = dateOf(toLocal(now, 'Europe/London'));
    const { update, remove, planner } = planWith({ fields: series, now });
    for (const { scope, inDays, make } of edits) {
      const target = { scope, occurrence: inDays === undefined ? undefined : addDays(today, inDays) };
      const change = make(today);
      try {
        if (change) update({ ...target, ...change });
        else remove(target);
      } catch (error) {
        if (error.code !== 'refused') throw error;
      }
      planner.items.forEach(expectSound);
    }
  });
  fc.assert(staysSound, { seed: 12, numRuns: 400 });
});
