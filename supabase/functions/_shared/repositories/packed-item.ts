// Items leave the database as arrays, which more than halves the reply for a full calendar.
// The view private.packed_items writes what this file reads.
import type { Anchor, Condition, Invite, Item } from '../schemas/item.ts';
import type { Instant } from '../schemas/time.ts';
import { isoOf } from '../time/zone.ts';

/** Bare times are epoch milliseconds. */
export type PackedItem = [
  id: string,
  planId: string,
  ownerId: string,
  kind: Item['kind'],
  category: Item['category'],
  title: string,
  startAt: number,
  durationMin: number | null,
  timeZone: string,
  rrule: string | null,
  until: number | null,
  locationText: string | null,
  city: string | null,
  lat: number | null,
  lon: number | null,
  status: Item['status'],
  version: number,
  anchor: Anchor | null,
  exceptions: [originalStart: number, newStart: number | null][] | null,
  conditions: Condition[] | null,
  invites: Invite[] | null,
];

const isoOrNull = (at: number | null): Instant | null => (at === null ? null : isoOf(at));

export function unpackItem(packed: PackedItem): Item {
  const [id, planId, ownerId, kind, category, title, ...afterTitle] = packed;
  const [startAt, durationMin, timeZone, rrule, until, ...afterTimes] = afterTitle;
  const [locationText, city, lat, lon, status, version, anchor, exceptions, conditions, invites] = afterTimes;
  return {
    id,
    planId,
    ownerId,
    kind,
    category,
    title,
    startAt: isoOf(startAt),
    durationMin,
    timeZone,
    rrule,
    until: isoOrNull(until),
    locationText,
    city,
    lat,
    lon,
    status,
    version,
    anchor,
    exceptions: (exceptions ?? []).map(([originalStart, newStart]) => ({
      originalStart: isoOf(originalStart),
      action: newStart === null ? 'skip' : 'moved',
      newStart: isoOrNull(newStart),
    })),
    conditions: conditions ?? [],
    invites: invites ?? [],
  };
}
