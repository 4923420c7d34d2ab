// Reads a clause as a new event or reminder.
import { isSaved } from '../find/targets.ts';
import { meansIt, type CreateRequest } from '../requests.ts';
import type { Scene } from '../scene.ts';
import type { Span } from '../when/index.ts';
import { textOf } from '../text/tokenise.ts';
import { trimCourtesy } from '../words/courtesy.ts';
import { ALARM, ENTRY, REMINDER } from '../words/fragments.ts';
import { phrase, within, without, type Words } from '../words/phrase.ts';
import { Timing, whenOf } from '../words/timing.ts';
import { findQuotation, runsOf } from '../words/words.ts';
import type { Clause } from './clause.ts';
import { readOpening } from './openings.ts';
import { findPlace } from './place.ts';
import { readReference } from './reference.ts';
import { PLAN_STATEMENT, tidyTitle, titleText } from './title.ts';

const ITEM_NOUN = phrase(`[recurring|repeating] (${REMINDER}|${ALARM}|${ENTRY})`);
const SENTENCE = phrase(`${PLAN_STATEMENT}|i|we|he|she|they|it's|is|are|has|have|will|starts|can't`);
const GETTING_UP = phrase('(get|wake|be) up');
const WAKING = phrase('wake|wakeup|woken|get me up');
const ANCHOR_ENDS = phrase('to|that|about|so|,|:');
const LEADS_TO_TASK = phrase('to|that|about');
const ANCHOR_PADDING = phrase(`[it] (starts|start|begins|begin|[will] (happen|happens)|is due)|time|hand
  |each|every|all`);

/** Quoted words are the title, whatever they look like. */
function quotedIn(words: Words): Words {
  const quotation = findQuotation(words);
  return quotation ? within(words, [quotation]) : [];
}

function timingOf({ words, timing, expect }: Clause): Timing {
  const spare = quotedIn(words);
  // In "a weekly reminder" the adjective is the schedule, where in "the weekly report" it is not.
  const firm = (span: Span) => ITEM_NOUN.lengthAt(words, span.to) > 0;
  return spare.length > 0 || timing.latent.some(firm) ? new Timing(words, { spare, firm, expect }) : timing;
}

/** The words after "30 minutes before" that name what it is before. A saved title may hold a "to" of its own. */
function anchorAfter(lead: Span, { words }: Timing, scene: Scene): Words {
  const ends = [...ANCHOR_ENDS.findAll(words).map(({ from }) => from), words.length].filter((end) => end >= lead.to);
  const [short = [], long] = ends.slice(0, 2).map((end) => words.slice(lead.to, end));
  const tail = textOf(long?.slice(short.length - 1, short.length + 2) ?? []).toLowerCase();
  const runsOn = short.length > 0 && long && scene.items.some(({ title }) => title.toLowerCase().includes(tail));
  return runsOn ? long : short;
}

/** A reminder that hangs on something else: "remind me an hour before the dentist to leave". */
function withLead(request: CreateRequest, subject: Words, timing: Timing, scene: Scene): CreateRequest {
  const [span] = timing.ofKind('lead');
  if (span?.amount === undefined) return request;
  const { words } = timing;
  const minutes = span.amount;
  const anchorWords = anchorAfter(span, timing, scene);
  const task = without(subject, anchorWords);
  const title = titleText(tidyTitle(LEADS_TO_TASK.after(task) ?? task, words, true));
  const anchorTitle = titleText(tidyTitle(ANCHOR_PADDING.cut(without(subject, task)), words, false));

  const days = without(within(words, timing.spans), within(words, [span]));
  const refer = (naming: Words) => {
    const used = new Set([...ANCHOR_PADDING.cut(naming), ...days]);
    return readReference(words.filter((word) => used.has(word)), scene).ref;
  };
  const anchor = refer(anchorWords);
  const named = refer(task);
  // "Remind me about the meeting with Peter 15 minutes before (the meeting)" has no task of its own.
  const repeatsName = !anchor.name || title.toLowerCase().includes(anchor.name.toLowerCase());
  const isTask = words[words.findIndex((word) => word === task[0]) - 1]?.normal === 'to';
  if (repeatsName && named.name && isSaved(named, scene)) {
    return { ...request, title: isTask ? title : '', location: undefined, lead: { minutes, anchor: named } };
  }
  if (meansIt(anchor) || !anchorTitle) return { ...request, title, lead: { minutes } };
  return { ...request, title, location: undefined, lead: { minutes, anchor, anchorTitle } };
}

export function readCreate(clause: Clause, scene: Scene): CreateRequest {
  const { words } = clause;
  const timing = timingOf(clause);
  const plain = timing === clause.timing ? clause.plain : trimCourtesy(timing.rest);
  const opening = readOpening(plain, clause.polite);
  const subject = opening?.subject ?? plain;
  const alarm = opening?.makes === 'alarm' || GETTING_UP.covers(tidyTitle(subject, words, true));
  const task = alarm || opening?.makes === 'reminder';

  const { unread } = timing;
  const quoted = quotedIn(subject);
  const place = findPlace(runsOf(without(subject, [...unread, ...quoted]), words), task);
  const marks = quoted.filter((_, index) => index === 0 || index === quoted.length - 1);
  const titleWithout = (cut: Words) => titleText(without(tidyTitle(without(subject, cut), words, task), marks));

  // "Set a timer for 10 minutes" counts from now.
  const countdown = task && !timing.says.time && timing.spans.length === 1 && timing.ofKind('length')[0]?.amount;
  const title = titleWithout([...place.words, ...unread]);
  const request: CreateRequest = {
    type: 'create',
    form: opening ? 'command' : clause.needs || SENTENCE.occursIn(plain) ? 'sentence' : 'note',
    kind: task ? 'reminder' : 'event',
    alarm,
    cue: WAKING.occursIn(plain) ? 'wake up' : undefined,
    title,
    location: place.text,
    when: countdown && (alarm || !title) ? whenOf(`in ${countdown} minutes`) : timing.when,
    unread: unread.length > 0 ? { text: textOf(unread), title: titleWithout(place.words) } : undefined,
  };
  return withLead(request, subject, timing, scene);
}
