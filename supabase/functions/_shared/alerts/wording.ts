// The words of an alert, the same by push, on the phone's own notification and in Chat.
import type { Condition, Item } from '../schemas/item.ts';
import { formatDay, formatTime } from '../time/format.ts';
import { addDays, dateOf, timeOf } from '../time/local.ts';
import { toLocal } from '../time/zone.ts';
import type { Reader, Verdict } from '../weather/check.ts';
import type { WeatherPlace } from '../weather/place.ts';

/** "Today at 5:00 PM, Studio 3", for someone who reads it at `readAt`. */
export function whenAndWhere(
  item: Pick<Item, 'locationText'>,
  start: number,
  reader: Reader,
  readAt: number,
): string {
  const local = toLocal(start, reader.timeZone);
  const today = dateOf(toLocal(readAt, reader.timeZone));
  const nearDays = { [today]: 'Today', [addDays(today, 1)]: 'Tomorrow' };
  const day = nearDays[dateOf(local)] ?? formatDay(local, today);
  const when = `${day} at ${formatTime(timeOf(local), reader.clock24)}`;
  return item.locationText ? `${when}, ${item.locationText}` : when;
}

/** "London: Rain likely (70%) — take an umbrella". Several failed checks say so once. */
export function weatherReport(place: WeatherPlace | null, results: string[]): string {
  const findings = [...new Set(results)].join('. ');
  return place ? `${place.name}: ${findings}` : findings;
}

/** "Warn me if…" stays silent only when the forecast is known to be fine. */
export const raisesAlert = (condition: Pick<Condition, 'alwaysAlert'>, verdict: Verdict): boolean =>
  condition.alwaysAlert || verdict.outcome !== 'clear';
