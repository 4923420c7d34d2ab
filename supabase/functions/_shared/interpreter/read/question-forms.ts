// The ways in which people ask about their schedule.
import type { QuestionRequest } from '../requests.ts';
import { trimOpening } from '../words/courtesy.ts';
import { CALENDAR, I_AM, I_HAVE, ME, SCHEDULE_NOUN } from '../words/fragments.ts';
import { phrase, type Phrase, type Words } from '../words/phrase.ts';
import { opensEvent } from './openings.ts';

const WH = "(what|what's|what've|what're|when|when's|where|where's|who|who's|which|how|how's|why)";
const INVERSION = `((do|have|should|shall|am|would|don't|haven't) (i|we|you)|will (i|we|it|there|my|the)
  |do (the|my) _ have|is|isn't|are|aren't|was|were|does|did|has)`;
const TELLING = `((tell|show|give|read|send|list|inform|update) [to] ${ME} [out|back]|let ${ME} (know|see)|show
  |list [out|off]|display|view|read [out]|(pull|bring|open|look) up|pull|open|search|find [out]
  |look (for|at)|[double] check|see|know|retrieve|confirm|verify|review|summarise|summarize
  |go (over|through)|(run|walk|take) ${ME} through|get ${ME} (my|the)|do you (know|remember)|any idea
  |i (forgot|forget|wonder|(can't|don't) [for the life of me] (remember|recall)))`;

const FINISHING_WORK = '(i|we) [be] ((get|knock|clock) (off|out)|done|finished)';
const DIRECT = phrase(`${WH}|${INVERSION}|[got] (any|anything)`);
export const EMBEDDED =
  phrase(`${TELLING} [[my|the] ${CALENDAR}] [(and|to) (see|tell ${ME})] (${WH}|if|whether)
  |remind ${ME} [again] (what|what's|when|when's|where|where's|who|who's|how)`);
/** These make a question of a clause wherever they stand in it. */
const BURIED = phrase(`(is|are) there (a|an|any|anything|some|~s|_ ~s)|(if|whether) there (is|are)|do i have
  |to see that|(on|at) what (day|time|date)|availability|(is|are|rooms) available
  |(open|free|vacant) [_] (rooms|slots)`);

/** Without its date, "Friday is pay day" would open as a question does. */
const DAY_IS = phrase('is|are|was|were|has');
const LABEL = phrase(`${WH} :`);
const DAY_THEN_QUESTION = phrase('(is|are|was|were) (there|anything)');

export function isQuestion({ words, plain }: { words: Words; plain: Words }): boolean {
  const opens = (some: Words) => DIRECT.opens(some) || EMBEDDED.opens(some);
  if (LABEL.opens(words)) return false;
  return (
    opens(trimOpening(words)) || (opens(plain) && (!DAY_IS.opens(plain) || DAY_THEN_QUESTION.opens(plain)))
  );
}

export const holdsQuestion = (words: Words): boolean => BURIED.occursIn(words) && !opensEvent(words);

/** Most of these also begin titles: "see Kim", "check the oven". */
export const SHOWING = phrase(TELLING);
export const SURELY_SHOWING = phrase(
  `(tell|show) ${ME} (my|the|all|about)|(find|look up|search for) (my|the)`,
);
export const HEADING =
  phrase(`[i (want|need)|give ${ME}|hit ${ME} with] [all [of]] [my|the] {upcoming|future|daily|weekly|pending|remaining}
  (${CALENDAR}|events|reminders|plans|meetings|appointments|tasks|alarms|lineup|line - up|rundown|lowdown)
  |upcoming|coming up|[my|the] next|up next`);

export const MY_WEEK = phrase(
  `[hit me with] my (day|week|weekend|month|[weekly|daily] plan)|weekend (plans|${CALENDAR})`,
);
export const AM_I_FREE = phrase('free|busy|available');
export const ABOUT_SCHEDULE = phrase(SCHEDULE_NOUN);
export const ABOUT_EVERYTHING =
  phrase(`(what|what's|what is|what else is) (on|next|up next|happening|going on|coming [up]|planned
    |scheduled|booked|left|due|there|lined up|in store|first|after|the plan)
  |what [else] (do|did|have|am|are|will) (i|we)|what (${I_HAVE}|${I_AM})|what've|anything|everything
  |something (on|planned)|((am|are|will) (i|we) [be]|${I_AM}) (free|busy|available|booked|around)|how busy
  |(look|looks|looking) like|how's my|(where|who) (am|do) i`);
