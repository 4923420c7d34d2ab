// Reads the new values in a change or an answer: "Friday at 2", "2 hours long at the library".
import type { ChangeRequest } from '../requests.ts';
import { isContentWord } from '../spans/site.ts';
import { textOf, tokenise } from '../text/tokenise.ts';
import type { Span } from '../when/index.ts';
import { CORRECTION, THANKS } from '../words/courtesy.ts';
import { I_WANT } from '../words/fragments.ts';
import { phrase, without, type Words } from '../words/phrase.ts';
import { Timing, type TimingOptions } from '../words/timing.ts';
import { runsOf, trimPunctuation, withoutMarks } from '../words/words.ts';
import { findPlace } from './place.ts';

/** What people put around a day or a time when they give one. */
export const PADDING =
  phrase(`${CORRECTION}|${THANKS}|${I_WANT}|it|it's|it'll|that|that's|this|they're|them|is|are|was|be
  |been|will|would|should|could|can|has|have|needs|supposed|meant|going|gonna|make|set|put|do|go [with]
  |try|say|use|take|pick|move|moved|change|changed|keep|let's|i|i'll|i'd|we|we'll|you|me|(how|what) about
  |nvm|never mind|duh|lol|unfortunately|sadly|apparently|hopefully|alright|same (day|place)|maybe|perhaps|probably|like
  |about|around|roughly|ish|sharp|think|guess|reckon|suppose|prefer|rather|ideally|preferably|works
  |(would|will|should|could) work|suits|sounds|suit|lovely|nice|nicely|wonderful|brilliant|grand|splendid|super|excellent
  |convenient|preferable|easier|easiest|happens|held|takes place|(he's|she's|he is|she is) (due|coming)|fine|good|great|best|better|perfect|ideal|okay|yes|no
  |please|obviously|of course|definitely|then|instead|and|but|so|for|at [least]|on|in|to|the|a|an|only
  |just|still|also|too|as well|there|time|day|date|starts|start|begins|last|lasts|takes|goes|runs|long|repeat
  |repeats|repeating|recurring|again|back|forward|up|after [that]|thereafter
  |(it's|it is|that) a (course|class|session|thing)|thing|a bit|a little|slightly`);

/** "On Thursdays too" keeps the present days. */
export const AS_WELL = phrase('too|as well|(is|are|be|now) also');

const INSTEAD_OF = phrase('not|instead of|rather than|in place of');
/** "Now" and "one" that are no times: "it's at the pool now", "the evening one". */
const IDLE_WORD = phrase('now|one');
const MEANT_AS_TIME =
  phrase(`(from|right) now|(at|to|for|in|by|it|about|around|say|until|half|past|and|every|-) one
  |one (am|pm|o'clock|_ (am|pm)|fifteen|thirty|forty|hour|day|week|month|minute|and|to)`);
const OLD_ENDS = phrase(',|but');
const THE_ONE_AFTER = phrase('the (next day|following (day|week))');
const COMPANY = phrase('with _');
const GO_WITH = phrase('go with');

export interface Details extends Pick<ChangeRequest, 'when' | 'leadMin' | 'location' | 'company'> {
  timing: Timing;
  /** The day or time that is being replaced: "Sunday, not Saturday". */
  old: Words;
  /** Words that are none of the above. */
  leftover: Words;
}

/** "Not Saturday" is an old value only beside a new one of its kind. Otherwise it is an exclusion. */
function findOld(words: Words): { cut: Words; old: Words } {
  for (const { from, to } of INSTEAD_OF.findAll(words).slice(0, 2)) {
    const [span] = new Timing(words.slice(to, OLD_ENDS.find(words, to)?.from), { expect: 'time' }).spans;
    if (span?.from !== 0) continue;
    const cut = words.slice(from, to + span.to);
    const others = new Timing(without(words, cut), { expect: 'time' });
    // The time grammar reads "weekdays but not Friday" and "Wednesdays instead of Tuesdays" itself.
    if (others.says.repeat && span.kind !== 'time') continue;
    if (others.ofKind(span.kind).length > 0) return { cut, old: cut.slice(to - from) };
  }
  return { cut: [], old: [] };
}

/** In a change, which has a verb, "the following week" counts from the item, and not from today. */
function withShift(words: Words): Words {
  const found = THE_ONE_AFTER.find(words);
  const unit =
    found && words.slice(found.from, found.to).some(({ normal }) => normal === 'week') ? 'week' : 'day';
  return found
    ? [...words.slice(0, found.from), ...tokenise(`1 ${unit} later`), ...words.slice(found.to)]
    : words;
}

function findCompany(runs: Words[]): Words {
  const tails = runs.map((run) => run.slice(COMPANY.find(run)?.from ?? run.length));
  return trimPunctuation(tails.find((tail) => tail.length > 0) ?? []);
}

export function readDetails(
  typed: Words,
  { expect, verb }: Pick<TimingOptions, 'expect' | 'verb'> = {},
): Details {
  const { cut, old } = findOld(typed);
  const idle = typed.length > 1 ? IDLE_WORD.wordsIn(MEANT_AS_TIME.cut(typed)) : [];
  const words = without(verb ? withShift(typed) : typed, [...cut, ...idle]);
  const slot = expect ?? (old.length > 0 ? 'time' : undefined);
  // With no title for them to belong to, doubtful words count, unless they describe a place: "the central
  // library".
  const firm = ({ kind, to }: Span) =>
    kind === 'length' ||
    (slot !== undefined && (!isContentWord(words[to]) || PADDING.lengthAt(words, to) > 0));
  const timing = new Timing(words, { expect: slot, verb, firm });
  const place = findPlace(runsOf(timing.rest, words), false);
  const rest = GO_WITH.cut(without(timing.rest, place.words));
  const company = findCompany(runsOf(rest, words));
  return {
    timing,
    when: timing.when,
    leadMin: timing.ofKind('lead')[0]?.amount,
    location: place.text,
    company: textOf(company) || undefined,
    old,
    leftover: withoutMarks(PADDING.cut(without(rest, company))),
  };
}

export const givesAnything = ({ timing, leadMin, location, company }: Details): boolean =>
  timing.says.anything || (leadMin ?? location ?? company) !== undefined;
