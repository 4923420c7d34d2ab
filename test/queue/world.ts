// What the queue tests share: a clock that they move, the two fakes, and the ways to plan and to tick.
import { afterAll, afterEach, beforeEach, expect, vi } from 'vitest';
import { clientFor, type AccountOptions } from '../../dev/accounts.ts';
import { startPushFake } from '../../dev/push-fake.ts';
import { tickRequest } from '../../dev/ticker.ts';
import { Planner, type PlanCall } from '../../supabase/functions/_shared/planning/planner.ts';
import { commitChanges } from '../../supabase/functions/_shared/repositories/commit.ts';
import { loadItems } from '../../supabase/functions/_shared/repositories/items.ts';
import { toInstant, toLocal } from '../../supabase/functions/_shared/time/zone.ts';
import { createTickHandler } from '../../supabase/functions/tick/handler.ts';
import { startForecastFake, WET } from '../fakes/forecast.ts';
import { newAccount, type Account } from '../support/accounts.ts';
import { functionEnv, sql, stack } from '../support/stack.ts';

const ZONE = 'Europe/London';

export const clock = { now: 0 };
/** Takes London's wall clock, or an instant. */
export const setClock = (when: string) => (clock.now = toInstant(when, ZONE));
export const londonTime = (at: number) => toLocal(at, ZONE);

export const push = await startPushFake();
export const forecast = await startForecastFake();
forecast.clock = () => clock.now;
export const env = { ...functionEnv, ...push.env, ...forecast.env };
export const service = clientFor(stack, stack.secretKey);

beforeEach(async () => {
  await sql`delete from auth.users where true`;
  setClock('2027-01-12T10:00');
  Object.assign(push, { received: [], sent: [], answer: () => 200 });
  Object.assign(forecast, { requests: [], status: 200, weather: () => WET, delayMs: () => 0 });
  // These tests cause failures on purpose, and each would be logged.
  vi.spyOn(console, 'warn').mockImplementation(() => {});
});
afterEach(() => vi.restoreAllMocks());
afterAll(() => [push, forecast].forEach((fake) => fake.close()));

export const tickHandler = (settings: Record<string, string> = env) =>
  createTickHandler({ env: settings, clock: () => clock.now });

export async function tick(when?: string, settings?: Record<string, string>) {
  if (when) setClock(when);
  const reply = await tickHandler(settings)(tickRequest(stack));
  expect(reply.status).toBe(200);
  return reply.json();
}

/** A tick that gets no further than the given step. */
export async function tickDyingAt(step: 'post_alerts' | 'settle_alerts' | 'top_up_alerts', when?: string) {
  if (when) setClock(when);
  const realFetch = fetch;
  const spies = [
    vi.spyOn(console, 'error').mockImplementation(() => {}),
    vi
      .spyOn(globalThis, 'fetch')
      .mockImplementation((url, init) =>
        String(url).endsWith(step) ? Promise.reject(new Error('The tick died.')) : realFetch(url, init),
      ),
  ];
  await tickHandler()(tickRequest(stack));
  spies.forEach((spy) => spy.mockRestore());
}

/** An account that is signed in on a phone, whose token is the username. */
export async function newPhoneUser(options?: AccountOptions) {
  const account = await newAccount(options);
  await account.client.rpc('claim_push_token', { p_token: account.username }).throwOnError();
  return account;
}

/** Commits tool calls as chat would, without depending on any wording. Returns the last item that they left active. */
export async function plan(account: Account, ...calls: PlanCall[]) {
  const { user, items } = await loadItems(account.client, 0);
  const { data } = await account.client.rpc('list_friends').throwOnError();
  const planner = new Planner({ user, now: clock.now, items, friends: data.friends });
  for (const call of calls) expect(planner.apply(call)).toHaveProperty('itemIds');
  const changes = { items: planner.changes(), profile: { home: planner.home } };
  await commitChanges(service, { userId: account.id, now: clock.now, ...changes });
  const active = planner.changes().filter(({ after }) => after.status === 'active');
  return (active.findLast(({ before }) => !before) ?? active.at(-1))?.after.id as string;
}

export const pushed = () => push.sent.map(({ title, body }) => `${title} · ${body}`);

export async function alertLines(account: Account): Promise<string[]> {
  const lines = await sql`
    select text from messages
    where user_id = ${account.id} and action_json -> 'notice' ->> 'about' = 'alert' order by seq`;
  return lines.map(({ text }) => text);
}

export async function pendingTimes(account: Account) {
  const rows = await sql`
    select fire_at from scheduled_notifications
    where user_id = ${account.id} and state = 'pending' and item_id is not null order by fire_at`;
  return rows.map((row) => londonTime(row.fire_at.getTime()));
}
