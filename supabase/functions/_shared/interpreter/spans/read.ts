import { textOf, type Token } from '../text/tokenise.ts';
import { isSchedule, linkBetween, reminderParts, type Candidate } from './candidate.ts';
import { findClauses, type Clause } from './chart.ts';
import { dateOn } from './days.ts';
import { GRAMMAR } from './grammar.ts';
import { isName, withoutNames } from './names.ts';
import { findPlaceZones } from './place-zones.ts';
import { WEAK } from './rule.ts';
import { isBetween } from './rules/number.ts';
import { selectClauses } from './select.ts';
import type { Span } from './span.ts';
import { supportWeakSpans } from './support.ts';
import { leaveToTitle } from './title-words.ts';
import type { Slot } from './values.ts';
import { sentenceOf } from './words.ts';

const ASKS_FOR_DAY: (Slot | undefined)[] = ['date', 'days', 'start', 'end', 'exclusion'];
const ASKS_ABOUT_SERIES: (Slot | undefined)[] = ['days', 'end', 'exclusion'];

/** Room for the most items that one message may make, with several spans each. */
const MOST_SPANS = 120;

interface Options {
  /** Tokens that already have an owner. */
  taken?: ReadonlySet<number>;
  /** What the words answer, which firms up a bare "8" or "pm". */
  expect?: Slot;
}

/** A lone number is a day when a day was asked for. Otherwise it may be a time, and has its value either way. */
function withNumber(clause: Clause, numbers: readonly Clause[], expect?: Slot): Clause {
  const amount = numbers.find(({ from, to }) => from === clause.from && to === clause.to)?.amount;
  if (amount === undefined) return clause;
  const isDay = ASKS_FOR_DAY.includes(expect) && isBetween(amount, 1, 31) && clause.from === 0;
  return isDay
    ? { ...clause, amount, kind: 'date', said: { days: [dateOn(amount)] } }
    : { ...clause, amount };
}

function candidatesOf(clauses: Clause[]): Candidate[] {
  const candidates = clauses.map((clause): Candidate => ({
    ...clause,
    role: clause.strength === WEAK ? 'weak' : 'schedule',
  }));
  for (const [index, candidate] of candidates.entries()) {
    candidate.previous = candidates[index - 1];
    candidate.next = candidates[index + 1];
    if (isName(candidate)) candidate.role = 'title';
  }
  return candidates;
}

function spanOf(candidate: Candidate): Span {
  const { kind, from, to, said, amount, role, previous, sentence } = candidate;
  const latent = role !== 'schedule';
  const isNumber =
    latent && amount !== undefined && (kind === 'time' || kind === 'date' || kind === 'period');
  const link = isSchedule(previous) ? linkBetween(previous, candidate) : undefined;
  const text = textOf(sentence.tokens, from, to);
  return {
    kind: isNumber ? 'number' : kind,
    from,
    to,
    latent,
    amount,
    said,
    text,
    link,
    alsoCounts: role === 'both',
  };
}

export const TOO_MANY_SPANS =
  'That has more times and dates than I can follow at once. Can you send it in parts?';

function buildOverflowSpans(tokens: readonly Token[]): Span[] {
  const said = { doubt: { slot: 'time' as const, question: TOO_MANY_SPANS, chips: [] } };
  return [{ kind: 'time', from: tokens.length - 1, to: tokens.length, latent: false, said, text: '' }];
}

/** The stretches of a message that speak of time, in order and without overlap. */
export function readSpans(tokens: readonly Token[], { taken, expect }: Options = {}): Span[] {
  const sentence = withoutNames(sentenceOf(tokens, taken));
  const clauses = findClauses(sentence, GRAMMAR);
  if (!clauses) return buildOverflowSpans(tokens);
  clauses.push(...findPlaceZones(sentence, clauses));
  const selected = selectClauses(clauses, tokens.length, ASKS_ABOUT_SERIES.includes(expect));
  if (selected.length > MOST_SPANS) return buildOverflowSpans(tokens);

  const numbers = clauses.filter(({ kind }) => kind === 'number');
  const candidates = candidatesOf(selected.map((clause) => withNumber(clause, numbers, expect)));
  const around = { ...reminderParts(candidates), expect };
  supportWeakSpans(candidates, { ...around, schedule: candidates.filter(isSchedule) });
  leaveToTitle({ ...around, schedule: candidates.filter(isSchedule) });
  return candidates.map(spanOf);
}
