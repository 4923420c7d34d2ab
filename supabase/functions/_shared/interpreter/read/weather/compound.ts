// In "remove the tennis rain check" the object of the verb is the check, and the title only modifies it.
import { findTitleWords, withinTitle } from '../../find/names.ts';
import type { Request } from '../../requests.ts';
import type { Scene } from '../../scene.ts';
import { textOf } from '../../text/tokenise.ts';
import { phrase, type Words } from '../../words/phrase.ts';
import { toWords } from '../../words/words.ts';
import { CHANGE, NOUN, REMOVE } from './forms.ts';
import { findSignals } from './signals.ts';

const EDIT_VERB = phrase(
  `(${REMOVE} [checking|sending]|${CHANGE}|lower|raise|send|take|turn) [the|my|our|that]`,
);
const CHECK_NOUN = phrase(NOUN);
const STANDALONE_CHECK = phrase(`forecast|forecasts|weather|temperature ${NOUN}`);
const CLAUSE_END = phrase(',|.|;|!|?|but|and|please');
const SECOND_OBJECT = phrase('to|if|unless|me|it');
const MAX_TITLE_WORDS = 5;

const AMBIGUOUS_TARGET: Request = {
  type: 'remark',
  text: "I couldn't tell whether you meant the plan or its weather check, so nothing has changed. Try “remove the weather check” or “check 30 minutes before”, with the plan's name.",
};

/** Returns the index of the first check noun ("rain alert", "forecast") that directly follows a title word. */
function findCompoundIndex(words: Words, { items, user }: Scene): number | undefined {
  const withNoun = findSignals(words, user.units).filter(({ to }) => CHECK_NOUN.lengthAt(words, to) > 0);
  return [...withNoun, ...STANDALONE_CHECK.findAll(words)].find(
    ({ from }) =>
      from > 0 &&
      findTitleWords(words.slice(from - 1, from), items).length > 0 &&
      // The weather word can be part of the title itself: "Sales forecast".
      !withinTitle(textOf(words, from - 1, from + 1), items),
  )?.from;
}

/** Rewrites "<verb> the <title> <check> …" as "<verb> the <check> … for <title>". Other input is unchanged. */
export function expandCompoundCheck(words: Words, scene: Scene): Words {
  const verb = EDIT_VERB.find(words);
  const checkIndex = verb && findCompoundIndex(words, scene);
  if (!verb || !checkIndex) return words;

  const title = words.slice(verb.to, checkIndex);
  const isOnePhrase =
    withinTitle(textOf(title), scene.items) || !(CLAUSE_END.occursIn(title) || SECOND_OBJECT.occursIn(title));
  if (title.length === 0 || title.length > MAX_TITLE_WORDS || !isOnePhrase) return words;

  const endIndex = CLAUSE_END.find(words, checkIndex)?.from ?? words.length;
  const command = textOf(words.slice(0, verb.to));
  const check = textOf(words.slice(checkIndex, endIndex));
  return toWords(`${command} ${check} for ${textOf(title)} ${textOf(words.slice(endIndex))}`);
}

/** Returns a refusal if `requests` would delete an item that `words` name only as the modifier of a check. */
export function checkCompoundRemoval(words: Words, requests: Request[], scene: Scene): Request | null {
  const removals = requests.filter((request) => request.type === 'remove');
  const checkIndex = removals.length > 0 && findCompoundIndex(words, scene);
  const modifier = checkIndex && words[checkIndex - 1]?.normal;
  if (!modifier || words.filter(({ normal }) => normal === modifier).length > 1) return null;
  return removals.some(({ ref }) => ref.name.toLowerCase().includes(modifier)) ? AMBIGUOUS_TARGET : null;
}
