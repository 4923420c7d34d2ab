import { expect, test, vi } from 'vitest';
import { tickRequest } from '../../dev/ticker.ts';
import { MINUTE } from '../../supabase/functions/_shared/time/local.ts';
import { newAccount } from '../support/accounts.ts';
import { functionEnv, sql, stack } from '../support/stack.ts';
import { check, event, reminder } from './calls.ts';
import {
  alertLines,
  clock,
  env,
  forecast,
  londonTime,
  newPhoneUser,
  pendingTimes,
  plan,
  push,
  pushed,
  tick,
  tickDyingAt,
  tickHandler,
} from './world.ts';

test('tick admits only the secret key', async () => {
  const { token } = await newAccount();
  const statusWith = async (headers) =>
    (await fetch(tickRequest(stack).url, { method: 'POST', headers })).status;
  expect(await statusWith({})).toBe(401);
  expect(await statusWith({ apikey: stack.publishableKey, authorization: `Bearer ${token}` })).toBe(401);
  expect(await statusWith({ apikey: stack.secretKey })).toBe(200);
});

test('a reminder alerts at its time and an event 10 minutes before', async () => {
  const user = await newPhoneUser();
  const itemId = await plan(user, event('Dentist', '2027-01-12T15:00', undefined, 'Mill Lane Surgery'));
  await plan(user, reminder('Ring Jo', '2027-01-12T15:00'));
  await tick('2027-01-12T14:49');
  expect(pushed()).toEqual([]);

  await tick('2027-01-12T14:50', { ...env, PUSH_KEY: 'gateway-key' });
  expect(push.sent).toEqual([
    {
      token: user.username,
      title: 'Dentist',
      body: 'Today at 3:00 PM, Mill Lane Surgery',
      data: { id: expect.any(String), about: 'alert', itemId, originalStart: '2027-01-12T15:00:00.000Z' },
      authorization: 'Bearer gateway-key',
    },
  ]);
  await tick('2027-01-12T15:00');
  expect(await alertLines(user)).toEqual([
    'Dentist · Today at 3:00 PM, Mill Lane Surgery',
    'Ring Jo · Today at 3:00 PM',
  ]);
});

test('without a gateway or a token, an alert still reaches Chat', async () => {
  const [withToken, without] = [await newPhoneUser(), await newAccount()];
  await plan(withToken, reminder('Bins', '2027-01-12T11:00'));
  await plan(without, reminder('Bins', '2027-01-12T12:00'));
  await tick('2027-01-12T11:00', functionEnv);
  await tick('2027-01-12T12:00');
  expect(push.received).toEqual([]);
  expect([await alertLines(withToken), await alertLines(without)]).toEqual([
    ['Bins · Today at 11:00 AM'],
    ['Bins · Today at 12:00 PM'],
  ]);
  expect(await sql`select distinct state from scheduled_notifications`).toEqual([{ state: 'sent' }]);
});

test('overlapping ticks send one push and write one line', async () => {
  const user = await newPhoneUser();
  await plan(user, reminder('Stretch', '2027-01-12T10:05', 'FREQ=DAILY'));
  await Promise.all([tick('2027-01-12T10:05'), tick(), tick()]);
  await tick('2027-01-12T10:06');
  expect(pushed()).toEqual(['Stretch · Today at 10:05 AM']);
  expect(await alertLines(user)).toEqual(pushed());
  expect((await pendingTimes(user))[0]).toBe('2027-01-13T10:05');
});

