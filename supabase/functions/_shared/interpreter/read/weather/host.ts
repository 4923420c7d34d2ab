// Resolves the target item of a weather check from the tokens outside the weather phrase.
import { isExactlySaved, isKnown } from '../../find/targets.ts';
import { type Reference, IT } from '../../requests.ts';
import type { Scene } from '../../scene.ts';
import { I_HAVE, I_AM } from '../../words/fragments.ts';
import { phrase, type Words } from '../../words/phrase.ts';
import { runsOf } from '../../words/words.ts';
import type { Said } from '../join-plans.ts';
import { readReference } from '../reference.ts';
import { isSpeech } from '../stories.ts';

const INTRODUCING = phrase('before|for|on|to|of|at|during|from');
const NAME_ENDS = phrase(',|.|;|!|?|but|so');
/** Generic references to an item that is already in focus: "each game", "before kick-off". */
const ANY_PLAN =
  phrase(`{the|my|our|each|every|that|this|it|his|her|their} {game|games|match|matches|session|sessions
  |practice|event|outing|thing|day|start|starts|begins|kick [-] off|kickoff|(i|we) (go|start|play|leave)}`);
const HAS_PLAN = phrase(`${I_HAVE}|${I_AM} ~ing`);
const ADVERBS = phrase('{better|best|rather|maybe|perhaps|instead|ideally|probably|preferably|,}');
const KEEPING = phrase('keep|leave');
const MAX_LABEL_WORDS = 2;
const MAX_NAME_COUNT = 4;

/** Returns the token runs of `own` that follow a preposition in `whole`. */
function findPrepositionObjects(own: Words, whole: Words): Words[] {
  const runs = runsOf(own, whole).flatMap((run) => NAME_ENDS.split(run));
  return runs
    .flatMap((run) =>
      run.flatMap((word, index) =>
        INTRODUCING.lengthAt(whole, whole.indexOf(word) - 1) > 0 ? [run.slice(index)] : [],
      ),
    )
    .slice(0, MAX_NAME_COUNT);
}

/** Returns IT when `words` match no item and are not in the position of a name. */
export function findHostReference({ clause: { words } }: Said, whole: Words, scene: Scene): Reference {
  const { ref } = readReference(words, scene);
  if (KEEPING.opens(words)) return IT;
  if (!ref.name) return ref;
  if (ADVERBS.covers(words)) return IT;
  const objects = findPrepositionObjects(words, whole);
  const names = objects.filter((name) => !ANY_PLAN.covers(name));
  const isGeneral = objects.length > 0 && names.length === 0;
  if (isGeneral && scene.focus?.cause === 'created') return IT;
  if (isExactlySaved({ ...ref, when: undefined }, scene)) return ref;

  const named = names.map((name) => readReference(name, scene).ref).filter(({ name }) => name);
  const known = [ref, ...named].find((each) => isKnown(each, scene));
  const isLabel = !isGeneral && words.length <= MAX_LABEL_WORDS && !isSpeech(words);
  return known ?? (named.length > 0 || isLabel || HAS_PLAN.opens(words) || ref.when ? ref : IT);
}
