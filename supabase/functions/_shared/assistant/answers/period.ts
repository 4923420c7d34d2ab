// The stretches of time that a question is about.
import { LIMITS } from '../../schemas/limits.ts';
import type { ModelContext } from '../../schemas/model.ts';
import type { LocalDate, LocalDateTime } from '../../schemas/time.ts';
import type { ToolArguments } from '../../schemas/tools.ts';
import { formatDay, formatDayTime, formatTime, type DateStyle } from '../../time/format.ts';
import { addDays, dateOf, DAY, MINUTE, timeOf, wallOf } from '../../time/local.ts';
import { dateStyleOf, toInstant, toLocal } from '../../time/zone.ts';
import { firstFew } from '../wording.ts';

export type Query = ToolArguments<'list_upcoming'>;

/** Epoch milliseconds, the end excluded. */
export interface Stretch {
  from: number;
  to: number;
}

type Clock = Pick<ModelContext, 'user' | 'now'>;

function daysOf({ from, to }: Stretch, timeZone: string): LocalDate[] {
  const last = dateOf(toLocal(Math.min(to, from + LIMITS.occurrencesAhead * DAY) - 1, timeZone));
  const days: LocalDate[] = [];
  for (let day = dateOf(toLocal(from, timeZone)); day <= last; day = addDays(day, 1)) days.push(day);
  return days;
}

function askedStretches({ from, to, days, hours }: Query, { user: { timeZone }, now }: Clock): Stretch[] {
  const whole = { from: from ? toInstant(from, timeZone) : now, to: to ? toInstant(to, timeZone) : Infinity };
  if (!days && !hours) return [whole];

  const { from: opens, to: closes } = hours ?? { from: '00:00', to: '00:00' };
  return [...new Set(days ?? daysOf(whole, timeZone))].sort().map((day) => ({
    from: Math.max(from ? whole.from : -Infinity, toInstant(`${day}T${opens}`, timeZone)),
    to: Math.min(whole.to, toInstant(`${closes > opens ? day : addDays(day, 1)}T${closes}`, timeZone)),
  }));
}

/** In order. A period that is under way counts from now; one that is over is kept whole. */
export function stretchesOf(query: Query, clock: Clock): Stretch[] {
  if (query.focus === 'availability' && !(query.from || query.to || query.days || query.hours)) {
    return [{ from: clock.now, to: clock.now + MINUTE }];
  }
  const asked = askedStretches(query, clock).filter(({ from, to }) => from < to);
  const ahead = asked.filter(({ to }) => to > clock.now);
  return ahead.length > 0 ? ahead.map(({ from, to }) => ({ from: Math.max(from, clock.now), to })) : asked;
}

/** The day that the question is about, if it is about just one. */
export function onlyDayOf(
  { from, to, days }: Query,
  { user: { timeZone }, now }: Clock,
): LocalDate | undefined {
  const start = from ? toInstant(from, timeZone) : now;
  const asked = days ?? (to ? daysOf({ from: start, to: toInstant(to, timeZone) }, timeZone) : []);
  return asked.length === 1 ? asked[0] : undefined;
}

function timesInWords(from: LocalDateTime, to: LocalDateTime, { clock24 }: DateStyle): string {
  const [opens, closes] = [from, to].map((local) => formatTime(timeOf(local), clock24));
  if (wallOf(to) - wallOf(from) === MINUTE) return `at ${opens}`;
  if (['23:59', '00:00'].includes(timeOf(to))) return `from ${opens}`;
  return timeOf(from) === '00:00' ? `before ${closes}` : `from ${opens} to ${closes}`;
}

function rangeInWords(
  from: LocalDateTime | undefined,
  to: LocalDateTime | undefined,
  style: DateStyle,
): string {
  const isMidnight = (local: LocalDateTime) => timeOf(local) === '00:00';
  const start = from && (isMidnight(from) ? formatDay(from, style.today) : formatDayTime(from, style));
  if (!to) return start ? `from ${start}` : '';

  const lastDay = isMidnight(to) ? addDays(dateOf(to), -1) : dateOf(to);
  if (lastDay !== dateOf(from ?? style.today)) {
    const end = isMidnight(to) ? formatDay(lastDay, style.today) : formatDayTime(to, style);
    return `from ${start ?? 'now'} to ${end}`;
  }
  const day = lastDay === style.today ? 'today' : `on ${formatDay(lastDay, style.today)}`;
  const opens = from ?? `${lastDay}T00:00`;
  return isMidnight(opens) && isMidnight(to) ? day : `${day} ${timesInWords(opens, to, style)}`;
}

/** "on Thu 14 Jan from 12:00 PM to 5:00 PM", so that a misread question shows. Empty when none was named. */
export function periodInWords({ from, to, days, hours }: Query, clock: Clock): string {
  const style = dateStyleOf(clock.user, clock.now);
  const { timeZone } = clock.user;
  const [start, end] = [from, to].map((when) => when && toLocal(toInstant(when, timeZone), timeZone));
  const dates = days
    ? `on ${firstFew(days.map((day) => formatDay(day, style.today)))}`
    : rangeInWords(start === toLocal(clock.now, timeZone) ? undefined : start, end, style);
  const times = hours
    ? timesInWords(`${style.today}T${hours.from}`, `${style.today}T${hours.to}`, style)
    : '';
  return `${dates} ${times}`.trim();
}
