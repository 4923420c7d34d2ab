// Short messages that mean something only after the one before: "what about Friday?", "and Priya", "never mind".
import { focusedItems } from '../find/targets.ts';
import { IT, meansIt, referenceOf, type Request } from '../requests.ts';
import type { Scene } from '../scene.ts';
import { textOf } from '../text/tokenise.ts';
import { trimCourtesy } from '../words/courtesy.ts';
import { phrase, type Words } from '../words/phrase.ts';
import { NO_TIME } from '../words/timing.ts';
import { toWords } from '../words/words.ts';
import { isFriend, namesIn } from './invite.ts';
import { isSpeech } from './stories.ts';
import { titleText } from './title.ts';
import { buildCheckRemoval } from './weather/follow-up.ts';

type FollowUp = (request: Request, last: Request, words: Words, scene: Scene) => Request | null;

const WHAT_ABOUT = phrase('(what|how) about|and');
const KEEPING = phrase('leave|keep|worry|matter');

const NOT = phrase('not');
const IT_IS = phrase("it's|it is|it should be");
const THAT = phrase('that');
const HOW_TO_UNDO =
  'Nothing more has changed. Say “undo” to take back the last change, or name an item to delete it.';

const askedAgain: FollowUp = (request, last, words) => {
  if (last.type !== 'question' || !WHAT_ABOUT.opens(words)) return null;
  const ref = referenceOf(request);
  const when =
    request.type === 'change' && request.bare ? request.when : request.type === 'question' && ref?.when;
  return when && !ref?.name && !ref?.sort
    ? { ...last, wants: undefined, ref: { ...last.ref, next: undefined, when } }
    : null;
};

/** "Am I free on Saturday at 3?", then "book a massage then". */
const plannedThen: FollowUp = (request, last) => {
  const when = last.type === 'question' && last.focus === 'availability' ? last.ref.when : undefined;
  return request.type === 'create' && !request.lead && when ? { ...request, when } : null;
};

/** "Sorry, pilates not yoga". */
const reworded: FollowUp = (request, _, words, scene) => {
  const [right, wrong] = NOT.split(trimCourtesy(words)).map((side) =>
    textOf(IT_IS.trimStart(trimCourtesy(side))),
  );
  const [item] =
    request.type === 'talk' && right && wrong && !isSpeech(toWords(right)) ? focusedItems(scene) : [];
  const at = item?.title.toLowerCase().indexOf(wrong?.toLowerCase() ?? '') ?? -1;
  if (!item || !wrong || at < 0) return null;
  const title = item.title.slice(0, at) + right + item.title.slice(at + wrong.length);
  return { type: 'change', ref: IT, when: NO_TIME, title: titleText(toWords(title)) };
};

const invitedToo: FollowUp = (request, last, words, scene) => {
  const friends = namesIn(WHAT_ABOUT.trimStart(trimCourtesy(words)));
  const known = friends.length > 0 && friends.every((name) => isFriend(name, scene));
  return last.type === 'invite' && request.type === 'talk' && known
    ? { type: 'invite', ref: IT, friends }
    : null;
};

/**
 * Second thoughts take back what was just done, and no more. They never sound as if they had when they have
 * not.
 */
const takenBack: FollowUp = (request, last, words, { focus }) => {
  const drops = request.type === 'talk' && request.about === 'dropped' && !KEEPING.occursIn(words);
  const removesIt =
    request.type === 'remove' && meansIt(request.ref) && !request.ref.sort && !request.ref.when;
  if (!drops && !removesIt) return null;
  if (last.type === 'memory' && last.action === 'save') return { ...last, action: 'forget' };
  if (focus?.cause === 'created') {
    return last.type === 'talk' || last.type === 'question'
      ? null
      : { type: 'remove', ref: { ...IT, scope: referenceOf(request)?.scope ?? 'all' } };
  }
  if (last.type === 'weather' && last.wishes.every(({ action }) => action === 'add')) {
    return buildCheckRemoval(last.wishes);
  }
  const isUnclear = drops || last.type === 'invite' || THAT.closes(trimCourtesy(words));
  return isUnclear && ['change', 'remove', 'weather', 'invite'].includes(last.type)
    ? { type: 'remark', text: HOW_TO_UNDO }
    : null;
};

export function followUp(request: Request, last: Request, words: Words, scene: Scene): Request {
  // After a question, the last message has not been carried out.
  const rules = scene.question ? [askedAgain] : [askedAgain, plannedThen, reworded, invitedToo, takenBack];
  return rules.map((rule) => rule(request, last, words, scene)).find(Boolean) ?? request;
}
