// New times for everything in a series, or for a one-time item.
import { atTimeOfDay, inZone, repeats, type Repeating } from '../recurrence/retime.ts';
import { parseRule } from '../recurrence/rule.ts';
import { onceAt, toSeries } from '../recurrence/series.ts';
import { shiftRule } from '../recurrence/shift.ts';
import { endingAt, splitSeries } from '../recurrence/split.ts';
import { firstWallOf } from '../recurrence/starts.ts';
import type { Series } from '../schemas/item.ts';
import { localOf } from '../time/local.ts';
import { movedStart, type Update } from './new-times.ts';
import { replacePattern } from './new-pattern.ts';
import { NeedsAnswer, type Part, type Situation } from './step.ts';

function askForPattern(cause: string): never {
  throw new NeedsAnswer(`${cause} On which days and at which times should it be?`);
}

function retime(series: Repeating, { date, time, shiftMin, timeZone }: Update): Repeating[] {
  if (date) askForPattern("A whole series can't move to one date.");
  let parts = [series];
  if (time) parts = atTimeOfDay(series, time) ?? askForPattern('It happens several times a day.');
  if (shiftMin) {
    const cause = 'Moved by that much, its dates would follow no rule that I can keep.';
    parts = parts.flatMap((part) => shiftRule(part, shiftMin) ?? askForPattern(cause));
  }
  return timeZone ? parts.flatMap((part) => inZone(part, timeZone)) : parts;
}

/** A series that had not begun still has not, so "10 lessons" loses none to a time that has passed. */
function startingFrom(now: number, part: Part): Part[] {
  if (!part.rrule || Date.parse(part.startAt) >= now) return [part];
  const { count } = parseRule(part.rrule);
  const [rest, ...moved] = splitSeries(count ? endingAt(part, null) : part, now).after;
  if (!rest) return [];
  const start = localOf(firstWallOf(rest));
  const recounted = count && rest.rrule ? toSeries({ start, rrule: part.rrule }, part.timeZone) : rest;
  return [{ ...part, ...recounted, exceptions: rest.exceptions }, ...moved];
}

export function reschedule(series: Series, update: Update, situation: Situation): Part[] {
  const hasBegun = Date.parse(series.startAt) < situation.now;
  const keptAhead = (parts: Part[]) =>
    hasBegun ? parts : parts.flatMap((part) => startingFrom(situation.now, part));
  if (update.schedules) {
    const parts = replacePattern(series, update.schedules, update, situation);
    return update.scope === 'following' ? keptAhead(parts) : parts;
  }
  if (repeats(series)) return keptAhead(retime(series, update));
  const start = movedStart(Date.parse(series.startAt), series.timeZone, update, situation);
  return [onceAt(start, update.timeZone ?? series.timeZone)];
}
