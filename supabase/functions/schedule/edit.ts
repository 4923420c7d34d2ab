import type { SupabaseClient } from '@supabase/supabase-js';
import type { Caller } from '../_shared/http/backend.ts';
import type { Done } from '../_shared/planning/outcome.ts';
import { Planner } from '../_shared/planning/planner.ts';
import { commitChanges } from '../_shared/repositories/commit.ts';
import { loadPlans } from '../_shared/repositories/items.ts';
import { BrollyError } from '../_shared/schemas/errors.ts';
import type { ScheduleReplies, ScheduleRequest } from '../_shared/schemas/schedule.ts';
import type { EditCall } from '../_shared/schemas/tools.ts';

/** A form cannot answer a question, so one is a refusal. So is an edit of which no part changes anything. */
function applyAll(planner: Planner, calls: EditCall[]): Done[] {
  const applied: Done[] = [];
  let reason = '';
  for (const call of calls) {
    const outcome = planner.apply(call);
    if (outcome.kind === 'ask') throw new BrollyError('refused', outcome.question);
    if (outcome.kind === 'unchanged') reason ||= outcome.reason;
    else applied.push(outcome);
  }
  if (applied.length === 0) throw new BrollyError('refused', reason);
  return applied;
}

export async function editItems(
  { calls, versions }: Extract<ScheduleRequest, { op: 'edit' }>,
  { caller, service, now }: { caller: Caller; service: SupabaseClient; now: number },
): Promise<ScheduleReplies['edit']> {
  const itemIds = calls.map(({ args }) => args.itemId);
  if (itemIds.some((id) => versions[id] === undefined)) {
    throw new BrollyError('invalid', 'An edit needs the version of each item that it changes.');
  }

  const planner = new Planner({ ...(await loadPlans(caller.db, itemIds)), now });
  // The commit checks the versions again, for an edit that arrives after this load.
  if (itemIds.some((id) => planner.item(id).version !== versions[id])) {
    throw new BrollyError('conflict', 'This was changed somewhere else, so your edit was not saved.');
  }

  const changedIds = applyAll(planner, calls).flatMap((outcome) => outcome.itemIds);
  planner.finalizeChanges();
  const profile = { home: planner.home };
  await commitChanges(service, { userId: caller.id, now, items: planner.changes(), profile });
  return { itemId: changedIds.find((id) => planner.item(id).status === 'active') ?? null };
}
