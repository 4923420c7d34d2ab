import { expect, test } from 'vitest';
import { MINUTE } from '../../supabase/functions/_shared/time/local.ts';
import { isoOf } from '../../supabase/functions/_shared/time/zone.ts';
import { DRY, WET } from '../fakes/forecast.ts';
import { functionEnv } from '../support/stack.ts';
import { check, event, reminder, update } from './calls.ts';
import { alertLines, clock, forecast, newPhoneUser, plan, push, pushed, tick } from './world.ts';

const RAIN = 'Rain likely (80%) — take an umbrella';
const NO_RAIN = 'Dry — no umbrella needed';
const UNKNOWN = "Couldn't check weather";

const weatherPushed = () => push.sent.map(({ body }) => body.split('\n')[1]);

test.each([
  { wording: 'check', sky: WET, status: 200, result: RAIN, alerts: true },
  { wording: 'check', sky: DRY, status: 200, result: NO_RAIN, alerts: true },
  { wording: 'check', sky: DRY, status: 503, result: UNKNOWN, alerts: true },
  { wording: 'warn if', sky: WET, status: 200, result: RAIN, alerts: true },
  { wording: 'warn if', sky: DRY, status: 200, result: NO_RAIN, alerts: false },
  { wording: 'warn if', sky: DRY, status: 429, result: UNKNOWN, alerts: true },
  {
    wording: 'warn if',
    sky: { ...WET, precipProbability: null },
    status: 200,
    result: UNKNOWN,
    alerts: true,
  },
])('$wording with status $status says $result, and the reminder carries it', async (row) => {
  const user = await newPhoneUser();
  await plan(
    user,
    reminder('Walk the dog', '2027-01-12T17:00'),
    check({ alwaysAlert: row.wording === 'check' }),
  );
  Object.assign(forecast, { weather: () => row.sky, status: row.status });
  const line = `Walk the dog · Today at 5:00 PM\nLondon: ${row.result}`;

  await tick('2027-01-12T16:00');
  expect(await alertLines(user)).toEqual([line]);
  expect(pushed()).toEqual(row.alerts ? [line] : []);

  push.sent = [];
  await tick('2027-01-12T17:00');
  expect(pushed()).toEqual([line]);
});

test('with no forecast service, a check says so and still reminds', async () => {
  const user = await newPhoneUser();
  await plan(
    user,
    event('Tennis', '2027-01-12T17:00'),
    check({ alwaysAlert: false }),
    check({ rule: 'snow' }),
  );
  await tick('2027-01-12T16:00', { ...functionEnv, ...push.env });
  expect(pushed()).toEqual([`Tennis · Today at 5:00 PM\nLondon: ${UNKNOWN}`]);
});

test("checks and the event's own alert in one minute are one alert, in the user's units", async () => {
  const user = await newPhoneUser();
  await user.client.rpc('save_profile', { p_changes: { units: 'F', clock24: true } }).throwOnError();
  const cold = check({ rule: 'below_temp', threshold: 10, offsetMin: 10 });
  await plan(user, event('Tennis', '2027-01-12T17:00'), check({ offsetMin: 10 }), cold);
  await Promise.all([tick('2027-01-12T16:50'), tick()]);
  expect(pushed()).toEqual([`Tennis · Today at 17:00\nLondon: 48 °F (below 50 °F) — wrap up warm. ${RAIN}`]);
  expect(await alertLines(user)).toEqual(pushed());
});

test("checks for one place share a request, and an item's own city wins over home", async () => {
  const [one, other] = [await newPhoneUser(), await newPhoneUser()];
  await plan(one, event('Run', '2027-01-12T17:00'), check(), event('Ride', '2027-01-12T17:00'), check());
  await plan(other, event('Row', '2027-01-12T17:00'), check());
  await plan(other, event('Match', '2027-01-12T17:00', undefined, 'Elland Road, Leeds'), check());
  forecast.weather = (_, { lat }) => (lat > 53 ? DRY : WET);
  await tick('2027-01-12T16:00');
  expect(forecast.requests.map(({ lat }) => lat).sort()).toEqual([51.51, 53.8]);
  expect(pushed()).toContain(`Match · Today at 5:00 PM, Elland Road, Leeds\nLeeds: ${NO_RAIN}`);
  expect(push.sent).toHaveLength(4);
});

test('a check whose time has passed runs at once, and a removed one is not carried', async () => {
  const user = await newPhoneUser();
  const itemId = await plan(user, reminder('Leave', '2027-01-12T10:20'), check());
  await tick('2027-01-12T10:01');
  await plan(user, check({ itemId, remove: true }));
  await tick('2027-01-12T10:20');
  expect(pushed()).toEqual([`Leave · Today at 10:20 AM\nLondon: ${RAIN}`, 'Leave · Today at 10:20 AM']);
});

test("with a day's lead, each reminder carries its own occurrence's result", async () => {
  const user = await newPhoneUser();
  await plan(user, reminder('Cycle', '2027-02-02T08:00', 'FREQ=DAILY'), check({ offsetMin: 1440 }));
  await tick('2027-01-31T08:00');
  expect(forecast.requests).toEqual([]);

  await tick('2027-02-01T08:00');
  forecast.weather = () => DRY;
  await tick('2027-02-02T08:00');
  expect(pushed().sort()).toEqual([
    `Cycle · Today at 8:00 AM\nLondon: ${RAIN}`,
    `Cycle · Tomorrow at 8:00 AM\nLondon: ${NO_RAIN}`,
    `Cycle · Tomorrow at 8:00 AM\nLondon: ${RAIN}`,
  ]);
});

test.each([
  ['the plan', (itemId) => update(itemId, { location: 'Roundhay Park, Leeds' })],
  ['home', (itemId) => check({ itemId, homeCity: 'Leeds', alwaysAlert: false })],
])('when %s moves to another city, the check runs again and the old result is dropped', async (_, move) => {
  const user = await newPhoneUser();
  const itemId = await plan(user, reminder('Run', '2027-01-12T17:00'), check({ alwaysAlert: false }));
  forecast.weather = (_hour, { lat }) => (lat > 53 ? WET : DRY);
  await tick('2027-01-12T16:00');
  await plan(user, move(itemId));
  await tick('2027-01-12T16:01');
  await tick('2027-01-12T17:00');
  expect(weatherPushed()).toEqual([`Leeds: ${RAIN}`, `Leeds: ${RAIN}`]);
});

test('a new home in Settings runs the check again', async () => {
  // Settings are saved by the database's own clock.
  clock.now = Date.now();
  const user = await newPhoneUser();
  await plan(user, reminder('Run', isoOf(clock.now + 30 * MINUTE)), check());
  forecast.weather = (_hour, { lat }) => (lat > 53 ? WET : DRY);
  await tick();
  const p_changes = { homeCity: 'Leeds', homeLat: 53.8, homeLon: -1.55 };
  await user.client.rpc('save_profile', { p_changes }).throwOnError();
  clock.now += MINUTE;
  await tick();
  expect(weatherPushed()).toEqual([`London: ${NO_RAIN}`, `Leeds: ${RAIN}`]);
});
