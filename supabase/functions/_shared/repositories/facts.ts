import type { SupabaseClient } from '@supabase/supabase-js';
import type { Fact } from '../schemas/account.ts';
import { rpc } from './rpc.ts';

/** All of the caller's facts, newest first. */
export const loadFacts = (db: SupabaseClient): Promise<Fact[]> => rpc(db, 'my_facts');
