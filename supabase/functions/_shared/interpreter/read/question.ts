// Reads a question about the schedule.
import { LIMITS } from '../../schemas/limits.ts';
import { matchName } from '../find/names.ts';
import type { QuestionRequest } from '../requests.ts';
import type { Scene } from '../scene.ts';
import { CALENDAR, I_AM, I_HAVE, ME, SCHEDULE_NOUN } from '../words/fragments.ts';
import { outside, phrase, within, without, type Phrase, type Words } from '../words/phrase.ts';
import { Timing } from '../words/timing.ts';
import { wordsBesides, type Clause } from './clause.ts';
import { readReference } from './reference.ts';
import { tidyTitle, titleText } from './title.ts';

const WH = "(what|what's|what've|what're|when|when's|where|where's|who|who's|which|how|how's|why)";
const INVERSION = `((do|have|should|shall|am|would|don't|haven't) (i|we|you)|will (i|we|it|there|my|the)
  |is|isn't|are|aren't|was|were|does|did|has)`;
const TELLING = `((tell|show|give|read|send|get|list|inform|update) [to] ${ME}|let ${ME} (know|see)|show|list [out|off]
  |display|view|read [out]|(pull|bring|open|look) up|pull|open|search|find [out]|look (for|at)|[double] check|see|know
  |retrieve|confirm|verify|review|summarise|summarize|go (over|through)|(run|walk|take) ${ME} through
  |do you (know|remember)|any idea|i (forgot|forget|wonder|can't remember))`;

const DIRECT = phrase(`${WH}|${INVERSION}|[got] (any|anything)`);
const EMBEDDED = phrase(`${TELLING} [[my|the] ${CALENDAR}] [(and|to) (see|tell ${ME})] (${WH}|if|whether)
  |remind ${ME} [again] (what|what's|when|when's|where|where's|who|who's|how)`);
const ASKING_TO_SEE = phrase(TELLING);
const HEADING = phrase(`[i (want|need)] [all [of]] [my|the] {upcoming|future|daily|weekly|pending|remaining}
  (${CALENDAR}|events|reminders|plans|meetings|appointments|tasks|alarms)|upcoming|coming up|[my|the] next|up next`);

const WHOLE_SCHEDULE = phrase(`(what|what's|what is|what else is) (on|next|up next|happening|going on|coming [up]|planned
  |scheduled|booked|left|due|there|lined up|in store|first|after|the plan)|what [else] (do|did|have|am|are|will) (i|we)
  |what (${I_HAVE}|${I_AM})|what've|anything|everything|something [on|planned]|((am|are|will) (i|we) [be]|${I_AM}) (free|busy|available|booked|around)
  |how busy|(look|looks|looking) like|how's (my|the)|(where|who) (am|do) i`);
const ABOUT_SCHEDULE = phrase(SCHEDULE_NOUN);
const ABOUT_ONE = phrase(`(when|when's|what time|what day|what date|where|where's) [is|are|was|does|do] (my|our|the next)
  |(when|what time|what day) (is|do i|am i|are we|does the)|when's|(do|did) (i|we) have|have (i|we) got|how long (until|before)`);
const HOW_TO = phrase('how (to|do|does|can|would|should|is it)|why|(do|did|would) you (think|like|feel|want)|did i ever|you');
const HOW_IT_LOOKS = phrase('look|looking|looks');

const FOCUSES: [QuestionRequest['focus'], Phrase][] = [
  ['weather', phrase('weather|forecast|(it|to) (rain|snow)|raining|snowing|umbrella|it be (cold|hot|dry|wet|warm|sunny)')],
  ['countdown', phrase('how (long|soon|much (time|longer)|many (days|hours|weeks|minutes|sleeps)) {is|it|left|do|i|have|there} (until|before|to)|how (soon|far)')],
  ['length', phrase('how long|(end|ends|finish|finishes|over) ?')],
  ['count', phrase('how many')],
  ['availability', phrase('(i|we|be|i\'m|calendar|schedule) (free|busy|available|booked|around)|(free|clear|open) ?')],
  ['where', phrase("where|where's|location|address")],
  ['who', phrase("who|who's|accepted|replied|responded")],
];
const ENDING = phrase('end|ends|finish|finishes');
const ONE_OCCURRENCE = phrase("when|when's|(what|which) (time|day|date)|where|where's|who|who's|how (long|soon|much)");
const LATEST = phrase('when (was|did)|(my|the) (last|previous)');
const FIRST = phrase('(my|the) (first|earliest)|first (thing|up)');

