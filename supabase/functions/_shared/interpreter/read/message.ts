// From the words of a message to the requests in it.
import { holdsSecret } from '../../memory/secrets.ts';
import { LIMITS } from '../../schemas/limits.ts';
import type { Request } from '../requests.ts';
import { lastMessage, type Scene } from '../scene.ts';
import { textOf } from '../text/tokenise.ts';
import { says, type Slot } from '../when/index.ts';
import type { Words } from '../words/phrase.ts';
import { quoted, toWords } from '../words/words.ts';
import { readAdjacentPeriod } from './adjacent-period.ts';
import { followUp } from './follow-up.ts';
import { EVENT_NOUN, isIdea, type Said } from './join-plans.ts';
import { joinRequests } from './join.ts';
import { readClause } from './request.ts';
import { checkSizeLimits, TOO_MANY_ITEMS } from './size-limits.ts';
import { splitClauses } from './split.ts';
import { isSpeech } from './stories.ts';
import { attachWeather } from './weather/attach.ts';
import { checkCompoundRemoval, expandCompoundCheck } from './weather/compound.ts';
import { readWeatherFollowUp } from './weather/follow-up.ts';
import { liftWeather } from './weather/lift.ts';

const LONGEST_FOLLOW_UP = 12;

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
  if (sure.filter(({ type }) => type === 'create').length > LIMITS.itemsPerMessage) return [TOO_MANY_ITEMS];
  if (sure.length > 0) return [...sure, ...parts.flatMap(leftOut)];
  if (real.length > 0) return real.slice(0, 1);

  const idea = parts.find(
    ({ request, clause }) => isIdea(request) && (clause.needs || EVENT_NOUN.occursIn(clause.words)),
  );
  const talk = requests.findLast((request) => request.type === 'talk' && request.about !== 'off_topic');
  return [idea?.request ?? talk ?? { type: 'talk', about: 'off_topic' }];
}

function readAlone(words: Words, scene: Scene, expect?: Slot): Request[] {
  const refusal = checkSizeLimits(words);
  if (refusal) return [refusal];
  const weather = liftWeather(expandCompoundCheck(words, scene), scene);
  const checked = weather && attachWeather(weather, readParts(weather.rest, scene, expect), scene);
  const requests = essentials(checked ?? readParts(words, scene, expect));
  const ambiguity = checkCompoundRemoval(words, requests, scene);
  if (ambiguity) return [ambiguity];
  // A secret with no time beside it is no plan. Saving it lets the server say why it will not.
  const planned = requests.some((request) => request.type !== 'create' || says(request.when).time);
  return !planned && holdsSecret(textOf(words))
    ? [{ type: 'memory', action: 'save', text: textOf(words) }]
    : requests;
}

function readAfterLast(words: Words, scene: Scene): Request[] {
  const question = readAdjacentPeriod(words, scene, (earlier) => readAlone(earlier, scene).at(-1));
  if (question) return [question];

  const checks = readWeatherFollowUp(words, scene);
  const requests = checks ?? readAlone(words, scene);
  const [first] = requests;
  const previous = lastMessage(scene);
  const isComplete = checks || (first?.type === 'create' && says(first.when).anything);
  const last = isComplete ? undefined : readAlone(previous, scene).at(-1);
  if (!last) return requests;

  // "Gym", then "tomorrow at 7": the time is the gym's, and no correction to something earlier.
  const wasSubject = last.type === 'talk' && last.about === 'off_topic' && !isSpeech(previous);
  if (wasSubject && first?.type === 'change' && first.bare && !first.corrects) {
    return readAlone(toWords(`${textOf(previous)} ${textOf(words)}`), scene);
  }
  return requests.map((request) => followUp(request, last, words, scene));
}

/** `expect` is what an open question asked for, when the message may be its answer. */
export function readMessage(words: Words, scene: Scene, expect?: Slot): Request[] {
  const mayFollow = !expect && words.length <= LONGEST_FOLLOW_UP && scene.history.length > 0;
  return mayFollow ? readAfterLast(words, scene) : readAlone(words, scene, expect);
}
