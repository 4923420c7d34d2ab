// Tells small talk, stories and opinions from plans.
import type { SmallTalk } from '../../schemas/model.ts';
import { GREETING, THANKS } from '../words/courtesy.ts';
import { DO_NOT, I_AM, ME, WEEKDAY } from '../words/fragments.ts';
import { phrase, type Phrase } from '../words/phrase.ts';
import type { Clause } from './clause.ts';

export const NEVER_MIND = `(never mind|nevermind|nvm|nm|forget [about] (it|that)|(leave|keep) (it|that|them) [alone|be|as [it] is]
  |${DO_NOT} (bother|worry) [about it]|(it|that) doesn't matter|doesn't matter|no need|[i|i've] changed my mind|not (now|any more|anymore))`;

/** Each is said whole, or opens the clause when it ends in a word that only small talk has. */
const WHOLE: [SmallTalk, Phrase][] = [
  ['dropped', phrase(NEVER_MIND)],
  [
    'help',
    phrase(`help [${ME}]|i need [some] help|options|commands|menu|examples|${I_AM} (lost|confused|stuck)`),
  ],
  ['greeting', phrase(`morning|afternoon|evening|what's up|sup|(are you|you|anyone) there`)],
  ['goodbye', phrase('night|later|laters|night night|peace')],
  [
    'acknowledged',
    phrase(`[that's|sounds|looks|all|very] (good|great|cool|perfect|nice|awesome|fine|right|lovely|brilliant|excellent
      |sweet|correct|amazing) [one|job|stuff]|got it|gotcha|noted|understood|done|will do|no|k|no (problem|worries)`),
  ],
];
const OPENING: [SmallTalk, Phrase][] = [
  [
    'help',
    phrase(`what [else|all] can you (do|help)|what (can|should|do) i (say|ask|type)|what are you (for|able|capable)
      |how (does (this|it) [app] work|do (you work|i use|i (add|set|create|make|schedule|cancel|delete|invite|move))|can you help)`),
  ],
  [
    'identity',
    phrase(`(who|what) are you|(what's|what is) your name|who (made|built|created) you|who am i (talking|speaking)
      |are you [a|an] (bot|robot|human|real|ai|person|machine)`),
  ],
  ['greeting', phrase("how (are|r) (you|things)|how's it going|how have you been|nice to meet you")],
  [
    'goodbye',
    phrase(`bye|goodbye|good night|goodnight|gn|cya|ttyl|gtg|(see|catch) you|(talk|speak|chat) (to you|soon|later)
      |(that's|that is|that'll be) (all|everything)|have a (good|nice|great|lovely) (day|night|evening|weekend|week|one)`),
  ],
  [
    'thanks',
    phrase(
      "i appreciate|(you're|you are|you've been) [a|an|the|so] (best|great|star|lifesaver|amazing|awesome|helpful)",
    ),
  ],
];
const PARTING = phrase('talk|speak|chat');
const THANKING = phrase(THANKS);
const GREETS = phrase(GREETING);
const THANKS_FOR = phrase(`${THANKS} for`);

export function readSmallTalk({ typed, words, plain, timing }: Clause): SmallTalk | null {
  if (words.length === 0 || THANKS_FOR.occursIn(typed.slice(0, 6))) {
    if (THANKING.occursIn(typed)) return 'thanks';
    return GREETS.occursIn(typed) ? 'greeting' : 'acknowledged';
  }
  if (PARTING.covers(plain) && !timing.says.time) return 'goodbye';
  const found = WHOLE.find(([, said]) => said.covers(words)) ?? OPENING.find(([, said]) => said.opens(words));
  return found?.[0] ?? null;
}

const FORBIDDING =
  phrase(`([i|we] ${DO_NOT} [(want|need) [you] to]|no need to|never|[i|we] didn't (say|ask you|want|mean) [to]) [actually|ever]
  (cancel|delete|remove|move|change|reschedule|skip|touch|add|book|schedule|create|set|put|invite|clear|rename|save|stop|make (a|an|any))`);

/** "Don't cancel the dentist" asks for nothing to be done. */
export const forbids = ({ plain }: Clause): boolean => FORBIDDING.opens(plain);

const PAST_VERB = `(was|were|wasn't|weren't|had|did|didn't|went|woke|came|saw|ate|met|slept|forgot|missed|took|ran|felt
  |fell|spent|stayed|ended|finished|started|arrived|happened|lasted|kept|wore|bought|used to|got (up|home|back|in))`;
const PAST = phrase(`${PAST_VERB}|yesterday|ago|last (night|time|year)
  |(i|we|he|she|they) [just|already|finally|only] (~ed|left|made|won|lost|drove)`);
const LAST_DAY = phrase(`last (${WEEKDAY}|weekend|week)`);
const LAST_OF = phrase('last _ (of|in)');
/** These are past in form and still tell of a plan. */
const NOT_PAST =
  phrase(`(i|we|he|she|they) [just|already|finally] (need|feed|booked|scheduled|arranged|planned|signed|agreed|promised|invited)
  |[i] [almost|nearly] forgot|(get|getting|have|having) _ [_] (started|finished)|get started`);

const REMARK =
  phrase(`can't (believe|wait|sleep|stand|imagine)|looking forward|i (wish|hope|hate|love|miss|wonder|feel|bet)|feels|seems
  |imagine|what if|happy (_ day|${WEEKDAY}|birthday|new year|holidays|weekend)|merry|already|sucks|ridiculous|insane|crazy
  |(is|are|it's|that's|${I_AM}|be|been) {a|an|such|the|just|always|way|pretty|very|quite|really|so|kind of|kinda}
    (too _|tired|exhausted|bored|sick|hungry|sleepy|sad|happy|excited|stressed|awake|worst|best|great|good|bad|nice|fun|awful|terrible
    |rough|hard|brutal|boring|lovely|beautiful|sunny|raining|snowing|cold|hot|freezing|dark|long day|favourite|favorite|overrated)
  |(it's|it is) [only|already|almost|nearly] (#|${WEEKDAY}|noon|midnight)`);
const NEGATION =
  phrase(`(i|we|he|she|they|${I_AM}|is|are|will|do|does|have) (not|never|no)|don't|doesn't|won't|isn't|aren't
  |haven't|nothing|nobody`);
const OPENS_NEGATED = phrase('no|not|never|if');
const HEDGE = phrase(
  `maybe|might|perhaps|possibly|thinking (of|about)|considering|not sure|(i|we) (could|may)`,
);
const FUTURE = phrase("tomorrow|tomorrow's|tonight|next|this coming|will|going to");

/** How surely a clause with no command states a plan. */
export function planLikeness({ words, plain, timing }: Clause): 'plan' | 'doubtful' | 'talk' {
  const past =
    PAST.occursIn(NOT_PAST.cut(words)) || (LAST_DAY.occursIn(LAST_OF.cut(words)) && !timing.says.repeat);
  if (past) return FUTURE.occursIn(words) && timing.says.time ? 'doubtful' : 'talk';
  if (REMARK.occursIn(words) || NEGATION.occursIn(plain) || OPENS_NEGATED.opens(plain)) return 'talk';
  return HEDGE.occursIn(plain) ? 'doubtful' : 'plan';
}
