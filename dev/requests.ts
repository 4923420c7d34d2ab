import type { MessageRequest } from '../supabase/functions/_shared/schemas/message.ts';
import type { Stack } from './stack.ts';

/** A request to a function, as the app makes it. Pass it to fetch, or straight to a handler. */
export const functionRequest = (stack: Stack, name: string, token: string | null, body: unknown): Request =>
  new Request(`${stack.url}/functions/v1/${name}`, {
    method: 'POST',
    headers: {
      apikey: stack.publishableKey,
      'content-type': 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(body),
  });

export const typedMessage = (text: string, at = Date.now(), timeZone = 'Europe/London'): MessageRequest => ({
  clientId: crypto.randomUUID(),
  text,
  sentAt: new Date(at).toISOString(),
  timeZone,
});
