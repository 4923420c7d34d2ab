import { monthlyChoices, repeatOf, ruleOf } from './repeat';

describe('reading a rule into the form', () => {
  test.each([
    ['FREQ=DAILY;INTERVAL=3', '2027-01-12', { frequency: 'DAILY', interval: '3' }],
    ['FREQ=WEEKLY', '2027-01-12', { frequency: 'WEEKLY', weekdays: null }],
    ['FREQ=WEEKLY;BYDAY=TU;COUNT=6', '2027-01-12', { frequency: 'WEEKLY', weekdays: null }],
    ['FREQ=WEEKLY;INTERVAL=2;BYDAY=TU,TH', '2027-01-12', { interval: '2', weekdays: 'TU,TH' }],
    ['FREQ=MONTHLY;BYDAY=2TU', '2027-01-12', { frequency: 'MONTHLY', monthlyOn: 'nthWeekday' }],
    ['FREQ=MONTHLY;BYDAY=-1FR', '2027-01-29', { frequency: 'MONTHLY', monthlyOn: 'lastWeekday' }],
    ['FREQ=MONTHLY;BYMONTHDAY=-1', '2027-02-28', { frequency: 'MONTHLY', monthlyOn: 'lastDay' }],
    [
      'FREQ=MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1',
      '2027-01-30',
      { frequency: 'MONTHLY', monthlyOn: 'date' },
    ],
    ['FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=28,29;BYSETPOS=-1', '2028-02-29', { frequency: 'YEARLY' }],
  ])('%s from %s', (rule, date, reading) => {
    expect(repeatOf(rule, date)).toMatchObject(reading);
  });

  test.each([
    ['FREQ=HOURLY;INTERVAL=8', '2027-01-12'],
    ['FREQ=DAILY;BYHOUR=8,20', '2027-01-12'],
    ['FREQ=WEEKLY;BYDAY=TU;BYMONTH=1,2,3', '2027-01-12'],
    ['FREQ=WEEKLY;INTERVAL=2;BYDAY=TU,SU;WKST=SU', '2027-01-12'],
    ['FREQ=MONTHLY;BYDAY=2TU,4TU', '2027-01-12'],
    ['FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1', '2027-01-29'],
    // Seen from February, "the 30th" must not turn into "the 28th".
    ['FREQ=MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1', '2027-02-28'],
  ])('%s from %s passes through with every clause', (rule, date) => {
    const repeat = repeatOf(rule, date);
    expect(repeat.frequency).toBe('kept');
    expect(ruleOf(repeat, date, rule)).toBe(rule);
  });

  test('a kept rule does not count its occurrences again from a new start', () => {
    const rule = 'FREQ=DAILY;BYHOUR=8,20;COUNT=14';
    expect(ruleOf(repeatOf(rule, '2027-01-12'), '2027-01-15', rule)).toBe('FREQ=DAILY;BYHOUR=8,20');
  });
});

test.each([
  ['2027-01-12', ['The 12th', 'Second Tuesday']],
  ['2027-01-29', ['The 29th', 'Last Friday']],
  ['2027-02-28', ['The 28th', 'Fourth Sunday', 'Last Sunday', 'Last day']],
])('the monthly choices for %s', (date, labels) => {
  expect(monthlyChoices(date).map((choice) => choice.label)).toEqual(labels);
});
