// Takes up an open question: the interpreter's own, or one that the server asked.
import { findCities } from '../../places/find.ts';
import { LIMITS } from '../../schemas/limits.ts';
import type { ModelAnswer, OpenQuestion } from '../../schemas/model.ts';
import { editCall } from '../../schemas/tools.ts';
import { chipsOf, draftOf, isDraft, type Draft } from '../act/draft.ts';
import type { Question } from '../act/outcome.ts';
import { run } from '../act/run.ts';
import { readMessage } from '../read/message.ts';
import { NEVER_MIND } from '../read/talk.ts';
import { referenceOf, type Request } from '../requests.ts';
import { lastMessage, type Scene } from '../scene.ts';
import { textOf } from '../text/tokenise.ts';
import { trimCourtesy } from '../words/courtesy.ts';
import { I_AM } from '../words/fragments.ts';
import { phrase, type Words } from '../words/phrase.ts';
import { shortened, toWords } from '../words/words.ts';
import { readAnswer } from './answers.ts';
import { isNo, isUnsure, isYes, pickByWords, pickChip } from './chips.ts';
import { isNewTopic } from './topic.ts';

const DROPPED: Request = { type: 'talk', about: 'dropped' };

const GIVING_UP = phrase(`[no] ${NEVER_MIND}`);
const STOPPING = phrase(
  "[no] (cancel|stop|skip|scrap|scratch|drop|abort|quit|ignore|delete) [it|that|this]|don't",
);
const SENTENCE_END = phrase(',|.|!|;');
const GOING_WITHOUT =
  phrase(`(ignore|skip|forget|drop|without|never mind) (that|it) (part|bit)|ignore (that|it)
  |leave (that|it) out|go ahead|(add|save|do) it anyway`);
const BEFORE_NAME =
  phrase(`(${I_AM}|(i|we) live|it's|it is) [based|located|currently] [in|near|at|from]|[based] in|near
  |use|try|invite|my (city|town|home) is|the one in`);
const BEFORE_CITY = phrase('in|near|outside|around|from');
const AFTER_NAME = phrase('area|right now|at the moment');

function giveUp(words: Words, scene: Scene, others: Request[] = []): ModelAnswer | null {
  const said = trimCourtesy(words);
  const [opening = []] = SENTENCE_END.split(said);
  const rest = STOPPING.covers(opening) ? said.slice(opening.length) : GIVING_UP.after(said);
  if (!rest && !isNo(words)) return null;
  const next = rest && isNewTopic(rest, scene) ? readMessage(rest, scene) : [];
  return run([...others, ...next, DROPPED], scene);
}

function pickFor(text: string, question: Question): number {
  const { awaits, slot } = question;
  const [words, chips] = [toWords(text), chipsOf(question)];
  if (awaits === 'consent' && isYes(words)) return 0;
  if (awaits === 'wording' && GOING_WITHOUT.opens(trimCourtesy(words))) return 0;
  const picked = pickChip(text, chips, slot !== 'days');
  return picked < 0 && awaits === 'choice' ? pickByWords(words, chips) : picked;
}

function resumeDraft(text: string, { question, requests }: Draft, scene: Scene): ModelAnswer | null {
  const [request, ...waiting] = requests;
  if (!request) return null;
  // Whatever may have leaned on a dropped request goes with it.
  const independent = waiting.filter((other) => !referenceOf(other));
  const picked = pickFor(text, question);
  const choice = question.choices?.[picked];
  if (choice) return run(choice.request ? [choice.request, ...waiting] : [...independent, DROPPED], scene);

  const words = toWords(chipsOf(question)[picked] ?? text);
  const dropped = giveUp(words, scene, independent);
  if (dropped) return dropped;
  const answered = readAnswer({ words, request, question, scene });
  if (answered) return run([...answered, ...waiting], scene);
  return isUnsure(words) || isYes(words) ? run(requests, scene) : null;
}

/** "I am staying in New Delhi this week". */
function cityIn(words: Words): string | undefined {
  const rest = words.slice(BEFORE_CITY.find(words)?.to);
  const names = [words, ...[3, 2, 1].map((length) => rest.slice(0, length))].map((name) => textOf(name));
  return rest.length < words.length ? names.find((name) => findCities(name).length > 0) : undefined;
}

/** The server has calls that lack only a city or a friend. */
function resumeCalls(
  text: string,
  chips: string[],
  waiting: NonNullable<OpenQuestion['waiting']>,
  scene: Scene,
): ModelAnswer | null {
  const words = toWords(text);
  const chip = chips[pickChip(text, chips)] ?? chips[pickByWords(words, chips)];
  const said = AFTER_NAME.trimEnd(BEFORE_NAME.trimStart(trimCourtesy(words)));
  const typed = (waiting.field !== 'friend' && !isNewTopic(words, scene) && cityIn(said)) || textOf(said);
  if (!chip) {
    const dropped = giveUp(words, scene);
    if (dropped || !typed) return dropped;
    const isTalk = readMessage(words, scene).some(
      (request) => request.type === 'talk' && request.about !== 'off_topic',
    );
    const isCity = waiting.field !== 'friend' && findCities(typed).length > 0;
    if (!isCity && (isTalk || isNewTopic(words, scene))) return null;
  }
  const name = { [waiting.field]: shortened(chip ?? typed, LIMITS.titleLength) };
  return { calls: waiting.calls.map((call) => editCall.parse({ ...call, args: { ...call.args, ...name } })) };
}

/** The server offered whole requests as chips, or could not make the last change and asked for another time. */
function resumePlain(text: string, { text: asked, chips }: OpenQuestion, scene: Scene): ModelAnswer | null {
  const chip = chips[pickChip(text, chips)] ?? chips[pickByWords(toWords(text), chips)];
  if (chip) return run(readMessage(toWords(chip), scene), scene);
  const [last] = readMessage(lastMessage(scene), scene);
  if (last?.type !== 'change' && last?.type !== 'create') return null;
  return resumeDraft(text, draftOf({ text: asked, awaits: 'when', slot: 'time' }, [last]), scene);
}

/** Null when the message is no answer, which drops the question. */
export function resume(text: string, question: OpenQuestion, scene: Scene): ModelAnswer | null {
  const afterAlert = scene.focus?.cause === 'alerted' ? readMessage(toWords(text), scene) : [];
  if (afterAlert.some(({ type }) => type === 'snooze')) return null;
  if (isDraft(question.draft)) return resumeDraft(text, question.draft, scene);
  return question.waiting
    ? resumeCalls(text, question.chips, question.waiting, scene)
    : resumePlain(text, question, scene);
}
