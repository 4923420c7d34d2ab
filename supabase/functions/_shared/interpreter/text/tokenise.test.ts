import { expect, test } from 'vitest';
import { nearestWord } from './spelling.ts';
import { textOf, tokenise } from './tokenise.ts';

test.each([
  ['5pm', '5 pm'],
  ['at 5 P.M.', 'at 5 pm'],
  ['6 o clock', "6 o'clock"],
  ['3–4:30pm', '3 - 4:30 pm'],
  ['5;30 ５:３０', '5:30 5:30'],
  ['2027-03-15 3/4 1.5 1½', '2027-03-15 3/4 1.5 1 1/2'],
  ['Tmrw’s appt w/ Jo', "tomorrow's appointment with jo"],
  ['m/w/f', 'm / w / f'],
  ['dont wake u b4 9 2moro', "don't wake you before 9 tomorrow"],
  ['lunch @noon & tea @5', 'lunch at noon and tea at 5'],
  ['constructor toString', 'constructor tostring'],
])('%s reads as %s', (message, words) => {
  expect(
    tokenise(message)
      .map(({ normal }) => normal)
      .join(' '),
  ).toBe(words);
});

test('links, emails, usernames and emoji stay whole', () => {
  const tokens = tokenise('https://meet.example/3pm jo.5@example.com @sam_11 👩‍👩‍👧');
  expect(tokens.map(({ kind }) => kind)).toEqual(['address', 'address', 'address', 'emoji']);
});

test("the user's own words come back with single spaces", () => {
  expect(textOf(tokenise('Add  Jen’s   30th, pls'), 1, 4)).toBe('Jen’s 30th');
});

test.each([
  ['firday', 'friday'],
  ['wensday', 'wednesday'],
  ['fridge', null],
  ['fri', null],
])('%s is a slip for %s', (word, nearest) => {
  expect(nearestWord(word, ['friday', 'wednesday'])).toBe(nearest);
});
