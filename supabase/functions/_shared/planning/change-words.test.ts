import { expect, test } from 'vitest';
import { chatInMemory } from '../../../../test/support/chat-in-memory.ts';

const ROTA = 'ward cover 4 on 4 off from Monday 7pm-7am';

test.each([
  [[ROTA], '“Ward cover”, 4 days on, 4 days off, at 7:00 PM, starting 18 January, for 12 hours.'],
  [
    [ROTA, 'move ward cover to 8pm from now on'],
    ': now 4 days on, 4 days off, at 8:00 PM, starting 18 January.',
  ],
  [[ROTA, 'end it on 31 march'], ': now ends after Wed 31 Mar at 7:00 PM.'],
  [
    [ROTA, 'skip it from 1 to 14 feb'],
    ': skipped 8 times, from Wed 3 Feb at 7:00 PM to Sun 14 Feb at 7:00 PM.',
  ],
  [['choir every friday 5pm', 'move it to wednesday and make it 6pm'], ': now every Wednesday at 6:00 PM.'],
  [
    ['choir every friday 5pm', 'move choir to 6pm from march and end it on 23 july'],
    ': now every Friday at 6:00 PM, starting 5 March, until 23 July. Dates up to Fri 26 Feb stay as they were.',
  ],
])('%j is told as one change', async (texts, ending) => {
  const { say } = chatInMemory();
  let reply;
  for (const text of texts) ({ reply } = await say(text));
  expect(reply.slice(-ending.length)).toBe(ending);
});
