// Decides which "and"s, commas and full stops begin another request, and which stand inside one.
import { namesItem } from '../find/names.ts';
import type { Scene } from '../scene.ts';
import { textOf, type Token } from '../text/tokenise.ts';
import type { Slot, SpanKind } from '../when/index.ts';
import { ASKING, CORRECTION, NEEDING, trimCourtesy, UPDATING } from '../words/courtesy.ts';
import { DO_NOT, I_AM, I_WILL, SCHEDULE_NOUN } from '../words/fragments.ts';
import { phrase, type Words } from '../words/phrase.ts';
import { DAY_KINDS, Timing } from '../words/timing.ts';
import { withoutMarks } from '../words/words.ts';
import { NUMBERED } from './audit.ts';
import { clauseOf, type Clause } from './clause.ts';
import { PADDING } from './details.ts';
import { splitInvite } from './invite.ts';
import { ANOTHER } from './join-plans.ts';
import { opensMemory } from './memory.ts';
import { opensEvent, opensReminder, readOpening } from './openings.ts';
import { isQuestion } from './question-forms.ts';
import { readScope } from './reference.ts';
import { readRemove } from './remove.ts';
import { splitSegments, type Segment } from './segments.ts';
import { asClock } from './sides.ts';
import { isSpeech } from './stories.ts';
import { NEVER_MIND } from './talk.ts';
import { PLAN_STATEMENT } from './title.ts';

export const EDITING =
  phrase(`cancel|delete|remove|erase|skip|clear|stop|get rid of|move|reschedule|change|push|postpone
  |shift|bump|rename|(call|make) (it|that)|snooze|restore|no more|forget
  |(take|knock|cross) (it|them|that [_] [_]) (off|out)|(scrap|bin|ditch|axe|kill) (it|them|that|those)|end it`);
const SHOWING = phrase('show|list|tell me|let me');
const KEEPING = phrase(`keep|leave|${DO_NOT}`);
const CLEARING = phrase('everything|all|clear');
const SENTENCE =
  phrase(`{and|but|so|also|then|now|,} (${NEEDING}|i|i'm|i've|i'll|i'd|we|we're|we've|we'll|it|it's
    |it'll|he|he's|she|she's|they|they're|you|that's|that (is|was|will|goes|lasts)|there's|(my|our
    |the) _ [_] [_] (is|are|was|has|will)|last (time|year) (i|we|it)|can't|already|${DO_NOT}|no need|should be|${NEVER_MIND}) _
  |[so|very|super|really] (excited|nervous|important|urgent)|finally|wish me luck|fingers crossed|yay
  |woohoo|ugh|as usual|{,} ((missed|forgot|keep (missing|forgetting)) (it|them)|[_] (nearly|almost) _ (me|it|them|us))`);
const ASKS_OUTRIGHT = phrase(`{and|also|then|plus} (${ASKING}|also)`);
const CORRECTING = phrase(`{no|oh|,} ${CORRECTION}`);
const CARRIES_ON = phrase('with|at|in|on|for|to|from|about|only|just|except|not|instead');
const LIMITING = phrase('except|unless|not|only|if|apart');
const JUST_A_LIMIT = phrase(`{${I_AM}|${I_WILL} be|it|it's|there's|they're}`);
const ENDS_IN_HOUR = phrase('_ {_} #');
const RELATIVE = phrase('(which|who) (is|are|will|i|we|runs|meets|starts|comes|takes|happens|lasts)');
const ADJUNCT = phrase('at|in|with');
const ABOUT_SCHEDULE = phrase(SCHEDULE_NOUN);
const TO = phrase('to');
const HAS_PLAN = phrase(PLAN_STATEMENT);
const WITH = phrase('with');
const HALF_OF_DAY = phrase('[am|pm]');
const JUST_UPDATE = phrase(UPDATING);
const EXCUSE = phrase(`${I_AM}|(i|we) (can't|won't|${DO_NOT})|that's`);

/** A title runs on over at most this many "and"s and commas to reach its date. */
const LONGEST_REACH = 4;
/** Past this many segments a clause is a list or a story, and its opening has said what it is. */
const LONGEST_CLAUSE = 12;

/** What a stretch of the message holds, as far as splitting cares. */
interface Shape extends Segment {
  plain: Words;
  empty: boolean;
  hasTime: boolean;
  hasDay: boolean;
  repeats: boolean;
  opensWithLead: boolean;
  /** "No class in August", "first one on 2 February". */
  limits: boolean;
  /** It ends on its date or time, so nothing more of its title can follow. */
  closed: boolean;
}

