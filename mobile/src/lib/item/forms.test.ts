import { editCall, type Condition, type ItemDetail } from '../shared';
import { entry, item, itemId, occurrence, otherId, series } from './__fixtures__/lesson';
import {
  conditionCalls,
  conditionSchema,
  openRules,
  savedCondition,
  type ConditionValues,
} from './conditionForm';
import { deletionsOf } from './deletions';
import { editCalls, editSchema, savedValues, type EditValues, type Scope } from './editForm';

const once = { ...series, item: { ...item, rrule: null }, span: { first: entry.local, lastDay: null } };
const plan = { ...series, related: [{ itemId: otherId, version: 1, scheduleText: 'Fridays', ended: false }] };

describe('the edit form', () => {
  function fill(detail: ItemDetail, scope: Scope, typed: Partial<EditValues>) {
    const target = { detail, entry: detail.selected, scope };
    const { data, error } = editSchema(target).safeParse({ ...savedValues(target), ...typed });
    return {
      sent: data && editCalls(target, data).map((call) => editCall.parse(call).args),
      refused: error?.issues.map((issue) => issue.path[0]),
    };
  }

  test.each(['one', 'following', 'all'] as const)('sends nothing when nothing changed, for %s', (scope) => {
    expect(fill(series, scope, { title: ' Cello ' }).sent).toEqual([]);
  });

  test.each<[string, Scope, Partial<EditValues>, object]>([
    ['moves one occurrence', 'one', { time: '18:30' }, { occurrence, date: '2027-01-19', time: '18:30' }],
    [
      'ignores a hidden repetition',
      'one',
      { title: 'Exam', frequency: 'DAILY' },
      { occurrence, title: 'Exam' },
    ],
    ['retimes a series without its rule', 'all', { time: '08:00' }, { time: '08:00' }],
    [
      'clears the place and length',
      'all',
      { place: ' ', durationMin: null },
      { location: null, durationMin: null },
    ],
    ['ends a series', 'all', { lastDay: '2027-06-30' }, { until: '2027-06-30' }],
    [
      'keeps the first day after a change of scope',
      'all',
      { date: '2027-01-21', time: '08:00' },
      { time: '08:00' },
    ],
    [
      'lets the weekday follow a new start',
      'following',
      { date: '2027-01-21' },
      { occurrence, schedules: [{ start: '2027-01-21T17:00', rrule: 'FREQ=WEEKLY;BYDAY=TH' }] },
    ],
    [
      'changes the pattern',
      'all',
      { weekdays: 'TU,FR', interval: ' 2' },
      { schedules: [{ start: '2027-01-05T17:00', rrule: 'FREQ=WEEKLY;INTERVAL=2;BYDAY=TU,FR' }] },
    ],
    [
      'stops repeating on the day in hand',
      'all',
      { frequency: 'never' },
      { schedules: [{ start: entry.local }] },
    ],
  ])('%s', (_name, scope, typed, args) => {
    expect(fill(series, scope, typed).sent).toEqual([{ itemId, scope, ...args }]);
  });

  test('moves a one-time item, or makes it repeat', () => {
    expect(fill(once, 'all', { date: '2027-02-01' }).sent).toMatchObject([
      { date: '2027-02-01', time: '17:00' },
    ]);
    expect(fill(once, 'all', { frequency: 'MONTHLY', monthlyOn: 'nthWeekday' }).sent).toMatchObject([
      { schedules: [{ start: entry.local, rrule: 'FREQ=MONTHLY;BYDAY=3TU' }] },
    ]);
  });

  test('works on the clock of the item, not of the viewer', () => {
    const selected = { ...entry, elsewhere: { local: '2027-01-20T02:00', timeZone: 'Asia/Tokyo' } };
    expect(fill({ ...series, selected }, 'one', { time: '03:00' }).sent).toMatchObject([
      { date: '2027-01-20' },
    ]);
  });

  test('does not spread one moved occurrence over the rest of the series', () => {
    const selected = { ...entry, local: '2027-01-22T09:00', movedFrom: entry.local };
    expect(fill({ ...series, selected }, 'following', { interval: '2' }).sent).toMatchObject([
      { schedules: [{ start: '2027-01-19T17:00', rrule: 'FREQ=WEEKLY;INTERVAL=2;BYDAY=TU' }] },
    ]);
  });

  test('renames every part of a plan, and retimes only this one', () => {
    expect(fill(plan, 'all', { title: 'Viola', time: '16:00' }).sent).toEqual([
      { itemId, scope: 'all', title: 'Viola', time: '16:00' },
      { itemId: otherId, scope: 'all', title: 'Viola' },
    ]);
  });

  test.each<Partial<EditValues>>([
    { title: '  ' },
    { title: 'x'.repeat(121) },
    { place: 'x'.repeat(201) },
    { date: '' },
    { date: '0027-01-19' },
    { time: '' },
    { durationMin: 0 },
    { durationMin: NaN },
    { interval: '0' },
    { interval: '1.5' },
    { weekdays: '' },
    { lastDay: '2027-01-18' },
  ])('refuses %j beside its field', (typed) => {
    expect(fill(series, 'following', typed).refused).toEqual(Object.keys(typed));
  });
});

