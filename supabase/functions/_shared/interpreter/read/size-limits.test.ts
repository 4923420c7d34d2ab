import { expect, test } from 'vitest';
import { chatInMemory } from '../../../../../test/support/chat-in-memory.ts';

test.each([
  ['segment count', 'tea at 4pm, '.repeat(90), 'up to 20 items'],
  ['span count', `${'lunch at 1pm on friday '.repeat(8)}. `.repeat(10), 'more times and dates'],
  ['segment length', `remind me at 4pm to buy ${'very '.repeat(80)}ripe pears`, 'up to 80 words'],
])('a message over the %s limit is refused by name', async (_, text, expectedReply) => {
  const { say, context } = chatInMemory();
  const { reply } = await say(text);
  expect(reply).toContain(expectedReply);
  expect(context.items).toEqual([]);
});

test('a message with 20 recurring items is within the limits', async () => {
  const { say, context } = chatInMemory();
  const lines = Array.from({ length: 20 }, (_, index) => `group G${index} every monday at 5pm until 30 june`);
  await say(lines.join('\n'));
  expect(context.items).toHaveLength(20);
});
