// The built-in model: English in, tool calls out. It is pure, and saves nothing itself.
//
//   words/   tokens, phrase templates, courtesy      text/ spans/ when/   dates, times and repetition
//   read/    words to requests                       find/                names to saved items
//   act/     requests to tool calls or a question    dialogue/            answers to that question
import type { ModelAnswer, ModelContext } from '../schemas/model.ts';
import { run } from './act/run.ts';
import { resume } from './dialogue/resume.ts';
import { readMessage } from './read/message.ts';
import { readUndo } from './read/undo.ts';
import { sceneOf } from './scene.ts';
import { toWords } from './words/words.ts';

/** A longer message is a new topic. This fits the longest answer, a list of 60 excluded dates. */
const MAX_ANSWER_TOKENS = 250;

export function interpret(text: string, context: ModelContext): ModelAnswer {
  const [words, scene] = [toWords(text), sceneOf(context)];
  if (readUndo(words) === 'mixed') {
    return { calls: [], text: 'Nothing has changed yet. Please send “undo” on its own, and then the rest.' };
  }
  const question = words.length <= MAX_ANSWER_TOKENS ? context.question : null;
  const answered = question && resume(text.trim(), question, scene);
  return answered ?? run(readMessage(words, scene), scene);
}

export const asksToUndo = (text: string): boolean => readUndo(toWords(text)) === 'alone';