function shapeOf(segments: Segment[], kinds: Map<Token | undefined, SpanKind>): Shape {
  const typed = segments.flatMap((segment) => segment.words);
  const words = trimCourtesy(typed);
  const has = (wanted: SpanKind[]) => words.some((word) => wanted.some((kind) => kinds.get(word) === kind));
  return {
    link: segments[0]?.link ?? 'stop',
    words: typed,
    plain: trimCourtesy(words.filter((word) => !kinds.has(word))),
    empty: withoutMarks(words).length === 0,
    hasTime: has(['time', 'fromNow']),
    hasDay: has(DAY_KINDS),
    opensWithLead: kinds.get(words[0]) === 'lead',
    repeats: has(['repeat']),
    limits: has(['exclusion', 'bound']),
    closed: kinds.has(words.at(-1)),
  };
}

function hasSubject({ plain }: Shape): boolean {
  const subject = readScope(readOpening(plain, false)?.subject ?? plain).rest;
  return withoutMarks(PADDING.cut(subject.slice(0, ADJUNCT.find(subject)?.from))).length > 0;
}

/** In "remind me to call the bank and cancel my card", cancelling is part of the task. */
function beginsCommand(open: Shape, next: Shape, scene: Scene): boolean {
  const { plain } = next;
  // "20 minutes before the dentist remind me to…"
  if (opensReminder(plain) || opensMemory(plain)) return !open.opensWithLead;
  const inTask = opensReminder(open.plain) && !ASKS_OUTRIGHT.opens(next.words);
  if (inTask && !hasSubject(open)) return false;
  const invite = splitInvite(plain, scene);
  if (invite) return !inTask || (invite.known && open.closed);
  if (RELATIVE.opens(plain)) return false;
  // "When and where is…" is one question.
  if (isQuestion(next) || SHOWING.opens(plain)) return inTask ? open.closed : open.words.length > 1;
  if (!EDITING.opens(plain) && !opensEvent(plain)) {
    const mayRemove = !inTask && !EDITING.opens(open.plain) && namesItem(textOf(plain), scene.items);
    return mayRemove && readRemove(clauseOf(next.words, next.link), scene) !== null;
  }
  if (!inTask || (open.hasTime && (next.hasTime || next.hasDay))) return true;
  const onSchedule = ABOUT_SCHEDULE.occursIn(plain) || namesItem(textOf(plain.slice(1)), scene.items);
  return open.closed && (onSchedule || next.link === 'pause');
}

/** Two plans each have a subject, and each a time or each a day. */
function beginsPlan(open: Shape, next: Shape): boolean {
  const twoTimes = open.hasTime && next.hasTime;
  const twoDays =
    open.hasDay && next.hasDay && (!opensReminder(open.plain) || open.closed || TO.opens(next.plain));
  return (
    (twoTimes || twoDays) &&
    (hasSubject(open) || opensReminder(open.plain)) &&
    (hasSubject(next) || (twoTimes && ANOTHER.covers(next.plain))) &&
    !LIMITING.opens(next.plain)
  );
}

/** After "cancel gym tomorrow," comes a further item, a further change or a reason. */
function beginsAside(open: Shape, next: Shape, scene: Scene): boolean {
  if (!EDITING.opens(open.plain) && !isQuestion(open)) return false;
  if (KEEPING.opens(next.plain)) return !CLEARING.occursIn(open.plain);
  if (namesItem(textOf(TO.split(next.plain)[0] ?? []), scene.items)) {
    return TO.occursIn(open.words) && TO.occursIn(next.words);
  }
  const isGuest = WITH.occursIn(open.plain) && !open.closed && next.plain.length === 1;
  return next.link === 'pause' && !isGuest && !CARRIES_ON.opens(next.plain) && hasSubject(next);
}

/** "It's me again, gym tomorrow at 7", "no tennis on Saturday, the courts are closed". */
function partsFromSpeech(open: Shape, next: Shape): boolean {
  const isTimed = ({ hasTime, hasDay, limits }: Shape) => hasTime || hasDay || limits;
  if (next.link !== 'pause' || isTimed(open) === isTimed(next) || CARRIES_ON.opens(next.plain)) return false;
  if (isTimed(open)) {
    return open.closed && hasSubject(open) && isSpeech(next.plain) && !LIMITING.opens(next.plain);
  }
  return (
    isSpeech(open.plain) &&
    (hasSubject(next) || isSpeech(next.plain)) &&
    !readOpening(open.plain, false) &&
    !HAS_PLAN.opens(open.plain) &&
    !WITH.occursIn(open.plain)
  );
}

