// From a schedule that a model or a form asks for to a series that can be saved.
import { BrollyError } from '../schemas/errors.ts';
import type { OccurrenceException, Series } from '../schemas/item.ts';
import { LIMITS } from '../schemas/limits.ts';
import type { DateRange } from '../schemas/time.ts';
import type { Schedule } from '../schemas/tools.ts';
import { DAY, HOUR, MINUTE, wallOf } from '../time/local.ts';
import { instantToWall, isoOf, toInstant, toLastInstant, wallToInstant } from '../time/zone.ts';
import { FIRST_YEAR, LAST_YEAR } from './days.ts';
import { allowedTimes, dailyTimes, wallFinder, withDaysOf } from './pattern.ts';
import { formatRule, isSubDaily, parseRule, timesPerDay, TOO_DENSE, type Rule } from './rule.ts';
import { clampToMonthEnd } from './short-months.ts';
import { CALENDAR_END, intendedWall, startFinder, startsBetween } from './starts.ts';

/** Each skipped occurrence is a row, and is loaded with its item. */
const MOST_SKIPS = 1000;

function refuse(reason: string): never {
  throw new BrollyError('refused', reason);
}

export function checkInCalendar(at: number): void {
  if (at >= Date.UTC(FIRST_YEAR, 0) && at < CALENDAR_END) return;
  refuse(`The calendar runs from ${FIRST_YEAR} to ${LAST_YEAR}.`);
}

export function onceAt(at: number, timeZone: string): Series {
  checkInCalendar(at);
  return { startAt: isoOf(at), timeZone, rrule: null, until: null, exceptions: [] };
}

/** Moves the occurrence or, with no new start, skips it. */
export const exceptionFor = (originalStart: number, newStart?: number): OccurrenceException => ({
  originalStart: isoOf(originalStart),
  action: newStart === undefined ? 'skip' : 'moved',
  newStart: newStart === undefined ? null : isoOf(newStart),
});

/** The same days at the given times, which must have the same minutes in each of their hours. */
export function atTimes(rule: Rule, times: number[]): Rule {
  return {
    ...rule,
    ...(isSubDaily(rule) && { freq: 'DAILY', interval: 1 }),
    byHour: [...new Set(times.map((time) => Math.floor(time / HOUR)))],
    byMinute: [...new Set(times.map((time) => (time % HOUR) / MINUTE))],
  };
}

/** The start and rule of a series whose first occurrence is at a wall time. */
export function beginningAt(rule: Rule, wall: number, timeZone: string) {
  const at = wallToInstant(wall, timeZone);
  // An instant cannot stand for a time that the clocks skip, so then the rule has to carry it.
  // One that cannot, such as "every 5 hours", counts on from the time that the clocks show.
  const times = instantToWall(at, timeZone) === wall ? null : dailyTimes(rule, wall);
  const pinned = times && atTimes(withDaysOf(rule, wall), times);
  const rrule = formatRule(pinned && timesPerDay(pinned) === times.length ? pinned : rule);
  // What is saved has to load again, also after its COUNT has grown by the days that are left out.
  parseRule(rrule);
  return { startAt: isoOf(at), timeZone, rrule };
}

function checkDensity(rule: Rule, startWall: number): void {
  if (rule.freq === 'MINUTELY' && rule.interval >= LIMITS.shortestRepeatMin) return;
  const times = allowedTimes(rule, startWall);
  let previous = Math.max(...times) - DAY;
  for (const time of times) {
    if (time - previous < LIMITS.shortestRepeatMin * MINUTE) refuse(TOO_DENSE);
    previous = time;
  }
}

/** The series with no end and nothing skipped. INTERVAL counts from its first occurrence. */
function openSeries(asked: Rule, start: Schedule['start'], timeZone: string) {
  const wall = start.length > 16 ? instantToWall(Date.parse(start), timeZone) : wallOf(start);
  const firstWallOf = (rule: Rule) => wallFinder({ ...rule, interval: 1 }, wall)(wall);
  checkDensity(asked, wall);
  if (firstWallOf(asked) === Infinity) refuse('That day never comes: no date fits the repetition.');

  const spelledOut = withDaysOf(asked, wall);
  const clamped = clampToMonthEnd(spelledOut);
  const rule = { ...(clamped === spelledOut ? asked : clamped), count: undefined, until: undefined };
  return { ...beginningAt(rule, firstWallOf(rule), timeZone), until: null, exceptions: [] };
}

function startsOnDays(series: Series, ranges: DateRange[]): Set<number> {
  const startFrom = startFinder(series);
  const starts = new Set<number>();
  for (const range of ranges) {
    if (range.to < range.from) refuse('The days to leave out end before they begin.');
    const from = toInstant(range.from, series.timeZone);
    for (const at of startsBetween(startFrom, from, toLastInstant(range.to, series.timeZone))) {
      starts.add(at);
      if (starts.size > MOST_SKIPS) refuse('I can leave out up to 1,000 occurrences of one series.');
    }
  }
  return starts;
}

/** The original starts from `first` until `count` of them are not skipped. Null if the series ends sooner. */
function countOut(series: Series, first: number, count: number, skipped: Set<number>): number[] | null {
  const starts: number[] = [];
  let kept = 0;
  for (const at of startsBetween(startFinder(series), first, Infinity)) {
    starts.push(at);
    if (!skipped.has(at) && ++kept === count) return starts;
  }
  return null;
}

/** Validates a schedule. The series starts at a real occurrence, and has `until` whenever it ends. */
export function toSeries(schedule: Schedule, timeZone: string): Series {
  const start = toInstant(schedule.start, timeZone);
  if (!schedule.rrule?.trim()) return onceAt(start, timeZone);
  checkInCalendar(start);

  const asked = parseRule(schedule.rrule);
  const ends = [schedule.until, asked.until].map((end) => (end ? toLastInstant(end, timeZone) : Infinity));
  const end = Math.min(...ends);
  const until = end < CALENDAR_END ? isoOf(end) : null;
  const open = { ...openSeries(asked, schedule.start, timeZone), until };

  const startFrom = startFinder(open);
  let first = startFrom(start);
  if (first === Infinity) refuse('That repetition ends before its first occurrence.');
  const skipped = startsOnDays(open, schedule.skip ?? []);
  while (skipped.has(first)) first = startFrom(first + 1);
  if (first === Infinity) refuse('That leaves out every occurrence.');

  // Days that are left out do not use up "10 times". The saved COUNT includes them, as RFC 5545 has it.
  const counted = asked.count ? countOut(open, first, asked.count, skipped) : null;
  const last = counted?.at(-1);
  const rule = { ...parseRule(open.rrule), count: counted?.length };
  return {
    ...beginningAt(rule, intendedWall(open, first), timeZone),
    until: last === undefined ? until : isoOf(last),
    exceptions: [...skipped]
      .filter((at) => at > first && at < (last ?? Infinity))
      .map((at) => exceptionFor(at)),
  };
}
