// A change of time, day or pattern, read against what an item has now.
import { dailyTimes, withDaysOf } from '../../recurrence/pattern.ts';
import { isSubDaily, parseRule, type Rule } from '../../recurrence/rule.ts';
import { unclamped } from '../../recurrence/short-months.ts';
import { intendedWall } from '../../recurrence/starts.ts';
import type { Series } from '../../schemas/item.ts';
import { DAY, midnightOf, MINUTE, timeAtMinute, wallOf } from '../../time/local.ts';
import { instantToWall } from '../../time/zone.ts';
import { dateOn } from '../spans/days.ts';
import { minutesIn } from '../spans/rules/length.ts';
import type { Days, Length, NthDay, Repeat, Timing } from '../spans/values.ts';
import { ask, resolved } from './ask.ts';
import { lastDayOf, startRun } from './bounds.ts';
import {
  calendarOf,
  dateOfDay,
  dayWords,
  partsOf,
  plus,
  weekdayFrom,
  weekOf,
  type Calendar,
} from './calendar.ts';
import { findDays, findRun, inCalendar } from './days.ts';
import { clockAt, minutesUntil } from './hours.ts';
import { defined } from './lists.ts';
import { saysOnlyHalf } from './merge-times.ts';
import { dayAhead, instantIn, stillAhead } from './once.ts';
import { asWeekdays, repeatsByDay } from './pattern.ts';
import { checkDoubt, schedulesOf, zoneNamed } from './plan.ts';
import { checkedLength, startsOf, type Request } from './starts.ts';
import type { Move, Present, Resolved, Setting, When } from './types.ts';

const UNITS = {
  MINUTELY: 'day',
  HOURLY: 'day',
  DAILY: 'day',
  WEEKLY: 'week',
  MONTHLY: 'month',
  YEARLY: 'year',
} as const;
const LONGEST_SHIFT_MIN = 366 * 1440;

interface Change extends Request {
  series: Series;
  /** The wall time of the occurrence in question. */
  wall: number;
  near: number;
}

function repeatOfRule(rule: Rule): Repeat {
  const { freq, interval, byDay = [], byMonthDay = [], bySetPos = [], byMonth } = rule;
  const nthDays: NthDay[] = [
    ...byMonthDay.map((nth) => ({ nth, of: 'day' as const })),
    ...bySetPos.map((nth) => ({
      nth,
      of: byDay.length === 1 ? (byDay[0]?.weekday ?? 0) : ('workday' as const),
    })),
    ...byDay.flatMap(({ nth, weekday }) => (nth ? [{ nth, of: weekday }] : [])),
  ];
  return defined({
    every: { count: isSubDaily(rule) ? 1 : interval, unit: UNITS[freq] },
    nthDays: nthDays.length > 0 ? nthDays : undefined,
    weekdays: nthDays.length === 0 && byDay.length > 0 ? byDay.map(({ weekday }) => weekday) : undefined,
    months: byMonth,
  });
}

/** The item's present pattern, as if the user had said it. */
function presentTiming({ series, near }: Change): Timing {
  if (!series.rrule) return { times: [{ start: clockAt(near) }] };
  const first = intendedWall(series, Date.parse(series.startAt));
  const saved = parseRule(series.rrule);
  const minutes = dailyTimes(saved, first)?.map((time) => time / MINUTE) ?? [near];
  return {
    repeat: repeatOfRule(withDaysOf(unclamped(saved) ?? saved, first)),
    times: minutes.map((minute) => ({ start: clockAt(minute) })),
  };
}

/** What the new pattern leaves unsaid stays as it is. */
function changedRepeat(said: Repeat, present: Repeat, { except = [] }: When, namesDays: boolean): Repeat {
  const { every, weekdays, nthDays, rota } = said;
  const kept = { months: present.months, ...said };
  if (weekdays) {
    // "Wednesdays instead of Tuesdays" keeps the Thursdays.
    const replaces = except.some((exclusion) =>
      exclusion.weekdays?.some((day) => present.weekdays?.includes(day) && !weekdays.includes(day)),
    );
    const sameWeeks = present.every?.unit === 'week' && !said.everySecond ? present.every : undefined;
    return {
      ...kept,
      every: every ?? sameWeeks,
      weekdays: replaces ? [...(present.weekdays ?? []), ...weekdays] : weekdays,
    };
  }
  if (
    nthDays ||
    rota ||
    (every && (namesDays || every.unit === 'day' || every.unit !== present.every?.unit))
  ) {
    return present.every?.unit === 'year' ? said : kept;
  }
  return { ...present, ...said };
}

