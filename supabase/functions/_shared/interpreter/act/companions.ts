// "Dentist in 30 minutes" is an item of its own. Left behind when the dentist moves, it would ring at a
// wrong time.
import { hasEnded } from '../../recurrence/expand.ts';
import type { Item } from '../../schemas/item.ts';
import type { ToolArguments, ToolCall } from '../../schemas/tools.ts';
import { dateOf, localOf, MINUTE, timeOf, wallOf } from '../../time/local.ts';
import { toLocal } from '../../time/zone.ts';
import type { Scene } from '../scene.ts';
import { quoted } from '../words/words.ts';
import type { Outcome } from './outcome.ts';

const LEAD_ENDING = / in(?: \d+ (?:day|hour|minute)s?)+$/;

function minutesMoved(
  { startAt, timeZone }: Item,
  { date, time, shiftMin = 0 }: ToolArguments<'update_item'>,
): number {
  const start = toLocal(Date.parse(startAt), timeZone);
  return (wallOf(`${date ?? dateOf(start)}T${time ?? timeOf(start)}`) - wallOf(start)) / MINUTE + shiftMin;
}

/** A series can change in too many ways for its reminder to follow, so then the user is told. */
function following(call: ToolCall, item: Item, reminder: Item, now: number): Outcome {
  const stays = { remark: `The reminder ${quoted(reminder.title)} stays as it was.` };
  if (call.name === 'delete_item') {
    const { scope, occurrence } = call.args;
    const isWhole = scope === 'all' || (scope === 'following' && !occurrence);
    return isWhole
      ? { calls: [{ name: 'delete_item', args: { itemId: reminder.id, scope: 'all' } }] }
      : stays;
  }
  if (call.name !== 'update_item') return {};
  const shiftMin = minutesMoved(item, call.args);
  const reshapes = call.args.schedules ?? call.args.until;
  if (shiftMin === 0 && !reshapes) return {};
  if (reshapes || item.rrule || reminder.rrule || Date.parse(reminder.startAt) + shiftMin * MINUTE <= now) {
    return stays;
  }
  const start = localOf(wallOf(toLocal(Date.parse(reminder.startAt), reminder.timeZone)) + shiftMin * MINUTE);
  return {
    calls: [
      {
        name: 'update_item',
        args: { itemId: reminder.id, scope: 'all', date: dateOf(start), time: timeOf(start) },
      },
    ],
  };
}

/** What some calls mean for the reminders that are named after their items. */
export function companionsOf(calls: ToolCall[], { items, now }: Scene): Outcome[] {
  const callFor = new Map(calls.flatMap((call) => ('scope' in call.args ? [[call.args.itemId, call]] : [])));
  const reminders =
    callFor.size > 0 ? items.filter(({ id, title }) => LEAD_ENDING.test(title) && !callFor.has(id)) : [];
  return reminders.flatMap((reminder) => {
    const named = items.filter(
      (item) => item.title === reminder.title.replace(LEAD_ENDING, '') && !hasEnded(item, now),
    );
    const [item] = named;
    const call = item && named.every(({ id }) => callFor.has(id)) && callFor.get(item.id);
    return call && !hasEnded(reminder, now) ? following(call, item, reminder, now) : [];
  });
}
