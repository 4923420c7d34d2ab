// Reads a request for a free slot: "when should I go for a run?", "find me an hour tomorrow".
import { LIMITS } from '../../schemas/limits.ts';
import type { QuestionRequest } from '../requests.ts';
import { I_AM, ME } from '../words/fragments.ts';
import { outside, phrase, without, type Words } from '../words/phrase.ts';
import { Timing } from '../words/timing.ts';
import { tidyTitle, titleText } from './title.ts';

const USUAL_SLOT_MIN = 60;
const SLOT = '(time|times|slot|slots|gap|gaps|window|opening|openings|spot|break|block [of time]|room)';

const SEEKING = phrase(`(when|what time|what day) (should|can|could|shall) (i|we)|do (i|we) have time (for|to)
  |when (am i|are we|${I_AM}) [next] (free|available)
  |when do (i|we) have [a|an|any|some] ([free|spare] ${SLOT}|free|spare)
  |(find|suggest|pick|recommend|propose|look for) [${ME}] [a|an|some|the] {good|best|free|open
    |spare} ${SLOT}
  |(what's|when's|(what|when) (is|would be)) (a|the|my) (good|best|better|next|free) [free] (${SLOT}|day)
  |(any|do (i|we) have [a|an|any]|for an) ((free|spare|open) ${SLOT}|gap|gaps|opening|openings
    |block [of time])`);
/** These seek a slot only when a length follows. */
const FINDING = phrase(`find [${ME}]|when do (i|we) have`);
const FREE = phrase('free|spare');
const NO_SLOT = phrase("day off|expect|room (for|at)|next time (i|we|i'm)");
const PADDING = phrase('fit [in]|squeeze [in]|schedule|book|plan|do|have|go (for|to)|free|spare|for|to|in|?');

export function readFreeTime(words: Words): QuestionRequest | null {
  const measured = new Timing(FREE.cut(words), { firm: ({ kind }) => kind === 'length' });
  const [length] = measured.ofKind('length');
  const rest = without(words, measured.wordsOf('length'));
  const found = FINDING.lengthAt(measured.words, 0);
  const seeking = SEEKING.find(rest) ?? (found > 0 && found === length?.from ? { from: 0, to: found } : null);
  if (!seeking || NO_SLOT.occursIn(rest)) return null;

  const timing = new Timing(outside(rest, [seeking]));
  const subject = PADDING.trim(without(timing.rest, rest.slice(0, seeking.from)));
  return {
    type: 'question',
    ref: { name: titleText(tidyTitle(subject, rest, false)), when: timing.when },
    freeSlotMin: Math.min(Math.max(Math.round(length?.amount ?? USUAL_SLOT_MIN), 1), LIMITS.durationMin),
  };
}
