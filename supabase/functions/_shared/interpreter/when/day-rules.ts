// From a pattern to the rules for its days, asking for whatever it leaves open.
import type { Rule } from '../../recurrence/rule.ts';
import { MONTHS, WEEKDAYS } from '../../time/format.ts';
import { DAY } from '../../time/local.ts';
import { runOf, WORKING_DAYS } from '../spans/rules/day-set.ts';
import type { Exclusion, NthDay } from '../spans/values.ts';
import { ask } from './ask.ts';
import { daysOf, partsOf, plus, weekOf } from './calendar.ts';
import { groupsOf } from './lists.ts';
import { resolveEveryNth, type Pattern } from './pattern.ts';

export const ALL_WEEKDAYS = runOf(0, 6, 7);
const ALL_MONTHS = runOf(1, 12, 12, 1);
const LARGEST_INTERVAL = 1000;

export interface DayRule {
  rule: Rule;
  /** Set where rules of one pattern begin on different days, as a rota's do. */
  firstDay?: number;
}

const sorted = (numbers: number[]) => [...new Set(numbers)].sort((a, b) => a - b);
const byDayOf = (weekdays: number[]) => sorted(weekdays).map((weekday) => ({ weekday }));

const filterOf = (weekdays: number[]) => (weekdays.length < 7 ? byDayOf(weekdays) : undefined);

function without(values: number[], leftOut: number[]): number[] {
  const kept = sorted(values).filter((value) => !leftOut.includes(value));
  return kept.length > 0
    ? kept
    : ask('exclusion', 'That leaves out every day. Which days should I leave out?');
}

/** Beside other late days, the 31st can fall on a short month's end only as "the last day". */
function monthDays(days: number[]): number[] {
  const isCrowded = days.filter((day) => day < 0 || day >= 28).length > 1;
  return isCrowded ? sorted(days.map((day) => (day === 31 ? -1 : day))) : days;
}

function nthDayRules(base: Rule, nthDays: NthDay[]): Rule[] {
  return groupsOf(nthDays, ({ of }) => (typeof of === 'number' ? 'weekday' : of)).map((days) => {
    const nths = sorted(days.map(({ nth }) => nth));
    if (days[0].of === 'day') return { ...base, byMonthDay: monthDays(nths) };
    if (days[0].of === 'workday') return { ...base, byDay: byDayOf(WORKING_DAYS), bySetPos: nths };
    return { ...base, byDay: days.map(({ nth, of }) => ({ weekday: Number(of), nth })) };
  });
}

/** Each working day of the cycle repeats on its own. In a cycle of whole weeks, a week's days share a rule. */
function cycleRules(days: number[], cycle: number, weekdays: number[]): DayRule[] {
  if (cycle % 7 !== 0) {
    const byDay = filterOf(weekdays);
    return days.map((firstDay) => ({ rule: { freq: 'DAILY', interval: cycle, byDay }, firstDay }));
  }
  const kept = days.filter((day) => weekdays.includes(partsOf(day).weekday));
  return groupsOf(kept, (day) => weekOf(day).from).map((week) => ({
    rule: { freq: 'WEEKLY', interval: cycle / 7, byDay: byDayOf(week.map((day) => partsOf(day).weekday)) },
    firstDay: week[0],
  }));
}

/** "Every Friday except the last of the month" is the other four Fridays of each month. */
function exceptNthWeekdays(weekdays: number[], leftOut: NthDay[]): Rule {
  const byDay = weekdays.flatMap((weekday) => {
    const nths = leftOut.filter(({ of }) => of === weekday).map(({ nth }) => nth);
    const sign = nths.some((nth) => nth < 0) ? -1 : 1;
    if (nths.some((nth) => nth * sign < 0)) cannotLeaveOut();
    return without(
      [1, 2, 3, 4, 5].map((nth) => nth * sign),
      nths,
    ).map((nth) => ({ weekday, nth }));
  });
  return { freq: 'MONTHLY', interval: 1, byDay };
}

/** "Every day except the 1st of the month". */
function exceptMonthDays(weekdays: number[], leftOut: NthDay[]): Rule {
  const sign = leftOut.some(({ nth }) => nth < 0) ? -1 : 1;
  if (leftOut.some(({ nth, of }) => of !== 'day' || nth * sign < 0)) cannotLeaveOut();
  const byMonthDay = without(
    runOf(1, 31, 31, 1).map((day) => day * sign),
    leftOut.map(({ nth }) => nth),
  );
  return {
    freq: 'DAILY',
    interval: 1,
    byMonthDay,
    byDay: filterOf(weekdays),
  };
}

