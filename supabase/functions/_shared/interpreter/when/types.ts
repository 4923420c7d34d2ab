import type { DateRange, LocalDate, LocalDateTime, LocalTime } from '../../schemas/time.ts';
import type { ItemKind, Series } from '../../schemas/item.ts';
import type { Schedule, ToolArguments } from '../../schemas/tools.ts';
import type { Ask, Details, Timing } from '../spans/values.ts';

/** Whose message it is, and when. Times are epoch milliseconds. */
export interface Setting {
  /** Decides what is past. */
  now: number;
  /** Anchors "tomorrow" and "in 20 minutes". */
  typedAt: number;
  timeZone: string;
  clock24: boolean;
}

/** What is being planned. */
export interface Subject {
  /** The title and any other words that may hint at the hour: "dinner", "wake me". */
  text: string;
  alarm: boolean;
  kind?: ItemKind;
  /** Remembered facts, which order the chips of "What time?". */
  facts: string[];
}

/** All that a message says about time. "Mondays at 5 and Thursdays at 6" has two timings; most have one. */
export interface When extends Details {
  timings: Timing[];
}

export type Resolved<Value> = { value: Value; ask?: undefined } | { value?: undefined; ask: Ask };

export interface Plan {
  schedules: Schedule[];
  timeZone?: string;
}

export type Period = Pick<ToolArguments<'list_upcoming'>, 'from' | 'to' | 'days' | 'hours'>;

/** Which occurrences some words name, in the account's zone. An empty list narrows nothing. */
export interface Selection {
  /** One entry for each named day or period. */
  ranges: DateRange[];
  /** Both readings of a bare hour. */
  times: LocalTime[];
  hours?: { from: LocalTime; to: LocalTime };
  /** "On Mondays". Monday is 0. */
  weekdays: number[];
  /** "From next week", "after June 12": the first day of an open end. */
  onwards?: LocalDate;
}

/** The item that a change starts from. */
export interface Present {
  series: Series;
  /** The occurrence in question, or else the next one, on the clock of the item's zone. */
  start: LocalDateTime;
}

export interface Move extends Pick<
  ToolArguments<'update_item'>,
  'date' | 'time' | 'shiftMin' | 'durationMin' | 'timeZone' | 'schedules' | 'until'
> {
  /** "From next week": the day on which the change begins. */
  onwards?: LocalDate;
}
