// Requests to the `schedule` function, and its replies.
import { z } from 'zod';
import type { Fact, Person } from './account.ts';
import type { Condition, Entry, Item } from './item.ts';
import type { TurnReply } from './message.ts';
import { instant, localDate, type Instant, type LocalDate, type LocalDateTime } from './time.ts';
import { editCall, toolArguments } from './tools.ts';

export const scheduleRequest = z.discriminatedUnion('op', [
  z.object({ op: z.literal('calendar'), from: localDate, to: localDate }),
  z.object({ op: z.literal('detail'), itemId: z.guid(), originalStart: instant.optional() }),
  z.object({
    op: z.literal('edit'),
    /** A plan can grow by an item for each occurrence that gets details of its own. */
    calls: z.array(editCall).min(1).max(1000),
    /** The version that the user saw of each item that the calls name. */
    versions: z.record(z.guid(), z.int()),
  }),
  z.object({ op: z.literal('undo'), messageId: z.guid() }),
  z.object({ op: z.literal('memory'), args: toolArguments.save_memory }),
  z.object({ op: z.literal('invites') }),
  z.object({ op: z.literal('alerts'), hasToken: z.boolean().optional() }),
  z.object({ op: z.literal('zones'), query: z.string().trim().min(1).max(120) }),
  z.object({ op: z.literal('cities'), query: z.string().trim().min(1).max(120) }),
]);
export type ScheduleRequest = z.infer<typeof scheduleRequest>;

export interface CalendarDay {
  /** Complete, even when `entries` is cut short. */
  marks: { event: boolean; reminder: boolean; shared: boolean; condition: boolean };
  entries: Entry[];
  /** True when the day holds more. Asking for that day alone gives the rest. */
  more: boolean;
}

export interface ConditionDetail extends Condition {
  /** "Check for rain 10 minutes before". */
  text: string;
  /** In the account's zone. */
  nextCheck: LocalDateTime | null;
  /** The present forecast for the next occurrence, or why there is none. */
  outlook: string | null;
}

export interface ItemDetail {
  item: Item;
  ownerName: string;
  readOnly: boolean;
  /** "Second Monday of each month at 7:00 PM, until 30 June". */
  scheduleText: string;
  notes: string[];
  /** `item.startAt` and the day of `item.until` on the item's own clock, for the edit form. */
  span: { first: LocalDateTime; lastDay: LocalDate | null };
  /** The occurrence that was asked for, else the next, else the last. */
  selected: Entry | null;
  /** The next five. */
  upcoming: Entry[];
  /** Skipped occurrences that are still ahead, which can be restored. */
  skipped: Entry[];
  conditions: ConditionDetail[];
  /** The other active items of the same plan. */
  related: { itemId: string; version: number; scheduleText: string; ended: boolean }[];
}

/** An invite that awaits the user's answer. The items of one plan are one invite. */
export interface Invitation {
  itemId: string;
  title: string;
  host: Person;
  /** One line for each rule. */
  schedule: string[];
  /** The next occurrence. Null once the last one has begun. */
  next: Entry | null;
  locationText: string | null;
}

/** An alert for the phone to show by itself when there is no push. */
export interface LocalAlert {
  /** The same for as long as the alert stands. */
  id: string;
  itemId: string;
  originalStart: Instant;
  fireAt: Instant;
  title: string;
  body: string;
  /** A second line. While it is not `known`, the phone keeps the last answer to the same `question`. */
  weather?: { text: string; known: boolean; question: string };
}

export interface City {
  /** Tells namesakes apart: "Portland, Maine, United States". */
  label: string;
  name: string;
  lat: number;
  lon: number;
  timeZone: string;
}

export interface ZoneMatch {
  timeZone: string;
  /** The label of the city that matched, if one did. */
  place: string | null;
  /** What clocks there show now. */
  local: LocalDateTime;
}

export interface ScheduleReplies {
  /** Days with nothing on them are absent. At most 62 days, both ends included, in the account's zone. */
  calendar: { days: Record<LocalDate, CalendarDay> };
  detail: ItemDetail;
  /** The item that now carries the change, which is a new one after a split. Null once deleted. */
  edit: { itemId: string | null };
  undo: TurnReply;
  /** All of the user's facts after the change, newest first. */
  memory: { facts: Fact[] };
  /** Soonest first. */
  invites: { invites: Invitation[] };
  /** `push` says that the server pushes to this phone. `more` says that later alerts did not fit. */
  alerts: { push: boolean; alerts: LocalAlert[]; more: boolean };
  zones: { zones: ZoneMatch[] };
  cities: { cities: City[] };
}