/** "PM, I'm on nights": the hour is for the last item, and the rest says why. */
const correctsHour = (open: Shape, { plain }: Shape): boolean =>
  HALF_OF_DAY.covers(open.plain) && !open.hasDay && EXCUSE.opens(plain) && !HAS_PLAN.opens(plain);

function beginsClause(
  open: Shape,
  next: Shape,
  reach: () => Shape,
  answering: boolean,
  scene: Scene,
): boolean {
  if (open.empty || (open.repeats && next.limits && JUST_A_LIMIT.covers(next.plain))) return false;
  if (JUST_UPDATE.covers(trimCourtesy(next.words))) return false;
  if (next.link !== 'pause' && next.link !== 'and') return true;
  if (CORRECTING.opens(next.words)) return open.closed;
  if (scene.focus && correctsHour(open, next)) return true;
  // "Tomorrow, cancel the gym" and "from now on, …" are one request.
  if (next.empty || (readScope(open.plain).rest.length === 0 && !answering)) return false;
  if (opensMemory(open.plain)) {
    return opensReminder(next.plain) || opensMemory(next.plain) || ASKS_OUTRIGHT.opens(next.words);
  }
  return (
    beginsCommand(open, next, scene) ||
    (SENTENCE.opens(next.words) && (answering || hasSubject(open))) ||
    beginsPlan(open, open.closed ? reach() : next) ||
    beginsAside(open, next, scene) ||
    partsFromSpeech(open, next)
  );
}

/** Read as one request, a second day and time look like part of the first one's title. Here they count. */
function mapSpanKinds(timing: Timing, segments: Segment[]): Map<Token | undefined, SpanKind> {
  const { words, spans, latent } = timing;
  const first = segments[0]?.words ?? [];
  const inFirst = spans.some(({ from }) => from < first.length) ? first.length : -1;
  const later = latent.filter(({ kind, from }) => from > inFirst && (kind === 'time' || kind === 'date'));
  const timed = later.filter((span) =>
    later.some(({ kind, from, to }) => kind === 'time' && (span.to === from || span.to === to)),
  );
  return new Map(
    [...spans, ...timed].flatMap(({ from, to, kind }) => words.slice(from, to).map((word) => [word, kind])),
  );
}

/** In a list of plans, "standup 9:30, client call 11, yoga 6pm", a bare number is a time like the others. */
function withListedHours(timing: Timing, expect?: Slot): Timing {
  if (timing.ofKind('time').length < 2) return timing;
  const hours = splitSegments(timing).flatMap(({ words }) => {
    const item = trimCourtesy(words);
    return ENDS_IN_HOUR.covers(item) &&
      !NUMBERED.closes(item) &&
      item.every((word) => timing.rest.includes(word))
      ? item.slice(-1)
      : [];
  });
  const spelledOut = timing.words.flatMap((word) => (hours.includes(word) ? asClock([word]) : [word]));
  return hours.length > 0 ? new Timing(spelledOut, { expect }) : timing;
}

export function splitClauses(words: Words, scene: Scene, expect?: Slot): Clause[] {
  const timing = withListedHours(new Timing(words, { expect }), expect);
  const segments = splitSegments(timing);
  const kinds = mapSpanKinds(timing, segments);
  const shapes = segments.length > 1 ? segments.map((segment) => shapeOf([segment], kinds)) : [];

  const groups = [segments.slice(0, 1)];
  shapes.forEach((next, index) => {
    const group = groups.at(-1) ?? [];
    if (index === 0) return;
    const open = shapeOf(group.slice(0, LONGEST_CLAUSE), kinds);
    // "…and dinner with Sam and Jo on Friday"
    const reach = () => {
      const ahead = shapes.slice(index, index + LONGEST_REACH);
      return shapeOf(
        ahead.slice(
          0,
          Math.max(
            ahead.findIndex(({ hasTime, hasDay }) => hasTime || hasDay),
            0,
          ) + 1,
        ),
        kinds,
      );
    };
    if (beginsClause(open, next, reach, expect !== undefined, scene)) groups.push([next]);
    else group.push(next);
  });
  return groups.map((group, index) =>
    clauseOf(
      group.flatMap((segment) => segment.words),
      group[0]?.link ?? 'stop',
      index === 0 ? expect : undefined,
    ),
  );
}
