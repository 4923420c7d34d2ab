// A weekly lesson as the server describes it, opened on its third date.
import type { Entry, Item, ItemDetail } from '../../shared';

export const itemId = '00000000-0000-4000-8000-000000000001';
export const otherId = '00000000-0000-4000-8000-000000000002';
export const occurrence = '2027-01-19T17:00:00.000Z';

export const item: Item = {
  id: itemId,
  planId: itemId,
  ownerId: otherId,
  kind: 'event',
  category: 'lesson',
  title: 'Cello',
  startAt: '2027-01-05T17:00:00.000Z',
  timeZone: 'Europe/London',
  rrule: 'FREQ=WEEKLY;BYDAY=TU',
  until: null,
  exceptions: [],
  durationMin: 45,
  locationText: 'Room 2',
  city: null,
  lat: null,
  lon: null,
  status: 'active',
  version: 3,
  anchor: null,
  conditions: [],
  invites: [],
};
export const entry: Entry = {
  itemId,
  start: occurrence,
  originalStart: occurrence,
  local: '2027-01-19T17:00',
  title: item.title,
  kind: item.kind,
  elsewhere: null,
  durationMin: item.durationMin,
  locationText: item.locationText,
  repeats: true,
  shared: false,
  hasCondition: false,
};
export const series: ItemDetail = {
  item,
  ownerName: 'Ada',
  readOnly: false,
  scheduleText: 'Every Tuesday at 5:00 PM',
  notes: [],
  span: { first: '2027-01-05T17:00', lastDay: null },
  selected: entry,
  upcoming: [entry],
  skipped: [],
  conditions: [],
  related: [],
};
