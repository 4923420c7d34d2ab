import { describe, expect, test } from 'vitest';
import { outcome, read } from '../../../../../../test/support/time-grammar.ts';

describe('from now', () => {
  test.each([
    ['in twenty mins', 'Tue 12 Jan 10:20'],
    ['in an hour and a half', 'Tue 12 Jan 11:30'],
    ['in half an hr', 'Tue 12 Jan 10:30'],
    ['in 2 hrs 15 mins', 'Tue 12 Jan 12:15'],
    ['in 1h30', 'Tue 12 Jan 11:30'],
    ['in 1.5 hours', 'Tue 12 Jan 11:30'],
    ['after 10 minutes', 'Tue 12 Jan 10:10'],
    ['a couple of hours from now', 'Tue 12 Jan 12:00'],
    ['in 10 seconds', 'Tue 12 Jan 10:01'],
    ['timer for 25 minutes', 'Tue 12 Jan 10:25'],
    ['this time tomorrow', 'Wed 13 Jan 10:00'],
  ])('%s', (message, expected) => {
    expect(outcome(message)).toBe(expected);
  });
});

describe('lengths', () => {
  test.each([
    ['at 3 for 45 minutes', 'Tue 12 Jan 15:00 +45'],
    ['at 3 (2h)', 'Tue 12 Jan 15:00 +120'],
    ['a one-hour call at 3', 'Tue 12 Jan 15:00 +60'],
    ['at 3, lasting three quarters of an hour', 'Tue 12 Jan 15:00 +45'],
    ['at 3 for 9000 hours', 'length? 30 minutes / 1 hour / 2 hours'],
    ['between 1 and 3 for 45 minutes', 'time? 1:00 PM / 2:00 PM'],
  ])('%s', (message, expected) => {
    expect(outcome(message)).toBe(expected);
  });
});

test.each([
  ['ten minutes before', 'lead', 10],
  ['a day in advance', 'lead', 1440],
  ['half an hour after lunch', 'lead', -30],
  ['a reminder for 20 min before tennis', 'lead', 20],
  ['2 hrs earlier', 'shift', -120],
  ['push it back a week', 'shift', 10080],
  ['bring it forward by 30 mins', 'shift', -30],
  ['postpone it by an hour', 'shift', 60],
  ['thirty two', 'number', 32],
])('%s is a %s of %d', (message, kind, amount) => {
  expect(read(message).spans[0]).toMatchObject({ kind, amount });
});
