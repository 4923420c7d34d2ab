import { addDays, daysInMonth, MONTHS, WEEKDAYS, weekdayOf, type DateRange, type LocalDate } from './shared';

/** A calendar month: 2027-01. */
export type Month = string;

export const monthOf = (date: LocalDate): Month => date.slice(0, 7);
export const firstDayOf = (month: Month): LocalDate => `${month}-01`;
export const dayNumber = (date: LocalDate): number => Number(date.slice(8, 10));
/** January is 1. */
export const monthNumber = (date: Month | LocalDate): number => Number(date.slice(5, 7));
const yearNumber = (date: Month | LocalDate): number => Number(date.slice(0, 4));

export const monthLength = (date: Month | LocalDate): number =>
  daysInMonth(yearNumber(date), monthNumber(date));

export function addMonths(month: Month, count: number): Month {
  return monthOf(new Date(Date.UTC(yearNumber(month), monthNumber(month) - 1 + count)).toISOString());
}

/** The whole weeks, Monday to Sunday, that a month's grid shows. */
export function gridRange(month: Month): DateRange {
  const first = firstDayOf(month);
  const last = addDays(first, monthLength(month) - 1);
  return { from: addDays(first, -weekdayOf(first)), to: addDays(last, 6 - weekdayOf(last)) };
}

export function gridWeeks(month: Month): LocalDate[][] {
  const { from, to } = gridRange(month);
  const weeks: LocalDate[][] = [];
  for (let monday = from; monday < to; monday = addDays(monday, 7)) {
    weeks.push(WEEKDAYS.map((_, weekday) => addDays(monday, weekday)));
  }
  return weeks;
}

/** "January 2027". */
export const formatMonth = (month: Month): string => `${MONTHS[monthNumber(month) - 1]} ${yearNumber(month)}`;

/** "Tuesday 12 January". */
export const formatLongDay = (date: LocalDate): string =>
  `${WEEKDAYS[weekdayOf(date)]} ${dayNumber(date)} ${MONTHS[monthNumber(date) - 1]}`;
