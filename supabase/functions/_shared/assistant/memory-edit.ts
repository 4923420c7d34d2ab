// The Memory screen's edits, under the same rules as chat's.
import type { SupabaseClient } from '@supabase/supabase-js';
import type { Caller } from '../http/backend.ts';
import { editFacts, factChanges } from '../memory/facts.ts';
import { commitChanges } from '../repositories/commit.ts';
import { loadFacts } from '../repositories/facts.ts';
import type { ScheduleReplies } from '../schemas/schedule.ts';
import type { ToolArguments } from '../schemas/tools.ts';

export async function editMemory(
  edit: ToolArguments<'save_memory'>,
  { caller, service, now }: { caller: Caller; service: SupabaseClient; now: number },
): Promise<ScheduleReplies['memory']> {
  const before = await loadFacts(caller.db);
  const facts = editFacts(before, edit, { source: 'manual', now });
  const { add, remove } = factChanges(before, facts);
  if (add.length + remove.length > 0) {
    await commitChanges(service, {
      userId: caller.id,
      now,
      facts: { add, remove: remove.map(({ id }) => id) },
    });
  }
  return { facts };
}
