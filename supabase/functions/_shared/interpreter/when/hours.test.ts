import { describe, expect, test } from 'vitest';
import { outcome } from '../../../../../test/support/time-grammar.ts';

describe('a bare hour', () => {
  test.each([
    ['tomorrow at 9', 'Wed 13 Jan 09:00'],
    ['tomorrow at 12', 'Wed 13 Jan 12:00'],
    ['tomorrow at 5', 'Wed 13 Jan 17:00'],
    ['tomorrow at 7', 'meridiem? 7:00 AM / 7:00 PM'],
    ['alarm tomorrow at 4', 'meridiem? 4:00 AM / 4:00 PM'],
    ['at 7', 'Tue 12 Jan 19:00'],
    ['today at 9', 'Tue 12 Jan 21:00'],
    ['at 9', 'meridiem? 9:00 AM / 9:00 PM'],
    ['every day at 9', 'Wed 13 Jan 09:00, Thu 14 Jan, Fri 15 Jan, Sat 16 Jan…'],
  ])('%s', (message, expected) => {
    expect(outcome(message)).toBe(expected);
  });
});

describe('a bare hour, late at night', () => {
  test.each([
    ['at 9', 'Wed 13 Jan 09:00'],
    ['at 7', 'meridiem? 7:00 AM / 7:00 PM'],
    ['tonight at 2', 'Wed 13 Jan 02:00'],
  ])('%s', (message, expected) => {
    expect(outcome(message, { now: '2027-01-12T22:00' })).toBe(expected);
  });
});

describe('a cue', () => {
  test.each([
    ['dinner tomorrow at 9', 'Wed 13 Jan 21:00'],
    ['breakfast tomorrow at 7', 'Wed 13 Jan 07:00'],
    ['wake me at 5', 'Wed 13 Jan 05:00'],
    ['go to bed at 11', 'Tue 12 Jan 23:00'],
    ['tomorrow evening at 6', 'Wed 13 Jan 18:00'],
    ['book dinner tomorrow at 10', 'Wed 13 Jan 10:00'],
    ['tomorrow morning at 10pm', 'meridiem? 10:00 AM / 10:00 PM'],
  ])('%s', (message, expected) => {
    expect(outcome(message)).toBe(expected);
  });
});

describe('no time', () => {
  test.each([
    ['tomorrow morning', 'time? 8:00 AM / 9:00 AM / 10:00 AM / 11:00 AM'],
    ['this morning', 'time? 11:00 AM'],
    ['tonight', 'time? 7:00 PM / 8:00 PM / 9:00 PM / 10:00 PM'],
  ])('%s', (message, expected) => {
    expect(outcome(message)).toBe(expected);
  });
});

describe('a message that waited in the outbox overnight', () => {
  test.each([
    ['tomorrow at 3', 'Tue 12 Jan 15:00'],
    ['at 4pm', 'time? Tue 12 Jan at 4:00 PM'],
    ['in 20 minutes', 'time? Tue 12 Jan at 3:20 PM'],
  ])('%s', (message, expected) => {
    expect(outcome(message, { typedAt: '2027-01-11T15:00' })).toBe(expected);
  });
});
