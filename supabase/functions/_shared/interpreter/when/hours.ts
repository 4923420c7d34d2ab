// The reading rules for times of day. Minutes count from midnight, and pass 1,440 in the night that ends a day.
import { formatTime } from '../../time/format.ts';
import { timeAtMinute } from '../../time/local.ts';
import { inDayPart, inHours } from '../spans/day-parts.ts';
import type { Clock, DayPart, TimeOfDay } from '../spans/values.ts';
import { ask } from './ask.ts';
import { cuesIn } from './cues.ts';

const NOON = 720;
export const DAY_MIN = 1440;

export interface Start {
  minute: number;
  durationMin?: number;
}

/** All that can decide between morning and evening. */
export interface Hints {
  clock24: boolean;
  dayParts?: DayPart[];
  subject?: string;
  alarm?: boolean;
  /** The present time of an item that is being moved. */
  near?: number;
  /** The time now, for a one-time plan that is for today (`stated`) or names no day. */
  today?: { minute: number; stated: boolean };
}

export const minuteOf = ({ hour, minute }: Clock): number => hour * 60 + minute;
export const isBare = (clock: Clock): boolean => clock.notation === 'bare';
export const clockAt = (minute: number): Clock => ({
  hour: Math.floor(minute / 60),
  minute: minute % 60,
  notation: '12h',
});

const morningOf = (clock: Clock) => minuteOf(clock) % NOON;

export const readingsOf = (clock: Clock): number[] =>
  isBare(clock) ? [morningOf(clock), morningOf(clock) + NOON] : [minuteOf(clock)];

/** "10:00" would read back as a bare hour, so it keeps its AM. */
function choicesFor(morning: number, clock24: boolean): string[] {
  const isPlain = morning >= 60 && morning < 600;
  return [morning, morning + NOON].map((minute) => formatTime(timeAtMinute(minute), clock24 && isPlain));
}

function askWhichHalf(clock: Clock, { clock24 }: Hints): never {
  const chips = choicesFor(morningOf(clock), clock24);
  return ask('meridiem', `Is that ${chips.join(' or ')}?`, chips);
}

/** The reading that all who have one agree on. */
function agreed(readings: (Clock | null)[]): number | undefined {
  const minutes = new Set(readings.flatMap((reading) => (reading ? [minuteOf(reading)] : [])));
  return minutes.size === 1 ? Math.min(...minutes) : undefined;
}

const byDayPart = (clock: Clock, { dayParts = [] }: Hints) =>
  agreed(dayParts.map((part) => inDayPart(clock, part)));

function byCue(clock: Clock, { subject = '' }: Hints): number | undefined {
  const minute = agreed(cuesIn(subject).map((hours) => inHours(clock, hours)));
  // "Night feed on Monday at 3" is on Monday, where "Monday night at 3" is not.
  return minute !== undefined && minute >= DAY_MIN + 60 ? minute - DAY_MIN : minute;
}

export function nearestReading(clock: Clock, near: number): number | undefined {
  const morning = morningOf(clock);
  const lean = Math.abs(morning - near) - Math.abs(morning + NOON - near);
  if (lean === 0) return undefined;
  // Nobody moves a 9:30 appointment "to 4" and means the night.
  if (morning < 6 * 60 && near - morning > 3 * 60) return morning + NOON;
  return lean < 0 ? morning : morning + NOON;
}

function onlyReadingAhead(clock: Clock, { today, alarm }: Hints): number | undefined {
  const applies = today && (today.stated || (clock.hour >= 6 && clock.hour <= 8 && !alarm));
  const morning = morningOf(clock);
  return applies && morning <= today.minute && morning + NOON > today.minute ? morning + NOON : undefined;
}

function usualReading(clock: Clock, { today, alarm }: Hints): number | undefined {
  const morning = morningOf(clock);
  if (clock.hour === 12) return morning + NOON;
  if (clock.hour <= 8) return clock.hour <= 5 && !alarm ? morning + NOON : undefined;
  const onlyEveningIsAhead = today && morning <= today.minute && morning + NOON > today.minute;
  return onlyEveningIsAhead ? undefined : morning;
}

