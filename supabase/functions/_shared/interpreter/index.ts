// The built-in model: English in, tool calls out. It is pure, and saves nothing itself.
//
//   words/     tokens, phrase templates, courtesy     text/ spans/ when/   dates, times and repetition
//   read/      words to requests                      find/                names to saved items
//   act/       requests to tool calls or a question   dialogue/            answers to that question
import type { ModelAnswer, ModelContext } from '../schemas/model.ts';
import { run } from './act/run.ts';
import { resume } from './dialogue/resume.ts';
import { readMessage } from './read/message.ts';
import { sceneOf } from './scene.ts';
import { trimCourtesy } from './words/courtesy.ts';
import { phrase } from './words/phrase.ts';
import { toWords } from './words/words.ts';

export function interpret(text: string, context: ModelContext): ModelAnswer {
  const scene = sceneOf(context);
  const answered = context.question && resume(text.trim(), context.question, scene);
  return answered ?? run(readMessage(toWords(text), scene), scene);
}

const UNDO =
  phrase(`{no} ((undo|revert|reverse|unsend) {it|that|this|all|the|my|last|previous|one|change|action|thing|move
  |edit|deletion|delete|invite|what (you|i) [just] did|undo}|take (it|that) back|i take (it|that) back|ctrl [+|-] z)`);
const PAUSE = phrase(',|.|!|;|-|because');

/** True for "undo", also with a word of regret before it or a reason after it. */
export const asksToUndo = (text: string): boolean =>
  PAUSE.split(toWords(text)).some((part) => UNDO.covers(trimCourtesy(part)));
