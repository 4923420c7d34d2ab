// What the app is told before an alert is due: the list for local notifications, and a check's outlook.
import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { createScheduleHandler } from '../../supabase/functions/schedule/handler.ts';
import { DRY, startForecastFake, WET } from '../fakes/forecast.ts';
import { newAccount } from '../support/accounts.ts';
import { callHandler } from '../support/functions.ts';
import { newRainCheck, saveItem } from '../support/records.ts';
import { functionEnv } from '../support/stack.ts';

const NOW = Date.parse('2027-01-12T10:00Z');
const RAIN = 'Rain likely (80%) — take an umbrella';
const forecast = await startForecastFake();
forecast.clock = () => NOW;
vi.spyOn(console, 'warn').mockImplementation(() => {});

beforeEach(() => void Object.assign(forecast, { status: 200, weather: () => WET }));
afterAll(forecast.close);

async function ask(user, request, env = forecast.env) {
  const handler = createScheduleHandler({ env: { ...functionEnv, ...env }, clock: () => NOW });
  return (await callHandler(handler, user, request)).body;
}

test('a phone gets either pushes or a list, never both', async () => {
  const user = await newAccount();
  await saveItem(user, { rrule: null, startAt: '2027-01-13T09:00:00.000Z' });
  const gateway = { PUSH_URL: 'http://127.0.0.1/never-called' };
  const listed = {
    push: false,
    more: false,
    alerts: [{ fireAt: '2027-01-13T08:50:00.000Z', body: 'Today at 9:00 AM' }],
  };
  expect(await ask(user, { op: 'alerts', hasToken: true }, gateway)).toEqual({
    push: true,
    alerts: [],
    more: false,
  });
  expect(await ask(user, { op: 'alerts', hasToken: false }, gateway)).toMatchObject(listed);
  expect(await ask(user, { op: 'alerts', hasToken: true }, {})).toMatchObject(listed);
});

test('the list holds the 64 earliest, with the forecast and its age for as far as one reaches', async () => {
  const user = await newAccount();
  await saveItem(user, { conditions: [newRainCheck()] });
  await saveItem(user, { kind: 'reminder', title: 'Tablets', rrule: 'FREQ=DAILY' });
  const { alerts, more } = await ask(user, { op: 'alerts' });
  const times = alerts.map(({ fireAt }) => fireAt);
  expect([alerts.length, more, times]).toEqual([64, true, times.toSorted()]);

  const [today, nextWeek] = alerts.filter(({ title }) => title === 'Guitar');
  expect(today.weather).toMatchObject({ known: true, text: `London: ${RAIN} (forecast 7 hours old)` });
  expect(nextWeek).toMatchObject({ fireAt: '2027-01-19T16:50:00.000Z', weather: { known: false } });
});

test('"warn me if" is listed unless the forecast is known to be fine', async () => {
  const user = await newAccount();
  await saveItem(user, { conditions: [{ ...newRainCheck(), offsetMin: 60, alwaysAlert: false }] });
  const firstAt = async () => (await ask(user, { op: 'alerts' })).alerts[0].fireAt.slice(11, 16);
  expect(await firstAt()).toBe('16:00');
  forecast.weather = () => DRY;
  expect(await firstAt()).toBe('16:50');
  forecast.status = 503;
  expect(await firstAt()).toBe('16:00');
});

test('Item detail shows the present forecast within 7 days, and otherwise why there is none', async () => {
  const user = await newAccount();
  const soon = await saveItem(user, { conditions: [newRainCheck()] });
  const later = await saveItem(user, { startAt: '2027-01-19T17:00:00.000Z', conditions: [newRainCheck()] });
  const checkOf = async ({ id }, env) => (await ask(user, { op: 'detail', itemId: id }, env)).conditions[0];

  expect(await checkOf(soon)).toMatchObject({
    nextCheck: '2027-01-12T16:50',
    outlook: `London, Tue 12 Jan: ${RAIN}`,
  });
  expect((await checkOf(later)).outlook).toBe(
    'Too far ahead for a forecast. The check runs Tue 19 Jan at 4:50 PM',
  );
  expect((await checkOf(soon, {})).outlook).toContain('No forecast service is set up');
  forecast.status = 503;
  expect((await checkOf(soon)).outlook).toBe('No forecast just now. The check runs Tue 12 Jan at 4:50 PM');
});
