// The stretch of an item's occurrences that the alert queue holds. `tick` moves it forward for ever.
import { nextOccurrences, occurrencesBetween, type Occurrence } from '../recurrence/expand.ts';
import type { Item, Series } from '../schemas/item.ts';
import { LIMITS } from '../schemas/limits.ts';
import type { Instant } from '../schemas/time.ts';
import { HOUR, MINUTE } from '../time/local.ts';
import { isoOf } from '../time/zone.ts';

/** Recent occurrences are listed too, which tells an overdue alert that stands from one that was edited away. */
const LOOK_BACK = 6 * HOUR;
const LOOK_AHEAD = 6 * HOUR;
/** Occurrences queued beyond the look-ahead, so that a sparse series always has its next alerts waiting. */
const SPARE = 3;
/** Holds a whole window of the densest series. Catching up on a long outage takes several windows. */
const MOST_OCCURRENCES = 500;

type AlertedItem = Series &
  Pick<Item, 'id' | 'version' | 'kind' | 'status'> & { conditions: { offsetMin: number }[] };

/** A row of private.alert_windows, with the version of the item that it was made from. */
export interface AlertWindow {
  item_id: string;
  version: number;
  opens_at: Instant;
  starts: Instant[];
  original_starts: Instant[];
  resume_at: Instant | null;
  top_up_at: Instant | null;
}

/** A top-up passes `from`, to resume where the last window ended. A one-time item is listed however old. */
export function alertWindow(
  item: AlertedItem,
  now: number,
  from = item.rrule ? now - LOOK_BACK : 0,
): AlertWindow {
  const lead = longestLead(item);
  const { queued, next } = expand(item, from, now + lead + LOOK_AHEAD);
  const runsOutAt = next && Math.min(next.start - lead, queued.at(-1)?.start ?? now);
  return {
    item_id: item.id,
    version: item.version,
    opens_at: isoOf(from),
    starts: queued.map(({ start }) => isoOf(start)),
    original_starts: queued.map(({ originalStart }) => isoOf(originalStart)),
    resume_at: next ? isoOf(next.start) : null,
    // Halfway leaves time to try again, and keeps top-ups away from busy minutes such as 09:00.
    top_up_at: runsOutAt === undefined ? null : isoOf((now + runsOutAt) / 2),
  };
}

/** Anyone at an event may choose the longest lead at any time. */
function longestLead(item: AlertedItem): number {
  if (item.kind === 'event') return LIMITS.leadMin * MINUTE;
  return Math.max(0, ...item.conditions.map(({ offsetMin }) => offsetMin)) * MINUTE;
}

function expand(item: AlertedItem, from: number, to: number): { queued: Occurrence[]; next?: Occurrence } {
  if (item.status !== 'active') return { queued: [] };
  const near = occurrencesBetween(item, from, to, MOST_OCCURRENCES + 1);
  if (near.length > MOST_OCCURRENCES) return { queued: near.slice(0, -1), next: near.at(-1) };
  const later = nextOccurrences(item, to, SPARE + 1);
  return { queued: [...near, ...later.slice(0, SPARE)], next: later[SPARE] };
}