describe('the weather check form', () => {
  const frost = { rule: 'below_temp', threshold: 2.04, offsetMin: 90, alwaysAlert: false } as Condition;
  const withFrost = { ...item, conditions: [frost] };

  function fill(condition: Condition | null, typed: Partial<ConditionValues>, hasCoordinates = true) {
    const saved = savedCondition(withFrost, condition, { units: 'F', weatherLeadMin: 20 });
    const { data, error } = conditionSchema(hasCoordinates).safeParse({ ...saved, ...typed });
    return {
      sent: data && conditionCalls(withFrost, condition, data).map((call) => editCall.parse(call).args),
      refused: error?.issues.map((issue) => issue.path[0]),
    };
  }

  test('starts as a rain check at the lead from Settings', () => {
    expect(fill(null, {}).sent).toEqual([{ itemId, rule: 'rain', offsetMin: 20, alwaysAlert: true }]);
  });

  test.each([
    ['86', 'F', 30],
    [' −4° ', 'F', -20],
    ['2,5', 'C', 2.5],
    ['0', 'C', 0],
  ] as const)('reads "%s" °%s as %d °C', (degrees, units, threshold) => {
    expect(fill(null, { rule: 'above_temp', degrees, units }).sent).toMatchObject([{ threshold }]);
  });

  test.each(['', 'warm', '-', '1e2', '2 5', '200'])('refuses the temperature "%s"', (degrees) => {
    expect(fill(frost, { degrees }).refused).toEqual(['degrees']);
  });

  test.each([0, 1441, NaN])('refuses a lead of %d minutes', (offsetMin) => {
    expect(fill(frost, { offsetMin }).refused).toEqual(['offsetMin']);
  });

  test('leaves an untouched temperature exactly as it was', () => {
    expect(fill(frost, { offsetMin: 1440 }).sent).toMatchObject([{ threshold: 2.04, alwaysAlert: false }]);
  });

  test('replaces the old check when its rule changes', () => {
    expect(fill(frost, { rule: 'snow' }).sent).toMatchObject([
      { rule: 'below_temp', remove: true },
      { rule: 'snow' },
    ]);
  });

  test('never offers to overwrite another check', () => {
    expect(openRules(withFrost, null)).not.toContain('below_temp');
    expect(openRules(withFrost, frost)).toContain('below_temp');
  });

  test('needs a city where there are no coordinates', () => {
    expect(fill(null, {}, false).refused).toEqual(['city']);
    expect(fill(null, { city: 'Leeds' }, false).sent).toMatchObject([{ city: 'Leeds' }]);
  });
});

test('deleting offers the mildest choice first, and "All" takes the whole plan', () => {
  const choices = deletionsOf(plan, { clock24: false, today: '2027-01-12' });
  expect(choices[0].calls).toMatchObject([{ args: { scope: 'one', occurrence } }]);
  expect(choices.at(-1)?.calls.map((call) => call.args)).toEqual([
    { itemId, scope: 'all' },
    { itemId: otherId, scope: 'all' },
  ]);
});
