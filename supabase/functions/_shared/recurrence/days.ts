// Which days a rule falls on. This is the one place that calls the RRULE library.
import { RRuleTemporal } from 'rrule-temporal';
import { cached } from '../time/cached.ts';
import { firstAtLeast } from './search.ts';

/** The calendar's bounds. The last also ends the search for a day that never comes. */
export const FIRST_YEAR = 1900;
export const LAST_YEAR = 2199;

function expandYear(dayRule: string, year: number): number[] {
  // A week can straddle New Year, and BYSETPOS has to see the whole of it.
  const rruleString = `DTSTART:${year - 1}1225T000000Z\nRRULE:${dayRule};UNTIL=${year}1231T000000Z`;
  const days = new RRuleTemporal({ rruleString }).all().map((day) => day.epochMilliseconds);
  return days.filter((day) => day >= Date.UTC(year, 0));
}

/**
 * Takes a rule with no start, interval, time or end, so that "every Tuesday" is expanded once a year
 * for all who use it. Gives a search for its first day from some midnight on, or Infinity, in wall time.
 */
export const dayFinder = cached(5000, (dayRule: string) => {
  const daysOf = cached(50, (year: number) => expandYear(dayRule, year));
  return (midnight: number): number => {
    for (let year = new Date(midnight).getUTCFullYear(); year <= LAST_YEAR; year++) {
      const day = firstAtLeast(daysOf(year), midnight);
      if (day !== undefined) return day;
    }
    return Infinity;
  };
});
