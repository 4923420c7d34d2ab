// Keeps weather remarks out of the title: "barbecue on Sunday at 2, hope it doesn't rain".
import { findTitleWords } from '../../find/names.ts';
import type { Scene } from '../../scene.ts';
import { isContentWord } from '../../spans/site.ts';
import { trimCourtesy } from '../../words/courtesy.ts';
import { phrase, type Words } from '../../words/phrase.ts';
import { Timing } from '../../words/timing.ts';
import { clauseOf } from '../clause.ts';
import { readOpening } from '../openings.ts';
import { EDITING } from '../split.ts';

const BREAK = phrase(',|.|;|!|?|-');
const CARRIES_ON = phrase('with|at|in|invite|except|unless|until|to');

function statesPlan(words: Words): boolean {
  const { timing, plain } = clauseOf(words, 'stop');
  return timing.says.time && (readOpening(plain, false)?.subject ?? plain).some(isContentWord);
}

/** Returns the tokens of `rest` that follow a complete plan, share a clause with `signals` and hold no request. */
export function findWeatherRemarks(rest: Words, whole: Words, signals: Words, { items }: Scene): Words {
  const parts = BREAK.split(whole).filter((part) => part.some((word) => signals.includes(word)));
  const start = parts[0]?.[0]?.start ?? 0;
  if (!statesPlan(rest.filter(({ end }) => end <= start))) return [];
  return parts.flatMap((part) => {
    const left = part.filter((word) => rest.includes(word));
    const said = trimCourtesy(left);
    const asks = CARRIES_ON.opens(said) || EDITING.opens(said) || readOpening(said, false) !== null;
    return asks || findTitleWords(said, items).length > 0 || new Timing(said).says.anything ? [] : left;
  });
}
