import type { Caller } from '../_shared/http/backend.ts';
import { isShared, toEntry } from '../_shared/planning/entry.ts';
import { periodsAcross } from '../_shared/recurrence/merge.ts';
import { checkInCalendar } from '../_shared/recurrence/series.ts';
import { loadItems } from '../_shared/repositories/items.ts';
import type { Viewer } from '../_shared/schemas/account.ts';
import { BrollyError } from '../_shared/schemas/errors.ts';
import type { Item } from '../_shared/schemas/item.ts';
import { LIMITS } from '../_shared/schemas/limits.ts';
import type { CalendarDay, ScheduleReplies } from '../_shared/schemas/schedule.ts';
import type { DateRange } from '../_shared/schemas/time.ts';
import { addDays, DAY, wallOf } from '../_shared/time/local.ts';
import { toInstant } from '../_shared/time/zone.ts';

type Calendar = ScheduleReplies['calendar'];

const MOST_DAYS = 62;
/** In a reply of several days, a day with more entries than this brings only a preview. */
const FULL_DAY = 12;
const PREVIEW = 3;
/** For a day that is asked for alone. */
const MOST_ENTRIES = 2 * LIMITS.activeItems;

const lengthOf = ({ from, to }: DateRange): number => (wallOf(to) - wallOf(from)) / DAY + 1;

function marksOf(items: Item[], viewer: Viewer): CalendarDay['marks'] {
  const marks = { event: false, reminder: false, shared: false, condition: false };
  for (const item of items) {
    marks[isShared(item, viewer) ? 'shared' : item.kind] = true;
    if (item.conditions.length > 0) marks.condition = true;
  }
  return marks;
}

function calendarOf(items: Item[], range: DateRange, viewer: Viewer): Calendar {
  const startOfDay = (index: number) => toInstant(addDays(range.from, index), viewer.timeZone);
  const dayEnds = Array.from({ length: lengthOf(range) }, (_, index) => startOfDay(index + 1));
  const [fits, preview] = dayEnds.length === 1 ? [MOST_ENTRIES, MOST_ENTRIES] : [FULL_DAY, PREVIEW];

  const days: Calendar['days'] = {};
  for (const [index, day] of periodsAcross(items, startOfDay(0), dayEnds, fits + 1).entries()) {
    if (day.items.length === 0) continue;
    const more = day.earliest.length > fits;
    const shown = more ? day.earliest.slice(0, preview) : day.earliest;
    days[addDays(range.from, index)] = {
      marks: marksOf(day.items, viewer),
      entries: shown.map((occurrence) => toEntry(occurrence.item, occurrence, viewer)),
      more,
    };
  }
  return { days };
}

export async function showCalendar(range: DateRange, caller: Caller): Promise<Calendar> {
  const length = lengthOf(range);
  if (length < 1 || length > MOST_DAYS) {
    throw new BrollyError('invalid', `Ask for 1 to ${MOST_DAYS} days, the earliest first.`);
  }
  checkInCalendar(wallOf(range.from));
  // The account's zone comes with the items, so the range is widened to cover any zone.
  const { user, items } = await loadItems(caller.db, wallOf(range.from) - DAY, wallOf(range.to) + 2 * DAY);
  return calendarOf(items, range, user);
}
