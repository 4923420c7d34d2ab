import type { SupabaseClient } from '@supabase/supabase-js';
import { isoOf } from '../time/zone.ts';
import { rpc } from './rpc.ts';

/** Removes the user's rows and then their sign-in, in one transaction. */
export const deleteAccount = (service: SupabaseClient, userId: string, now: number): Promise<void> =>
  rpc(service, 'delete_account', { p_user: userId, p_now: isoOf(now) });
