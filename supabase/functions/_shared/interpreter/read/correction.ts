// Reads a clause with details and no subject: "wait, 4:30", "it's at the library", "2pm for 2 hours".
import { IT, type ChangeRequest } from '../requests.ts';
import { textOf } from '../text/tokenise.ts';
import { I_HAVE, I_WANT } from '../words/fragments.ts';
import { phrase, without } from '../words/phrase.ts';
import type { Clause } from './clause.ts';
import { givesAnything, readDetails, type Details } from './details.ts';
import { readScope } from './reference.ts';

const ALSO = phrase('also|too|as well|plus');
const PREFERRING = phrase('better|make it');
const HALF_OF_DAY = phrase("[it's|that's] (am|pm) [not (am|pm)]");
const OWN_PLAN =
  phrase(`${I_HAVE}|i'll|i will|${I_WANT} (a|an|to)|(a|my) date|pick|take|put|go (to|up|back)|back
  |that's it|maybe|perhaps`);
const IT_IS = phrase("it|it's|it'll|that|that's");
const AND = phrase('[oh] and');

/**
 * "I have a date tomorrow at 7" and "back in 10 minutes" are all small words, and still not about the last
 * item.
 */
function isOwnPlan({ timing: { rest, says }, location }: Details): boolean {
  return OWN_PLAN.occursIn(rest) || (location !== undefined && says.day && says.time && !IT_IS.opens(rest));
}

export function readCorrection({ typed, words, expect, corrects }: Clause): ChangeRequest | null {
  const { scope, rest } = readScope(words);
  const details = readDetails(rest, {
    expect:
      expect ?? (corrects || PREFERRING.occursIn(words) || HALF_OF_DAY.covers(words) ? 'time' : undefined),
  });
  const { when, leadMin, location, company, leftover, timing, old } = details;
  const unread = leftover.length > 0 ? timing.unread : [];
  if (!givesAnything(details) || without(leftover, unread).length > 0) return null;

  if (!expect && !corrects && isOwnPlan(details)) return null;

  const namesAnother =
    timing.spans.some(
      ({ said }) => said.days ?? said.times ?? said.repeat?.weekdays ?? said.repeat?.nthDays,
    ) &&
    timing.rest.length <= 1 &&
    !IT_IS.opens(timing.rest);
  return {
    type: 'change',
    ref: { ...IT, scope },
    bare: true,
    corrects: corrects || old.length > 0,
    adds: namesAnother && !corrects && (ALSO.occursIn(typed) || AND.opens(typed)),
    when,
    leadMin,
    location,
    company,
    unread: unread.length > 0 ? { text: textOf(unread) } : undefined,
  };
}
