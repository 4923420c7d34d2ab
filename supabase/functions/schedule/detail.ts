import type { Caller } from '../_shared/http/backend.ts';
import { toEntry } from '../_shared/planning/entry.ts';
import { isDetached } from '../_shared/planning/selection.ts';
import { itemNotFound } from '../_shared/planning/step.ts';
import { scheduleWords } from '../_shared/planning/words.ts';
import { movedOccurrences } from '../_shared/recurrence/cursor.ts';
import { seriesNotes } from '../_shared/recurrence/describe.ts';
import {
  hasEnded,
  lastOccurrenceBefore,
  nextOccurrences,
  occurrencesBetween,
  skippedStarts,
  type Occurrence,
} from '../_shared/recurrence/expand.ts';
import { checkInCalendar } from '../_shared/recurrence/series.ts';
import { firstWallOf } from '../_shared/recurrence/starts.ts';
import { loadPlans } from '../_shared/repositories/items.ts';
import type { Item } from '../_shared/schemas/item.ts';
import type { ItemDetail, ScheduleRequest } from '../_shared/schemas/schedule.ts';
import { dateOf, localOf } from '../_shared/time/local.ts';
import { startOfDay, toLocal } from '../_shared/time/zone.ts';
import { describeCondition } from '../_shared/weather/describe.ts';
import type { Forecaster } from '../_shared/weather/forecaster.ts';
import { conditionOutlook } from '../_shared/weather/outlook.ts';

const UPCOMING = 5;
const MOST_SKIPPED = 60;

/** If that occurrence has since been skipped or retimed, the first from its day on takes its place. */
function askedFor(item: Item, at: number): Occurrence | undefined {
  checkInCalendar(at);
  const candidates = [...movedOccurrences(item), ...occurrencesBetween(item, at, at + 1)];
  const dayStart = startOfDay(at, item.timeZone);
  return (
    candidates.find(({ originalStart }) => originalStart === at) ?? nextOccurrences(item, dayStart, 1)[0]
  );
}

export async function showDetail(
  { itemId, originalStart }: Extract<ScheduleRequest, { op: 'detail' }>,
  { caller, now, forecaster }: { caller: Caller; now: number; forecaster: Forecaster | null },
): Promise<ItemDetail> {
  const { user, items, owners } = await loadPlans(caller.db, [itemId]);
  const item = items.find(({ id }) => id === itemId);
  if (!item) throw itemNotFound();
  const plan = items.filter(({ planId }) => planId === item.planId);

  const entryOf = (occurrence: Occurrence) => toEntry(item, occurrence, user);
  const upcoming = nextOccurrences(item, now, UPCOMING);
  const asked = originalStart ? askedFor(item, Date.parse(originalStart)) : undefined;
  const selected = asked ?? upcoming[0] ?? lastOccurrenceBefore(item, now);
  const skipped = skippedStarts(item).filter((at) => at >= now && !isDetached(item, at, plan));
  const conditions = item.conditions.map(async (condition) => ({
    ...condition,
    text: describeCondition(condition, user.units),
    ...(await conditionOutlook({ item, condition, viewer: user, now, forecaster })),
  }));

  return {
    item,
    ownerName: (owners.find(({ id }) => id === item.ownerId) ?? user).displayName,
    readOnly: item.ownerId !== user.id,
    scheduleText: scheduleWords([item], { user, now }),
    notes: seriesNotes(item),
    span: {
      first: localOf(firstWallOf(item)),
      lastDay: item.until && dateOf(toLocal(Date.parse(item.until), item.timeZone)),
    },
    selected: selected && entryOf(selected),
    upcoming: upcoming.map(entryOf),
    skipped: skipped.slice(0, MOST_SKIPPED).map((at) => entryOf({ start: at, originalStart: at })),
    conditions: await Promise.all(conditions),
    related: plan
      .filter((other) => other !== item)
      .map((other) => ({
        itemId: other.id,
        version: other.version,
        scheduleText: scheduleWords([other], { user, now }),
        ended: hasEnded(other, now),
      })),
  };
}
