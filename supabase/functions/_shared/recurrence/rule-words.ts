// A rule in the words that a person would use for it.
import { formatTime, joinWords, MONTHS, ordinal, WEEKDAYS } from '../time/format.ts';
import { HOUR, localOf, MINUTE, timeOf } from '../time/local.ts';
import { allowedTimes, dailyTimes, withDaysOf } from './pattern.ts';
import { isSubDaily, type Rule, type RuleDay } from './rule.ts';
import { unclamped } from './short-months.ts';

const PLACES = ['first', 'second', 'third', 'fourth', 'fifth'];
/** More times than this in a day read better as a step and a window. */
const MOST_LISTED_TIMES = 4;

function every(interval: number, unit: string): string {
  if (interval === 1) return `every ${unit}`;
  return interval === 2 && unit === 'day' ? 'every other day' : `every ${interval} ${unit}s`;
}

/** "second", "last", "second to last". */
function place(nth: number): string {
  if (nth === -1) return 'last';
  return nth < 0 ? `${place(-nth)} to last` : (PLACES[nth - 1] ?? ordinal(nth));
}

/** Those that count from the end come after those that count from the start. */
const inDateOrder = (numbers: number[]): number[] =>
  [...new Set(numbers)].sort((a, b) => Number(a < 0) - Number(b < 0) || a - b);

const places = (numbers: number[]): string => joinWords(inDateOrder(numbers).map(place));
const dayNames = (days: RuleDay[]): string[] => days.map((day) => WEEKDAYS[day.weekday] ?? '');
const monthNames = (months: number[]): string => joinWords(months.map((month) => MONTHS[month - 1] ?? ''));
const areWorkingDays = (days: RuleDay[]): boolean =>
  days.length === 5 && days.every((day) => day.weekday < 5);

/** "1st, 15th and last day", or "7th to 13th". */
function dates(byMonthDay: number[], conjunction: string): string {
  const days = inDateOrder(byMonthDay);
  const words = days.map((day) => (day > 0 ? ordinal(day) : `${place(day)} day`));
  const isRun = days.length > 3 && Math.max(...days) - Math.min(...days) === days.length - 1;
  return isRun ? `${words[0]} to ${words.at(-1)}` : joinWords(words, conjunction);
}

/** "first and third Monday", "first Monday and last Friday". */
function numberedDays(days: RuleDay[]): string {
  const phrases = WEEKDAYS.flatMap((name, weekday) => {
    const nths = days.filter((day) => day.weekday === weekday).map((day) => day.nth ?? 1);
    return nths.length > 0 ? [`${places(nths)} ${name}`] : [];
  });
  return joinWords(phrases);
}

/** What BYSETPOS counts: "working day", "Monday or Friday". */
function countedDay(days: RuleDay[]): string {
  if (days.length === 7) return 'day';
  return areWorkingDays(days) ? 'working day' : joinWords(dayNames(days), 'or');
}

/** The days that a rule picks out of a period, to follow "the". Null when it names plain weekdays alone. */
function pickedDays({ byDay, byMonthDay, byYearDay, bySetPos }: Rule): string | null {
  const isNumbered = byDay?.some((day) => day.nth);
  if (!isNumbered && !byMonthDay && !byYearDay) {
    return byDay && bySetPos ? `${places(bySetPos)} ${countedDay(byDay)}` : null;
  }
  const filters = [
    byDay && (isNumbered ? numberedDays(byDay) : countedDay(byDay)),
    byYearDay && `${places(byYearDay)} day of the year`,
    byMonthDay && dates(byMonthDay, byDay || byYearDay ? 'or' : 'and'),
  ];
  const days = filters.filter(Boolean).join(' that falls on the ');
  if (!bySetPos) return days;
  return `${places(bySetPos)} ${byDay && !isNumbered ? '' : 'of the '}${days}`;
}

function monthFilter({ byMonth }: Rule): string {
  if (!byMonth || byMonth.length === MONTHS.length) return '';
  const others = MONTHS.filter((_, index) => !byMonth.includes(index + 1));
  return others.length <= 3 ? `, except in ${joinWords(others)}` : `, in ${monthNames(byMonth)} each year`;
}

