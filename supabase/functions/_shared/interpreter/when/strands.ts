// A strand is what one RRULE can hold: some days, and times that have the same minutes in each of their hours.
import { wallFinder } from '../../recurrence/pattern.ts';
import type { Rule } from '../../recurrence/rule.ts';
import type { Finder } from '../../recurrence/search.ts';
import { atTimes } from '../../recurrence/series.ts';
import { clampToMonthEnd, missingDays } from '../../recurrence/short-months.ts';
import { DAY, MINUTE } from '../../time/local.ts';
import type { DayRule } from './day-rules.ts';
import { DAY_MIN, type Start } from './hours.ts';
import { groupsOf } from './lists.ts';

export interface Strand {
  rule: Rule;
  /** Searches its wall times. */
  wallFrom: Finder;
  durationMin?: number;
}

const isEveryDay = ({ freq, interval, byDay }: Rule) => freq === 'DAILY' && interval === 1 && !byDay;

/** "Friday nights at 1" falls on Saturdays. Days of the month keep their date. */
const spillsOver = (rule: Rule, { minute }: Start) =>
  minute >= DAY_MIN && (rule.freq === 'WEEKLY' || (rule.freq === 'DAILY' && !isEveryDay(rule)));

function aDayLater(rule: Rule): Rule {
  const byDay = rule.byDay?.map(({ weekday }) => ({ weekday: (weekday + 1) % 7 }));
  return { ...rule, byDay, ...(rule.freq === 'WEEKLY' && rule.interval > 1 && { weekStart: 1 }) };
}

function sharingOneRule(rule: Rule, starts: Start[]): [Start, ...Start[]][] {
  const picksByPosition = rule.bySetPos || (rule.freq !== 'DAILY' && missingDays(rule).length > 0);
  if (picksByPosition) return starts.map((start) => [start]);
  const kindOf = (start: Start) => `${start.durationMin} ${spillsOver(rule, start)}`;
  const hours = groupsOf(starts, (start) => `${kindOf(start)} ${Math.floor(start.minute / 60)}`);
  const alike = groupsOf(hours, (hour) => `${kindOf(hour[0])} ${hour.map(({ minute }) => minute % 60)}`);
  return alike.map((group) => group.flat() as [Start, ...Start[]]);
}

/** "Every other…" counts from the first occurrence at or after `from`, whichever strand that falls in. */
export function strandsOf(dayRules: DayRule[], starts: Start[], from: number): Strand[] {
  const parts = dayRules.flatMap(({ rule: days, firstDay }) =>
    sharingOneRule(days, starts).map((group) => {
      const spills = spillsOver(days, group[0]);
      const times = group.map(({ minute }) => (minute % DAY_MIN) * MINUTE).sort((a, b) => a - b);
      const rule = clampToMonthEnd(spills ? aDayLater(days) : days);
      const timed = atTimes(rule, times);
      const earliest = firstDay === undefined ? from : firstDay + (spills ? DAY : 0);
      const first = wallFinder({ ...timed, interval: 1 }, 0)(earliest);
      return { rule: times.length > 1 ? timed : rule, timed, first, ownPhase: firstDay !== undefined, group };
    }),
  );

  const earliest = Math.min(...parts.map(({ first }) => first));
  return parts
    .filter(({ first }) => first < Infinity)
    .map(({ rule, timed, first, ownPhase, group }) => ({
      rule,
      wallFrom: wallFinder(timed, ownPhase ? first : earliest),
      durationMin: group[0].durationMin,
    }));
}

/** A step that runs on through day and night: "every 8 hours from 6am". */
export function steadyStrand(stepMin: number, first: number, durationMin?: number): Strand {
  const rule: Rule =
    stepMin % 60 === 0 ? { freq: 'HOURLY', interval: stepMin / 60 } : { freq: 'MINUTELY', interval: stepMin };
  return {
    rule,
    wallFrom: (from) =>
      first + Math.max(0, Math.ceil((from - first) / (stepMin * MINUTE))) * stepMin * MINUTE,
    durationMin,
  };
}
