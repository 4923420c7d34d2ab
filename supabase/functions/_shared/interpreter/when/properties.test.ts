import fc from 'fast-check';
import { expect, test } from 'vitest';
import { occurrencesOf, plan, read, settingAt } from '../../../../../test/support/time-grammar.ts';
import { describeSeries } from '../../recurrence/describe.ts';
import { formatRule } from '../../recurrence/rule.ts';
import { toSeries } from '../../recurrence/series.ts';
import { toolArguments } from '../../schemas/tools.ts';
import { addDays, timeAtMinute } from '../../time/local.ts';
import { resolveMove, resolvePeriod, resolveSelection } from './index.ts';

const runs = (numRuns) => ({ seed: 20270112, numRuns });
const between = (min, max) => fc.integer({ min, max });
const some = (values, maxLength) =>
  fc.uniqueArray(values, { minLength: 1, maxLength }).map((list) => list.sort((a, b) => a - b));
const maybe = (value) => fc.option(value, { nil: undefined, freq: 2 });

const weekdays = some(between(0, 6), 7).map((days) => days.map((weekday) => ({ weekday })));
const workdays = fc.constant([0, 1, 2, 3, 4].map((weekday) => ({ weekday })));
const places = some(fc.constantFrom(1, 2, 3, 4, -1, -2), 2);
const nthWeekdays = fc
  .tuple(places, between(0, 6))
  .map(([nths, weekday]) => nths.map((nth) => ({ nth, weekday })));
const monthDays = some(fc.oneof(between(1, 27), fc.constant(-1)), 3);
const months = some(between(1, 12), 11);
const ruleOf = (freq, longest, parts) =>
  fc.record({ freq: fc.constant(freq), interval: between(1, longest), ...parts });
const severalTimes = { byHour: some(between(0, 23), 4) };

const rules = fc.oneof(
  ruleOf('DAILY', 10, {}),
  ruleOf('DAILY', 1, severalTimes),
  ruleOf('DAILY', 1, {
    byHour: fc.constantFrom([9, 11, 13, 15, 17], [10, 11, 12, 13, 14, 15]),
    byDay: maybe(weekdays),
  }),
  ruleOf('DAILY', 1, { byHour: fc.constant([9, 10, 11]), byMinute: fc.constant([0, 30]) }),
  ruleOf('HOURLY', 12, {}),
  ruleOf('WEEKLY', 4, { byDay: weekdays }),
  ruleOf('WEEKLY', 1, { byDay: weekdays, byMonth: months }),
  ruleOf('WEEKLY', 2, { byDay: weekdays, ...severalTimes }),
  ruleOf('MONTHLY', 4, { byMonthDay: fc.oneof(monthDays, fc.constantFrom([29], [30], [31], [15, 31])) }),
  ruleOf('MONTHLY', 4, { byDay: nthWeekdays }),
  ruleOf('MONTHLY', 1, { byDay: nthWeekdays, byMonth: months }),
  ruleOf('MONTHLY', 1, { byMonthDay: monthDays, byMonth: months }),
  ruleOf('MONTHLY', 2, { byDay: workdays, bySetPos: places }),
  ruleOf('YEARLY', 2, { byMonth: some(between(1, 12), 3), byMonthDay: some(between(1, 28), 1) }),
  ruleOf('YEARLY', 1, { byMonth: some(between(1, 12), 2), byDay: nthWeekdays }),
);

const schedules = fc
  .record({
    rule: rules,
    day: between(0, 200),
    quarter: between(0, 95),
    end: fc.constantFrom('never', 'date', 'count'),
    length: between(2, 30),
  })
  .map(({ rule, day, quarter, end, length }) => {
    const date = addDays('2027-01-13', day);
    return {
      start: `${date}T${timeAtMinute(quarter * 15)}`,
      rrule: formatRule({ ...rule, count: end === 'count' ? length : undefined }),
      until: end === 'date' ? addDays(date, 370 + length) : undefined,
    };
  });

test('the description of a series reads back as the same occurrences', () => {
  const { now, timeZone } = settingAt();
  const readsBack = (schedule, skipped, clock24) => {
    const day = occurrencesOf({ schedules: [schedule] }, 40)[skipped]?.local.slice(0, 10);
    const saved = { ...schedule, skip: day ? [{ from: day, to: day }] : [] };
    const text = describeSeries(
      toSeries(saved, timeZone),
      { clock24, today: '2027-01-12' },
      { timeZone, now },
    );
    const { value, ask, unread } = plan(text, { clock24 });
    expect({ ask, unread }, text).toEqual({ ask: undefined, unread: [] });
    expect(occurrencesOf(value, 60), text).toEqual(occurrencesOf({ schedules: [saved] }, 60));
  };
  fc.assert(fc.property(schedules, between(26, 60), fc.boolean(), readsBack), runs(300));
});

