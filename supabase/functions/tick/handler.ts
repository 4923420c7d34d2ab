// Every minute: tops up the alert queue and delivers what is due. One invocation does one bounded batch,
// which keeps it within the hosted CPU limit. When there is more, cron's invocation calls further ones.
import { createHash, timingSafeEqual } from 'node:crypto';
import { connectBackend } from '../_shared/http/backend.ts';
import { endpoint, type Handler, type HandlerSettings } from '../_shared/http/endpoint.ts';
import { AlertQueue } from '../_shared/repositories/alerts.ts';
import { BrollyError } from '../_shared/schemas/errors.ts';
import { deliver } from './deliver.ts';
import { AS_OF_HEADER, drainBacklog, type TickReport } from './backlog.ts';
import { topUp } from './top-up.ts';

const BATCH_ROWS = 200;

export function createTickHandler({ env, clock }: HandlerSettings): Handler {
  const { service, secretKeys } = connectBackend(env);

  return endpoint(async (request): Promise<TickReport> => {
    const key = request.headers.get('apikey') ?? '';
    if (!secretKeys.some((secret) => timingSafeEqual(digest(secret), digest(key)))) {
      throw new BrollyError('signed_out', "Send the project's secret key as `apikey`.");
    }
    const asOf = Date.parse(request.headers.get(AS_OF_HEADER) ?? '');
    const calledByCron = Number.isNaN(asOf);
    const now = calledByCron ? clock() : asOf;

    const queue = new AlertQueue(service, now);
    const moreTopUps = await topUp(queue, now);
    const rows = await queue.claim(BATCH_ROWS);
    const more = moreTopUps || rows.length >= BATCH_ROWS;

    const backlog = calledByCron && more ? drainBacklog(service, now) : { alerts: 0, more };
    // Even if this batch fails, the invocation must live until the others have been called.
    const alerts = await deliver(rows, queue, now, env).finally(() => backlog);
    const others = await backlog;
    return { alerts: alerts + others.alerts, more: others.more };
  });
}

const digest = (text: string) => createHash('sha256').update(text).digest();
