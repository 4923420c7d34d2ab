import { expect, test } from 'vitest';
import { formatDayTime, formatMinutes, formatTime, ordinal } from './format.ts';

test('midnight and noon are both 12 on a 12-hour clock', () => {
  expect(formatTime('00:05', false)).toBe('12:05 AM');
  expect(formatTime('12:00', false)).toBe('12:00 PM');
});

test('a date shows its year only in another year', () => {
  const style = { clock24: true, today: '2027-01-12' };
  expect(formatDayTime('2027-12-31T23:30', style)).toBe('Fri 31 Dec at 23:30');
  expect(formatDayTime('2028-02-29T07:00', style)).toBe('Tue 29 Feb 2028 at 07:00');
});

test('lengths and ordinals', () => {
  expect([1, 90, 2880].map(formatMinutes)).toEqual(['1 minute', '1 hour 30 minutes', '2 days']);
  expect([1, 2, 3, 11, 13, 20, 22, 111].map(ordinal).join(' ')).toBe('1st 2nd 3rd 11th 13th 20th 22nd 111th');
});
