// Spreads a backlog over further invocations of `tick`, each with a CPU allowance of its own.
import type { SupabaseClient } from '@supabase/supabase-js';
import { isoOf } from '../_shared/time/zone.ts';

/** Further invocations share the first one's time, so the set of due alerts is fixed and the run ends. */
export const AS_OF_HEADER = 'x-tick-as-of';

const LANES = 8;
/** The next minute's tick takes over what is left. */
const STOP_AFTER_MS = 55_000;
const BATCH_TIMEOUT_MS = 30_000;
const FAILURES_PER_LANE = 2;

export interface TickReport {
  /** How many alerts were handled. */
  alerts: number;
  /** True when due work may be left. */
  more: boolean;
}

export async function drainBacklog(service: SupabaseClient, now: number): Promise<TickReport> {
  const stopAt = performance.now() + STOP_AFTER_MS;
  let alerts = 0;

  /** Calls batch after batch, and says whether it reached the end. */
  async function runLane(): Promise<boolean> {
    let failures = 0;
    while (performance.now() < stopAt && failures < FAILURES_PER_LANE) {
      const { data, error } = await service.functions.invoke<TickReport>('tick', {
        headers: { [AS_OF_HEADER]: isoOf(now) },
        timeout: BATCH_TIMEOUT_MS,
      });
      if (!data) {
        console.error('A batch of alerts failed.', error);
        failures++;
        continue;
      }
      alerts += data.alerts;
      if (!data.more) return true;
    }
    return false;
  }

  const finished = await Promise.all(Array.from({ length: LANES }, runLane));
  return { alerts, more: !finished.every(Boolean) };
}
