// Reads a clause as a new event or reminder.
import type { CreateRequest } from '../requests.ts';
import type { Scene } from '../scene.ts';
import { textOf } from '../text/tokenise.ts';
import { mergeWhen, type Span, type When } from '../when/index.ts';
import { trimCourtesy } from '../words/courtesy.ts';
import { ALARM, ENTRY, I_AM, REMINDER } from '../words/fragments.ts';
import { phrase, within, without, type Words } from '../words/phrase.ts';
import { Timing, whenOf } from '../words/timing.ts';
import { findQuotation, runsOf } from '../words/words.ts';
import { suspectWords } from './audit.ts';
import type { Clause } from './clause.ts';
import { THE_EVE, withLead } from './lead.ts';
import { CALLED, opensReminder, readOpening } from './openings.ts';
import { findPlace } from './place.ts';
import { PLAN_STATEMENT, tidyTitle, titleText } from './title.ts';

const ITEM_NOUN = phrase(`[_] (${REMINDER}|${ALARM}|${ENTRY})`);
const SENTENCE = phrase(
  `${PLAN_STATEMENT}|${I_AM}|i|we|he|she|they|he's|she's|they're|it's|is|are|has|have|will|starts|can't|needs`,
);
const GETTING_UP = phrase('(get|wake|be) up');
const PLANNING = phrase('plan');
const WAKING = phrase('wake|wakeup|woken|get me up');
const NAMING = phrase(`[and] (${CALLED}|(name|call) it [as])`);
const ONGOING = phrase('from now (on|onward|onwards)|going forward|henceforth');
const TASK_BEGINS = phrase('to');

/** Quoted words are the title, whatever they look like. */
function quotedIn(words: Words): Words {
  const quotation = findQuotation(words);
  return quotation ? within(words, [quotation]) : [];
}

const findTaskStart = ({ words, plain }: Clause): number =>
  (opensReminder(plain) && TASK_BEGINS.find(words)?.to) || Infinity;

/** A reminder has no length, so "meditate for 10 minutes" keeps it in the title. */
function findTaskLength(clause: Clause): Words {
  const lengths = clause.timing
    .ofKind('length')
    .filter(({ said, from }) => said.lengthMin && from > findTaskStart(clause));
  return within(clause.words, lengths);
}

function parseTiming(clause: Clause): Timing {
  const { words, timing, expect } = clause;
  const spare = [...quotedIn(words), ...findTaskLength(clause), ...THE_EVE.wordsIn(words)];
  // In "a weekly reminder" the adjective is the schedule, where in "the weekly report" it is not.
  const firm = ({ kind, to }: Span) =>
    to < findTaskStart(clause) &&
    (ITEM_NOUN.lengthAt(words, to) === 1 || (kind === 'repeat' && ITEM_NOUN.lengthAt(words, to) > 0));
  return spare.length > 0 || timing.latent.some(firm) ? new Timing(words, { spare, firm, expect }) : timing;
}

/** "Set a timer for 10 minutes" counts from now. */
function reminderTime(timing: Timing): When {
  const minutes = timing.spans.length === 1 ? timing.ofKind('length')[0]?.amount : undefined;
  return minutes ? whenOf(`in ${minutes} minutes`) : timing.when;
}

export function readCreate(clause: Clause, scene: Scene): CreateRequest {
  const { words } = clause;
  const timing = parseTiming(clause);
  const plain = timing === clause.timing ? clause.plain : trimCourtesy(timing.rest);
  const opening = readOpening(plain, clause.polite || (clause.needs && PLANNING.opens(plain)));
  const subject = opening?.subject ?? plain;
  const alarm = opening?.makes === 'alarm' || GETTING_UP.covers(tidyTitle(subject, words, true));
  const isReminder = alarm || opening?.makes === 'reminder';

  const quoted = quotedIn(subject);
  const unread = suspectWords(without(subject, quoted), timing, isReminder);
  const quoteMarks = [...quoted.slice(0, 1), ...quoted.slice(-1)];
  const place = findPlace(runsOf(without(subject, [...unread, ...quoted]), words), isReminder);
  const named =
    opening?.makes === 'event' ? subject.slice(NAMING.find(without(subject, quoted))?.to) : subject;
  const titleWithout = (cut: Words) =>
    titleText(without(tidyTitle(without(named, cut), words, isReminder), quoteMarks));
  const when = isReminder ? reminderTime(timing) : timing.when;
  const isSentence = clause.needs || SENTENCE.occursIn(plain);

  const plan: CreateRequest = {
    type: 'create',
    form: opening ? 'command' : isSentence ? 'sentence' : 'note',
    kind: isReminder ? 'reminder' : 'event',
    alarm,
    cue: WAKING.occursIn(plain) ? 'wake up' : undefined,
    // "At the dentist tomorrow at 3" has only its place for a name.
    title: titleWithout([...place.words, ...unread]) || (opening ? '' : titleWithout(unread)),
    location: place.text,
    when: ONGOING.occursIn(words) && !timing.says.repeat ? mergeWhen(when, whenOf('recurring')) : when,
    unread: unread.length > 0 ? { text: textOf(unread), title: titleWithout(place.words) } : undefined,
  };
  return withLead(plan, subject, timing, scene);
}
