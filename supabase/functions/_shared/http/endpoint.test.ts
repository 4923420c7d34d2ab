import { expect, test, vi } from 'vitest';
import { z } from 'zod';
import { BrollyError } from '../schemas/errors.ts';
import { endpoint, readBody } from './endpoint.ts';

const schema = z.object({ text: z.string().min(1, 'Type something.'), count: z.int() });
const echo = endpoint((request) => readBody(request, schema));
const send = (handler, body, method = 'POST') => handler(new Request('http://localhost/', { method, body }));

test('a preflight, an answer and a refusal can all be read by a browser', async () => {
  const refuse = endpoint(() => Promise.reject(new BrollyError('conflict', 'Changed elsewhere.')));
  const replies = await Promise.all([
    send(echo, null, 'OPTIONS'),
    send(echo, '{"text":"hi","count":1}'),
    send(refuse, ''),
  ]);

  expect(replies.map(({ status }) => status)).toEqual([204, 200, 409]);
  expect(replies.map(({ headers }) => headers.get('access-control-allow-origin'))).toEqual(['*', '*', '*']);
});

test.each([
  ['The request is not valid JSON.', '{"text":'],
  ["The request's body is missing or not valid.", 'null'],
  ["The request's count is missing or not valid.", '{"text":"hi"}'],
  ['Type something.', '{"text":"","count":1}'],
  ['That request is too long.', JSON.stringify({ text: 'a'.repeat(300_000), count: 1 })],
])('a bad body is told "%s"', async (message, body) => {
  const reply = await send(echo, body);
  expect([reply.status, await reply.json()]).toEqual([400, { error: { code: 'invalid', message } }]);
});

test('an unexpected error is logged, and its text stays on the server', async () => {
  const log = vi.spyOn(console, 'error').mockImplementation(() => {});
  const fault = new Error('relation "items" does not exist');

  const reply = await send(
    endpoint(() => Promise.reject(fault)),
    '{}',
  );

  expect(reply.status).toBe(500);
  expect(await reply.text()).not.toContain('relation');
  expect(log).toHaveBeenCalledWith(fault);
});
