import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { localStarts } from '../../../../test/support/series.ts';
import { isoOf } from '../time/zone.ts';
import { hasEnded, lastOccurrenceBefore, nextOccurrences, occurrencesBetween } from './expand.ts';
import { exceptionFor, toSeries } from './series.ts';

const LONDON = 'Europe/London';
const at = (utc) => Date.parse(`${utc}Z`);
const utcOf = (occurrences) => occurrences.map(({ start }) => isoOf(start).slice(5, 16)).join(' ');

describe.each(['UTC', 'America/Los_Angeles', 'Pacific/Chatham'])('on a host in %s', (hostZone) => {
  beforeAll(() => void vi.stubEnv('TZ', hostZone));
  afterAll(() => void vi.unstubAllEnvs());

  test('the host zone is in force', () => {
    expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(hostZone);
  });

  test('a weekly lesson keeps its local time when the clocks change', () => {
    const guitar = toSeries({ start: '2027-01-12T17:00', rrule: 'FREQ=WEEKLY;BYDAY=TU' }, LONDON);
    expect(utcOf(nextOccurrences(guitar, at('2027-03-22T00:00'), 2))).toBe('03-23T17:00 03-30T16:00');
  });

  test.each([
    ['Europe/London', '2027-03-27T01:30', '03-27T01:30 03-28T01:30 03-29T00:30'],
    ['America/New_York', '2027-03-13T02:30', '03-13T07:30 03-14T07:30 03-15T06:30'],
    ['Australia/Lord_Howe', '2027-10-02T02:15', '10-01T15:45 10-02T15:45 10-03T15:15'],
    ['America/Santiago', '2027-09-04T00:30', '09-04T04:30 09-05T04:30 09-06T03:30'],
  ])('a time that %s skips moves forward by the gap, that day only', (zone, start, expected) => {
    expect(utcOf(nextOccurrences(toSeries({ start, rrule: 'FREQ=DAILY' }, zone), 0, 3))).toBe(expected);
  });

  test.each([
    ['Europe/London', '2027-10-30T01:30', '10-30T00:30 10-31T00:30 11-01T01:30'],
    ['America/New_York', '2027-11-06T01:30', '11-06T05:30 11-07T05:30 11-08T06:30'],
    ['Australia/Lord_Howe', '2027-04-03T01:45', '04-02T14:45 04-03T14:45 04-04T15:15'],
    ['America/Santiago', '2027-04-02T23:30', '04-03T02:30 04-04T02:30 04-05T03:30'],
  ])('a time that %s repeats happens once, the first time', (zone, start, expected) => {
    expect(utcOf(nextOccurrences(toSeries({ start, rrule: 'FREQ=DAILY' }, zone), 0, 3))).toBe(expected);
  });

  test('a series that starts in the skipped hour keeps its own time afterwards', () => {
    const round = toSeries({ start: '2027-03-28T01:30', rrule: 'FREQ=DAILY' }, LONDON);
    expect(localStarts(round, 2)).toEqual(['2027-03-28T02:30', '2027-03-29T01:30']);
  });

  test('skipped times fall in among those that follow the gap', () => {
    const drops = toSeries({ start: '2027-03-28T00:55', rrule: 'FREQ=MINUTELY;INTERVAL=25' }, LONDON);
    expect(utcOf(nextOccurrences(drops, 0, 4))).toBe('03-28T00:55 03-28T01:10 03-28T01:20 03-28T01:35');
  });

  test('a half-hourly series is neither doubled nor out of order at the gap', () => {
    const sips = toSeries({ start: '2027-03-28T00:30', rrule: 'FREQ=MINUTELY;INTERVAL=30' }, LONDON);
    expect(utcOf(nextOccurrences(sips, 0, 4))).toBe('03-28T00:30 03-28T01:00 03-28T01:30 03-28T02:00');
  });

  test.each([
    ['MONTHLY;BYMONTHDAY=30', '2027-01-30 2027-02-28 2027-03-30 2027-04-30'],
    ['MONTHLY;BYMONTHDAY=31', '2027-01-31 2027-02-28 2027-03-31 2027-04-30'],
    ['MONTHLY;BYMONTHDAY=15,29', '2027-01-15 2027-01-29 2027-02-15 2027-02-28'],
    ['MONTHLY;BYMONTHDAY=-1', '2027-01-31 2027-02-28 2027-03-31 2027-04-30'],
    ['YEARLY;BYMONTH=2;BYMONTHDAY=29', '2027-02-28 2028-02-29 2029-02-28 2030-02-28'],
    ['MONTHLY;BYDAY=2MO', '2027-02-08 2027-03-08 2027-04-12 2027-05-10'],
    ['MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1', '2027-01-29 2027-02-26 2027-03-31 2027-04-30'],
    ['MONTHLY;INTERVAL=3;BYDAY=1FR', '2027-02-05 2027-05-07 2027-08-06 2027-11-05'],
    ['MONTHLY;BYDAY=FR;BYMONTHDAY=13', '2027-08-13 2028-10-13 2029-04-13 2029-07-13'],
    ['WEEKLY;INTERVAL=2;BYDAY=MO', '2027-01-18 2027-02-01 2027-02-15 2027-03-01'],
    ['YEARLY;BYWEEKNO=20;BYDAY=MO', '2027-05-17 2028-05-15 2029-05-14 2030-05-13'],
    ['YEARLY;BYYEARDAY=100', '2027-04-10 2028-04-09 2029-04-10 2030-04-10'],
    ['YEARLY;BYMONTH=2;BYMONTHDAY=29;BYDAY=MO', '2044-02-29 2072-02-29 2112-02-29 2140-02-29'],
  ])('%s', (rule, days) => {
    const series = toSeries({ start: '2027-01-12T09:00', rrule: `FREQ=${rule}` }, LONDON);
    expect(localStarts(series, 4)).toEqual(days.split(' ').map((day) => `${day}T09:00`));
  });
});

