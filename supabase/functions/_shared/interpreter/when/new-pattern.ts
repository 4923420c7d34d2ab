// A new repetition for an item, filled in from the one that it has.
import { dailyTimes, withDaysOf } from '../../recurrence/pattern.ts';
import { isSubDaily, parseRule, type Rule } from '../../recurrence/rule.ts';
import { unclamped } from '../../recurrence/short-months.ts';
import { intendedWall } from '../../recurrence/starts.ts';
import type { Series } from '../../schemas/item.ts';
import type { Schedule } from '../../schemas/tools.ts';
import { MINUTE } from '../../time/local.ts';
import { dateOn } from '../spans/days.ts';
import type { Days, NthDay, Repeat, TimeOfDay, Timing } from '../spans/values.ts';
import { partsOf } from './calendar.ts';
import { clockAt } from './hours.ts';
import { defined } from './lists.ts';
import { asWeekdays } from './pattern.ts';
import { schedulesOf } from './plan.ts';
import type { Request } from './starts.ts';
import type { When } from './types.ts';

const UNITS = {
  MINUTELY: 'day',
  HOURLY: 'day',
  DAILY: 'day',
  WEEKLY: 'week',
  MONTHLY: 'month',
  YEARLY: 'year',
} as const;

export interface Change extends Request {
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

/** For a new step, the present times become the window from the first to the last. */
function keptTimes({ times = [] }: Timing, { stepMin }: Repeat): TimeOfDay[] {
  const [first, ...rest] = times;
  return first && stepMin ? [{ start: first.start, end: rest.at(-1)?.start }] : times;
}

function changedTiming(timing: Timing, present: Timing, when: When): Timing {
  const weekdays = timing.days && asWeekdays(timing.days);
  const days = weekdays ? undefined : timing.days;
  const repeat = defined(
    changedRepeat(defined({ weekdays, ...timing.repeat }), present.repeat ?? {}, when, !!days),
  );
  const times = timing.times ?? (timing.dayParts ? undefined : keptTimes(present, repeat));
  return { ...timing, days, repeat, times };
}

const namesDays = ({ days, repeat }: Timing) => days ?? repeat?.weekdays ?? repeat?.nthDays;
const needsNoStart = (timing: Timing) =>
  timing.repeat?.every?.count === 1 && (timing.repeat.every.unit === 'day' || namesDays(timing));

/** "Make it weekly" and "every other week instead" count from the present occurrence. */
function impliedStart(timings: Timing[], { when, series, wall }: Change): Days | undefined {
  if (when.timings.some(namesDays) || (series.rrule && timings.every(needsNoStart))) return undefined;
  const { day, month, year } = partsOf(wall);
  return dateOn(day, month, year);
}

export function newPattern(change: Change): Schedule[] {
  const { when } = change;
  const present = presentTiming(change);
  const timings = when.timings.map((timing) => changedTiming(timing, present, when));
  return schedulesOf({
    ...change,
    when: { ...when, start: when.start ?? impliedStart(timings, change), timings },
  });
}
