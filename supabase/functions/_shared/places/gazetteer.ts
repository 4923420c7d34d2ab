// Reads the bundled city list, which dev/build-cities.ts writes. Towns are kept as text, on one page for
// each two first letters, so the list costs next to nothing to load and a lookup unpacks a single page.
import type { City } from '../schemas/schedule.ts';
import list from './cities.json' with { type: 'json' };
import { foldName } from './fold.ts';
import { COUNTRY_ALIASES, REGIONS } from './names.ts';

/** The part of a country, or of one of its regions, that lies in one time zone. */
export interface Area {
  /** "Maine, United States". */
  label: string;
  timeZone: string;
  /** Of its listed towns. */
  population: number;
  /** Folded names of the region and the country. */
  names: string[];
  /** Folded abbreviations, which mean the area only after a city's name. */
  codes: string[];
}

export interface Town {
  /** The folded name or alias under which it was found. */
  spelling: string;
  city: City;
  population: number;
  area: Area;
}

const pages: Record<string, string> = list.pages;
const unpackedAreas: Area[] = [];

/** The towns whose spelling has the first two letters of `folded` and passes the test. */
export function townsLike(folded: string, fits: (spelling: string) => boolean): Town[] {
  const rows = pages[folded.slice(0, 2)]?.split(';') ?? [];
  return rows.filter((row) => fits(row.slice(0, row.indexOf('|')))).map(readTown);
}

export const allAreas = (): Area[] => list.areas.map((_, index) => areaAt(index));

const areaAt = (index: number): Area => (unpackedAreas[index] ??= readArea(list.areas[index] ?? ''));

function readTown(row: string): Town {
  const [spelling = '', name = '', lat, lon, thousands, areaIndex] = row.split('|');
  const area = areaAt(Number(areaIndex));
  const city = {
    label: `${name}, ${area.label}`,
    name,
    lat: Number(lat),
    lon: Number(lon),
    timeZone: area.timeZone,
  };
  return { spelling, city, population: Number(thousands) * 1000, area };
}

function readArea(row: string): Area {
  const [countryCode = '', country = '', regionCode = '', timeZone = '', thousands] = row.split('|');
  const [region, ...abbreviations] = REGIONS[countryCode]?.[regionCode]?.split('|') ?? [];
  const names = region ? [region, country] : [country];
  return {
    label: names.join(', '),
    timeZone,
    population: Number(thousands) * 1000,
    names: [...names, ...(COUNTRY_ALIASES[countryCode] ?? [])].map(foldName),
    codes: [countryCode, regionCode, ...abbreviations].filter(Boolean).map((code) => code.toLowerCase()),
  };
}