/** The wording of a question, as against the name of what it asks about. */
const QUESTION_WORDS = phrase(`${TELLING}|${WH}|remind ${ME}|if|whether|do|does|did|have|has|had|am|is|isn't|are|was|were|will|be
  |been|got|there|there's|it's|i|we|you|me|us|time|times|day|days|date|dates|long|soon|far|many|much|more|until|before|left|else
  |going on|happening|happen|happens|taking place|coming|lined up|in store|up to|due|doing|look|looks|looking|like|shaping
  |free|busy|available|clear|around|again|still|already|yet|currently|exactly|supposed to|meant to|need to|have to|start|starts
  |starting|begin|begins|end|ends|finish|finishes|fall|falls|take place|details|detail|info|information|list|summary|overview
  |rundown|future|ahead|true|exists|include|includes|marked|saved|listed|put|add|schedule|say|says|first|earliest|rest
  |name|location|address|attending|invited|accepted|weather|forecast|rain|raining|snowing|need an umbrella|?`);

const SLOT_SEEKING = phrase(`(when|what time|what day) (should|can|could|shall) (i|we)|when (am i|are we|${I_AM}) [next] (free|available)
  |when do (i|we) have [a|an|any|some] (time|room|free|spare|gap|opening|break)
  |(find|suggest|pick|recommend|propose|look for) [${ME}] [a|an|some|the] {good|best|free|open|spare} (time|times|slot|slots|gap|window|opening|spot)
  |(what's|when's|(what|when) (is|would be)) (a|the|my) {good|best|better|next|free} (time|slot|day|gap|opening) [to|for]
  |(any|do (i|we) have [a|an|any]) ((free|spare|open) (time|slot|slots)|gap|gaps|opening|openings|block [of time])`);
const FINDING = phrase(`find [${ME}]|when do (i|we) have`);
const SLOT_PADDING = phrase('fit [in]|squeeze [in]|schedule|book|plan|do|have|go (for|to)|free|spare|for|to|in|?');
const DEFAULT_SLOT_MIN = 60;

function readSlotRequest({ words }: Clause): QuestionRequest | null {
  const seeking = SLOT_SEEKING.find(words);
  const sought = seeking ? without(ASKING_TO_SEE.trimStart(words), within(words, [seeking])) : FINDING.after(words);
  if (!sought) return null;
  const rest = phrase('free|spare').cut(sought);
  const [length] = new Timing(rest, { firm: ({ kind }) => kind === 'length' }).ofKind('length');
  if (!seeking && length?.from !== 0) return null;
  const timing = new Timing(outside(rest, length ? [length] : []));
  const name = titleText(tidyTitle(SLOT_PADDING.trim(timing.rest), rest, false));
  const freeSlotMin = Math.min(Math.max(Math.round(length?.amount ?? DEFAULT_SLOT_MIN), 1), LIMITS.durationMin);
  return { type: 'question', ref: { name, when: timing.when }, freeSlotMin };
}

export const isQuestion = (plain: Words): boolean => DIRECT.opens(plain) || EMBEDDED.opens(plain);

export function readQuestion(clause: Clause, scene: Scene): QuestionRequest | null {
  const { plain, typed, timing, questionMark } = clause;
  const asks = isQuestion(plain) || isQuestion(clause.words);
  const toSee = ASKING_TO_SEE.opens(plain);
  const heading = HEADING.opens(plain) && !timing.says.repeat && (plain[0]?.normal !== 'schedule' || plain.length === 1);
  if (!asks && !toSee && !heading && (!questionMark || clause.polite)) return null;
  const slots = asks || toSee ? readSlotRequest(clause) : null;
  if (slots) return slots;

  const { ref } = readReference(wordsBesides(clause, within(plain, QUESTION_WORDS.findAll(plain))), scene);
  const focus = ENDING.closes(plain) ? 'length' : FOCUSES.find(([, wording]) => wording.occursIn(typed))?.[0];
  const match = ref.name ? matchName(ref, scene.items) : null;
  const onSchedule = ABOUT_SCHEDULE.occursIn(plain);
  const general = WHOLE_SCHEDULE.occursIn(clause.words);
  const pointed = !ref.name && Boolean(ref.when ?? ref.next ?? (focus || ref.points));
  if (HOW_TO.occursIn(EMBEDDED.after(plain) ? plain.slice(2) : plain) && !HOW_IT_LOOKS.occursIn(plain)) return null;

  const fits = asks
    ? onSchedule || general || pointed || match?.sure || ABOUT_ONE.occursIn(clause.words) || (ref.when && phrase('(is|are) there|any').opens(plain))
    : toSee
      ? (onSchedule && !(timing.says.time && ref.name)) || (!timing.says.time && (pointed || match?.sure))
      : (heading && (!timing.says.time || !ref.name)) || (!timing.says.time && (pointed || match?.sure));
  if (!fits) return null;

  const single = !ref.many && (ONE_OCCURRENCE.occursIn(plain) || match !== null) && !ref.when;
  const wants = LATEST.occursIn(plain) && !ref.when ? 'latest' : single || FIRST.occursIn(plain) ? 'first' : undefined;
  const about = phrase('with|about|regarding|called|named|for _ ~ing').occursIn(plain);
  return { type: 'question', ref, focus, wants, general: (general || phrase(CALENDAR).closes(plain) && !ref.name) && !about };
}
