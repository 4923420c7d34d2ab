// What holds for any time that a user gives, on a new item or an old one.
import { seriesNotes } from '../recurrence/describe.ts';
import { hasEnded } from '../recurrence/expand.ts';
import { checkInCalendar, toSeries } from '../recurrence/series.ts';
import { shiftInstant } from '../recurrence/shift.ts';
import type { Series } from '../schemas/item.ts';
import type { Schedule, ToolArguments } from '../schemas/tools.ts';
import { dateOf, timeOf } from '../time/local.ts';
import { toInstant, toLocal } from '../time/zone.ts';
import { NeedsAnswer, type Part, type Situation } from './step.ts';
import { timeWords } from './words.ts';

export type Update = ToolArguments<'update_item'>;

function checkAhead(start: number, situation: Situation): void {
  if (start >= situation.now) return;
  throw new NeedsAnswer(`${timeWords(start, situation)} has already passed. When should it be?`);
}

export function partOf(schedule: Schedule, timeZone: string, situation: Situation): Part {
  const series = toSeries(schedule, timeZone);
  if (!series.rrule) checkAhead(Date.parse(series.startAt), situation);
  if (hasEnded(series, situation.now)) {
    throw new NeedsAnswer('All of those dates have already passed. When should it be?');
  }
  return { ...series, ownLengthMin: schedule.durationMin };
}

/** Where an update puts a one-time item or a single occurrence. */
export function movedStart(start: number, timeZone: string, update: Update, situation: Situation): number {
  const local = toLocal(start, timeZone);
  const newLocal = `${update.date ?? dateOf(local)}T${update.time ?? timeOf(local)}`;
  const newZone = update.timeZone ?? timeZone;
  const placed = newLocal === local && newZone === timeZone ? start : toInstant(newLocal, newZone);
  const moved = shiftInstant(placed, update.shiftMin ?? 0, newZone);
  checkInCalendar(moved);
  if (moved !== start) checkAhead(moved, situation);
  return moved;
}

export const notesOn = (parts: Series[]): string[] => [...new Set(parts.flatMap(seriesNotes))];
