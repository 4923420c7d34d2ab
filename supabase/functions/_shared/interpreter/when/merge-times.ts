// Lays the times of an answer over those of a draft.
import { inDayPart } from '../spans/day-parts.ts';
import type { Clock, DayPart, Slot, TimeOfDay, Timing } from '../spans/values.ts';
import { clockAt, isBare, minuteOf, nearestReading, readingsOf } from './hours.ts';

export const saysOnlyHalf = ({ times, dayParts }: Timing): boolean =>
  !times && !!dayParts?.every((part) => part === 'am' || part === 'pm');

const allWithin = (times: TimeOfDay[] = [], parts: DayPart[] = []) =>
  times.every(({ start }) => parts.some((part) => inDayPart(start, part)));

/** The reading of a clock that "pm" or "7pm" picks, or null when the answer is about something else. */
export function readingPicked(clock: Clock, { times = [], dayParts = [] }: Timing): Clock | null {
  const [time, other] = times;
  const [part] = dayParts;
  if (!time) return part ? inDayPart({ ...clock, notation: 'bare' }, part) : null;
  const isOneClock = !other && !time.end && !isBare(time.start);
  return isOneClock && readingsOf(clock).includes(minuteOf(time.start)) ? time.start : null;
}

/** Settles one clock, and keeps its end and the other times. */
function settledBy(times: TimeOfDay[], answer: Timing): TimeOfDay[] | undefined {
  for (const [index, time] of times.entries()) {
    const start = (isBare(time.start) || times.length === 1) && readingPicked(time.start, answer);
    if (start) return times.with(index, { ...time, start });
  }
  return undefined;
}

/** A bare hour that corrects a settled one is the reading nearest to it. */
function nearDraft(time: TimeOfDay, [old]: TimeOfDay[] = []): TimeOfDay {
  if (!old || isBare(old.start) || !isBare(time.start) || time.end) return time;
  const nearest = nearestReading(time.start, minuteOf(old.start));
  return nearest === undefined ? time : { start: clockAt(nearest) };
}

export function mergedTimes(draft: Timing, answer: Timing, slot?: Slot): Pick<Timing, 'times' | 'dayParts'> {
  const settled = (slot === 'meridiem' || saysOnlyHalf(answer)) && settledBy(draft.times ?? [], answer);
  if (settled) return { times: settled };
  if (!answer.times) {
    const stillFit = !answer.dayParts || allWithin(draft.times, answer.dayParts);
    return { times: stillFit ? draft.times : undefined, dayParts: answer.dayParts ?? draft.dayParts };
  }
  const isCorrection = slot !== 'time' && !answer.dayParts;
  const times = isCorrection ? answer.times.map((time) => nearDraft(time, draft.times)) : answer.times;
  return {
    times,
    dayParts: answer.dayParts ?? (allWithin(times, draft.dayParts) ? draft.dayParts : undefined),
  };
}
