// "And the day after?" repeats the last question with its period shifted.
import type { QuestionRequest, Request } from '../requests.ts';
import type { Scene } from '../scene.ts';
import { offset } from '../spans/days.ts';
import type { Days } from '../spans/values.ts';
import { trimCourtesy } from '../words/courtesy.ts';
import { phrase, type Words } from '../words/phrase.ts';
import { toWords, withoutMarks } from '../words/words.ts';

const PREFIX = "[(what|how) about|what's on|anything] [on] the";
const NEXT_PERIOD = phrase(`${PREFIX} ((day|week) after [that]|(next|following) day|following week)`);
const PREVIOUS_PERIOD = phrase(`${PREFIX} ((day|week) before [that]|previous (day|week))`);
const WEEK = phrase('week');

interface Shift {
  direction: 1 | -1;
  unit: 'day' | 'week';
}

function parseShift(message: Words): Shift | null {
  const words = withoutMarks(trimCourtesy(message));
  const unit = WEEK.occursIn(words) ? 'week' : 'day';
  if (NEXT_PERIOD.covers(words)) return { direction: 1, unit };
  return PREVIOUS_PERIOD.covers(words) ? { direction: -1, unit } : null;
}

function shiftDays(days: Days, { direction, unit }: Shift): Days {
  const date = offset(days, direction);
  return unit === 'week' ? { type: 'around', unit, date } : date;
}

function shiftQuestion(question: QuestionRequest, shifts: Shift[]): Request | null {
  const { when } = question.ref;
  const [timing] = when?.timings ?? [];
  if (!when || !timing?.days) return null;
  const days = timing.days.map((period) => shifts.reduce(shiftDays, period));
  return { ...question, ref: { ...question.ref, when: { ...when, timings: [{ ...timing, days }] } } };
}

/** Consecutive shifts in `history` accumulate. `readEarlier` parses the message that precedes them. */
export function readAdjacentPeriod(
  words: Words,
  { history }: Scene,
  readEarlier: (words: Words) => Request | undefined,
): Request | null {
  const shift = parseShift(words);
  if (!shift) return null;

  const shifts = [shift];
  for (const { text } of history.filter(({ role }) => role === 'user').reverse()) {
    const earlierWords = toWords(text);
    const earlierShift = parseShift(earlierWords);
    if (!earlierShift) {
      const request = readEarlier(earlierWords);
      return request?.type === 'question' ? shiftQuestion(request, shifts) : null;
    }
    shifts.unshift(earlierShift);
  }
  return null;
}
