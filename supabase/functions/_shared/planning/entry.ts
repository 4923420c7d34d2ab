import type { Occurrence } from '../recurrence/expand.ts';
import type { Viewer } from '../schemas/account.ts';
import type { Entry, Item } from '../schemas/item.ts';
import { isoOf, toLocal } from '../time/zone.ts';

export const isShared = (item: Item, viewer: Pick<Viewer, 'id'>): boolean =>
  item.ownerId !== viewer.id || item.invites.some((invite) => invite.state === 'accepted');

export function toEntry(item: Item, occurrence: Occurrence, viewer: Pick<Viewer, 'id' | 'timeZone'>): Entry {
  const local = toLocal(occurrence.start, viewer.timeZone);
  const ownLocal = item.timeZone === viewer.timeZone ? local : toLocal(occurrence.start, item.timeZone);
  const hasMoved = occurrence.start !== occurrence.originalStart;
  return {
    itemId: item.id,
    title: item.title,
    kind: item.kind,
    start: isoOf(occurrence.start),
    originalStart: isoOf(occurrence.originalStart),
    local,
    ...(hasMoved && { movedFrom: toLocal(occurrence.originalStart, item.timeZone) }),
    elsewhere: ownLocal === local ? null : { local: ownLocal, timeZone: item.timeZone },
    durationMin: item.durationMin,
    locationText: item.locationText,
    repeats: item.rrule !== null,
    shared: isShared(item, viewer),
    hasCondition: item.conditions.length > 0,
  };
}