/** "Tonight at 1am" is after midnight. "Tomorrow morning at 10pm" contradicts itself. */
function asWritten(clock: Clock, hints: Hints): number {
  const [part, other] = hints.dayParts ?? [];
  if (!part || other) return minuteOf(clock);
  const within = inDayPart(clock, part);
  const otherHalfFits =
    !within && clock.notation === '12h' && inDayPart({ ...clock, notation: 'bare' }, part);
  if (otherHalfFits && clock.hour % 12 !== 0 && !(part === 'night' && clock.hour > 12))
    askWhichHalf(clock, hints);
  return minuteOf(within ?? clock);
}

export function readHour(clock: Clock, hints: Hints): number {
  if (!isBare(clock)) return asWritten(clock, hints);
  const stated = byDayPart(clock, hints);
  if (hints.near !== undefined)
    return stated ?? nearestReading(clock, hints.near) ?? askWhichHalf(clock, hints);
  return (
    stated ??
    byCue(clock, hints) ??
    onlyReadingAhead(clock, hints) ??
    usualReading(clock, hints) ??
    askWhichHalf(clock, hints)
  );
}

/** The minutes until a clock next shows that time. */
export const minutesUntil = (end: Clock, start: number): number =>
  Math.min(...readingsOf(end).map((minute) => (minute - start + 2 * DAY_MIN) % DAY_MIN || DAY_MIN));

/** "3-4:30pm" takes its half of the day from its end, and "8 to 4" is a working day. */
function startOfRange(start: Clock, end: Clock, hints: Hints): number {
  if (!isBare(start)) return readHour(start, hints);
  const morning = morningOf(start);
  if (end.notation === '24h' && end.hour > 12 && start.hour >= 7) return minuteOf(start);
  if (!isBare(end))
    return minutesUntil(end, morning) < minutesUntil(end, morning + NOON) ? morning : morning + NOON;
  const crossesNoon = start.hour >= 6 && start.hour < 12 && morningOf(end) <= morning;
  if (!crossesNoon || hints.near !== undefined) return readHour(start, hints);
  return byDayPart(start, hints) ?? byCue(start, hints) ?? morning;
}

/** A list runs through the day: in "8, 12 and 6" noon comes where the numbers fall. */
function settleList(clocks: Clock[], hints: Hints): Clock[] {
  const { dayParts = [] } = hints;
  if (dayParts.length === clocks.length)
    return clocks.map((clock, index) => inDayPart(clock, dayParts[index] ?? 'later') ?? clock);
  if (dayParts.length === 1) return clocks.map((clock) => inDayPart(clock, dayParts[0] ?? 'later') ?? clock);
  if (clocks.some(({ notation }) => notation === '24h'))
    return clocks.map((clock) => ({ ...clock, notation: '24h' }));

  const faces = clocks.map(morningOf);
  const noon = faces.findIndex((face, index) => face <= (faces[index - 1] ?? -1));
  const leader = clocks.find((clock) => !isBare(clock)) ?? (clocks[0] as Clock);
  const isAfternoon = (index: number) => (noon > 0 ? index >= noon : readHour(leader, hints) >= NOON);
  return clocks.map((clock, index) =>
    isBare(clock) ? clockAt(morningOf(clock) + (isAfternoon(index) ? NOON : 0)) : clock,
  );
}

export function readTimes(times: TimeOfDay[], hints: Hints): Start[] {
  const { dayParts = [] } = hints;
  // "Morning and evening at 8"
  const all = times.length === 1 && dayParts.length > 1 ? dayParts.flatMap(() => times) : times;
  const isList = all.length > 1 && all.every(({ end }) => !end);
  if (isList) {
    const clocks = settleList(
      all.map(({ start }) => start),
      hints,
    );
    const minutes = clocks.map((clock) => readHour(clock, { ...hints, dayParts: [] }));
    if (new Set(minutes).size < dayParts.length) ask('time', 'At what times?');
    return [...new Set(minutes)].map((minute) => ({ minute }));
  }
  return all.map(({ start, end }) => {
    if (!end) return { minute: readHour(start, hints) };
    const minute = startOfRange(start, end, hints);
    return { minute, durationMin: minutesUntil(end, minute) };
  });
}
