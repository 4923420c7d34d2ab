// Resolves "from Tuesday" when the message is sent on a Tuesday.
import type { Schedule } from '../../schemas/tools.ts';
import { midnightOf, wallOf } from '../../time/local.ts';
import { isPlainWeekday, offset } from '../spans/days.ts';
import { startRun } from './bounds.ts';
import type { Request } from './starts.ts';

/** Moves `request.when.start` forward 7 days if it is today's weekday and all of today's occurrences are past. */
export function deferElapsedStart<R extends Request>(
  request: R,
  buildSchedules: (request: R) => Schedule[],
): R {
  const { when, calendar } = request;
  const { start } = when;
  if (!start || !isPlainWeekday(start) || startRun(start, calendar).from !== calendar.today) return request;

  const occursTodayAfter = (now: number) =>
    buildSchedules({ ...request, calendar: { ...calendar, now } }).some(
      (schedule) => midnightOf(wallOf(schedule.start)) === calendar.today,
    );
  const hasElapsed = occursTodayAfter(calendar.today - 1) && !occursTodayAfter(calendar.now);
  return hasElapsed ? { ...request, when: { ...when, start: offset(start, 7) } } : request;
}
