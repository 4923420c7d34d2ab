// A new plan: from what the message says to the schedules of create_item.
import { LIMITS } from '../../schemas/limits.ts';
import type { Schedule } from '../../schemas/tools.ts';
import { DAY, MINUTE } from '../../time/local.ts';
import { instantToWall } from '../../time/zone.ts';
import { dateOn } from '../spans/days.ts';
import type { Timing } from '../spans/values.ts';
import { ask, resolved } from './ask.ts';
import { calendarOf, partsOf } from './calendar.ts';
import { clockAt } from './hours.ts';
import { deferElapsedStart } from './elapsed-start.ts';
import { inferRepeat, withFirstDay, withStayOfDays } from './implied.ts';
import { groupsOf } from './lists.ts';
import { instantIn, oneTimeSchedules, scheduleFromNow } from './once.ts';
import { seriesSchedules, tooManyRules, type RepeatingTiming } from './series.ts';
import type { Request } from './starts.ts';
import type { Plan, Resolved, Setting, Subject, When } from './types.ts';

/** The user's own zone where the name can mean it: IST is Irish time in Dublin. */
export const zoneNamed = ({ zones }: When, own: string): string | undefined =>
  zones && (zones.includes(own) ? own : (zones[0] ?? own));

/** Asks about `doubt`, unless it concerns a city whose zone is `userZone`. */
export function checkDoubt({ doubt, zones }: When, userZone: string): void {
  if (doubt && !(doubt.slot === 'zone' && zones?.includes(userZone)))
    ask(doubt.slot, doubt.question, doubt.chips);
}

/** "Every day, starting in 10 minutes" and "this time tomorrow". */
function startingFromNow(minutes: number, setting: Setting, request: Request): Request {
  const { when, calendar } = request;
  const wall = minutes > 0 ? instantToWall(instantIn(minutes, setting), calendar.timeZone) : calendar.typedAt;
  const times = [{ start: clockAt(Math.floor((wall % DAY) / MINUTE)) }];
  const keepsItsTimes = ({ repeat }: Timing) => repeat && (repeat.stepMin || minutes === 0);
  const timings = when.timings.map((timing) => (keepsItsTimes(timing) ? timing : { times, ...timing }));
  const { day, month, year } = partsOf(wall);
  const start = when.start ?? (timings.some(({ repeat }) => repeat) ? dateOn(day, month, year) : undefined);
  return { ...request, when: { ...when, start, timings } };
}

export function schedulesOf(request: Request): Schedule[] {
  const { when } = request;
  if (when.timings.length > LIMITS.itemsPerMessage) tooManyRules();
  const timings = when.timings.map((timing) => ({
    ...timing,
    repeat: timing.repeat ?? inferRepeat(timing, request),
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
    checkDoubt(when, setting.timeZone);
    const timeZone = zoneNamed(when, setting.timeZone) ?? setting.timeZone;
    const buildSchedules = (request: Request) => planSchedules(setting, request);
    const request = { when, subject, calendar: calendarOf(setting, timeZone) };
    const schedules = buildSchedules(deferElapsedStart(request, buildSchedules));
    return timeZone === setting.timeZone ? { schedules } : { schedules, timeZone };
  });
}
