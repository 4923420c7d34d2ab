// From the words of a message to the requests in it.
import { holdsSecret } from '../../memory/secrets.ts';
import { LIMITS } from '../../schemas/limits.ts';
import type { Request } from '../requests.ts';
import { lastMessage, type Scene } from '../scene.ts';
import { textOf } from '../text/tokenise.ts';
import { says, type Slot } from '../when/index.ts';
import { phrase, type Words } from '../words/phrase.ts';
import { quoted } from '../words/words.ts';
import { EVENT_NOUN, isIdea, type Said } from './join-plans.ts';
import { joinRequests } from './join.ts';
import { FOLLOW_UP } from './question-forms.ts';
import { readClause } from './request.ts';
import { splitClauses } from './split.ts';
import { attachWeather } from './weather/attach.ts';
import { readWeatherFollowUp } from './weather/follow-up.ts';
import { liftWeather } from './weather/lift.ts';

const TOO_MANY = `One message can hold up to ${LIMITS.itemsPerMessage} items, so I haven't saved any. Please send them in parts.`;

function readParts(words: Words, scene: Scene, expect?: Slot): Said[] {
  const clauses = splitClauses(words, scene, expect).filter(({ link }) => link !== 'reason');
  return joinRequests(
    clauses.flatMap((clause) => readClause(clause, scene).map((request) => ({ request, clause }))),
    scene,
  );
}

/** Beside real requests, one that was put politely and not understood is named, and not passed over. */
function leftOut({ request, clause }: Said): Request[] {
  const unread = isIdea(request) || (request.type === 'talk' && request.about === 'off_topic');
  return unread && clause.polite
    ? [{ type: 'remark', text: `I didn't understand ${quoted(textOf(clause.words))}.` }]
    : [];
}

/** Drops the asides. With nothing else in the message, an idea counts if it sounds like a plan. */
function essentials(parts: Said[]): Request[] {
  const requests = parts.map(({ request }) => request);
  const real = requests.filter((request) => request.type !== 'talk' && !isIdea(request));
  const sure = real.filter(({ type }) => type !== 'doubt');
  if (sure.filter(({ type }) => type === 'create').length > LIMITS.itemsPerMessage)
    return [{ type: 'remark', text: TOO_MANY }];
  if (sure.length > 0) return [...sure, ...parts.flatMap(leftOut)];
  if (real.length > 0) return real.slice(0, 1);

  const idea = parts.find(
    ({ request, clause }) => isIdea(request) && (clause.needs || EVENT_NOUN.occursIn(clause.words)),
  );
  const talk = requests.findLast((request) => request.type === 'talk' && request.about !== 'off_topic');
  return [idea?.request ?? talk ?? { type: 'talk', about: 'off_topic' }];
}

function readAlone(words: Words, scene: Scene, expect?: Slot): Request[] {
  const weather = liftWeather(words, scene);
  const checked = weather && attachWeather(weather, readParts(weather.rest, scene, expect), scene);
  const requests = essentials(checked ?? readParts(words, scene, expect));
  // A secret with no time beside it is no plan. Saving it lets the server say why it will not.
  const planned = requests.some((request) => request.type !== 'create' || says(request.when).time);
  return !planned && holdsSecret(textOf(words))
    ? [{ type: 'memory', action: 'save', text: textOf(words) }]
    : requests;
}

/** "What about Friday?" asks the last question again for another day. */
function askedAgain(request: Request, scene: Scene): Request {
  const isBare =
    request.type === 'question'
      ? !request.ref.name && !request.ref.sort
      : request.type === 'change' && request.bare;
  const when = request.type === 'change' ? request.when : 'ref' in request ? request.ref.when : undefined;
  if (!isBare || !when) return request;
  const [last] = readAlone(lastMessage(scene), scene);
  return last?.type === 'question'
    ? { ...last, wants: undefined, ref: { ...last.ref, next: undefined, when } }
    : request;
}

/** `expect` is what an open question asked for, when the message may be its answer. */
export function readMessage(words: Words, scene: Scene, expect?: Slot): Request[] {
  const check = expect ? null : readWeatherFollowUp(words, scene);
  if (check) return [check];
  const requests = readAlone(words, scene, expect);
  return !expect && FOLLOW_UP.opens(words) ? requests.map((request) => askedAgain(request, scene)) : requests;
}
