// Changes to what an item is, as opposed to when it happens.
import { BrollyError } from '../schemas/errors.ts';
import type { Item } from '../schemas/item.ts';
import { formatMinutes } from '../time/format.ts';
import { isOpen } from './guests.ts';
import type { Update } from './new-times.ts';
import { cityOfPlace, inCity } from './place.ts';
import type { Situation } from './step.ts';
import { named } from './words.ts';

/** A city that came from the old place goes with it, unless a weather check has nowhere else to look. */
function atPlace(item: Item, locationText: string | null, { user }: Situation): Item {
  if (locationText === item.locationText) return item;
  const city = cityOfPlace(locationText, user);
  const isNeeded = item.conditions.length > 0 && user.homeLat === null;
  const keepsCity = !city && (isNeeded || item.lat !== cityOfPlace(item.locationText, user)?.lat);
  return { ...item, locationText, ...(!keepsCity && inCity(city)) };
}

export function withDetails(item: Item, update: Update, situation: Situation): Item {
  const { title = item.title, kind = item.kind, category = item.category } = update;
  const { location = item.locationText, durationMin = item.durationMin } = update;
  if (kind === 'reminder' && item.invites.some(isOpen)) {
    throw new BrollyError('refused', `${named(item)} has guests, so it has to stay an event.`);
  }
  if (kind === 'reminder' && update.durationMin) {
    throw new BrollyError('refused', `${named(item)} is a reminder, and only events have a length.`);
  }
  const placed = atPlace(item, location, situation);
  return { ...placed, title, kind, category, durationMin: kind === 'event' ? durationMin : null };
}

export function detailChanges(before: Item, after: Item): string[] {
  const { kind, category, locationText, durationMin } = after;
  const phrases: [keyof Item, string][] = [
    ['title', `renamed from ${named(before)}`],
    ['kind', kind === 'event' ? 'now an event' : 'now a reminder'],
    ['category', `now filed under “${category}”`],
    ['locationText', locationText ? `now at ${locationText}` : 'place removed'],
    ['durationMin', durationMin ? `now lasts ${formatMinutes(durationMin)}` : 'length removed'],
  ];
  return phrases.filter(([field]) => before[field] !== after[field]).map(([, phrase]) => phrase);
}
