// The Undo button. Typing "undo" takes the same reversal through the same commit.
import type { SupabaseClient } from '@supabase/supabase-js';
import type { Caller } from '../http/backend.ts';
import { commitChanges } from '../repositories/commit.ts';
import { loadFacts } from '../repositories/facts.ts';
import { loadLastAction } from '../repositories/undo.ts';
import { BrollyError } from '../schemas/errors.ts';
import type { ScheduleReplies } from '../schemas/schedule.ts';
import { isoOf } from '../time/zone.ts';
import { reverse } from './reversal.ts';

export async function undoCard(
  messageId: string,
  { caller, service, now }: { caller: Caller; service: SupabaseClient; now: number },
): Promise<ScheduleReplies['undo']> {
  const [{ action }, facts] = await Promise.all([loadLastAction(caller.db), loadFacts(caller.db)]);
  if (action?.messageId !== messageId) {
    throw new BrollyError('refused', 'Only the latest action can be undone, and only once.');
  }
  const messages = await commitChanges(service, { userId: caller.id, now, ...reverse(action, facts, now) });
  return { messages, serverNow: isoOf(now) };
}
