// A model behind the chat-completions protocol, as self-hosted servers speak it.
import { z } from 'zod';
import { BrollyError } from '../../schemas/errors.ts';
import { LIMITS } from '../../schemas/limits.ts';
import type { Model, ModelAnswer } from '../../schemas/model.ts';
import { toolCall } from '../../schemas/tools.ts';
import { describeTools, promptFor } from './prompt.ts';

const modelSettings = z.object({
  MODEL_URL: z
    .url()
    .transform((url) => url.replace(/(?:\/chat\/completions)?\/*(?=\?|$)/, '/chat/completions')),
  MODEL_NAME: z.string().min(1),
  MODEL_KEY: z.string().optional(),
  MODEL_TIMEOUT_SECONDS: z.coerce.number().positive().catch(20),
});

const requestedCall = z
  .object({ function: z.object({ name: z.string(), arguments: z.string() }) })
  .transform((call): unknown => ({ name: call.function.name, args: JSON.parse(call.function.arguments) }))
  .pipe(toolCall);

const choice = z.object({
  // A reply that was cut short or filtered may have lost some of its calls.
  finish_reason: z.enum(['stop', 'tool_calls']).nullish(),
  message: z.object({
    content: z.string().trim().nullish(),
    refusal: z.literal('').nullish(),
    tool_calls: z.array(requestedCall).max(100).nullish(),
  }),
});

function readCompletion(body: unknown): ModelAnswer {
  const [{ message }] = z.object({ choices: z.tuple([choice]) }).parse(body).choices;
  if (message.tool_calls?.length) return { calls: message.tool_calls };
  if (!message.content) throw new Error('The model answered with neither text nor a tool call');
  return { calls: [], text: message.content.slice(0, LIMITS.messageLength) };
}

export const modelFault = (cause: unknown): BrollyError =>
  new BrollyError('model_failed', "The assistant couldn't answer, and nothing was changed.", { cause });

export function chatCompletionsModel(env: Record<string, string>): Model {
  const tools = describeTools();
  return async (text, context) => {
    try {
      const settings = modelSettings.parse(env);
      const reply = await fetch(settings.MODEL_URL, {
        method: 'POST',
        headers: {
          'Content-Type': 'application/json',
          ...(settings.MODEL_KEY && { Authorization: `Bearer ${settings.MODEL_KEY}` }),
        },
        body: JSON.stringify({
          model: settings.MODEL_NAME,
          messages: promptFor(text, context),
          tools,
          tool_choice: 'auto',
        }),
        redirect: 'error',
        signal: AbortSignal.timeout(settings.MODEL_TIMEOUT_SECONDS * 1000),
      });
      const body = await reply.text();
      if (!reply.ok) throw new Error(`The model's server answered ${reply.status}`);
      return readCompletion(JSON.parse(body));
    } catch (error) {
      throw modelFault(error);
    }
  };
}
