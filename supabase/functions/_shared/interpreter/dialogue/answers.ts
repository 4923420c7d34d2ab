// Reads a message as the answer to the open question. Null means that it is a new topic.
import type { Question } from '../act/outcome.ts';
import { lacksThreshold, leadIsOff } from '../act/weather.ts';
import { findTargets } from '../find/targets.ts';
import { termsOf } from '../find/terms.ts';
import { amend } from '../read/amend.ts';
import { namesIn } from '../read/invite.ts';
import { readMessage } from '../read/message.ts';
import { readReference } from '../read/reference.ts';
import { findSignals, temperatureAt } from '../read/signals.ts';
import { meansIt, type CreateRequest, type Reference, type Request } from '../requests.ts';
import type { Scene } from '../scene.ts';
import { mergeWhen, says } from '../when/index.ts';
import { trimCourtesy } from '../words/courtesy.ts';
import { phrase, type Words } from '../words/phrase.ts';
import { Timing } from '../words/timing.ts';

interface Reply {
  words: Words;
  request: Request;
  question: Question;
  scene: Scene;
}
type Reader = (reply: Reply) => Request[] | null;

const REPEATING_VERB = phrase('[just|only] [cancel|delete|remove|skip|move|change|stop|do|for]');
const ONCE = phrase('{just|only|the|this|that|it} (one|once|occurrence|time) [only|off]');
const LONGEST_SHORT_ANSWER = 8;

const referenceOf = (request: Request): Reference | undefined =>
  'ref' in request ? request.ref : request.type === 'create' ? request.lead?.anchor : undefined;

function withReference(request: Request, ref: Reference): Request {
  if ('ref' in request) return { ...request, ref };
  return request.type === 'create' && request.lead ? { ...request, lead: { ...request.lead, anchor: ref } } : request;
}

/** "Remind me at 5" and "the dentist is at 3" carry on about the dentist. "Gym at 6" does not. */
function carriesOn(plan: CreateRequest, { title }: CreateRequest): boolean {
  const known = termsOf(`${plan.title} ${plan.lead?.anchorTitle ?? ''}`).all;
  return termsOf(title).telling.every((term) => known.includes(term));
}

const readWhen: Reader = ({ words, request, question: { slot, awaits }, scene }) => {
  const [first, ...others] = readMessage(words, scene, slot ?? 'date');
  if (!first) return null;
  const extra = (first.type === 'weather' || first.type === 'invite') && meansIt(first.ref);
  if (extra && request.type === 'create') return [request, first, ...others];

  const details = first.type === 'change' && meansIt(first.ref) ? first : null;
  const settled = awaits === 'wording' ? { unread: undefined } : {};
  if (request.type === 'create') {
    const more = details ?? (first.type === 'create' && carriesOn(request, first) ? first : null);
    return more && [amend({ ...request, ...settled }, more, slot), ...others];
  }
  if (request.type !== 'change' || !details) return null;
  const when = mergeWhen(request.when, details.when, slot);
  const ref = { ...request.ref, scope: details.ref.scope ?? request.ref.scope };
  return [{ ...request, ...settled, ref, when, location: details.location ?? request.location }, ...others];
};

const readDays: Reader = ({ words, request, question: { slot }, scene }) => {
  const [first] = readMessage(words, scene, slot);
  const ref = referenceOf(request);
  if (first?.type !== 'change' || !first.bare || !ref?.when) return null;
  return [withReference(request, { ...ref, when: mergeWhen(ref.when, first.when, slot) })];
};

const readItem: Reader = ({ words, request, question: { choices = [], awaits }, scene }) => {
  const { ref: said } = readReference(REPEATING_VERB.trimStart(trimCourtesy(words)), scene);
  const offered = choices.flatMap((choice) => (choice.request && referenceOf(choice.request)) ?? []);
  const [ref] = offered;
  if (!ref || (meansIt(said) && !said.many)) return null;

  const ids = offered.flatMap(({ itemIds = [] }) => itemIds);
  const among = (items: Scene['items']) => {
    const search = findTargets({ ...said, points: false }, { ...scene, items }).value;
    return search?.targets.length && (search.sure || items !== scene.items) ? search.targets : null;
  };
  const targets = among(scene.items.filter(({ id }) => ids.includes(id))) ?? (awaits === 'item' && said.name ? among(scene.items) : null);
  const itemIds = targets?.flatMap(({ items }) => items.map(({ id }) => id));
  return itemIds ? [withReference(request, { ...ref, itemIds, when: ref.when ?? (said.name ? said.when : undefined), many: said.many })] : null;
};

