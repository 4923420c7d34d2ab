// Plays one conversation through the message function's handler, on a new account.
import type postgres from 'postgres';
import { commitChanges } from '../../supabase/functions/_shared/repositories/commit.ts';
import { loadFacts } from '../../supabase/functions/_shared/repositories/facts.ts';
import { loadItems } from '../../supabase/functions/_shared/repositories/items.ts';
import type { ErrorReply } from '../../supabase/functions/_shared/schemas/errors.ts';
import type { TurnReply } from '../../supabase/functions/_shared/schemas/message.ts';
import { toInstant } from '../../supabase/functions/_shared/time/zone.ts';
import { createMessageHandler } from '../../supabase/functions/message/handler.ts';
import { clientFor, makeAccount, makeFriends, type Account } from '../accounts.ts';
import { functionRequest, typedMessage } from '../requests.ts';
import { functionEnvOf } from '../scratch-stack.ts';
import type { Stack } from '../stack.ts';
import { givenFacts, givenItems, type Conversation } from './conversation.ts';
import { snapshotOf } from './snapshot.ts';

async function arrange(
  conversation: Conversation,
  now: number,
  stack: Stack,
  sql: postgres.Sql,
): Promise<Account> {
  const { given, timeZone } = conversation;
  const account = await makeAccount(stack, sql, { timeZone, home: given.home });
  await sql`update public.profiles set units = ${given.units} where id = ${account.id}`;
  for (const displayName of given.friends) {
    await makeFriends(sql, account, await makeAccount(stack, sql, { displayName, timeZone }));
  }
  await commitChanges(clientFor(stack, stack.secretKey), {
    userId: account.id,
    now,
    items: givenItems(conversation, account.id).map((after) => ({ before: null, after })),
    facts: { add: givenFacts(conversation), remove: [] },
  });
  return account;
}

function turnResult(body: TurnReply | ErrorReply, ms: number) {
  const reply = 'error' in body ? undefined : body.messages.findLast(({ role }) => role === 'assistant');
  const { asks = false, chips = [], results } = reply?.actionJson ?? {};
  return {
    reply: 'error' in body ? body.error.message : reply?.text,
    asks,
    chips,
    answer: results?.map(({ local }) => local) ?? null,
    ms: Math.round(ms),
  };
}

export async function replay(conversation: Conversation, stack: Stack, sql: postgres.Sql) {
  const { id, timeZone } = conversation;
  const now = toInstant(conversation.now, timeZone);
  const { client, token } = await arrange(conversation, now, stack, sql);
  const storedItems = async () => snapshotOf((await loadItems(client, now)).items, now, timeZone);
  const handler = createMessageHandler({ env: functionEnvOf(stack), clock: () => now });

  const before = await storedItems();
  const turns = [];
  for (const text of conversation.turns) {
    const started = performance.now();
    const response = await handler(
      functionRequest(stack, 'message', token, typedMessage(text, now, timeZone)),
    );
    turns.push(turnResult((await response.json()) as TurnReply | ErrorReply, performance.now() - started));
  }
  const facts = (await loadFacts(client)).map(({ text }) => text);
  return { id, before, items: await storedItems(), facts, turns };
}
