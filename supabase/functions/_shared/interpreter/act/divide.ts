// Splits a series by weekday or by time, for "no more gym on Fridays" and "move my 8pm pills to 9".
import { nextOccurrences } from '../../recurrence/expand.ts';
import { formatRule, isSubDaily, parseRule, type Rule } from '../../recurrence/rule.ts';
import type { Item } from '../../schemas/item.ts';
import type { Schedule } from '../../schemas/tools.ts';
import { weekdayOf } from '../../time/local.ts';
import { toLocal } from '../../time/zone.ts';
import { fitsSelection } from '../find/targets.ts';
import type { Scene } from '../scene.ts';
import type { Selection } from '../when/index.ts';

/** Enough to meet every weekday of an hourly series. */
const SAMPLE = 200;

type Division = { picked: Schedule; kept: Schedule } | 'whole' | 'inseparable';

const distinct = (values: number[]): number[] => [...new Set(values)].sort((first, second) => first - second);
const weekdaysOf = (starts: string[]) => distinct(starts.map(weekdayOf));
const hoursOf = (starts: string[]) => distinct(starts.map((start) => Number(start.slice(11, 13))));
const apart = (first: number[], second: number[]) => !first.some((value) => second.includes(value));

export function divide(item: Item, selection: Selection, { now, user }: Scene): Division {
  if (!item.rrule || (selection.weekdays.length + selection.times.length === 0 && !selection.hours)) {
    return 'whole';
  }
  const sample = nextOccurrences({ ...item, exceptions: [] }, now, SAMPLE);
  const startsWhere = (fits: boolean) =>
    sample
      .filter((each) => fitsSelection(each, selection, user.timeZone) === fits)
      .map(({ start }) => toLocal(start, item.timeZone));
  const [picked, kept] = [startsWhere(true), startsWhere(false)];
  if (kept.length === 0) return 'whole';
  if (picked.length === 0) return 'inseparable';

  const rule = { ...parseRule(item.rrule), count: undefined, until: undefined };
  const split = (narrow: (starts: string[]) => Partial<Rule>): Division => {
    const scheduleOf = (starts: string[]) => ({
      start: starts[0] ?? '',
      rrule: formatRule({ ...rule, ...narrow(starts) }),
      until: item.until ?? undefined,
    });
    return { picked: scheduleOf(picked), kept: scheduleOf(kept) };
  };
  const byWeekday = rule.freq === 'WEEKLY' || rule.freq === 'DAILY' || isSubDaily(rule);
  if (rule.bySetPos) return 'inseparable';
  if (byWeekday && apart(weekdaysOf(picked), weekdaysOf(kept))) {
    return split((starts) => ({ byDay: weekdaysOf(starts).map((weekday) => ({ weekday })) }));
  }
  return apart(hoursOf(picked), hoursOf(kept))
    ? split((starts) => ({ byHour: hoursOf(starts) }))
    : 'inseparable';
}
