import { expect, test } from 'vitest';
import { planWith } from '../../../../test/support/planning.ts';

test("a check takes the user's lead, and the same rule replaces it", () => {
  const { check, planner } = planWith();
  check({ rule: 'below_temp', threshold: 0 });
  expect(planner.items[0].conditions).toMatchObject([{ offsetMin: 60, threshold: 0, alwaysAlert: false }]);
  check({ rule: 'below_temp', offsetMin: 10 });
  expect(planner.items[0].conditions).toMatchObject([{ offsetMin: 10, threshold: 0 }]);
  expect(check({ rule: 'below_temp' }).reason).toContain('already has');
});

test('removing one rule leaves the others', () => {
  const { check, planner } = planWith();
  check({ rule: 'rain' });
  check({ rule: 'snow' });
  check({ rule: 'rain', remove: true });
  expect(planner.items[0].conditions).toMatchObject([{ rule: 'snow' }]);
  expect(check({ rule: 'rain', remove: true }).kind).toBe('unchanged');
});

test('a temperature rule needs its number', () => {
  expect(planWith().check({ rule: 'above_temp' }).question).toContain('what temperature');
});

test('with no coordinates the new items are kept, and the checks wait for a city', () => {
  const { create, check, planner } = planWith({ home: false });
  const { itemIds } = create({ schedules: [{ start: '2027-01-14T19:00' }, { start: '2027-01-15T20:00' }] });
  const { waiting } = check({ itemId: 'new', offsetMin: 15 });
  expect(waiting.field).toBe('homeCity');
  expect(waiting.calls.map(({ args }) => args.itemId)).toEqual(itemIds);

  for (const call of waiting.calls) planner.apply({ ...call, args: { ...call.args, homeCity: 'leeds' } });
  expect(planner.home.name).toBe('Leeds');
  expect(itemIds.map((id) => planner.item(id).conditions[0].offsetMin)).toEqual([15, 15]);
});

test('an ambiguous city brings chips that each settle it, and an unknown one a request for another', () => {
  const { check, planner } = planWith();
  expect(check({ city: 'Little Snoring' }).question).toContain('larger city');
  const { chips, waiting } = check({ city: 'Springfield' });
  expect(waiting.field).toBe('city');
  expect(planner.changes()).toEqual([]);
  check({ city: chips[1] });
  expect(planner.items[0].city).toBe(chips[1]);
  expect(planner.home).toBeNull();
});

test('a city in the place is used, and goes when the place changes', () => {
  const { check, update, planner } = planWith({ fields: { locationText: 'Town Hall, Leeds' } });
  check({});
  expect(planner.items[0].lat).toBeCloseTo(53.8, 0);
  update({ location: 'the reading room' });
  expect(planner.items[0]).toMatchObject({ city: null, lat: null, lon: null });
});

test('a check never loses its only coordinates', () => {
  const { check, update, planner } = planWith({ fields: { locationText: 'Leeds' }, home: false });
  check({});
  update({ location: 'Room 4' });
  expect(planner.items[0].city).toContain('Leeds');
});
