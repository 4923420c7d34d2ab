// It restarts the stack, so it runs with the tests that have the stack to themselves.
import { expect, test } from 'vitest';
import { faultRun } from '../support/fault-run.ts';

test('every message is processed once through lost requests, lost replies and a restart', async () => {
  const { attempts, stored } = await faultRun({ accounts: 6, messagesEach: 8, restarts: 1, seed: 7 });

  expect(attempts).toBeGreaterThan(48);
  expect(stored).toEqual({ messages: 48, replies: 48, items: 48, titles: 48, queuedItems: 48 });
}, 300_000);
