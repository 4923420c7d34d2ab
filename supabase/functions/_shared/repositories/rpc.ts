import type { SupabaseClient } from '@supabase/supabase-js';
import { databaseFailure } from '../schemas/errors.ts';

/** Calls a database function. Each returns one JSON value, since the API cuts lists of rows at 1,000. */
export async function rpc<Result>(db: SupabaseClient, name: string, args: object = {}): Promise<Result> {
  const { data, error, status } = await db.rpc(name, args);
  if (error) throw databaseFailure(error, status);
  return data as Result;
}
