// A verb of change that stands somewhere else than first: "Omar asked to push lunch to 1", "gym cancel for
// tomorrow".
import { findTitleWords } from '../find/names.ts';
import { isExactlySaved } from '../find/targets.ts';
import type { ChangeRequest, RemoveRequest } from '../requests.ts';
import type { Scene } from '../scene.ts';
import { textOf, tokenise } from '../text/tokenise.ts';
import { says } from '../when/index.ts';
import { phrase, type Words } from '../words/phrase.ts';
import { formsOf } from '../words/words.ts';
import { clauseOf, type Clause } from './clause.ts';
import { readMove } from './move.ts';
import { readRemove } from './remove.ts';
import { isHearsay } from './stories.ts';

const VERBS = formsOf({
  move: `move moving moved shift shifting shifted reschedule rescheduling rescheduled change changing changed
    switch switched swapped prepone`,
  push: 'push pushing pushed postpone postponing postponed bump bumping bumped delay delayed',
  cancel: 'cancel cancelling canceling delete deleting remove removing scrap scrapping nuke drop',
  skip: 'skip skipping',
});
const NEEDING = phrase('[needs|need|has|have|wants|is|are|should|must|will] [to] [be]');
const TO = phrase('to|until|by|back|forward|earlier|later');
const NOT_MEANT =
  phrase(`not|never|don't|didn't|won't|can't|shouldn't|no|without|thinking|tempted|like|should|rather
  |hate|keep|keeps|always|why|wish|refuse|imagine`);
const OPENS_REMOVAL = phrase(`no|not|stop|quit|give up|drop|ditch|bin|take|get rid|can't|won't|i|i'm|i've|we
  |we're|we've|there's`);
const LONGEST_STORY = 12;

type Buried = ChangeRequest | RemoveRequest;

/** It counts only when the words beside the verb are exactly the name of a saved item. */
function isWhole(request: Buried | null, scene: Scene): request is Buried {
  if (!request || request.unread || !request.ref.name) return false;
  return (request.type === 'remove' || says(request.when).anything) && isExactlySaved(request.ref, scene);
}

/** "The vet rang to change my appointment to 3" names the item before the verb. */
function applyPrecedingName(request: Buried | null, before: Words, scene: Scene): Buried | null {
  if (!request || request.ref.name || !(request.ref.sort || request.ref.points)) return request;
  const name = textOf(findTitleWords(before, scene.items));
  return { ...request, ref: { ...request.ref, name, points: undefined } };
}

function readVerb({ words, link }: Clause, scene: Scene): Buried | null {
  const at = words.findIndex(({ normal }) => VERBS.has(normal));
  const [before, after] = [words.slice(0, at), words.slice(at + 1)];
  if (at < 0 || NOT_MEANT.occursIn(before)) return null;

  const verb = tokenise(VERBS.get(words[at]?.normal ?? '') ?? '');
  for (const object of [after, [...NEEDING.trimEnd(before), ...after]]) {
    const command = clauseOf([...verb, ...object], link);
    const request = applyPrecedingName(readMove(command, scene) ?? readRemove(command, scene), before, scene);
    // "Dentist change of address at 3" has no "to", and moves nothing.
    if (isWhole(request, scene) && (request.type === 'remove' || TO.occursIn(after))) return request;
  }
  return null;
}

/** "Passed my test no more driving lessons". The story holds no day, which would have limited the removal. */
function readAfterStory({ words, link, timing }: Clause, scene: Scene): Buried | null {
  const story = words.slice(0, Math.min(timing.spans[0]?.from ?? LONGEST_STORY, LONGEST_STORY));
  for (const { from } of OPENS_REMOVAL.findAll(story)) {
    if (from === 0 || NOT_MEANT.occursIn(words.slice(0, from))) continue;
    const request = readRemove(clauseOf(words.slice(from), link), scene);
    if (isWhole(request, scene) && (request.ref.when ?? request.ref.scope) && !timing.says.time)
      return request;
  }
  return null;
}

export const readBuried = (clause: Clause, scene: Scene): Buried | null =>
  isHearsay(clause.words) ? null : (readVerb(clause, scene) ?? readAfterStory(clause, scene));
