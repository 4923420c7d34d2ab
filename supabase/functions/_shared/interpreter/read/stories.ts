// Tells stories and opinions from plans, when no command says which they are.
import { I_AM, WEEKDAY } from '../words/fragments.ts';
import { phrase, without, type Words } from '../words/phrase.ts';
import type { Clause } from './clause.ts';
import { PLAN_STATEMENT } from './title.ts';

const PAST_VERB = `(was|were|wasn't|weren't|had|did|didn't|went|woke|came|saw|ate|met|slept|forgot|missed
  |took|ran|felt|fell|spent|stayed|ended|finished|started|arrived|happened|lasted|kept|wore|bought|used to
  |(could|should|would) have been|been up|got (off|out of|done|up|home|back|in|[~ly|so] (soaked|drenched|caught|stuck|lost|wet)))`;
const PAST = phrase(`${PAST_VERB}|# [more] (days|sleeps|weeks) (until|to go)
  |(i|we|he|she|they) [just|already|finally|only|almost|nearly] (~ed|left|made|won|lost|drove)`);
const LAST_DAY = phrase(`yesterday|ago|last (${WEEKDAY}|~day's|week's|night's|weekend|week|night|time|year)`);
const LAST_OF = phrase('last _ (of|in)');
/** These are past in form and still tell of a plan. */
const NOT_PAST =
  phrase(`(i|we|he|she|they) [just|already|finally] (need|feed|booked|scheduled|arranged|planned
    |signed|agreed|promised|invited)
  |[i] [almost|nearly] forgot|(get|getting|have|having) _ [_] (started|finished)|get started
  |(i've|we've|(i|we) (have|just)) [just] (started|joined)|(was|were) (told|asked|booked|invited)`);

const REMARK = phrase(`can't (believe|wait|sleep|stand|imagine)|looking forward|fingers crossed|hope
  |i (wish|thought|hate|love|miss|wonder|feel|bet)|feels|seems|imagine|what if|whoever
  |(anyone|anybody|everyone|people) who|should be (illegal|banned)
  |happy (_ day|${WEEKDAY}|birthday|new year|holidays|weekend)|merry|good luck|already|sucks|ridiculous
  |(,|so|that's|is) (insane|crazy)
  |(is|are|it's|that's|${I_AM}|be|been) {a|an|such|the|just|always|way|pretty|very|quite|really|so|kind of
    |kinda} (too _|tired|exhausted|bored|sick|hungry|sleepy|sad|happy|excited|stressed|awake|worst|best
    |great|good|bad|nice|fun|awful|terrible|rough|hard|brutal|boring|lovely|beautiful|sunny|raining
    |snowing|cold|hot|freezing|dark|long day|favourite|favorite|overrated)`);
const FEELING = phrase(
  `dreading|(happy|glad|thank (god|goodness)) it's|(nervous|anxious|worried|stressed|excited|hyped|stoked|buzzing|pumped|psyched) (for|about)`,
);
const TELLING_THE_TIME = phrase(`(it's|it is) [only|already|almost|nearly] (#|${WEEKDAY}|noon|midnight)`);
const NEGATION =
  phrase(`(i|we|he|she|they|${I_AM}|is|are|will|do|does|have) (not|never|no)|don't|doesn't|won't|isn't|aren't
  |haven't|(i|we) can't (afford|face|be bothered)|nothing|nobody`);
const OPENS_NEGATED = phrase('no|not|never|if');
const HEDGE = phrase(
  `maybe|might|perhaps|possibly|thinking (of|about)|considering|not sure|(i|we) (could|may)`,
);
const FUTURE = phrase("tomorrow|tomorrow's|tonight|next|this coming|will|going to");

/** "Traffic at 5pm is a nightmare" says what something is like, where "the plumber is coming" does not. */
const DESCRIBING = phrase('_ (is|are) _');
const PLACING =
  phrase(`(is|are) {always|usually|now|also|only|still|actually} (~ing|~ed|at|in|on|with|for|from|to
    |due|over|here|back|home|away|off|out|open|up|set|held|when|gonna|and|but|so)
  |(that|which|who|when|if|what) [_] (is|are)|there (is|are)|it is (my|our|the|~'s)`);
