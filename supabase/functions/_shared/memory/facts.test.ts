import { describe, expect, test } from 'vitest';
import { editFacts, relevantFacts } from './facts.ts';

const NOW = Date.parse('2027-01-12T10:00Z');

/** The first is the oldest. */
const stored = (texts, source = 'chat') =>
  texts.map((text, index) => ({
    id: crypto.randomUUID(),
    text,
    source,
    createdAt: new Date(index * 1000).toISOString(),
  }));
const numbered = (count, source?) =>
  stored(
    Array.from({ length: count }, (_, index) => `Fact ${index}`),
    source,
  );
const save = (facts, text, source = 'chat') =>
  editFacts(facts, { action: 'save', text }, { source, now: NOW }).map((fact) => fact.text);

describe('a new fact', () => {
  test.each([
    ['I prefer mornings', 'Actually I prefer evenings now'],
    ["I'm a morning person", 'I prefer afternoons'],
    ['I prefer mornings for lessons', 'I prefer lessons in the evening'],
    ["My cat's name is Miso", 'My cat is called Mochi'],
    ['My favourite colour is red', 'my favorite colour is green'],
    ['I live in Leeds', 'I live in York'],
    ["I'm vegan", 'I am not vegan anymore'],
    ['I like olives', 'I hate olives'],
  ])('replaces “%s” with “%s”', (old, text) => {
    expect(save(stored([old]), text)).toEqual([text]);
  });

  test.each([
    ['I prefer mornings', 'I prefer evenings for exercise'],
    ['I prefer mornings', "I don't like evenings"],
    ['I prefer tea', 'I prefer aisle seats'],
    ['My cat is called Miso', 'My cat is diabetic'],
    ["My son's birthday is 3 May", "My daughter's birthday is 9 June"],
    ["I'm allergic to nuts", "I'm allergic to penicillin"],
    ['I work at the library', 'I work as a cataloguer'],
    ['I work at the library', 'I work in Leeds'],
    ['I like olives', 'She hates olives'],
    ['I work at the library', 'I also work at the museum'],
  ])('keeps “%s” beside “%s”', (old, text) => {
    expect(save(stored([old]), text)).toEqual([text, old]);
  });

  test('is not stored twice, however it is typed', () => {
    expect(save(stored(["I'm vegan"]), 'i am  VEGAN.')).toEqual(["I'm vegan"]);
  });

  test('replaces nothing unasked when it comes from the Memory screen', () => {
    expect(save(stored(['I live in Leeds']), 'I live in York', 'manual')).toHaveLength(2);
  });

  test.each(['chat', 'manual'])('from %s is refused when it holds a secret', (source) => {
    expect(() => save([], 'My laptop password is Heron-31', source)).toThrow(/never store passwords/);
  });
});

describe('at 200 facts', () => {
  test('the oldest fact from chat makes room', () => {
    const facts = numbered(200).map((fact, index) => (index < 5 ? { ...fact, source: 'manual' } : fact));
    const texts = save(facts, 'I keep bees');
    expect(texts).toHaveLength(200);
    expect(texts).toEqual(expect.arrayContaining(['I keep bees', 'Fact 0', 'Fact 6']));
    expect(texts).not.toContain('Fact 5');
  });

  test('all of them manual, a new one is refused but an edit works', () => {
    const facts = numbered(200, 'manual');
    expect(() => save(facts, 'I keep bees')).toThrow(/full with 200 facts/);
    const edit = { action: 'save', text: 'I keep bees', factIds: [facts[9].id] };
    expect(editFacts(facts, edit, { source: 'manual', now: NOW })).toHaveLength(200);
  });
});

test("forgetting a fact that is not the user's fails", () => {
  const forget = { action: 'forget', factIds: [crypto.randomUUID()] };
  expect(() => editFacts(numbered(2), forget, { source: 'chat', now: NOW })).toThrow(/no longer saved/);
});

test('a model gets 50 facts: the most relevant, then the newest', () => {
  const facts = stored(['My dentist is in Soho', ...numbered(99).map(({ text }) => text)]);
  const chosen = relevantFacts(facts, 'book the dentist').map(({ text }) => text);
  expect(chosen).toHaveLength(50);
  expect(chosen.slice(0, 3)).toEqual(['My dentist is in Soho', 'Fact 98', 'Fact 97']);
});
