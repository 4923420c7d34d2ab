// Reads a clause with details and no subject: "wait, 4:30", "it's at the library", "2pm for 2 hours".
import { IT, type ChangeRequest } from '../requests.ts';
import { textOf } from '../text/tokenise.ts';
import { phrase, without } from '../words/phrase.ts';
import type { Clause } from './clause.ts';
import { givesAnything, readDetails } from './details.ts';
import { readScope } from './reference.ts';

const ALSO = phrase('also|too|as well|plus');
const AND = phrase('[oh] and');

export function readCorrection({ typed, words, expect, corrects }: Clause): ChangeRequest | null {
  const { scope, rest } = readScope(words);
  const details = readDetails(rest, { expect: expect ?? (corrects ? 'time' : undefined) });
  const { when, leadMin, location, company, leftover, timing, old } = details;
  const unread = leftover.length > 0 ? timing.unread : [];
  if (!givesAnything(details) || without(leftover, unread).length > 0) return null;

  const namesAnother = timing.ofKind('date', 'repeat', 'time').length > 0 && timing.rest.length <= 1;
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
