// Tries the readers on one clause, the most particular first.
import { formatDayTime } from '../../time/format.ts';
import { toLocal } from '../../time/zone.ts';
import { factsAbout } from '../find/facts.ts';
import { namesItem } from '../find/names.ts';
import type { Request } from '../requests.ts';
import type { Scene } from '../scene.ts';
import { textOf } from '../text/tokenise.ts';
import { ME } from '../words/fragments.ts';
import { phrase } from '../words/phrase.ts';
import { clauseOf, type Clause } from './clause.ts';
import { readCorrection } from './correction.ts';
import { readCreate } from './create.ts';
import { readEdit } from './edit.ts';
import { readInvite } from './invite.ts';
import { readMemoryCommand, readStatedFact } from './memory.ts';
import { readMove } from './move.ts';
import { opensReminder } from './openings.ts';
import { holdsQuestion, isQuestion } from './question-forms.ts';
import { readQuestion } from './question.ts';
import { readRemove, wantsGone } from './remove.ts';
import { readRestore } from './restore.ts';
import { readSnooze } from './snooze.ts';
import { OFF_TOPIC, readStatement } from './statement.ts';
import { isPast } from './stories.ts';
import { forbids, readSmallTalk } from './talk.ts';

const ABOUT_ME = phrase("i|my|me|i'm|our");
const MY_DETAIL = phrase("(what's|what is|what are|who's|who is) my");
const THE_TIME = phrase(
  "(what (time|day|date) is it|(what's|what is) (the (time|date)|today's date)) [today|[right] now]",
);
const ANSWERING_INVITE = phrase("(accept|decline|reject) (the|my|that|this|it|~'s|invite|invitation)");
const UNINVITING = phrase(
  'uninvite|disinvite|un - invite|(cancel|withdraw|delete|remove|take back) [_] (invite|invitation)',
);
const SUGGESTING = phrase('(how|what) about');
/** "Remind me when my haircut is" asks, and these do not. */
const REMINDING_WHEN = phrase(
  `(remind|tell|let) ${ME} [know] when (it's|it is|to|i (get|leave|arrive|wake|finish))`,
);

function readRemark({ words }: Clause, { now, user, style }: Scene): Request | null {
  if (THE_TIME.covers(words)) {
    return { type: 'remark', text: `It's ${formatDayTime(toLocal(now, user.timeZone), style)}.` };
  }
  if (UNINVITING.opens(words)) {
    return { type: 'remark', text: 'Only Undo takes back an invite, so nothing has changed.' };
  }
  if (!ANSWERING_INVITE.opens(words)) return null;
  return {
    type: 'remark',
    text: 'You can accept or decline invites under Friends, in Invites. Nothing has changed.',
  };
}

function readAsked(clause: Clause, scene: Scene): Request | null {
  const { words, plain, timing } = clause;
  const asks = isQuestion(clause);
  if (opensReminder(plain) && (!asks || timing.says.time || REMINDING_WHEN.opens(plain))) return null;
  const question = readQuestion(clause, scene);
  if (!asks) return question ?? (holdsQuestion(plain) ? OFF_TOPIC : null);

  const text = textOf(words);
  const remembered =
    (!question || ABOUT_ME.occursIn(words) || !namesItem(question.ref.name, scene.items)) &&
    !timing.says.day &&
    !timing.says.time &&
    factsAbout(text, scene.facts).length > 0;
  if (!question) {
    return remembered || MY_DETAIL.opens(words) ? { type: 'memory', action: 'recall', text } : OFF_TOPIC;
  }
  return remembered && question.ref.name ? { ...question, recall: text } : question;
}

function readOrder(clause: Clause, scene: Scene): Request {
  const { plain } = clause;
  if (opensReminder(plain) && !wantsGone(plain)) {
    return readEdit(clause, scene) ?? readMove(clause, scene) ?? readCreate(clause, scene);
  }

  const other =
    readEdit(clause, scene) ??
    readRestore(clause, scene) ??
    readMove(clause, scene) ??
    readStatedFact(clause) ??
    readRemove(clause, scene);
  if (other) return other;
  const plan = readCreate(clause, scene);
  const correction = isPast(clause) && !clause.corrects ? null : readCorrection(clause);
  return plan.form === 'command' ? plan : (correction ?? readStatement(plan, clause, scene));
}

export function readClause(clause: Clause, scene: Scene): Request[] {
  const answer = clause.expect && readCorrection(clause);
  if (answer) return [answer];
  const about = readSmallTalk(clause);
  if (about) return [{ type: 'talk', about }];
  if (forbids(clause)) return [readStatedFact(clause) ?? { type: 'talk', about: 'acknowledged' }];
  const suggested = clause.timing.says.time && SUGGESTING.after(clause.words);
  if (suggested) return readClause(clauseOf(suggested, clause.link), scene);

  const request = readRemark(clause, scene) ?? readMemoryCommand(clause, scene) ?? readSnooze(clause, scene);
  if (request) return [request];
  return readInvite(clause, scene) ?? [readAsked(clause, scene) ?? readOrder(clause, scene)];
}
