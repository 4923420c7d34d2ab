// Tries the readers on one clause, the most particular first.
import { factsAbout } from '../find/facts.ts';
import type { Request } from '../requests.ts';
import type { Scene } from '../scene.ts';
import { textOf } from '../text/tokenise.ts';
import { phrase } from '../words/phrase.ts';
import type { Clause } from './clause.ts';
import { readCreate } from './create.ts';
import { readEdit } from './edit.ts';
import { readInvite } from './invite.ts';
import { readMemoryCommand, readStatedFact } from './memory.ts';
import { readBareChange, readMove, readNews, readSnooze } from './move.ts';
import { opensReminder } from './openings.ts';
import { isQuestion, readQuestion } from './question.ts';
import { readRemove, readRestore } from './remove.ts';
import { forbids, planLikeness, readSmallTalk } from './talk.ts';

const OFF_TOPIC: Request = { type: 'talk', about: 'off_topic' };
const ABOUT_ME = phrase("i|my|me|i'm|our");
const TASK_WHEN = phrase("(remind|tell|let) (me|us) [know] when (it's|it is|to|i (get|leave|arrive|wake|finish))");

function readAsked(clause: Clause, scene: Scene): Request | null {
  const { words, plain, timing } = clause;
  if (TASK_WHEN.opens(plain) || (opensReminder(plain) && timing.says.time)) return null;
  const question = readQuestion(clause, scene);
  if (!isQuestion(plain) && !isQuestion(words)) return question;

  const text = textOf(words);
  const known = ABOUT_ME.occursIn(words) && !timing.says.anything && factsAbout(text, scene.facts).length > 0;
  if (question && (!known || question.freeSlotMin || !question.ref.name)) return question;
  return question ? { ...question, recall: text } : known ? { type: 'memory', action: 'recall', text } : OFF_TOPIC;
}

function readStatement(clause: Clause, scene: Scene): Request {
  const plan = readCreate(clause, scene);
  if (plan.form === 'command') return plan;
  const stated = readNews(clause, scene) ?? readStatedFact(clause);
  if (stated) return stated;
  const likeness = planLikeness(clause);
  if (likeness === 'doubtful' && clause.timing.says.time) return { type: 'doubt', text: textOf(clause.words), plan };
  return likeness === 'plan' ? plan : OFF_TOPIC;
}

export function readClause(clause: Clause, scene: Scene): Request[] {
  const bare = readBareChange(clause);
  if (bare && clause.expect) return [bare];
  const about = readSmallTalk(clause);
  if (about) return [{ type: 'talk', about }];
  if (forbids(clause)) return [readStatedFact(clause) ?? { type: 'talk', about: 'acknowledged' }];

  const early = readMemoryCommand(clause, scene) ?? readAsked(clause, scene) ?? readSnooze(clause, scene);
  if (early) return [early];
  const changed = readEdit(clause, scene) ?? readRestore(clause, scene) ?? readMove(clause, scene);
  if (opensReminder(clause.plain) && !changed) return [readCreate(clause, scene)];
  const fact = readStatedFact(clause);
  return (
    readInvite(clause, scene) ?? [changed ?? (fact ? null : readRemove(clause, scene)) ?? bare ?? readStatement(clause, scene)]
  );
}
