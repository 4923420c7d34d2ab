import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isoOf, isTimeZone, toInstant, toLastInstant, toLocal } from './zone.ts';

test('cached offsets agree with Intl, in any zone', () => {
  const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  const instants = fc.integer({ min: Date.UTC(1975, 0), max: Date.UTC(2060, 0) });
  const agrees = fc.property(zones, instants, (timeZone, at) => {
    const expected = new Date(at).toLocaleString('sv-SE', { timeZone }).replace(' ', 'T');
    expect(toLocal(at, timeZone)).toBe(expected.slice(0, 16));
  });
  fc.assert(agrees, { seed: 1, numRuns: 500 });
});

test('the clocks change at the exact moment', () => {
  const change = Date.parse('2027-03-14T07:00:00Z');
  expect(toLocal(change - 1, 'America/New_York')).toBe('2027-03-14T01:59');
  expect(toLocal(change, 'America/New_York')).toBe('2027-03-14T03:00');
});

test('a day begins at 01:00 where the clocks skip midnight', () => {
  expect(isoOf(toInstant('2027-09-05', 'America/Santiago'))).toBe('2027-09-05T04:00:00.000Z');
  expect(isoOf(toLastInstant('2027-09-04', 'America/Santiago'))).toBe('2027-09-05T03:59:59.999Z');
});

test.each([
  ['Asia/Kolkata', true],
  ['UTC', true],
  ['+01:00', false],
  ['Mars/Olympus', false],
  ['', false],
])('"%s" is a zone: %s', (name, expected) => expect(isTimeZone(name)).toBe(expected));
