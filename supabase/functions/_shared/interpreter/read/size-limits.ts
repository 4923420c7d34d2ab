// Limits on the size of a message, checked before the readers run, since each of them rescans its clause.
import { LIMITS } from '../../schemas/limits.ts';
import type { Request } from '../requests.ts';
import { TOO_MANY_SPANS } from '../when/index.ts';
import type { Words } from '../words/phrase.ts';
import { Timing } from '../words/timing.ts';
import { splitSegments } from './segments.ts';

/** Allows four comma-separated segments for each item. */
const MAX_SEGMENT_COUNT = 4 * LIMITS.itemsPerMessage;
/** Counts only the words outside time spans, so that a long list of dates is allowed. */
const MAX_SEGMENT_WORDS = 80;

export const TOO_MANY_ITEMS: Request = {
  type: 'remark',
  text: `One message can hold up to ${LIMITS.itemsPerMessage} items, so I haven't saved any. Please send them in parts.`,
};
const SEGMENT_TOO_LONG: Request = {
  type: 'remark',
  text: `I can follow up to ${MAX_SEGMENT_WORDS} words without a pause, so I haven't saved anything. Please send it in shorter sentences.`,
};

/** Returns the refusal for the first limit that `words` exceeds, or null. */
export function checkSizeLimits(words: Words): Request | null {
  if (words.length <= Math.min(MAX_SEGMENT_COUNT, MAX_SEGMENT_WORDS)) return null;
  const timing = new Timing(words);
  const segments = splitSegments(timing);
  if (segments.length > MAX_SEGMENT_COUNT) return TOO_MANY_ITEMS;
  if (timing.when.doubt?.question === TOO_MANY_SPANS) return { type: 'remark', text: TOO_MANY_SPANS };

  const counted = new Set(timing.rest.filter(({ kind }) => kind !== 'mark'));
  const wordCounts = segments.map((segment) => segment.words.filter((word) => counted.has(word)).length);
  return Math.max(...wordCounts) > MAX_SEGMENT_WORDS ? SEGMENT_TOO_LONG : null;
}
