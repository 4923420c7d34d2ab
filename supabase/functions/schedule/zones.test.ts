import { expect, test } from 'vitest';
import { searchZones } from './zones.ts';

const NOW = Date.parse('2027-01-12T10:00Z');

test.each([
  ['toky', 'Asia/Tokyo', '2027-01-12T19:00'],
  ['  SAN francisco', 'America/Los_Angeles', '2027-01-12T02:00'],
  ['São Paulo', 'America/Sao_Paulo', '2027-01-12T07:00'],
  ['india', 'Asia/Kolkata', '2027-01-12T15:30'],
  ['America/New_York', 'America/New_York', '2027-01-12T05:00'],
  ['Lord Howe', 'Australia/Lord_Howe', '2027-01-12T21:00'],
  ['utc', 'UTC', '2027-01-12T10:00'],
])('"%s" finds %s first', (query, timeZone, local) => {
  expect(searchZones(query, NOW)[0]).toMatchObject({ timeZone, local });
});

test('a country with several zones offers each of them once', () => {
  const zones = searchZones('Canada', NOW).map(({ timeZone }) => timeZone);
  expect(zones).toEqual(expect.arrayContaining(['America/Toronto', 'America/Vancouver']));
  expect(new Set(zones).size).toBe(zones.length);
});

test.each(['zzzz', '/', '🌍'])('"%s" finds nothing', (query) => {
  expect(searchZones(query, NOW)).toEqual([]);
});
