// The times of day at which a timing starts, or the question for them.
import { suggestTimes } from '../../memory/preferences.ts';
import { LIMITS } from '../../schemas/limits.ts';
import type { LocalTime } from '../../schemas/time.ts';
import { formatMinutes, formatTime } from '../../time/format.ts';
import { minuteOfDay, timeAtMinute } from '../../time/local.ts';
import { DAY_PART_HOURS, type Hours } from '../spans/day-parts.ts';
import type { Clock, Timing } from '../spans/values.ts';
import { ask } from './ask.ts';
import type { Calendar } from './calendar.ts';
import { DAY_MIN, isBare, minuteOf, minutesUntil, readTimes, type Hints, type Start } from './hours.ts';
import type { Subject, When } from './types.ts';

const CHIPS = 4;

export interface HoursOfDay {
  from: LocalTime;
  to: LocalTime;
}

/** What one resolution works from. */
export interface Request {
  when: When;
  subject: Subject;
  calendar: Calendar;
  /** The present time of day of an item that is being changed. */
  near?: number;
}

/** "Until 5pm", unless it is the time of "until Sunday at 5pm". */
export const sameDayEnd = ({ end, endClock }: When): Clock | undefined => (end ? undefined : endClock);

/** As a limit, a bare hour is in the waking day: "after 7" is the evening and "before 9" the morning. */
const limitAt = (clock: Clock, lastEveningHour: number) =>
  minuteOf(clock) + (isBare(clock) && clock.hour <= lastEveningHour ? 720 : 0);

/** Minutes of one day, as times. The day's end is its last minute. */
export const hoursBetween = (from: number, to: number): HoursOfDay => ({
  from: timeAtMinute(Math.min(from, DAY_MIN - 2)),
  to: timeAtMinute(Math.min(to || DAY_MIN, DAY_MIN - 1)),
});

/** Narrows a part of the day by "after 3" and "before noon". */
export const limitedHours = ({ after, before }: When, [from, to]: Hours): HoursOfDay =>
  hoursBetween(after ? limitAt(after, 8) : from * 60, before ? limitAt(before, 7) : to * 60);

/** Offers the likeliest hours that are still ahead, in the order of the clock. */
function askTime(within: HoursOfDay, { subject, calendar }: Request, question: string, earliest = -1): never {
  const chips = suggestTimes({ facts: subject.facts, subject: subject.text, within })
    .filter((time) => minuteOfDay(time) > earliest)
    .slice(0, CHIPS)
    .sort()
    .map((time) => formatTime(time, calendar.style.clock24));
  return ask('time', question, chips.length > 0 ? chips : ['In 15 minutes', 'In 1 hour']);
}

export function checkedLength(minutes: number | undefined): number | undefined {
  if (minutes === undefined || (minutes >= 1 && minutes <= LIMITS.durationMin)) return minutes;
  return ask('length', 'An event lasts from 1 minute to 31 days. How long is it?', [
    '30 minutes',
    '1 hour',
    '2 hours',
  ]);
}

export const hintsFor = ({ dayParts }: Timing, { subject, calendar, near }: Request): Hints => ({
  clock24: calendar.style.clock24,
  dayParts,
  subject: subject.text,
  alarm: subject.alarm,
  near,
});

export function startsOf(timing: Timing, request: Request, today?: Hints['today']): Start[] {
  const { when } = request;
  if (!timing.times) {
    const [part = 'later', other] = timing.dayParts ?? [];
    if (other) ask('time', 'At what times?', ['8:00 AM and 8:00 PM', '9:00 AM and 6:00 PM']);
    askTime(limitedHours(when, DAY_PART_HOURS[part].offered), request, 'What time?', today?.minute);
  }

  const endClock = sameDayEnd(when);
  return readTimes(timing.times, { ...hintsFor(timing, request), today }).map(({ minute, durationMin }) => {
    const untilEnd = durationMin ?? (endClock && minutesUntil(endClock, minute));
    // "Between 1 and 5 for 45 minutes" gives a window, not a start.
    if (untilEnd && when.lengthMin && untilEnd !== when.lengthMin) {
      const within = { from: timeAtMinute(minute), to: timeAtMinute(minute + untilEnd) };
      askTime(within, request, `It takes ${formatMinutes(when.lengthMin)}. What time does it start?`);
    }
    return { minute, durationMin: checkedLength(untilEnd ?? when.lengthMin) };
  });
}
