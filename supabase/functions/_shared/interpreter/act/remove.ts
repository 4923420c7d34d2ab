// Deleting, skipping and stopping.
import { earliestAcross } from '../../recurrence/merge.ts';
import type { Item } from '../../schemas/item.ts';
import type { ToolArguments, ToolCall } from '../../schemas/tools.ts';
import { countOf } from '../../time/format.ts';
import { toInstant } from '../../time/zone.ts';
import type { Target } from '../find/targets.ts';
import { meansIt, type RemoveRequest } from '../requests.ts';
import type { Scene } from '../scene.ts';
import type { Selection } from '../when/index.ts';
import { quoted } from '../words/words.ts';
import {
  askScope,
  choosePlan,
  idsOf,
  labelOf,
  liveItems,
  referIn,
  repeats,
  separately,
  soonestFirst,
} from './choose.ts';
import { divide } from './divide.ts';
import { askConsent, callsOf, type Outcome } from './outcome.ts';
import { justThis } from './updates.ts';

const MOST_LISTED = 6;

const deletion = ({ id }: Item, how: Omit<ToolArguments<'delete_item'>, 'itemId'>): ToolCall => ({
  name: 'delete_item',
  args: { itemId: id, ...how },
});

function skips({ items, occurrences }: Target, selection: Selection, onlySome: boolean): ToolCall[] {
  const { ranges, times, weekdays, hours } = selection;
  const [range] = ranges;
  const wholeDays = ranges.length === 1 && times.length + weekdays.length === 0 && !hours && !onlySome;
  return items.flatMap((item) => {
    const own = occurrences.filter((occurrence) => occurrence.item === item);
    if (wholeDays && own.length > 1) return [deletion(item, { scope: 'range', range })];
    return own.map((occurrence) => deletion(item, justThis(occurrence)));
  });
}

/** Null when the user means some of a series' days or times, and no rule can leave those out. */
function ending(item: Item, all: boolean, selection: Selection, scene: Scene): ToolCall[] | null {
  const { onwards } = selection;
  if (!item.rrule) {
    const stays = onwards !== undefined && Date.parse(item.startAt) < toInstant(onwards, scene.user.timeZone);
    return stays ? [] : [deletion(item, { scope: 'all' })];
  }
  const division = divide(item, selection, scene);
  if (division === 'inseparable') return null;
  const following = { scope: 'following', occurrence: onwards } as const;
  if (division === 'whole') return [deletion(item, all && !onwards ? { scope: 'all' } : following)];
  return [{ name: 'update_item', args: { itemId: item.id, ...following, schedules: [division.kept] } }];
}

function removalOf(target: Target, { ref }: RemoveRequest, selection: Selection, scene: Scene): Outcome {
  if (target.occurrences.length > 0) {
    return { calls: skips(target, selection, Boolean(ref.next ?? ref.exceptWhen)) };
  }
  if (ref.scope === 'one') {
    return {
      calls: skips(
        { ...target, occurrences: earliestAcross(target.items, scene.now, Infinity, 1) },
        selection,
        true,
      ),
    };
  }
  const calls = liveItems(target, scene.now).map((item) =>
    ending(item, ref.scope !== 'following', selection, scene),
  );
  if (calls.includes(null)) {
    return {
      remark: `I can't take only those out of ${quoted(target.title)}. Tell me its new days and times.`,
    };
  }
  return { calls: calls.flatMap((each) => each ?? []) };
}

function listAndAsk(request: RemoveRequest, targets: Target[], scene: Scene): Outcome {
  const describe = (target: Target) => {
    const { length } = target.occurrences;
    if (length === 0 && repeats(target)) return `${quoted(target.title)} (the whole series)`;
    return length > 1 ? `${quoted(target.title)} (${length} times)` : labelOf(target, scene);
  };
  const listed = soonestFirst(targets, scene.now)
    .slice(0, MOST_LISTED)
    .map((target) => `• ${describe(target)}`);
  const more = targets.length > MOST_LISTED ? [`• and ${targets.length - MOST_LISTED} more`] : [];
  // Only what was listed goes, even if more is added before the answer comes.
  const itemIds = meansIt(request.ref) ? undefined : targets.flatMap(({ items }) => idsOf(items));
  const ref = { ...request.ref, itemIds };
  const lines = [
    `That would remove ${countOf(targets.length, 'item')}:`,
    ...listed,
    ...more,
    'Should I go ahead?',
  ];
  const pronoun = targets.length === 1 ? 'it' : 'them';
  return askConsent(
    lines.join('\n'),
    `Yes, remove ${pronoun}`,
    { ...request, ref, confirmed: true },
    `No, keep ${pronoun}`,
  );
}

/** Just after an alert, "skip today" is about what rang. */
function aboutAlert(request: RemoveRequest, { focus }: Scene): RemoveRequest {
  const { ref } = request;
  const isBareDay = ref.when && !ref.name && !ref.sort && !ref.many;
  return isBareDay && focus?.cause === 'alerted' ? { ...request, ref: { ...ref, points: true } } : request;
}

export function remove(asked: RemoveRequest, scene: Scene): Outcome {
  const request = aboutAlert(asked, scene);
  const { ref } = request;
  // "Cancel tomorrow" and "the next three" mean all that they cover.
  const coversMany = (!ref.name && !ref.sort && !ref.points && ref.when !== undefined) || (ref.next ?? 0) > 1;
  const chosen = choosePlan(coversMany ? { ...ref, many: true } : ref, referIn(request), scene, true);
  if (chosen.outcome) return chosen.outcome;

  const { target, search } = chosen;
  const { targets, selection } = search;
  const each = targets.length > 1 || !(ref.name || ref.points) ? targets.flatMap(separately) : targets;
  if (each.length > 1 && !request.confirmed) return listAndAsk(request, each, scene);
  // Words that were not understood may have limited it.
  const settled =
    !search.loose && (ref.scope ?? selection.onwards ?? request.confirmed ?? (ref.name && ref.many));
  if (repeats(target) && target.occurrences.length === 0 && !settled) {
    return askScope(request, target, 'cancel', scene);
  }

  if (request.doubtful && !request.confirmed && !ref.itemIds) return listAndAsk(request, each, scene);

  const outcomes = targets.map((one) => removalOf(one, request, selection, scene));
  return outcomes.find(({ remark }) => remark) ?? { calls: callsOf(outcomes) };
}
