// Turns a change into update calls, for one occurrence or for a series.
import { earliestAcross } from '../../recurrence/merge.ts';
import type { Item } from '../../schemas/item.ts';
import { LIMITS } from '../../schemas/limits.ts';
import type { ToolArguments, ToolCall } from '../../schemas/tools.ts';
import { addDays, weekdayOf } from '../../time/local.ts';
import { isoOf, toInstant, toLocal } from '../../time/zone.ts';
import { findTargets, type Found, type Target } from '../find/targets.ts';
import { withCompany } from '../read/amend.ts';
import { meansIt, type ChangeRequest } from '../requests.ts';
import type { Scene } from '../scene.ts';
import { resolveMove, says, type Move, type Resolved } from '../when/index.ts';
import { askScope, choosePlan, idsOf, liveItems, nextOf, referIn, repeats } from './choose.ts';
import { askAbout, quoted, type Outcome } from './outcome.ts';
import { seriesUpdates } from './series-change.ts';
import { askAboutUnread } from './unread.ts';

export type Update = Omit<ToolArguments<'update_item'>, 'itemId' | 'scope'>;

const USUAL_LENGTH_MIN = 60;

/** The parts of a change that have nothing to do with when the item is. */
function detailsFor(item: Item, { title, company, location, kind, longerMin }: ChangeRequest): Update {
  const length = longerMin && (item.durationMin ?? USUAL_LENGTH_MIN) + longerMin;
  return {
    title: company ? withCompany(title ?? item.title, company) : title,
    location,
    kind,
    ...(longerMin && { durationMin: Math.min(Math.max(Math.round(length ?? 0), 1), LIMITS.durationMin) }),
  };
}

const moveFrom = ({ item, start }: Omit<Found, 'originalStart'>, { when }: ChangeRequest, scene: Scene): Resolved<Move> =>
  says(when).anything ? resolveMove(when, { series: item, start: toLocal(start, item.timeZone) }, scene.setting) : { value: {} };

function changeOccurrences(occurrences: Found[], request: ChangeRequest, scene: Scene): Outcome {
  const calls: ToolCall[] = [];
  for (const occurrence of occurrences) {
    const { item, originalStart } = occurrence;
    const { value, ask } = moveFrom(occurrence, request, scene);
    if (ask) return askAbout(ask);
    const { onwards, ...move } = value;
    const which = item.rrule ? ({ scope: 'one', occurrence: isoOf(originalStart) } as const) : ({ scope: 'all' } as const);
    calls.push({ name: 'update_item', args: { itemId: item.id, ...which, ...move, ...detailsFor(item, request) } });
  }
  return { calls };
}

/** "Move gym to 7 on Friday" names the occurrence on the new side. So does "…to Thursday this week". */
function impliedOccurrences(target: Target, request: ChangeRequest, move: Move, scene: Scene): Found[] {
  const { timeZone } = scene.user;
  const within = (from: string, days: number) =>
    earliestAcross(target.items, Math.max(toInstant(from, timeZone), scene.now), toInstant(addDays(from, days), timeZone), 2);
  const onDay = move.date && move.time ? within(move.date, 1) : [];
  if (onDay.length === 1) return onDay;
  if (request.ref.scope !== 'one') return [];
  const inWeek = move.date && !request.ref.itemIds ? within(addDays(move.date, -weekdayOf(move.date)), 7) : [];
  return inWeek.length === 1 ? inWeek : earliestAcross(target.items, scene.now, Infinity, 1);
}

const changesAnything = ({ when, title, company, location, kind, longerMin }: ChangeRequest): boolean =>
  says(when).anything || location !== undefined || Boolean(title ?? company ?? kind ?? longerMin);

export function change(request: ChangeRequest, scene: Scene): Outcome {
  const { ref, when } = request;
  const chosen = choosePlan(ref, referIn(request), scene, ref.when !== undefined || ref.name !== '');
  if (chosen.outcome) return chosen.outcome;
  const { target, search } = chosen;
  const unread = askAboutUnread(request);
  if (unread) return unread;
  if (!changesAnything(request)) {
    return { question: { text: `When should ${quoted(target.title)} be instead?`, awaits: 'when', slot: 'time' } };
  }
  if (search.targets.length > 1) {
    const each = search.targets.map(({ items }) => change({ ...request, ref: { ...ref, itemIds: idsOf(items) } }, scene));
    const calls = each.flatMap((outcome) => outcome.calls ?? []);
    if (each.every((outcome) => outcome.calls)) return { calls };
    return choosePlan(ref, referIn(request), scene).outcome ?? { calls };
  }

  const items = liveItems(target, scene.now);
  if (!repeats(target)) {
    const starts = items.map((item) => ({ item, start: Date.parse(item.startAt), originalStart: Date.parse(item.startAt) }));
    return changeOccurrences(starts, request, scene);
  }

  const [first] = items as [Item];
  const { value: move, ask } = moveFrom(nextOf(target, scene.now) ?? { item: first, start: Date.parse(first.startAt) }, request, scene);
  if (ask) return askAbout(ask);
  const retimes = Boolean(move.date ?? move.time ?? move.shiftMin);
  const newPattern = move.schedules !== undefined || move.until !== undefined || move.onwards !== undefined;
  const onSeries = newPattern || ref.scope === 'following' || search.selection.onwards !== undefined;
  if (target.occurrences.length > 0 && !onSeries && (retimes || !meansIt(ref))) {
    return changeOccurrences(target.occurrences, request, scene);
  }

  const corrects = meansIt(ref) && (scene.focus?.cause === 'created' || scene.focus?.cause === 'changed');
  if (!onSeries && (ref.scope === 'one' || (!ref.scope && retimes && !corrects && !ref.many))) {
    const implied = impliedOccurrences(target, request, move, scene);
    return implied.length > 0 ? changeOccurrences(implied, request, scene) : askScope(request, target, 'change', scene);
  }
  const whole = findTargets({ name: '', itemIds: idsOf(items) }, scene).value?.targets[0] ?? target;
  return seriesUpdates(whole, request, search.selection, (item) => detailsFor(item, request), scene);
}
