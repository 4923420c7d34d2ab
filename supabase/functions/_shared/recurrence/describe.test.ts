import { expect, test } from 'vitest';
import { describeSeries, seriesNotes } from './describe.ts';
import { toSeries } from './series.ts';

const style = { clock24: false, today: '2027-01-12' };
const reader = { timeZone: 'Europe/London', now: Date.parse('2027-01-12T10:00Z') };
const seriesOf = (rule, more = {}, zone = 'Europe/London') =>
  toSeries({ start: '2027-01-12T19:00', rrule: rule && `FREQ=${rule}`, ...more }, zone);
const words = (...given) => describeSeries(seriesOf(...given), style, reader);

test.each([
  ['', 'Tue 12 Jan at 7:00 PM'],
  ['DAILY', 'Every day at 7:00 PM'],
  ['DAILY;INTERVAL=2', 'Every other day at 7:00 PM, starting 12 January'],
  ['DAILY;BYHOUR=8,20', 'Every day at 8:00 AM and 8:00 PM'],
  ['WEEKLY;COUNT=10', 'Every Tuesday at 7:00 PM, 10 times'],
  ['WEEKLY;BYDAY=MO,TU,WE,TH,FR', 'Every weekday at 7:00 PM'],
  ['WEEKLY;INTERVAL=2;BYDAY=SU', 'Every other Sunday at 7:00 PM, starting 17 January'],
  ['WEEKLY;INTERVAL=3;BYDAY=MO,FR', 'Every 3 weeks on Monday and Friday at 7:00 PM, starting 15 January'],
  ['WEEKLY;BYDAY=SA;BYMONTH=6,7', 'Every Saturday at 7:00 PM, in June and July each year'],
  ['WEEKLY;BYMONTH=1,2,3,4,5,6,7,9,10,11,12', 'Every Tuesday at 7:00 PM, except in August'],
  ['MONTHLY', 'Every month on the 12th at 7:00 PM'],
  ['MONTHLY;BYMONTHDAY=15,30', 'Every month on the 15th and 30th at 7:00 PM'],
  ['MONTHLY;BYMONTHDAY=-1', 'Last day of each month at 7:00 PM'],
  ['MONTHLY;BYDAY=2MO;UNTIL=20270630', 'Second Monday of each month at 7:00 PM, until 30 June'],
  ['MONTHLY;BYDAY=MO;BYSETPOS=2', 'Second Monday of each month at 7:00 PM'],
  ['MONTHLY;BYDAY=1MO,3MO', 'First and third Monday of each month at 7:00 PM'],
  ['MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1', 'Last working day of each month at 7:00 PM'],
  ['MONTHLY;INTERVAL=3;BYDAY=1FR', 'Every 3 months on the first Friday at 7:00 PM, starting 5 February'],
  ['MONTHLY;BYDAY=FR;BYMONTHDAY=13', 'Every month on the Friday that falls on the 13th at 7:00 PM'],
  ['YEARLY;BYMONTH=2;BYMONTHDAY=29', 'Every year on the 29th of February at 7:00 PM'],
  ['YEARLY;BYMONTH=11;BYDAY=4TH', 'Every year on the fourth Thursday of November at 7:00 PM'],
  ['YEARLY;BYYEARDAY=100', 'Every year on the 100th day of the year at 7:00 PM'],
  ['HOURLY;INTERVAL=8', 'Every 8 hours, starting 12 January at 7:00 PM'],
  [
    'MINUTELY;INTERVAL=30;BYDAY=SA;BYHOUR=9,10,11',
    'Every 30 minutes from 9:00 AM to 11:30 AM, every Saturday',
  ],
])('%s reads "%s"', (rule, expected) => expect(words(rule)).toBe(expected));

test('a later start, an end in another year and days left out are all said', () => {
  const skip = [
    { from: '2027-03-09', to: '2027-03-09' },
    { from: '2027-08-01', to: '2027-08-20' },
  ];
  expect(words('WEEKLY', { start: '2027-01-19T19:00', until: '2028-01-31', skip })).toBe(
    'Every Tuesday at 7:00 PM, starting 19 January, until 31 January 2028, except 9 March and 3 August to 17 August',
  );
});

test("a zone that is not the reader's is named", () => {
  expect(words('DAILY', {}, 'America/New_York')).toBe('Every day at 7:00 PM New York time');
});

test('a series that starts in the skipped hour is described by its own time', () => {
  expect(words('DAILY', { start: '2027-03-28T01:30' })).toBe('Every day at 1:30 AM, starting 28 March');
});

test.each([
  ['MONTHLY;BYMONTHDAY=30', ['In a month with no 30th, such as February, it falls on the last day.']],
  ['YEARLY;BYMONTH=2;BYMONTHDAY=29', ['In years with no 29 February, it falls on 28 February.']],
  ['MONTHLY;BYMONTHDAY=31;BYHOUR=9,17', ['The 31st is left out in a month that has none.']],
  ['MONTHLY;BYDAY=5FR', ['Only some months have a fifth one.']],
  ['MONTHLY;BYMONTHDAY=28', []],
  ['YEARLY;BYMONTH=12;BYMONTHDAY=31', []],
])('the notes on %s', (rule, expected) => expect(seriesNotes(seriesOf(rule))).toEqual(expected));
