// The forecast adapter over real HTTP.
import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { createForecaster, impatient } from '../../supabase/functions/_shared/weather/forecaster.ts';
import { startForecastFake } from '../fakes/forecast.ts';

const AT = '2027-01-12T17:45:00Z';
const HOUR = '2027-01-12T17:00:00Z';
const service = await startForecastFake();
service.clock = () => Date.parse(AT);
vi.spyOn(console, 'warn').mockImplementation(() => {});

beforeEach(
  () => void Object.assign(service, { requests: [], status: 200, body: undefined, delayMs: () => 0 }),
);
afterAll(service.close);

function read(body, settings = {}) {
  service.body = typeof body === 'string' ? body : JSON.stringify(body);
  return createForecaster({ ...service.env, ...settings }).getHourlyForecast(51.5074, -0.1278, AT);
}

test('reads columns, with times in UTC and a snowfall of their own', async () => {
  const hourly = {
    time: ['2027-01-12T16:00', '2027-01-12T17:00'],
    rain: [5, 70],
    temp: [3, -1.5],
    snow: [0, 0.4],
    code: [3, 71],
  };
  const settings = {
    FORECAST_TIME_PATH: 'hourly.time',
    FORECAST_PROBABILITY_PATH: 'hourly.rain',
    FORECAST_TEMPERATURE_PATH: 'hourly.temp',
    FORECAST_SUMMARY_PATH: 'hourly.code',
    FORECAST_SNOWFALL_PATH: 'hourly.snow',
  };
  expect(await read({ hourly }, settings)).toEqual({
    precipProbability: 70,
    tempC: -1.5,
    summary: null,
    snow: true,
  });
  expect(service.requests).toEqual([{ lat: 51.51, lon: -0.13 }]);
});

test('reads nested rows, with fractions, °F and snow in the summary', async () => {
  const row = (at, chance, text) => ({ at, chance, temp: '32', sky: [{ text }] });
  const days = [
    { hours: [row('2027-01-12T11:00:00-05:00', 0, 'clear')] },
    { hours: [row(Date.parse(HOUR) / 1000, 0.5, 'Light sleet')] },
  ];
  const settings = {
    FORECAST_TIME_PATH: 'days.*.hours.*.at',
    FORECAST_PROBABILITY_PATH: 'days.*.hours.*.chance',
    FORECAST_PROBABILITY_UNIT: 'fraction',
    FORECAST_TEMPERATURE_PATH: 'days.*.hours.*.temp',
    FORECAST_TEMPERATURE_UNIT: 'F',
    FORECAST_SUMMARY_PATH: 'days.*.hours.*.sky.0.text',
  };
  expect(await read({ days }, settings)).toEqual({
    precipProbability: 50,
    tempC: 0,
    summary: 'Light sleet',
    snow: true,
  });
});

test.each([null, undefined, '', 'n/a', false, [], -999, 280])('the value %o is no value', async (value) => {
  const hours = [{ time: HOUR, precipProbability: value, tempC: value }];
  expect(await read({ hours })).toEqual({ precipProbability: null, tempC: null, summary: null, snow: null });
});

test('a misspelt unit fails rather than reading 0.9 as dry', async () => {
  const hours = [{ time: HOUR, precipProbability: 0.9 }];
  await expect(read({ hours }, { FORECAST_PROBABILITY_UNIT: 'ratio' })).rejects.toThrow();
});

test('a summary is made safe to store', async () => {
  const hours = [{ time: HOUR, summary: 'light\u0000_rain\ud83c\n.' }];
  expect((await read({ hours })).summary).toBe('light rain');
});

test.each([
  [503, undefined],
  [429, undefined],
  [200, '<html>'],
  [200, 'null'],
  [200, { hours: 'none' }],
  [200, { hours: [{ time: '2027-01-12T16:00Z', precipProbability: 0 }] }],
])('status %i with %o fails', async (status, body) => {
  service.status = status;
  await expect(read(body)).rejects.toThrow();
});

test('a silent service times out, sooner for a user who is waiting', async () => {
  service.delayMs = () => 60_000;
  const forecaster = createForecaster(service.env);
  const patient = expect(forecaster.getHourlyForecast(1, 2, AT)).rejects.toThrow(/timeout/);
  await expect(impatient(forecaster).getHourlyForecast(1, 2, AT)).rejects.toThrow('too slow');
  await patient;
  expect(service.requests).toHaveLength(1);
});
