// Many accounts chat at once over a bad connection while the backend restarts. Each sends as the app's
// outbox does: in order, with one clientId, until a reply arrives.
import { setTimeout as pause } from 'node:timers/promises';
import fc from 'fast-check';
import { functionRequest, typedMessage } from '../../dev/requests.ts';
import { scratchSupabase } from '../../dev/scratch-stack.ts';
import type { MessageRequest } from '../../supabase/functions/_shared/schemas/message.ts';
import { newAccount, type Account } from './accounts.ts';
import { sql, stack } from './stack.ts';

const FAULTS = [
  'none',
  'none',
  'none',
  'request lost',
  'reply lost',
  'cut off midway',
  'sent twice',
] as const;
type Fault = (typeof FAULTS)[number];

const GIVE_UP_AFTER_MS = 240_000;
const RETRY_AFTER_MS = 150;
const CUT_OFF_AFTER_MS = 25;

async function attempt(account: Account, message: MessageRequest, fault: Fault): Promise<boolean> {
  if (fault === 'request lost') return false;
  const signal = AbortSignal.timeout(fault === 'cut off midway' ? CUT_OFF_AFTER_MS : 20_000);
  const send = () =>
    fetch(functionRequest(stack, 'message', account.token, message), { signal })
      .then((reply) => reply.text().then(() => reply.ok))
      .catch(() => false);
  const [answered] = await Promise.all([send(), fault === 'sent twice' && send()]);
  return answered && fault !== 'reply lost';
}

export async function faultRun(size: {
  accounts: number;
  messagesEach: number;
  restarts: number;
  seed: number;
}) {
  const accounts = await Promise.all(Array.from({ length: size.accounts }, () => newAccount()));
  const titles = Array.from({ length: size.messagesEach }, (_, index) => `Collect parcel P${index}X`);
  const total = accounts.length * titles.length;
  const deadline = Date.now() + GIVE_UP_AFTER_MS;
  let answered = 0;
  let attempts = 0;

  async function converse(account: Account, place: number) {
    const faults = fc.sample(fc.constantFrom(...FAULTS), { seed: size.seed + place, numRuns: 500 });
    for (const title of titles) {
      const message = typedMessage(`remind me every day at 9am to ${title}`);
      do {
        if (Date.now() > deadline) throw new Error(`"${message.text}" was never answered.`);
        await pause(RETRY_AFTER_MS);
        attempts++;
      } while (!(await attempt(account, message, faults.pop() ?? 'none')));
      answered++;
    }
  }

  async function restartAtIntervals() {
    for (let restart = 1; restart <= size.restarts; restart++) {
      while (answered < (total * restart) / (size.restarts + 1) && Date.now() < deadline) await pause(5);
      await scratchSupabase().restart();
    }
  }

  await Promise.all([...accounts.map(converse), restartAtIntervals()]);
  return { total, attempts, stored: await countStored(accounts) };
}

/** Each count equals the number of messages when nothing was lost or doubled. */
async function countStored(accounts: Account[]) {
  const ids = accounts.map(({ id }) => id);
  const [counts] = await sql<[Record<'messages' | 'replies' | 'items' | 'titles' | 'queuedItems', number>]>`
    select
      (select count(*)::int from messages where user_id in ${sql(ids)} and role = 'user') as messages,
      (select count(*)::int from messages where user_id in ${sql(ids)} and role = 'assistant') as replies,
      (select count(*)::int from items where owner_id in ${sql(ids)}) as items,
      (select count(distinct (owner_id, title))::int from items where owner_id in ${sql(ids)}) as titles,
      (select count(distinct item_id)::int from scheduled_notifications where user_id in ${sql(ids)})
        as "queuedItems"`;
  return counts;
}
