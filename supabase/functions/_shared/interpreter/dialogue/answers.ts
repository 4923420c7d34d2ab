// Reads a typed answer to the open question. Null means that it is none.
import type { Item } from '../../schemas/item.ts';
import { idsOf } from '../act/choose.ts';
import type { Question } from '../act/outcome.ts';
import { lacksThreshold, leadIsOff } from '../act/weather.ts';
import { findTargets } from '../find/targets.ts';
import { termsOf } from '../find/terms.ts';
import { amend } from '../read/amend.ts';
import { namesIn } from '../read/invite.ts';
import { THE_EVE } from '../read/lead.ts';
import { readMessage } from '../read/message.ts';
import { readReference } from '../read/reference.ts';
import { isSpeech } from '../read/stories.ts';
import { tidyTitle, titleText } from '../read/title.ts';
import { findSignals, temperatureAt } from '../read/weather/signals.ts';
import { meansIt, referenceOf, withReference } from '../requests.ts';
import type { Reference, Request } from '../requests.ts';
import type { Scene } from '../scene.ts';
import { tokenise } from '../text/tokenise.ts';
import { collectWhen, mergeWhen, says } from '../when/index.ts';
import { trimCourtesy } from '../words/courtesy.ts';
import { phrase, type Words } from '../words/phrase.ts';
import { NO_TIME, Timing } from '../words/timing.ts';
import { isUnsure } from './chips.ts';
import { isNewTopic } from './topic.ts';
import { answerWithin, carriesOn, isWordyAnswer } from './wordy.ts';

interface Reply {
  words: Words;
  request: Request;
  question: Question;
  scene: Scene;
}
type Reader = (reply: Reply) => Request[] | null;

const SAME_VERB = phrase("just|only|cancel|delete|remove|skip|move|change|do|for|invite|it's|i mean");
const SUGGESTING = phrase('(how|what) about');
/** A day part in an answer. In any other message the same tokens are a greeting. */
const DAY_PART_FIRST = phrase('(morning|afternoon|evening) , (and|but|for|only|until|with|obviously)');
const ENDS_IN_HALF = phrase(', (am|pm)');
const WHEN_I = phrase('when (i|we)');
const ONCE = phrase('{just|only|the|this|that|it} (one|once|occurrence|time) [only|off]');
const FOR_GOOD = phrase("stop [it]|end it|(i'm|i am) quitting|i quit|[the] rest");
const LONGEST_SHORT_ANSWER = 8;

const readWhen: Reader = ({ words, request, question: { slot, awaits }, scene }) => {
  const [first, ...others] = readMessage(
    DAY_PART_FIRST.opens(words)
      ? [...tokenise('in the'), ...words]
      : (SUGGESTING.after(trimCourtesy(words)) ?? words),
    scene,
    slot ?? 'date',
  );
  if (!first) return null;
  // "Set a reminder", then "call mum".
  const isSubject =
    first.type === 'talk' && first.about === 'off_topic' && !isSpeech(words) && !isUnsure(words);
  if (isSubject && request.type === 'create' && !request.title && !request.lead) {
    return [{ ...request, title: titleText(tidyTitle(trimCourtesy(words), words, true)) }];
  }
  const isExtra = (first.type === 'weather' || first.type === 'invite') && meansIt(first.ref);
  if (isExtra && request.type === 'create') return [request, first, ...others];

  const details = first.type === 'change' && meansIt(first.ref) ? first : null;
  const settled = awaits === 'wording' ? { unread: undefined } : {};
  if (request.type === 'create') {
    const more =
      details ??
      (first.type === 'create' && (carriesOn(request, first) || isWordyAnswer(first, words, slot))
        ? first
        : null) ??
      (awaits === 'when' && !isNewTopic(WHEN_I.after(words) ?? words, scene)
        ? answerWithin(words, slot)
        : null);
    return more && [amend({ ...request, ...settled }, more, slot), ...others];
  }
  if (!details) return null;
  if (request.type === 'snooze') {
    return [{ ...request, until: mergeWhen(request.until ?? NO_TIME, details.when, slot) }];
  }
  if (request.type !== 'change') return null;
  const when = mergeWhen(request.when, details.when, slot);
  const ref = { ...request.ref, scope: details.ref.scope ?? request.ref.scope };
  return [{ ...request, ...settled, ref, when, location: details.location ?? request.location }, ...others];
};

const readDays: Reader = ({ words, request, question: { slot }, scene }) => {
  const [first] = readMessage(words, scene, slot);
  const ref = referenceOf(request);
  if (first?.type !== 'change' || !first.bare || !ref) return null;

  return [withReference(request, { ...ref, when: mergeWhen(ref.when ?? NO_TIME, first.when, slot) })];
};

const offered = ({ choices = [] }: Question): Reference[] =>
  choices.flatMap(({ request }) => (request && referenceOf(request)) ?? []);

