// The ways in which people ask for a weather check. In these templates § stands for any word of signals.ts.
import type { WeatherWish } from '../../requests.ts';
import { DO_NOT, I_WANT, ME } from '../../words/fragments.ts';
import { phrase, type Phrase } from '../../words/phrase.ts';

export const SIGNAL = '§';

const GLUE = `(it|it's|it'll|is|isn't|not|doesn't|won't|will|shall|would|be|going|gonna|to|there|there's
  |there'll|are|any|a|an|the|chance|risk|sign|possibility|of|for|likely|looks|look|looking|like|i|i'll|ill
  |i'm|we|we'll|need|should|bring|take|pack|wear|expected|due|supposed|meant|set|about|temperature
  |temperature's|temp|temps|temperatures|drops|drop|dips|falls|goes|go|gets|get|getting|turns|rises|climbs
  |stays|feels|too|really|very|super|quite|heavy|might|may|could|starts|start|shows|says|calls|they
  |predict|worried|still|%|#|roads|road|pitch|ground|outside|actually|even|much|lot|bit|little|properly|at all)`;
const TAIL = `{outside|out [there]
  |[is|are|be] (expected|likely|predicted|due|coming|possible|on the way|in the ${SIGNAL})|is ${SIGNAL}
  |(is|looks|turns) bad|overnight|or not|at (the|that) time|heavily|looking}`;
export const NOUN = `(check|checks|alert|alerts|warning|warnings|condition|notification|notifications
  |heads [-] up|watch|thing|one|threshold|limit|reminder|reminders)`;
const SIGNALS = `${SIGNAL} {[${NOUN}] ${SIGNAL}
  |[${NOUN}] (,|or|and|/|for|+|not|instead of|rather than|like|say|meaning|to|with|:) {${GLUE}|or|and|also
    |if|say} ${SIGNAL}}`;
export const ARTICLES =
  '{the|a|an|any|my|that|this|all|both|also|quick|little|full|general|whole|proper|possible|some|chance of|risk of|temperature|temps}';

export const NOTIFY = `((tell|warn|alert|notify|ping|text|message|inform|advise|nudge|update|buzz|remind) ${ME}
  |let ${ME} know|lemme know|lmk|[(give|send) ${ME}] [a] heads [-] up|give ${ME} a (shout|warning)
  |(send|give) ${ME} (a|an) (alert|warning|notification)|shout|holler|flag [it]|warn|notify|inform|intimate
  |${I_WANT} (to (know|be (told|warned|alerted))|(a|an) (warning|alert))
  |(add|set [up]|with) (a|an) (warning|alert))`;
const CHECK = '((check|checking|look [out]|watch [out]|keep an eye [out]|monitor) [for|on|at|up])';
export const REMOVE = `(remove|delete|drop|cancel|stop|scrap|kill|ditch|lose|disable|deactivate|erase|end|pause|mute
  |forget [about]|clear
  |(turn|switch|take) off|get rid of|no more|no need (to|for)
  |[i] (${DO_NOT}|no longer) [need|want|bother [with]|care about]|never mind)`;
export const CHANGE =
  '(change|make|move|switch|update|swap|replace|set|do|run|push|bump|reschedule|edit|adjust)';

export interface Form {
  wording: Phrase;
  action: WeatherWish['action'];
  alwaysAlert?: boolean;
  /** "Tell me the weather" wants a summary, where "check the weather" is about rain. */
  reports?: boolean;
}

const IF = `[but] [only] [${CHECK} [and see|to see]|see|find out] (if|when|whenever|whether|unless|in case
  |in the event|should|provided|as long as)`;
export const IF_FORM: Form = {
  wording: phrase(`${IF} {${GLUE}} ${SIGNALS} ${TAIL}|${SIGNAL} permitting`),
  action: 'add',
  alwaysAlert: false,
};

