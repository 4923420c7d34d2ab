import type { Clock, DayPart } from './values.ts';

/** Hours of the day, the end excluded. From 24 on they are the small hours that follow it. */
export type Hours = readonly [from: number, to: number];

/** The widest that people stretch each word, what a question about it covers, and what to offer for a plan. */
export const DAY_PART_HOURS: Record<DayPart, Record<'possible' | 'asked' | 'offered', Hours>> = {
  am: { possible: [0, 12], asked: [0, 12], offered: [7, 12] },
  pm: { possible: [12, 24], asked: [12, 24], offered: [12, 22] },
  morning: { possible: [0, 12], asked: [0, 12], offered: [7, 12] },
  lunchtime: { possible: [11, 16], asked: [11.5, 14.5], offered: [12, 14] },
  afternoon: { possible: [12, 20], asked: [12, 18], offered: [13, 17] },
  evening: { possible: [15, 25], asked: [17, 24], offered: [17, 22] },
  night: { possible: [17, 29], asked: [17, 24], offered: [19, 24] },
  later: { possible: [0, 24], asked: [0, 24], offered: [7, 24] },
};

/** The one reading of a clock that falls within the hours, or null. */
export function inHours(clock: Clock, [from, to]: Hours): Clock | null {
  const bare = clock.notation === 'bare';
  const readings = bare ? [0, 12, 24].map((half) => (clock.hour % 12) + half) : [clock.hour, clock.hour + 24];
  const [hour, other] = readings.filter((reading) => reading >= from && reading < to);
  if (hour === undefined || other !== undefined) return null;
  return { hour, minute: clock.minute, notation: bare ? '12h' : clock.notation };
}

export const inDayPart = (clock: Clock, part: DayPart): Clock | null =>
  inHours(clock, DAY_PART_HOURS[part].possible);
