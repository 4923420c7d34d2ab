import type { Clock, DayPart } from './values.ts';

/** Hours of the day, the end excluded. From 24 on they are the small hours that follow it. */
export type Hours = readonly [from: number, to: number];

/** The widest that people stretch each word. */
const POSSIBLE_HOURS: Record<DayPart, Hours> = {
  am: [0, 12],
  pm: [12, 24],
  morning: [0, 12],
  lunchtime: [11, 16],
  afternoon: [12, 20],
  evening: [15, 25],
  night: [17, 29],
  later: [0, 24],
};

/** The one reading of a clock that falls within the hours, or null. */
export function inHours(clock: Clock, [from, to]: Hours): Clock | null {
  const bare = clock.notation === 'bare';
  const readings = bare ? [0, 12, 24].map((half) => (clock.hour % 12) + half) : [clock.hour, clock.hour + 24];
  const [hour, other] = readings.filter((reading) => reading >= from && reading < to);
  if (hour === undefined || other !== undefined) return null;
  return { hour, minute: clock.minute, notation: bare ? '12h' : clock.notation };
}

export const inDayPart = (clock: Clock, part: DayPart): Clock | null => inHours(clock, POSSIBLE_HOURS[part]);
