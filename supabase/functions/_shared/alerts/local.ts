// The alerts that a phone shows by itself when nothing is pushed to it.
import { earliestAcross } from '../recurrence/merge.ts';
import type { Viewer } from '../schemas/account.ts';
import type { Item } from '../schemas/item.ts';
import { LIMITS } from '../schemas/limits.ts';
import type { LocalAlert, ScheduleReplies } from '../schemas/schedule.ts';
import { countOf } from '../time/format.ts';
import { DAY, HOUR, MINUTE } from '../time/local.ts';
import { isoOf } from '../time/zone.ts';
import { runCheck } from '../weather/check.ts';
import { createForecaster, impatient, type Forecaster } from '../weather/forecaster.ts';
import { withinForecast } from '../weather/outlook.ts';
import { placeKnownTo } from '../weather/place.ts';
import { createPushSender } from './push.ts';
import { raisesAlert, weatherReport, whenAndWhere } from './wording.ts';

interface LocalAlertsRequest {
  /** The active items that the viewer owns or has joined. */
  items: Item[];
  viewer: Viewer;
  now: number;
  env: Record<string, string>;
  /** Whether this phone has registered a push token. */
  hasToken?: boolean;
}

/** All that one occurrence has to say in one minute. */
interface Slot {
  item: Item;
  start: number;
  originalStart: number;
  leadMin: number;
  fireAt: number;
}

export async function localAlerts(request: LocalAlertsRequest): Promise<ScheduleReplies['alerts']> {
  const { items, viewer, now, env, hasToken } = request;
  if (hasToken && createPushSender(env)) return { push: true, alerts: [], more: false };

  const slots = earliestSlots(items, viewer, now);
  const forecaster = impatient(createForecaster(env));
  const alerts = await Promise.all(
    slots.slice(0, LIMITS.localAlerts).map((slot) => toAlert(slot, viewer, now, forecaster)),
  );
  return {
    push: false,
    alerts: alerts.filter((alert) => alert !== null),
    more: slots.length > LIMITS.localAlerts,
  };
}

const ownLead = (item: Item, viewer: Viewer): number | null =>
  item.kind === 'reminder' ? 0 : viewer.eventLeadMin;

/** Among alerts with one lead, the order of starts is the order of firing, so each lead is one merge. */
function earliestSlots(items: Item[], viewer: Viewer, now: number): Slot[] {
  const byLead = new Map<number, Set<Item>>();
  for (const item of items) {
    for (const leadMin of [ownLead(item, viewer), ...item.conditions.map(({ offsetMin }) => offsetMin)]) {
      if (leadMin !== null) byLead.set(leadMin, (byLead.get(leadMin) ?? new Set<Item>()).add(item));
    }
  }
  const slots = [...byLead].flatMap(([leadMin, sharing]) => {
    const lead = leadMin * MINUTE;
    const occurrences = earliestAcross([...sharing], now + lead + 1, Infinity, LIMITS.localAlerts + 1);
    return occurrences.map((occurrence) => ({ ...occurrence, leadMin, fireAt: occurrence.start - lead }));
  });
  return slots.sort((a, b) => a.fireAt - b.fireAt);
}

/** Null for a "warn me if…" that the present forecast does not call for. */
async function toAlert(
  { item, start, originalStart, leadMin, fireAt }: Slot,
  viewer: Viewer,
  now: number,
  anyForecaster: Forecaster | null,
): Promise<LocalAlert | null> {
  const isOwn = leadMin === ownLead(item, viewer);
  // The item's own alert also repeats the checks that come before it.
  const conditions = item.conditions.filter(({ offsetMin }) =>
    isOwn ? offsetMin >= leadMin : offsetMin === leadMin,
  );
  const place = placeKnownTo(viewer, item);
  const forecaster = withinForecast(start, now) ? anyForecaster : null;
  const verdicts = await Promise.all(
    conditions.map(async (check) => {
      const verdict = await runCheck({ check, item, start, place, reader: viewer, forecaster });
      return { ...verdict, alerts: raisesAlert(check, verdict) };
    }),
  );
  if (!isOwn && !verdicts.some(({ alerts }) => alerts)) return null;

  const report = weatherReport(
    place,
    verdicts.map(({ text }) => text),
  );
  const known = verdicts.some(({ outcome }) => outcome !== 'unknown');
  const weather = {
    text: known ? `${report} (forecast ${describeAge(fireAt - now)} old)` : report,
    known,
    question: JSON.stringify([place, conditions.map(({ rule, threshold }) => [rule, threshold])]),
  };
  return {
    id: `${item.id}/${start}/${leadMin}`,
    itemId: item.id,
    originalStart: isoOf(originalStart),
    fireAt: isoOf(fireAt),
    title: item.title,
    body: whenAndWhere(item, start, viewer, fireAt),
    ...(conditions.length > 0 && { weather }),
  };
}

function describeAge(age: number): string {
  if (age < HOUR) return 'under an hour';
  return age < 2 * DAY ? countOf(Math.round(age / HOUR), 'hour') : countOf(Math.round(age / DAY), 'day');
}
