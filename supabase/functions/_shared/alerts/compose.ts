// Turns due rows of the queue into alerts: one for each recipient and occurrence, with its weather checked.
import type { Condition, Item } from '../schemas/item.ts';
import type { Attachments } from '../schemas/message.ts';
import type { Instant } from '../schemas/time.ts';
import { MINUTE } from '../time/local.ts';
import { runCheck, type Reader } from '../weather/check.ts';
import type { Forecaster } from '../weather/forecaster.ts';
import { weatherPlace, type Home } from '../weather/place.ts';
import { raisesAlert, weatherReport, whenAndWhere } from './wording.ts';

const LATE_AFTER = 3 * MINUTE;

export interface AlertContent {
  title: string;
  body: string;
  /** The same, as a line in Chat. */
  line: string;
  notice: NonNullable<Attachments['notice']>;
}

interface QueueRow {
  id: string;
  userId: string;
  fireAt: number;
}

/** A notice, or an alert whose push is being tried again. */
interface WordedRow extends QueueRow {
  content: AlertContent;
}

interface FreshRow extends QueueRow {
  content: null;
  /** Null on the item's own alert. */
  check: Pick<Condition, 'rule' | 'threshold' | 'alwaysAlert'> | null;
  occurrence: {
    start: number;
    originalStart: Instant | null;
    /** It has passed, and a later occurrence is due as well. */
    superseded: boolean;
    item: Pick<
      Item,
      | 'id'
      | 'ownerId'
      | 'kind'
      | 'title'
      | 'durationMin'
      | 'timeZone'
      | 'locationText'
      | 'city'
      | 'lat'
      | 'lon'
    >;
    reader: Reader;
    ownersHome: Home;
    /** From this occurrence's checks that have already run. */
    earlierResults: string[];
  };
}

export type DueRow = WordedRow | FreshRow;

export interface Alert {
  /** The row that carries it. Every push of this alert has this id. */
  id: string;
  content: AlertContent;
  /** All rows that it stands for, with what each check found. */
  rows: { id: string; result?: string }[];
}

/** A promise for each alert, so that the caller need not wait for the slowest forecast. None rejects. */
export function composeAlerts(rows: DueRow[], now: number, forecaster: Forecaster | null): Promise<Alert>[] {
  const alerts: Promise<Alert>[] = [];
  const byOccurrence = new Map<string, { carrier: FreshRow; group: FreshRow[] }>();
  for (const row of rows) {
    if (row.content) {
      alerts.push(Promise.resolve({ id: row.id, content: row.content, rows: [{ id: row.id }] }));
      continue;
    }
    const key = `${row.userId}/${row.occurrence.item.id}/${row.occurrence.start}`;
    const { carrier = row, group = [] } = byOccurrence.get(key) ?? {};
    // The item's own row carries the alert, so that removing a check at the last moment cannot drop it.
    byOccurrence.set(key, { carrier: row.check ? carrier : row, group: [...group, row] });
  }
  for (const { carrier, group } of byOccurrence.values()) {
    alerts.push(compose(carrier, group, now, forecaster).catch((error) => titleOnly(carrier, group, error)));
  }
  return alerts;
}

async function compose(
  carrier: FreshRow,
  group: FreshRow[],
  now: number,
  forecaster: Forecaster | null,
): Promise<Alert> {
  const { item, start, originalStart, superseded, reader, ownersHome, earlierResults } = carrier.occurrence;
  const place = weatherPlace(item, ownersHome, carrier.userId === item.ownerId);
  const rows = await Promise.all(
    group.map(async ({ id, check }) => {
      if (!check) return { id, alerts: true };
      const verdict = await runCheck({ check, item, start, place, reader, forecaster });
      return { id, result: verdict.text, alerts: raisesAlert(check, verdict) };
    }),
  );

  const results = [...(carrier.check ? [] : earlierResults), ...rows.flatMap(({ result }) => result ?? [])];
  const lines = [whenAndWhere(item, start, reader, now)];
  if (results.length > 0) lines.push(weatherReport(place, results));
  const late = group.every(({ fireAt }) => now - fireAt >= LATE_AFTER);
  const title = late ? `Late: ${item.title}` : item.title;
  const body = lines.join('\n');
  const quiet = superseded || !rows.some(({ alerts }) => alerts);
  const notice: AlertContent['notice'] = {
    about: 'alert',
    itemId: item.id,
    ...(originalStart && { originalStart }),
    ...(quiet && { quiet }),
  };
  return { id: carrier.id, rows, content: { title, body, line: `${title} · ${body}`, notice } };
}

/** Data that cannot be worded, such as a zone that this runtime does not know, still gets its reminder. */
function titleOnly({ id, occurrence: { item } }: FreshRow, group: FreshRow[], error: unknown): Alert {
  console.error(`Alert ${id} could not be worded.`, error);
  const body = 'Open Brolly for the details.';
  return {
    id,
    rows: group.map((row) => ({ id: row.id })),
    content: { title: item.title, body, line: item.title, notice: { about: 'alert', itemId: item.id } },
  };
}
