// Days and hours that a question asks about, or that name occurrences.
import { DAY, localOf, midnightOf, MINUTE, timeAtMinute } from '../../time/local.ts';
import { DAY_PART_HOURS } from '../spans/day-parts.ts';
import type { Timing } from '../spans/values.ts';
import { resolved } from './ask.ts';
import { lastDayOf } from './bounds.ts';
import {
  calendarOf,
  dateOfDay,
  daysOf,
  oneDay,
  partsOf,
  plus,
  rangeOf,
  type Calendar,
  type Run,
} from './calendar.ts';
import { findDays, findRun, inCalendar } from './days.ts';
import { isBare, readHour, readingsOf, readTimes, type Hints } from './hours.ts';
import { defined } from './lists.ts';
import { hoursBetween, limitedHours, sameDayEnd, type HoursOfDay } from './starts.ts';
import type { Period, Resolved, Selection, Setting, When } from './types.ts';

/** How far "what do I have on Mondays" looks. */
const WEEKDAYS_AHEAD = 27 * DAY;

const weekdaysIn = ({ timings }: When) => timings.flatMap(({ repeat }) => repeat?.weekdays ?? []);

/** The named days, or the stretch of "from Monday for two weeks" and "until June". */
function runsOf(when: When, calendar: Calendar): Run[] {
  const named = findDays(
    when.timings.flatMap(({ days = [] }) => days),
    calendar,
    'date',
  );
  const from = (when.start ? findRun(when.start, calendar, 'start') : named[0])?.from ?? calendar.today;
  if (when.end) return [{ from, to: Math.max(from, lastDayOf(when.end, calendar, from)) }];
  if (!when.lasting) return named;
  return [{ from, to: Math.max(from, inCalendar(plus(from, when.lasting), 'end') - DAY) }];
}

/** "In the afternoon", "after 3", "before noon". */
function partOfDay(when: When): HoursOfDay | undefined {
  const parts = when.timings.flatMap(({ dayParts = [] }) => dayParts).filter((part) => part !== 'later');
  const before = when.before ?? sameDayEnd(when);
  if (parts.length === 0 && !when.after && !before) return undefined;
  const hours = parts.length > 0 ? parts.flatMap((part) => DAY_PART_HOURS[part].asked) : [0, 24];
  return limitedHours({ ...when, before }, [Math.min(...hours), Math.max(...hours)]);
}

/** "At 3" is that one minute, and "from 2 to 4" those two hours. */
function askedTimes(when: When, hints: Hints): HoursOfDay | undefined {
  const starts = when.timings.flatMap(({ times = [], dayParts }) =>
    readTimes(
      times.map((time) => ({ end: sameDayEnd(when), ...time })),
      { ...hints, dayParts },
    ),
  );
  if (starts.length === 0) return undefined;
  const from = Math.min(...starts.map(({ minute }) => minute));
  const to = Math.max(
    ...starts.map(({ minute, durationMin }) => minute + (durationMin ?? (when.lengthMin || 1))),
  );
  return hoursBetween(from, to);
}

/** "In the next 2 hours". */
function minutesAhead({ timings, fromNowMin }: When): number | undefined {
  const [days] = timings[0]?.days ?? [];
  return days?.type === 'coming' && days.length.unit === 'minute' ? days.length.count : fromNowMin;
}

function askedPeriod(when: When, calendar: Calendar): Period {
  const { today, typedAt } = calendar;
  const minutes = minutesAhead(when);
  if (minutes !== undefined) return { to: localOf(inCalendar(typedAt + (minutes + 1) * MINUTE, 'date')) };

  const named = runsOf(when, calendar);
  const weekdays = weekdaysIn(when);
  const isToday = weekdays.length === 0 && named.every(({ to }) => to === today);
  const hints = {
    clock24: calendar.style.clock24,
    today: isToday ? { minute: (typedAt - today) / MINUTE, stated: true } : undefined,
  };
  const hours = when.end && when.endClock ? undefined : (askedTimes(when, hints) ?? partOfDay(when));
  if (named.length === 0 && when.start)
    return defined({ from: localOf(findRun(when.start, calendar, 'start').from), hours });

  const isLater = when.timings.some(({ dayParts }) => dayParts);
  if (named.length === 0 && weekdays.length === 0 && !hours && !isLater) return {};
  // "What's on in the morning", asked in the evening, is about tomorrow.
  const nextSuchDay = hours && hours.to <= timeAtMinute((typedAt - today) / MINUTE) ? today + DAY : today;
  const unnamed = weekdays.length > 0 ? { from: today, to: today + WEEKDAYS_AHEAD } : oneDay(nextSuchDay);
  const runs = named.length > 0 ? named : [unnamed];

  const isAsked = (day: number) => weekdays.length === 0 || weekdays.includes(partsOf(day).weekday);
  const picksDays = runs.length > 1 || weekdays.length > 0;
  return defined({
    from: localOf(Math.min(...runs.map((run) => run.from))),
    to: localOf(Math.max(...runs.map((run) => run.to)) + DAY),
    days: picksDays
      ? [...new Set(runs.flatMap((run) => daysOf(run)))].filter(isAsked).slice(0, 366).map(dateOfDay)
      : undefined,
    hours,
  });
}

/** The period of a question. It is empty when the question names none. */
export const resolvePeriod = (when: When, setting: Setting): Resolved<Period> =>
  resolved(() => askedPeriod(when, calendarOf(setting)));

/** The items themselves show which reading of a bare hour is meant, so both are kept. */
function namedTimes({ times = [], dayParts }: Timing, clock24: boolean): number[] {
  return times.flatMap(({ start }) => {
    const settled =
      dayParts && isBare(start) ? resolved(() => readHour(start, { clock24, dayParts })).value : undefined;
    return settled ?? readingsOf(start);
  });
}

export function resolveSelection(when: When, setting: Setting): Resolved<Selection> {
  return resolved(() => {
    const { clock24 } = setting;
    const calendar = calendarOf(setting);
    const isWindow = when.timings.some(({ times }) => times?.some(({ end }) => end));
    const times = isWindow ? [] : when.timings.flatMap((timing) => namedTimes(timing, clock24));
    const opens =
      when.start && !when.end && !when.lasting ? findRun(when.start, calendar, 'start') : undefined;
    return defined({
      ranges: runsOf(when, calendar).map(rangeOf),
      times: times.map(timeAtMinute),
      hours: times.length > 0 ? undefined : (askedTimes(when, { clock24 }) ?? partOfDay(when)),
      weekdays: weekdaysIn(when),
      onwards: opens && dateOfDay(Math.max(opens.from, midnightOf(calendar.now))),
    });
  });
}
