import { alertWindow } from '../_shared/alerts/window.ts';
import type { AlertQueue } from '../_shared/repositories/alerts.ts';

const BATCH_ITEMS = 40;

/**
 * Queues the next occurrences of one batch of series, and says whether more are waiting. It never
 * rejects: a failed top-up falls due again, and must not hold up the alerts that are due now.
 */
export async function topUp(queue: AlertQueue, now: number): Promise<boolean> {
  try {
    const due = await queue.claimTopUps(BATCH_ITEMS);
    const windows = due.flatMap(({ item, resumeAt }) => {
      try {
        return alertWindow(item, now, Math.min(resumeAt, now));
      } catch (error) {
        console.error(`Item ${item.id} could not be expanded.`, error);
        return [];
      }
    });
    if (windows.length > 0) await queue.topUp(windows);
    const stillBehind = windows.some(({ top_up_at: next }) => next !== null && Date.parse(next) <= now);
    return due.length === BATCH_ITEMS || stillBehind;
  } catch (error) {
    console.error('The alert queue could not be topped up.', error);
    return false;
  }
}
