// Reads requests to remember, forget or recall, and the lasting facts that people mention in passing.
import { holdsSecret } from '../../memory/secrets.ts';
import { factsAbout } from '../find/facts.ts';
import type { MemoryRequest } from '../requests.ts';
import type { Scene } from '../scene.ts';
import { textOf } from '../text/tokenise.ts';
import { trimOpening } from '../words/courtesy.ts';
import { DO_NOT, I_AM, ME } from '../words/fragments.ts';
import { phrase, type Words } from '../words/phrase.ts';
import type { Clause } from './clause.ts';

const REMEMBERING =
  phrase(`(remember|memorise|memorize|keep in mind|bear in mind|for (future reference|the record|next time)
  |(you should|to let you) know|know that|[make a|take] note that|note :|(save|store) (this|that) :
  |(add|save) [this] to [my|your] memory) [this] [:|,] [that]`);
const NOT_FORGETTING = phrase(`(${DO_NOT} forget|fyi) [:|,] [that]`);
const NO_FACT = phrase(`to|${ME}|when|how|what`);

const HABIT = '(usually|normally|always|never|often|generally|typically|mostly|rarely|tend to)';
const FACT = phrase(`(i|we) _ (best|better) (in|at|before|after|when|on)
  |[these days|nowadays|lately|personally|in general|as a rule|${HABIT}] [,] (i|we) {really|also|much|just|do|now|still|generally|usually|actually
    |definitely} ([${DO_NOT} [really]|no longer] (prefer|like|love|enjoy|eat|drink|drive|live)|hate
    |dislike|avoid|can't (stand|eat)|${HABIT})
  |(i'd|i would) (rather|prefer)|prefer
  |(i|we) work (from home|remotely|at|for|as|in|nights|best|part|full|#)|(i|we) moved to
  |${I_AM} [not|no longer|also|now|really] [more of] [a|an] ((free|available|busy) (before|after|in the
    |on ~days)|allergic|intolerant|lactose|gluten|vegetarian|vegan|pescatarian|diabetic|coeliac|celiac
    |teetotal|left - handed|(morning|evening|night) person|night owl|early (bird|riser)|based|from
    |${HABIT}|most _)
  |(my|our) [_] [_] (name|birthday|anniversary|address|postcode|email|number|size|job|age|favourite _
    |favorite _|fave _) [_] (is|are)
  |(my|our) [_] _ is (called|named)|[my|our] [_] _ is (allergic|vegetarian|vegan)|my name's
  |(i|we) have [a|an|#|two|three] (dog|dogs|cat|cats|kids|children|son|daughter|_ allergy)
  |(mornings|afternoons|evenings|weekends|weekdays) (work|suit|are [usually] (best|better|good|bad|easier
    |ideal))`);
const PERSON_FACT =
  phrase(`(my|our) [_] (wife|husband|partner|girlfriend|boyfriend|son|daughter|boss|manager|doctor|gp
  |dentist|vet|teacher|coach|dog|cat|sister|brother|mum|mom|dad|gym|office|school|car) (is|lives|likes
  |loves|hates|prefers|works|doesn't|can't) _`);
const RULE = phrase(`(no|never|${DO_NOT}|avoid) [schedule|book|put|plan|suggest|scheduling|booking] [${ME}
  |any] (meetings|calls|appointments|anything|things|events|plans|early _|late _) [for ${ME}] (before
  |after|in the|on (weekends|~days))`);
const LIKES_IT = phrase(
  `(i|we) [really] (like|love|hate) (it|that|this|{_} (you|your)|~days|weekends|my life)
  |(i|we) (never remember|always forget)`,
);
const SIGHING = phrase('ugh|argh|lol|omg|haha');
const LIKING = phrase("(i|we) [really|much] [don't] (prefer|like|love|hate)");
const LASTING_DAY = phrase('birthday|anniversary|prefer|person|best');

const FORGETTING = phrase(`(forget|unlearn|stop remembering) [about|that|what i (said|told you) [about]
    |everything [you know] about|the (fact|thing|bit) (that|about)]
  |(delete|remove|erase|clear|wipe|drop|reset) [all] [the|my|that|your] (fact|facts|memory|memories
    |preference|preferences) [that|about|of|for]`);
const FROM_MEMORY = phrase('from [your|my] memory|preference');
const DELETING = phrase('delete|remove|erase|drop');
const EVERYTHING = phrase(`${ME}|everything|all|it all`);

const RECALLING =
  phrase(`[tell ${ME}|show ${ME}] (what|how much) [else|all] [do] you (know|remember) [about|of]
  |what (have|did) i (tell|told|ask|asked) you [to remember] [about]
  |what (have you|do you have) (saved|stored|remembered|learned) [about]
  |(what's|what is) in [your|my] memory
  |((show|list|tell) [${ME}]|what are) [all] (my|your) [saved] (memory|memories|facts|preferences)`);

const request = (action: MemoryRequest['action'], words: Words): MemoryRequest => ({
  type: 'memory',
  action,
  text: EVERYTHING.covers(words) ? '' : textOf(words),
});

export const opensMemory = (words: Words): boolean =>
  REMEMBERING.opens(words) && !NO_FACT.opens(REMEMBERING.after(words) ?? []);

/** "Remember I have the dentist tomorrow at 3" is a plan. Facts hold on no one day. */
function isOneOff({ timing, words }: Clause): boolean {
  const dated = timing.ofKind('date', 'fromNow').length > 0 && !timing.says.repeat;
  return dated && (timing.says.time || !LASTING_DAY.occursIn(words));
}

export function readMemoryCommand(clause: Clause, scene: Scene): MemoryRequest | null {
  const { words, plain } = clause;
  const recalled = RECALLING.after(words);
  if (recalled) return request('recall', recalled);

  const deleted = FROM_MEMORY.closes(words) ? DELETING.after(FROM_MEMORY.trimEnd(words)) : null;
  const forgotten = deleted ?? FORGETTING.after(words);
  if (forgotten) {
    // A plain "forget the gym" cancels the gym, unless Memory knows something about it.
    const surely =
      words.length - forgotten.length > 2 || FACT.opens(forgotten) || EVERYTHING.covers(forgotten);
    const known = !isOneOff(clause) && factsAbout(textOf(forgotten), scene.facts).length > 0;
    return surely || known || words[1]?.normal === 'that' ? request('forget', forgotten) : null;
  }

  const mentioned = NOT_FORGETTING.after(words);
  const fact = opensMemory(plain)
    ? REMEMBERING.after(words)
    : mentioned && FACT.opens(mentioned) && mentioned;
  return fact && fact.length > 1 && !isOneOff(clause) ? request('save', trimOpening(fact)) : null;
}

export function readStatedFact(clause: Clause): MemoryRequest | null {
  const { words, timing } = clause;
  if (RULE.opens(words) && !isOneOff(clause)) return request('save', words);
  if (holdsSecret(textOf(words)) && !timing.says.time) return request('save', words);
  const routine = timing.says.time && timing.says.repeat && !LIKING.opens(words);
  const states = FACT.opens(words) || (PERSON_FACT.opens(words) && !timing.says.anything);
  return states && !routine && !isOneOff(clause) && !LIKES_IT.opens(words) && !SIGHING.occursIn(clause.typed)
    ? request('save', words)
    : null;
}