/** Any words may stand between "if" and a signal that can only be about weather. */
export const LOOSE_IF = phrase(`${IF} [_] [_] [_] [_] [_] [_] ${SIGNALS} ${TAIL}`);
/** Beside a lead, a signal needs no wording at all: "will I need a raincoat? check 20 minutes before". */
export const WITH_LEAD = phrase(`[${CHECK}|see|find out|${NOTIFY}] {${GLUE}|do|am i|how|how's|what's}
  ${SIGNALS} ${TAIL} {there|is|will be|like|?}`);

const TELLING = `(${CHECK}|(telling|warning|sending|tell|warn|send) ${ME} [about|if {${GLUE}}])`;
const WANTING = `(${I_WANT}|with|plus|(can|could) i (get|have)|let ${ME} (have|see|get))`;

/** Where several fit, the longest wins. */
export const FORMS: Form[] = [
  {
    wording: phrase(`${REMOVE} ${TELLING} ${ARTICLES} (${SIGNALS}|temperature) [${NOUN}] [from|on|for]
      |${REMOVE} ${ARTICLES} (${SIGNALS}|temperature) ${NOUN} [from|on|for]
      |(take|turn|switch) ${ARTICLES} ${SIGNALS} [${NOUN}] off|${SIGNAL} ${NOUN} off
      |no ${SIGNAL} ${NOUN}|${REMOVE} (the|that) check|(take|turn|switch) (the|that) check off`),
    action: 'remove',
  },
  {
    wording: phrase(`threshold to|${CHANGE} (the|that|my) (check|threshold
      |(${SIGNAL}|temperature) (${NOUN}|[${NOUN}] (to|for|with) {${GLUE}} ${ARTICLES} ${SIGNALS} [${NOUN}]))`),
    action: 'change',
  },
  IF_FORM,
  {
    wording: phrase(`(${NOTIFY} (about|of|for|on|re)|alert ${ME} to) ${ARTICLES} ${SIGNALS} ${TAIL}`),
    action: 'add',
    alwaysAlert: false,
  },
  {
    wording:
      phrase(`(${NOTIFY}|(send|give|show|get|share|provide|fetch|include|attach|add|put|pop|stick|chuck|whack) [${ME}]|${WANTING})
      ${ARTICLES} ${SIGNALS} ${TAIL}`),
    action: 'add',
    alwaysAlert: true,
    reports: true,
  },
  { wording: phrase(`${CHECK} ${ARTICLES} ${SIGNALS} ${TAIL}`), action: 'add', alwaysAlert: true },
  {
    wording:
      phrase(`[add|attach|include|set [up]|put|pop|stick|chuck|whack|do|run|(send|give|get) [${ME}]|${WANTING}]
      ${ARTICLES} ${SIGNALS} [-] ${NOUN} [[for|at] ${SIGNAL}]`),
    action: 'add',
  },
];

/**
 * A message of weather words alone corrects or adds to the last check: "sorry, snow not rain", "make it
 * below 3".
 */
export const FOLLOW_UP = phrase(
  `{${CHANGE}|it|that|this|to|for|the|just|only|no|,|also|and|add|what about|${GLUE}} ${SIGNALS} [${NOUN}]`,
);
/** "The rain alert is no use, remove it": the two halves may stand far apart. */
export const THE_CHECK = phrase(`(the|that|this|my|those) ${SIGNALS} ${NOUN}`);
export const UNWANTED = phrase(`[please|so|just|you can|can you] (${REMOVE} (it|that|them)
    |(turn|switch|take) (it|that|them) off)
  |([is|are] (not|no longer)|isn't|aren't) (required|needed|necessary|wanted) [any more|anymore]
  |(can|should) (go|be (removed|deleted|cancelled|stopped))`);
export const BARE_REMOVAL = phrase(`${REMOVE} ${ARTICLES} ${SIGNAL}`);

/** "Forecast before the dentist" needs no verb. */
export const BARE_CHECK = phrase(`${SIGNAL} before`);
