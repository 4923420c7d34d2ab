import { tokenise } from '../text/tokenise.ts';
import type { Slot } from '../when/index.ts';
import { ASKING, CORRECTION, NEEDING, trimCourtesy, trimOpening } from '../words/courtesy.ts';
import { FROM_NOW_ON, JUST_ONCE, NUDGE } from '../words/fragments.ts';
import { phrase, without, type Phrase, type Words } from '../words/phrase.ts';
import { Timing } from '../words/timing.ts';

/** How a clause hangs on the one before it. */
export type Link = 'stop' | 'line' | 'pause' | 'and' | 'reason';

/** A part of a message that holds at most one request. */
export interface Clause {
  link: Link;
  typed: Words;
  /** Without the courtesy at either end. */
  words: Words;
  timing: Timing;
  /** Also without dates and times, so that "tomorrow at 5 please remind me" opens with "remind me". */
  plain: Words;
  /** What an open question asked for, when this clause may be its answer. */
  expect?: Slot;
  /** "Actually…", "sorry, I meant…", "…instead". */
  corrects: boolean;
  /** "Could you…", "please…". */
  polite: boolean;
  /** "I need to…". */
  needs: boolean;
  questionMark: boolean;
}

const CORRECTS = phrase(`${CORRECTION}|instead|no|update|amend|adjust|(scratch|scrap) that`);
const SCOPE_FIRST = phrase(`${FROM_NOW_ON}|${JUST_ONCE}|this once|[only] for (this|next) week [only]`);
const FROM_NOW = phrase('from now');
const ONWARDS = phrase('on|onward|onwards|until|to|through|-');
const LONGEST_PREAMBLE = 12;
const MEANT = phrase('i meant [to say]|(scratch|scrap) that (,|-)');
const COMMAND =
  phrase(`${NUDGE}|add|schedule|book|create|make|set|put|note|cancel|delete|remove|skip|stop|move
  |change|reschedule|invite|tell|show|check`);
const ADDRESSING = phrase(
  '(would|could|can|will|might) you|you (would|could|can|might)|(trouble|ask|get) you',
);
const NO_FLOURISH = phrase("not|never|don't|why|how|what|when");
const POLITE = phrase(ASKING);
const NEEDS = phrase(NEEDING);

/** No list holds every flourish: "would you be so kind as to move…", "shoot, I meant Thursday". */
function pastPreamble(words: Words): Words {
  const opening = words.slice(0, LONGEST_PREAMBLE);
  const [meant, command] = [MEANT.find(opening), COMMAND.find(opening)];
  const preamble = opening.slice(0, meant?.to ?? command?.from ?? 0);
  const isFlourish =
    preamble.length > 0 && (meant || (ADDRESSING.occursIn(preamble) && !NO_FLOURISH.occursIn(preamble)));
  return isFlourish && preamble.length < words.length && !new Timing(preamble).says.anything
    ? trimOpening(words.slice(preamble.length))
    : words;
}

/** An opening "from now" is short for "from now on". */
function withWholeScope(words: Words): Words {
  const rest = FROM_NOW.after(words);
  return rest?.length && !ONWARDS.opens(rest) ? [...tokenise('from now on'), ...rest] : words;
}

export function clauseOf(typed: Words, link: Link, expect?: Slot): Clause {
  const words = withWholeScope(pastPreamble(trimCourtesy(typed)));
  const timing = new Timing(words, { expect });
  const plain = trimCourtesy(timing.rest);
  const courtesy = [...without(typed, words), ...without(timing.rest, plain)];
  return {
    link,
    typed,
    words,
    timing,
    plain,
    expect,
    corrects: CORRECTS.occursIn(courtesy),
    polite: POLITE.occursIn(courtesy),
    needs: NEEDS.occursIn(courtesy),
    questionMark: courtesy.some(({ normal }) => normal === '?'),
  };
}

/** The clause's words, dates and times included, less some of its plain ones and the courtesy among them. */
export function wordsBesides({ words, timing, plain }: Clause, claimed: Words): Words {
  const courtesy = without(timing.rest, plain).filter(
    ({ kind, normal }) => kind === 'word' && normal !== 'and',
  );
  return without(words, [...claimed, ...courtesy]);
}

/** What follows an opening command, or null when the clause does not open with it. */
export function afterCommand(clause: Clause, command: Phrase): Words | null {
  const direct = command.lengthAt(clause.words, 0);
  if (direct > 0) return clause.words.slice(direct);
  const scoped = SCOPE_FIRST.lengthAt(clause.words, 0);
  const inner = scoped > 0 ? trimOpening(clause.words.slice(scoped)) : clause.plain;
  const length = command.lengthAt(inner, 0);
  if (length === 0) return null;
  return scoped > 0
    ? [...clause.words.slice(0, scoped), ...inner.slice(length)]
    : wordsBesides(clause, inner.slice(0, length));
}
