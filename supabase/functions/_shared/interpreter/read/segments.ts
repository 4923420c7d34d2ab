// Cuts a message at every point where another request could begin.
import { CALENDAR, ME, NUDGE, WEEKDAY } from '../words/fragments.ts';
import { phrase, within, type Phrase, type Words } from '../words/phrase.ts';
import type { Timing } from '../words/timing.ts';
import { findQuotation, touches } from '../words/words.ts';
import type { Link } from './clause.ts';
import { opensReminder } from './openings.ts';

export interface Segment {
  link: Link;
  /** With the linking word at the start, and the punctuation that follows at the end. */
  words: Words;
}

const STOP = phrase(`.|!|?|;|...|..|•`);
const PAUSE = phrase(',|-|:');
const ABBREVIATION = phrase(
  `mr|mrs|ms|dr|prof|st|mt|rd|ave|jr|sr|vs|no|rm|dept|etc|appointment|approximately|${WEEKDAY}`,
);

const LINKS: [Link, Phrase][] = [
  [
    'reason',
    phrase(`because|(cause|since|as|so [that]) (i|i'm|i'll|i've|we|we're|it|it's|he|he's|she|she's|they|they're)
      |(cause|since) (the|my) ~'s|(cause|since|as) (the|my|our) _ (is|are|has|was)
      |otherwise|even (if|though|when)|or (else|i'll|we'll|they'll|it'll)`),
  ],
  ['and', phrase('and|then|also|plus|but|+')],
  // People often run two sentences together: "the rent is due remind me at 9".
  [
    'pause',
    phrase(`[please] (${NUDGE} ${ME}|(can|could|would) you|invite _)|actually|no wait|it will be
  |please (add|put|save|note|book) (it|that|this)|(lol|lmao|haha) _
      |with (a|an) (reminder|alert|alarm)|so|before (they|it)`),
  ],
];
const NO_BREAK_AFTER = phrase(
  "to|that|will|you|please|don't|needn't|not|just|also|and|then|but|so|an|the|said|can|i",
);

const SENTENCE_START = phrase("please|would|could|can|it|it's|the|we|also|thanks|thank|let|tell|check");
const AN_INVITE = phrase('invite (to|for|list)');
/** Dictation has no commas: "call mum at five she's been asking". */
const NEW_SUBJECT = phrase(`(i|i'm|i've|we're|he's|she's|they're|it's) _
  |(take|skip|cancel|delete|remove) (it|that)`);
const EXCUSE = phrase(
  `(due|owing) to _|on account of|(feeling|~'s) (ill|sick|unwell|rough|poorly|away|shut|~ed)`,
);
const OFF_CALENDAR = phrase(`(off|from) (my|the) ${CALENDAR}`);
const FURTHERMORE = phrase('[oh] (and|also|plus|then)');

function linkAt(words: Words, index: number): Link | null {
  const [before, mark, word] = [words[index - 2], words[index - 1], words[index]];
  if (!mark || (word?.kind === 'mark' && word.normal !== '+')) return null;
  if (mark.normal === '\n' || (before?.normal === '\n' && mark.kind === 'mark')) return 'line';
  if (
    mark.text.endsWith('m.') &&
    /^\p{Lu}\p{Ll}/u.test(word?.text ?? '') &&
    SENTENCE_START.lengthAt(words, index) > 0
  ) {
    return 'stop';
  }
  const joined = touches(before, mark) && touches(mark, word);
  if (STOP.covers([mark])) {
    const initial = before?.kind === 'word' && before.text.length === 1 && before.normal !== 'x';
    const abbreviated = before !== undefined && ABBREVIATION.covers([before]) && before.text.length <= 5;
    return mark.normal === '.' && (initial || abbreviated || (joined && word?.normal !== 'please'))
      ? null
      : 'stop';
  }
  const link = LINKS.find(([, wording]) => wording.lengthAt(words, index) > 0)?.[0];
  if (link && !NO_BREAK_AFTER.covers([mark]) && AN_INVITE.lengthAt(words, index) === 0) return link;
  return PAUSE.covers([mark]) && !(joined && mark.normal !== ',') ? 'pause' : null;
}

function findImplicitLink({ words, spans }: Timing, index: number): Link | null {
  if (OFF_CALENDAR.lengthAt(words, index - 3) > 0 && NEW_SUBJECT.lengthAt(words, index) > 0) return 'pause';
  const at = spans.findIndex(({ to }) => to === index);
  if (at < 0) return null;
  if (at === spans.length - 1 && NEW_SUBJECT.lengthAt(words, index) > 0) return 'pause';
  const timeFollows = spans.slice(at + 1).some(({ kind }) => kind === 'time');
  return EXCUSE.lengthAt(words, index) > 0 && spans[0]?.from !== 0 && !timeFollows && !opensReminder(words)
    ? 'reason'
    : null;
}

export function splitSegments(timing: Timing): Segment[] {
  const { words, spans } = timing;
  const quotation = findQuotation(words);
  const wholes = quotation ? [...spans, quotation] : spans;
  const inside = new Set(
    within(
      words,
      wholes.map(({ from, to }) => ({ from: from + 1, to })),
    ),
  );
  const segments: Segment[] = [];
  let [from, link]: [number, Link] = [0, 'stop'];
  words.forEach((word, index) => {
    const next = inside.has(word) ? null : (linkAt(words, index) ?? findImplicitLink(timing, index));
    if (!next) return;
    segments.push({ link, words: words.slice(from, index) });
    // "…. Also remind me" is a further request, as it is after "and".
    [from, link] = [index, next === 'stop' && FURTHERMORE.lengthAt(words, index) > 0 ? 'and' : next];
  });
  return [...segments, { link, words: words.slice(from) }];
}