/** "Except the 29th" or "starting next month", with nothing else that changes. */
function onlyLimits({ timings, start, except, end, ...others }: When): boolean {
  return !!(start ?? except) && [others, ...timings].every((part) => Object.keys(defined(part)).length === 0);
}

function newPattern(change: Change): Move {
  const { when, wall, calendar } = change;
  const present = presentTiming(change);
  const timings = when.timings.map((timing): Timing => {
    const weekdays = timing.days && asWeekdays(timing.days);
    const said = { ...(weekdays && { weekdays }), ...timing.repeat };
    const days = weekdays ? undefined : timing.days;
    const repeat = defined(changedRepeat(said, present.repeat ?? {}, when, !!days));
    const [first, ...rest] = present.times ?? [];
    const asWindow =
      first && repeat.stepMin ? [defined({ start: first.start, end: rest.at(-1)?.start })] : present.times;
    return { ...timing, days, repeat, times: timing.times ?? (timing.dayParts ? undefined : asWindow) };
  });

  // "Make it weekly" and "every other week instead" count from the present occurrence.
  const { day, month, year } = partsOf(wall);
  const countsFromPresent = when.timings.every(
    ({ days, repeat }) => !days && !repeat?.weekdays && !repeat?.nthDays,
  );
  const fixesItsDays = timings.every(
    ({ repeat: { every, weekdays, nthDays } = {} }) =>
      every?.count === 1 && (every.unit === 'day' || weekdays || nthDays),
  );
  const anchor =
    countsFromPresent && !(fixesItsDays && change.series.rrule) ? dateOn(day, month, year) : undefined;
  const schedules = schedulesOf({ ...change, when: { ...when, start: when.start ?? anchor, timings } });
  return { schedules, onwards: onlyLimits(when) ? undefined : onwardsOf(when, calendar) };
}

function onwardsOf({ start }: When, calendar: Calendar): Move['onwards'] {
  return start && dateOfDay(Math.max(startRun(start, calendar).from, midnightOf(calendar.now)));
}

/** "Move next week's lesson to Thursday" stays in that week. A plan far ahead could be meant either way. */
function weekdayNear(weekday: number, first: number, { series, wall, calendar }: Change): number {
  const present = midnightOf(wall);
  const inItsWeek = weekOf(present).from + weekday * DAY;
  if (series.rrule) {
    const nearby =
      Math.abs(inItsWeek - present) > 4 * DAY
        ? inItsWeek + Math.sign(present - inItsWeek) * 7 * DAY
        : inItsWeek;
    return Math.max(first, nearby < present && inItsWeek > present ? inItsWeek : nearby);
  }
  if (inItsWeek <= first || present - calendar.today <= 7 * DAY) return first;
  const chips = [first, inItsWeek].map((day) => dayWords(day, calendar));
  return ask('date', `Do you mean ${chips.join(' or ')}?`, chips);
}

function newDay(days: Days, minute: number, change: Change): number {
  const { calendar, wall } = change;
  // "The 19th" is the one nearest to the item.
  const isDayOfMonth = days.type === 'date' && !days.month;
  const from = isDayOfMonth ? Math.max(calendar.today, midnightOf(wall) - 15 * DAY) : undefined;
  const run = findRun(days, calendar, 'date', from);
  // "Same time next week" keeps the weekday too.
  if (change.when.sameTime && run.to - run.from === 6 * DAY)
    return weekdayFrom(run.from, partsOf(wall).weekday);
  const day = dayAhead(run, calendar);
  if (days.type !== 'weekday') return day;
  const first = day + minute * MINUTE > calendar.now ? day : day + 7 * DAY;
  return days.which ? first : weekdayNear(days.weekday, first, change);
}

