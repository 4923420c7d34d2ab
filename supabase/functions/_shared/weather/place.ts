// Where an item's weather is checked: in its own city, else at its owner's home.
import type { Coordinates } from '../places/find.ts';
import type { Profile } from '../schemas/account.ts';
import type { Item } from '../schemas/item.ts';

export type Home = Pick<Profile, 'homeCity' | 'homeLat' | 'homeLon'>;
export type WeatherPlace = Coordinates & { name: string };

/** A participant is never told where the owner lives. */
export function weatherPlace(
  item: Pick<Item, 'city' | 'lat' | 'lon'>,
  ownersHome: Home | null,
  forOwner: boolean,
): WeatherPlace | null {
  if (item.lat !== null && item.lon !== null) {
    return { lat: item.lat, lon: item.lon, name: shortName(item.city) ?? 'At the venue' };
  }
  if (!ownersHome || ownersHome.homeLat === null || ownersHome.homeLon === null) return null;
  const name = forOwner ? (shortName(ownersHome.homeCity) ?? 'Near home') : 'Near the host';
  return { lat: ownersHome.homeLat, lon: ownersHome.homeLon, name };
}

/** As far as a user's own request can know it: another owner's home is private. */
export function placeKnownTo(viewer: Profile, item: Item): WeatherPlace | null {
  const owns = item.ownerId === viewer.id;
  return weatherPlace(item, owns ? viewer : null, owns);
}

const shortName = (label: string | null): string | undefined => label?.split(',')[0];
