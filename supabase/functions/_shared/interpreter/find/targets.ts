// From a reference to the plans, and the occurrences, that it can mean.
import { hasEnded, nextOccurrences, occurrencesBetween } from '../../recurrence/expand.ts';
import { earliestAcross, type ItemOccurrence } from '../../recurrence/merge.ts';
import type { Item } from '../../schemas/item.ts';
import { addDays, dateOf, timeOf, weekdayOf } from '../../time/local.ts';
import { toInstant, toLocal } from '../../time/zone.ts';
import { meansIt, type Reference } from '../requests.ts';
import type { Scene } from '../scene.ts';
import { resolveSelection, type Resolved, type Selection } from '../when/index.ts';
import { matchName, type NameMatch } from './names.ts';

export type Found = ItemOccurrence<Item>;

/** One plan: items that share a plan id or a title. */
export interface Target {
  title: string;
  items: Item[];
  /** Empty unless the user named days, said "next", or points at one occurrence. */
  occurrences: Found[];
}

export interface Search extends Pick<NameMatch, 'sure' | 'loose'> {
  targets: Target[];
  selection: Selection;
  /** True when the user means every target, and not one of them. */
  together: boolean;
}

const ANY_TIME: Selection = { ranges: [], times: [], weekdays: [] };
/** Enough occurrences to meet each weekday and time of an ordinary series. */
const SAMPLE = 28;

export function groupPlans(items: Item[], occurrences: Found[] = []): Target[] {
  const plans = new Map<string, Target>();
  for (const item of items) {
    const title = `${item.ownerId} ${item.kind} ${item.title.toLowerCase()}`;
    const plan = plans.get(item.planId) ??
      plans.get(title) ?? { title: item.title, items: [], occurrences: [] };
    plan.items.push(item);
    plans.set(item.planId, plan).set(title, plan);
  }
  for (const occurrence of occurrences) plans.get(occurrence.item.planId)?.occurrences.push(occurrence);
  return [...new Set(plans.values())];
}

const plansOf = (occurrences: Found[]): Target[] =>
  groupPlans([...new Set(occurrences.map(({ item }) => item))], occurrences);

export function focusedItems({ focus, items }: Scene): Item[] {
  const ids = new Set(focus?.items.map(({ itemId }) => itemId));
  return items.filter(({ id }) => ids.has(id));
}

/** What is over is meant only when nothing else fits. */
function preferLive(items: Item[], now: number): Item[] {
  const live = items.filter((item) => !hasEnded(item, now));
  return live.length > 0 ? live : items;
}

/** "Gym and yoga" names two plans, unless one title holds both. */
function matchList(ref: Reference, items: Item[]): NameMatch & { together?: boolean } {
  const whole = matchName(ref, items);
  const parts = ref.name.split(/,| and | & | n?or /i).filter((name) => name.trim());
  if (parts.length < 2) return whole;
  const matches = parts.map((name) => matchName({ ...ref, name }, items));
  const found = [...new Set(matches.flatMap((match) => match.items))];
  const shared = found.some((item) => matches.every((match) => match.items.includes(item)));
  if (
    shared ||
    (whole.sure && !/ and | & /i.test(ref.name) && matches.some(({ items }) => items.length === 0))
  ) {
    return whole;
  }
  return { items: found, sure: matches.every(({ sure }) => sure), together: true };
}

export function candidatesFor(ref: Reference, scene: Scene): NameMatch & { together?: boolean } {
  const { items } = scene;
  if (ref.itemIds) {
    const ids = new Set(ref.itemIds);
    return { items: items.filter(({ id }) => ids.has(id)), sure: true, together: true };
  }
  const match = matchList(ref, items);
  if (ref.except) {
    const kept = matchName({ name: ref.except }, items);
    return { ...match, items: match.items.filter((item) => !kept.items.includes(item)) };
  }
  if (!ref.points && !meansIt(ref)) return match;
  const plans = new Set(focusedItems(scene).map(({ planId }) => planId));
  const focused = match.items.filter(({ planId }) => plans.has(planId));
  // After "dentist at 3, remind me an hour before", "it" is the dentist.
  const events = scene.focus?.cause === 'listed' ? [] : focused.filter(({ kind }) => kind === 'event');
  return focused.length > 0 ? { ...match, items: events.length > 0 ? events : focused } : match;
}

export function fitsSelection({ start }: { start: number }, selection: Selection, timeZone: string): boolean {
  const { times, hours, weekdays } = selection;
  if (times.length + weekdays.length === 0 && !hours) return true;
  const local = toLocal(start, timeZone);
  const time = timeOf(local);
  if (weekdays.length > 0 && !weekdays.includes(weekdayOf(local))) return false;
  if (times.length > 0) return times.includes(time);
  return !hours || (time >= hours.from && (time < hours.to || hours.to <= hours.from));
}

function onDays(items: Item[], selection: Selection, { user: { timeZone }, now }: Scene): Found[] {
  const found = selection.ranges.flatMap((range) => {
    const [from, to] = [toInstant(range.from, timeZone), toInstant(addDays(range.to, 1), timeZone)];
    return items.flatMap((item) => occurrencesBetween(item, from, to).map((each) => ({ ...each, item })));
  });
  const fitting = found.filter((each) => fitsSelection(each, selection, timeZone));
  const ahead = fitting.filter(({ start }) => start >= now);
  return (ahead.length > 0 ? ahead : fitting).sort((first, second) => first.start - second.start);
}

