// Reads greetings, thanks and the other things that people say and that ask for nothing.
import type { SmallTalk } from '../../schemas/model.ts';
import { GREETING, THANKS } from '../words/courtesy.ts';
import { DO_NOT, I_AM, ME, WEEKDAY } from '../words/fragments.ts';
import { phrase, type Phrase } from '../words/phrase.ts';
import type { Clause } from './clause.ts';

export const NEVER_MIND = `(never mind|nevermind|nvm|nm|forget [about] (it|that)
  |(leave|keep) (it|that|them) [alone|be|as [it] is]|${DO_NOT} (bother|worry) [about it]
  |(it|that) doesn't matter|doesn't matter|no need|[i|i've] changed my mind|not (now|any more|anymore))`;

/** Each is said whole, or opens the clause when it ends in a word that only small talk has. */
const WHOLE: [SmallTalk, Phrase][] = [
  ['dropped', phrase(`${NEVER_MIND}|don't`)],
  [
    'help',
    phrase(`help [${ME}]|i need [some] help|options|commands|menu|examples|${I_AM} (lost|confused|stuck)`),
  ],
  ['greeting', phrase(`morning|afternoon|evening|what's up|sup|(are you|you|anyone) there`)],
  ['goodbye', phrase('night|later|laters|night night|peace')],
  [
    'acknowledged',
    phrase(`[that's|sounds|looks|all|very] (good|great|cool|perfect|nice|awesome|fine|right|lovely
    |brilliant|excellent|sweet|correct|amazing) [one|job|stuff]
  |got it|gotcha|noted|understood|done|will do|no|k|no (problem|worries)`),
  ],
];
const OPENING: [SmallTalk, Phrase][] = [
  [
    'help',
    phrase(`what [else|all] can you (do|help)|what (can|should|do) i (say|ask|type)
  |what are you (for|able|capable)
  |how (does (this|it) [app] work|do (you work|i use|i (add|set|create|make|schedule|cancel|delete|invite
    |move))|can you help)`),
  ],
  [
    'identity',
    phrase(`(who|what) are you|(what's|what is) your name|who (made|built|created) you
  |who am i (talking|speaking)|are you [a|an] (bot|robot|human|real|ai|person|machine)`),
  ],
  ['greeting', phrase("how (are|r) (you|things)|how's it going|how have you been|nice to meet you")],
  [
    'goodbye',
    phrase(`bye|goodbye|good night|goodnight|gn|cya|ttyl|gtg|brb|[i'll] [be] back (in|soon|later)
  |(see|catch) you|(talk|speak|chat) (to you|soon|later)
  |(that's|that is|that'll be) (all|everything|it for)
  |have a (good|nice|great|lovely) (day|night|evening|weekend|week|one|${WEEKDAY})`),
  ],
  [
    'thanks',
    phrase(`i appreciate
  |(you're|you are|you've been) [a|an|the|so] (best|great|star|lifesaver|amazing|awesome|helpful)`),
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

const FORBIDDING = phrase(`([i|we] ${DO_NOT} [(want|need) [you] to]|no need to|never
  |[i|we] didn't (say|ask you|want|mean) [to]) [actually|ever] (cancel|delete|remove|move|change
  |reschedule|skip|touch|add|book|schedule|create|set|put|invite|clear|rename|save|stop|make (a|an|any))`);

/** "Don't cancel the dentist" asks for nothing to be done. */
export const forbids = ({ plain }: Clause): boolean => FORBIDDING.opens(plain);
