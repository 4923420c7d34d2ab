// Reads a request to put back a skipped or moved occurrence.
import { isKnown } from '../find/targets.ts';
import type { RestoreRequest } from '../requests.ts';
import type { Scene } from '../scene.ts';
import { phrase, type Words } from '../words/phrase.ts';
import { afterCommand, type Clause } from './clause.ts';
import { readReference } from './reference.ts';

const AS_USUAL = "[the|it's] (usual|normal|original|regular) [time|day|slot]";
const RESTORING = phrase(
  'restore|reinstate|unskip|uncancel|un - (skip|cancel)|resume|unpause|(bring|put|add) back',
);
const PUTTING = phrase('bring|put|add|move|change|set');
const BACK = phrase(`back [on|in] [(to|at) ${AS_USUAL}]`);
const ON_AGAIN = phrase(
  `[is|are] (back on [again]|on again|(on|happening|going ahead) after all)|back to ${AS_USUAL}`,
);

function namingWords(clause: Clause): Words | null {
  const { words, plain, timing } = clause;
  // "Put it back an hour" is a move.
  const put = timing.ofKind('shift').length === 0 && BACK.closes(plain) && afterCommand(clause, PUTTING);
  if (put) return BACK.cut(put);
  return ON_AGAIN.occursIn(words) ? PUTTING.trimStart(ON_AGAIN.cut(words)) : afterCommand(clause, RESTORING);
}

export function readRestore(clause: Clause, scene: Scene): RestoreRequest | null {
  const words = namingWords(clause);
  const ref = words && readReference(words, scene).ref;
  return ref && (ref.name ? isKnown(ref, scene) : ref.points || scene.focus)
    ? { type: 'restore', ref }
    : null;
}
