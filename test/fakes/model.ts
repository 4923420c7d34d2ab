// A chat-completions server that answers as it is told to.
import { json } from 'node:stream/consumers';
import { setTimeout as pause } from 'node:timers/promises';
import { serveLocally } from '../../dev/local-server.ts';

export const completion = (message: object, finishReason = 'stop') =>
  JSON.stringify({
    id: 'chatcmpl-fake',
    object: 'chat.completion',
    choices: [
      { index: 0, finish_reason: finishReason, message: { role: 'assistant', content: null, ...message } },
    ],
  });

/** Arguments that are already text are sent as they are. */
export const calling = (calls: { name: string; args: object | string }[], content: string | null = null) =>
  completion(
    {
      content,
      tool_calls: calls.map(({ name, args }, index) => ({
        id: `call_${index}`,
        type: 'function',
        function: { name, arguments: typeof args === 'string' ? args : JSON.stringify(args) },
      })),
    },
    'tool_calls',
  );

export async function startModelFake() {
  const fake = {
    requests: [] as { path?: string; authorization?: string; body: unknown }[],
    status: 200,
    body: completion({ content: 'Hello.' }),
    delayMs: 0,
    /** Runs while the model is "thinking": after the turn has loaded and before it commits. */
    meanwhile: async (): Promise<unknown> => undefined,
  };
  const { url, close } = await serveLocally(async (request) => {
    fake.requests.push({
      path: request.url,
      authorization: request.headers.authorization,
      body: await json(request),
    });
    await pause(fake.delayMs, undefined, { ref: false });
    await fake.meanwhile();
    return { status: fake.status, body: fake.body };
  });
  const env = { MODEL_URL: `${url}/v1`, MODEL_NAME: 'fake', MODEL_KEY: 'fake-key' };
  return Object.assign(fake, { env, close });
}