function plainWeekdays({ freq, interval, byDay = [], weekStart = 0 }: Rule, unit: string): string {
  const isAnyDay = byDay.length % 7 === 0;
  const placeInWeek = (day: RuleDay) => (day.weekday - weekStart + 7) % 7;
  const names = joinWords(dayNames(byDay.toSorted((a, b) => placeInWeek(a) - placeInWeek(b))));
  if (interval === 1) {
    if (isAnyDay) return 'every day';
    return areWorkingDays(byDay) ? 'every weekday' : `every ${names}`;
  }
  if (freq === 'DAILY' && isAnyDay) return every(interval, unit);
  if (freq === 'WEEKLY' && interval === 2 && byDay.length === 1) return `every other ${names}`;
  return `${every(interval, unit)} on ${areWorkingDays(byDay) ? 'weekdays' : names}`;
}

/** The days of a daily or slower rule, and what narrows them, which is said after the time. */
function dayWords(rule: Rule): { days: string; filter: string } {
  const unit = rule.freq === 'DAILY' ? 'day' : rule.freq.slice(0, -2).toLowerCase();
  const weeks = rule.byWeekNo ? `, in the ${places(rule.byWeekNo)} week of the year` : '';
  const filter = weeks + monthFilter(rule);
  const picked = pickedDays(rule);
  if (!picked) return { days: plainWeekdays(rule, unit), filter };

  const days = `${every(rule.interval, unit)} on the ${picked}`;
  if (rule.freq === 'YEARLY') {
    if (rule.byMonth) return { days: `${days} of ${monthNames(rule.byMonth)}`, filter: weeks };
    return { days: rule.byMonthDay ? `${days} of each month` : days, filter };
  }
  if (rule.interval > 1 || rule.freq === 'WEEKLY') return { days, filter };
  const isByDate = rule.byMonthDay?.some((day) => day > 0);
  return { days: isByDate ? `every month on the ${picked}` : `${picked} of each month`, filter };
}

/** The even gap between the times, if they have one. */
function stepOf(times: number[]): number | null {
  const gaps = new Set(times.slice(1).map((time, index) => time - (times[index] ?? 0)));
  return gaps.size === 1 ? Math.min(...gaps) : null;
}

const everyStep = (step: number): string =>
  step % HOUR === 0 ? every(step / HOUR, 'hour') : every(step / MINUTE, 'minute');

/** "every 2 hours from 9:00 AM to 5:00 PM". Null when the times are better listed. */
function steppedTimes(rule: Rule, startWall: number, clock: (time: number) => string): string | null {
  const steady = dailyTimes(rule, startWall);
  const ruleStep = rule.interval * (rule.freq === 'HOURLY' ? HOUR : MINUTE);
  if (isSubDaily(rule) && !rule.byHour && !rule.byMinute) return everyStep(ruleStep);
  if (steady && steady.length <= MOST_LISTED_TIMES) return null;

  const step = steady ? stepOf(steady) : ruleStep;
  if (step === null) return null;
  const times = steady ?? allowedTimes(rule, startWall);
  if (stepOf(times) === null) {
    return `${everyStep(step)} when that is ${joinWords(times.map(clock), 'or')}`;
  }
  return `${everyStep(step)} from ${clock(Math.min(...times))} to ${clock(Math.max(...times))}`;
}

/** In lower case: "second Monday of each month at 7:00 PM". `zone` follows the time. */
export function ruleWords(saved: Rule, startWall: number, clock24: boolean, zone: string): string {
  const rule = withDaysOf(unclamped(saved) ?? saved, startWall);
  const clock = (time: number) => formatTime(timeOf(localOf(time)), clock24);
  const { days, filter } = dayWords(isSubDaily(rule) ? { ...rule, freq: 'DAILY', interval: 1 } : rule);

  const stepped = steppedTimes(rule, startWall, clock);
  const neverPauses = days === 'every day' && !rule.byHour;
  if (stepped) return `${stepped}${zone}${neverPauses ? '' : `, ${days}`}${filter}`;
  const times = dailyTimes(rule, startWall) ?? [];
  return `${days} at ${joinWords(times.map(clock))}${zone}${filter}`;
}
