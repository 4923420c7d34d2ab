// Lays an answer or a correction over the draft that it belongs to.
import { inDayPart } from '../spans/day-parts.ts';
import type { Clock, Days, Details, Repeat, Slot, TimeOfDay, Timing } from '../spans/values.ts';
import { openness } from './days.ts';
import { clockAt, isBare, minuteOf, nearestReading, readingsOf } from './hours.ts';
import { defined } from './lists.ts';
import { asWeekdays } from './pattern.ts';
import type { When } from './types.ts';

const PERIODS: Days['type'][] = ['current', 'around', 'month', 'year', 'coming', 'range'];

const isPeriod = (days: Days) => PERIODS.includes(days.type);

/** "Wednesday" after "next week" is in that week, and "the 30th" after "April 31" is in April. */
function answeredDay(draft: Days, answer: Days): Days {
  const within = (first: Days): Days => ({
    type: 'both',
    first,
    second: answer,
    corrected: first.type !== 'numeric',
  });
  const date =
    draft.type === 'both' ? [draft.first, draft.second].find((part) => part.type !== 'weekday') : draft;
  const isPlainWeekday = answer.type === 'weekday' && !answer.which;

  if (date?.type === 'date' && date.month) {
    if (answer.type === 'date' && !answer.month && Math.abs(answer.day - date.day) < 20)
      return { ...date, day: answer.day };
    if (answer.type === 'month') return { ...date, month: answer.month };
    if (answer.type === 'year') return { ...date, year: answer.year };
  }
  if (isPlainWeekday && draft.type === 'both' && date && !isPeriod(date))
    return within({ type: 'around', unit: 'week', date });
  if (date && isPeriod(date) && (isPlainWeekday || (answer.type === 'date' && !answer.year)))
    return within(date);
  return isPeriod(answer) && !isPeriod(draft) && openness(draft) > 0 && answer.type !== 'range'
    ? within(draft)
    : answer;
}

function mergedDays(draft: Timing, answer: Timing): Days[] | undefined {
  const [only, other] = draft.days ?? [];
  if (answer.days) return only && !other ? answer.days.map((days) => answeredDay(only, days)) : answer.days;
  const namesOwnDays = answer.repeat?.weekdays ?? answer.repeat?.nthDays;
  return namesOwnDays && only && !isPeriod(only) ? undefined : draft.days;
}

function mergedRepeat(draft: Repeat | undefined, answer: Repeat | undefined): Repeat | undefined {
  if (!draft || !answer) return answer ?? draft;
  const { weekdays, nthDays, everySecond, often, every, ...kept } = draft;
  const perDay = often?.unit === 'day' ? often : undefined;
  if (answer.weekdays)
    return defined({
      ...kept,
      often: perDay,
      every: every?.unit === 'week' || (every?.unit === 'month' && !nthDays) ? every : undefined,
      ...answer,
    });
  if (answer.nthDays)
    return defined({
      ...kept,
      often: perDay,
      every: every?.unit === 'month' || every?.unit === 'year' ? every : undefined,
      ...answer,
    });
  const changesUnit =
    answer.every && answer.every.unit !== (every?.unit ?? (nthDays ? 'month' : 'week')) && !everySecond;
  return changesUnit ? { ...kept, ...answer } : { ...draft, ...answer };
}

/** "7pm" in answer to "7am or 7pm?" settles that clock and keeps its end and the other times. */
function settledBy(times: TimeOfDay[], answer: Timing): TimeOfDay[] | undefined {
  const [time, other] = answer.times ?? [];
  const [part] = answer.dayParts ?? [];
  if (!time && part && times.length === 1) {
    return times.map((each) => ({
      ...each,
      start: inDayPart({ ...each.start, notation: 'bare' }, part) ?? each.start,
    }));
  }
  const settle = (start: Clock) => {
    if (!time) return part && inDayPart(start, part);
    return (
      !other &&
      !time.end &&
      !isBare(time.start) &&
      readingsOf(start).includes(minuteOf(time.start)) &&
      time.start
    );
  };
  const index = times.findIndex(({ start }) => isBare(start) && settle(start));
  const open = times[index];
  return open && times.with(index, { ...open, start: settle(open.start) || open.start });
}

/** A bare hour that corrects a settled one is the reading nearest to it. */
function nearDraft(time: TimeOfDay, [old]: TimeOfDay[] = []): TimeOfDay {
  const nearest =
    old && !isBare(old.start) && isBare(time.start) && !time.end
      ? nearestReading(time.start, minuteOf(old.start))
      : undefined;
  return nearest === undefined ? time : { start: clockAt(nearest) };
}

