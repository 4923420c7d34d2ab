// An item's own city, which decides whose weather it gets.
import { cityInPlace } from '../places/find.ts';
import type { Viewer } from '../schemas/account.ts';
import type { Item } from '../schemas/item.ts';
import type { City } from '../schemas/schedule.ts';

export const inCity = (city: City | null): Pick<Item, 'city' | 'lat' | 'lon'> => ({
  city: city?.label ?? null,
  lat: city?.lat ?? null,
  lon: city?.lon ?? null,
});

export function cityOfPlace(locationText: string | null, { homeLat, homeLon }: Viewer): City | null {
  const home = homeLat === null || homeLon === null ? null : { lat: homeLat, lon: homeLon };
  return locationText ? cityInPlace(locationText, home) : null;
}
