// A reminder set before a plan is an item of its own. Left behind when that plan changes, it would ring at a
// wrong time.
import { hasEnded } from '../recurrence/expand.ts';
import { earliestAcross } from '../recurrence/merge.ts';
import { leadingUpTo } from '../recurrence/shift.ts';
import type { Anchor, Item, Lead, Series } from '../schemas/item.ts';
import { LIMITS } from '../schemas/limits.ts';
import type { ToolArguments } from '../schemas/tools.ts';
import { toInstant } from '../time/zone.ts';
import { detailChanges } from './details.ts';
import type { ItemChange } from './outcome.ts';
import { cancelled } from './remove.ts';
import { done, siblingOf, unchanged, withTimes, type Situation, type Step, type Targets } from './step.ts';
import { named } from './words.ts';

/** The active items of a plan, on each side of a change. */
interface PlanChange {
  was: Item[];
  is: Item[];
}

const startsOf = (parts: Series[] | null, from: number): number[] =>
  earliestAcross(parts ?? [], from, Infinity, LIMITS.occurrencesAhead).map(({ start }) => start);

/** Of several new items, the reminder belongs to the one whose times it fits. */
export function anchorFor(
  { schedules, timeZone }: ToolArguments<'create_item'>,
  { leadMin, time }: Lead,
  candidates: Item[],
  { user, now }: Situation,
): Anchor | null {
  const rings = schedules.map(({ start }) => toInstant(start, timeZone ?? user.timeZone));
  const fits = (item: Item) =>
    startsOf(leadingUpTo([item], { leadMin, time }, now), now).some((start) => rings.includes(start));
  const item = candidates.length === 1 ? candidates[0] : candidates.find(fits);
  return item ? { planId: item.planId, leadMin, ...(time && { time }) } : null;
}

/** "Dentist in 30 minutes" takes the dentist's new name. */
function titleAfter({ title }: Item, { was, is }: PlanChange): string {
  const old = was.find((item) => title.startsWith(`${item.title} `))?.title;
  const [renamed] = is.some((item) => item.title === old) ? [] : is;
  const adapted = old && renamed ? renamed.title + title.slice(old.length) : title;
  return adapted.length <= LIMITS.titleLength ? adapted : title;
}

function rebuild(reminder: Targets, parts: Series[], title: string, retimed: boolean, now: number): Step {
  const [first] = reminder;
  const placed = parts.map((part, index) => {
    const item = reminder[index];
    return { ...(item ? withTimes(item, part) : siblingOf(first, part)), title };
  });
  const ahead = placed.filter((item) => !hasEnded(item, now));
  const isOneTime = [reminder, ahead].every((items) => items.length === 1 && !items[0]?.rrule);
  const newTimes = isOneTime ? { old: first, parts: ahead } : 'kept in step';
  const changes = [...detailChanges(first, { ...first, title }), ...(retimed ? [newTimes] : [])];
  const spare = reminder.slice(parts.length).map(cancelled);
  return { ...done('changed', ahead, { changes, followed: true }), items: [...placed, ...spare] };
}

function follow(reminder: Targets, anchor: Anchor, plan: PlanChange, now: number): Step[] {
  const [first] = reminder;
  const began = Math.min(now, ...reminder.map(({ startAt }) => Date.parse(startAt)));
  const old = leadingUpTo(plan.was, anchor, began);
  const parts = leadingUpTo(plan.is, anchor, began);
  const retimed = JSON.stringify(old) !== JSON.stringify(parts);
  const title = titleAfter(first, plan);
  if (!retimed && title === first.title) return [];

  const hasRung = reminder.every((item) => hasEnded(item, now));
  const own = startsOf(reminder, hasRung ? began : now);
  const expected = startsOf(old, hasRung ? began : now);
  const ahead = startsOf(parts, now);
  // One that was set for a single date, or was edited by itself, is the user's to move.
  if (!parts || own.join() !== expected.join()) {
    const isStranded = !hasRung && own.some((start) => expected.includes(start) && !ahead.includes(start));
    return isStranded ? [unchanged(`The reminder ${named(first)} stays as it was.`)] : [];
  }
  if (ahead.length > 0) return [rebuild(reminder, parts, title, retimed, now)];
  if (hasRung) return [];
  const notes = plan.is.some((item) => !hasEnded(item, now))
    ? ['Its new time would already have passed.']
    : [];
  return [done('deleted', reminder.map(cancelled), { notes, followed: true })];
}

/** What a turn's changes mean for the reminders that it did not change itself. */
export function followUps(loaded: Item[], changes: ItemChange[], { user, now }: Situation): Step[] {
  const changedPlans = new Set(changes.map(({ after }) => after.planId));
  const reminders = new Map<string, Targets>();
  for (const item of loaded) {
    const follows = item.anchor && item.ownerId === user.id && changedPlans.has(item.anchor.planId);
    if (!follows || changedPlans.has(item.planId)) continue;
    const known = reminders.get(item.planId);
    if (known) known.push(item);
    else reminders.set(item.planId, [item]);
  }

  return [...reminders.values()].flatMap((reminder) => {
    const [{ anchor }] = reminder;
    if (!anchor) return [];
    const was = loaded.filter(({ planId }) => planId === anchor.planId);
    const edited = changes.map(({ after }) => after).filter(({ planId }) => planId === anchor.planId);
    const present = new Map([...was, ...edited].map((item) => [item.id, item]));
    const is = [...present.values()].filter(({ status }) => status === 'active');
    return follow(reminder, anchor, { was, is }, now);
  });
}
