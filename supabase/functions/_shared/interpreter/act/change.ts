// Turns a change into update calls, for one occurrence or for a series.
import { earliestAcross } from '../../recurrence/merge.ts';
import type { ToolCall } from '../../schemas/tools.ts';
import { zoneName } from '../../time/format.ts';
import { addDays, weekdayOf } from '../../time/local.ts';
import { toInstant, toLocal } from '../../time/zone.ts';
import type { Found, Search, Target } from '../find/targets.ts';
import { meansIt, type ChangeRequest } from '../requests.ts';
import type { Scene } from '../scene.ts';
import { says, type Move, type Selection } from '../when/index.ts';
import { quoted } from '../words/words.ts';
import { askScope, choosePlan, liveItems, nextOf, referIn, repeats } from './choose.ts';
import { askAbout, callsOf, type Outcome } from './outcome.ts';
import { addToPlan, changeSeries } from './series-change.ts';
import { detailsFor, firstOf, justThis, moveFrom } from './updates.ts';

function changeOccurrences(occurrences: Found[], request: ChangeRequest, scene: Scene): Outcome {
  const calls: ToolCall[] = [];
  for (const occurrence of occurrences) {
    const { value, ask } = moveFrom(occurrence.item, occurrence.start, request, scene);
    if (ask) return askAbout(ask);
    const { onwards, ...move } = value;
    calls.push({
      name: 'update_item',
      args: { ...justThis(occurrence), ...move, ...detailsFor(occurrence.item, request) },
    });
  }
  return { calls };
}

/** "Move gym to 7 on Friday" names the occurrence on the new side. So does "…to Thursday this week". */
function impliedOccurrences(
  { items }: Target,
  { ref }: ChangeRequest,
  { date, time }: Move,
  scene: Scene,
): Found[] {
  const { now, user } = scene;
  const onlyOneIn = (first: string, days: number) => {
    const [from, to] = [toInstant(first, user.timeZone), toInstant(addDays(first, days), user.timeZone)];
    const found = earliestAcross(items, Math.max(from, now), to, 2);
    return found.length === 1 ? found : null;
  };
  const onThatDay = date && time ? onlyOneIn(date, 1) : null;
  if (onThatDay || ref.scope !== 'one') return onThatDay ?? [];
  const inThatWeek = date && !ref.itemIds ? onlyOneIn(addDays(date, -weekdayOf(date)), 7) : null;
  return inThatWeek ?? earliestAcross(items, now, Infinity, 1);
}

/** On an item that keeps another zone, "9:30" may be on either clock, unless it corrects the last message. */
function askClock({ item, start }: Found, request: ChangeRequest, { user, focus }: Scene): Outcome | null {
  const { when, ref } = request;
  const givesClock = when.timings.some(({ times }) => times) && !when.zones;
  const differs = toLocal(start, item.timeZone) !== toLocal(start, user.timeZone);
  if (!givesClock || !differs || (meansIt(ref) && focus?.cause === 'created')) return null;
  const choices = [user.timeZone, item.timeZone].map((zone) => ({
    label: `${zoneName(zone)} time`,
    request: { ...request, when: { ...when, zones: [zone] } },
  }));
  const text = `Is that your time or ${zoneName(item.timeZone)} time?`;
  return { question: { text, awaits: 'when', slot: 'zone', choices } };
}

function changePlan(target: Target, request: ChangeRequest, selection: Selection, scene: Scene): Outcome {
  const { ref } = request;
  const items = liveItems(target, scene.now);
  const next = nextOf(target, scene.now) ?? items.map(firstOf)[0];
  const unclear = next && askClock(next, request, scene);
  if (unclear) return unclear;
  if (next && request.adds) return addToPlan(next, request, scene);
  if (!next || !repeats(target)) return changeOccurrences(items.map(firstOf), request, scene);

  const { value: move, ask } = moveFrom(next.item, next.start, request, scene);
  if (ask) return askAbout(ask);
  const wholeSeries = () => changeSeries({ ...target, items }, request, selection, scene);
  const reshapes = move.schedules || move.until !== undefined || move.onwards || selection.onwards;
  if (reshapes || ref.scope === 'following') return wholeSeries();

  const retimes = Boolean(move.date ?? move.time ?? move.shiftMin);
  if (target.occurrences.length > 0 && (retimes || !meansIt(ref))) {
    return changeOccurrences(target.occurrences, request, scene);
  }
  const corrects = meansIt(ref) && (scene.focus?.cause === 'created' || scene.focus?.cause === 'changed');
  if (ref.scope === 'all' || (!ref.scope && (corrects || ref.many || !retimes))) return wholeSeries();
  const implied = impliedOccurrences(target, request, move, scene);
  return implied.length > 0
    ? changeOccurrences(implied, request, scene)
    : askScope(request, target, 'change', scene);
}

/** "Push everything today back an hour". Null when one of the plans needs a question of its own. */
function changeAll({ targets, selection }: Search, request: ChangeRequest, scene: Scene): Outcome | null {
  const outcomes = targets.map((target) => changePlan(target, request, selection, scene));
  return outcomes.every(({ calls }) => calls) ? { calls: callsOf(outcomes) } : null;
}

const changesAnything = ({ when, title, company, location, kind, longerMin }: ChangeRequest): boolean =>
  says(when).anything || location !== undefined || Boolean(title ?? company ?? kind ?? longerMin);

export function change(request: ChangeRequest, scene: Scene): Outcome {
  const { ref } = request;
  const several = changesAnything(request) && (ref.when !== undefined || ref.name !== '');
  const group = choosePlan(ref, referIn(request), scene, several);
  if (group.outcome) return group.outcome;
  const { target, search } = group;
  if (search.targets.length > 1) {
    return changeAll(search, request, scene) ?? choosePlan(ref, referIn(request), scene).outcome ?? {};
  }
  if (changesAnything(request)) return changePlan(target, request, search.selection, scene);
  return {
    question: { text: `When should ${quoted(target.title)} be instead?`, awaits: 'when', slot: 'time' },
  };
}
