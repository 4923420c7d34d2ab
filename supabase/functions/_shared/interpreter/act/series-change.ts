// A change to a whole series, or to the rest of it. A plan may be several items, and a change may be to part
// of one.
import { nextOccurrences } from '../../recurrence/expand.ts';
import { rotasIn } from '../../recurrence/rota.ts';
import { formatRule, parseRule } from '../../recurrence/rule.ts';
import { toSeries } from '../../recurrence/series.ts';
import type { Item, Series } from '../../schemas/item.ts';
import type { Schedule, ToolCall } from '../../schemas/tools.ts';
import { dateOf, timeOf, weekdayOf } from '../../time/local.ts';
import { toLocal } from '../../time/zone.ts';
import type { Found, Target } from '../find/targets.ts';
import type { ChangeRequest } from '../requests.ts';
import type { Scene } from '../scene.ts';
import { says, type Ask, type Move, type Resolved, type Selection } from '../when/index.ts';
import { divide } from './divide.ts';
import { askAbout, type Outcome } from './outcome.ts';
import { detailsFor, moveFrom } from './updates.ts';

const ASK_PATTERN: Ask = {
  question: 'On which days and at what time should it be?',
  slot: 'days',
  chips: [],
};

/**
 * The same rhythm on another day or at another time: "sorry, I meant Wednesday". Null when it has several
 * days.
 */
function restarted(series: Series, present: number, { date, time }: Move): Schedule | null {
  const local = toLocal(present, series.timeZone);
  const start = `${date ?? dateOf(local)}T${time ?? timeOf(local)}`;
  if (!series.rrule) return { start };

  const rule = { ...parseRule(series.rrule), ...(time && { byHour: undefined, byMinute: undefined }) };
  const weekday = weekdayOf(start);
  const isOwnDay = rule.freq === 'WEEKLY' && rule.byDay?.some((day) => day.weekday === weekday);
  if (date && rule.freq !== 'DAILY' && !isOwnDay) {
    if ((rule.byDay?.length ?? 0) + (rule.byMonthDay?.length ?? 0) > 1) return null;
    rule.byDay &&= rule.byDay.map((day) => ({ ...day, weekday }));
    rule.byMonthDay &&= [Number(date.slice(8))];
    if (rule.freq === 'YEARLY') rule.byMonth &&= [Number(date.slice(5, 7))];
  }
  return { start, rrule: formatRule(rule) };
}

/** "Also on Mondays" is one more item of the same name. */
export function addToPlan({ item, start }: Found, request: ChangeRequest, scene: Scene): Outcome {
  const { value: move, ask } = moveFrom(item, start, request, scene);
  if (ask) return askAbout(ask);
  const added = move.schedules ?? [restarted(item, start, move)].filter((schedule) => schedule !== null);
  if (added.length === 0) return askAbout(ASK_PATTERN);

  const { kind, category, title, timeZone, locationText, durationMin } = item;
  const schedules = added.map((schedule) => ({
    ...schedule,
    durationMin: schedule.durationMin ?? move.durationMin ?? durationMin ?? undefined,
  }));
  return {
    calls: [
      {
        name: 'create_item',
        args: { kind, category, title, timeZone, schedules, location: locationText ?? undefined },
      },
    ],
  };
}

/** A series cannot take a date, nor a part of one a time, so those become a pattern. `kept` is the other part. */
function moveSeries(
  item: Item,
  request: ChangeRequest,
  selection: Selection,
  scene: Scene,
): Resolved<Move & { kept?: Schedule }> {
  const division = divide(item, selection, scene);
  if (division === 'inseparable') return { ask: ASK_PATTERN };
  const part = division === 'whole' ? null : division;
  const series = part ? toSeries(part.picked, item.timeZone) : item;
  const present = nextOccurrences(series, scene.now, 1)[0]?.originalStart ?? Date.parse(series.startAt);
  const { value: move, ask } = moveFrom(series, present, request, scene);
  if (ask) return { ask };

  const { date, time, ...rest } = move;
  if (rest.schedules || !item.rrule || !(date ?? part)) return { value: { ...rest, time, kept: part?.kept } };
  const schedule = rest.shiftMin ? null : restarted(series, present, move);
  return schedule ? { value: { ...rest, schedules: [schedule], kept: part?.kept } } : { ask: ASK_PATTERN };
}

/** Rewrites a new start date as a full rota pattern, so that all of `items` shift. Null if they are no rota. */
function buildRotaRestart(items: Item[], request: ChangeRequest): ChangeRequest | null {
  const [rota] = rotasIn(items);
  const {
    start,
    timings: [{ days, ...timing } = {}],
  } = request.when;
  const first = start ?? days?.[0];
  // "At 8 from March" keeps the days as they are.
  if (rota?.parts.length !== items.length || !first || timing.repeat || (start && timing.times)) return null;
  const repeat = { rota: { on: rota.daysOn, off: rota.daysOff } };
  return { ...request, when: { ...request.when, start: first, timings: [{ ...timing, repeat }] } };
}

export function changeSeries(
  { items }: Target,
  original: ChangeRequest,
  selection: Selection,
  scene: Scene,
): Outcome {
  const restart = buildRotaRestart(items, original);
  const request = restart ?? original;
  const { ref, when } = request;
  const calls: ToolCall[] = [];
  const made: { schedule: Schedule; source: Item }[] = [];
  const endOf = ({ rrule, until, startAt }: Item) =>
    rrule && !until ? Number.MAX_VALUE : Date.parse(until ?? startAt);

  for (const item of items.toSorted((first, second) => endOf(second) - endOf(first))) {
    const { value, ask } = moveSeries(item, request, selection, scene);
    if (ask) return askAbout(ask);
    const { onwards: from = selection.onwards, kept, ...move } = value;
    const onwards = restart ? undefined : from;
    // A new end is no reason to lengthen a part that a later part has taken over from.
    const isEarlierPart = items.some(({ startAt }) => Date.parse(startAt) > endOf(item));
    const lastDay = isEarlierPart ? dateOf(toLocal(endOf(item), item.timeZone)) : null;
    if (lastDay && (move.until === null || (move.until && lastDay <= move.until))) continue;

    const newDays = move.schedules && (says(when).day || says(when).repeat) && ref.scope !== 'all';
    const keepsPast = item.rrule && (onwards || ref.scope === 'following' || newDays);
    const which = { itemId: item.id, scope: keepsPast ? 'following' : 'all', occurrence: onwards } as const;

    // Items that come to the same new pattern merge into the one that runs longest.
    const isMade = ({ start, rrule }: Schedule) =>
      made.some(
        ({ schedule, source }) =>
          schedule.rrule === rrule && (schedule.start === start || source.rrule !== item.rrule),
      );
    // A restarted rota assigns one schedule to each item, and the remainder to the last.
    const scheduleLimit = restart && made.length < items.length - 1 ? 1 : undefined;
    const fresh = move.schedules?.filter((schedule) => !isMade(schedule)).slice(0, scheduleLimit);
    made.push(...(fresh ?? []).map((schedule) => ({ schedule, source: item })));
    const schedules = fresh && [...fresh, ...(kept ? [kept] : [])];
    if (schedules?.length === 0) calls.push({ name: 'delete_item', args: which });
    else {
      calls.push({
        name: 'update_item',
        args: { ...which, ...move, schedules, ...detailsFor(item, request) },
      });
    }
  }
  return { calls };
}
