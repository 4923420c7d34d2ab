// Takes a claimed batch to Chat and then to the phones.
import { composeAlerts, type Alert, type DueRow } from '../_shared/alerts/compose.ts';
import { createPushSender, type PushSender } from '../_shared/alerts/push.ts';
import type { AlertQueue } from '../_shared/repositories/alerts.ts';
import { createForecaster } from '../_shared/weather/forecaster.ts';

/** How long the batch waits for its forecasts before it goes ahead without the slow ones. */
const PATIENCE_MS = 1000;

/** Returns the number of alerts. */
export async function deliver(
  rows: DueRow[],
  queue: AlertQueue,
  now: number,
  env: Record<string, string>,
): Promise<number> {
  const sender = createPushSender(env);
  const ready: Alert[] = [];
  const composing = composeAlerts(rows, now, createForecaster(env));
  const allReady = Promise.all(composing.map(async (alert) => ready.push(await alert)));
  const sendReady = () => send(ready.splice(0), queue, sender);

  let timer: ReturnType<typeof setTimeout> | undefined;
  await Promise.race([allReady, new Promise((resolve) => (timer = setTimeout(resolve, PATIENCE_MS)))]);
  clearTimeout(timer);
  await Promise.all([sendReady(), allReady.then(sendReady)]);
  return composing.length;
}

async function send(alerts: Alert[], queue: AlertQueue, sender: PushSender | null): Promise<void> {
  if (alerts.length === 0) return;
  const tokens = await queue.post(alerts, sender !== null);
  const pushes = await Promise.all(
    alerts.flatMap(({ id, content: { title, body, notice } }) => {
      const token = tokens[id];
      if (!sender || !token) return [];
      return sender.send(token, title, body, { id, ...notice }).then((result) => ({ id, ...result }));
    }),
  );
  if (pushes.length === 0) return;
  await queue.settle(pushes);

  const errors = pushes.flatMap((push) => (push.ok ? [] : push.error));
  if (errors.length > 0)
    console.warn(`Failed pushes: ${errors.length}, because ${[...new Set(errors)].join(' or ')}.`);
}
