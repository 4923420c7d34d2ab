// Reads each token as the grammar's word for it: slips are mended and possessives dropped.
import { cached } from '../../time/cached.ts';
import { nearestWord } from '../text/spelling.ts';
import type { Token } from '../text/tokenise.ts';
import { hasSense, MONTH_NAMES, sensesOf, WEEKDAY_NAMES } from './lexicon.ts';
import { isContentWord, wordSet, type Sentence } from './site.ts';

/** So unlike other words that whatever is close to one is a slip. */
const DISTINCTIVE = new Set([
  ...WEEKDAY_NAMES,
  ...WEEKDAY_NAMES.map((name) => `${name}s`),
  ...MONTH_NAMES.filter((name) => name.length > 5),
  ...wordSet(`today tomorrow tonight yesterday morning afternoon evening midnight minute minutes every everyday
    weekday weekdays weekend weekends weeknight weeknights weekly biweekly monthly bimonthly fortnight
    fortnightly annually quarterly quarter`),
]);

/** Close to many words, so only swapped, doubled and undoubled letters count as slips. */
const SHORT = wordSet(`march april june july daily yearly hourly week weeks month months hour hours year years
  next last until except other first second third noon starting beginning through between alternate`);

const REAL_WORDS = wordSet(`
  sundae sundaes sundry sunray sunrays sturdy frida augusta auguste augusto toady toddy moaning mourning
  mooring eventing minuet ever emery evert weakly weakens weakened weeded weekender weeknd annual annuals
  quarters quartet quartets midflight expect starring staring thorough trough actually lasts workdays
  lats eery foresight forthright deceiver nonmember minuses minuets quartered mcknight mooning`);

const SLIPS = new Map([
  ['dayly', 'daily'],
  ['dailey', 'daily'],
]);

const TAKES_POSSESSIVE = wordSet('today tomorrow tonight yesterday weekend st nd rd th');
const NAMES_ONE_DAY =
  wordSet(`cancel skip move delete remove reschedule push change for about cancelling skipping
  moving miss missing make drop scrap ditch bin shift postpone bump attend attending`);

const sameLetters = (word: string, other: string): boolean =>
  [...word].every((letter) => other.includes(letter)) && [...other].every((letter) => word.includes(letter));

const mended = cached(5000, (word: string): string => {
  if (DISTINCTIVE.has(word) || SHORT.has(word) || sensesOf(word).length > 0) return word;
  const known = SLIPS.get(word);
  if (known || REAL_WORDS.has(word)) return known ?? word;
  const distinctive = nearestWord(word, DISTINCTIVE);
  if (distinctive && distinctive[0] === word[0]) return distinctive;
  const short = nearestWord(word, SHORT);
  return short && short[0] === word[0] && sameLetters(word, short) ? short : word;
});

function wordAt(tokens: readonly Token[], index: number, { normal }: Token): string {
  const before = tokens[index - 1]?.normal ?? '';
  const describesNext = isContentWord(tokens[index + 1]);
  if (normal.endsWith("'s")) {
    const stem = mended(normal.slice(0, -2));
    // "On Tuesday's at 3" is a plural.
    if (WEEKDAY_NAMES.includes(stem) && ['on', 'and'].includes(before) && !describesNext) return `${stem}s`;
    const aboutTime = sensesOf(stem).some(({ type }) => ['weekday', 'unit', 'dayPart'].includes(type));
    return aboutTime || TAKES_POSSESSIVE.has(stem) ? stem : normal;
  }
  const word = mended(normal);
  // "Cancel fridays lesson" and "next weeks" are possessives.
  const single = before === 'this' || before === 'next' || (NAMES_ONE_DAY.has(before) && describesNext);
  return single && (hasSense(word, 'pluralWeekday') || word === 'weeks') ? word.slice(0, -1) : word;
}

export function sentenceOf(tokens: readonly Token[], taken?: ReadonlySet<number>): Sentence {
  const words = tokens.map((token, index) => {
    if (taken?.has(index)) return '';
    return token.kind === 'word' ? wordAt(tokens, index, token) : token.normal;
  });
  return { tokens, words };
}
