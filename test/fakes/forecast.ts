// A forecast service in the adapter's default shape. It says 80% rain until it is told otherwise.
import { setTimeout as pause } from 'node:timers/promises';
import { serveLocally } from '../../dev/local-server.ts';
import { DAY, HOUR } from '../../supabase/functions/_shared/time/local.ts';
import { isoOf } from '../../supabase/functions/_shared/time/zone.ts';

export const WET = { precipProbability: 80, tempC: 9, summary: 'rain' };
export const DRY = { precipProbability: 10, tempC: 14, summary: 'sunny' };

interface Place {
  lat: number;
  lon: number;
}

export async function startForecastFake() {
  const fake = {
    requests: [] as Place[],
    status: 200,
    /** The forecast runs from a day before this to eight days after. */
    clock: Date.now,
    weather: (_at: number, _place: Place): object => WET,
    delayMs: (_place: Place): number => 0,
    /** Sent in place of the forecast, when set. */
    body: undefined as string | undefined,
  };
  const { url, close } = await serveLocally(async (request) => {
    const [lat = NaN, lon = NaN] = (request.url ?? '').slice(1).split(',').map(Number);
    const place = { lat, lon };
    fake.requests.push(place);
    await pause(fake.delayMs(place), undefined, { ref: false });
    const first = Math.floor(fake.clock() / HOUR) * HOUR - DAY;
    const times = Array.from({ length: 9 * 24 }, (_, count) => first + count * HOUR);
    const hours = times.map((at) => ({ time: isoOf(at), ...fake.weather(at, place) }));
    return { status: fake.status, body: fake.body ?? JSON.stringify({ hours }) };
  });
  return Object.assign(fake, { env: { FORECAST_URL: `${url}/{lat},{lon}` }, close });
}
