// A rule whose days all come some days earlier or later. Months differ in length, so not every rule has one:
// each likely spelling is tried, and taken only if it gives the right days.
import { DAY } from '../time/local.ts';
import { wallFinder } from './pattern.ts';
import type { Rule } from './rule.ts';
import { unclamped } from './short-months.ts';

/** Dates and weekdays pair up in every way within 28 years. */
const CALENDAR_CYCLE = 28 * 366 * DAY;

const wrap = (value: number, size: number): number => ((value % size) + size) % size;
const sorted = (numbers: number[]): number[] => [...new Set(numbers)].sort((a, b) => a - b);

/** "The second Monday" is the Monday among the 8th to the 14th. */
function asDates(rule: Rule): Rule {
  if (rule.byMonthDay || !rule.byDay?.some((day) => day.nth)) return rule;
  const week = (nth: number) => [0, 1, 2, 3, 4, 5, 6].map((day) => nth * 7 - Math.sign(nth) * day);
  return {
    ...rule,
    byDay: sorted(rule.byDay.map((day) => day.weekday)).map((weekday) => ({ weekday })),
    byMonthDay: sorted(rule.byDay.flatMap((day) => week(day.nth ?? 1))),
  };
}

/** There is no day 0: the day before the 1st is day -1, the last of the month before. */
function shiftDate(date: number, days: number): number {
  const shifted = date + days;
  return Math.sign(shifted) === Math.sign(date) ? shifted : shifted + Math.sign(days);
}

function spellings(saved: Rule, start: number, days: number): Rule[] {
  const rule = asDates(unclamped(saved) ?? saved);
  const newStart = new Date(start + days * DAY);
  const months = newStart.getUTCMonth() - new Date(start).getUTCMonth();
  const turned: Rule = {
    ...rule,
    byDay: rule.byDay?.map((day) => ({ ...day, weekday: wrap(day.weekday + days, 7) })),
    byMonth: rule.byMonth && sorted(rule.byMonth.map((month) => wrap(month - 1 + months, 12) + 1)),
  };
  const weekTurned = { ...turned, weekStart: wrap((rule.weekStart ?? 0) + days, 7) };
  if (!rule.byMonthDay) return [turned, weekTurned];

  const dateLists = [
    rule.byMonthDay.map((date) => shiftDate(date, days)),
    rule.byMonthDay.map((date) => shiftDate(date === 31 ? -1 : date, days)),
  ];
  return [[newStart.getUTCDate()], ...dateLists]
    .filter((dates) => dates.every((date) => Math.abs(date) <= 31))
    .map((dates) => ({ ...turned, byMonthDay: sorted(dates) }));
}

/** Takes a rule with no times and the midnight of its first day. */
export function shiftDays(rule: Rule, start: number, days: number): Rule | null {
  if (days === 0) return rule;
  const by = days * DAY;
  const oldFrom = wallFinder(rule, start);
  const ignoresMonths = ['DAILY', 'WEEKLY'].includes(rule.freq) && !rule.byMonth && !rule.byMonthDay;
  const end = start + (ignoresMonths ? 14 * rule.interval * DAY : CALENDAR_CYCLE);

  const givesSameDays = (spelling: Rule) => {
    const newFrom = wallFinder(spelling, start + by);
    for (let from = start; from < end; from = oldFrom(from) + DAY) {
      if (newFrom(from + by) !== oldFrom(from) + by) return false;
    }
    return true;
  };
  return spellings(rule, start, days).find(givesSameDays) ?? null;
}