const OPENS_DESCRIBING = phrase('(is|are) (a|an|so|such|no|like|way|just)');

const BEING = phrase('is ~ing|has [been]|needs');

const PROSE_LENGTH = 6;
const PLANNING = phrase(`${PLAN_STATEMENT}|(is|are|~'s) ~ing|i|we`);
const SPEECH =
  phrase(`i|i'm|i've|i'll|i'd|we|we're|we've|we'll|you|you're|me|it|it's|it'll|he|he's|she|she's|they
  |they're|they've|that's|there's|is|are|was|were|been|has|had|will|can't|won't|don't|isn't|~'s ~ing|thing
  |things|news|excited|again|treat|rang|called|texted|joined`);

/** True for words that read as something said, and not as the name of something. */
export const isSpeech = (words: Words): boolean => SPEECH.occursIn(words);

const HEARSAY =
  phrase(`if|whether|might|maybe|perhaps|probably|possibly|hope|hopefully|hoping|thought|wonder|almost
  |nearly|gets ~ed|glad|wish (i|we|it|they)|should have|(may|could) (be|get|have)
  |(not|never|isn't|aren't|wasn't|hasn't|haven't|won't) [be|been|getting] ~ed`);

/** "Tennis might be cancelled" and "lunch hasn't been moved" report no change. */
export const isHearsay = (words: Words): boolean => HEARSAY.occursIn(words);

export function isPast({ words, timing }: Clause): boolean {
  // "Squash yesterday at 5pm" is a plan with a slip in its date, which the time grammar asks about.
  const isNote = timing.says.repeat || (timing.says.time && !isSpeech(words) && timing.rest.length <= 2);
  return PAST.occursIn(NOT_PAST.cut(words)) || (LAST_DAY.occursIn(LAST_OF.cut(words)) && !isNote);
}

/** How surely a clause with no command states a plan. */
export function planLikeness(clause: Clause): 'plan' | 'doubtful' | 'talk' {
  const { timing, needs } = clause;
  const { time, day, repeat } = timing.says;
  // A limit such as "unless it isn't on" is asked about, and says nothing of the plan itself.
  const { unread } = timing;
  const [words, plain] = [without(clause.words, unread), without(clause.plain, unread)];
  if (isPast({ ...clause, words })) return FUTURE.occursIn(words) && time ? 'doubtful' : 'talk';
  if (TELLING_THE_TIME.opens(words) || OPENS_NEGATED.opens(plain)) return 'talk';

  if (FEELING.occursIn(plain) && !time) return 'talk';
  const isComplete = time && (day || repeat);
  const isRemark = (some: Words) =>
    REMARK.occursIn(some) || NEGATION.occursIn(some.filter((word) => plain.includes(word)));
  if (isRemark(words)) {
    // "Dinner on Saturday at 7 should be fun" gives a whole plan before it comments on it.
    const upToTime = without(clause.words.slice(0, timing.spans.at(-1)?.to), unread);
    return isComplete && day && !isRemark(upToTime) && upToTime.some((word) => plain.includes(word))
      ? 'doubtful'
      : 'talk';
  }
  // "This week is dragging"
  if (!time && timing.ofKind('period').some(({ to }) => BEING.lengthAt(clause.words, to) > 0)) return 'talk';
  if (OPENS_DESCRIBING.opens(plain) && !day) return 'talk';
  if (DESCRIBING.occursIn(PLACING.cut(plain))) return isComplete ? 'doubtful' : 'talk';

  // A whole sentence with an hour in it, but no day and nothing like "I have", is seldom a plan.
  const isProse = !day && !repeat && plain.length >= PROSE_LENGTH && isSpeech(plain);
  return HEDGE.occursIn(plain) || (isProse && !needs && !PLANNING.occursIn(plain)) ? 'doubtful' : 'plan';
}
