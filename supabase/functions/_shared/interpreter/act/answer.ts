// Turns a question into a look-up. The server words the answer from the rows that it finds.
import { lastOccurrenceBefore } from '../../recurrence/expand.ts';
import type { ToolArguments } from '../../schemas/tools.ts';
import { MINUTE } from '../../time/local.ts';
import { isoOf } from '../../time/zone.ts';
import { resemblesTitle } from '../find/names.ts';
import { candidatesFor, findTargets, focusedItems } from '../find/targets.ts';
import type { QuestionRequest } from '../requests.ts';
import type { Scene } from '../scene.ts';
import { resolvePeriod, says } from '../when/index.ts';
import { idsOf } from './choose.ts';
import { remember } from './memory.ts';
import { askAbout, askForDates, type Outcome } from './outcome.ts';

type Query = ToolArguments<'list_upcoming'>;

const CHECK_NOUNS = /^(?:(?:weather|rain|snow) )?(?:checks?|warnings|conditions)$/i;

function buildFilter({ ref, general, focus }: QuestionRequest, scene: Scene): Query {
  const { name, sort } = ref;
  if (ref.itemIds) return { itemIds: ref.itemIds };
  if (focus === 'weather' && CHECK_NOUNS.test(name)) {
    return {
      itemIds: idsOf(scene.items.filter(({ conditions }) => conditions.length > 0)),
      about: 'weather check',
    };
  }
  if (name && !(general && /^(?:after|before) /i.test(name))) {
    const match = candidatesFor(ref, scene);
    const items = match.sure ? match.items : match.items.filter((item) => resemblesTitle(name, item));
    if (items.length > 0 || !general) return { itemIds: idsOf(items), about: name };
  }
  if (sort === 'event' || sort === 'reminder') return { kind: sort };
  if (sort) {
    const { items } = candidatesFor({ name: '', sort }, scene);
    if (sort === 'alarm') return items.length > 0 ? { itemIds: idsOf(items) } : { kind: 'reminder' };
    return items.every(({ category }) => category === sort) ? { category: sort } : { itemIds: idsOf(items) };
  }
  if (focus === 'length' && !ref.points) return { kind: 'event' };
  const aboutIt =
    !ref.next &&
    ref.nth === undefined &&
    !general &&
    (ref.when ? ref.points && focus !== 'weather' : ref.points || focus !== undefined);
  const focused = aboutIt ? focusedItems(scene) : [];
  return focused.length > 0 ? { itemIds: idsOf(focused) } : {};
}

function latestOf({ itemIds }: Query, { items, now }: Scene): Query {
  const named = items.filter(({ id }) => itemIds?.includes(id) ?? true);
  const starts = named.map((item) => lastOccurrenceBefore(item, now)?.start ?? -Infinity);
  const latest = starts.reduce((most, start) => Math.max(most, start), -Infinity);
  return latest > -Infinity ? { from: isoOf(latest) } : {};
}

/** Narrows the query to the occurrence that spans `now`, for "when do I finish?". Empty if there is none. */
function findRunningEvent({ itemIds }: Query, { items, now }: Scene): Query {
  const running = items.flatMap((item) => {
    const last = item.durationMin && (itemIds?.includes(item.id) ?? true) && lastOccurrenceBefore(item, now);
    return last && last.start + (item.durationMin ?? 0) * MINUTE > now ? { item, start: last.start } : [];
  });
  const [first] = running;
  return first ? { itemIds: [first.item.id], from: isoOf(first.start), limit: 1 } : {};
}

/** Just after the last occurrence that was reported. */
function afterFocus({ focus }: Scene): Query {
  const last = focus?.items.at(-1)?.originalStart;
  return last ? { from: isoOf(Date.parse(last) + MINUTE) } : {};
}

/** In "where is my 9am meeting?" the time picks the item, on whatever day it is. */
function pickedByTime(request: QuestionRequest, scene: Scene): QuestionRequest {
  const { ref } = request;
  const onlyTime = ref.when && says(ref.when).time && !says(ref.when).day && !says(ref.when).repeat;
  const search = onlyTime && (ref.name || ref.sort) && !ref.many ? findTargets(ref, scene).value : undefined;
  if (!search?.sure || search.selection.times.length === 0 || (search.targets.length === 0 && !ref.name)) {
    return request;
  }
  // "Is the dentist at 10?" is best answered with when it is.
  const itemIds = search.targets.length > 0 ? search.targets.flatMap(({ items }) => idsOf(items)) : undefined;
  return { ...request, wants: 'first', ref: { ...ref, itemIds, when: undefined } };
}

export function answer(asked: QuestionRequest, scene: Scene): Outcome {
  const request = pickedByTime(asked, scene);
  const { ref, focus, freeSlotMin, wants, recall } = request;
  if (ref.unknownDays && !ref.when) return askForDates(ref.unknownDays);
  const { value: period, ask } = ref.when ? resolvePeriod(ref.when, scene.setting) : { value: {} };
  if (ask) return askAbout(ask, 'days');
  if (freeSlotMin) {
    return {
      calls: [{ name: 'list_upcoming', args: { ...period, freeSlotMin, about: ref.name || undefined } }],
    };
  }

  const filter = buildFilter(request, scene);
  if (recall && !filter.itemIds?.length) {
    return remember({ type: 'memory', action: 'recall', text: recall }, scene);
  }
  const since = wants === 'latest' ? latestOf(filter, scene) : wants === 'following' ? afterFocus(scene) : {};
  const limit = ref.next ?? (wants ? 1 : undefined);
  const present = focus === 'length' && !ref.when && !ref.next ? findRunningEvent(filter, scene) : {};
  return {
    calls: [{ name: 'list_upcoming', args: { ...filter, ...period, ...since, limit, ...present, focus } }],
  };
}