function mergedTimes(draft: Timing, answer: Timing, slot?: Slot): Pick<Timing, 'times' | 'dayParts'> {
  const saysHalf = !answer.times && answer.dayParts?.every((part) => part === 'am' || part === 'pm');
  const settled = (slot === 'meridiem' || saysHalf) && draft.times && settledBy(draft.times, answer);
  if (settled) return { times: settled };
  if (!answer.times) {
    const stillFits =
      !answer.dayParts ||
      draft.times?.every(({ start }) => answer.dayParts?.some((part) => inDayPart(start, part)));
    return { times: stillFits ? draft.times : undefined, dayParts: answer.dayParts ?? draft.dayParts };
  }
  const isCorrection = slot !== 'time' && !answer.dayParts;
  const times = isCorrection ? answer.times.map((time) => nearDraft(time, draft.times)) : answer.times;
  const stillHolds = times.every(({ start }) => draft.dayParts?.some((part) => inDayPart(start, part)));
  return { times, dayParts: answer.dayParts ?? (stillHolds ? draft.dayParts : undefined) };
}

/** For a series, "Thursday" is its weekday. For one day in June, "the first Friday" is that day. */
function inTermsOf(draft: Timing, answer: Timing): Timing {
  const weekdays = draft.repeat && !draft.repeat.stepMin && answer.days && asWeekdays(answer.days);
  if (weekdays) return { ...answer, days: undefined, repeat: { ...answer.repeat, weekdays } };
  const [within] = draft.days ?? [];
  const { nthDays, every } = answer.repeat ?? {};
  if (draft.repeat || every || !nthDays || !within || !isPeriod(within)) return answer;
  return { ...answer, repeat: undefined, days: nthDays.map((day) => ({ type: 'nth', day, within })) };
}

function mergedTiming(draft: Timing, said: Timing, slot?: Slot): Timing {
  const answer = inTermsOf(draft, said);
  const repeat = mergedRepeat(draft.repeat, answer.repeat);
  return defined({ days: mergedDays(draft, answer), repeat, ...mergedTimes(draft, answer, slot) });
}

/** With several timings, an answer about an hour is for those that it fits. */
function mergedTimings(drafts: Timing[], answer: Timing, slot?: Slot): Timing[] {
  const isAsked = ({ times }: Timing) => {
    if (slot === 'time') return !times;
    const isOpen = times?.some(({ start }) => isBare(start) && start.hour >= 6 && start.hour <= 8);
    return slot === 'meridiem' && !!times && !!isOpen && !!settledBy(times, answer);
  };
  const asked =
    slot === 'date' && answer.days ? [drafts.find(hasOpenDay) ?? drafts[0]] : drafts.filter(isAsked);
  return drafts.map((draft) =>
    asked.length === 0 || asked.includes(draft) ? mergedTiming(draft, answer, slot) : draft,
  );
}

const hasOpenDay = ({ days = [] }: Timing) =>
  days.some(
    (day) => isPeriod(day) || day.type === 'numeric' || (day.type === 'weekday' && day.which === 'next'),
  );

/** A bare date answers the question that was asked: "When should it end?" – "5 June". */
function inAskedSlot(answer: When, slot?: Slot): When {
  const [{ days, ...timing } = {}] = answer.timings;
  const [day] = days ?? [];
  if (!day) return answer;
  const rest = { ...answer, timings: [timing] };
  if (slot === 'start') return { start: day, ...rest };
  if (slot === 'end') return { end: { days: day }, ...rest };
  return slot === 'exclusion' ? { except: [{ days }], ...rest } : answer;
}

/** The draft's details, less those that the answer supersedes. */
function keptDetails({ timings, doubt, ...draft }: When, answer: When, slot?: Slot): Details {
  const kept: Details = draft;
  const [{ times, days } = {}] = answer.timings;
  const drop = (...keys: (keyof Details)[]) => keys.forEach((key) => (kept[key] = undefined));

  if (times || days) drop('fromNowMin', 'shift');
  if (times) drop('after', 'before');
  if (times?.some(({ end }) => end)) drop('lengthMin', 'endClock');
  if (answer.end !== undefined || answer.lasting || (answer.count ?? 0) > 1) drop('end', 'lasting', 'count');
  if (slot === 'length') drop('lasting', 'end', 'endClock');
  if (slot === 'date' && days && !timings.some(({ repeat }) => repeat)) drop('start', 'end');
  if (answer.except) {
    const stays = kept.except?.filter(
      (exclusion) => slot !== 'exclusion' || !(exclusion.days ?? exclusion.nthDays),
    );
    kept.except = [...(stays ?? []), ...answer.except];
  }
  return kept;
}

export function mergeWhen(draft: When, said: When, slot?: Slot): When {
  const answer = inAskedSlot(said, slot);
  const { timings: answered, except, ...details } = answer;
  const [timing = {}] = answered;
  const [first = {}] = draft.timings;

  // "7am or 7pm?" was about the end when no start is open: "Friday 5pm until Sunday at 7".
  const isAboutEnd = slot === 'meridiem' && !first.times?.some(({ start }) => isBare(start));
  const [end] = (isAboutEnd && draft.endClock && settledBy([{ start: draft.endClock }], timing)) || [];
  if (end) return { ...draft, endClock: end.start };

  let timings = mergedTimings(draft.timings, timing, slot);
  if (answered.length > 1) timings = answered.map((each) => mergedTiming(first, each));
  if (answer.fromNowMin !== undefined && !first.repeat) timings = answered;
  return defined({ ...keptDetails(draft, answer, slot), ...details, timings });
}
