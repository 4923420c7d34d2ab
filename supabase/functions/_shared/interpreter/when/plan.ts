// A new plan: from what the message says to the schedules of create_item.
import { LIMITS } from '../../schemas/limits.ts';
import type { Schedule } from '../../schemas/tools.ts';
import { DAY, midnightOf, MINUTE } from '../../time/local.ts';
import { instantToWall } from '../../time/zone.ts';
import { dateOn, range, TODAY } from '../spans/days.ts';
import { DAILY, ONE_WEEK } from '../spans/repeats.ts';
import type { Repeat, Timing } from '../spans/values.ts';
import { ask, resolved } from './ask.ts';
import { calendarOf, partsOf } from './calendar.ts';
import { clockAt, DAY_MIN, readHour } from './hours.ts';
import { groupsOf } from './lists.ts';
import { instantIn, oneTimeSchedules, scheduleFromNow } from './once.ts';
import { asWeekdays } from './pattern.ts';
import { seriesSchedules, tooManyRules, type RepeatingTiming } from './series.ts';
import { startsOf, type Request } from './starts.ts';
import type { Plan, Resolved, Setting, Subject, When } from './types.ts';

/** The user's own zone where the name can mean it: IST is Irish time in Dublin. */
export const zoneNamed = ({ zones = [] }: When, own: string): string | undefined =>
  zones.includes(own) ? own : zones[0];

export function checkDoubt({ doubt }: When): void {
  if (doubt) ask(doubt.slot, doubt.question, doubt.chips);
}

const askIfDaily = (): never => ask('days', 'Is that every day, or just once?', ['Every day', 'Just once']);

/** "Tuesday at 6 for 8 weeks" and "9am until Friday" repeat without saying so. */
function impliedRepeat(
  { days, times }: Timing,
  { lasting, end, endClock, count, throughout }: When,
): Repeat | undefined {
  if (count === 1) return undefined;
  if (throughout) return DAILY;
  const hasHours = times?.some((time) => time.end);
  if (days?.[0]?.type === 'range') return hasHours ? DAILY : times && askIfDaily();
  if (!lasting && count === undefined && (!end || end.deadline || endClock)) return undefined;
  if (!days) return count === undefined ? DAILY : {};
  const isShort = lasting
    ? lasting.unit === 'day' || (lasting.unit === 'week' && lasting.count === 1)
    : end?.days.type === 'weekday';
  if (isShort) return hasHours ? DAILY : askIfDaily();
  return asWeekdays(days) ? { every: ONE_WEEK } : {};
}

/** For a plan that happens once, "starting Monday" and "Monday to Wednesday" name its day. */
function withFirstDay(timing: Timing, { start, end, count }: When): Timing {
  if (end?.deadline && !timing.days) return { ...timing, days: [range(start ?? TODAY, end.days)] };
  const [days = start ?? (count === 1 ? undefined : end?.days)] = timing.days ?? [];
  if (days?.type === 'range') return { ...timing, days: [days.from] };
  return timing.days || !days ? timing : { ...timing, days: [days] };
}

/** "Every day, starting in 10 minutes" and "this time tomorrow". */
function startingFromNow(minutes: number, setting: Setting, request: Request): Request {
  const wall = instantToWall(
    minutes > 0 ? instantIn(minutes, setting) : setting.typedAt,
    request.calendar.timeZone,
  );
  const { day, month, year } = partsOf(midnightOf(wall));
  const times = [{ start: clockAt(Math.floor((wall % DAY) / MINUTE)) }];
  const timings = request.when.timings.map((timing) =>
    timing.repeat && (timing.repeat.stepMin || minutes === 0) ? timing : { times, ...timing },
  );
  return { ...request, when: { start: dateOn(day, month, year), ...request.when, timings } };
}

export function schedulesOf(request: Request): Schedule[] {
  const { when } = request;
  if (when.timings.length > LIMITS.itemsPerMessage) tooManyRules();
  const timings = when.timings.map((timing) => ({
    ...timing,
    repeat: timing.repeat ?? impliedRepeat(timing, when),
  }));
  const repeating = timings.filter((timing): timing is RepeatingTiming => !!timing.repeat);
  const once = timings.filter(({ repeat }) => !repeat);
  const all = [
    ...once.flatMap((timing) => oneTimeSchedules(withFirstDay(timing, when), request)),
    ...(repeating.length > 0 ? seriesSchedules(repeating, request) : []),
  ];
  const schedules = groupsOf(all, (schedule) => JSON.stringify(schedule)).map(([schedule]) => schedule);
  return schedules.length > LIMITS.itemsPerMessage ? tooManyRules() : schedules;
}

/** In "every other weekend from Friday 6pm to Sunday 6pm", Sunday ends each occurrence and not the series. */
function withStayOfDays(request: Request): Request {
  const {
    timings: [timing = {}, other],
    start,
    end,
    endClock,
    ...details
  } = request.when;
  const named = start ? [start] : timing.days;
  const [first, second] = (named ? asWeekdays(named) : timing.repeat?.weekdays) ?? [];
  const [last] = (end && asWeekdays([end.days])) ?? [];
  const isWeekly = timing.repeat?.weekdays ?? timing.repeat?.every?.unit === 'week';
  if (!isWeekly || other || !endClock || first === undefined || second !== undefined || last === undefined)
    return request;

  const [{ minute = 0 } = {}] = startsOf(timing, request);
  const lengthMin =
    ((last - first + 7) % 7) * DAY_MIN +
    readHour(endClock, { clock24: request.calendar.style.clock24 }) -
    minute;
  const timings = [{ ...timing, days: undefined, repeat: { ...timing.repeat, weekdays: [first] } }];
  return { ...request, when: { ...details, lengthMin, timings } };
}

function planSchedules(setting: Setting, request: Request): Schedule[] {
  const { fromNowMin, shift, timings } = request.when;
  // "Remind me an hour later"
  const minutes = fromNowMin ?? (shift?.unit === 'minute' && shift.count > 0 ? shift.count : undefined);
  if (minutes === undefined) return schedulesOf(withStayOfDays(request));
  if (timings.some(({ repeat }) => repeat)) return schedulesOf(startingFromNow(minutes, setting, request));
  const saysMore = timings.some(({ days, times }) => times || days?.some(({ type }) => type !== 'today'));
  if (saysMore && minutes === 0) return schedulesOf(startingFromNow(minutes, setting, request));
  return saysMore
    ? ask('time', 'I read two different times there. What time should it be?')
    : [scheduleFromNow(minutes, setting, request)];
}

export function resolvePlan(when: When, subject: Subject, setting: Setting): Resolved<Plan> {
  return resolved(() => {
    checkDoubt(when);
    const timeZone = zoneNamed(when, setting.timeZone) ?? setting.timeZone;
    const schedules = planSchedules(setting, { when, subject, calendar: calendarOf(setting, timeZone) });
    return timeZone === setting.timeZone ? { schedules } : { schedules, timeZone };
  });
}