const readItem: Reader = ({ words, request, question, scene }) => {
  const { ref: said } = readReference(SAME_VERB.trimStart(trimCourtesy(words)), scene);
  const refs = offered(question);
  const [ref] = refs;
  if (!ref || (meansIt(said) && !said.many)) return null;

  const among = (items: Item[]) => findTargets({ ...said, points: false }, { ...scene, items }).value;
  const ids = new Set(refs.flatMap(({ itemIds = [] }) => itemIds));
  const chosen = among(scene.items.filter(({ id }) => ids.has(id)));
  // Only a few items fit on chips, so the answer may name another.
  const other = question.awaits === 'item' && said.name ? among(scene.items) : undefined;
  const { targets = [] } = (chosen?.targets.length || !other?.sure ? chosen : other) ?? {};
  if (targets.length === 0) return null;
  const itemIds = targets.flatMap(({ items }) => idsOf(items));
  return [
    withReference(request, {
      ...ref,
      itemIds,
      many: said.many,
      when: ref.when ?? (said.name ? said.when : undefined),
    }),
  ];
};

const readScope: Reader = ({ words, request, question, scene }) => {
  const [ref] = offered(question);
  const answer = SAME_VERB.trimStart(trimCourtesy(words));
  if (!ref) return null;
  if (ONCE.covers(answer)) return [withReference(request, { ...ref, scope: 'one' })];
  if (FOR_GOOD.opens(answer)) return [withReference(request, { ...ref, scope: 'following' })];

  const { name, scope, next, when } = readReference(answer, scene).ref;
  const own = scene.items
    .filter(({ id }) => ref.itemIds?.includes(id))
    .flatMap(({ title }) => termsOf(title).all);
  if (!termsOf(name).telling.every((term) => own.includes(term)) || !(scope ?? next ?? when)) return null;
  return [
    withReference(request, { ...ref, scope, next, when: when && !says(when).repeat ? when : ref.when }),
  ];
};

const readThreshold: Reader = ({ words, request, scene }) => {
  const { units } = scene.user;
  const stated = findSignals(words, units).find(({ threshold }) => threshold !== undefined);
  const bare = words.slice(0, LONGEST_SHORT_ANSWER).map((_, at) => temperatureAt(words, at, units));
  const threshold = stated?.threshold ?? bare.find(Boolean)?.celsius;
  if (request.type !== 'weather' || threshold === undefined) return null;
  const open = request.wishes.find(lacksThreshold);
  const lead = new Timing(words).ofKind('lead')[0]?.amount;
  const wishes = request.wishes.map((wish) =>
    wish === open
      ? { ...wish, rule: stated?.rule ?? wish.rule, threshold, offsetMin: lead ?? wish.offsetMin }
      : wish,
  );
  return [{ ...request, wishes }];
};

const readLead: Reader = ({ words, request }) => {
  const timing = new Timing(THE_EVE.cut(trimCourtesy(words)), { expect: 'length' });
  const clock = timing.ofKind('time');
  if (clock.length > 0 && request.type === 'weather') {
    const wishes = request.wishes.map((wish) => ({ ...wish, offsetMin: undefined }));
    return [{ ...request, wishes, at: collectWhen(clock) }];
  }
  const minutes = timing.amountOf('lead', 'length');
  if (minutes === undefined) return null;
  if (request.type === 'create') {
    return [{ ...request, lead: { ...request.lead, minutes, more: [], eve: false } }];
  }
  if (request.type !== 'weather') return null;
  const wishes = request.wishes.map((wish) =>
    leadIsOff(wish) || request.at ? { ...wish, offsetMin: minutes } : wish,
  );
  return [{ ...request, wishes, at: undefined }];
};

const readFriends: Reader = ({ words, request }) =>
  request.type === 'invite'
    ? [{ ...request, friends: namesIn(SAME_VERB.trimStart(trimCourtesy(words))) }]
    : null;

/** These tell a new topic from an answer by themselves. */
const TIME_READERS = { when: readWhen, wording: readWhen, days: readDays };
const READERS: Partial<Record<Question['awaits'], Reader>> = {
  ...TIME_READERS,
  item: readItem,
  consent: readItem,
  scope: readScope,
  threshold: readThreshold,
  lead: readLead,
  friends: readFriends,
};

const FIRST_PART = phrase(',|.|!|;|because');

export function readAnswer(reply: Reply): Request[] | null {
  const { words, question, request, scene } = reply;
  const reader = READERS[question.awaits];
  if (!reader) return null;
  const said = trimCourtesy(words);
  // A trailing ", pm" overrides earlier tokens: "who swims at 7am, pm".
  if (question.slot === 'meridiem' && ENDS_IN_HALF.closes(said))
    return reader({ ...reply, words: said.slice(-1) });
  const isAboutTime = question.awaits in TIME_READERS;
  const whole = reader(reply);
  if (whole && isAboutTime) return whole;
  if (isNewTopic(words, scene, request)) return null;
  // "Just this week, I'm away" holds its reason after the comma.
  const [opening = []] = FIRST_PART.split(said);
  const saysMore = isAboutTime && new Timing(said.slice(opening.length)).says.anything;
  return whole ?? (saysMore ? null : reader({ ...reply, words: opening }));
}
