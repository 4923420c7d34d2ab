// Decides which "and"s, commas and full stops begin another request, and which stand inside one.
import { namesItem } from '../find/names.ts';
import type { Scene } from '../scene.ts';
import type { Slot, SpanKind } from '../when/index.ts';
import { textOf, type Token } from '../text/tokenise.ts';
import { ASKING, CORRECTION, trimCourtesy } from '../words/courtesy.ts';
import { DO_NOT, SCHEDULE_NOUN } from '../words/fragments.ts';
import { phrase, type Words } from '../words/phrase.ts';
import { DAY_KINDS, Timing } from '../words/timing.ts';
import { withoutMarks } from '../words/words.ts';
import { clauseOf, type Clause } from './clause.ts';
import { readDetails } from './details.ts';
import { splitInvite } from './invite.ts';
import { opensMemory } from './memory.ts';
import { opensEvent, opensReminder, readOpening } from './openings.ts';
import { isQuestion } from './question.ts';
import { readScope } from './reference.ts';
import { segmentsOf, type Segment } from './segments.ts';
import { NEVER_MIND } from './talk.ts';

const EDITING = phrase(`cancel|delete|remove|erase|skip|clear|stop|get rid of|move|reschedule|change|push|postpone|shift|bump
  |rename|(call|make) (it|that)|snooze|restore|no more|forget`);
const SHOWING = phrase('show|list|tell me|let me');
const KEEPING = phrase(`keep|leave|${DO_NOT}`);
const SENTENCE = phrase(`i|i'm|i've|i'll|i'd|we|we're|we've|we'll|it|it's|it'll|he|he's|she|she's|they|they're|you|that's
  |that (is|was|will|goes|lasts)|there's|(my|our|the) _ [_] [_] (is|are|was|has|will)|can't|already|${DO_NOT}|no need|should be|${NEVER_MIND}`);
const ASKS_OUTRIGHT = phrase(`{and|also|then|plus} (${ASKING}|also)`);
const CORRECTING = phrase(`{no|oh|,} ${CORRECTION}`);
const CARRIES_ON = phrase('with|at|in|on|for|to|from|about|only|just|except|not|instead');

/** What a stretch of the message holds, as far as splitting cares. */
interface Shape {
  plain: Words;
  hasTime: boolean;
  hasDay: boolean;
  /** It ends on its date or time, so nothing more of its title can follow. */
  closed: boolean;
}

function shapeOf(typed: Words, kinds: Map<Token, SpanKind>): Shape {
  const words = trimCourtesy(typed);
  const has = (wanted: SpanKind[]) => words.some((word) => wanted.some((kind) => kinds.get(word) === kind));
  return {
    plain: trimCourtesy(words.filter((word) => !kinds.has(word))),
    hasTime: has(['time', 'fromNow']),
    hasDay: has(DAY_KINDS),
    closed: kinds.has(words.at(-1) as Token),
  };
}

function hasSubject({ plain }: Shape): boolean {
  const subject = readOpening(plain, false)?.subject ?? plain;
  return readDetails(readScope(subject).rest).leftover.length > 0;
}

/** In "remind me to call the bank and cancel my card", cancelling is part of the task. */
function beginsCommand(open: Shape, next: Shape, segment: Segment, scene: Scene): boolean {
  const { plain } = next;
  const inTask = opensReminder(open.plain) && !ASKS_OUTRIGHT.opens(segment.words);
  if (opensReminder(plain) || opensMemory(plain)) return true;
  if (inTask && !hasSubject(open)) return false;
  const invite = splitInvite(plain, scene);
  if (invite) return !inTask || (invite.known && open.closed);
  if (isQuestion(plain) || SHOWING.opens(plain)) return !inTask || open.closed;
  if (!EDITING.opens(plain) && !opensEvent(plain)) return false;
  if (!inTask) return true;
  const onSchedule = namesItem(textOf(plain.slice(1)), scene.items) || phrase(SCHEDULE_NOUN).occursIn(plain);
  return (open.hasTime && (next.hasTime || next.hasDay)) || (open.closed && (onSchedule || segment.link === 'pause'));
}

/** Two plans each have a subject, and each a time or each a day. */
function beginsPlan(open: Shape, next: Shape): boolean {
  const twoTimes = open.hasTime && next.hasTime;
  const twoDays = open.hasDay && next.hasDay && (!opensReminder(open.plain) || open.closed || next.plain[0]?.normal === 'to');
  return (twoTimes || twoDays) && hasSubject(open) && hasSubject(next) && !phrase('except|unless|not|only|if|apart').opens(next.plain);
}

/** After "cancel gym tomorrow," comes either another item or a reason. */
function beginsAside(open: Shape, next: Shape, segment: Segment, scene: Scene): boolean {
  if (!EDITING.opens(open.plain) && !isQuestion(open.plain)) return false;
  if (KEEPING.opens(next.plain)) return !phrase('everything|all|clear').occursIn(open.plain);
  const remark = segment.link === 'pause' && !CARRIES_ON.opens(next.plain) && hasSubject(next);
  return remark && !namesItem(textOf(next.plain), scene.items);
}

export function splitClauses(words: Words, scene: Scene, expect?: Slot): Clause[] {
  const timing = new Timing(words, { expect });
  const kinds = new Map(timing.spans.flatMap(({ from, to, kind }) => words.slice(from, to).map((word) => [word, kind] as const)));
  const segments = segmentsOf(timing);
  const shapes = segments.map((segment) => shapeOf(segment.words, kinds));

  /** "…and dinner with Sam and Jo on Friday": a title runs on to the next date or time. */
  const reachOf = (index: number): Shape => {
    const ahead = segments.slice(index, index + 4);
    const last = ahead.findIndex((_, step) => shapes[index + step]?.hasTime || shapes[index + step]?.hasDay);
    return last > 0 ? shapeOf(ahead.slice(0, last + 1).flatMap((segment) => segment.words), kinds) : (shapes[index] as Shape);
  };

  const begins = (current: Segment, segment: Segment, index: number): boolean => {
    const [open, next] = [shapeOf(current.words, kinds), shapes[index] as Shape];
    const isEmpty = ({ words: typed }: Segment) => withoutMarks(trimCourtesy(typed)).length === 0;
    if (isEmpty(current)) return false;
    if (CORRECTING.opens(segment.words) && (index < segments.length - 1 || !isEmpty(segment))) return open.closed;
    if (segment.link === 'stop' || segment.link === 'reason') return true;
    if (isEmpty(segment)) return false;
    // "Tomorrow, cancel the gym" and "from now on, …" are one request.
    if (readScope(open.plain).rest.length === 0 && !expect) return false;
    if (opensMemory(open.plain)) return opensReminder(next.plain) || opensMemory(next.plain) || ASKS_OUTRIGHT.opens(segment.words);
    const speaks = SENTENCE.opens(trimCourtesy(segment.words)) && next.plain.length > 1;
    return (
      beginsCommand(open, next, segment, scene) ||
      (speaks && (hasSubject(open) || expect !== undefined)) ||
      beginsPlan(open, open.closed ? reachOf(index) : next) ||
      beginsAside(open, next, segment, scene)
    );
  };

  const parts: Segment[] = [];
  segments.forEach((segment, index) => {
    const current = parts.at(-1);
    if (current && !begins(current, segment, index)) current.words = [...current.words, ...segment.words];
    else parts.push({ ...segment });
  });
  return parts.map((part, index) => clauseOf(part.words, part.link, index === 0 ? expect : undefined));
}
