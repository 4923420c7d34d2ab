// Runs one weather check for one occurrence.
import type { Coordinates } from '../places/find.ts';
import type { Viewer } from '../schemas/account.ts';
import type { Item } from '../schemas/item.ts';
import { formatTime } from '../time/format.ts';
import { addDays, dateOf, HOUR, MINUTE, timeOf } from '../time/local.ts';
import { instantToWall, isoOf, toInstant, toLocal } from '../time/zone.ts';
import type { Forecaster } from './forecaster.ts';
import { readHour, type Check, type Reading } from './rules.ts';

export const COULD_NOT_CHECK = "Couldn't check weather";
const USUAL_EVENT_MIN = 60;
const EVENING = '17:00';
const MORNING = '09:00';

/** How one person reads temperatures and times. */
export type Reader = Pick<Viewer, 'units' | 'clock24' | 'timeZone'>;

interface CheckRequest {
  check: Check;
  item: Pick<Item, 'kind' | 'durationMin' | 'timeZone'>;
  start: number;
  place: Coordinates | null;
  reader: Reader;
  forecaster: Forecaster | null;
}

export interface Verdict {
  outcome: 'holds' | 'clear' | 'unknown';
  /** Never names the place, because participants read it too. */
  text: string;
}

type TimedReading = Reading & { at: number };

/** The start hour decides the outcome; a worse hour after it is only mentioned. A failed forecast is `unknown`. */
export async function runCheck(request: CheckRequest): Promise<Verdict> {
  const { item, start, reader } = request;
  const end = start + (item.kind === 'event' ? (item.durationMin ?? USUAL_EVENT_MIN) * MINUTE : 0);
  const hours = hoursFrom(start, Math.max(end, frostWatchEnd(request)), item.timeZone);
  const [first, ...later] = await Promise.all(hours.map((at) => readAt(at, request)));
  if (!first) return { outcome: 'unknown', text: COULD_NOT_CHECK };

  const outcome = first.holds ? 'holds' : 'clear';
  const plain = first.advice ? `${first.finding} — ${first.advice}` : first.finding;
  const worst = later.reduce<TimedReading>((a, b) => (b?.holds && b.severity > a.severity ? b : a), first);
  if (worst === first) return { outcome, text: plain };

  const opening = first.holds ? plain : `${first.finding} at first`;
  const time = formatTime(timeOf(toLocal(worst.at, reader.timeZone)), reader.clock24);
  return { outcome, text: `${opening}. ${worst.at < end ? 'By' : 'Frost by'} ${time}: ${worst.finding}` };
}

async function readAt(at: number, request: CheckRequest): Promise<TimedReading | null> {
  const { check, place, reader, forecaster } = request;
  if (!place || !forecaster) return null;
  const hour = await forecaster.getHourlyForecast(place.lat, place.lon, isoOf(at)).catch(() => null);
  const reading = hour && readHour(check, hour, reader.units);
  return reading && { ...reading, at };
}

/** Whoever asks about frost in the evening cares about the whole night. */
function frostWatchEnd({ check, item, start }: CheckRequest): number {
  if (check.rule !== 'below_temp' || check.threshold === null || check.threshold > 0) return start;
  const local = toLocal(start, item.timeZone);
  if (timeOf(local) < EVENING) return start;
  return toInstant(`${addDays(dateOf(local), 1)}T${MORNING}`, item.timeZone);
}

/** The start, then each full hour before the end, for less than a day so that a clock time names one hour. */
function hoursFrom(start: number, end: number, timeZone: string): number[] {
  const firstFullHour = start - (instantToWall(start, timeZone) % HOUR) + HOUR;
  const fullHours = Array.from({ length: 23 }, (_, count) => firstFullHour + count * HOUR);
  return [start, ...fullHours.filter((at) => at < end)];
}
