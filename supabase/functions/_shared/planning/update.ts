// update_item for a whole item, or for a series from some point on.
import { getLastStart, nextOccurrences } from '../recurrence/expand.ts';
import { earliestAcross } from '../recurrence/merge.ts';
import { checkInCalendar } from '../recurrence/series.ts';
import { endingAt, splitSeries } from '../recurrence/split.ts';
import { BrollyError } from '../schemas/errors.ts';
import type { Item, Series } from '../schemas/item.ts';
import { toLastInstant } from '../time/zone.ts';
import { isSameSchedule } from './change-words.ts';
import { detailChanges, withDetails } from './details.ts';
import { notesOn, type Update } from './new-times.ts';
import { reschedule } from './reschedule.ts';
import { cutAt } from './selection.ts';
import { done, NeedsAnswer, siblingOf, spreadOver, unchanged, withTimes } from './step.ts';
import type { Situation, Step } from './step.ts';
import { dayWords, named, timeWords } from './words.ts';

/** The series with the end that the update asks for. A new pattern takes its end by itself. */
function applyEndDate(item: Item, { until, schedules }: Update) {
  const asItIs = { parts: [item], changes: [] };
  if (until === undefined || schedules || (until === null && !item.rrule)) return asItIs;
  if (!item.rrule) throw new BrollyError('refused', `${named(item)} doesn't repeat, so it has no end date.`);

  let parts = [endingAt(item, null)];
  if (until !== null) {
    const end = toLastInstant(until, item.timeZone);
    checkInCalendar(end);
    parts = parts.flatMap((open) => splitSeries(open, end + 1).before).map((part) => endingAt(part, end));
    if (parts.length === 0) throw new BrollyError('refused', `${named(item)} would end before it starts.`);
  }
  const last = Math.max(...parts.map(getLastStart));
  return last === getLastStart(item) ? asItIs : { parts, changes: [{ endsAfter: last }] };
}

/** An earlier time can put today's occurrence in the past. That is said, and never allowed to be the last. */
function lostToday(old: Series, parts: Series[], situation: Situation): string[] {
  const { now } = situation;
  const [was] = nextOccurrences(old, now, 1);
  const [next] = earliestAcross(parts, now, Infinity, 1);
  if (!was) return [];
  if (!next) throw new NeedsAnswer('That time has already passed. When should it be?');
  const isToday = (at: number) => dayWords(at, situation) === dayWords(now, situation);
  if (!old.rrule || !isToday(was.start) || isToday(next.start)) return [];
  return [`There is none left today. The next is ${timeWords(next.start, situation)}.`];
}

/** What an update leaves as it is, and what it applies to. */
function divide(item: Item, parts: Series[], update: Update, situation: Situation) {
  if (update.scope !== 'following' || !item.rrule) return { earlier: [], affected: parts };
  const cut = cutAt(item, update.occurrence, situation);
  const halves = parts.map((part) => splitSeries(part, cut));
  return { earlier: halves.flatMap(({ before }) => before), affected: halves.flatMap(({ after }) => after) };
}

export function updateItem(item: Item, update: Update, situation: Situation): Step {
  const ended = applyEndDate(item, update);
  const { earlier, affected } = divide(item, ended.parts, update, situation);
  // A new pattern can take up a series that has run out, as if in place of a part with no dates.
  if (affected.length === 0 && update.schedules) affected.push(endingAt(item, Date.parse(item.startAt) - 1));
  const [series, ...moved] = affected;
  if (!series) return unchanged(`${named(item)} has no dates from then on.`);

  const edited = withDetails(item, update, situation);
  const rescheduled = reschedule(series, update, situation);
  const newTimes = { old: series, parts: rescheduled };
  const isRetimed = !isSameSchedule(newTimes, situation);
  const newDetails = rescheduled.flatMap((part) => detailChanges(item, withTimes(edited, part)));
  const changes = [...newDetails, ...(isRetimed ? [newTimes] : []), ...ended.changes];
  if (changes.length === 0) return unchanged(`${named(item)} is already set that way.`);
  const onlyTheEndChanges = changes.length === ended.changes.length;
  if (onlyTheEndChanges) return done('changed', spreadOver(item, ended.parts), { changes });

  const asBefore = { ...series, ownLengthMin: rescheduled[0]?.ownLengthMin };
  const parts = [...(isRetimed ? rescheduled : [asBefore]), ...moved];
  const notes = isRetimed ? [...notesOn(parts), ...lostToday(series, parts, situation)] : [];
  if (earlier.length === 0) return done('changed', spreadOver(edited, parts), { changes, notes });

  const later = parts.map((part) => siblingOf(edited, part));
  const lastKept = Math.max(...earlier.map(getLastStart));
  if (lastKept >= situation.now)
    notes.push(`Dates up to ${dayWords(lastKept, situation)} stay as they were.`);
  return {
    ...done('changed', later, { changes, notes }),
    items: [...spreadOver(item, earlier), ...later],
  };
}
