// The search behind the time zone setting. Phones have no list of zones to search by themselves.
import { searchCities, zoneOfPlace } from '../_shared/places/find.ts';
import { foldName } from '../_shared/places/fold.ts';
import { allAreas } from '../_shared/places/gazetteer.ts';
import type { ZoneMatch } from '../_shared/schemas/schedule.ts';
import { toLocal } from '../_shared/time/zone.ts';

const MOST_MATCHES = 30;

/** Finds zones by a city in them, by their country or region, or by their own name. */
export function searchZones(query: string, now: number): ZoneMatch[] {
  const typed = foldName(query);
  if (!typed) return [];
  const areas = allAreas().sort((one, other) => other.population - one.population);
  const mainZone = zoneOfPlace(query);
  const regions = areas.filter(({ names }) => names.some((name) => name.startsWith(typed)));
  const zones = new Set([
    'UTC',
    ...areas.map(({ timeZone }) => timeZone),
    ...Intl.supportedValuesOf('timeZone'),
  ]);

  const placeByZone = new Map<string, string | null>();
  const offer = (timeZone: string, place: string | null = null) => {
    if (!placeByZone.has(timeZone)) placeByZone.set(timeZone, place);
  };
  const cities = searchCities(query);
  if (mainZone && mainZone !== cities[0]?.timeZone) offer(mainZone);
  for (const { timeZone, label } of cities) offer(timeZone, label);
  for (const { timeZone } of regions) offer(timeZone);
  for (const timeZone of zones) if (` ${foldName(timeZone)}`.includes(` ${typed}`)) offer(timeZone);

  return [...placeByZone]
    .slice(0, MOST_MATCHES)
    .map(([timeZone, place]) => ({ timeZone, place, local: toLocal(now, timeZone) }));
}
