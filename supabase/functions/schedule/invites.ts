// The Invites inbox. It is worded here because only the server expands recurrence.
import type { Caller } from '../_shared/http/backend.ts';
import { toEntry } from '../_shared/planning/entry.ts';
import { describeSchedule } from '../_shared/recurrence/describe.ts';
import { earliestAcross } from '../_shared/recurrence/merge.ts';
import { schedulesIn } from '../_shared/recurrence/rota.ts';
import { loadInvitedItems } from '../_shared/repositories/items.ts';
import type { Invitation, ScheduleReplies } from '../_shared/schemas/schedule.ts';
import { dateStyleOf } from '../_shared/time/zone.ts';

export async function listInvites(caller: Caller, now: number): Promise<ScheduleReplies['invites']> {
  const { user, items, owners } = await loadInvitedItems(caller.db, now);
  const style = dateStyleOf(user, now);
  const latestOfEachPlan = [...new Map(items.map((item) => [item.planId, item])).values()];

  const invites = owners.flatMap((host) =>
    latestOfEachPlan
      .filter(({ ownerId }) => ownerId === host.id)
      .map((latest): Invitation => {
        const plan = items.filter(({ planId }) => planId === latest.planId);
        const [next] = earliestAcross(plan, now, Infinity, 1);
        const { id, title, locationText } = next?.item ?? latest;
        return {
          itemId: id,
          title,
          host,
          schedule: schedulesIn(plan).map((parts) =>
            describeSchedule(parts, style, { timeZone: user.timeZone, now }),
          ),
          next: next ? toEntry(next.item, next, user) : null,
          locationText,
        };
      }),
  );

  const startOf = ({ next }: Invitation) => (next ? Date.parse(next.start) : now);
  return { invites: invites.sort((one, other) => startOf(one) - startOf(other)) };
}