const oneOf = (...texts) => fc.constantFrom(...texts);
const patterns = oneOf(
  'every day',
  'on weekdays',
  'every Tuesday and Thursday',
  'mwf',
  'every other Wednesday',
  'every 3 days',
  'on the first Monday of each month',
  'on the 1st and 15th of every month',
  'Saturdays',
);
const times = oneOf('at 5pm', 'at 07:30', 'from 9 to 11', 'at 8am and 8pm', 'at half past two', '3-4:30pm');
const starts = oneOf('starting 1 February', 'starting next month', 'beginning on the 20th');
const ends = oneOf('until 30 June', 'ending 31 May', 'for 10 weeks', '12 sessions');
const exclusions = oneOf('except in March', 'except 8 to 21 February', 'but not on Fridays');

const resultOf = (clauses, joiner) => {
  const { value, ask, unread } = plan(clauses.join(joiner));
  return value && unread.length === 0 ? occurrencesOf(value, 400) : (ask?.question ?? unread.join());
};

test('reordering the clauses changes nothing', () => {
  const orders = fc
    .tuple(oneOf('pottery', 'call Dad'), patterns, times, maybe(starts), maybe(ends), maybe(exclusions))
    .map((clauses) => clauses.filter(Boolean))
    .chain((clauses) =>
      fc.tuple(fc.constant(clauses), fc.shuffledSubarray(clauses, { minLength: clauses.length })),
    );

  const isUnchanged = ([clauses, shuffled], joiner) => {
    // "…but not on Fridays, Saturdays" is a longer exclusion to any reader.
    fc.pre(!/Fridays,? (on |mwf|Sat|every Tue)/.test(shuffled.join(joiner)));
    // A day of the month that falls on a Friday could be skipped or moved, so that is a question.
    fc.pre(!/month .* Fridays/.test(clauses.join(' ')));
    const usual = resultOf(clauses, joiner);
    expect(usual, clauses.join(joiner)).toBeInstanceOf(Array);
    expect(resultOf(shuffled, joiner), shuffled.join(joiner)).toEqual(usual);
  };
  fc.assert(fc.property(orders, oneOf(' ', ', '), isUnchanged), runs(250));
});

test('adding a limiting clause changes the result or brings a question', () => {
  const unknown = oneOf(
    'except school holidays',
    'unless it is a bank holiday',
    'until the course finishes',
    'during term time',
    'only in the summer',
    "but not when I'm away",
    'apart from exam week',
    'starting after Easter',
    'on odd weeks',
    'except 31/31',
  );
  const known = oneOf(
    'starting 1 April',
    'until 20 February',
    '3 times',
    'for 5 weeks',
    'except in February',
    'only in March and April',
    'not between 1 and 28 February',
    'in March',
  );
  const limits = (pattern, time, limit, place, joiner) => {
    const clauses = ['pottery', pattern, time];
    const limited = clauses.toSpliced(place, 0, limit);
    expect(resultOf(limited, joiner), limited.join(joiner)).not.toEqual(resultOf(clauses, joiner));
  };
  fc.assert(
    fc.property(patterns, times, fc.oneof(known, unknown), between(0, 3), oneOf(' ', ', '), limits),
    runs(250),
  );
});

test('any jumble of schedule words gives a valid result or a question', () => {
  const words =
    `every other each first last next this the of on at in from to until for except and or not , - / 0 1 2 5 12 13 29 31 60 99999
    1st 30th 31st am pm 5pm 12am 9:30 00:00 24:00 3/4 2/30 2027 1.5 half past noon midnight tonight tomorrow morning night monday fridays
    sat weekdays weekend day days hours minutes week weeks month months year years feb june daily hourly monthly yearly twice a times starting
    before after later ago off pst quarter end same time now`.split(/\s+/);
  const messages = fc
    .array(fc.oneof(oneOf(...words), oneOf(...words), patterns, times), { maxLength: 10 })
    .map((list) => list.join(' '));
  const setting = settingAt();
  const itemId = '00000000-0000-4000-8000-000000000000';
  const presents = [undefined, 'FREQ=WEEKLY', 'FREQ=MONTHLY'].map((rrule) => ({
    start: '2027-01-31T17:00',
    series: toSeries({ start: '2027-01-31T17:00', rrule }, setting.timeZone),
  }));
  const check = ({ value, ask }, tool, others, message) => {
    const parsed = ask
      ? toolArguments.ask_clarification.safeParse(ask)
      : toolArguments[tool].safeParse({ ...others, ...value });
    expect(parsed.error?.issues, message).toBeUndefined();
  };

  const isSound = (message, answer, present) => {
    const { when } = read(message);
    check(
      plan([message, answer]),
      'create_item',
      { kind: 'event', category: 'event', title: 'Plan' },
      message,
    );
    check(plan(message), 'create_item', { kind: 'event', category: 'event', title: 'Plan' }, message);
    check(resolvePeriod(when, setting), 'list_upcoming', {}, message);
    check(resolveMove(when, present, setting), 'update_item', { itemId, scope: 'all' }, message);
    const { value, ask } = resolveSelection(when, setting);
    check({ value: { range: value?.ranges[0] }, ask }, 'delete_item', { itemId, scope: 'range' }, message);
  };
  fc.assert(fc.property(messages, messages, oneOf(...presents), isSound), runs(800));
});
