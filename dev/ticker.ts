// Stands in for Supabase's cron, which a local Supabase does not run.
import type { Stack } from './stack.ts';

/** More often than cron, so that trying things out involves less waiting. It lands on each full minute. */
const EVERY_MS = 10_000;

/** The request that cron makes. Pass it to fetch, or straight to a handler. */
export const tickRequest = (stack: Stack): Request =>
  new Request(`${stack.url}/functions/v1/tick`, { method: 'POST', headers: { apikey: stack.secretKey } });

/** Returns a function that stops it. */
export function startTicker(stack: Stack): () => void {
  let timer: NodeJS.Timeout;
  let working = true;

  async function tick() {
    timer = setTimeout(tick, EVERY_MS - (Date.now() % EVERY_MS) + 50);
    const reply = await fetch(tickRequest(stack)).catch(() => null);
    await reply?.body?.cancel();
    if (working && !reply?.ok)
      console.warn(`Alerts are paused: tick answered ${reply?.status ?? 'nothing'}.`);
    if (!working && reply?.ok) console.log('Alerts are running again.');
    working = reply?.ok ?? false;
  }

  void tick();
  return () => clearTimeout(timer);
}