test('a push is retried 3 times with backoff, and neither its failure nor an outage stops the series', async () => {
  const user = await newPhoneUser();
  await plan(user, reminder('Tablets', '2027-01-13T09:00', 'FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR'));
  const tries = [];
  push.answer = () => (tries.push(londonTime(clock.now).slice(11)), 503);
  await tick('2027-01-13T09:00');
  for (let minute = 0; minute < 20; minute++) {
    clock.now += MINUTE;
    await tick();
  }
  expect(tries).toEqual(['09:00', '09:01', '09:03', '09:07']);
  expect(await sql`select state, attempts from scheduled_notifications where attempts > 0`).toEqual([
    { state: 'failed', attempts: 4 },
  ]);

  push.answer = () => 200;
  for (const time of ['2027-01-14T08:57', '2027-01-14T09:05', '2027-01-15T09:00']) await tick(time);
  expect(pushed()).toEqual(['Late: Tablets · Today at 9:00 AM', 'Tablets · Today at 9:00 AM']);
  expect(await alertLines(user)).toEqual(['Tablets · Today at 9:00 AM', ...pushed()]);
});

test.each([
  ['post_alerts', 1],
  ['settle_alerts', 2],
] as const)('a tick that dies before %s loses nothing and repeats no line', async (step, pushes) => {
  const user = await newPhoneUser();
  await plan(user, event('Choir', '2027-01-12T11:10'), check({ offsetMin: 10 }));
  await tickDyingAt(step, '2027-01-12T11:00');
  await tick('2027-01-12T11:01');
  expect(push.sent).toHaveLength(pushes - 1);

  await tick('2027-01-12T11:02');
  await tick('2027-01-12T11:09');
  expect(push.sent).toEqual(Array(pushes).fill(push.sent[0]));
  expect(await alertLines(user)).toEqual([
    'Choir · Today at 11:10 AM\nLondon: Rain likely (80%) — take an umbrella',
  ]);
});

test('after an outage longer than the window, all reach Chat and only the latest is pushed', async () => {
  const user = await newPhoneUser();
  await plan(user, reminder('Tablets', '2027-01-13T09:00', 'FREQ=DAILY'));
  await tick('2027-02-01T12:00');
  expect(pushed()).toEqual(['Late: Tablets · Today at 9:00 AM']);
  const lines = await alertLines(user);
  expect([lines.length, new Set(lines).size, lines[0]]).toEqual([
    20,
    20,
    'Late: Tablets · Wed 13 Jan at 9:00 AM',
  ]);
  expect((await pendingTimes(user))[0]).toBe('2027-02-02T09:00');
});

test('a failed top-up holds up no alert and is made good', async () => {
  const user = await newPhoneUser();
  await plan(user, reminder('Water', '2027-01-12T11:00', 'FREQ=HOURLY'));
  await plan(user, reminder('Lock up', '2027-01-12T23:00'));
  await tickDyingAt('top_up_alerts', '2027-01-12T23:00');
  expect(pushed()).toEqual(['Lock up · Today at 11:00 PM']);
  await tick('2027-01-12T23:02');
  expect(pushed()).toEqual(['Lock up · Today at 11:00 PM', 'Water · Today at 11:00 PM']);
  expect(await alertLines(user)).toHaveLength(14);
});

test('a broken item, a slow forecast and a slow phone hold up no other alert', async () => {
  vi.spyOn(console, 'error').mockImplementation(() => {});
  const user = await newPhoneUser();
  const broken = await plan(user, reminder('Broken', '2027-01-12T11:00', 'FREQ=DAILY'));
  await plan(user, reminder('Slow phone', '2027-01-12T11:00'), reminder('Plain', '2027-01-12T11:00'));
  await plan(user, reminder('Slow forecast', '2027-01-12T12:00'), check({ city: 'Tokyo' }));
  await plan(user, reminder('Quick forecast', '2027-01-12T12:00'), check());
  await sql`update items set time_zone = 'Nowhere/Land' where id = ${broken}`;
  await sql`update private.alert_windows set top_up_at = opens_at where item_id = ${broken}`;

  forecast.delayMs = ({ lon }) => (lon > 100 ? 4000 : 0);
  push.answer = async ({ title }) => {
    if (title === 'Slow phone') await vi.waitUntil(() => push.sent.length === 4, 9000);
    return 200;
  };
  await tick('2027-01-12T11:00');
  const titles = push.sent.map(({ title }) => title);
  expect(titles.slice(0, 3).sort()).toEqual(['Broken', 'Plain', 'Quick forecast']);
  expect(titles.slice(3)).toEqual(['Slow forecast', 'Slow phone']);
});

