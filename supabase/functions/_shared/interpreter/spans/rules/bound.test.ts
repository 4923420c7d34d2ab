import { describe, expect, test } from 'vitest';
import { outcome } from '../../../../../../test/support/time-grammar.ts';

describe('starts', () => {
  test.each([
    ['Wednesdays at 4 starting next week', 'Wed 20 Jan 16:00, Wed 27 Jan, Wed 3 Feb, Wed 10 Feb…'],
    ['Wednesdays at 4 from the first week of March', 'Wed 3 Mar 16:00, Wed 10 Mar, Wed 17 Mar, Wed 24 Mar…'],
    ['Wednesday at 4 starting 3 February', 'Wed 3 Feb 16:00, Wed 10 Feb, Wed 17 Feb, Wed 24 Feb…'],
    ['Wednesdays at 4 but not until March', 'Wed 3 Mar 16:00, Wed 10 Mar, Wed 17 Mar, Wed 24 Mar…'],
    ['every 6 weeks beginning Saturday at 11', 'Sat 16 Jan 11:00, Sat 27 Feb, Sat 10 Apr, Sat 22 May…'],
    ['every day at 5 starting 17 December', 'Fri 17 Dec 17:00, Sat 18 Dec, Sun 19 Dec, Mon 20 Dec…'],
    ['every other Monday at 5 starting 11 January', 'start? 11 January 2027 / 11 January 2028'],
    [
      'every other Monday at 5 starting 11 January 2027',
      'Mon 25 Jan 17:00, Mon 8 Feb, Mon 22 Feb, Mon 8 Mar…',
    ],
  ])('%s', (message, expected) => {
    expect(outcome(message)).toBe(expected);
  });
});

describe('ends', () => {
  test.each([
    ['Wednesdays at 4 until 27 January', 'Wed 13 Jan 16:00, Wed 20 Jan, Wed 27 Jan'],
    ['Wednesdays at 4 until June', 'Wed 13 Jan 16:00, Wed 20 Jan, Wed 27 Jan, Wed 3 Feb… 20 to Wed 26 May'],
    ['Wednesdays at 4 through June', 'Wed 13 Jan 16:00, Wed 20 Jan, Wed 27 Jan, Wed 3 Feb… 25 to Wed 30 Jun'],
    [
      'Wednesdays at 4 till the end of June',
      'Wed 13 Jan 16:00, Wed 20 Jan, Wed 27 Jan, Wed 3 Feb… 25 to Wed 30 Jun',
    ],
    ['Wednesdays at 4 until 2028', 'Wed 13 Jan 16:00, Wed 20 Jan, Wed 27 Jan, Wed 3 Feb… 51 to Wed 29 Dec'],
    ['at 3, first Monday of the month till 30 March', 'Mon 1 Feb 15:00, Mon 1 Mar'],
    ['at 3 every month 5th until 30 March', 'Fri 5 Feb 15:00, Fri 5 Mar'],
    ['Wednesdays at 4 until March, then Thursdays', 'days?'],
    ['Wednesday at 4 for 3 weeks', 'Wed 13 Jan 16:00, Wed 20 Jan, Wed 27 Jan'],
    ['a 3 week course, Wednesdays at 4', 'Wed 13 Jan 16:00, Wed 20 Jan, Wed 27 Jan'],
    ['the next 3 Wednesdays at 4', 'Wed 13 Jan 16:00, Wed 20 Jan, Wed 27 Jan'],
    ['Mondays at 5 and Thursdays at 4, 3 sessions', 'Thu 14 Jan 16:00, Mon 18 Jan 17:00, Thu 21 Jan 16:00'],
    ['Sundays 10am, first game 7 Feb, last game 21 Feb', 'Sun 7 Feb 10:00, Sun 14 Feb, Sun 21 Feb'],
    ['Mondays at 5 until Friday', 'end?'],
  ])('%s', (message, expected) => {
    expect(outcome(message)).toBe(expected);
  });
});

describe('periods', () => {
  test.each([
    ['every day this week at 8pm', 'Tue 12 Jan 20:00, Wed 13 Jan, Thu 14 Jan, Fri 15 Jan… 6 to Sun 17 Jan'],
    ['all next week at 9', 'Mon 18 Jan 09:00, Tue 19 Jan, Wed 20 Jan, Thu 21 Jan… 7 to Sun 24 Jan'],
    ['Fridays in March at 5', 'Fri 5 Mar 17:00, Fri 12 Mar, Fri 19 Mar, Fri 26 Mar'],
    ['Fridays at 5 from September to January', 'Fri 15 Jan 17:00, Fri 22 Jan, Fri 29 Jan'],
    ['monthly on the 5th from March to May at 9', 'Fri 5 Mar 09:00, Mon 5 Apr, Wed 5 May'],
    ['March 3-5, 9am-5pm', 'Wed 3 Mar 09:00 +480, Thu 4 Mar, Fri 5 Mar'],
  ])('%s', (message, expected) => {
    expect(outcome(message)).toBe(expected);
  });
});