function shifted(shift: Length, { wall }: Change): Move {
  const minutes = minutesIn(shift);
  const isExact = ['minute', 'day', 'week'].includes(shift.unit) && Math.abs(minutes) <= LONGEST_SHIFT_MIN;
  return isExact ? { shiftMin: minutes } : { date: dateOfDay(inCalendar(plus(wall, shift), 'date')) };
}

function newMoment(timing: Timing, change: Change): Move {
  const { when, calendar, series, wall, near } = change;
  const [days = series.rrule ? undefined : when.start, ...others] = timing.days ?? [];
  if (others.length > 0) {
    ask(
      'date',
      'Which day?',
      findDays(timing.days ?? [], calendar, 'date')
        .slice(0, 7)
        .map(({ from }) => dayWords(from, calendar)),
    );
  }
  const saysTime = timing.times ?? timing.dayParts ?? when.after ?? when.before;
  // "PM" alone keeps the hour.
  const times =
    timing.times ??
    (saysOnlyHalf(timing) ? [{ start: { ...clockAt(near), notation: 'bare' as const } }] : undefined);
  const [start, otherStart] = saysTime ? startsOf({ ...timing, times }, change) : [];
  if (otherStart) ask('time', 'Which one time should it be?');

  const minute = start?.minute ?? near;
  const moved = (days ? newDay(days, minute, change) : midnightOf(wall)) + minute * MINUTE;
  if (days) stillAhead(moved, calendar);
  const endClock = when.end ? undefined : when.endClock;
  return {
    date: days || (midnightOf(moved) > wall && !series.rrule) ? dateOfDay(moved) : undefined,
    time: start && timeAtMinute(minute),
    durationMin:
      start?.durationMin ?? checkedLength(when.lengthMin) ?? (endClock && minutesUntil(endClock, minute)),
    onwards: series.rrule ? onwardsOf(when, calendar) : undefined,
  };
}

/** For a series these words say when it ends, and for a one-time event how long it lasts. */
function newEnd({ when: { end, lasting }, calendar, series, wall }: Change): Move {
  if (end === null) return { until: null };
  if (end) return { until: dateOfDay(lastDayOf(end, calendar, calendar.today)) };
  if (!lasting) return {};
  if (!series.rrule) return { durationMin: checkedLength(minutesIn(lasting)) };
  return { until: dateOfDay(inCalendar(plus(wall, lasting), 'end') - DAY) };
}

function changesPattern({ when, series }: Change): boolean {
  const [{ days = [], times = [], repeat } = {}, ...others] = when.timings;
  if (!series.rrule) return !!repeat;
  if (repeat && (repeatsByDay(repeat) || repeat.stepMin || repeat.months)) return true;
  const namesSeveral = others.length > 0 || times.length > 1 || (asWeekdays(days)?.length ?? 0) > 1;
  return namesSeveral || (when.count ?? 0) > 1 || onlyLimits(when);
}

function moveOf(change: Change, setting: Setting): Move {
  const { when, calendar } = change;
  if (changesPattern(change)) return { ...newPattern(change), ...(when.end === null && { until: null }) };
  if (when.fromNowMin !== undefined) {
    const wall = instantToWall(instantIn(when.fromNowMin, setting), calendar.timeZone);
    return { date: dateOfDay(wall), time: timeAtMinute((wall % DAY) / MINUTE) };
  }
  const moment = defined({ ...newMoment(when.timings[0] ?? {}, change), ...newEnd(change) });
  // "Back an hour to 6pm" says one thing twice.
  const isSaid = when.shift?.unit === 'minute' ? moment.time : moment.date;
  return when.shift && !isSaid ? { ...moment, ...shifted(when.shift, change) } : moment;
}

export function resolveMove(when: When, { series, start }: Present, setting: Setting): Resolved<Move> {
  return resolved(() => {
    checkDoubt(when);
    const timeZone = zoneNamed(when, setting.timeZone) ?? series.timeZone;
    const wall = wallOf(start);
    const subject = { text: '', alarm: false, facts: [] };
    const change = {
      when,
      subject,
      series,
      wall,
      near: (wall % DAY) / MINUTE,
      calendar: calendarOf(setting, timeZone),
    };
    return defined({
      ...moveOf(change, setting),
      timeZone: timeZone === series.timeZone ? undefined : timeZone,
    });
  });
}
