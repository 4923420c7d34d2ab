// What each rule makes of one hour's forecast.
import type { Units } from '../schemas/account.ts';
import type { Condition } from '../schemas/item.ts';
import { capitalised } from '../time/format.ts';
import type { HourlyForecast } from './hours.ts';
import { formatTemperature, formatThreshold } from './temperature.ts';

const RAIN_LIKELY_PERCENT = 50;
const COLD_C = 10;
const HOT_C = 25;
/** Absorbs the rounding of a threshold that was given in °F. */
const SAME_TEMPERATURE_C = 0.05;

export type Check = Pick<Condition, 'rule' | 'threshold'>;

export interface Reading {
  holds: boolean;
  /** Orders the hours of one check: higher is worse, in steps that are worth a mention. */
  severity: number;
  /** "Rain likely (70%)". */
  finding: string;
  /** "take an umbrella". */
  advice?: string;
}

/** Null when the forecast lacks the value that the rule needs. */
export function readHour(check: Check, hour: HourlyForecast, units: Units): Reading | null {
  switch (check.rule) {
    case 'rain':
      return readRain(hour);
    case 'snow':
      return readSnow(hour);
    case 'below_temp':
    case 'above_temp':
      return readTemperature(check, hour, units);
    case 'any_summary':
      return readEverything(hour, units);
  }
}

function readRain({ precipProbability: percent }: HourlyForecast): Reading | null {
  if (percent === null) return null;
  const severity = Math.floor(percent / 25);
  return percent >= RAIN_LIKELY_PERCENT
    ? { holds: true, severity, finding: `Rain likely (${Math.round(percent)}%)`, advice: 'take an umbrella' }
    : { holds: false, severity, finding: 'Dry', advice: 'no umbrella needed' };
}

function readSnow({ snow }: HourlyForecast): Reading | null {
  if (snow === null) return null;
  return snow
    ? { holds: true, severity: 1, finding: 'Snow likely', advice: 'allow extra time' }
    : { holds: false, severity: 0, finding: 'No snow expected' };
}

function readTemperature(
  { rule, threshold }: Check,
  { tempC }: HourlyForecast,
  units: Units,
): Reading | null {
  if (tempC === null || threshold === null) return null;
  const cold = rule === 'below_temp';
  const beyond = cold ? threshold - tempC : tempC - threshold;
  // Close to the threshold, whole degrees would say "5 °C, below 5 °C".
  const degrees = formatTemperature(tempC, units, Math.abs(beyond) < 1 ? 1 : 0);
  const limit = `${cold ? 'below' : 'above'} ${formatThreshold(threshold, units)}`;
  if (beyond < SAME_TEMPERATURE_C) return { holds: false, severity: 0, finding: `${degrees} (not ${limit})` };
  return {
    holds: true,
    severity: Math.ceil(beyond),
    finding: `${degrees} (${limit})`,
    advice: adviceAt(tempC),
  };
}

function adviceAt(tempC: number): string | undefined {
  if (tempC < COLD_C) return 'wrap up warm';
  return tempC > HOT_C ? 'take water' : undefined;
}

function readEverything(hour: HourlyForecast, units: Units): Reading | null {
  const { summary, tempC, precipProbability } = hour;
  const rain = readRain(hour);
  if (!rain || precipProbability === null || tempC === null) return null;
  const parts = [
    summary && capitalised(summary),
    formatTemperature(tempC, units),
    `${Math.round(precipProbability)}% chance of ${hour.snow ? 'snow' : 'rain'}`,
  ];
  return {
    holds: true,
    severity: rain.holds ? rain.severity : 0,
    finding: parts.filter(Boolean).join(', '),
    advice: rain.holds && !hour.snow ? rain.advice : undefined,
  };
}