test('a backlog is drained by further invocations, and every alert goes out once', async () => {
  const user = await newPhoneUser();
  await sql`
    with made as (
      insert into items (owner_id, kind, title, start_at, time_zone)
      select ${user.id}, 'reminder', 'Task ' || n, ${new Date(clock.now)}, 'UTC' from generate_series(1, 1100) n
      returning *
    )
    insert into scheduled_notifications (user_id, item_id, fire_at) select owner_id, id, start_at from made`;

  // The served function has no gateway, so the further invocations are answered in this process too.
  const [realFetch, handler] = [fetch, tickHandler()];
  vi.spyOn(globalThis, 'fetch').mockImplementation((url, init) =>
    String(url).endsWith('/tick') ? handler(new Request(url, init)) : realFetch(url, init),
  );
  expect(await tick()).toEqual({ alerts: 1100, more: false });
  expect([push.sent.length, new Set(pushed()).size]).toEqual([1100, 1100]);
  expect(await alertLines(user)).toHaveLength(1100);
});

test('the served function catches up on a dense series, window after window', async () => {
  const user = await newAccount();
  await plan(user, reminder('Check the kiln', '2027-01-12T10:05', 'FREQ=MINUTELY;INTERVAL=5'));
  expect(await tick('2027-01-17T10:00')).toEqual({ alerts: 5 * 288, more: false });
  expect(new Set(await alertLines(user)).size).toBe(5 * 288);
  expect((await pendingTimes(user))[0]).toBe('2027-01-17T10:05');
});

test('a shared phone gets the pushes of its present user alone', async () => {
  const [first, second] = [await newAccount(), await newAccount()];
  await plan(first, reminder('Private', '2027-01-12T11:00'));
  await plan(second, reminder('Mine', '2027-01-12T11:00', 'FREQ=DAILY'));
  for (const { client } of [first, second])
    await client.rpc('claim_push_token', { p_token: 'phone' }).throwOnError();
  await first.client.rpc('release_push_token', { p_token: 'phone' }).throwOnError();
  await second.client.rpc('release_push_token', { p_token: 'an older phone' }).throwOnError();
  await tick('2027-01-12T11:00');
  expect(push.sent).toMatchObject([{ token: 'phone', title: 'Mine' }]);

  await second.client.rpc('release_push_token', { p_token: 'phone' }).throwOnError();
  await tick('2027-01-13T11:00');
  expect(push.sent).toHaveLength(1);
});

test('a held notice arrives after its delay, unless it is cancelled first', async () => {
  const user = await newPhoneUser();
  for (const [text, delay] of [
    ['At once', '0'],
    ['Held', '30 s'],
    ['Cancelled', '30 s'],
  ]) {
    await sql`select private.notify(${user.id}, ${text}, '{"about": "invite"}', ${new Date(clock.now)}, ${delay}, ${text})`;
  }
  const cancel = async (key) => (await sql`select private.cancel_notice(${key}) as stopped`)[0].stopped;
  const chat = async () => (await sql`select text from messages order by seq`).map(({ text }) => text);
  expect([await cancel('At once'), await cancel('Cancelled')]).toEqual([false, true]);
  await tick();
  expect(await chat()).toEqual(['At once']);
  await tick('2027-01-12T10:01');
  expect(await chat()).toEqual(['At once', 'Held']);
  expect(pushed()).toEqual(['Brolly · At once', 'Brolly · Held']);
  expect(await cancel('Held')).toBe(false);
});

test('pruning removes old finished rows and nothing that is pending', async () => {
  const user = await newPhoneUser();
  await plan(user, reminder('Done', '2027-01-12T11:00'), reminder('Waiting', '2027-01-12T12:00'));
  await tick('2027-01-12T11:00');
  await sql`select private.prune_alerts('2027-03-01')`;
  expect(await sql`select state from scheduled_notifications`).toEqual([{ state: 'pending' }]);
});
