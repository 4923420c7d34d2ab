import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { chatInMemory } from '../../../../../test/support/chat-in-memory.ts';
import { BUSY_WEEK, gistOf } from '../../../../../test/support/gist.ts';
import { toolCall } from '../../schemas/tools.ts';
import { asksToUndo, interpret } from '../index.ts';

const PIECES =
  `remind me|remind me to|add|cancel|skip|stop|move|change|make it|rename|call it|invite|snooze|put back|clear
  |forget|remember that|what's|when is|am i free|find me|show|check the weather|warn me|if it rains|if it's below 5
  |over 400|too hot|the forecast|guitar|gym|tennis|the dentist|lunch|pay rent|reminder|alarm|it|that|everything|all
  |sam|alex|to|and|,|.|?|"|but|not|instead|except|until|from|from now on|just this one|also|at|in Leeds|with|yes|no
  |tomorrow|today|friday|next friday|mondays|every day|every 5 minutes|twice a week|monthly|the 31st|feb 30|3/4|last week
  |next week|in june|at 7|5pm|9-5|midnight|99|0|-3|1.5|for 2 hours|for 900 days|0 minutes before|30 min before
  |3 days before|the night before|an hour later|half an hour longer|in 10 minutes|the next 3|tokyo time|🎸|é|\u202e`
    .split('|')
    .map((piece) => piece.trim());

const message = fc.oneof(
  {
    weight: 9,
    arbitrary: fc
      .array(fc.constantFrom(...PIECES), { minLength: 1, maxLength: 8 })
      .map((all) => all.join(' ')),
  },
  { weight: 1, arbitrary: fc.string({ unit: 'grapheme', minLength: 1, maxLength: 200 }) },
);

describe('any conversation', () => {
  it('never throws, makes only valid calls, and keeps a draft with each question', async () => {
    const turns = fc.array(fc.oneof(message, message, fc.nat(3)), { minLength: 1, maxLength: 4 });
    const property = fc.asyncProperty(turns, async (said) => {
      const { context, say } = chatInMemory({ given: BUSY_WEEK });
      for (const turn of said) {
        const text = typeof turn === 'string' ? turn : (context.question?.chips[turn] ?? 'yes');
        const { calls, draft } = interpret(text, context);
        for (const call of calls) expect(toolCall.safeParse(call).error, text).toBeUndefined();
        expect(draft !== undefined).toBe(calls.some(({ name }) => name === 'ask_clarification'));
        await say(text);
      }
    });
    await fc.assert(property, { seed: 27, numRuns: 250 });
  }, 120_000);
});

describe('every chip reads back as its answer', () => {
  it.each([
    'remind me tomorrow',
    'squash on thursday at 7',
    'squash next friday at 5pm',
    'squash on 3/4 at 5pm',
    'squash next week',
    'squash weekly at 5pm',
    'squash every monday at 5pm except in the holidays',
    'I might go bowling on friday at 8pm',
    'the dentist is on monday at 3',
    'cancel guitar',
    'move gym to 8',
    'cancel my reminder',
    'cancel lunch with Tom',
    'clear friday',
    'what do I have next friday',
    'warn me before tennis if it gets cold',
    'warn me before tennis if it is windy',
    'check the weather 2 days before tennis',
    'cancel tennis if it rains',
    'remind me the night before my flight to pack',
    'remind me 5 hours before the bank call to find the letter',
    'invite someone to tennis',
    'invite alex to tennis',
    'forget everything',
    'find me an hour tomorrow for admin',
  ])('%s', async (request) => {
    const { question } = await chatInMemory({ given: BUSY_WEEK }).say(request);
    expect(question?.chips.length).toBeGreaterThan(0);
    const endings = await Promise.all(question.chips.map((chip) => gistOf(`${request} » ${chip}`)));
    const refusals = question.chips.filter((chip) => /^(No\b|Never mind)/.test(chip));

    expect(endings).not.toContain(await gistOf(request));
    expect(endings.filter((ending) => ending === 'Nothing changes')).toHaveLength(refusals.length);
  });
});

describe('the way a request is dressed changes nothing', () => {
  const dressings = [
    (text) => `hi! could you please ${text}? thanks 🙏`,
    (text) => `  ok so,   ${text.replaceAll(' ', '  ')}  pls `,
    (text) => `${text}, it's been one of those weeks`,
    (text) => `${text.replaceAll("'", '’').toUpperCase()}.`,
  ];
  it.each([
    'add pottery every other wednesday at 7pm',
    'remind me to post the letter tomorrow at 9',
    "move tomorrow's gym to 6pm",
    'skip guitar next week',
    'check for snow 2 hours before tennis',
    'invite priya to game night',
    "tell me what's on thursday",
  ])('%s', async (request) => {
    const plain = (await gistOf(request)).toLowerCase();
    expect(plain).not.toBe('nothing changes');
    for (const dress of dressings) {
      expect((await gistOf(dress(request))).toLowerCase(), dress(request)).toBe(plain);
    }
  });
});

describe('asksToUndo', () => {
  it.each([
    'undo',
    'Oops, UNDO that!',
    'can you revert the last change please',
    'no wait, put it back',
    'undo, wrong one',
  ])('is true for %s', (text) => expect(asksToUndo(text)).toBe(true));
  it.each([
    "don't undo that",
    'remind me to undo the hem at 5',
    'undo that and add lunch at 1',
    'put it back to 10',
  ])('is false for %s', (text) => expect(asksToUndo(text)).toBe(false));
});
