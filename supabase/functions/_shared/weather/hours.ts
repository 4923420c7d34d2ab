// Reads a forecast service's JSON, as rows or as columns, by the paths in the settings.
import { z } from 'zod';
import { toCelsius, units } from '../schemas/account.ts';

const LONGEST_SUMMARY = 80;
const SNOW = /snow|sleet|blizzard|flurr|wintry/i;
const NO_SNOW = /\bno snow/i;
const probabilityUnit = z.enum(['percent', 'fraction']);

/** A value that is missing or implausible is null, and never reads as fine weather. */
export interface HourlyForecast {
  /** From 0 to 100. */
  precipProbability: number | null;
  tempC: number | null;
  summary: string | null;
  snow: boolean | null;
}

export interface ForecastHour {
  from: number;
  forecast: HourlyForecast;
}

export function readHours(body: unknown, env: Record<string, string>): ForecastHour[] {
  const column = (path: string): unknown[] => {
    const values = follow(body, path.split('.'));
    return Array.isArray(values) ? values : [];
  };
  const times = column(env.FORECAST_TIME_PATH || 'hours.*.time');
  const probabilities = column(env.FORECAST_PROBABILITY_PATH || 'hours.*.precipProbability');
  const temperatures = column(env.FORECAST_TEMPERATURE_PATH || 'hours.*.tempC');
  const summaries = column(env.FORECAST_SUMMARY_PATH || 'hours.*.summary');
  const snowfalls = env.FORECAST_SNOWFALL_PATH ? column(env.FORECAST_SNOWFALL_PATH) : null;
  const toPercent =
    probabilityUnit.parse(env.FORECAST_PROBABILITY_UNIT || 'percent') === 'fraction' ? 100 : 1;
  const scale = units.parse(env.FORECAST_TEMPERATURE_UNIT || 'C');

  const hours = times.map((time, row) => {
    const summary = readSummary(summaries[row]);
    const forecast = {
      precipProbability: within(readNumber(probabilities[row]) * toPercent, 0, 100),
      tempC: within(toCelsius(readNumber(temperatures[row]), scale), -90, 60),
      summary,
      snow: snowfalls ? snowByAmount(snowfalls[row]) : snowBySummary(summary),
    };
    return { from: readTime(time), forecast };
  });
  return hours.filter(({ from }) => Number.isFinite(from));
}

/** A "*" in the path stands for each element of a list. */
function follow(value: unknown, [key, ...rest]: string[]): unknown {
  if (key === undefined) return value;
  if (typeof value !== 'object' || value === null) return undefined;
  if (key === '*')
    return Array.isArray(value) ? value.flatMap((element) => follow(element, rest)) : undefined;
  return follow((value as Record<string, unknown>)[key], rest);
}

/** Epoch seconds or milliseconds, or ISO 8601, which is UTC unless it has an offset. */
function readTime(value: unknown): number {
  if (typeof value === 'number') return value < 1e11 ? value * 1000 : value;
  if (typeof value !== 'string') return NaN;
  return Date.parse(/(?:Z|[+-]\d\d:?\d\d)$/i.test(value) ? value : `${value}Z`);
}

function readNumber(value: unknown): number {
  if (typeof value === 'string' && value.trim()) return Number(value);
  return typeof value === 'number' ? value : NaN;
}

const within = (value: number, least: number, most: number): number | null =>
  value >= least && value <= most ? value : null;

/** The service's own words reach the database and the lock screen, so they are kept short and printable. */
function readSummary(value: unknown): string | null {
  if (typeof value !== 'string' || !/\p{L}/u.test(value)) return null;
  return (
    value
      .slice(0, LONGEST_SUMMARY)
      .replace(/[\p{C}\s_]+/gu, ' ')
      .replace(/^ |[. ]+$/g, '') || null
  );
}

function snowByAmount(value: unknown): boolean | null {
  const amount = within(readNumber(value), 0, Infinity);
  return amount === null ? null : amount > 0;
}

const snowBySummary = (summary: string | null): boolean | null =>
  summary === null ? null : SNOW.test(summary) && !NO_SNOW.test(summary);
