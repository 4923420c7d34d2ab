import { typedMessage } from '../../dev/requests.ts';
import type { Message } from '../../supabase/functions/_shared/schemas/message.ts';
import { createMessageHandler } from '../../supabase/functions/message/handler.ts';
import type { Account } from './accounts.ts';
import { callHandler } from './functions.ts';
import { functionEnv } from './stack.ts';

/** Sends one message with the clock at `now`, and returns the assistant's reply. */
export async function say(
  account: Account,
  text: string,
  { now = Date.now(), env = {} } = {},
): Promise<Message> {
  const handler = createMessageHandler({ env: { ...functionEnv, ...env }, clock: () => now });
  const { status, body } = await callHandler(handler, account, typedMessage(text, now));
  if (status !== 200) throw new Error(`"${text}" got ${status}: ${JSON.stringify(body)}`);
  return body.messages.findLast((message: Message) => message.role === 'assistant');
}
