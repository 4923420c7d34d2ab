import { trimCourtesy } from '../words/courtesy.ts';
import { phrase, type Words } from '../words/phrase.ts';
import { Timing } from '../words/timing.ts';
import { opensEvent, opensReminder } from './openings.ts';
import { EDITING } from './split.ts';

const UNDO = phrase(`{no
  |wrong} ((undo|revert|reverse|unsend) {it|that|this|all|the|my|last|previous|one|change|action|thing
    |move|edit|deletion|delete|invite|event|reminder|what (you|i) [just] did|undo}
  |[i] (take|put|bring|change|switch) (it|that|them) back [(how|as|the way|to how) it was]|ctrl [+|-] z)`);
const PAUSE = phrase(',|.|!|;|-|because|and|then');

/** "Undo" may come with a word of regret or a reason. Beside another request it is `mixed`. */
export function readUndo(words: Words): 'alone' | 'mixed' | null {
  const parts = PAUSE.split(words).map(trimCourtesy);
  const others = parts.filter((part) => !UNDO.covers(part));
  if (others.length === parts.length) return null;
  const asks = (part: Words) =>
    opensEvent(part) || opensReminder(part) || EDITING.opens(part) || new Timing(part).says.time;
  return others.some(asks) ? 'mixed' : 'alone';
}
