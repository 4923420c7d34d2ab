import { describe, expect, test } from 'vitest';
import { outcome } from '../../../../../../test/support/time-grammar.ts';

describe('times as written', () => {
  test.each([
    ['5pm', 'Tue 12 Jan 17:00'],
    ['at 1700', 'Tue 12 Jan 17:00'],
    ['5.30pm', 'Tue 12 Jan 17:30'],
    ['530 p.m.', 'Tue 12 Jan 17:30'],
    ['17h45', 'Tue 12 Jan 17:45'],
    ['0500 hrs', 'Wed 13 Jan 05:00'],
    ['five forty five pm', 'Tue 12 Jan 17:45'],
    ['at four oh five', 'Tue 12 Jan 16:05'],
    ['at fourteen hundred', 'Tue 12 Jan 14:00'],
    ['half past five', 'Tue 12 Jan 17:30'],
    ['half 3', 'Tue 12 Jan 15:30'],
    ['quarter to one', 'Tue 12 Jan 12:45'],
    ['ten to five', 'Tue 12 Jan 16:50'],
    ['twenty after two', 'Tue 12 Jan 14:20'],
    ['4ish', 'Tue 12 Jan 16:00'],
    ['by 5pm', 'Tue 12 Jan 17:00'],
    ['midday', 'Tue 12 Jan 12:00'],
    ['midnight tonight', 'Wed 13 Jan 00:00'],
    ['tomorrow night at 1am', 'Thu 14 Jan 01:00'],
    ['dinner tomorrow at 07:30', 'Wed 13 Jan 07:30'],
  ])('%s', (message, expected) => {
    expect(outcome(message)).toBe(expected);
  });
});

describe('ranges and lists', () => {
  test.each([
    ['3-4:30pm', 'Tue 12 Jan 15:00 +90'],
    ['11-1pm', 'Tue 12 Jan 11:00 +120'],
    ['tomorrow from 9 to 5', 'Wed 13 Jan 09:00 +480'],
    ['tomorrow 8 to 4', 'Wed 13 Jan 08:00 +480'],
    ['tomorrow from ten to five', 'Wed 13 Jan 10:00 +420'],
    ['tomorrow 10:00-23:00', 'Wed 13 Jan 10:00 +780'],
    ['between 7 and 8pm', 'Tue 12 Jan 19:00 +60'],
    ['9pm till 2', 'Tue 12 Jan 21:00 +300'],
    ['starts at 2 on Friday and goes to 5', 'Fri 15 Jan 14:00 +180'],
    ['Friday 6pm to Sunday 2pm', 'Fri 15 Jan 18:00 +2640'],
    ['from 10pm Friday until 6am Saturday', 'Fri 15 Jan 22:00 +480'],
    ['tomorrow at 8, 12 and 6', 'Wed 13 Jan 08:00, 12:00, 18:00'],
    ['tomorrow at 6 and 8pm', 'Wed 13 Jan 18:00, 20:00'],
    ['at 10 to 4', 'time? At 3:50 / From 10 to 4'],
    ['tomorrow at 3 or 4', 'time? at 3 / 4'],
    ['tomorrow at 3, sorry, 4', 'Wed 13 Jan 16:00'],
  ])('%s', (message, expected) => {
    expect(outcome(message)).toBe(expected);
  });
});