const readScope: Reader = ({ words, request, question: { choices = [] }, scene }) => {
  const answer = REPEATING_VERB.trimStart(trimCourtesy(words));
  const { ref: said } = readReference(answer, scene);
  const ref = choices[0]?.request && referenceOf(choices[0].request);
  if (!ref) return null;
  if (ONCE.covers(answer)) return [withReference(request, { ...ref, scope: 'one' })];
  const titles = scene.items.filter(({ id }) => ref.itemIds?.includes(id)).flatMap(({ title }) => termsOf(title).all);
  if (!termsOf(said.name).all.every((term) => titles.includes(term)) || !(said.scope ?? said.next ?? said.when)) return null;
  const when = said.when && !says(said.when).repeat ? said.when : ref.when;
  return [withReference(request, { ...ref, scope: said.scope, next: said.next, when })];
};

const readThreshold: Reader = ({ words, request, scene }) => {
  if (request.type !== 'weather') return null;
  const { units } = scene.user;
  const stated = findSignals(words, units).find(({ threshold }) => threshold !== undefined);
  const bare = words.length <= LONGEST_SHORT_ANSWER ? words.map((_, at) => temperatureAt(words, at, units)).find(Boolean) : null;
  const threshold = stated?.threshold ?? bare?.celsius;
  if (threshold === undefined) return null;
  const open = request.wishes.find(lacksThreshold);
  const offsetMin = new Timing(words).ofKind('lead')[0]?.amount;
  const filled = (wish: typeof open & object) => ({ ...wish, rule: stated?.rule ?? wish.rule, threshold, offsetMin: offsetMin ?? wish.offsetMin });
  return [{ ...request, wishes: request.wishes.map((wish) => (wish === open ? filled(wish) : wish)) }];
};

const readLead: Reader = ({ words, request }) => {
  const timing = new Timing(trimCourtesy(words), { expect: 'length' });
  const minutes = timing.amountOf('lead', 'length', 'number');
  if (minutes === undefined) return null;
  if (request.type === 'create') return [{ ...request, lead: { ...request.lead, minutes } }];
  if (request.type !== 'weather') return null;
  const wishes = request.wishes.map((wish) => (leadIsOff(wish) || request.at ? { ...wish, offsetMin: minutes } : wish));
  return [{ ...request, wishes, at: undefined }];
};

const readFriends: Reader = ({ words, request }) =>
  request.type === 'invite' ? [{ ...request, friends: namesIn(phrase('invite').trimStart(trimCourtesy(words))) }] : null;

const READERS: Record<Question['awaits'], Reader> = {
  when: readWhen,
  wording: readWhen,
  days: readDays,
  item: readItem,
  consent: readItem,
  scope: readScope,
  threshold: readThreshold,
  lead: readLead,
  friends: readFriends,
};

/** True for a message that stands on its own, whatever was asked. */
export function isNewTopic(words: Words, scene: Scene, asked?: Request): boolean {
  return readMessage(words, scene).some((request) => {
    if (request.type === 'create') return request.form === 'command' || (says(request.when).time && says(request.when).day && !phrase('one').occursIn(words) && request.title !== '');
    if (request.type === 'question') return phrase("what|what's|when|when's|where|do|am|show|any|anything|how|list").occursIn(words) && !phrase('(how|what) about').occursIn(words);
    if (request.type === 'memory') return true;
    return 'ref' in request && request.ref.name !== '' && request.type !== asked?.type;
  });
}

export function readAnswer(reply: Reply): Request[] | null {
  const { awaits } = reply.question;
  const free = awaits === 'when' || awaits === 'wording' || awaits === 'days';
  return free || !isNewTopic(reply.words, reply.scene, reply.request) ? READERS[awaits](reply) : null;
}
