import { expect, test } from 'vitest';
import { toCelsius } from '../schemas/account.ts';
import { runCheck } from './check.ts';
import { describeCondition } from './describe.ts';

const MILD = { precipProbability: 10, tempC: 12, summary: 'cloudy', snow: false };
const UNKNOWN = "Couldn't check weather";

/** `hours` overrides the mild forecast by UTC hour. */
function run(
  rule,
  threshold,
  hours,
  { start = '17:30', kind = 'event', durationMin = 30, units = 'C' } = {},
) {
  return runCheck({
    check: { rule, threshold },
    item: { kind, durationMin, timeZone: 'Europe/London' },
    start: Date.parse(`2027-01-12T${start}Z`),
    place: { lat: 51.51, lon: -0.13 },
    reader: { units, clock24: false, timeZone: 'Europe/London' },
    forecaster: {
      getHourlyForecast: async (_lat, _lon, at) => ({ ...MILD, ...hours[new Date(at).getUTCHours()] }),
    },
  });
}

test.each([
  ['rain', null, { precipProbability: 49 }, 'clear', 'Dry — no umbrella needed'],
  ['rain', null, { precipProbability: 50 }, 'holds', 'Rain likely (50%) — take an umbrella'],
  ['rain', null, { precipProbability: 0, tempC: null }, 'clear', 'Dry — no umbrella needed'],
  ['rain', null, { precipProbability: null, summary: 'rain' }, 'unknown', UNKNOWN],
  ['snow', null, { snow: false }, 'clear', 'No snow expected'],
  ['snow', null, { snow: true }, 'holds', 'Snow likely — allow extra time'],
  ['snow', null, { snow: null }, 'unknown', UNKNOWN],
  ['below_temp', 5, { tempC: 5 }, 'clear', '5 °C (not below 5 °C)'],
  ['below_temp', 5, { tempC: 4.9 }, 'holds', '4.9 °C (below 5 °C) — wrap up warm'],
  ['below_temp', 5, { tempC: -0.2 }, 'holds', '0 °C (below 5 °C) — wrap up warm'],
  ['below_temp', 5, { tempC: null }, 'unknown', UNKNOWN],
  ['above_temp', 30, { tempC: 30 }, 'clear', '30 °C (not above 30 °C)'],
  ['above_temp', 30, { tempC: 30.1 }, 'holds', '30.1 °C (above 30 °C) — take water'],
  ['above_temp', 5, {}, 'holds', '12 °C (above 5 °C)'],
  ['above_temp', 30, { tempC: null }, 'unknown', UNKNOWN],
  ['any_summary', null, {}, 'holds', 'Cloudy, 12 °C, 10% chance of rain'],
  [
    'any_summary',
    null,
    { summary: null, precipProbability: 50 },
    'holds',
    '12 °C, 50% chance of rain — take an umbrella',
  ],
  ['any_summary', null, { precipProbability: null }, 'unknown', UNKNOWN],
])('%s %s with %o is %s', async (rule, threshold, hour, outcome, text) => {
  expect(await run(rule, threshold, { 17: hour })).toEqual({ outcome, text });
});

test('a threshold in °F has its boundary in °F', async () => {
  const at = (degrees) =>
    run('below_temp', toCelsius(40, 'F'), { 17: { tempC: toCelsius(degrees, 'F') } }, { units: 'F' });
  expect(await at(40)).toEqual({ outcome: 'clear', text: '40 °F (not below 40 °F)' });
  expect(await at(39)).toEqual({ outcome: 'holds', text: '39 °F (below 40 °F) — wrap up warm' });
});

test('the start hour decides, and the worst hour before the end is mentioned', async () => {
  const hours = {
    18: { precipProbability: 55 },
    19: { precipProbability: 80 },
    20: { precipProbability: 100 },
  };
  expect(await run('rain', null, hours, { durationMin: 150 })).toEqual({
    outcome: 'clear',
    text: 'Dry at first. By 7:00 PM: Rain likely (80%)',
  });
  expect((await run('rain', null, hours)).text).toBe('Dry — no umbrella needed');
  expect((await run('rain', null, hours, { start: '18:00', durationMin: 90 })).text).toBe(
    'Rain likely (55%) — take an umbrella. By 7:00 PM: Rain likely (80%)',
  );
});

test('an evening frost check mentions frost before 09:00 next morning', async () => {
  const frost = (hours, start) => run('below_temp', 0, hours, { start, kind: 'reminder' });
  const mild = '12 °C (not below 0 °C)';
  expect(await frost({ 5: { tempC: -3 } }, '20:00')).toEqual({
    outcome: 'clear',
    text: `${mild} at first. Frost by 5:00 AM: -3 °C (below 0 °C)`,
  });
  expect((await frost({ 9: { tempC: -3 } }, '20:00')).text).toBe(mild);
  expect((await frost({ 5: { tempC: -3 } }, '13:00')).text).toBe(mild);
});

test.each([
  [{ rule: 'rain', offsetMin: 10, alwaysAlert: true }, 'C', 'Check for rain 10 minutes before'],
  [{ rule: 'snow', offsetMin: 1440, alwaysAlert: false }, 'C', 'Warn of snow 1 day before'],
  [
    { rule: 'below_temp', threshold: 4.4, offsetMin: 60, alwaysAlert: false },
    'F',
    'Warn if below 40 °F, 1 hour before',
  ],
])('%o is described', (condition, units, text) => {
  expect(describeCondition(condition, units)).toBe(text);
});
