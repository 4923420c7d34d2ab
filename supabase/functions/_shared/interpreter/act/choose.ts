// Settles which plan a request is about, and how much of it, asking where there is a choice.
import { hasEnded } from '../../recurrence/expand.ts';
import { earliestAcross } from '../../recurrence/merge.ts';
import type { Item } from '../../schemas/item.ts';
import { formatDay, formatDayTime, joinWords } from '../../time/format.ts';
import { toLocal } from '../../time/zone.ts';
import { isAboutOther } from '../find/names.ts';
import { findTargets, type Found, type Search, type Target } from '../find/targets.ts';
import { meansIt, type ItemRequest, type Reference, type Request } from '../requests.ts';
import type { Scene } from '../scene.ts';
import { quoted, shortened } from '../words/words.ts';
import { askAbout, askForDates, type Choice, type Outcome } from './outcome.ts';

const MOST_CHOICES = 6;
const LONGEST_LABEL = 60;

type Chosen = { search: Search; target: Target; outcome?: undefined } | { outcome: Outcome };

/** Puts a more exact reference into the request that is waiting for it. */
type Refer = (ref: Reference) => Request;
export const referIn =
  (request: ItemRequest): Refer =>
  (ref) => ({ ...request, ref });

export const idsOf = (items: Item[]): string[] => items.map(({ id }) => id);

export function liveItems({ items }: Target, now: number): Item[] {
  const live = items.filter((item) => !hasEnded(item, now));
  return live.length > 0 ? live : items;
}

export const nextOf = (target: Target, now: number): Found | undefined =>
  target.occurrences[0] ?? earliestAcross(target.items, now, Infinity, 1)[0];

export function labelOf(target: Target, { now, user, style }: Scene): string {
  const next = nextOf(target, now);
  const title = shortened(target.title, LONGEST_LABEL);
  return next ? `${title}, ${formatDayTime(toLocal(next.start, user.timeZone), style)}` : title;
}

export function soonestFirst(targets: Target[], now: number): Target[] {
  const starts = new Map(targets.map((target) => [target, nextOf(target, now)?.start ?? Number.MAX_VALUE]));
  return targets.toSorted((first, second) => (starts.get(first) ?? 0) - (starts.get(second) ?? 0));
}

/** One-time items that only share a title are told apart by their dates. */
export const separately = (target: Target): Target[] =>
  target.items.every(({ rrule }) => !rrule)
    ? target.items.map((item) => ({
        ...target,
        items: [item],
        occurrences: target.occurrences.filter((each) => each.item === item),
      }))
    : [target];

function askWhich(text: string, targets: Target[], ref: Reference, refer: Refer, scene: Scene): Outcome {
  const choices = soonestFirst(targets, scene.now)
    .slice(0, MOST_CHOICES)
    .map((target): Choice => ({
      label: labelOf(target, scene),
      request: refer({ ...ref, itemIds: idsOf(target.items) }),
    }));
  return { question: { text, awaits: 'item', choices } };
}

function soughtIn({ name, sort }: Reference): string {
  if (!name) return sort ? `any ${sort}` : 'anything';
  return sort && sort !== 'event' ? `any ${sort} for ${quoted(name)}` : quoted(name);
}

function notFound(ref: Reference, refer: Refer, scene: Scene): Outcome {
  const sought = soughtIn(ref);
  const anyTime = { ...ref, when: undefined };
  const others = ref.when && ref.name ? (findTargets(anyTime, scene).value?.targets ?? []) : [];
  if (others.length > 0) {
    const which = others.length > 1 ? 'one of these' : 'this one';
    return askWhich(`I can't find ${sought} then. Do you mean ${which}?`, others, anyTime, refer, scene);
  }
  return {
    remark: `I can't find ${sought} in your schedule${ref.when ? ' for then' : ''}, so nothing has changed.`,
  };
}

/** With `several`, a reference that means many plans at once is no reason to ask. */
export function choosePlan(ref: Reference, refer: Refer, scene: Scene, several = false): Chosen {
  if (ref.unknownDays && !ref.when) return { outcome: askForDates(ref.unknownDays) };
  const { value: search, ask } = findTargets(ref, scene);
  if (ask) return { outcome: askAbout(ask, 'days') };
  const [target] = search.targets;
  if (!target) return { outcome: notFound(ref, refer, scene) };

  const onePlan = new Set(target.items.map(({ planId }) => planId)).size === 1;
  const options =
    search.together || ref.scope || (onePlan && meansIt(ref))
      ? search.targets
      : search.targets.flatMap(separately);
  const alters = ['change', 'remove'].includes(refer(ref).type);
  if (!search.sure || (alters && search.loose && isAboutOther(ref.name, target.items))) {
    const titles = joinWords(
      [...new Set(options.slice(0, MOST_CHOICES).map(({ title }) => quoted(title)))],
      'or',
    );
    return {
      outcome: askWhich(`I can't find ${soughtIn(ref)}. Do you mean ${titles}?`, options, ref, refer, scene),
    };
  }
  if (options.length > 1 && !(several && search.together)) {
    return { outcome: askWhich('Which one do you mean?', options, ref, refer, scene) };
  }
  return { search, target };
}

export const repeats = ({ items }: Target): boolean => items.some(({ rrule }) => rrule !== null);

export function askScope(
  request: ItemRequest,
  target: Target,
  verb: string,
  { now, user, style }: Scene,
): Outcome {
  const next = nextOf(target, now);
  const day = next ? ` (${formatDay(toLocal(next.start, user.timeZone), style.today)})` : '';
  const choice = (label: string, scope: Reference['scope']): Choice => ({
    label,
    request: { ...request, ref: { ...request.ref, itemIds: idsOf(target.items), scope } },
  });
  return {
    question: {
      text: `${quoted(target.title)} repeats. Should I ${verb} just the next one, every one from now on, or the whole series?`,
      awaits: 'scope',
      choices: [
        choice(`Just this one${day}`, 'one'),
        choice('From now on', 'following'),
        choice('All of them', 'all'),
      ],
    },
  };
}
