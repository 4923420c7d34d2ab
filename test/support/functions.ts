import { functionRequest } from '../../dev/requests.ts';
import { stack } from './stack.ts';

type Caller = { token: string } | null;

const read = async (reply: Response) => ({ status: reply.status, body: await reply.json() });

/** Calls the served function over HTTP. */
export const callFunction = async (name: string, caller: Caller, body: unknown) =>
  read(await fetch(functionRequest(stack, name, caller?.token ?? null, body)));

/** Calls a handler in this process, where a test can set its clock and settings. */
export const callHandler = async (
  handler: (request: Request) => Promise<Response>,
  caller: Caller,
  body: unknown,
) => read(await handler(functionRequest(stack, 'handler', caller?.token ?? null, body)));
