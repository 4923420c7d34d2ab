// What every function does around its own work: CORS, JSON in and out, and error replies.
import { corsHeaders } from '@supabase/supabase-js/cors';
import type { z } from 'zod';
import { BrollyError, ERROR_STATUS, type ErrorReply } from '../schemas/errors.ts';

export type Handler = (request: Request) => Promise<Response>;

export interface HandlerSettings {
  env: Record<string, string>;
  /** Epoch milliseconds. */
  clock: () => number;
}

const MAX_BODY_LENGTH = 256 * 1024;

/** Answers a POST with what `respond` returns, as JSON. */
export function endpoint(respond: (request: Request) => Promise<unknown>): Handler {
  return async (request) => {
    if (request.method === 'OPTIONS') return new Response(null, { status: 204, headers: corsHeaders });
    try {
      if (request.method !== 'POST') throw new BrollyError('invalid', 'Send a POST request.');
      return Response.json(await respond(request), { headers: corsHeaders });
    } catch (error) {
      return errorReply(error);
    }
  };
}

function errorReply(error: unknown): Response {
  const { code, message } =
    error instanceof BrollyError
      ? error
      : new BrollyError('internal', 'Something went wrong. Please try again.');
  const status = ERROR_STATUS[code];
  if (status >= 500) console.error(error);
  return Response.json({ error: { code, message } } satisfies ErrorReply, { status, headers: corsHeaders });
}

export async function readBody<Body>(request: Request, schema: z.ZodType<Body>): Promise<Body> {
  const text = await request.text();
  if (text.length > MAX_BODY_LENGTH) throw new BrollyError('invalid', 'That request is too long.');

  // A schema's own wording wins over this one.
  const parsed = schema.safeParse(parseJson(text), {
    error: (issue) => `The request's ${issue.path?.join('.') || 'body'} is missing or not valid.`,
  });
  if (parsed.success) return parsed.data;
  const messages = new Set(parsed.error.issues.map((issue) => issue.message));
  throw new BrollyError('invalid', [...messages].slice(0, 3).join(' '));
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new BrollyError('invalid', 'The request is not valid JSON.');
  }
}
