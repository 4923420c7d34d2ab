// New times for everything in a series, or for a one-time item.
import { atTimeOfDay, inZone, repeats, type Repeating } from '../recurrence/retime.ts';
import { parseRule } from '../recurrence/rule.ts';
import { onceAt, toSeries } from '../recurrence/series.ts';
import { shiftRule } from '../recurrence/shift.ts';
import { endingAt, splitSeries } from '../recurrence/split.ts';
import { firstWallOf } from '../recurrence/starts.ts';
import type { Series } from '../schemas/item.ts';
import { joinWords, zoneName } from '../time/format.ts';
import { localOf } from '../time/local.ts';
import { movedStart, type Update } from './new-times.ts';
import { replacePattern } from './new-pattern.ts';
import { NeedsAnswer, type Part, type Situation } from './step.ts';
import { midSentence, scheduleWords, timeWords } from './words.ts';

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

/** Two spellings of one rule, or one rule with and without its past, are the same schedule. */
function isSameSchedule(old: Series, parts: Series[], situation: Situation): boolean {
  const from = Math.min(situation.now, ...parts.map((part) => Date.parse(part.startAt)));
  const summary = (all: Series[]) =>
    all
      .flatMap((series) => splitSeries(series, from).after)
      .map((rest) => [Date.parse(rest.startAt), scheduleWords(rest, situation), rest.exceptions.length])
      .join();
  return summary([old]) === summary(parts);
}

/** A phrase for the new times, or none when they are the old ones. */
export function timeChanges(old: Series, parts: Series[], situation: Situation): string[] {
  if (isSameSchedule(old, parts, situation)) return [];
  const [only] = parts.length === 1 ? parts : [];
  if (only && !only.rrule && !old.rrule) {
    const [from, to] = [old, only].map(({ startAt }) => timeWords(Date.parse(startAt), situation));
    const zone = only.timeZone === old.timeZone ? [] : [`now on ${zoneName(only.timeZone)} time`];
    const stays = Date.parse(old.startAt) === Date.parse(only.startAt);
    return stays ? zone : [`moved from ${from} to ${to}`, ...zone];
  }
  const words = (part: Series) =>
    part.rrule ? midSentence(scheduleWords(part, situation)) : `once, on ${scheduleWords(part, situation)}`;
  return [`now ${joinWords(parts.map(words))}`];
}
