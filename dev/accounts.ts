// Makes accounts on a local Supabase, for tests, replays, benchmarks and the demo.
import { randomBytes } from 'node:crypto';
import { createClient, type SupabaseClient } from '@supabase/supabase-js';
import postgres from 'postgres';
import WebSocket from 'ws';
import type { Stack } from './stack.ts';

// Node 20 has no WebSocket, and the Supabase client wants one even though Realtime is never used.
globalThis.WebSocket ??= WebSocket as unknown as typeof globalThis.WebSocket;

export interface Account {
  id: string;
  email: string;
  password: string;
  username: string;
  displayName: string;
  token: string;
  client: SupabaseClient;
}

export interface AccountOptions {
  displayName?: string;
  username?: string;
  /** London unless given. Null leaves it unset. */
  timeZone?: string | null;
  /** Home coordinates, in London. True unless given. */
  home?: boolean;
}

export const connect = (stack: Stack) =>
  postgres(stack.databaseUrl, { max: 4, idle_timeout: 1, onnotice: () => undefined });

export const clientFor = (stack: Stack, key = stack.publishableKey): SupabaseClient =>
  createClient(stack.url, key, { auth: { persistSession: false, autoRefreshToken: false } });

export async function makeAccount(
  stack: Stack,
  sql: postgres.Sql,
  options: AccountOptions = {},
): Promise<Account> {
  const {
    displayName = 'Robin Test',
    username = `u${randomBytes(7).toString('hex')}`,
    timeZone = 'Europe/London',
    home = true,
  } = options;
  const email = `${randomBytes(8).toString('hex')}@example.com`;
  const password = randomBytes(12).toString('base64url');

  const client = clientFor(stack);
  const { data, error } = await client.auth.signUp({ email, password });
  if (!data.session) throw new Error('Sign-up gave no session.', { cause: error });
  const { id } = data.session.user;

  const place = home ? { home_city: 'London', home_lat: 51.51, home_lon: -0.13 } : {};
  const profile = { display_name: displayName, username, named: true, time_zone: timeZone, ...place };
  await sql`update public.profiles set ${sql(profile)} where id = ${id}`;
  return { id, email, password, username, displayName, token: data.session.access_token, client };
}

export async function makeFriends(
  sql: postgres.Sql,
  one: { id: string },
  other: { id: string },
): Promise<void> {
  await sql`
    insert into public.friendships (requester_id, addressee_id, state) values (${one.id}, ${other.id}, 'accepted')`;
}
