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

/** With these, the cue is what the task is about and not when it happens: "book dinner", "make the bed". */
const ERRANDS = wordSet(
  'buy reserve tickets book_dinner book_a book_the the_bed my_bed flower_bed new_bed bed_delivery',
);

export function cuesIn(subject: string): Hours[] {
  const words = tokenise(subject).map(({ normal }) => normal);
  const phrases = [...words, ...words.slice(1).map((word, index) => `${words[index]}_${word}`)];
  const mentions = (cues: ReadonlySet<string>) => phrases.some((phrase) => cues.has(phrase));
  if (mentions(ERRANDS)) return [];
  const cues = CUES.filter(([cue]) => mentions(cue)).map(([, hours]) => hours);
  return cues.length === 0 && mentions(EVENING_OUT) ? [EVENING_OUT_HOURS] : cues;
}
