// The bundled city list, indexed by name. The file holds a few hundred long strings, which cost next to
// nothing to load; they are unpacked only when a request first looks a place up.
import type { City } from '../schemas/schedule.ts';
import list from './cities.json' with { type: 'json' };
import { CITY_ALIASES, COUNTRY_ALIASES, REGIONS } from './names.ts';

/** The part of a country, or of one of its regions, that lies in one time zone. */
export interface Area {
  /** "Maine, United States". */
  label: string;
  timeZone: string;
  /** Folded names of the region and the country. */
  names: string[];
  /** Folded abbreviations, which mean the area only after a city's name. */
  codes: string[];
  towns: Town[];
}

export interface Town {
  name: string;
  lat: number;
  lon: number;
  population: number;
  area: Area;
}

interface Gazetteer {
  areas: Area[];
  /** By folded name or alias. */
  towns: Map<string, Town[]>;
}

const PLAIN_LETTERS: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i' };
const SHORT_WORDS: Record<string, string> = { saint: 'st', fort: 'ft', mount: 'mt', the: '', and: '' };

/** One spelling for every way of typing a name: "St. John’s" and "saint johns" fold alike. */
export const foldName = (text: string): string =>
  text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\p{M}'‘’ʻ`]|(?<=\b[a-z])\./gu, '')
    .replace(/[ßæœøłđı]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/\b(?:saint|fort|mount|the|and)\b/g, (word) => SHORT_WORDS[word] ?? word)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();

export const toCity = ({ name, lat, lon, area }: Town): City => ({
  label: `${name}, ${area.label}`,
  name,
  lat,
  lon,
  timeZone: area.timeZone,
});

let unpacked: Gazetteer | undefined;

export const gazetteer = (): Gazetteer => (unpacked ??= unpack());

function unpack(): Gazetteer {
  const countries = new Intl.DisplayNames('en', { type: 'region' });
  const towns = new Map<string, Town[]>();
  const areas = Object.entries(list.areas).map(([heading, rows]) => {
    const [country = '', regionCode = '', timeZone = ''] = heading.split('|');
    const [region, ...abbreviations] = REGIONS[country]?.[regionCode]?.split('|') ?? [];
    const names = [region, countries.of(country)].filter((name) => name !== undefined);
    const area: Area = {
      label: names.join(', '),
      timeZone,
      names: [...names, ...(COUNTRY_ALIASES[country] ?? [])].map(foldName),
      codes: [country, regionCode, ...abbreviations].filter(Boolean).map(foldName),
      towns: [],
    };
    for (const row of rows.split(';')) {
      const [name = '', lat, lon, thousands] = row.split('|');
      const town = { name, lat: Number(lat), lon: Number(lon), population: Number(thousands) * 1000, area };
      area.towns.push(town);
      for (const key of spellings(name, country)) towns.set(key, [...(towns.get(key) ?? []), town]);
    }
    return area;
  });
  return { areas, towns };
}

/** The name, its aliases, "Newcastle" for Newcastle upon Tyne and "Zuerich" for Zürich. */
function spellings(name: string, country: string): Iterable<string> {
  const aliases = CITY_ALIASES[country]?.[name]?.split('|') ?? [];
  // Most names are one plain word, and sparing them the folding halves the time to unpack.
  if (aliases.length === 0 && /^[a-z]+$/i.test(name)) return [name.toLowerCase()];
  const written = new Set([
    name,
    name.replace(/[ -](?:upon|on)[ -].*/, ''),
    name.replace(/[äöü]/g, '$&e'),
    ...aliases,
  ]);
  return new Set([...written].map(foldName));
}
