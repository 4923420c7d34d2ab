// People answer in whole sentences, which must not become plans of their own.
import { termsOf } from '../find/terms.ts';
import { isSpeech } from '../read/stories.ts';
import { IT, type ChangeRequest, type CreateRequest } from '../requests.ts';
import { collectWhen, says, type Slot } from '../when/index.ts';
import { NEEDING, trimCourtesy } from '../words/courtesy.ts';
import { I_HAVE } from '../words/fragments.ts';
import { phrase, type Words } from '../words/phrase.ts';
import { Timing } from '../words/timing.ts';
import { isPunctuation } from '../words/words.ts';

const CHATTY = phrase(',|...|..|so|says|said|starts|opens|doors|kick [-] off|kickoff');
const NO_ANSWER = phrase(
  `${I_HAVE}|${NEEDING}|also|but|not|can't|don't|won't|doesn't|isn't|busy|except|or|was`,
);

/** "Remind me at 5" and "the dentist is at 3" carry on about the dentist. "Gym at 6" does not. */
export function carriesOn(plan: CreateRequest, { title, form, location = '' }: CreateRequest): boolean {
  const known = termsOf(`${plan.title} ${plan.lead?.anchorTitle ?? ''} ${location}`).all;
  const suppliesSubject = !plan.title && !plan.lead && form !== 'command' && plan.kind === 'reminder';
  return suppliesSubject || termsOf(title).telling.every((term) => known.includes(term));
}

/**
 * "AM, worse luck" and "5 suits me fine" open with what was asked for, and are too little for a plan of
 * their own.
 */
export function isWordyAnswer({ form, when }: CreateRequest, words: Words, expect?: Slot): boolean {
  const { time, day, repeat } = says(when);
  const timing = new Timing(trimCourtesy(words), { expect });
  const opensWithIt = form !== 'command' && timing.spans[0]?.from === 0 && !(time && (day || repeat));
  return opensWithIt && (!time || isSpeech(timing.rest) || timing.rest.slice(0, 1).some(isPunctuation));
}

/** "She can only do 8", "it says 19:30 on the ticket": the sentence holds just the one thing asked for. */
export function answerWithin(typed: Words, expect: Slot = 'date'): ChangeRequest | null {
  const words = trimCourtesy(typed);
  const { spans, says: told } = new Timing(words, { expect });
  const wantsTime = expect === 'time' || expect === 'meridiem';
  const given = spans.filter(({ said }) => (wantsTime ? said.times : (said.days ?? said.repeat)));
  const saysMore = wantsTime ? told.day || told.repeat : told.time;
  const isSentence = (isSpeech(words) || CHATTY.occursIn(words)) && !NO_ANSWER.occursIn(typed);
  return isSentence && given.length === 1 && !saysMore
    ? { type: 'change', ref: IT, when: collectWhen(given) }
    : null;
}
