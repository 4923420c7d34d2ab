// Takes up an open question: the interpreter's own, or one that the server asked.
import { findCities } from '../../places/find.ts';
import { LIMITS } from '../../schemas/limits.ts';
import type { ModelAnswer, OpenQuestion } from '../../schemas/model.ts';
import type { EditCall } from '../../schemas/tools.ts';
import { run } from '../act/run.ts';
import { readMessage } from '../read/message.ts';
import { NEVER_MIND } from '../read/talk.ts';
import type { Request } from '../requests.ts';
import type { Scene } from '../scene.ts';
import { textOf } from '../text/tokenise.ts';
import { trimCourtesy } from '../words/courtesy.ts';
import { I_AM } from '../words/fragments.ts';
import { phrase, type Words } from '../words/phrase.ts';
import { shortened, toWords, withoutMarks } from '../words/words.ts';
import { isNewTopic, readAnswer } from './answers.ts';
import { NO, pickChip, YES } from './chips.ts';
import { chipsOf, isDraft, type Draft } from './draft.ts';

const DROPPED: Request = { type: 'talk', about: 'dropped' };
const GIVING_UP = phrase(`[no] ${NEVER_MIND}`);
const STOPPING = phrase("[no] (cancel|stop|skip|scrap|scratch|drop|abort|quit|ignore|delete) [it|that|this]|don't");
const UNSURE = phrase("[i] (dunno|don't (know|mind|care))|idk|not sure|no idea|whenever|any time|anytime|you (pick|choose|decide)|what|huh");
const BEFORE_NAME = phrase(`(${I_AM}|(i|we) live|it's|it is) [based|located|currently] [in|near|at|from]|in|near|use|try|invite
  |my (city|town|home) is|the one in|the`);
const AFTER_NAME = phrase('one|area|right now|at the moment');

function giveUp(words: Words, scene: Scene, others: Request[], stops: boolean): ModelAnswer | null {
  const said = trimCourtesy(words);
  const rest = GIVING_UP.after(said);
  if (!rest && !(stops && STOPPING.covers(said)) && !NO.covers(withoutMarks(words))) return null;
  const next = rest && isNewTopic(rest, scene) ? readMessage(rest, scene) : [];
  return run([...others, ...next, DROPPED], scene);
}

function resumeDraft(text: string, { question, requests }: Draft, scene: Scene): ModelAnswer | null {
  const [request, ...waiting] = requests;
  if (!request) return null;
  // Whatever leaned on a dropped request goes with it.
  const independent = waiting.filter((other) => other.type === 'create' && !other.lead);
  const chips = chipsOf(question);
  const agrees = question.awaits === 'consent' || (question.awaits === 'wording' && request.type === 'remove');
  const picked = agrees && YES.covers(withoutMarks(toWords(text))) ? 0 : pickChip(text, chips, question.slot !== 'days' && chips.length > 0);
  const choice = question.choices?.[picked];
  if (choice) return run(choice.request ? [choice.request, ...waiting] : [...independent, DROPPED], scene);

  const words = toWords(chips[picked] ?? text);
  const dropped = giveUp(words, scene, independent, true);
  if (dropped) return dropped;
  const answered = readAnswer({ words, request, question, scene });
  if (answered) return run([...answered, ...waiting], scene);
  return UNSURE.covers(withoutMarks(trimCourtesy(words))) || YES.covers(withoutMarks(words)) ? run(requests, scene) : null;
}

/** "The Maine one" picks the only chip that holds that word. */
function chipHolding(name: string, chips: string[]): string | undefined {
  const holding = chips.filter((chip) => chip.toLowerCase().includes(name.toLowerCase()));
  return holding.length === 1 ? holding[0] : undefined;
}

function resumeCalls(text: string, { chips, waiting }: OpenQuestion, scene: Scene): ModelAnswer | null {
  if (!waiting) return null;
  const words = toWords(text);
  const typed = textOf(AFTER_NAME.trimEnd(BEFORE_NAME.trimStart(trimCourtesy(words))));
  const chip = chips[pickChip(text, chips, true)] ?? (typed ? chipHolding(typed, chips) : undefined);
  if (!chip) {
    const dropped = giveUp(words, scene, [], true);
    if (dropped) return dropped;
    const isCity = waiting.field !== 'friend' && typed !== '' && findCities(typed).length > 0;
    const isTalk = readMessage(words, scene).some((request) => request.type === 'talk' && request.about !== 'off_topic');
    if (!isCity && (!typed || isTalk || isNewTopic(words, scene))) return null;
  }
  const name = shortened(chip ?? typed, LIMITS.titleLength);
  return { calls: waiting.calls.map((call) => ({ ...call, args: { ...call.args, [waiting.field]: name } }) as EditCall) };
}

/** Null when the message is no answer, which drops the question. */
export function resume(text: string, question: OpenQuestion, scene: Scene): ModelAnswer | null {
  return isDraft(question.draft) ? resumeDraft(text, question.draft, scene) : resumeCalls(text, question, scene);
}
