// Repetition within the day: "every 2 hours from 9 to 5", "every 20 minutes for 2 hours", "three times a day".
import { TOO_DENSE } from '../../recurrence/rule.ts';
import { LIMITS } from '../../schemas/limits.ts';
import { formatTime, joinWords } from '../../time/format.ts';
import { DAY, midnightOf, MINUTE, timeAtMinute } from '../../time/local.ts';
import type { Exclusion, Timing } from '../spans/values.ts';
import { ask } from './ask.ts';
import type { Bounds } from './bounds.ts';
import { DAY_MIN, minutesUntil, readingsOf, readTimes, type Start } from './hours.ts';
import { repeatsByDay, type Pattern } from './pattern.ts';
import { hintsFor, sameDayEnd, startsOf, type Request } from './starts.ts';
import { steadyStrand, type Strand } from './strands.ts';

const LONGEST_STEP_MIN = 10_000;
const SHORTEST_ROUTINE_MIN = 4 * 60;
const USUAL_HOURS = [
  [8, 20],
  [9, 21],
  [8, 14, 20],
  [9, 13, 18],
  [8, 12, 16, 20],
];

function askWindow(canRunOn: boolean): never {
  const chips = ['From 9:00 AM to 5:00 PM', 'From 8:00 AM to 8:00 PM'];
  return ask('time', 'Between which times?', canRunOn ? [...chips, 'Starting now'] : chips);
}

export function checkStep(stepMin: number): void {
  const chips = ['Every 5 minutes', 'Every 15 minutes', 'Every hour'];
  if (stepMin < LIMITS.shortestRepeatMin) ask('days', `${TOO_DENSE} How often should it be?`, chips);
  if (!Number.isInteger(stepMin) || stepMin > LONGEST_STEP_MIN) ask('days', 'How often?', chips);
}

/** The time at which the steps begin, and for how long they go on. */
function windowOf(timing: Timing, request: Request): Start | undefined {
  const { after, before } = request.when;
  const [time] = timing.times ?? [];
  const start = time?.start ?? after;
  const end = time?.end ?? sameDayEnd(request.when) ?? before;
  return start && readTimes([{ start, end }], hintsFor(timing, request))[0];
}

/** A length under the step is that of each occurrence. A longer one says how long the steps go on. */
function lengthsOf(stepMin: number, { when: { lengthMin } }: Request) {
  return lengthMin && lengthMin < stepMin ? { durationMin: lengthMin } : { runsForMin: lengthMin };
}

/** With no day named, "hourly from 9 to 5" is a routine. "Every 10 minutes from 5 to 6" may well not be. */
function isDailyWindow(
  { minute, durationMin = 0 }: Start,
  { to }: Bounds,
  { when, calendar }: Request,
): boolean {
  if (durationMin >= SHORTEST_ROUTINE_MIN || to < Infinity || when.lasting) return true;
  if (when.endClock) return false;
  const isOver = (minute + durationMin) * MINUTE <= calendar.now % DAY;
  return ask('days', 'Is that every day, or just on one day?', ['Every day', isOver ? 'Tomorrow' : 'Today']);
}

/** Steps that are not laid out afresh each day. Undefined when they are. */
export function steadySteps(
  stepMin: number,
  timing: Timing,
  pattern: Pattern,
  bounds: Bounds,
  request: Request,
): { strand: Strand; to: number } | undefined {
  const { when, calendar } = request;
  const window = windowOf(timing, request);
  const { durationMin, runsForMin } = lengthsOf(stepMin, request);
  const isOneDay = bounds.from !== undefined && bounds.to - bounds.from < DAY;
  const picksDays = repeatsByDay(pattern) || pattern.months || when.except?.some(({ days }) => !days);
  if (picksDays || (timing.times?.length ?? 0) > 1) return undefined;
  if (window?.durationMin && !isOneDay && isDailyWindow(window, bounds, request)) return undefined;

  const first = window
    ? firstAt(window.minute, bounds, request)
    : firstFromNow(stepMin, pattern, bounds, request);
  const begins = window || when.fromNowMin ? first : Math.round(calendar.typedAt / MINUTE) * MINUTE;
  const endClock = sameDayEnd(when);
  const untilClock = endClock && minutesUntil(endClock, (begins % DAY) / MINUTE);
  const lasts = window?.durationMin ?? runsForMin ?? untilClock;
  return {
    strand: steadyStrand(stepMin, first, durationMin),
    to: lasts ? begins + lasts * MINUTE : bounds.to,
  };
}

