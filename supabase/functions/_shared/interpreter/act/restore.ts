// Puts skipped or moved occurrences back.
import type { Item, OccurrenceException } from '../../schemas/item.ts';
import type { DateRange, Instant } from '../../schemas/time.ts';
import type { ToolCall } from '../../schemas/tools.ts';
import { dateOf } from '../../time/local.ts';
import { toLocal } from '../../time/zone.ts';
import { candidatesFor, findTargets, groupPlans } from '../find/targets.ts';
import type { Reference, RestoreRequest } from '../requests.ts';
import type { Scene } from '../scene.ts';
import { choosePlan, idsOf } from './choose.ts';
import { askAbout, type Outcome } from './outcome.ts';

/** With no days named, every exception that is still ahead is meant. */
function exceptionsOn(
  ranges: DateRange[],
  { exceptions }: Item,
  { now, user }: Scene,
): OccurrenceException[] {
  const isMeant = (instant: Instant) => {
    const day = dateOf(toLocal(Date.parse(instant), user.timeZone));
    return ranges.length > 0
      ? ranges.some(({ from, to }) => from <= day && day <= to)
      : Date.parse(instant) >= now;
  };
  return exceptions.filter(
    ({ originalStart, newStart }) => isMeant(originalStart) || (newStart && isMeant(newStart)),
  );
}

export function restore(request: RestoreRequest, scene: Scene): Outcome {
  const { ref } = request;
  const { value: search, ask } = findTargets(ref, scene);
  if (ask) return askAbout(ask, 'days');
  const exceptionsOf = (item: Item) => exceptionsOn(search.selection.ranges, item, scene);
  const items = candidatesFor(ref, scene).items.filter((item) => exceptionsOf(item).length > 0);
  if (items.length === 0) {
    return { remark: "I can't find a skipped or moved date to put back, so nothing has changed." };
  }

  const refer = ({ itemIds }: Reference) => ({ ...request, ref: { ...ref, itemIds } });
  const which =
    groupPlans(items).length > 1 &&
    !ref.many &&
    choosePlan({ name: '', itemIds: idsOf(items) }, refer, scene).outcome;
  const callsFor = (item: Item) =>
    exceptionsOf(item).map(({ originalStart }): ToolCall => ({
      name: 'update_item',
      args: { itemId: item.id, scope: 'one', occurrence: originalStart, restore: true },
    }));
  return which || { calls: items.flatMap(callsFor) };
}