describe('exceptions', () => {
  const course = {
    ...toSeries({ start: '2027-01-12T17:00', rrule: 'FREQ=WEEKLY;COUNT=4' }, LONDON),
    exceptions: [
      exceptionFor(at('2027-01-19T17:00')),
      exceptionFor(at('2027-01-12T17:00'), at('2027-02-10T09:00')),
    ],
  };

  test('a skipped occurrence is gone, and a moved one can outlast the series', () => {
    expect(utcOf(nextOccurrences(course, 0, 9))).toBe('01-26T17:00 02-02T17:00 02-10T09:00');
    expect(hasEnded(course, at('2027-02-10T09:00'))).toBe(false);
    expect(hasEnded(course, at('2027-02-10T09:01'))).toBe(true);
  });

  test('a moved occurrence is still named by its original start', () => {
    expect(lastOccurrenceBefore(course, Infinity)).toEqual({
      start: at('2027-02-10T09:00'),
      originalStart: at('2027-01-12T17:00'),
    });
  });

  test('a window includes its start and not its end', () => {
    expect(utcOf(occurrencesBetween(course, at('2027-01-26T17:00'), at('2027-02-02T17:00')))).toBe(
      '01-26T17:00',
    );
  });
});

test('the window of 366 occurrences rolls forward', () => {
  const daily = toSeries({ start: '2007-06-01T08:00', rrule: 'FREQ=DAILY' }, LONDON);
  const ahead = occurrencesBetween(daily, at('2027-01-12T10:00'), Infinity);
  expect(ahead).toHaveLength(366);
  expect(isoOf(ahead[0].start)).toBe('2027-01-13T08:00:00.000Z');
});

test.each(['COUNT=3', 'UNTIL=20270114', 'UNTIL=20270114T090000Z'])(
  'a draft with no `until` stops at %s',
  (end) => {
    const draft = { startAt: '2027-01-12T09:00:00Z', timeZone: LONDON, until: null, exceptions: [] };
    expect(nextOccurrences({ ...draft, rrule: `FREQ=DAILY;${end}` }, 0, 9)).toHaveLength(3);
  },
);
