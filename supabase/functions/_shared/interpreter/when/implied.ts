// What a message means without saying it: that a plan repeats, or which of its days is the first.
import { DAY } from '../../time/local.ts';
import { both, isPlainWeekday, offset, range, TODAY } from '../spans/days.ts';
import { DAILY, ONE_WEEK } from '../spans/repeats.ts';
import { minutesIn } from '../spans/rules/length.ts';
import type { Days, Repeat, Timing } from '../spans/values.ts';
import { ask } from './ask.ts';
import { startRun, lastDayOf } from './bounds.ts';
import { DAY_MIN, readHour } from './hours.ts';
import { asWeekdays } from './pattern.ts';
import { startsOf, type Request } from './starts.ts';
import type { When } from './types.ts';

const HOW_OFTEN: Repeat = {};
const MAX_IMPLIED_DAILY_DAYS = 14;

/** A few days with hours of their own are a daily series. Without, they may be one trip. */
function overAFewDays({ times }: Timing): Repeat | undefined {
  if (!times) return undefined;
  return times.some(({ end }) => end)
    ? DAILY
    : ask('days', 'Is that every day, or just once?', ['Every day', 'Just once']);
}

function endsWithinAWeek({ lasting, end }: When): boolean {
  if (!lasting) return end?.days.type === 'weekday';
  return lasting.unit === 'day' || (lasting.unit === 'week' && lasting.count === 1);
}

/** True for an event that spans more than MAX_IMPLIED_DAILY_DAYS, where a daily frequency cannot be assumed. */
function isLongCourse({ when: { start, end, lasting }, subject, calendar }: Request): boolean {
  if (subject.kind !== 'event') return false;
  if (lasting) return lasting.unit !== 'day' && minutesIn(lasting) > MAX_IMPLIED_DAILY_DAYS * DAY_MIN;
  const from = start ? startRun(start, calendar).from : calendar.today;
  return !!end && lastDayOf(end, calendar, from) - from > MAX_IMPLIED_DAILY_DAYS * DAY;
}

/** "Tuesday at 6 for 8 weeks", "9am until Friday" and "6am except Sundays" all repeat. */
export function inferRepeat(timing: Timing, request: Request): Repeat | undefined {
  const [{ days }, { when }] = [timing, request];
  const { start, lasting, end, endClock, count, throughout, except = [] } = when;
  if (count === 1) return undefined;
  if (throughout) return DAILY;
  if (days?.[0]?.type === 'range') return overAFewDays(timing);

  const ends = !!lasting || (!!end && !end.deadline && !endClock);
  if (!days) {
    if (count !== undefined) return HOW_OFTEN;
    if (except.some(({ weekdays }) => weekdays)) return DAILY;
    if (!ends) return undefined;
    return isLongCourse(request) ? HOW_OFTEN : DAILY;
  }
  if (ends && endsWithinAWeek(when)) return overAFewDays(timing);
  const isBounded = ends || count !== undefined;
  if (asWeekdays(days))
    return isBounded || (start && start.type !== 'weekday') ? { every: ONE_WEEK } : undefined;
  return isBounded ? HOW_OFTEN : undefined;
}

/** The day of a one-time plan, where only "starting Monday", "before Friday" or "2 days later" gives it. */
function impliedDay({ start, end, count, shift, except = [] }: When): Days | undefined {
  if (end?.deadline) return range(start ?? TODAY, end.days);
  if (start) return start;
  if (end && count !== 1) return end.days;
  if (shift && shift.unit !== 'minute') return offset(TODAY, shift.count, shift.unit);
  return except.some(({ times }) => !times) ? ask('date', 'Which day?') : undefined;
}

export function withFirstDay(timing: Timing, when: When): Timing {
  if (!timing.days) {
    const day = impliedDay(when);
    return day ? { ...timing, days: [day] } : timing;
  }
  const { start } = when;
  const days = timing.days.map((day) => (day.type === 'range' ? day.from : day));
  const isSecondMention = start && days.length === 1 && when.timings.length === 1 && !isPlainWeekday(start);
  return { ...timing, days: isSecondMention ? days.map((day) => both(day, start)) : days };
}

/** In "every other weekend from Friday 6pm to Sunday 6pm", Sunday ends each occurrence and not the series. */
export function withStayOfDays(request: Request): Request {
  const { timings, start, end, endClock, ...details } = request.when;
  const [timing = {}] = timings;
  const isWeekly = timing.repeat?.weekdays ?? timing.repeat?.every?.unit === 'week';
  if (!isWeekly || timings.length > 1 || !end || !endClock) return request;

  const named = start ? [start] : timing.days;
  const [first, second] = (named ? asWeekdays(named) : timing.repeat?.weekdays) ?? [];
  const [last] = asWeekdays([end.days]) ?? [];
  if (first === undefined || second !== undefined || last === undefined) return request;

  const startMinute = startsOf(timing, request)[0]?.minute ?? 0;
  const endMinute = readHour(endClock, { clock24: request.calendar.style.clock24 });
  const lengthMin = ((last - first + 7) % 7) * DAY_MIN + endMinute - startMinute;
  const weekly = { ...timing, days: undefined, repeat: { ...timing.repeat, weekdays: [first] } };
  return { ...request, when: { ...details, lengthMin, timings: [weekly] } };
}
