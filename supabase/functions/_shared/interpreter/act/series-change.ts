// A change to a whole series, or to the rest of it. A plan may be several items, and the change may be to a part of one.
import { nextOccurrences } from '../../recurrence/expand.ts';
import { formatRule, parseRule } from '../../recurrence/rule.ts';
import { toSeries } from '../../recurrence/series.ts';
import type { Item, Series } from '../../schemas/item.ts';
import type { Schedule, ToolArguments, ToolCall } from '../../schemas/tools.ts';
import { dateOf, timeOf, weekdayOf } from '../../time/local.ts';
import { toLocal } from '../../time/zone.ts';
import type { Target } from '../find/targets.ts';
import type { ChangeRequest } from '../requests.ts';
import type { Scene } from '../scene.ts';
import { resolveMove, says, type Move, type Present, type Selection } from '../when/index.ts';
import { divide } from './divide.ts';
import { askAbout, quoted, type Outcome } from './outcome.ts';

type Update = Omit<ToolArguments<'update_item'>, 'itemId' | 'scope'>;

function presentOf(series: Series, now: number): Present {
  const start = nextOccurrences(series, now, 1)[0]?.originalStart ?? Date.parse(series.startAt);
  return { series, start: toLocal(start, series.timeZone) };
}

/** The same rhythm from another day or time: "sorry, I meant Wednesday". Null when it falls on several days. */
function restarted({ series, start }: Present, { date, time }: Move): Schedule | null {
  const rule = { ...parseRule(series.rrule ?? '') };
  if (time) [rule.byHour, rule.byMinute] = [undefined, undefined];
  if (date && rule.freq !== 'DAILY') {
    const weekday = weekdayOf(date);
    const isOwnDay = rule.freq === 'WEEKLY' && rule.byDay?.some((day) => day.weekday === weekday);
    const days = (rule.byDay?.length ?? 0) + (rule.byMonthDay?.length ?? 0);
    if (days > 1 && !isOwnDay) return null;
    if (!isOwnDay) rule.byDay &&= rule.byDay.map((day) => ({ ...day, weekday }));
    rule.byMonthDay &&= [Number(date.slice(8))];
    if (rule.freq === 'YEARLY') rule.byMonth &&= [Number(date.slice(5, 7))];
  }
  return { start: `${date ?? dateOf(start)}T${time ?? timeOf(start)}`, rrule: formatRule(rule) };
}

export function seriesUpdates(
  { title, items }: Target,
  { ref, when }: ChangeRequest,
  selection: Selection,
  detailsFor: (item: Item) => Update,
  scene: Scene,
): Outcome {
  const askPattern = askAbout({ question: `On which days and at what time should ${quoted(title)} be?`, slot: 'days', chips: [] });
  const calls: ToolCall[] = [];
  let replaced = false;

  // A new pattern goes on an item that repeats, and takes the place of the plan's other items.
  for (const item of items.toSorted((first, second) => Number(!first.rrule) - Number(!second.rrule))) {
    const division = divide(item, selection, scene);
    if (division === 'inseparable') return askPattern;
    const part = division === 'whole' ? null : division;
    const present = presentOf(part ? toSeries(part.picked, item.timeZone) : item, scene.now);
    const { value, ask } = says(when).anything ? resolveMove(when, present, scene.setting) : { value: {} as Move };
    if (ask) return askAbout(ask);

    const { onwards = selection.onwards, date, time, ...rest } = value;
    let move: Move = { ...rest, time };
    if (!rest.schedules && item.rrule && (date || part)) {
      const schedule = rest.shiftMin ? null : restarted(present, value);
      if (!schedule) return askPattern;
      move = { ...rest, schedules: [schedule] };
    }
    const keepsPast = item.rrule && (onwards || ref.scope === 'following' || (move.schedules && ref.scope !== 'all'));
    const which = keepsPast ? ({ itemId: item.id, scope: 'following', occurrence: onwards } as const) : ({ itemId: item.id, scope: 'all' } as const);

    const schedules = [...(replaced ? [] : (move.schedules ?? [])), ...(part ? [part.kept] : [])];
    if (replaced && schedules.length === 0) calls.push({ name: 'delete_item', args: which });
    else calls.push({ name: 'update_item', args: { ...which, ...move, ...(move.schedules && { schedules }), ...detailsFor(item) } });
    replaced ||= rest.schedules !== undefined && says(when).day;
  }
  return { calls };
}
