// Which days a rule falls on. This is the one place that calls the RRULE library.
import { RRuleTemporal } from 'rrule-temporal';
import { cached } from '../time/cached.ts';
import { formatRule, isSubDaily, type Rule } from './rule.ts';
import { firstAtLeast, type Finder } from './search.ts';

/** The calendar's bounds. The last also ends the search for a day that never comes. */
export const FIRST_YEAR = 1900;
export const LAST_YEAR = 2199;

function expandYear(dayRule: string, year: number): number[] {
  // A week can straddle New Year, and BYSETPOS has to see the whole of it.
  const rruleString = `DTSTART:${year - 1}1225T000000Z\nRRULE:${dayRule};UNTIL=${year}1231T000000Z`;
  const days = new RRuleTemporal({ rruleString }).all().map((day) => day.epochMilliseconds);
  return days.filter((day) => day >= Date.UTC(year, 0));
}

/** Takes a rule with no start, interval, time or end, so "every Tuesday" is expanded once for all who use it. */
const sharedFinder = cached(5000, (dayRule: string): Finder => {
  const daysOf = cached(LAST_YEAR - FIRST_YEAR, (year: number) => expandYear(dayRule, year));
  return (midnight) => {
    for (let year = new Date(midnight).getUTCFullYear(); year <= LAST_YEAR; year++) {
      const day = firstAtLeast(daysOf(year), midnight);
      if (day !== undefined) return day;
    }
    return Infinity;
  };
});

function inMonths(dayFrom: Finder, months: number[]): Finder {
  return (midnight) => {
    let day = dayFrom(midnight);
    while (day < Infinity) {
      const date = new Date(day);
      if (months.includes(date.getUTCMonth() + 1)) break;
      day = dayFrom(Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + 1));
    }
    return day;
  };
}

/** Searches the midnights of a rule's days, in wall time, ignoring INTERVAL. The rule must name its days. */
export const dayFinder = cached(5000, (rule: Rule): Finder => {
  const { byDay, byMonth, byWeekNo, byYearDay, byMonthDay, bySetPos, weekStart } = rule;
  const days: Rule = { freq: isSubDaily(rule) ? 'DAILY' : rule.freq, interval: 1, byDay, byMonthDay };
  if (!byMonth || byWeekNo || byYearDay || bySetPos) {
    return sharedFinder(formatRule({ ...days, byMonth, byWeekNo, byYearDay, bySetPos, weekStart }));
  }
  // Here the months only filter. Leaving them out lets a year of birthdays share 31 expansions.
  const freq = days.freq === 'YEARLY' ? 'MONTHLY' : days.freq;
  return inMonths(sharedFinder(formatRule({ ...days, freq })), byMonth);
});
