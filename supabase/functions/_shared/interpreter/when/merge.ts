// Lays an answer or a correction over the draft that it belongs to.
import { both, isPlainWeekday, type DaysOf } from '../spans/days.ts';
import type { Days, Details, Repeat, Slot, TimeOfDay, Timing } from '../spans/values.ts';
import { openness } from './days.ts';
import { isBare } from './hours.ts';
import { defined } from './lists.ts';
import { mergedTimes, readingPicked } from './merge-times.ts';
import { asWeekdays } from './pattern.ts';
import type { When } from './types.ts';

const PERIODS: Days['type'][] = ['current', 'around', 'month', 'year', 'coming', 'range'];

const isPeriod = (days: Days) => PERIODS.includes(days.type);

/** "The 30th" after "April 31" is in April. "The 1st" is more likely in May. */
function amendedDate(date: DaysOf<'date'>, answer: Days): Days | undefined {
  if (answer.type === 'month') return { ...date, month: answer.month };
  if (answer.type === 'year') return { ...date, year: answer.year };
  const isNearbyDay = answer.type === 'date' && !answer.month && Math.abs(answer.day - date.day) < 20;
  return isNearbyDay ? { ...date, day: answer.day } : undefined;
}

function answeredDay(draft: Days, answer: Days): Days {
  const within = (first: Days): Days => ({ type: 'both', first, second: answer, corrected: true });
  const parts = draft.type === 'both' ? [draft.first, draft.second] : [];
  const date = parts.find(({ type }) => type !== 'weekday') ?? draft;
  const amended = date.type === 'date' && date.month && amendedDate(date, answer);
  if (amended) return amended;

  // "Wednesday" after "next week"
  if (isPeriod(date))
    return isPlainWeekday(answer) || (answer.type === 'date' && !answer.year) ? within(date) : answer;
  // "Friday" after "Friday 11 March", which is a Thursday
  if (isPlainWeekday(answer) && date !== draft) return within({ type: 'around', unit: 'week', date });
  // "April" after "3/4", and "this week" after "next Friday"
  if (!isPeriod(answer) || answer.type === 'range' || openness(draft) === 0) return answer;
  return draft.type === 'numeric' ? both(draft, answer) : within(draft);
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
  const unit = every?.unit ?? (nthDays ? 'month' : 'week');
  if (!answer.weekdays && !answer.nthDays) {
    const changesUnit = answer.every && answer.every.unit !== unit && !everySecond;
    return { ...(changesUnit ? kept : draft), ...answer };
  }
  // New days keep the interval that they fit: "every other week" and then "Fridays".
  const fits = answer.weekdays
    ? unit === 'week' || (unit === 'month' && !nthDays)
    : unit === 'month' || unit === 'year';
  return defined({
    ...kept,
    often: often?.unit === 'day' ? often : undefined,
    every: fits ? every : undefined,
    ...answer,
  });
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

const isUnclear = (days: Days) =>
  isPeriod(days) || days.type === 'numeric' || (days.type === 'weekday' && days.which === 'next');

/** Of several timings, those that the question was about. */
function askedAbout(drafts: Timing[], answer: Timing, slot?: Slot): Timing[] {
  if (slot === 'time') return drafts.filter(({ times }) => !times);
  if (slot === 'date' && answer.days)
    return [...drafts.filter(({ days }) => days?.some(isUnclear)), ...drafts].slice(0, 1);
  const isAnswered = ({ start }: TimeOfDay) =>
    isBare(start) && start.hour >= 6 && start.hour <= 8 && readingPicked(start, answer);
  return slot === 'meridiem' ? drafts.filter(({ times }) => times?.some(isAnswered)) : [];
}

function mergedTimings(
  { timings: drafts }: When,
  { timings: answers, fromNowMin }: When,
  slot?: Slot,
): Timing[] {
  const [first = {}] = drafts;
  const [answer = {}] = answers;
  if (fromNowMin !== undefined && !first.repeat) return answers;
  if (answers.length > 1) return answers.map((each) => mergedTiming(first, each));
  const asked = askedAbout(drafts, answer, slot);
  return drafts.map((draft) =>
    asked.length === 0 || asked.includes(draft) ? mergedTiming(draft, answer, slot) : draft,
  );
}

/** "3pm" does not answer "Monday or Tuesday?", so that doubt stays. */
function speaksTo(slot: Slot, answer: When): boolean {
  const [{ times, days, repeat } = {}] = answer.timings;
  const said: Record<Slot, unknown> = {
    time: times ?? answer.fromNowMin ?? answer.shift ?? answer.endClock ?? answer.after ?? answer.before,
    meridiem: times,
    date: days ?? repeat,
    days: days ?? repeat ?? answer.count,
    start: answer.start,
    end: answer.count ?? answer.lasting ?? answer.end,
    exclusion: answer.except,
    length: answer.lengthMin ?? answer.endClock ?? times,
    zone: answer.zones,
  };
  return said[slot] !== undefined;
}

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
function keptDetails({ timings, ...draft }: When, answer: When, slot?: Slot): Details {
  const kept: Details = draft;
  const [{ times, days } = {}] = answer.timings;
  const drop = (...keys: (keyof Details)[]) => keys.forEach((key) => (kept[key] = undefined));

  if (kept.doubt && speaksTo(kept.doubt.slot, answer)) drop('doubt');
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
  const { timings, except, ...details } = answer;

  // "7am or 7pm?" was about the end when no start is open: "Friday 5pm until Sunday at 7".
  const isStartOpen = draft.timings.some(({ times }) => times?.some(({ start }) => isBare(start)));
  const endClock =
    slot === 'meridiem' && !isStartOpen && draft.endClock && readingPicked(draft.endClock, timings[0] ?? {});
  if (endClock) return { ...draft, endClock };
  return defined({
    ...keptDetails(draft, answer, slot),
    ...details,
    timings: mergedTimings(draft, answer, slot),
  });
}
