// Reads the words that point at saved items: "all my Spanish lessons", "tomorrow's piano", "it".
import { LIMITS } from '../../schemas/limits.ts';
import { withinTitle } from '../find/names.ts';
import { termsOf } from '../find/terms.ts';
import type { Reference, Unread } from '../requests.ts';
import type { Scene } from '../scene.ts';
import { textOf, tokenise } from '../text/tokenise.ts';
import type { Span } from '../when/index.ts';
import { ALARM, CALENDAR, FROM_NOW_ON, I_AM, JUST_ONCE, REMINDER } from '../words/fragments.ts';
import { phrase, within, without, type Phrase, type Words } from '../words/phrase.ts';
import { DAY_KINDS, Timing } from '../words/timing.ts';
import { findQuotation, shortened, trimFully, withoutMarks } from '../words/words.ts';

const ON_CALENDAR =
  phrase(`[from|off [of]|out of|on|in|to] (my|the|our|this) [whole|entire|work] ${CALENDAR} [app]
  |(from|off|on|in) ${CALENDAR} [app]|${CALENDAR}`);

const FOLLOWING = phrase(`${FROM_NOW_ON}|any more|anymore|[this and] [all] (future|following|remaining) [ones]
  |the rest of (them|my)|all the rest|[and] (all|every one|everything|the ones) after [that|it]`);
const WHOLE_SERIES =
  phrase(`all [of]|everything|both|[the] (whole|entire) (series|thing|lot)|series|the lot|altogether
  |completely|entirely|recurring|repeating|(every|each) [single] (one|time|occurrence)|always|forever`);
const ONE = phrase(`${JUST_ONCE}|(just|only) (this|that) (one|occurrence)|(this|that) (one only|occurrence)`);
const ALL_OF_IT = 'all (day|week|weekend|month|hands|morning|afternoon|evening|night)';
const NOT_A_SCOPE = phrase(`${ALL_OF_IT}|after all|the following _`);
const SCOPES: [Reference['scope'], Phrase][] = [
  ['one', ONE],
  ['following', FOLLOWING],
  ['all', WHOLE_SERIES],
];

const SORTS: [Reference['sort'], Phrase][] = [
  ['alarm', phrase(ALARM)],
  ['reminder', phrase(REMINDER)],
  ['lesson', phrase('lesson|lessons|class|classes')],
  ['appointment', phrase('appointment|appointments')],
  ['event', phrase('event|events')],
];
const PLURAL =
  phrase(`all|everything|every|both|any|anything|them|those|these|events|reminders|alerts|alarms|items
  |entries|plans|things|stuff|tasks|appointments|meetings|lessons|classes|calls|ones`);
const NOT_PLURAL = phrase(`${ALL_OF_IT}|after all|any more`);
const POINTER = phrase('it|this|that|them|those|these|the (last|previous|latest|same)');
/** A reason with no comma before it: "…about the bonsai it died". */
const RUNS_ON = phrase(
  "(it|he|she|they) (~ed|died|broke|left)|(it's|he's|she's|they're) (~ed|done|over|dead|sick|ill|away|gone)",
);
const EVERY = phrase('every|each');
const ORDINALS = ['first', 'second', 'third', 'fourth'];
const ORDINAL = phrase(
  `(the|my) (${ORDINALS.join('|')}|last) (one|thing|item|event|meeting|appointment|reminder)`,
);
const NEXT = phrase('next|soonest');
const THOSE_DAYS =
  phrase(`[on|for|during] ((those|these) (days|dates|weeks|nights|mornings)|(that|the same) (day|week
    |weekend|month))
  |(while|when) (${I_AM}|i|we|he's|she's) {_}`);
const BEFORE_DAYS = phrase('over|during|for|at|on|in|this|next|until|after');
const LONGEST_SEASON = 3;
const EXCEPT = phrase('except [for]|apart from|other than|besides|but (not|keep|leave)');

/** Words around a name that are no part of it. */
const PADDING =
  phrase(`it|this|that|them|those|these|one|ones|item|items|entry|entries|thing|things|stuff|plan
  |plans|task|tasks|anything|something|every|each|next|soonest|upcoming|coming up|last|previous|latest
  |same|current|scheduled|planned|booked|set [up]|made|created|added|called|named|titled|entitled
  |regarding|referencing|that's|i'm|i've|we're|i'd|not (needed|required)|only|just|again|too|as well|now|whole|entire|occurrence|occurrences
  |pending|existing|usual|regular|after all|a (bit|little)|more (late|early)|later|earlier|slightly|"|'`);
const EDGE =
  phrase(`a|an|the|my|our|of|to|for|about|on|in|at|from|and|or|i|we|have|had|has|is|are|was|am|be|which
  |do|me|up|with|there|any|so|but`);

/** Takes out the words that say how much of a series is meant. */
export function readScope(words: Words): { scope: Reference['scope']; rest: Words } {
  const free = NOT_A_SCOPE.cut(words);
  const scopeWords = SCOPES.flatMap(([, wording]) => wording.wordsIn(free));
  return {
    scope: SCOPES.find(([, wording]) => wording.occursIn(free))?.[0],
    rest: without(words, scopeWords),
  };
}

