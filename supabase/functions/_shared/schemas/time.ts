import { z } from 'zod';
import { isTimeZone } from '../time/zone.ts';

/** A calendar day: 2027-01-12. */
export const localDate = z.iso.date();
/** A time of day: 17:00. */
export const localTime = z.iso.time({ precision: -1 });
/** What a wall clock shows, with no zone: 2027-01-12T17:00. */
export const localDateTime = z.iso.datetime({ local: true, precision: -1 }).length(16);
/** A point in time: 2027-01-12T17:00:00.000Z. Compare instants with Date.parse, never as text. */
export const instant = z.iso.datetime({ offset: true });
/** A wall-clock time, or an instant where the wall clock would be ambiguous. */
export const moment = z.union([localDateTime, instant]);
/** Whole days, both ends included. */
export const dateRange = z.object({ from: localDate, to: localDate });
export const timeZone = z.string().max(64).refine(isTimeZone, 'Unknown time zone');

export type LocalDate = z.infer<typeof localDate>;
export type LocalTime = z.infer<typeof localTime>;
export type LocalDateTime = z.infer<typeof localDateTime>;
export type Instant = z.infer<typeof instant>;
export type Moment = z.infer<typeof moment>;
export type DateRange = z.infer<typeof dateRange>;