function firstAt(minute: number, { from }: Bounds, { calendar: { typedAt } }: Request): number {
  const wall = midnightOf(from ?? typedAt) + minute * MINUTE;
  return from === undefined && wall <= typedAt ? wall + DAY : wall;
}

/** Steps with no time begin now, but only where the message says so or gives an end that is near. */
function firstFromNow(stepMin: number, { pastHour }: Pattern, { from }: Bounds, request: Request): number {
  const { fromNowMin, endClock, count } = request.when;
  const { typedAt } = request.calendar;
  const isToday = from === undefined || from <= typedAt;
  const isShortRun = fromNowMin ?? endClock ?? count ?? lengthsOf(stepMin, request).runsForMin ?? pastHour;
  if (!isToday || isShortRun === undefined) askWindow(isToday);
  if (pastHour === undefined) return (Math.round(typedAt / MINUTE) + (fromNowMin || stepMin)) * MINUTE;
  return ((Math.floor((typedAt / MINUTE - pastHour) / 60) + 1) * 60 + pastHour) * MINUTE;
}

/** With no end, doses go round the clock or stop at "3 times a day". Shorter steps would wake people. */
function unboundedDay(stepMin: number, { often }: Pattern): number {
  if (often?.unit === 'day') return (often.count - 1) * stepMin;
  return stepMin >= 6 * 60 && DAY_MIN % stepMin === 0 ? DAY_MIN : askWindow(false);
}

/** A window includes its end. */
function stepsInWindows(stepMin: number, timing: Timing, pattern: Pattern, request: Request): Start[] {
  const { pastHour } = pattern;
  const { durationMin, runsForMin } = lengthsOf(stepMin, request);
  const windows = timing.times?.map((time) => ({ ...timing, times: [time] })) ?? [timing];
  return windows.flatMap((each) => {
    const window = windowOf(each, request) ?? askWindow(false);
    const lasts = Math.min(window.durationMin ?? runsForMin ?? unboundedDay(stepMin, pattern), DAY_MIN - 1);
    const wait = pastHour === undefined ? 0 : (pastHour + 60 - (window.minute % 60)) % 60;
    const length = Math.floor((lasts - wait) / stepMin) + 1;
    return Array.from({ length }, (_, index) => ({
      minute: window.minute + wait + index * stepMin,
      durationMin,
    }));
  });
}

function askTimesOfDay(count: number, { calendar }: Request): never {
  const words = (hour: number) => formatTime(timeAtMinute(hour * 60), calendar.style.clock24);
  const chips = USUAL_HOURS.filter(({ length }) => length === count).map((hours) =>
    joinWords(hours.map(words)),
  );
  return ask('time', `At which ${count} times?`, chips);
}

function isLeftOut({ minute }: Start, except: Exclusion[]): boolean {
  return except
    .flatMap(({ times = [] }) => times)
    .some(({ start, end }) =>
      readingsOf(start).some(
        (from) => minute >= from && minute < from + (end ? minutesUntil(end, from) % 720 : 1),
      ),
    );
}

/** The times at which a series happens on each of its days. */
export function dailyStarts(timing: Timing, pattern: Pattern, request: Request): Start[] {
  const { stepMin, often } = pattern;
  if (often?.unit === 'day' && !stepMin && !timing.times) askTimesOfDay(often.count, request);
  // "Every 12 hours, at 8am and 8pm" lists its own steps.
  const isListed = (timing.times?.filter(({ end }) => !end).length ?? 0) > 1;
  const starts =
    stepMin && !isListed ? stepsInWindows(stepMin, timing, pattern, request) : startsOf(timing, request);
  if (often?.unit === 'day' && starts.length !== often.count) askTimesOfDay(often.count, request);
  return starts.filter((start) => !isLeftOut(start, request.when.except ?? []));
}
