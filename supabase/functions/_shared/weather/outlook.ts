// What a card or Item detail says about a check that has not run yet.
import { nextOccurrences } from '../recurrence/expand.ts';
import type { Viewer } from '../schemas/account.ts';
import type { Condition, Item } from '../schemas/item.ts';
import { LIMITS } from '../schemas/limits.ts';
import type { ConditionDetail } from '../schemas/schedule.ts';
import { formatDay, formatDayTime } from '../time/format.ts';
import { DAY, MINUTE } from '../time/local.ts';
import { dateStyleOf, toLocal } from '../time/zone.ts';
import { COULD_NOT_CHECK, runCheck } from './check.ts';
import { impatient, type Forecaster } from './forecaster.ts';
import { placeKnownTo } from './place.ts';

interface OutlookRequest {
  item: Item;
  condition: Pick<Condition, 'rule' | 'threshold' | 'offsetMin' | 'lastRunAt'>;
  viewer: Viewer;
  now: number;
  forecaster: Forecaster | null;
}

export const withinForecast = (start: number, now: number): boolean =>
  start - now <= LIMITS.forecastDays * DAY;

/** Both are null once the item has no occurrence left. It waits only briefly for the forecast. */
export async function conditionOutlook(
  request: OutlookRequest,
): Promise<Pick<ConditionDetail, 'nextCheck' | 'outlook'>> {
  const { item, condition, viewer, now } = request;
  const upcoming = nextOccurrences(item, now, 2);
  if (!upcoming[0]) return { nextCheck: null, outlook: null };

  const lastRun = condition.lastRunAt ? Date.parse(condition.lastRunAt) : -Infinity;
  const checkAt = upcoming
    .map(({ start }) => start - condition.offsetMin * MINUTE)
    .find((at) => at > lastRun);
  return {
    nextCheck: checkAt === undefined ? null : toLocal(Math.max(checkAt, now), viewer.timeZone),
    outlook: await describeOutlook(request, upcoming[0].start),
  };
}

async function describeOutlook(request: OutlookRequest, start: number): Promise<string> {
  const { item, condition, viewer, now } = request;
  const forecaster = impatient(request.forecaster);
  if (!forecaster) return `No forecast service is set up, so the alert will say “${COULD_NOT_CHECK}”`;

  const place = placeKnownTo(viewer, item);
  if (!place && item.ownerId === viewer.id) return 'Set your location in Settings so that this check can run';

  const local = (at: number) => toLocal(at, viewer.timeZone);
  const style = dateStyleOf(viewer, now);
  const checkAt = start - condition.offsetMin * MINUTE;
  const runs = checkAt > now ? `. The check runs ${formatDayTime(local(checkAt), style)}` : '';
  if (!place) return `The forecast is for the host's area${runs}`;
  if (!withinForecast(start, now)) return `Too far ahead for a forecast${runs}`;

  const verdict = await runCheck({ check: condition, item, start, place, reader: viewer, forecaster });
  if (verdict.outcome === 'unknown') return `No forecast just now${runs}`;
  return `${place.name}, ${formatDay(local(start), style.today)}: ${verdict.text}`;
}
