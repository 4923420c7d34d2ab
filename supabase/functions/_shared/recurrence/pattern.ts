// A rule on the wall clock, with no zone, end or exceptions. An occurrence has to be on one of the
// rule's days, at one of its times and in a period that INTERVAL keeps. Each of the three can leap to
// its next match, so the cost of a search does not grow with the age or the density of a series.
import { cached } from '../time/cached.ts';
import { DAY, HOUR, midnightOf, MINUTE } from '../time/local.ts';
import { dayFinder } from './days.ts';
import { isSubDaily, type Rule } from './rule.ts';
import { firstAtLeast, type Finder } from './search.ts';

const PERIOD_LENGTH = { MINUTELY: MINUTE, HOURLY: HOUR, DAILY: DAY, WEEKLY: 7 * DAY };
const A_MONDAY = Date.UTC(1970, 0, 5);
/** Parts of a rule that have not agreed after this many leaps contradict each other. */
const MOST_LEAPS = 5000;

const upTo = (length: number): number[] => Array.from({ length }, (_, index) => index);

/** Spells out the days that RFC 5545 takes from the start when a rule names none. */
export function withDaysOf(rule: Rule, startWall: number): Rule {
  if (rule.byDay || rule.byMonthDay || rule.byYearDay) return rule;
  const start = new Date(startWall);
  const byMonthDay = [start.getUTCDate()];
  if (rule.freq === 'WEEKLY' || rule.byWeekNo) {
    return { ...rule, byDay: [{ weekday: (start.getUTCDay() + 6) % 7 }] };
  }
  if (rule.freq === 'MONTHLY') return { ...rule, byMonthDay };
  if (rule.freq === 'YEARLY') {
    return { ...rule, byMonthDay, byMonth: rule.byMonth ?? [start.getUTCMonth() + 1] };
  }
  return rule;
}

/** The times of day that a rule allows before INTERVAL applies, in milliseconds from midnight. */
export function allowedTimes(rule: Rule, startWall: number): number[] {
  const time = startWall - midnightOf(startWall);
  const hours = rule.byHour ?? (isSubDaily(rule) ? upTo(24) : [Math.floor(time / HOUR)]);
  const minutes = rule.byMinute ?? (rule.freq === 'MINUTELY' ? upTo(60) : [Math.floor(time / MINUTE) % 60]);
  const times: number[] = [];
  for (const hour of hours) {
    for (const minute of minutes) times.push(hour * HOUR + minute * MINUTE);
  }
  return times;
}

/** The times at which it happens on each of its days, or null if they drift, as "every 5 hours" does. */
export function dailyTimes(rule: Rule, startWall: number): number[] | null {
  const times = allowedTimes(rule, startWall);
  if (!isSubDaily(rule)) return times;
  if (DAY % (rule.interval * (rule.freq === 'HOURLY' ? HOUR : MINUTE)) !== 0) return null;
  const keptFrom = periodFinder(rule, startWall);
  const midnight = midnightOf(startWall);
  return times.filter((time) => keptFrom(midnight + time) === midnight + time);
}

/** Numbers the rule's minutes, hours, days, weeks, months or years. */
function periodsOf({ freq, weekStart = 0 }: Rule) {
  if (freq === 'MONTHLY' || freq === 'YEARLY') {
    const months = freq === 'YEARLY' ? 12 : 1;
    return {
      indexOf(wall: number) {
        const date = new Date(wall);
        return Math.floor(((date.getUTCFullYear() - 1970) * 12 + date.getUTCMonth()) / months);
      },
      startOf: (index: number) => Date.UTC(1970, index * months),
    };
  }
  const origin = A_MONDAY + weekStart * DAY;
  const length = PERIOD_LENGTH[freq];
  return {
    indexOf: (wall: number) => Math.floor((wall - origin) / length),
    startOf: (index: number) => origin + index * length,
  };
}

function periodFinder(rule: Rule, startWall: number): Finder {
  if (rule.interval === 1) return (from) => from;
  const { indexOf, startOf } = periodsOf(rule);
  const first = indexOf(startWall);
  return (from) => {
    const kept = first + Math.ceil((indexOf(from) - first) / rule.interval) * rule.interval;
    return Math.max(from, startOf(kept));
  };
}

/** A rule by the minute allows up to 1,440 times whatever its start, so its series share one list. */
const minutelyTimes = cached(500, (rule: Rule) => allowedTimes(rule, 0));

/** Searches a rule's wall times, on either side of the start that sets its phase. */
export function wallFinder(rule: Rule, startWall: number): Finder {
  const dayFrom = dayFinder(withDaysOf(rule, startWall));
  const times = rule.freq === 'MINUTELY' ? minutelyTimes(rule) : allowedTimes(rule, startWall);
  const keptFrom = periodFinder(rule, startWall);
  const seconds = (startWall - midnightOf(startWall)) % MINUTE;

  return (from) => {
    let wall = from - seconds;
    for (let leaps = 0; leaps < MOST_LEAPS; leaps++) {
      const day = dayFrom(midnightOf(wall));
      if (day === Infinity) break;
      const time = firstAtLeast(times, wall - day);
      wall = keptFrom(day + (time ?? DAY));
      if (time !== undefined && wall === day + time) return wall + seconds;
    }
    return Infinity;
  };
}
