// A rota such as "4 on, 4 off" is saved as several series. This finds it again, so that it is shown as one.
import type { Series } from '../schemas/item.ts';
import { DAY, midnightOf } from '../time/local.ts';
import { wallFinder } from './pattern.ts';
import { parseRule } from './rule.ts';
import type { Finder } from './search.ts';
import { firstWallOf, startFinder, startsBetween } from './starts.ts';

const LONGEST_CYCLE = 366;

export interface Rota<Part extends Series = Series> {
  /** Earliest first. */
  parts: [Part, ...Part[]];
  daysOn: number;
  daysOff: number;
  /** The wall times of all its days on, with no start or end. */
  wallFrom: Finder;
}

/** After how many days a series repeats itself. Zero when it depends on the calendar or the hour. */
function cycleOf({ rrule }: Series): number {
  if (!rrule) return 0;
  const { freq, interval, byDay, byMonth, byMonthDay, byHour, byMinute } = parseRule(rrule);
  if (interval === 1 || byMonth || byMonthDay || byHour || byMinute) return 0;
  if (freq === 'WEEKLY') return interval * 7;
  return freq === 'DAILY' && !byDay ? interval : 0;
}

export const lastEndOf = (parts: Series[]): number =>
  Math.max(...parts.map(({ until }) => (until ? Date.parse(until) : Infinity)));

/** True when no part starts late or ends early, which would leave holes in the pattern. */
function keepInStep(parts: Series[], start: number): boolean {
  const end = lastEndOf(parts);
  return parts.every((part) => {
    const endless = { ...part, rrule: part.rrule?.replace(/;COUNT=\d+/, '') ?? null, until: null };
    const endsEarly = part.until !== null && startFinder(endless)(Date.parse(part.until) + 1) <= end;
    return !endsEarly && firstWallOf(part) < start + cycleOf(part) * DAY;
  });
}

function asRota<Part extends Series>(alike: Part[]): Rota<Part>[] {
  const [first, ...others] = [...alike].sort((one, other) => firstWallOf(one) - firstWallOf(other));
  if (!first || others.length === 0) return [];
  const start = firstWallOf(first);
  const finders = alike.map((part) => wallFinder(parseRule(part.rrule ?? ''), firstWallOf(part)));
  const wallFrom: Finder = (from) => Math.min(...finders.map((find) => find(from)));

  const days = [...startsBetween(wallFrom, start, start + cycleOf(first) * DAY)];
  const lastDaysOn = days.filter((day) => wallFrom(day + 1) > day + DAY);
  if (lastDaysOn.length !== 1 || !keepInStep(alike, start)) return [];
  return [
    { parts: [first, ...others], daysOn: days.length, daysOff: cycleOf(first) - days.length, wallFrom },
  ];
}

/** The rotas among one plan's series: those of one time and length that make one run of days in each cycle. */
export function rotasIn<Part extends Series & { durationMin?: number | null }>(plan: Part[]): Rota<Part>[] {
  const alike = new Map<string, Part[]>();
  for (const part of plan.filter((series) => cycleOf(series) > 0 && cycleOf(series) <= LONGEST_CYCLE)) {
    const start = firstWallOf(part);
    const key = [
      cycleOf(part),
      part.timeZone,
      start - midnightOf(start),
      part.durationMin,
      !part.until,
    ].join();
    alike.set(key, [...(alike.get(key) ?? []), part]);
  }
  return [...alike.values()].flatMap(asRota);
}

/** A plan's series in the groups that a person thinks of as one schedule: each rota, and each other series. */
export function schedulesIn<Part extends Series>(plan: Part[]): [Part, ...Part[]][] {
  const rotas = rotasIn(plan).map(({ parts }) => parts);
  const groups = plan.map((part): [Part, ...Part[]] => rotas.find((rota) => rota.includes(part)) ?? [part]);
  return [...new Set(groups)];
}
