// Plans that happen once, on each of the days named.
import type { Schedule } from '../../schemas/tools.ts';
import { formatDayTime, formatTime } from '../../time/format.ts';
import { DAY, HOUR, localOf, midnightOf, MINUTE, timeOf } from '../../time/local.ts';
import { instantToWall, isoOf, wallToInstant } from '../../time/zone.ts';
import { minutesIn } from '../spans/rules/length.ts';
import type { Days, Timing } from '../spans/values.ts';
import { ask } from './ask.ts';
import { daysOf, dayWords, isOneDay, type Calendar, type Run } from './calendar.ts';
import { findDays, findRun, inCalendar } from './days.ts';
import { DAY_MIN, minutesUntil, readHour, type Start } from './hours.ts';
import { checkedLength, startsOf, type Request } from './starts.ts';
import type { Setting } from './types.ts';

const DAY_CHIPS = 7;

function askWhichDay({ from, to }: Run, calendar: Calendar): never {
  const ahead = { from: Math.max(from, midnightOf(calendar.now)), to };
  return ask(
    'date',
    'Which day?',
    daysOf(ahead, DAY_CHIPS).map((day) => dayWords(day, calendar)),
  );
}

/** A period needs a day, and a day must not be over. */
export function dayAhead(run: Run, calendar: Calendar): number {
  if (run.to < Math.min(midnightOf(calendar.now), calendar.today)) {
    const named = isOneDay(run) ? dayWords(run.from, calendar) : 'That';
    ask('date', `${named} has already passed. Which day do you mean?`, ['Today', 'Tomorrow']);
  }
  return isOneDay(run) ? run.from : askWhichDay(run, calendar);
}

export function stillAhead(wall: number, { now, style }: Calendar): number {
  if (wall > now) return wall;
  const isToday = midnightOf(wall) === midnightOf(now);
  const named = isToday
    ? `${formatTime(timeOf(localOf(wall)), style.clock24)} today`
    : formatDayTime(localOf(wall), style);
  const evening = wall + 12 * HOUR;
  const others = midnightOf(evening) === midnightOf(wall) ? [evening, wall + DAY] : [wall + DAY];
  const chips = others.filter((other) => other > now).map((other) => formatDayTime(localOf(other), style));
  return ask('time', `${named} has already passed. When do you mean?`, chips);
}

/** "Friday 6pm until Sunday 2pm" and "Friday at 5 for 2 days". */
function lengthOver(wall: number, { durationMin }: Start, { when, calendar }: Request): number | undefined {
  if (when.lasting) return checkedLength(minutesIn(when.lasting));
  if (!when.end || !when.endClock) return durationMin;
  const lastDay = findRun(when.end.days, calendar, 'end', midnightOf(wall)).to;
  const end = lastDay + readHour(when.endClock, { clock24: calendar.style.clock24 }) * MINUTE;
  return end > wall
    ? checkedLength((end - wall) / MINUTE)
    : ask('end', 'That ends before it begins. When does it end?');
}

function scheduleAt(wall: number, start: Start, request: Request): Schedule {
  const durationMin = lengthOver(stillAhead(wall, request.calendar), start, request);
  return { start: localOf(wall), ...(durationMin && { durationMin }) };
}

/** Today if that time is still ahead, otherwise tomorrow. */
function withoutDate(timing: Timing, request: Request): Schedule[] {
  const { typedAt } = request.calendar;
  const today = midnightOf(typedAt);
  return startsOf(timing, request, { minute: (typedAt - today) / MINUTE, stated: false }).map((start) => {
    const wall = today + (start.minute % DAY_MIN) * MINUTE;
    return scheduleAt(wall > typedAt ? wall : wall + DAY, start, request);
  });
}

function onDay(days: Days, day: number, timing: Timing, request: Request): Schedule[] {
  const { typedAt, inSmallHours } = request.calendar;
  const isWeekday = days.type === 'weekday';
  const isToday = day === midnightOf(typedAt) && !isWeekday;
  const today = isToday ? { minute: (typedAt - day) / MINUTE, stated: true } : undefined;

  return startsOf(timing, request, today).map((start) => {
    const wall = day + start.minute * MINUTE;
    // "Friday" is the first Friday on which that time is still ahead.
    if (isWeekday && wall <= typedAt) return scheduleAt(wall + 7 * DAY, start, request);
    // "Tonight at 2", typed at 1, is in the night under way.
    return scheduleAt(isToday && inSmallHours && wall - DAY > typedAt ? wall - DAY : wall, start, request);
  });
}

export function oneTimeSchedules(timing: Timing, request: Request): Schedule[] {
  const { days } = timing;
  if (!days) return withoutDate(timing, request);
  const found = findDays(days, request.calendar, 'date').map((run) => dayAhead(run, request.calendar));
  return found.flatMap((day, index) => onDay(days[index] as Days, day, timing, request));
}

/** The instant some minutes after typing, on a whole minute that is still ahead of it. */
export function instantIn(minutes: number, { typedAt }: Setting): number {
  const nearest = Math.round(typedAt / MINUTE + minutes) * MINUTE;
  return inCalendar(nearest > typedAt ? nearest : nearest + MINUTE, 'time');
}

export function scheduleFromNow(minutes: number, setting: Setting, { when, calendar }: Request): Schedule {
  const at = instantIn(minutes, setting);
  const wall = instantToWall(at, calendar.timeZone);
  if (at <= setting.now) stillAhead(wall, calendar);
  const durationMin = checkedLength(
    when.lengthMin ?? (when.endClock && minutesUntil(when.endClock, (wall % DAY) / MINUTE)),
  );
  // In the hour that a clock change repeats, only an instant can name the second pass.
  const start = wallToInstant(wall, calendar.timeZone) === at ? localOf(wall) : isoOf(at);
  return { start, ...(durationMin && { durationMin }) };
}