export const ABOUT_ONE =
  phrase(`(when|when's|what time|what day|what date|where|where's) [is|are|was|does|do] (my|our
    |the next)
  |(when|what time|what day) [and where] (is|do i|am i|are we|does the)|when's|(do|did) (i|we) have
  |have (i|we) got|how long (until|before)`);
export const WHETHER_ON_DAY = phrase("(is|are) (there|my|our|~'s)|any|(am i|are we) ~ing");
export const ABOUT_THE_WORLD =
  phrase(`how (to|do|does|can|would|should|is it)|why|did i ever|what if|who even|what can i
  |should (i|we) (cancel|move|skip|go|do|get|try)|(do|did|would|are|were|have) you|your|yourself
  |the process|time is it in`);
export const HOW_IT_LOOKS = phrase("(how|how's) [does|is] [my|the] [_] (look|looking|looks)");

export const FOCUSES: [QuestionRequest['focus'], Phrase][] = [
  [
    'weather',
    phrase(
      'weather|forecast|(it|to) (rain|snow)|raining|snowing|umbrella|a (jacket|coat)|it be (cold|hot|dry|wet|warm|sunny)',
    ),
  ],
  [
    'countdown',
    phrase(`how (soon|far)|how (long|much (time|longer)|many (days|hours|weeks|minutes|sleeps))
      {is|it|left|do|i|have|there} (until|before|to)`),
  ],
  [
    'length',
    phrase(`how long|(does|do|will) {_} (end|finish)|${FINISHING_WORK}|(when|time) (is|will) _ [be] over`),
  ],
  ['count', phrase('how many')],
  [
    'availability',
    phrase(`(i|we|be|i'm|calendar|schedule) (free|busy|available|booked|around)
  |(free|clear|open|busy|available) {_} ?`),
  ],
  ['where', phrase("where|where's|location|address")],
  ['who', phrase("who|who's|accepted|replied|responded")],
];
export const ONE_OCCURRENCE = phrase(
  "when|when's|(what|which) (time|day|date)|where|where's|who|who's|how (long|soon|much)",
);
export const LATEST = phrase('when (was|did)|(my|the) (last|previous)');
export const FIRST = phrase('(my|the) (first|earliest)|first (thing|up)');
export const AFTER_THAT = phrase(
  "[what's|what is|what comes|what about] [the one|next] after (that|this|it) [one]|then what",
);
export const RIGHT_NOW = phrase(`((what's|what is) (on|happening)|what (am i|should i be) doing|anything on)
  ([right] now|at the moment)`);

/** Words of a question that the time grammar would take for the start or end of a period. */
export const NO_BOUND = phrase('up to|start|starts|begin|begins|end|ends|finish|finishes');
export const FROM = phrase('from');
export const OPEN_ENDED = phrase(
  'from {_} (to|until|through|-|on|onward|onwards)|(hour|hours|minutes|day|days|week|weeks) from',
);

/** The wording of a question, as against the name of what it asks about. */
export const QUESTION_WORDS =
  phrase(`${TELLING}|${WH}|${FINISHING_WORK}|remind ${ME}|if|whether|do|does|did|have|has|had|am|is|isn't|are|was|were
  |will|be|been|got|there|there's|their|it's|i|we|you|me|us|time|time's|times|hour|day|days|date|dates|long
  |soon|far|many|much|more|until|before|left|else|going [on|to]|happening|happen|happens|taking place
  |coming|lined up|in store|due|doing|look|looks|looking|like|shaping|free|busy|available|clear|around
  |again|still|already|yet|currently|exactly|supposed to|meant to|want|need [to]|have to|starting|fall
  |falls|take place|details|detail|info|information|list|summary|overview|rundown|lowdown|lineup|line - up|hit ${ME}|future|ahead|true|exists
  |include|includes|marked|save|saved|listed|put|add|schedule|schedules|say|says|first|earliest|earlier
  |rest|name|location|address|attending|invited|accepted|weather|forecast|rain|raining|snowing|an umbrella|a (jacket|coat)
  |meet|program|programme|activities|commitments|engagements|bookings|cancel|cancelled|move|moved|should
  |expect|any|?`);
