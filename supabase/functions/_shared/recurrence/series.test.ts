import { expect, test } from 'vitest';
import { localStarts } from '../../../../test/support/series.ts';
import { toSeries } from './series.ts';

const seriesOf = (rrule, more = {}) =>
  toSeries({ start: '2027-01-12T17:00', rrule, ...more }, 'Europe/London');
const days = (series) => localStarts(series, 20).map((local) => local.slice(5, 10));

test('a rule is saved in one spelling, however it was sent', () => {
  const series = seriesOf(' rrule:byday=fr, mo,mo;freq=weekly;interval=1;bysecond=0;wkst=mo; ');
  expect(series).toMatchObject({ rrule: 'FREQ=WEEKLY;BYDAY=MO,FR', startAt: '2027-01-15T17:00:00.000Z' });
});

test.each([
  ['FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30', 'never comes'],
  ['FREQ=YEARLY;BYMONTH=4;BYMONTHDAY=31', 'never comes'],
  ['FREQ=MONTHLY;BYDAY=1MO;BYMONTHDAY=20', 'never comes'],
  ['FREQ=MONTHLY;BYDAY=6MO', 'never comes'],
  ['FREQ=SECONDLY', 'every 5 minutes'],
  ['FREQ=MINUTELY;INTERVAL=4', 'every 5 minutes'],
  ['FREQ=HOURLY;BYMINUTE=1,59', 'every 5 minutes'],
  ['FREQ=DAILY;INTERVAL=0', 'INTERVAL'],
  ['FREQ=DAILY;INTERVAL=1e3', 'INTERVAL'],
  ['FREQ=DAILY;COUNT=999999999', '2,000 times'],
  ['FREQ=DAILY;BYHOUR=24', 'BYHOUR'],
  ['FREQ=DAILY;BYSECOND=30', 'to the minute'],
  ['FREQ=DAILY;UNTIL=20270230', 'UNTIL'],
  ['FREQ=DAILY;UNTIL=20270101', 'ends before'],
  ['FREQ=DAILY;FREQ=WEEKLY', 'twice'],
  ['FREQ=WEEKLY;BYDAY=2MO', 'monthly or yearly'],
  ['FREQ=WEEKLY;BYDAY=TUES', 'not a day'],
  ['FREQ=MONTHLY;BYDAY=MO;BYHOUR=9,17;BYSETPOS=1', 'each time of day'],
  ['FREQ=YEARLY;RSCALE=HEBREW', 'RSCALE'],
  ['BYDAY=MO', 'how often'],
  ['every tuesday', 'not a part of a rule'],
])('%s is refused with the reason', (rrule, reason) => {
  const refusal = { code: 'refused', message: expect.stringContaining(reason) };
  expect(() => seriesOf(rrule)).toThrow(expect.objectContaining(refusal));
});

test('a date outside the calendar is refused', () => {
  expect(() => seriesOf(undefined, { start: '9999-12-31T23:00' })).toThrow('1900 to 2199');
  expect(() => seriesOf('FREQ=DAILY', { start: '0027-01-12T17:00' })).toThrow('1900 to 2199');
});

test('an end day is included, and the earlier of two ends wins', () => {
  expect(days(seriesOf('FREQ=WEEKLY', { until: '2027-01-26' }))).toEqual(['01-12', '01-19', '01-26']);
  expect(days(seriesOf('FREQ=WEEKLY;COUNT=9', { until: '2027-01-19' }))).toEqual(['01-12', '01-19']);
  expect(seriesOf('FREQ=WEEKLY;COUNT=2', { until: '2027-06-01' }).until).toBe('2027-01-19T17:00:00.000Z');
});

test('days that are left out do not use up the count', () => {
  const skip = ['2027-01-12', '2027-01-26'].map((day) => ({ from: day, to: day }));
  const series = seriesOf('FREQ=WEEKLY;COUNT=3', { skip });
  expect(days(series)).toEqual(['01-19', '02-02', '02-09']);
  expect(series.startAt).toBe('2027-01-19T17:00:00.000Z');
});

test('leaving out everything, or too much, is refused', () => {
  const skip = [{ from: '2027-01-01', to: '2127-01-01' }];
  expect(() => seriesOf('FREQ=WEEKLY', { skip, until: '2027-03-01' })).toThrow('every occurrence');
  expect(() => seriesOf('FREQ=MINUTELY;INTERVAL=5', { skip })).toThrow('up to 1,000');
});
