// A change of time, day or pattern, read against what an item has now.
import { DAY, midnightOf, MINUTE, timeAtMinute, wallOf } from '../../time/local.ts';
import { instantToWall } from '../../time/zone.ts';
import { isDayOfMonth } from '../spans/days.ts';
import { minutesIn } from '../spans/rules/length.ts';
import type { Days, Length, Timing } from '../spans/values.ts';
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
import { deferElapsedStart } from './elapsed-start.ts';
import { clockAt, minutesUntil } from './hours.ts';
import { defined } from './lists.ts';
import { saysOnlyHalf } from './merge-times.ts';
import { newPattern, type Change } from './new-pattern.ts';
import { dayAhead, instantIn, stillAhead } from './once.ts';
import { asWeekdays, repeatsByDay } from './pattern.ts';
import { checkDoubt, zoneNamed } from './plan.ts';
import { checkedLength, sameDayEnd, startsOf } from './starts.ts';
import type { Move, Present, Resolved, Setting, When } from './types.ts';

const LONGEST_SHIFT_MIN = 366 * 1440;

/** "Except the 29th" or "starting next month", with nothing else that changes. */
function onlyLimits({ timings, start, except, end, ...others }: When): boolean {
  return !!(start ?? except) && [others, ...timings].every((part) => Object.keys(defined(part)).length === 0);
}

function onwardsOf({ start }: When, calendar: Calendar): Move['onwards'] {
  return start && dateOfDay(Math.max(startRun(start, calendar).from, midnightOf(calendar.now)));
}

/** "Move next week's lesson to Thursday" stays in that week. A plan far ahead could be meant either way. */
function weekdayNear(weekday: number, first: number, { series, wall, calendar }: Change): number {
  const present = midnightOf(wall);
  const inItsWeek = weekOf(present).from + weekday * DAY;
  // A Saturday that moves "to Monday" moves on, not five days back.
  if (series.rrule) return Math.max(first, inItsWeek + (present - inItsWeek > 4 * DAY ? 7 * DAY : 0));
  if (inItsWeek <= first || present - calendar.today <= 7 * DAY) return first;
  const chips = [first, inItsWeek].map((day) => dayWords(day, calendar));
  return ask('date', `Do you mean ${chips.join(' or ')}?`, chips);
}

function newDay(days: Days, minute: number, change: Change): number {
  const { calendar, wall } = change;
  // "The 19th" is the one nearest to the item.
  const from = isDayOfMonth(days) ? Math.max(calendar.today, midnightOf(wall) - 15 * DAY) : undefined;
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
  const endClock = sameDayEnd(when);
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

function buildMove(change: Change, setting: Setting): Move {
  const { when, calendar } = change;
  if (changesPattern(change)) {
    const deferred = deferElapsedStart(change, newPattern);
    const onwards = onlyLimits(when) ? undefined : onwardsOf(deferred.when, calendar);
    return { schedules: newPattern(deferred), onwards, until: when.end === null ? null : undefined };
  }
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
    checkDoubt(when, setting.timeZone);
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
      ...buildMove(change, setting),
      timeZone: timeZone === series.timeZone ? undefined : timeZone,
    });
  });
}
