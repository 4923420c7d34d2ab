// Names that hold a word of time. They belong to the title whatever else the message says.
import { justBefore, onlyDay, type Candidate } from './candidate.ts';
import { isDayOfMonth } from './days.ts';
import { hasSense } from './lexicon.ts';
import { beforeContentWord, countsSomething, lastWord, wordAfter, wordSet, type Sentence } from './site.ts';

const NAMES = wordSet(`
  black_friday good_friday cyber_monday easter_sunday easter_monday palm_sunday ash_wednesday shrove_tuesday
  pancake_tuesday maundy_thursday mothering_sunday ruby_tuesday ruby_tuesdays tgi_fridays tgi_friday
  freaky_friday usa_today today_show wednesday_addams daily_mail daily_show sun_cream sun_screen sun_block
  sun_lotion sun_hat sun_salutation sun_salutations sun_room sun_lounger sun_glasses sun_tan sat_nav sat_prep
  sat_exam sat_test sat_tutoring sat_tutor sat_down five_guys 5_guys four_seasons one_point 7_eleven
  drive_through`);

/** Names that also say which day it is. */
const CUSTOMS = wordSet(`
  sunday_roast sunday_school sunday_service sunday_mass friday_prayers friday_prayer taco_tuesday taco_tuesdays`);

const STREETS = wordSet('street st road rd avenue ave lane ln drive boulevard blvd way terrace crescent');
/** Street suffixes that count only when capitalised: "at 10 Rose Court", but not "at 10 tennis court". */
const NAMED_STREETS = wordSet(
  'Court Ct Close Place Pl Gardens Grove Mews Row Circle Parkway Pkwy Highway Hwy',
);
const MEASURES = wordSet('degrees ° % percent mph');

const isIn = (names: ReadonlySet<string>, words: readonly string[], index: number) =>
  names.has(`${words[index - 1]}_${words[index]}`) || names.has(`${words[index]}_${words[index + 1]}`);

/** The sentence with its names hidden from the grammar. */
export function withoutNames({ tokens, words }: Sentence): Sentence {
  return { tokens, words: words.map((word, index) => (isIn(NAMES, words, index) ? 'name' : word)) };
}

export function endsInBareNumber(candidate: Candidate): boolean {
  const last = lastWord(candidate);
  return candidate.kind === 'time' && (Number.isInteger(Number(last)) || hasSense(last, 'spelled'));
}

/** True when a capitalised street name follows the number: "at 10 Rose Court", "at 430 Madison". */
function hasProperName(candidate: Candidate): boolean {
  const [first = '', second = ''] = candidate.sentence.tokens
    .slice(candidate.to, candidate.to + 2)
    .map(({ text }) => text);
  if (!/^\p{Lu}\p{Ll}+$/u.test(first)) return false;
  const isHouseNumber = /^[1-9]\d\d/.test(lastWord(candidate)) && !justBefore(candidate);
  return first === 'Broadway' || NAMED_STREETS.has(second) || (isHouseNumber && candidate.from > 0);
}

/** "At 10 Downing Street", but not "at 10 on Park Lane". */
function isAddress(candidate: Candidate): boolean {
  // "At 350 5th Ave"
  if (Number(wordAfter(candidate)) > 0 && STREETS.has(wordAfter(candidate, 3))) return true;
  if (!beforeContentWord(candidate)) return false;
  const second = wordAfter(candidate, 2);
  // "At 3 May 1st"
  if (Number(second) > 0) return false;
  return (
    hasProperName(candidate) ||
    STREETS.has(second) ||
    (STREETS.has(wordAfter(candidate, 3)) && !['on', 'at', 'in', 'the'].includes(second))
  );
}

/** A number that names something: "the 5th floor", "at 180 degrees". */
export function isName(candidate: Candidate): boolean {
  if (endsInBareNumber(candidate)) return isAddress(candidate) || MEASURES.has(wordAfter(candidate));
  const day = onlyDay(candidate) ?? candidate.said.start ?? candidate.said.end?.days;
  return !!day && isDayOfMonth(day) && countsSomething(candidate);
}

export const isCustom = (candidate: Candidate): boolean =>
  candidate.to - candidate.from === 1 && isIn(CUSTOMS, candidate.sentence.words, candidate.from);
