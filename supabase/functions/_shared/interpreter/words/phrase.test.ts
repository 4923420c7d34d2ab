import { describe, expect, it } from 'vitest';
import { textOf } from '../text/tokenise.ts';
import { phrase } from './phrase.ts';
import { toWords } from './words.ts';

describe('a phrase template', () => {
  it.each([
    ['(remind|ping) me [to]', 'Ping me', true],
    ['(remind|ping) me [to]', 'remind me to', true],
    ['(remind|ping) me [to]', 'remind to', false],
    ['{very|really} cold', 'really very cold', true],
    ['{very|really} cold', 'cold', true],
    ['room #', 'room 12', true],
    ['room #', 'room service', false],
    ['stop ~ing _', 'stop nagging me', true],
    ['stop _', 'stop !', false],
    ["don't _ please", 'dont go pls', true],
  ])('%s covers “%s”: %s', (template, text, covers) => {
    expect(phrase(template).covers(toWords(text))).toBe(covers);
  });

  it('takes the longest opening, whichever alternative comes first', () => {
    expect(textOf(phrase('set|set up [a]').after(toWords('set up a call')))).toBe('call');
  });

  it('cuts, splits and trims without changing the words that stay', () => {
    const words = toWords('Please buy Eggs and MILK thank you please');
    expect(textOf(phrase('please|thank you').trim(words))).toBe('buy Eggs and MILK');
    expect(textOf(phrase('please|and').cut(words))).toBe('buy Eggs MILK thank you');
    expect(
      phrase('and|thank you')
        .split(words)
        .map((part) => textOf(part)),
    ).toEqual(['Please buy Eggs', 'MILK', 'please']);
  });
});
