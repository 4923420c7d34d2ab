// Makes a tidy title from the words that nothing else has claimed.
import { LIMITS } from '../../schemas/limits.ts';
import { capitalised } from '../../time/format.ts';
import { textOf } from '../text/tokenise.ts';
import { NEEDING } from '../words/courtesy.ts';
import { FROM_NOW_ON, I_AM, I_HAVE, I_WANT, I_WILL } from '../words/fragments.ts';
import { phrase, type Words } from '../words/phrase.ts';
import {
  isPunctuation,
  runsOf,
  shortened,
  trimFully,
  trimPunctuation,
  withoutMarks,
} from '../words/words.ts';

const FUTURE = `(${I_WILL}|${I_AM} (going to|gonna|planning to|supposed to|meant to|due to)
  |(i|we) (plan to|should))`;
const HAVING = `(${I_HAVE}|(${FUTURE} [be]|${I_AM}) (have|having|got)|have [got]|having|got|there's
  |there (is|are|will be))`;
const BOOKED = `([i|we|i've|we've|${I_AM}] [have] [just] (booked|scheduled|arranged|signed up) [in] [for])`;

/** Says that the user has a plan, and nothing about what it is. */
export const PLAN_STATEMENT = `(${HAVING}|${BOOKED}|${FUTURE}|${I_WANT}|${NEEDING}
  |${I_AM} (~ing|off to|at|due|out))`;

const LEAD_IN = phrase(`${NEEDING}|${I_WANT} [to]|${HAVING}|${BOOKED}|${I_WILL} [be]
  |${I_AM} (gonna|planning to|supposed to)|${I_AM} going to be|${I_AM}|it's|it is|he's|she's|they're|(i|we) [usually|always]
  |is|are|will be|a|an|the|my|our|and|then|to|about|that|only|but|also|please|for|${FROM_NOW_ON}
  |(keep|always) (forgetting|forget)|_ (said|says)|think|apparently|looks like|turns out
  |(can't|mustn't|don't want to) miss|you know|note that|fyi|just (found out|heard)|expecting
  |should [probably]|(i've|we've) [just] started|(been|got) invited to|invited to|[almost] forgot`);

const LINKING = `([that|which|it|and] [is|are|will|should] [be] [always|usually] (is|are|be|it's|that's
  |starts|start|starting|begins|beginning|happens|happening|occurs|takes place|falls|repeats|repeating
  |recurring|lasts|lasting|scheduled|planned|booked|held|(going to|gonna) be) [always|usually])`;
/** What a date or a time leaves hanging before it: "dinner is [at 7]". */
const EVENT_HANGING =
  phrase(`${LINKING}|for|at|on|in|from|by|of|down|set [up]|(is|are|needs) to be (added|scheduled)
  |(that|which) (goes|runs|will last)|coming up`);
const HANGING =
  phrase(`and|or|but|only|just|then|the|a|an|my|that|which|sometime|sharp|sharply|exactly|around|about
  |please|again|so|to|repeating|recurring|[and] repeat [it|this|that]|is|are|it's|+|/|${FROM_NOW_ON}`);
const AFTERTHOUGHT =
  phrase(`${I_AM}|${I_WILL} be|there's|there [are]|they're|it|works|(would|should|will) (work|do)|after that
  |thereafter|ideally|(is|would be|sounds) (fine|good|great|best|perfect|okay)
  |i (think|guess|believe|reckon)|or so|maybe|as usual|if possible|ish|yay|[no] make (it|that)`);
const JOINING = phrase('with|for|to|about|at|in|on|from|and');
/** The final "in" of these nouns is a particle, not a dangling preposition. */
const PARTICLE_NOUN = phrase('(check|checking|clock|sign|weigh|drop|move|moving|hand|lie|dial) in');
const TO_HAVE = phrase('to have');
const TASK_END = phrase('for|at|from|by|of');
/** "Do that" and "get it done" lose their sense without the last word. */
const NO_SUBJECT = phrase(
  `[do|about] [it|this|that|them|something|one|thing|stuff|me|time] [done|in|down|up|on]`,
);

const EMPTY_BRACKETS = /\(\s*[,;]?\s*\)|\[\s*\]|\($|^\)/g;

export function titleText(words: Words): string {
  const text = textOf(words).replace(EMPTY_BRACKETS, '').replace(/\s+/g, ' ');
  return shortened(capitalised(text.replace(/ (?=[,.;:!?](?: |$))/g, '').trim()), LIMITS.titleLength);
}

/** `whole` is the clause that the words came from, which shows where a date or a place was cut out. */
export function tidyTitle(words: Words, whole: Words, task: boolean): Words {
  const trimRun = (run: Words): Words =>
    trimFully(run, (rest) =>
      PARTICLE_NOUN.closes(rest) ? rest : (task ? TASK_END : EVENT_HANGING).trimEnd(HANGING.trimEnd(rest)),
    );
  // In "remind me to have lunch", "have" is the verb of the title, not a lead-in.
  const isTask = (rest: Words) =>
    task && TO_HAVE.lengthAt(whole, whole.findIndex((word) => word === rest[0]) - 1) > 0;
  const opened = trimFully(words, (rest) => (isTask(rest) ? rest : (LEAD_IN.after(rest) ?? rest)));
  const [first = [], ...later] = runsOf(opened, whole);
  // "…, 10pm works" and "…, I'm [away on the 26th]" leave nothing of substance behind.
  const additions = later
    .filter((run) => withoutMarks(AFTERTHOUGHT.cut(run)).length > 0)
    .map((run) => {
      const kept = trimRun(run);
      const isApart = kept.length > 0 && run.slice(0, 1).some(isPunctuation) && !JOINING.opens(kept);
      return isApart ? [...run.slice(0, 1), ...kept] : kept;
    });
  const title = trimPunctuation([...trimRun(first), ...additions.flat()]);
  const empty = NO_SUBJECT.covers(title) || title.every(({ kind }) => kind === 'mark');
  return empty ? [] : title;
}