function cannotLeaveOut(): never {
  return ask('exclusion', "I can't leave those days out of that repetition. Which dates should I skip?");
}

/** "Twice a week" needs two days. */
function checkCount({ often, weekdays, nthDays, yearDays, months }: Pattern): void {
  if (!often || often.unit === 'day') return;
  const named = {
    week: weekdays && new Set(weekdays).size,
    month: nthDays?.length,
    year: yearDays?.length ?? months?.length,
  };
  if (named[often.unit as keyof typeof named] === often.count) return;
  const usual: Record<string, string[]> = {
    '2 week': ['Mondays and Thursdays', 'Tuesdays and Thursdays', 'Tuesdays and Fridays'],
    '3 week': ['Mondays, Wednesdays and Fridays', 'Tuesdays, Thursdays and Saturdays'],
    '4 week': ['Monday to Thursday'],
    '5 week': ['Weekdays'],
    '6 week': ['Monday to Saturday'],
    '2 month': ['On the 1st and 15th'],
  };
  ask('days', `Which ${often.count} days of the ${often.unit}?`, usual[`${often.count} ${often.unit}`]);
}

function askMonthDay({ weekdays = [] }: Pattern): never {
  const name = WEEKDAYS[weekdays[0] ?? -1];
  if (!name) return ask('days', 'Which day of the month?', ['On the 1st', 'On the 15th', 'On the last day']);
  const chips = ['first', 'second', 'third', 'last'].map((place) => `On the ${place} ${name}`);
  return ask('days', `Which ${name} of the month?`, chips);
}

/** With "monthly" it is the second of the month, and with a start it is every other one. */
function settleEverySecond(pattern: Pattern, firstDay?: number): Pattern {
  const { everySecond, every, weekdays = [] } = pattern;
  if (!everySecond || every?.unit === 'week') return pattern;
  if (every?.unit === 'month')
    return { ...pattern, weekdays: undefined, nthDays: weekdays.map((of) => ({ nth: 2, of })) };
  if (firstDay !== undefined || weekdays.length > 1) return { ...pattern, every: { count: 2, unit: 'week' } };
  const name = WEEKDAYS[weekdays[0] ?? 0];
  return ask('days', `Every other ${name}, or the second ${name} of each month?`, [
    `Every other ${name}`,
    `Second ${name} of each month`,
  ]);
}

/** "Quarterly on the last working day" follows the calendar's quarters, unless a start is given. */
function atQuarterEnds(pattern: Pattern, firstDay?: number): Pattern {
  const endsQuarter =
    pattern.quarterly && pattern.nthDays?.every(({ nth, of }) => nth < 0 && typeof of === 'string');
  return endsQuarter && firstDay === undefined
    ? { ...pattern, every: undefined, months: [3, 6, 9, 12] }
    : pattern;
}

function yearlyRules(pattern: Pattern, base: Rule, firstDay?: number): Rule[] {
  const { nthDays, months } = pattern;
  const first = firstDay === undefined ? undefined : partsOf(firstDay);
  const yearDays =
    pattern.yearDays ??
    (nthDays && months?.flatMap((month) => nthDays.map((day) => ({ month, day })))) ??
    (first && [{ month: first.month, day: nthDays?.[0] ?? { nth: first.day, of: 'day' as const } }]) ??
    ask(
      'days',
      'On which date each year?',
      months?.slice(0, 1).map((month) => `1 ${MONTHS[month - 1]}`),
    );

  const eachMonth = groupsOf(yearDays, ({ month }) => month).map((group) => ({
    month: group[0].month,
    days: group.map(({ day }) => day),
  }));
  // Months with the same days share a rule, but working days and short months are counted one month at a time.
  const isCountedAlone = ({ nth, of }: NthDay) => of === 'workday' || nth > 28;
  const alike = groupsOf(eachMonth, ({ month, days }) =>
    days.some(isCountedAlone) ? month : JSON.stringify(days),
  );
  return alike.flatMap((group) =>
    nthDayRules({ ...base, byMonth: sorted(group.map(({ month }) => month)) }, group[0].days),
  );
}

interface Frame {
  /** The day that the user named as the first. */
  firstDay?: number;
  /** The first day on which it could happen. */
  earliestDay: number;
  except: Exclusion[];
}

