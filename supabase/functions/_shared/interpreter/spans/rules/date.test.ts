import { describe, expect, test } from 'vitest';
import { outcome } from '../../../../../../test/support/time-grammar.ts';

describe('days counted from today', () => {
  test.each([
    ['at 9am', 'Wed 13 Jan 09:00'],
    ['Friday at 3', 'Fri 15 Jan 15:00'],
    ['Tuesday at 3', 'Tue 12 Jan 15:00'],
    ['this Tuesday at 9am', 'Tue 19 Jan 09:00'],
    ['coming Monday at 3', 'Mon 18 Jan 15:00'],
    ['next Monday at 3', 'Mon 18 Jan 15:00'],
    ['next Tuesday at 3', 'Tue 19 Jan 15:00'],
    ['the day after tomorrow at 3', 'Thu 14 Jan 15:00'],
    ['in 3 days at 3', 'Fri 15 Jan 15:00'],
    ['in 5 working days at 3', 'Tue 19 Jan 15:00'],
    ['in a fortnight at 3', 'Tue 26 Jan 15:00'],
    ['Friday next week at 3', 'Fri 22 Jan 15:00'],
    ['next week, dentist at 3 on Thursday', 'Thu 21 Jan 15:00'],
    ['a week from Friday at 3', 'Fri 22 Jan 15:00'],
    ['a week on Friday at 3', 'Fri 22 Jan 15:00'],
    ['this Friday and next at 3', 'Fri 15 Jan 15:00, Fri 22 Jan'],
    ['Friday at 3, this week and next', 'Fri 15 Jan 15:00, Fri 22 Jan'],
    ['Friday week at 3', 'Fri 22 Jan 15:00'],
    ['next to next Monday at 3', 'Mon 25 Jan 15:00'],
    ['Monday and Wednesday next week at 3', 'Mon 18 Jan 15:00, Wed 20 Jan'],
  ])('%s', (message, expected) => {
    expect(outcome(message)).toBe(expected);
  });
});

describe('days of the calendar', () => {
  test.each([
    ['the 15th at 3', 'Fri 15 Jan 15:00'],
    ['on the 5th at 3', 'Fri 5 Feb 15:00'],
    ['March 15 at 3', 'Mon 15 Mar 15:00'],
    ['the twenty first of March at 3', 'Sun 21 Mar 15:00'],
    ['Wednesday, March 3rd, 2027 at 3', 'Wed 3 Mar 15:00'],
    ['5 Jan at 3', 'Wed 5 Jan 2028 15:00'],
    ['2027-03-15 at 3', 'Mon 15 Mar 15:00'],
    ['25/12 at 3', 'Sat 25 Dec 15:00'],
    ['12/25 at 3', 'Sat 25 Dec 15:00'],
    ['Saturday 3/4 at 3', 'Sat 3 Apr 15:00'],
    ['3/2 and 24/3 at 3', 'Wed 3 Feb 15:00, Wed 24 Mar'],
    ['4 May 9-12', 'Tue 4 May 09:00 +180'],
    ['16 and 18 March at 3', 'Tue 16 Mar 15:00, Thu 18 Mar'],
    ['the last Friday of March at 3', 'Fri 26 Mar 15:00'],
    ['the 5th of next month at 3', 'Fri 5 Feb 15:00'],
    ['at the end of the month at 3', 'Sun 31 Jan 15:00'],
  ])('%s', (message, expected) => {
    expect(outcome(message)).toBe(expected);
  });
});

describe('holidays', () => {
  test.each([
    ['on Halloween at 3', 'Sun 31 Oct 15:00'],
    ['xmas eve at 3', 'Fri 24 Dec 15:00'],
    ['New Year’s Day at 3', 'Sat 1 Jan 2028 15:00'],
    ['the Monday before Christmas at 3', 'Mon 20 Dec 15:00'],
  ])('%s', (message, expected) => {
    expect(outcome(message)).toBe(expected);
  });
});

describe('slips', () => {
  test.each([
    ['tommorow at 3', 'Wed 13 Jan 15:00'],
    ['thrusday at 3', 'Thu 14 Jan 15:00'],
    ['3 febuary at 3', 'Wed 3 Feb 15:00'],
    ['5 marhc at 3', 'Fri 5 Mar 15:00'],
    ['actually leave early on Friday at 3', 'Fri 15 Jan 15:00'],
  ])('%s', (message, expected) => {
    expect(outcome(message)).toBe(expected);
  });
});

describe('days that need a question', () => {
  test.each([
    ['on 3/4 at 3', 'date? Thu 4 Mar / Sat 3 Apr'],
    ['this weekend at 3', 'date? Sat 16 Jan / Sun 17 Jan'],
    ['at 3 before Friday', 'date? Tue 12 Jan / Wed 13 Jan / Thu 14 Jan'],
    ['February 30 at 3', 'date? Sun 28 Feb / Mon 1 Mar'],
    ['Friday 11 March at 3', 'date? Thu 11 Mar / Fri 12 Mar'],
    ['yesterday at 3', 'date? Today / Tomorrow'],
    ['8 March 2020 at 3', 'date? Today / Tomorrow'],
    ['today at 9am', 'time? Tue 12 Jan at 9:00 PM / Wed 13 Jan at 9:00 AM'],
    ['Monday or Friday at 3', 'date? Monday / Friday'],
  ])('%s', (message, expected) => {
    expect(outcome(message)).toBe(expected);
  });
});
