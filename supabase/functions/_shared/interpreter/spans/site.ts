// Questions about the words around a stretch of the message.
import type { Token } from '../text/tokenise.ts';
import { hasSense } from './lexicon.ts';
import type { Stretch } from './span.ts';

export interface Sentence {
  tokens: readonly Token[];
  /** Each token as the grammar reads it. A token that is taken reads as "". */
  words: readonly string[];
}

export interface Site extends Stretch {
  sentence: Sentence;
}

export const wordSet = (words: string): ReadonlySet<string> => new Set(words.trim().split(/\s+/));

/** Words that never continue a name, so "Sunday at…" is a day where "Sunday roast" may not be. */
const FUNCTION_WORDS = wordSet(`
  a an the and or but so then to at on in for from of by with without until through till about around
  before after between except excluding not no only also too please thanks thank cheers okay instead again
  is are was will would should can could be it it's that that's this next i i'm i've i'll i'd we we're you my our
  me if when unless because as every each starting starts beginning ending sharp ish though tho actually
  remind ping alert nudge tell set add put works sounds today tomorrow tonight onwards maybe sorry
  daily everyday weekly fortnightly monthly weekdays weekends mwf noon midday midnight half quarter
  probably ideally hopefully preferably possibly perhaps definitely obviously unfortunately sadly lol mate`);

/** What comes before a number that is a name or a sum, not a time. */
const LABELS = wordSet(`
  room rm gate flight bus route platform terminal floor level suite unit flat apartment seat row court lane
  pitch studio hall building chapter chapters ch page pages section part episode season series grade year
  number # $ £ € ₹ rs version v size age ages aged phase round table track problems questions top formula`);

export const wordBefore = ({ sentence, from }: Site, distance = 1): string =>
  sentence.tokens[from - distance]?.normal ?? '';

export const wordAfter = ({ sentence, to }: Site, distance = 1): string =>
  sentence.words[to + distance - 1] ?? '';

export const wordsIn = ({ sentence, from, to }: Site): string[] => sentence.words.slice(from, to);

export const firstWord = ({ sentence, from }: Site): string => sentence.words[from] ?? '';
export const lastWord = ({ sentence, to }: Site): string => sentence.words[to - 1] ?? '';

export const saidEarlier = ({ sentence, from }: Site, words: ReadonlySet<string>): boolean =>
  sentence.tokens.slice(Math.max(0, from - 16), from).some((token) => words.has(token.normal));

/** No space stands between the token at `index` and the one before it. */
export const gluedAt = ({ tokens }: Sentence, index: number): boolean =>
  index > 0 && tokens[index - 1]?.end === tokens[index]?.start;

export const endsGlued = (site: Site): boolean => gluedAt(site.sentence, site.to - 1);

export const isContentWord = (token: Token | undefined): boolean =>
  token?.kind === 'word' && !FUNCTION_WORDS.has(token.normal);

const namesWeekday = (word: string) => hasSense(word, 'weekday') || hasSense(word, 'pluralWeekday');

export const beforeContentWord = (site: Site): boolean =>
  wordAfter(site) !== '' && !namesWeekday(wordAfter(site)) && isContentWord(site.sentence.tokens[site.to]);

/** Nothing follows that the stretch could be describing. */
export const standsAlone = (site: Site): boolean => !beforeContentWord(site);

export const after =
  (...words: string[]) =>
  (site: Site): boolean =>
    words.includes(wordBefore(site));

export const not =
  (test: (site: Site) => boolean) =>
  (site: Site): boolean =>
    !test(site);

export function isLabelled(site: Site): boolean {
  const before = wordBefore(site);
  if (LABELS.has(before)) return !['every', 'each', 'a', 'next', 'this'].includes(wordBefore(site, 2));
  // "Q1", "B12"
  return before.length === 1 && before >= 'a' && before !== 't' && gluedAt(site.sentence, site.from);
}

export function isPossessive({ sentence, to }: Site): boolean {
  const typed = sentence.tokens[to - 1]?.normal;
  const read = sentence.words[to - 1];
  return typed === `${read}'s` || typed === `${read}s`;
}

export const OWNERS = wordSet('the a an my our your his her their');

/** It follows "the", "my" or "Jen's". */
export function isOwned(site: Site): boolean {
  const before = wordBefore(site);
  const isOwner = before.endsWith("'s") && !before.startsWith('wh') && !FUNCTION_WORDS.has(before);
  return isOwner || OWNERS.has(before);
}

/** Things that are counted with ordinals. */
const NUMBERED = wordSet(`
  grade grader graders birthday anniversary round time attempt dose jab shot year class edition place
  session lesson interview date one option aid wedding`);
const NUMBERED_PLACES = wordSet('floor level storey street st avenue ave tee hole green row page');

/** The stretch ends in the ordinal of "5th floor" or "second opinion". */
export function countsSomething(site: Site): boolean {
  if (hasSense(lastWord(site), 'ordinal')) return beforeContentWord(site);
  if (!['st', 'nd', 'rd', 'th'].includes(lastWord(site))) return false;
  // "On the 20th interview at 3" is a date all the same.
  return NUMBERED_PLACES.has(wordAfter(site)) || (NUMBERED.has(wordAfter(site)) && firstWord(site) !== 'on');
}
