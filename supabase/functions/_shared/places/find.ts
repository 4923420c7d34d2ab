// Finds cities in the bundled list, from names as people type them.
import type { City } from '../schemas/schedule.ts';
import { foldName } from './fold.ts';
import { allAreas, townsLike, type Area, type Town } from './gazetteer.ts';

/** A city this many times larger than every namesake is the one that people mean. */
const DOMINANCE = 12;
const MOST_CHOICES = 6;
const MOST_SEARCH_RESULTS = 12;
const WELL_KNOWN_POPULATION = 250_000;
const DAY_TRIP_KM = 400;
const KM_PER_DEGREE = 111;
const LANDMARK = / (?:airport|(?:train |bus )?station|(?:city |town )?cent(?:re|er)|office)$/;

export interface Coordinates {
  lat: number;
  lon: number;
}

/**
 * One city is settled, several need a question, and none is unknown. With the user's zone, a namesake
 * in that zone is never passed over for a larger one abroad, and smaller ones abroad do not count.
 */
export function findCities(text: string, homeZone?: string): City[] {
  const typed = foldName(text);
  const towns = townsNamed(typed);
  const chosen = towns.find(({ city }) => foldName(city.label) === typed);
  if (chosen) return [chosen.city];

  const local = towns.filter(({ area }) => area.timeZone === homeZone);
  const meant = dominant(local.length > 0 ? local : towns);
  if (meant && meant === towns[0]) return [meant.city];
  return [...new Set([...local, ...towns])].slice(0, MOST_CHOICES).map(({ city }) => city);
}

/** For a picker: exact matches, then the largest cities that begin with the two or more letters typed. */
export function searchCities(prefix: string): City[] {
  const typed = foldName(prefix);
  const begun = townsLike(typed, (name) => name.startsWith(typed) || typed.startsWith(`${name} `)).filter(
    ({ spelling, area }) =>
      [foldName(area.label), ...area.names].some((place) => `${spelling} ${place}`.startsWith(typed)),
  );
  const towns = distinct([...townsNamed(typed), ...largestFirst(begun)]);
  return towns.slice(0, MOST_SEARCH_RESULTS).map(({ city }) => city);
}

/**
 * The city that ends a place such as "Town Hall, Leeds". Many ordinary words name a town somewhere,
 * so it must be near home, well known, or given with its region.
 */
export function cityInPlace(locationText: string, near: Coordinates | null): City | null {
  const parts = locationText.split(/,|\bin\s/i);
  for (let first = 0; first < parts.length; first++) {
    const name = foldName(parts.slice(first).join(' ')).replace(LANDMARK, '');
    const towns = townsNamed(name);
    const nearby = near && dominant(towns.filter(({ city }) => distanceKm(city, near) <= DAY_TRIP_KM));
    if (nearby) return nearby.city;
    const meant = dominant(towns);
    const hasRegion = meant?.spelling !== name;
    if (meant && (hasRegion || meant.population >= WELL_KNOWN_POPULATION)) return meant.city;
  }
  return null;
}

/** The zone of "Tokyo time", "UK time" or "Texas time", unless the name spans several. */
export function zoneOfPlace(name: string): string | null {
  const folded = foldName(name);
  const towns = townsNamed(folded).map(({ city, population }) => ({ timeZone: city.timeZone, population }));
  const areas = allAreas().filter(({ names }) => names.includes(folded));
  const people = new Map<string, number>();
  for (const { timeZone, population } of [...towns, ...areas]) {
    people.set(timeZone, (people.get(timeZone) ?? 0) + population);
  }
  const zones = [...people].map(([timeZone, population]) => ({ timeZone, population }));
  return dominant(largestFirst(zones))?.timeZone ?? null;
}

/** Reads "portland", "portland maine" and "portland me usa". The longest name that fits wins. */
function townsNamed(folded: string): Town[] {
  const words = folded.split(' ');
  for (let count = words.length; count > 0; count--) {
    const rest = words.slice(count).join(' ');
    const name = words.slice(0, count).join(' ');
    const namesakes = townsLike(name, (spelling) => spelling === name);
    const towns = namesakes.filter(({ area }) => !rest || namesArea(rest, area));
    if (towns.length > 0) return distinct(largestFirst(towns));
  }
  return [];
}

function namesArea(text: string, area: Area): boolean {
  const names = [...area.names, ...area.codes];
  return names.some((first) => text === first || names.some((second) => text === `${first} ${second}`));
}

const largestFirst = <Place extends { population: number }>(places: Place[]): Place[] =>
  places.toSorted((a, b) => b.population - a.population);

/** Towns with one label could never be told apart by an answer, so the first stands for them all. */
function distinct(towns: Town[]): Town[] {
  const byLabel = new Map<string, Town>();
  for (const town of towns) {
    const label = foldName(town.city.label);
    if (!byLabel.has(label)) byLabel.set(label, town);
  }
  return [...byLabel.values()];
}

function dominant<Place extends { population: number }>([first, second]: Place[]): Place | undefined {
  return first && (!second || first.population >= DOMINANCE * second.population) ? first : undefined;
}

/** On a flat map, which is close enough over a few hundred kilometres. */
function distanceKm(a: Coordinates, b: Coordinates): number {
  const eastward = (a.lon - b.lon) * Math.cos((a.lat * Math.PI) / 180);
  return Math.hypot(a.lat - b.lat, eastward) * KM_PER_DEGREE;
}
