import { afterEach, expect, test, vi } from 'vitest';
import { createScheduleHandler } from '../../supabase/functions/schedule/handler.ts';
import { newAccount } from '../support/accounts.ts';
import { callHandler } from '../support/functions.ts';
import { functionEnv, stack } from '../support/stack.ts';

const realFetch = fetch;
const dropped = () => Promise.reject(new TypeError('fetch failed'));
const answered = (status) => async () => Response.json({ message: 'Try later' }, { status });

afterEach(() => vi.restoreAllMocks());

test.each([
  ['/auth/', 'unreachable', dropped],
  ['/auth/', 'failing', answered(500)],
  ['/auth/', 'overloaded', answered(429)],
  ['/rest/', 'unreachable', dropped],
  ['/rest/', 'timing out', answered(504)],
])('with %s %s, a function says "unavailable" and never "signed out"', async (path, _, fault) => {
  const ann = await newAccount();
  vi.spyOn(console, 'error').mockImplementation(() => {});
  vi.spyOn(globalThis, 'fetch').mockImplementation((url, init) =>
    String(url).includes(path) ? fault() : realFetch(url, init),
  );

  const handler = createScheduleHandler({ env: functionEnv, clock: Date.now });

  expect(await callHandler(handler, ann, { op: 'invites' })).toMatchObject({
    status: 503,
    body: { error: { code: 'unavailable' } },
  });
});

test('a function still works once the keys named "default" have been rotated out', async () => {
  const env = {
    ...functionEnv,
    SUPABASE_PUBLISHABLE_KEYS: JSON.stringify({ spring: stack.publishableKey }),
    SUPABASE_SECRET_KEYS: JSON.stringify({ spring: stack.secretKey }),
  };
  const handler = createScheduleHandler({ env, clock: Date.now });

  expect(await callHandler(handler, await newAccount(), { op: 'invites' })).toMatchObject({ status: 200 });
});
