// Finds cities in the bundled list, from names as people type them.
import type { City } from '../schemas/schedule.ts';
import { foldName, gazetteer, toCity, type Area, type Town } from './gazetteer.ts';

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
  const towns = townsNamed(foldName(text));
  const local = towns.filter(({ area }) => area.timeZone === homeZone);
  const meant = dominant(local.length > 0 ? local : towns);
  if (meant && meant === towns[0]) return [toCity(meant)];
  return [...new Set([...local, ...towns])].slice(0, MOST_CHOICES).map(toCity);
}

/** For a picker: exact matches, then the largest cities that begin with what was typed. */
export function searchCities(prefix: string): City[] {
  const typed = foldName(prefix);
  if (!typed) return [];
  const begun = [...gazetteer().towns].flatMap(([name, towns]) => {
    if (name.startsWith(typed)) return towns;
    if (!typed.startsWith(`${name} `)) return [];
    return towns.filter(({ area }) =>
      [foldName(area.label), ...area.names].some((place) => `${name} ${place}`.startsWith(typed)),
    );
  });
  return [...new Set([...townsNamed(typed), ...largestFirst(begun)])]
    .slice(0, MOST_SEARCH_RESULTS)
    .map(toCity);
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
    const nearby = near && dominant(towns.filter((town) => distanceKm(town, near) <= DAY_TRIP_KM));
    if (nearby) return toCity(nearby);
    const meant = dominant(towns);
    const hasRegion = !gazetteer().towns.has(name);
    if (meant && (hasRegion || meant.population >= WELL_KNOWN_POPULATION)) return toCity(meant);
  }
  return null;
}

/** The zone of "Tokyo time", "UK time" or "Texas time", unless the name spans several. */
export function zoneOfPlace(name: string): string | null {
  const folded = foldName(name);
  const inArea = gazetteer().areas.flatMap((area) => (area.names.includes(folded) ? area.towns : []));
  const people = new Map<string, number>();
  for (const { area, population } of [...townsNamed(folded), ...inArea]) {
    people.set(area.timeZone, (people.get(area.timeZone) ?? 0) + population);
  }
  const zones = [...people].map(([timeZone, population]) => ({ timeZone, population }));
  return dominant(zones.sort((a, b) => b.population - a.population))?.timeZone ?? null;
}

/** Reads "portland", "portland maine" and "portland me usa". The longest name that fits wins. */
function townsNamed(folded: string): Town[] {
  const words = folded.split(' ');
  for (let count = words.length; count > 0; count--) {
    const rest = words.slice(count).join(' ');
    const namesakes = gazetteer().towns.get(words.slice(0, count).join(' ')) ?? [];
    const towns = namesakes.filter(({ area }) => !rest || namesArea(rest, area));
    if (towns.length > 0) return largestFirst(towns);
  }
  return [];
}

function namesArea(text: string, area: Area): boolean {
  const names = [...area.names, ...area.codes];
  return names.some((first) => text === first || names.some((second) => text === `${first} ${second}`));
}

/** Towns with one label could never be told apart by an answer, so the largest stands for them all. */
function largestFirst(towns: Town[]): Town[] {
  const byLabel = new Map<string, Town>();
  for (const town of towns.toSorted((a, b) => b.population - a.population)) {
    const label = foldName(toCity(town).label);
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