/** Monthly and yearly patterns. */
function datedRules(pattern: Pattern, { firstDay, except }: Frame): Rule[] {
  const { every, nthDays, weekdays } = pattern;
  if (except.some((exclusion) => exclusion.nthDays ?? exclusion.weekdays)) cannotLeaveOut();
  if (every?.unit === 'year')
    return yearlyRules(pattern, { freq: 'YEARLY', interval: every.count }, firstDay);
  if (nthDays && (weekdays || (every && every.unit !== 'month')))
    ask('days', 'On which days does it repeat?');
  if (!nthDays && (weekdays || firstDay === undefined)) askMonthDay(pattern);
  const days = nthDays ?? [{ nth: partsOf(firstDay ?? 0).day, of: 'day' }];
  return nthDayRules({ freq: 'MONTHLY', interval: every?.count ?? 1 }, days);
}

function weekdaysOf({ every, weekdays, alsoOn = [], rota }: Pattern, { firstDay, except }: Frame): number[] {
  let named = weekdays ?? ALL_WEEKDAYS;
  if (!weekdays && !rota && every?.unit === 'week') {
    named = [partsOf(firstDay ?? ask('days', 'Which day of the week?', WEEKDAYS)).weekday];
  }
  return without(
    [...named, ...alsoOn],
    except.flatMap((exclusion) => exclusion.weekdays ?? []),
  );
}

/** Daily and weekly patterns. */
function weekdayRule(pattern: Pattern, frame: Frame): Rule {
  const { count: interval = 1, unit } = pattern.every ?? {};
  const weekdays = weekdaysOf(pattern, frame);
  const leftOut = frame.except.flatMap(({ nthDays = [] }) => nthDays);
  if (leftOut.length > 0) {
    if (interval > 1) cannotLeaveOut();
    return leftOut.every(({ of }) => typeof of === 'number')
      ? exceptNthWeekdays(weekdays, leftOut)
      : exceptMonthDays(weekdays, leftOut);
  }
  if (unit === 'week' || (interval === 1 && weekdays.length < 7))
    return { freq: 'WEEKLY', interval, byDay: byDayOf(weekdays) };
  return { freq: 'DAILY', interval, byDay: filterOf(weekdays) };
}

function rulesInAllMonths(pattern: Pattern, frame: Frame): DayRule[] {
  const { every, rota, nthDays, weekdays } = pattern;
  const isDated = nthDays || every?.unit === 'month' || (every?.unit === 'year' && !weekdays);
  if (isDated) return datedRules(pattern, frame).map((rule) => ({ rule }));
  if (!rota && every?.unit !== 'workday') return [{ rule: weekdayRule(pattern, frame) }];

  if (frame.except.some((exclusion) => exclusion.nthDays)) cannotLeaveOut();
  if (rota) {
    const from = frame.firstDay ?? ask('start', 'When is the first day on?', ['Today', 'Tomorrow', 'Monday']);
    return cycleRules(
      daysOf({ from, to: from + (rota.on - 1) * DAY }),
      rota.on + rota.off,
      weekdaysOf(pattern, frame),
    );
  }
  // Every nth working day comes round again after five of them, which is n weeks.
  const step = every?.count ?? 1;
  const eve = (frame.firstDay ?? frame.earliestDay) - DAY;
  const days = WORKING_DAYS.map((index) => plus(eve, { count: 1 + index * step, unit: 'workday' }));
  return cycleRules(days, step * 7, weekdaysOf(pattern, frame));
}

/** "6 days a week, Sunday off" names its days by the ones left out. */
function withDaysLeft(pattern: Pattern, { except }: Frame): Pattern {
  const { often } = pattern;
  const weekdays = without(
    [...WEEKDAYS.keys()],
    except.flatMap((exclusion) => exclusion.weekdays ?? []),
  );
  const fits = often?.unit === 'week' && often.count === weekdays.length && !pattern.weekdays;
  return fits ? { ...pattern, weekdays } : pattern;
}

export function buildDayRules(said: Pattern, frame: Frame): DayRule[] {
  const unambiguous = resolveEveryNth(
    settleEverySecond(withDaysLeft(said, frame), frame.firstDay),
    frame.firstDay,
  );
  const pattern = atQuarterEnds(unambiguous, frame.firstDay);
  const { every, weekdays, nthDays, rota, stepMin, months = ALL_MONTHS } = pattern;
  const isOpen = !(every ?? weekdays ?? nthDays ?? rota ?? stepMin);
  if (isOpen || (every && (every.count < 1 || every.count > LARGEST_INTERVAL))) {
    ask('days', 'How often?', ['Every day', 'Every weekday', 'Every week', 'Every month']);
  }
  checkCount(pattern);

  const leftOut = frame.except.flatMap((exclusion) => exclusion.months ?? []);
  return rulesInAllMonths(pattern, frame).map(({ rule, firstDay }) => {
    const byMonth = without(rule.byMonth ?? months, leftOut);
    return { rule: byMonth.length < 12 ? { ...rule, byMonth } : rule, firstDay };
  });
}