/** In a reference a day word picks an occurrence, unless a saved title has it: "Sunday roast", "game night". */
function parseTiming(words: Words, scene: Scene, verb?: Words): Timing {
  const firm = ({ kind }: Span) => [...DAY_KINDS, 'dayPart'].includes(kind);
  const timing = new Timing(words, { firm, verb });
  const inTitle = (from: number) =>
    from >= 0 &&
    from + 2 <= words.length &&
    !EDGE.occursIn(words.slice(from, from + 2).filter(({ normal }) => normal !== 'with')) &&
    withinTitle(textOf(words, from, from + 2).replace(/['’]s$/, ''), scene.items);
  // A shift can be titled with a single time word: "Nights".
  const isWholeTitle = ([word]: Words) =>
    scene.items.some(({ title }) => title.toLowerCase() === word?.normal);
  const quotation = findQuotation(words);
  const spare = timing.spans.flatMap(({ from, to }) => [
    ...(quotation && from > quotation.from && to < quotation.to ? words.slice(from, to) : []),
    ...(isWholeTitle(words.slice(from, from + 1)) ? words.slice(from, from + 1) : []),
    ...(inTitle(from - 1) ? words.slice(from, from + 1) : []),
    ...(inTitle(to - 1) ? words.slice(to - 1, to) : []),
  ]);
  return spare.length > 0 ? new Timing(words, { firm, verb, spare }) : timing;
}

/** "The next three": how many, and the words that say so. */
function readNext({ words, rest, spans, latent }: Timing): { next?: number; count: Words } {
  const [word] = NEXT.wordsIn(rest);
  // "The next 3 Saturdays" is all one span.
  if (!word) return { next: spans.find(({ said }) => said.count)?.said.count, count: [] };
  const number = latent.find(({ kind, from }) => kind === 'number' && words[from - 1] === word);
  const next = Math.min(Math.max(Math.round(number?.amount ?? 1), 1), LIMITS.occurrencesAhead);
  return { next, count: within(words, number ? [number] : []) };
}

function nameOf(words: Words): string {
  const own = words.slice(0, RUNS_ON.find(words, 1)?.from);
  const naming = SORTS.reduce((rest, [, wording]) => wording.cut(rest), PADDING.cut(own));
  const name = shortened(textOf(trimFully(naming, (rest) => EDGE.trim(rest))), LIMITS.titleLength);
  return termsOf(name).all.length > 0 ? name : '';
}

/** The time grammar knows which words name seasons and movable feasts, and reports them after "on" or "in". */
function unknownDaysIn(words: Words, scene: Scene): Words {
  const those = THOSE_DAYS.wordsIn(words);
  const start = BEFORE_DAYS.findAll(words).at(-1);
  const tail = withoutMarks(words.slice(start?.to ?? words.length));
  if (those.length > 0 || tail.length === 0 || tail.length > LONGEST_SEASON) return those;
  const isSeason = ['on', 'in'].some(
    (word) => new Timing([...tokenise(word), ...tail]).unread.length > tail.length,
  );
  return isSeason && !withinTitle(textOf(tail), scene.items)
    ? words.slice(start?.from).filter(({ kind }) => kind !== 'mark')
    : [];
}

export function readReference(words: Words, scene: Scene, verb?: Words): { ref: Reference; unread?: Unread } {
  const vague = unknownDaysIn(words, scene);
  const [ordinal] = ORDINAL.wordsIn(words).slice(1);
  const { scope, rest } = readScope(ON_CALENDAR.cut(without(words, ordinal ? [...vague, ordinal] : vague)));
  const timing = parseTiming(rest, scene, verb);
  const { next, count } = readNext(timing);
  const [naming = [], kept] = EXCEPT.split(without(timing.rest, count));
  const except = kept && nameOf(kept);
  const excluded = timing.wordsOf('exclusion');
  const spared = new Timing(EXCEPT.after(excluded) ?? []);
  // Days can be spared from a period, but not from a whole series.
  const isSpared = timing.says.day && spared.says.day;
  const unread = [...(except ? [] : PADDING.cut(timing.unread)), ...(isSpared ? [] : excluded)];

  const ref: Reference = {
    name: nameOf(naming),
    sort: SORTS.find(([, wording]) => wording.occursIn(naming))?.[0],
    when: timing.says.anything ? timing.when : undefined,
    scope:
      scope ??
      (!next && !timing.says.day && (timing.says.repeat || EVERY.opens(naming)) ? 'following' : undefined),
    next,
    nth: ordinal && ORDINALS.indexOf(ordinal.normal),
    many:
      PLURAL.occursIn(NOT_PLURAL.cut(without(words, [...vague, ...within(rest, timing.spans)]))) || undefined,
    points:
      (ordinal && !timing.says.day) ||
      POINTER.opens(EDGE.trimStart(naming)) ||
      POINTER.opens(naming) ||
      undefined,
    unknownDays: textOf(vague) || undefined,
    except: except || undefined,
    exceptWhen: isSpared ? spared.when : undefined,
  };
  return { ref, unread: unread.length > 0 ? { text: textOf(unread) } : undefined };
}
