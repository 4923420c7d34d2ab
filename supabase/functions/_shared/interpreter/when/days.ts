// The reading rules for dates and periods.
import { FIRST_YEAR, LAST_YEAR } from '../../recurrence/days.ts';
import { joinWords, MONTHS, ordinal, WEEKDAYS } from '../../time/format.ts';
import { DAY, daysInMonth, midnightOf } from '../../time/local.ts';
import type { DaysOf } from '../spans/days.ts';
import type { Days, Slot } from '../spans/values.ts';
import { ask, resolved } from './ask.ts';
import {
  dayWords,
  isOneDay,
  longestMonth,
  monthsFrom,
  nthDayOf,
  oneDay,
  partsOf,
  plus,
  weekdayFrom,
  weekOf,
  type Calendar,
  type Run,
} from './calendar.ts';

const OPEN_YEAR = 1;

interface View {
  calendar: Calendar;
  slot: Slot;
  /** The first day that "Friday" or "the 15th" can mean. */
  from: number;
  /** Takes the other meaning of words that have two. */
  otherwise: boolean;
}

function tomorrow({ calendar, otherwise }: View): number {
  return calendar.inSmallHours && otherwise ? calendar.today : calendar.today + DAY;
}

/** While this week's Friday is still to come, "next Friday" is that one to some and a week later to others. */
function nextWeekday(weekday: number, { calendar: { today }, otherwise }: View): number {
  const thisWeeks = weekOf(today).from + weekday * DAY;
  return thisWeeks > today && otherwise ? thisWeeks : thisWeeks + 7 * DAY;
}

function namedWeekday({ weekday, which }: DaysOf<'weekday'>, view: View): number {
  const { today } = view.calendar;
  if (which === 'next') return nextWeekday(weekday, view);
  if (which === 'last') return weekdayFrom(today - 7 * DAY, weekday);
  return weekdayFrom(which === 'coming' ? Math.max(view.from, today + DAY) : view.from, weekday);
}

function noSuchDate(day: number, month: number, year: number, { slot, calendar }: View): never {
  const { to: last } = monthsFrom(year, month);
  const chips = [last, last + DAY]
    .filter((other) => other >= calendar.today)
    .map((other) => dayWords(other, calendar));
  return ask(slot, `${MONTHS[month - 1]} ${year} has no ${ordinal(day)}. Which day do you mean?`, chips);
}

function nextSuchDate({ day, month, year }: Omit<DaysOf<'date'>, 'type'>, view: View): number {
  const start = partsOf(view.from);
  const lastDay = month && year ? daysInMonth(year, month) : longestMonth(month ?? 1);
  if (day < 1 || day > lastDay) {
    const named = month ?? start.month;
    noSuchDate(day, named, year ?? start.year + Number(named < start.month), view);
  }
  if (month && year !== undefined) return Date.UTC(year, month - 1, day);
  for (let later = month ?? start.month; ; later += month ? 12 : 1) {
    const date = Date.UTC(start.year, later - 1, day);
    if (date >= view.from && day <= daysInMonth(start.year, later)) return date;
  }
}

/** 3/4 has two meanings. 25/12 and 12/25 have one. */
function numericDate({ first, second, year }: DaysOf<'numeric'>, view: View): number {
  const dayFirst = first > 12 || (second <= 12 && view.otherwise);
  return nextSuchDate(
    dayFirst ? { day: first, month: second, year } : { day: second, month: first, year },
    view,
  );
}

function weekendOf(day: number): Run {
  const { to } = weekOf(day);
  return { from: to - DAY, to };
}

function currentPeriod({ unit, plus: later }: DaysOf<'current'>, today: number): Run {
  const { year, month } = partsOf(today);
  if (unit === 'year') return monthsFrom(year + later, 1, 12);
  if (unit === 'quarter') return monthsFrom(year, month - ((month - 1) % 3) + later * 3, 3);
  if (unit === 'month') return monthsFrom(year, month + later);
  return (unit === 'week' ? weekOf : weekendOf)(today + later * 7 * DAY);
}

function nthDay({ day, within }: DaysOf<'nth'>, view: View): number {
  const period = runOf(within, view);
  const found = nthDayOf(period, day) ?? ask(view.slot, 'There is no such day then. Which day do you mean?');
  const comesAgain = within.type === 'month' && !within.year && !within.last;
  return found < view.from && comesAgain
    ? nthDay({ type: 'nth', day, within }, { ...view, from: period.to + DAY })
    : found;
}

/** "1 to 20 August", said on the 12th, is the stretch under way and not next year's. */
function rangeOfDays(days: DaysOf<'range'>, view: View): Run {
  const startingFrom = (earliest: number): Run => {
    const { from } = runOf(days.from, { ...view, from: earliest });
    return { from, to: runOf(days.to, { ...view, from }).to };
  };
  const coming = startingFrom(view.from);
  if (openness(days.from) === OPEN_YEAR) {
    const earlier = resolved(() => startingFrom(plus(coming.from, { count: -1, unit: 'year' }))).value;
    const isUnderWay =
      earlier && earlier.to >= view.from && (earlier.to < coming.to || coming.to < coming.from);
    if (isUnderWay) return earlier;
  }
  return coming.to >= coming.from
    ? coming
    : ask(view.slot, 'Those days end before they begin. Which days do you mean?');
}

/** How much a description leaves open: nothing, the year, the month or the week. */
export function openness(days: Days): number {
  if (days.type === 'weekday') return 3;
  if (days.type === 'range') return openness(days.from);
  if (days.type === 'date' && !days.month) return 2;
  const hasMonth = days.type === 'date' || days.type === 'numeric' || days.type === 'month';
  return hasMonth && !days.year ? OPEN_YEAR : 0;
}

