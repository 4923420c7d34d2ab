// The pieces that update and delete calls are made of.
import type { Item, Series } from '../../schemas/item.ts';
import { LIMITS } from '../../schemas/limits.ts';
import type { ToolArguments } from '../../schemas/tools.ts';
import { isoOf, toLocal } from '../../time/zone.ts';
import type { Found } from '../find/targets.ts';
import { withCompany } from '../read/amend.ts';
import type { ChangeRequest } from '../requests.ts';
import type { Scene } from '../scene.ts';
import { resolveMove, says, type Move, type Resolved } from '../when/index.ts';

type Details = Pick<ToolArguments<'update_item'>, 'title' | 'location' | 'kind' | 'durationMin'>;

const USUAL_LENGTH_MIN = 60;

export function firstOf(item: Item): Found {
  const start = Date.parse(item.startAt);
  return { item, start, originalStart: start };
}

/** Names one occurrence in a call. For a one-time item that is the whole of it. */
export const justThis = ({ item, originalStart }: Found) =>
  item.rrule
    ? ({ itemId: item.id, scope: 'one', occurrence: isoOf(originalStart) } as const)
    : ({ itemId: item.id, scope: 'all' } as const);

/** The parts of a change that have nothing to do with when the item starts. */
export function detailsFor(
  item: Item,
  { title, company, location, kind, longerMin }: ChangeRequest,
): Details {
  const details = { title: company ? withCompany(title ?? item.title, company) : title, location, kind };
  if (!longerMin) return details;
  const length = Math.round((item.durationMin ?? USUAL_LENGTH_MIN) + longerMin);
  return { ...details, durationMin: Math.min(Math.max(length, 1), LIMITS.durationMin) };
}

export function moveFrom(
  series: Series,
  start: number,
  { when }: ChangeRequest,
  scene: Scene,
): Resolved<Move> {
  if (!says(when).anything) return { value: {} };
  return resolveMove(when, { series, start: toLocal(start, series.timeZone) }, scene.setting);
}
