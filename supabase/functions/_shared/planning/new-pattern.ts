// A new pattern in place of a series' old one. Its end, its skipped days and its moved occurrences carry over.
import { movedOccurrences } from '../recurrence/cursor.ts';
import { hasEnded, occurrencesBetween, type Occurrence } from '../recurrence/expand.ts';
import { earliestAcross } from '../recurrence/merge.ts';
import { formatRule, parseRule } from '../recurrence/rule.ts';
import { exceptionFor, onceAt } from '../recurrence/series.ts';
import { skippedDays } from '../recurrence/shift.ts';
import type { Series } from '../schemas/item.ts';
import { LIMITS } from '../schemas/limits.ts';
import type { LocalDate } from '../schemas/time.ts';
import type { Schedule } from '../schemas/tools.ts';
import { addDays, dateOf, weekdayOf } from '../time/local.ts';
import { startOfDay, toInstant, toLocal } from '../time/zone.ts';
import { partOf, type Update } from './new-times.ts';
import type { Part, Situation } from './step.ts';

function isOpenEnded({ rrule, until }: Schedule): boolean {
  if (!rrule?.trim() || until) return false;
  const rule = parseRule(rrule);
  return !rule.count && !rule.until;
}

/** Shares out what is left of "10 lessons" among the new schedules, earliest first. */
function withCount(schedules: Schedule[], count: number, toPart: (schedule: Schedule) => Part): Schedule[] {
  const drafts = schedules.map((schedule) => ({ ...toPart(schedule), schedule }));
  const kept = earliestAcross(drafts, -Infinity, Infinity, count);
  return schedules.flatMap((schedule) => {
    const share = kept.filter(({ item }) => item.schedule === schedule).length;
    const rrule = formatRule({ ...parseRule(schedule.rrule ?? ''), count: share });
    return share > 0 ? [{ ...schedule, rrule }] : [];
  });
}

/** A moved occurrence stands in for the one on its old day or, failing that, the only one in that week. */
function keepMoved(parts: Part[], moved: Occurrence, timeZone: string): Part[] {
  const isOnNewPattern = earliestAcross(parts, moved.start, moved.start + 1, 1).length > 0;
  if (isOnNewPattern) return parts;

  const onlyOneIn = (firstDay: LocalDate, days: number) => {
    const end = toInstant(addDays(firstDay, days), timeZone);
    const found = earliestAcross(parts, toInstant(firstDay, timeZone), end, LIMITS.occurrencesAhead);
    const unmoved = found.filter(({ start, originalStart }) => start === originalStart);
    return unmoved.length === 1 ? unmoved[0] : undefined;
  };
  const day = dateOf(toLocal(moved.originalStart, timeZone));
  const replaced = onlyOneIn(day, 1) ?? onlyOneIn(addDays(day, -weekdayOf(day)), 7);
  if (!replaced?.item.rrule) return [...parts, onceAt(moved.start, timeZone)];

  const exceptions = [...replaced.item.exceptions, exceptionFor(replaced.originalStart, moved.start)];
  return parts.map((part) => (part === replaced.item ? { ...part, exceptions } : part));
}

export function replacePattern(old: Series, asked: Schedule[], update: Update, situation: Situation): Part[] {
  const timeZone = update.timeZone ?? old.timeZone;
  const toPart = (schedule: Schedule) => partOf(schedule, timeZone, situation);
  const newStart = Math.min(...asked.map(({ start }) => toInstant(start, timeZone)));
  // A pattern that starts in the past replaces the old one from that day, and any other from now.
  const since = newStart < situation.now ? startOfDay(newStart, timeZone) : situation.now;

  const keepsEnd = update.until === undefined && old.rrule !== null && !hasEnded(old, since);
  const isCounted = keepsEnd && Boolean(parseRule(old.rrule ?? '').count) && asked.every(isOpenEnded);
  const oldLastDay = old.until && dateOf(toLocal(Date.parse(old.until), old.timeZone));
  const until = (keepsEnd && !isCounted ? oldLastDay : update.until) ?? undefined;

  const skipped = skippedDays(old).map((day) => ({ from: day, to: day }));
  let schedules = asked.map((schedule): Schedule => ({
    ...schedule,
    ...(isOpenEnded(schedule) && { until }),
    skip: [...(schedule.skip ?? []), ...skipped],
  }));
  if (isCounted) {
    schedules = withCount(schedules, occurrencesBetween(old, since, Infinity, Infinity).length, toPart);
  }

  const parts = schedules.map(toPart);
  if (parts.every((part) => !part.rrule)) return parts;
  return movedOccurrences(old)
    .filter(({ start }) => start >= since)
    .reduce((kept, moved) => keepMoved(kept, moved, timeZone), parts);
}
