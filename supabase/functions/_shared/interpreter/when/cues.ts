// What the subject of a plan says about a bare hour.
import type { Hours } from '../spans/day-parts.ts';
import { wordSet } from '../spans/site.ts';
import { tokenise } from '../text/tokenise.ts';

/** Words, or pairs of words, with the hours that they allow. */
const CUES: [ReadonlySet<string>, Hours][] = [
  [wordSet('morning mornings breakfast brekkie brekky wake waking wakeup get_up sunrise'), [1, 13]],
  [wordSet('brunch'), [7, 16]],
  [wordSet('afternoon afternoons nap after_school'), [12, 20]],
  [wordSet('dinner supper evening evenings tonight sunset after_work happy_hour'), [12, 24]],
  [wordSet('bed bedtime night nights nightly overnight to_sleep lights_out'), [16, 28]],
];

/** Outings that nobody means for the early morning. They give way to any other cue. */
const EVENING_OUT = wordSet(
  'drinks cocktails pub party concert gig cinema movie movies theatre theater karaoke fireworks',
);
const EVENING_OUT_HOURS: Hours = [18, 22];

const OTHER_BEDS = wordSet('the_bed my_bed flower_bed new_bed bed_delivery');

/** With these, the cue is what the task is about, so "book dinner at 10" stays in the morning. */
const ERRANDS = wordSet(
  'buy reserve tickets invite plan about to_the for_the for_dinner book_dinner book_a book_the',
);
const LAST_ERRAND_HOUR = 21;

export function cuesIn(subject: string): Hours[] {
  const words = tokenise(subject).map(({ normal }) => normal);
  const phrases = [...words, ...words.slice(1).map((word, index) => `${words[index]}_${word}`)];
  const mentions = (cues: ReadonlySet<string>) => phrases.some((phrase) => cues.has(phrase));
  if (mentions(OTHER_BEDS)) return [];
  const cues = CUES.filter(([cue]) => mentions(cue)).map(([, hours]) => hours);
  if (cues.length === 0 && mentions(EVENING_OUT)) cues.push(EVENING_OUT_HOURS);
  return mentions(ERRANDS) ? cues.map(([from, to]) => [from, Math.min(to, LAST_ERRAND_HOUR)]) : cues;
}
