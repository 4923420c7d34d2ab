import { z } from 'zod';
import { LIMITS } from './limits.ts';
import type { Instant, LocalDateTime, LocalTime } from './time.ts';

export const itemKind = z.enum(['event', 'reminder']);
export const category = z.enum(['lesson', 'appointment', 'event', 'other']);
export const weatherRule = z.enum(['rain', 'snow', 'below_temp', 'above_temp', 'any_summary']);

export const title = z
  .string()
  .trim()
  .min(1, 'Give it a title.')
  .max(LIMITS.titleLength, `A title holds up to ${LIMITS.titleLength} characters.`);
export const locationText = z
  .string()
  .trim()
  .min(1)
  .max(LIMITS.locationLength, `A place holds up to ${LIMITS.locationLength} characters.`);
export const durationMin = z.int('An event lasts from 1 minute to 31 days.').min(1).max(LIMITS.durationMin);
export const leadMin = z.int('A lead time is from 1 minute to 24 hours.').min(1).max(LIMITS.leadMin);
export const thresholdC = z.number('A temperature is between -90 °C and 60 °C.').min(-90).max(60);

export type ItemKind = z.infer<typeof itemKind>;
export type Category = z.infer<typeof category>;
export type WeatherRule = z.infer<typeof weatherRule>;

export interface OccurrenceException {
  originalStart: Instant;
  action: 'skip' | 'moved';
  newStart: Instant | null;
}

/** All that decides when an item happens. */
export interface Series {
  startAt: Instant;
  timeZone: string;
  /** An RFC 5545 rule without its "RRULE:" prefix, or null for a one-time item. */
  rrule: string | null;
  /** No occurrence has its original start after this. Set on every series that ends. */
  until: Instant | null;
  exceptions: OccurrenceException[];
}

export interface Condition {
  id: string;
  rule: WeatherRule;
  offsetMin: number;
  /** In °C. */
  threshold: number | null;
  /** True for "check the weather"; false for "warn me if…", which alerts only when the rule holds. */
  alwaysAlert: boolean;
  lastRunAt: Instant | null;
  lastResult: string | null;
}

export type InviteState = 'pending' | 'accepted' | 'declined' | 'cancelled';

export interface Invite {
  id: string;
  toId: string;
  displayName: string;
  state: InviteState;
}

/** How long before an occurrence a reminder rings. With a `time`, it rings at that time of the day so found. */
export interface Lead {
  /** Negative for after. */
  leadMin: number;
  time?: LocalTime;
}

/** The plan that a reminder was set before. */
export interface Anchor extends Lead {
  planId: string;
}

/** An item with the rows that hang from it: the unit that is loaded, changed, saved and undone. */
export interface Item extends Series {
  id: string;
  /** Shared by items that are one plan to the user: the rules of one message, or a split series. */
  planId: string;
  ownerId: string;
  kind: ItemKind;
  category: Category;
  title: string;
  durationMin: number | null;
  locationText: string | null;
  /** The listed city that lat and lon belong to. */
  city: string | null;
  lat: number | null;
  lon: number | null;
  status: 'active' | 'cancelled';
  version: number;
  anchor: Anchor | null;
  conditions: Condition[];
  invites: Invite[];
}

/** One occurrence as a user sees it: in the agenda, in an answer or in Item detail. */
export interface Entry {
  itemId: string;
  title: string;
  kind: ItemKind;
  start: Instant;
  /** Names the occurrence, also after it has moved. */
  originalStart: Instant;
  /** The start in the viewer's account zone, so that the app never converts zones. */
  local: LocalDateTime;
  /** The start in the item's own zone, when that clock reads differently. */
  elsewhere: { local: LocalDateTime; timeZone: string } | null;
  /** On a moved occurrence, its original start on the item's own clock. */
  movedFrom?: LocalDateTime;
  durationMin: number | null;
  locationText: string | null;
  repeats: boolean;
  shared: boolean;
  hasCondition: boolean;
}
