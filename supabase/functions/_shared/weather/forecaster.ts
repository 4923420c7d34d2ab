// The forecast interface, and its adapter for any hourly JSON forecast served over HTTP.
import type { Instant } from '../schemas/time.ts';
import { HOUR } from '../time/local.ts';
import { readHours, type ForecastHour, type HourlyForecast } from './hours.ts';

const TIMEOUT_MS = 5000;
const PATIENCE_MS = 1500;

export interface Forecaster {
  /** Rejects when the service fails or has nothing for that hour. */
  getHourlyForecast(lat: number, lon: number, atUtc: Instant): Promise<HourlyForecast>;
}

/** Null when no forecast service is set up. */
export function createForecaster(env: Record<string, string>): Forecaster | null {
  const template = env.FORECAST_URL;
  if (!template) return null;
  // Checks that run side by side share a request. Nothing is kept after it, so no forecast goes stale.
  const underWay = new Map<string, Promise<ForecastHour[]>>();

  function hoursAt(url: string): Promise<ForecastHour[]> {
    const request = underWay.get(url) ?? download(url, env).finally(() => underWay.delete(url));
    underWay.set(url, request);
    return request;
  }

  return {
    async getHourlyForecast(lat, lon, atUtc) {
      // Two decimals are about a kilometre: enough for weather, and not an address.
      const url = template.replaceAll('{lat}', lat.toFixed(2)).replaceAll('{lon}', lon.toFixed(2));
      const at = Date.parse(atUtc);
      const hour = (await hoursAt(url)).find(({ from }) => from <= at && at < from + HOUR);
      if (!hour) throw new Error(`The forecast has no hour for ${atUtc}.`);
      return hour.forecast;
    },
  };
}

async function download(url: string, env: Record<string, string>): Promise<ForecastHour[]> {
  let status: number | undefined;
  try {
    const reply = await fetch(url, {
      headers: { accept: 'application/json' },
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    status = reply.status;
    const body = await reply.text();
    const hours = reply.ok ? readHours(JSON.parse(body), env) : [];
    if (hours.length === 0) throw new Error('The reply holds no forecast.');
    return hours;
  } catch (error) {
    // The error itself may quote the URL, and with it a key.
    const hint = status === 200 ? ' Its reply does not fit the FORECAST_ settings.' : '';
    console.warn(`The forecast service answered ${status ?? 'nothing'}.${hint}`);
    throw error;
  }
}

/** For a request that a user is waiting on, which a slow forecast must not hold up. */
export function impatient(forecaster: Forecaster | null): Forecaster | null {
  if (!forecaster) return null;
  return {
    getHourlyForecast: (...request) =>
      new Promise((resolve, reject) => {
        const timer = setTimeout(() => reject(new Error('The forecast is too slow.')), PATIENCE_MS);
        forecaster
          .getHourlyForecast(...request)
          .then(resolve, reject)
          .finally(() => clearTimeout(timer));
      }),
  };
}
