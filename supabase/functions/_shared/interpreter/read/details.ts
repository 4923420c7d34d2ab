// Reads the new values in a change or an answer: "Friday at 2", "2 hours long at the library".
import type { ChangeRequest } from '../requests.ts';
import type { Slot } from '../when/index.ts';
import { textOf } from '../text/tokenise.ts';
import { CORRECTION, THANKS } from '../words/courtesy.ts';
import { I_WANT } from '../words/fragments.ts';
import { phrase, within, without, type Words } from '../words/phrase.ts';
import { Timing } from '../words/timing.ts';
import { runsOf, trimPunctuation, withoutMarks } from '../words/words.ts';
import { findPlace } from './place.ts';

/** What people put around a day or a time when they give one. */
const PADDING = phrase(`${CORRECTION}|${THANKS}|${I_WANT}|it|it's|it'll|that|that's|this|they're|them|is|are|was|be|been
  |will|would|should|could|can|has|have|needs|supposed|meant|going|gonna|make|set|put|do|go|try|say|use|take|pick
  |move|moved|change|changed|keep|let's|i|i'll|i'd|we|we'll|you|me|(how|what) about|maybe|perhaps|probably|like
  |about|around|roughly|ish|sharp|think|guess|reckon|suppose|prefer|rather|ideally|preferably|works|work|suits|sounds
  |fine|good|great|best|better|perfect|ideal|okay|yes|no|please|obviously|of course|definitely|then|now|instead|and|but
  |so|for|at [least]|on|in|to|go with|the|a|an|one|only|just|still|also|too|there|time|day|date|starts|start|begins
  |last|lasts|takes|goes|runs|long|repeat|repeats|repeating|recurring|again|back|forward|up`);

const INSTEAD_OF = phrase('not|instead of|rather than|in place of');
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
  for (const { from, to } of INSTEAD_OF.findAll(words)) {
    const [span] = new Timing(words.slice(to), { expect: 'time' }).spans;
    if (span?.from !== 0) continue;
    const cut = words.slice(from, to + span.to);
    const others = new Timing(without(words, cut), { expect: 'time' });
    const excludes = others.says.repeat && span.kind !== 'time' && words[from - 1]?.normal === 'but';
    if (others.ofKind(span.kind).length > 0 && !excludes) return { cut, old: cut.slice(to - from) };
  }
  return { cut: [], old: [] };
}

export function readDetails(typed: Words, expect?: Slot): Details {
  const { cut, old } = findOld(typed);
  const words = without(typed, cut);
  const timing = new Timing(words, { expect, firm: () => expect !== undefined });
  const place = findPlace(runsOf(timing.rest, words), false);
  const rest = GO_WITH.cut(without(timing.rest, place.words));
  const withWhom = runsOf(rest, words).map((run) => run.slice(COMPANY.find(run)?.from ?? run.length));
  const company = trimPunctuation(withWhom.find((run) => run.length > 0) ?? []);
  const others = without(rest, company);
  return {
    timing,
    when: timing.when,
    leadMin: timing.ofKind('lead')[0]?.amount,
    location: place.text,
    company: textOf(company) || undefined,
    old,
    leftover: withoutMarks(without(others, within(others, PADDING.findAll(others)))),
  };
}

export const givesAnything = ({ timing, leadMin, location, company }: Details): boolean =>
  timing.says.anything || (leadMin ?? location ?? company) !== undefined;
