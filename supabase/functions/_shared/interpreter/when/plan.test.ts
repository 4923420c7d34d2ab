import { describe, expect, test } from 'vitest';
import { outcome, plan } from '../../../../../test/support/time-grammar.ts';

describe('faults that other schedulers have', () => {
  test.each([
    ['dentist tomorrow at 3', 'Wed 13 Jan 15:00'],
    ['swim gala next Saturday 11am', 'date? Sat 16 Jan / Sat 23 Jan'],
    ['swim gala Saturday 11am', 'Sat 16 Jan 11:00'],
    ['book club second Monday of each month 7pm', 'Mon 8 Feb 19:00, Mon 8 Mar, Mon 12 Apr, Mon 10 May…'],
    ['pay the nursery on the 30th monthly at 9am', 'Sat 30 Jan 09:00, Sun 28 Feb, Tue 30 Mar, Fri 30 Apr…'],
  ])('%s', (message, expected) => {
    expect(outcome(message)).toBe(expected);
  });
});

describe('just after midnight', () => {
  test.each([
    ['remind me tomorrow 2pm to ring payroll', 'date? Wed 13 Jan / Thu 14 Jan'],
    ['tomorrow, Thursday, at 2pm', 'Thu 14 Jan 14:00'],
    ['tonight at 2', 'Wed 13 Jan 02:00'],
  ])('%s', (message, expected) => {
    expect(outcome(message, { now: '2027-01-13T00:30' })).toBe(expected);
  });
});

describe('across clock changes', () => {
  test.each([
    ['Tuesdays at 5 from 23 to 30 March', 'Tue 23 Mar 17:00, Tue 30 Mar'],
    ['daily at 1:30am from 28 to 29 March', 'Sun 28 Mar 02:30, Mon 29 Mar 01:30'],
    ['daily at 1:30am from 30 October to 1 November', 'Sat 30 Oct 01:30, Sun 31 Oct, Mon 1 Nov'],
  ])('%s', (message, expected) => {
    expect(outcome(message)).toBe(expected);
  });
});

test('"in an hour" can land in the second pass of a repeated hour', () => {
  const { value } = plan('in an hour', { now: '2027-10-31T01:30' });
  expect(value.schedules).toEqual([{ start: '2027-10-31T01:30:00.000Z' }]);
});

test.each(['mon and tue, ', 'at 5 and ', '1, ', 'lunch at 1 tomorrow. '])(
  '2,000 characters of "%s" bring a question',
  (words) => {
    expect(plan(words.repeat(2000).slice(0, 2000)).ask.question).toContain('more times and dates');
  },
);
