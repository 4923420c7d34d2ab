import { expect, test } from 'vitest';
import { isTimeZone } from '../time/zone.ts';
import list from './cities.json' with { type: 'json' };
import { cityInPlace, findCities, searchCities, zoneOfPlace } from './find.ts';
import { allAreas, townsLike } from './gazetteer.ts';

const LONDON = { lat: 51.51, lon: -0.13 };
const labels = (cities) => cities.map(({ label }) => label);

test.each([
  ['  LONDON. ', 'London, England, United Kingdom'],
  ['london ontario', 'London, Ontario, Canada'],
  ['Portland, Maine', 'Portland, Maine, United States'],
  ['portland, OR, U.S.A.', 'Portland, Oregon, United States'],
  ['Cambridge UK', 'Cambridge, England, United Kingdom'],
  ['sao paulo', 'São Paulo, Brazil'],
  ['Lodz', 'Łódź, Poland'],
  ['Koeln', 'Köln, Germany'],
  ['cologne', 'Köln, Germany'],
  ['München', 'Munich, Germany'],
  ['NYC', 'New York City, New York, United States'],
  ['Washington D.C.', 'Washington, District of Columbia, United States'],
  ['saint john’s, newfoundland', "St. John's, Newfoundland, Canada"],
  ['stoke', 'Stoke-on-Trent, England, United Kingdom'],
])('"%s" is %s', (typed, label) => {
  expect(labels(findCities(typed))).toEqual([label]);
});

test("namesakes are a question, with those in the user's zone first", () => {
  const [oregon, maine] = ['Portland, Oregon, United States', 'Portland, Maine, United States'];
  expect(labels(findCities('Portland'))).toEqual([oregon, maine]);
  expect(labels(findCities('Portland', 'America/New_York'))).toEqual([maine, oregon]);
  expect(findCities('Perth', 'Europe/London')).toHaveLength(2);
  expect(labels(findCities('Manchester', 'Europe/London'))).toEqual(['Manchester, England, United Kingdom']);
});

test.each(['', '?!', 'Little Snoring', 'Paris, Peru', 'constructor'])('"%s" is unknown', (typed) => {
  expect(findCities(typed)).toEqual([]);
});

test('every label reads back as that one city, and every zone is valid', () => {
  const towns = Object.keys(list.pages).flatMap((page) => townsLike(page, () => true));
  expect(towns.length).toBeGreaterThan(10_000);
  const unsettled = towns.filter(
    ({ city }) => city.label.length > 120 || findCities(city.label).length !== 1,
  );
  expect(unsettled.map(({ city }) => city.label)).toEqual([]);
  expect(allAreas().filter(({ timeZone }) => !isTimeZone(timeZone))).toEqual([]);
});

test('a search lists exact matches first, then the largest, each once', () => {
  expect(searchCities('edin')[0].name).toBe('Edinburgh');
  expect(searchCities('bath')[0].name).toBe('Bath');
  expect(labels(searchCities('portland, mai'))).toEqual(['Portland, Maine, United States']);
  expect(labels(searchCities('new york'))).toEqual(['New York City, New York, United States']);
});

test.each([
  ['Town Hall, Leeds', 'Leeds'],
  ["grandma's in Bath", 'Bath'],
  ['Manchester airport', 'Manchester'],
  ['Lisbon', 'Lisbon'],
  ['the library, Portland, Maine', 'Portland'],
  ['Oxford Street', undefined],
  ['Victoria station', undefined],
  ['the university', undefined],
  ["Charlotte's", undefined],
  ['The Phoenix', undefined],
  ['the Wellington', undefined],
  ['The Hague', 'The Hague'],
  ['Studio 3', undefined],
])('for a Londoner, the city of "%s" is %s', (place, name) => {
  expect(cityInPlace(place, LONDON)?.name).toBe(name);
});

test.each([
  ['Tokyo', 'Asia/Tokyo'],
  ['UK', 'Europe/London'],
  ['california', 'America/Los_Angeles'],
  ['New York', 'America/New_York'],
  ['Australia', null],
  ['dinner', null],
])('%s time is %s', (name, zone) => {
  expect(zoneOfPlace(name)).toBe(zone);
});
