import { expect, test } from 'vitest';
import { toLocal } from '../time/zone.ts';
import { earliestAcross } from './merge.ts';
import { exceptionFor, toSeries } from './series.ts';
import { leadingUpTo, toSchedules } from './shift.ts';

const ZONE = 'Europe/London';
const NOW = Date.parse('2027-01-12T10:00Z');
const seriesOf = (start, rule) => toSeries({ start: `2027-${start}`, rrule: `FREQ=${rule}` }, ZONE);

function shifted(series, minutes) {
  const parts = leadingUpTo([series], { leadMin: -minutes }, NOW)
    .flatMap(toSchedules)
    .map((schedule) => toSeries(schedule, ZONE));
  return earliestAcross(parts, 0, Infinity, 3)
    .map(({ start }) => toLocal(start, ZONE).slice(5))
    .join(' ');
}

test.each([
  ['01-05T17:00', 'WEEKLY', -30, '01-12T16:30 01-19T16:30 01-26T16:30'],
  ['01-12T17:00', 'WEEKLY;COUNT=3', -1440, '01-18T17:00 01-25T17:00'],
  ['01-18T00:15', 'WEEKLY;INTERVAL=2;BYDAY=MO,TH', -30, '01-17T23:45 01-20T23:45 01-31T23:45'],
  ['01-13T00:00', 'WEEKLY;BYHOUR=0,12', -10, '01-12T23:50 01-13T11:50 01-19T23:50'],
  ['02-01T09:00', 'MONTHLY', -2880, '01-30T09:00 02-27T09:00 03-30T09:00'],
  ['02-01T19:00', 'MONTHLY;BYDAY=1MO', -1440, '01-31T19:00 02-28T19:00 04-04T19:00'],
  ['03-01T08:00', 'YEARLY', -1440, '02-28T08:00 02-29T08:00 02-28T08:00'],
])('%s %s moved by %i minutes', (start, rule, minutes, expected) => {
  expect(shifted(seriesOf(start, rule), minutes)).toBe(expected);
});

test('it leaves out what is skipped and follows what has moved', () => {
  const exceptions = [
    exceptionFor(Date.parse('2027-01-19T17:00Z')),
    exceptionFor(Date.parse('2027-01-26T17:00Z'), Date.parse('2027-01-28T12:00Z')),
  ];
  expect(shifted({ ...seriesOf('01-12T17:00', 'WEEKLY'), exceptions }, -60)).toBe(
    '01-12T16:00 01-28T11:00 02-02T16:00',
  );
});

test('it gives up where no rule has the right days', () => {
  const payday = seriesOf('01-29T09:00', 'MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1');
  expect(leadingUpTo([payday], { leadMin: 5 * 1440 }, NOW)).toBeNull();
});
