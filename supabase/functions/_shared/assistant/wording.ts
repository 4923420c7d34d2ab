// How replies name times and occurrences.
import type { Entry } from '../schemas/item.ts';
import { formatDay, formatDayTime, formatTime, joinWords, zoneName, type DateStyle } from '../time/format.ts';
import { dateOf, timeOf } from '../time/local.ts';

export const quoted = (text: string): string => `“${text}”`;

/** "a, b, c and 4 more". */
export const firstFew = (phrases: string[], count = 3): string =>
  joinWords(
    phrases.length > count ? [...phrases.slice(0, count), `${phrases.length - count} more`] : phrases,
  );

/** "2:00 PM (9:00 AM New York time)". */
export function timeInWords({ local, elsewhere }: Entry, style: DateStyle): string {
  const here = formatTime(timeOf(local), style.clock24);
  if (!elsewhere) return here;
  const there =
    dateOf(elsewhere.local) === dateOf(local)
      ? formatTime(timeOf(elsewhere.local), style.clock24)
      : formatDayTime(elsewhere.local, style);
  return `${here} (${there} ${zoneName(elsewhere.timeZone)} time)`;
}

export const startInWords = (entry: Entry, style: DateStyle): string =>
  `${formatDay(entry.local, style.today)} at ${timeInWords(entry, style)}`;

/** "“Yoga” on Sat 16 Jan at 2:00 PM". */
export const entryInWords = (entry: Entry, style: DateStyle): string =>
  `${quoted(entry.title)} on ${startInWords(entry, style)}`;