/** The occurrences that were last reported, or the one that was last moved or alerted. */
function focusedOccurrences(items: Item[], { focus }: Scene): Found[] {
  if (!focus || (!['listed', 'alerted'].includes(focus.cause) && focus.items.length > 1)) return [];
  return focus.items.flatMap((focused) => {
    const item = items.find(({ id }) => id === focused.itemId);
    if (!item || !focused.originalStart) return [];
    const originalStart = Date.parse(focused.originalStart);
    const exception = item.exceptions.find((each) => Date.parse(each.originalStart) === originalStart);
    if (exception?.action === 'skip') return [];
    return { item, originalStart, start: Date.parse(exception?.newStart ?? focused.originalStart) };
  });
}

const nthOf = (occurrences: Found[], { nth, next }: Reference): Found[] =>
  nth === undefined ? occurrences.slice(0, next) : occurrences.slice(nth).slice(0, 1);

/** "Except Monday" is read from the occurrence's own day, so that it is the Monday of that week. */
function isSpared({ start }: Found, { exceptWhen }: Reference, { setting }: Scene): boolean {
  if (!exceptWhen) return false;
  const day = dateOf(toLocal(start, setting.timeZone));
  const readings = [setting, { ...setting, now: start, typedAt: start }].map((from) =>
    resolveSelection(exceptWhen, from),
  );
  return readings.some(({ value }) => value?.ranges.some(({ from, to }) => from <= day && day <= to));
}

function narrow(candidates: Item[], ref: Reference, selection: Selection, scene: Scene): Target[] {
  const { now, user } = scene;
  if (selection.ranges.length > 0) {
    return plansOf(
      nthOf(
        onDays(candidates, selection, scene).filter((each) => !isSpared(each, ref, scene)),
        ref,
      ),
    );
  }
  const fits = (occurrence: { start: number }) => fitsSelection(occurrence, selection, user.timeZone);
  const live = preferLive(candidates, now);
  const items = ref.when ? live.filter((item) => nextOccurrences(item, now, SAMPLE).some(fits)) : live;
  const next = ref.next ?? (ref.when && ref.scope === 'one' ? 1 : 0);
  if (next) {
    return plansOf(
      earliestAcross(items, now, Infinity, next + SAMPLE)
        .filter(fits)
        .slice(0, next),
    );
  }

  // After a list, "all of them" is what was listed. After one occurrence, it is the series.
  const pointed = meansIt(ref) ? nthOf(focusedOccurrences(items, scene), ref) : [];
  const isMeant =
    pointed.length === 1
      ? (ref.scope ?? 'one') === 'one'
      : pointed.length > 1 &&
        (ref.many ? ref.scope !== 'following' : scene.focus?.cause === 'alerted' && !ref.scope);
  return isMeant ? plansOf(pointed) : groupPlans(items);
}

/**
 * The week after, when one day was named by its weekday. Read a day later, "today" or a date would not give
 * that.
 */
function weekOn({ when }: Reference, { ranges: [range] }: Selection, { setting }: Scene): Selection | null {
  if (!when || !range) return null;
  const dayAfter = toInstant(`${addDays(range.from, 1)}T12:00`, setting.timeZone);
  const { value } = resolveSelection(when, { ...setting, now: dayAfter, typedAt: dayAfter });
  return value?.ranges.every(({ from, to }) => from === to && to === addDays(range.from, 7)) ? value : null;
}

/** With "from now on", "Friday's" is every Friday's, and "the 26th" is where the change begins. */
function asOngoing(ref: Reference, selection: Selection, scene: Scene): Selection {
  const [range, ...others] = selection.ranges;
  if (!range || range.from !== range.to || others.length > 0) return selection;
  const days = weekOn(ref, selection, scene)
    ? { weekdays: [weekdayOf(range.from)] }
    : { onwards: range.from };
  return { ...selection, ...days, ranges: [] };
}

export function findTargets(ref: Reference, scene: Scene): Resolved<Search> {
  const { value: named, ask } = ref.when ? resolveSelection(ref.when, scene.setting) : { value: ANY_TIME };
  if (ask) return { ask };
  const selection = ref.scope === 'following' ? asOngoing(ref, named, scene) : named;
  const { items, sure, loose, together = ref.many === true } = candidatesFor(ref, scene);
  const targets = narrow(items, ref, selection, scene);
  // "Tuesday", said on a Tuesday once the lesson is over, is the next one.
  const isOver =
    selection.ranges[0]?.from === scene.style.today &&
    targets.every(({ occurrences }) => occurrences.every(({ start }) => start < scene.now));
  const later = isOver ? weekOn(ref, selection, scene) : null;
  const ahead = later ? narrow(items, ref, later, scene) : [];
  return {
    value: {
      sure,
      loose,
      together,
      ...(later && ahead.length > 0 ? { targets: ahead, selection: later } : { targets, selection }),
    },
  };
}

/** True when the reference surely fits something that is saved. */
export function isSaved(ref: Reference, scene: Scene): boolean {
  if (!ref.name && !ref.sort) return false;
  const { value } = findTargets(ref, scene);
  return value ? value.sure && value.targets.length > 0 : isSaved({ ...ref, when: undefined }, scene);
}

/** True when it is saved, and its name holds nothing more than the title does. */
export const isExactlySaved = (ref: Reference, scene: Scene): boolean =>
  isSaved(ref, scene) && !matchName(ref, scene.items).loose;

/** True when it means "it", or names something that is saved for any day. */
export const isKnown = (ref: Reference, scene: Scene): boolean =>
  meansIt(ref) || isSaved({ ...ref, when: undefined }, scene);
