// The words by which a title is recognised.
import { keywordsOf, wordsOf } from '../../memory/keywords.ts';
import { SHORTHAND } from '../text/shorthand.ts';
import { formsOf } from '../words/words.ts';

const SYNONYMS = formsOf({
  doctor: 'dr drs doc gp physician',
  dentist: 'dental',
  hair: 'haircut haircuts barber barbers hairdresser hairdressers',
  mum: 'mom moms mother mothers mam mummy mommy',
  dad: 'father fathers daddy',
  grandma: 'gran granny grandmother nan nana',
  dinner: 'supper',
  lunch: 'luncheon',
  meds: 'medicine medication medications pill pills tablet tablets',
  movie: 'film cinema',
  trash: 'bin bins rubbish garbage',
  physio: 'physiotherapy physiotherapist',
  therapy: 'therapist',
  vet: 'veterinarian veterinary',
  barbecue: 'bbq barbeque',
  kids: 'children kid',
  bike: 'cycling cycle bicycle biking',
  holiday: 'vacation',
  flight: 'fly flying plane',
  with: 'w',
});

/** Written as one word or as two. */
const COMPOUND = /\b(pick|drop|stand|check|work|catch|meet)[ -](up|off|out)/gi;

/** Words that many titles share, and that people swap freely: "swim practice" for "Swimming lesson". */
const WEAK_WORDS = `appointment lesson class session practice training club group reservation booking visit trip
  date night day time game match cut take taking getting going make buy buying pay paying put out off come coming see
  teacher tutor coach instructor trainer have having doing new big little into over after before`;

function stemsOf(text: string): string[] {
  const words = wordsOf(text.replace(/['’]s\b/gi, '').replace(COMPOUND, '$1$2'));
  const spelled = words.map((word) => SHORTHAND.get(word) ?? word).map((word) => SYNONYMS.get(word) ?? word);
  // A final "e" or "ed" goes, so that "hike" meets "hiking", and "called" meets "call".
  return [...keywordsOf(spelled.join(' '))].map((stem) => stem.replace(/(?<=...)ed?$/, ''));
}

const WEAK = new Set(stemsOf(WEAK_WORDS));

export interface Terms {
  all: string[];
  /** The terms that tell this name from others. All of them, when none does. */
  telling: string[];
}

export function termsOf(text: string): Terms {
  const all = stemsOf(text);
  const telling = all.filter((term) => !WEAK.has(term));
  return { all, telling: telling.length > 0 ? telling : all };
}

/** Extra index terms for `title`: "shift" matches the title "Work", and "work" matches "Night shift". */
export function getTitleAliases(title: string): string[] {
  if (/^work$/i.test(title)) return ['shift'];
  if (/^(?:nights|days|lates|earlies)$/i.test(title)) return ['work', 'shift'];
  return /\bshifts?$/i.test(title) ? ['work'] : [];
}
