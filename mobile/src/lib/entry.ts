import {
  dateOf,
  formatDayTime,
  formatTime,
  timeOf,
  zoneName,
  type DateStyle,
  type Entry,
  type LocalDateTime,
} from './shared';

/** The three colours of the calendar, named as in the theme. */
export const MARK_LABELS = { event: 'Event', reminder: 'Reminder', shared: 'Shared event' } as const;
export type Mark = keyof typeof MARK_LABELS;

export const markOf = (entry: Pick<Entry, 'kind' | 'shared'>): Mark => (entry.shared ? 'shared' : entry.kind);

/** The start on the clock of the item's own zone, which is the clock that edits are made on. */
export const ownClock = (entry: Entry): LocalDateTime => entry.elsewhere?.local ?? entry.local;

/** "9:00 AM in New York", when the item's own clock reads differently from the viewer's. */
export function otherClock({ local, elsewhere }: Entry, style: DateStyle): string | null {
  if (!elsewhere) return null;
  const sameDay = dateOf(elsewhere.local) === dateOf(local);
  const when = sameDay
    ? formatTime(timeOf(elsewhere.local), style.clock24)
    : formatDayTime(elsewhere.local, style);
  return `${when} in ${zoneName(elsewhere.timeZone)}`;
}
