// A verb of change that stands somewhere else than first: "Omar asked to push lunch to 1", "gym cancel for
// tomorrow".
import { isExactlySaved } from '../find/targets.ts';
import type { ChangeRequest, RemoveRequest } from '../requests.ts';
import type { Scene } from '../scene.ts';
import { tokenise } from '../text/tokenise.ts';
import { says } from '../when/index.ts';
import { phrase } from '../words/phrase.ts';
import { formsOf } from '../words/words.ts';
import { clauseOf, type Clause } from './clause.ts';
import { readMove } from './move.ts';
import { readRemove } from './remove.ts';
import { isHearsay } from './stories.ts';

const VERBS = formsOf({
  move: 'move moving moved shift shifting shifted reschedule rescheduling rescheduled change changing changed switch switched prepone',
  push: 'push pushing pushed postpone postponing postponed bump bumping bumped delay delayed',
  cancel: 'cancel cancelling canceling delete deleting remove removing scrap scrapping nuke',
  skip: 'skip skipping',
});
const NEEDING = phrase('[needs|need|has|have|wants|is|are|should|must|will] [to] [be]');
const TO = phrase('to|until|by|back|forward|earlier|later');
const NOT_MEANT =
  phrase(`not|never|don't|didn't|won't|can't|shouldn't|no|without|thinking|tempted|like|should|rather
  |hate|keep|keeps|always|why`);

/** It counts only when the words beside the verb are exactly the name of a saved item. */
export function readBuried({ words, link }: Clause, scene: Scene): ChangeRequest | RemoveRequest | null {
  const at = words.findIndex(({ normal }) => VERBS.has(normal));
  const [before, after] = [words.slice(0, at), words.slice(at + 1)];
  if (at < 0 || NOT_MEANT.occursIn(before) || isHearsay(words)) return null;

  const verb = tokenise(VERBS.get(words[at]?.normal ?? '') ?? '');
  for (const object of [after, [...NEEDING.trimEnd(before), ...after]]) {
    const command = clauseOf([...verb, ...object], link);
    const request = readMove(command, scene) ?? readRemove(command, scene);
    const isWhole = request && !request.unread && (request.type === 'remove' || says(request.when).anything);
    // "Dentist change of address at 3" has no "to", and moves nothing.
    const isMove = request?.type !== 'change' || TO.occursIn(after);
    if (isWhole && isMove && request.ref.name && isExactlySaved(request.ref, scene)) return request;
  }
  return null;
}
