// A change has two sides: the words that name the item, and the words that give its new values.
import { candidatesFor } from '../find/targets.ts';
import type { ChangeRequest } from '../requests.ts';
import type { Scene } from '../scene.ts';
import { textOf, tokenise } from '../text/tokenise.ts';
import { outside, phrase, within, without, type Words } from '../words/phrase.ts';
import { Timing } from '../words/timing.ts';
import { givesAnything, readDetails, type Details } from './details.ts';
import { readReference, readScope } from './reference.ts';

export interface Sides {
  naming: Words;
  news: Words;
}

export interface ReadChange {
  change: ChangeRequest;
  details: Details;
  /** False when the new side holds no day, time or place. */
  gives: boolean;
}

export const TO = phrase('[back|forward|up|over|out] (to|until|for|into) [be]');
const PLAIN_TO = phrase('to');
const FROM = phrase('from');
const AT_OR_IN = phrase('at|in');
const DELAYING = phrase('push|postpone|delay|defer|bump|shift|move|slide');
const FOR = phrase('for');
const ARTICLE = phrase('the|my');
const PARTICLE = phrase('back|forward|up|over|out|going|running|only|start|starts|last|repeat|be');
const ONE_WEEK = phrase('(this|next) week');
const FROM_WEEK = phrase('(from|starting|after|until|to|of) (this|next) (week|month)');
/** A name is short, so the "to" that ends it is among the first few. */
const MOST_GAPS = 4;
/** The number of tokens after "to" that are parsed to see whether a time follows. */
const LOOKAHEAD_TOKENS = 20;

/** A bare "3" is a time only with a preposition before it. */
export const asClock = (words: Words): Words => {
  const timed = [...tokenise('at'), ...words];
  return new Timing(timed).ofKind('time')[0]?.from === 0 ? timed : words;
};

/** "From 3 [to 4]" and "from Tuesday [to Friday]" name the old time, and not a start. */
function withOldTime(naming: Words): Words {
  const word = FROM.wordsIn(readScope(naming).rest).at(-1);
  if (!word || FROM_WEEK.occursIn(naming)) return naming;
  const at = naming.indexOf(word);
  return [...naming.slice(0, at), ...asClock(naming.slice(at + 1))];
}

function opensWithTime(words: Words): boolean {
  const { timing, leftover } = readDetails(readScope(words).rest, { expect: 'time', verb: [] });
  const [span] = timing.spans;
  return span !== undefined && !timing.words.slice(0, span.from).some((word) => leftover.includes(word));
}

/** Splits at the first "to" that a day or a time follows. */
export function splitAtTo(words: Words): Sides | null {
  const gap = TO.findAll(words)
    .slice(0, MOST_GAPS)
    .filter(({ to }) => words[to - 1]?.normal !== 'for' || !PLAIN_TO.find(words, to))
    .find(({ to }) => opensWithTime(words.slice(to, to + LOOKAHEAD_TOKENS)));
  return gap ? { naming: withOldTime(words.slice(0, gap.from)), news: words.slice(gap.to) } : null;
}

/** With no "to", the new value is a shift wherever it stands, or else whatever follows the name. */
export function splitAfterName(words: Words, verb?: Words): Sides {
  const timing = new Timing(words, { expect: 'time', verb, firm: ({ to }) => to === words.length });
  const shifts = timing.ofKind('shift');
  if (shifts.length > 0) return { naming: outside(words, shifts), news: within(words, shifts) };
  const [firstOfName] = ARTICLE.cut(timing.rest);
  if (!firstOfName) return { naming: [], news: words };
  const span = timing.spans.find(({ from }) => from > words.indexOf(firstOfName));
  const start = Math.min(span?.from ?? words.length, AT_OR_IN.find(words, 1)?.from ?? words.length);
  // "Push it a week" is a shift, and no length.
  const by = span?.kind === 'length' && DELAYING.covers(verb ?? []) ? tokenise('by') : [];
  return {
    naming: words.slice(0, start),
    news: [...by, ...(by.length > 0 ? FOR.trimStart(words.slice(start)) : words.slice(start))],
  };
}

/** On a series, "at 6 next week" and "at 6 until March" pick occurrences, and give no new date or end. */
function withPeriodNamed({ naming, news }: Sides, scene: Scene): Sides {
  const timing = new Timing(news, { expect: 'time' });
  // "Half an hour later on Saturday"
  const days = timing.when.shift?.unit === 'minute' ? timing.wordsOf('date', 'period') : [];
  if (days.length > 0) return { naming: [...naming, ...days], news: without(news, days) };
  const ends = timing.spans.filter(({ said }) => said.end ?? said.lasting);
  const period = within(news, [...timing.ofKind('period'), ...ends]);
  if (period.length === 0 || !timing.says.time || timing.ofKind('date', 'repeat').length > 0) {
    return { naming, news };
  }
  const { ref } = readReference(naming, scene);
  if (ends.length > 0 && !ref.name) return { naming, news };
  const { items } = candidatesFor(ref, scene);
  return items.every(({ rrule }) => rrule)
    ? { naming: [...naming, ...period], news: without(news, period) }
    : { naming, news };
}

export function readSides(sides: Sides, scene: Scene, verb?: Words): ReadChange {
  const { naming, news } = withPeriodNamed(sides, scene);
  const { scope, rest } = readScope(news);
  const details = readDetails(rest, { expect: 'time', verb });
  const { when, leadMin, location, company, leftover, old, timing } = details;
  const { ref, unread } = readReference(
    readScope(naming.slice(-2)).scope ? naming : PARTICLE.trimEnd(naming),
    scene,
    verb,
  );
  const oldWhen =
    ref.name && old.length > 0 ? readReference([...naming, ...asClock(old)], scene).ref.when : ref.when;
  const oneWeek = ONE_WEEK.occursIn(rest) && !FROM_WEEK.occursIn(news) && !timing.says.repeat;
  const [first, last] = [leftover[0], leftover.at(-1)];
  const stray = first && last && { text: textOf(rest, rest.indexOf(first), rest.indexOf(last) + 1) };
  const change: ChangeRequest = {
    type: 'change',
    ref: { ...ref, when: oldWhen, scope: scope ?? ref.scope ?? (oneWeek ? 'one' : undefined) },
    // "Starting 1 March, move guitar to Mondays" gives the new days their start.
    when:
      (timing.says.repeat || timing.says.day) && ref.when?.start ? { start: ref.when.start, ...when } : when,
    leadMin,
    location,
    company,
    unread: unread ?? stray,
  };
  return { change, details, gives: givesAnything(details) };
}
