// Where a series starts and ends, and which dates it skips.
import { MONTHS } from '../../time/format.ts';
import { DAY, midnightOf, MINUTE } from '../../time/local.ts';
import type { Days, Details } from '../spans/values.ts';
import { ask } from './ask.ts';
import { isOneDay, partsOf, type Calendar, type Run } from './calendar.ts';
import { findDays, findRun } from './days.ts';
import { minuteOf, readHour } from './hours.ts';
import type { Pattern } from './pattern.ts';
import type { When } from './types.ts';

const RECENT = 60 * DAY;

/** Wall times. `from` may be past: it then only sets which weeks "every other" keeps. */
export interface Bounds {
  from?: number;
  /** The day that the user named as the first. */
  firstDay?: number;
  /** Included. Infinity for a series with no end. */
  to: number;
  skip: Run[];
}

export const endOfDay = (day: number): number => day + DAY - MINUTE;

/** "Starting 5 January", said on the 7th, may be two days ago or next year. */
export function startRun(start: Days, calendar: Calendar): Run {
  const date = start.type === 'both' ? start.second : start;
  if (date.type === 'date' && date.month && !date.year) {
    const { year } = partsOf(calendar.today);
    const since = calendar.today - Date.UTC(year, date.month - 1, date.day);
    const named = `${date.day} ${MONTHS[date.month - 1]}`;
    if (since > 0 && since <= RECENT)
      ask('start', `${named} has passed. Count from then, or start next year?`, [
        `${named} ${year}`,
        `${named} ${year + 1}`,
      ]);
  }
  return findRun(start, calendar, 'start');
}

/** "Until" and "through" a date include it. "Until June" ends with May, and "through June" with June. */
export function lastDayOf(
  { days, short }: NonNullable<Details['end']>,
  calendar: Calendar,
  from: number,
): number {
  const run = findRun(days, calendar, 'end', from);
  if (!short || isOneDay(run)) return run.to;
  if (run.from > from) return run.from - DAY;
  return days.type === 'month' ? findRun(days, calendar, 'end', run.to + DAY).from - DAY : run.to;
}

function gapsBetween(runs: Run[]): Run[] {
  const inOrder = runs.toSorted((a, b) => a.from - b.from);
  const gaps = inOrder
    .slice(1)
    .map((run, index) => ({ from: (inOrder[index] as Run).to + DAY, to: run.from - DAY }));
  return gaps.filter(({ from, to }) => from <= to);
}

function lastMoment({ end, endClock }: When, calendar: Calendar, from: number): number {
  if (!end) return Infinity;
  const day = lastDayOf(end, calendar, from);
  return endClock ? day + readHour(endClock, { clock24: calendar.style.clock24 }) * MINUTE : endOfDay(day);
}

/** Undefined once the first of `periods` has begun, so that an interval counts from the next occurrence. */
function getFutureStart(periods: Run[], { today }: Calendar): number | undefined {
  const start = Math.min(...periods.map(({ from }) => from));
  return start > today ? start : undefined;
}

export function resolveBounds({ within = [], firstDay }: Pattern, when: When, calendar: Calendar): Bounds {
  const start = when.start && startRun(when.start, calendar);
  const opens = within.length > 0 ? getFutureStart(within, calendar) : firstDay;
  const closes = within.length > 0 ? endOfDay(Math.max(...within.map((run) => run.to))) : Infinity;
  const from = start ? Math.max(start.from, opens ?? -Infinity) : opens;

  const earliestDay = Math.max(from ?? -Infinity, midnightOf(calendar.typedAt));
  const skipped = when.except?.flatMap(({ days = [] }) => days) ?? [];
  return {
    from: from !== undefined && when.startClock ? from + minuteOf(when.startClock) * MINUTE : from,
    firstDay: start && isOneDay(start) ? start.from : firstDay,
    to: Math.min(closes, lastMoment(when, calendar, earliestDay)),
    skip: [...gapsBetween(within), ...findDays(skipped, calendar, 'exclusion', earliestDay)],
  };
}
