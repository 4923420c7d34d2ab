// Keeps the phone's own scheduled notifications in step with the alerts that the server lists.
import { MINUTE, type LocalAlert, type ScheduleReplies } from '../shared';
import { notifier } from './notifier';
import type { LocalNotification } from './types';

const KEEP_THEM_COMING = 'Open Brolly to keep reminders coming';
/** iOS refuses a time that has passed when the request reaches it. */
const TOO_SOON_MS = 1000;
/** How long after its time an alert's line can reach Chat. */
const LINE_LAG = 2 * MINUTE;

/** Every notification that was pending at some point since the app started. */
const handedOver = new Map<string, LocalNotification['data']>();

/** True when the system has shown, by itself, the alert that reached Chat at `at`. */
export const wasShownLocally = (itemId: string | undefined, at: number): boolean =>
  [...handedOver.values()].some(
    (data) => data.itemId === itemId && Math.abs(at - Date.parse(data.fireAt)) < LINE_LAG,
  );

/** Touches only what has changed. Cancelling comes first, since iOS holds no more than 64. */
export async function scheduleLocally({ alerts, more }: ScheduleReplies['alerts']): Promise<void> {
  const pending = new Map((await notifier.pending()).map((notification) => [notification.id, notification]));
  const wanted = alerts.map((alert) =>
    toNotification(alert, pending.get(alert.id), more && alert === alerts.at(-1)),
  );

  for (const { id, data } of pending.values()) {
    if (wanted.some((notification) => notification.id === id) || isGoingOff(data.fireAt)) continue;
    await notifier.cancel(id);
    handedOver.delete(id);
  }
  for (const notification of wanted) {
    const { id, title, body, data } = notification;
    const before = pending.get(id);
    if (Date.parse(data.fireAt) - Date.now() < TOO_SOON_MS) continue;
    if (before?.title !== title || before.body !== body) await notifier.schedule(notification);
    handedOver.set(id, data);
  }
}

/** The server stops listing an alert at its time, when the phone may be a moment from showing it. */
function isGoingOff(fireAt: string): boolean {
  const wait = Date.parse(fireAt) - Date.now();
  return wait < 3 * TOO_SOON_MS && wait > -LINE_LAG;
}

function toNotification(
  alert: LocalAlert,
  before: LocalNotification | undefined,
  isLast: boolean,
): LocalNotification {
  const { id, title, itemId, originalStart, fireAt } = alert;
  const seen = before?.data.weather;
  const keepsSeen = seen?.known && !alert.weather?.known && seen.question === alert.weather?.question;
  const weather = keepsSeen ? seen : alert.weather;
  const body = [alert.body, weather?.text, isLast && KEEP_THEM_COMING].filter(Boolean).join('\n');
  return {
    id,
    title,
    body,
    data: { about: 'alert', itemId, originalStart, fireAt, ...(weather && { weather }) },
  };
}