function contradiction(open: Days, found: Run, fixed: Run, { slot, calendar }: View): never {
  const chipsOf = (days: number[]) =>
    days.filter((day) => day >= calendar.today).map((day) => dayWords(day, calendar));
  if (open.type !== 'weekday' || !isOneDay(fixed)) {
    return ask(slot, 'Those are different days. Which do you mean?', chipsOf([fixed.from, found.from]));
  }
  const { day, month, weekday } = partsOf(fixed.from);
  const nearest = weekdayFrom(Math.max(fixed.from - 3 * DAY, calendar.today), open.weekday);
  const fault = `${day} ${MONTHS[month - 1]} is a ${WEEKDAYS[weekday]}, not a ${WEEKDAYS[open.weekday]}.`;
  return ask(slot, `${fault} Which day do you mean?`, chipsOf([fixed.from, nearest]));
}

/** The more open description is looked for inside the other: "Friday" in "next week", or in "12 March". */
function sameDay({ first, second, corrected }: DaysOf<'both'>, view: View): Run {
  const firstIsOpen =
    openness(first) > openness(second) || (openness(first) === openness(second) && second.type === 'month');
  const [open, other] = firstIsOpen ? [first, second] : [second, first];
  const fixed = runOf(other, view);
  // Of a month's Fridays, only those still to come are choices.
  const hasChoices = open.type === 'weekday' && fixed.to - fixed.from >= 7 * DAY && fixed.to >= view.from;
  const from = hasChoices ? Math.max(fixed.from, view.from) : fixed.from;
  const found = runOf(open.type === 'weekday' ? { ...open, which: undefined } : open, { ...view, from });
  const overlap = { from: Math.max(found.from, fixed.from), to: Math.min(found.to, fixed.to) };
  if (overlap.from > overlap.to)
    return corrected ? runOf(second, view) : contradiction(open, found, fixed, view);
  if (open.type === 'weekday' && found.from + 7 * DAY <= fixed.to) {
    const choices = [0, 7, 14, 21, 28]
      .map((days) => found.from + days * DAY)
      .filter((day) => day <= fixed.to);
    ask(
      view.slot,
      `Which ${WEEKDAYS[open.weekday]}?`,
      choices.map((day) => dayWords(day, view.calendar)),
    );
  }
  return overlap;
}

function runOf(days: Days, view: View): Run {
  const { today } = view.calendar;
  switch (days.type) {
    case 'today':
      return oneDay(today);
    case 'tomorrow':
      return oneDay(tomorrow(view));
    case 'weekday':
      return oneDay(namedWeekday(days, view));
    case 'date':
      return oneDay(nextSuchDate(days, view));
    case 'numeric':
      return oneDay(numericDate(days, view));
    case 'offset':
      return oneDay(
        inCalendar(plus(runOf(days.from, view)[days.by.count < 0 ? 'from' : 'to'], days.by), view.slot),
      );
    case 'nth':
      return oneDay(nthDay(days, view));
    case 'current':
      return currentPeriod(days, today);
    case 'around':
      return (days.unit === 'week' ? weekOf : weekendOf)(runOf(days.date, view).from);
    case 'month': {
      const { year, month } = partsOf(view.from);
      const coming = year + Number(days.month < month);
      return monthsFrom(days.year ?? (days.last ? coming - 1 : coming), days.month);
    }
    case 'year':
      return monthsFrom(days.year, 1, 12);
    case 'range':
      return rangeOfDays(days, view);
    case 'coming': {
      const from = days.from ? runOf(days.from, view).from : view.calendar.typedAt;
      return { from: midnightOf(from), to: midnightOf(inCalendar(plus(from, days.length), view.slot)) };
    }
    case 'both':
      return sameDay(days, view);
  }
}

export function inCalendar(wall: number, slot: Slot): number {
  if (wall >= Date.UTC(FIRST_YEAR, 0) && wall < Date.UTC(LAST_YEAR, 11, 31)) return wall;
  return ask(slot, `The calendar runs from ${FIRST_YEAR} to ${LAST_YEAR}. Which date do you mean?`);
}

const runWords = (run: Run, calendar: Calendar): string =>
  [...new Set([run.from, run.to])].map((day) => dayWords(day, calendar)).join(' to ');

/** The days that each description means. Where the words have two meanings that both hold, it asks. */
export function findDays(
  list: Days[],
  calendar: Calendar,
  slot: Slot,
  from = midnightOf(calendar.typedAt),
): Run[] {
  const read = (otherwise: boolean) =>
    list.map((days) => {
      const run = runOf(days, { calendar, slot, from, otherwise });
      return { from: inCalendar(run.from, slot), to: inCalendar(run.to, slot) };
    });
  const usual = resolved(() => read(false)).value;
  const other = resolved(() => read(true)).value;
  if (!usual || !other) return usual ?? other ?? read(false);
  if (JSON.stringify(usual) === JSON.stringify(other)) return usual;

  const inOrder = (other[0]?.from ?? 0) <= (usual[0]?.from ?? 0) ? [other, usual] : [usual, other];
  const chips = inOrder.map((runs) => joinWords(runs.map((run) => runWords(run, calendar))));
  return ask(
    slot,
    list.length > 2 ? 'Which days do you mean?' : `Do you mean ${joinWords(chips, 'or')}?`,
    chips,
  );
}

export const findRun = (days: Days, calendar: Calendar, slot: Slot, from?: number): Run =>
  findDays([days], calendar, slot, from)[0] as Run;
