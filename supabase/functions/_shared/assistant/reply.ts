// Puts what a turn did, found and asks into one reply, with its card, chips and rows.
import type { FactChanges } from '../memory/facts.ts';
import { LIMITS } from '../schemas/limits.ts';
import type { Attachments, FactSummary } from '../schemas/message.ts';
import type { ModelAnswer, ModelContext } from '../schemas/model.ts';
import { countOf } from '../time/format.ts';
import { SECOND } from '../time/local.ts';
import { isoOf } from '../time/zone.ts';
import type { Answer } from './answers/answer.ts';
import { inVoice } from './personas.ts';
import type { PlanReport } from './plan-report.ts';
import type { Effects } from './run-calls.ts';
import { quoted } from './wording.ts';

export const MOST_CARD_ROWS = LIMITS.itemsPerMessage;
const MOST_DEEDS_TOLD = 3;

export interface Report {
  effects: Effects;
  plans: PlanReport[];
  answers: Answer[];
}

export const undoDeadline = (now: number) => isoOf(now + LIMITS.undoSeconds * SECOND);

const factRows = ({ add, remove }: FactChanges): FactSummary[] => [
  ...add.map(({ text }) => ({ action: 'remembered' as const, text })),
  ...remove.map(({ text }) => ({ action: 'forgot' as const, text })),
];

function deedsInWords({ effects, plans }: Report): string {
  const deeds = [
    ...plans.map((plan) => plan.deeds.join(', and ')),
    ...factRows(effects.facts).map(({ action, text }) =>
      action === 'forgot' ? `removed ${quoted(text)} from Memory` : `saved ${quoted(text)} to Memory`,
    ),
  ];
  const untold = deeds.length + effects.plans.length - plans.length - MOST_DEEDS_TOLD;
  const told = deeds.slice(0, MOST_DEEDS_TOLD);
  if (untold > 0) told.push(`made ${countOf(untold, 'more change')}`);
  return told.length > 2 ? `${told.slice(0, -1).join('; ')}; and ${told.at(-1)}` : told.join(', and ');
}

/** The persona speaks once, around what comes first. A question always comes last. */
export function replyText(report: Report, answer: ModelAnswer, context: ModelContext): string {
  const [question, ...unasked] = report.effects.questions;
  const deeds = deedsInWords(report);
  const statements = [
    ...report.plans.slice(0, MOST_DEEDS_TOLD).flatMap(({ remarks }) => remarks),
    ...report.effects.remarks,
    ...report.answers.map(({ text }) => text),
    answer.text,
    ...unasked.map(({ text }) => `One part is not done, so ask for it again afterwards (${text})`),
  ].filter(Boolean);
  const rest = [...new Set(statements), question?.text].filter(Boolean).join(' ');

  if (deeds) return inVoice(context, rest ? 'done_with_more' : 'done', `${deeds}. ${rest}`.trim());
  if (report.answers.length > 0) return inVoice(context, 'answer', rest);
  if (report.effects.remarks.length > 0) return inVoice(context, 'remark', rest);
  if (statements.length > 0) return rest;
  return question ? inVoice(context, 'ask', rest) : inVoice(context, answer.smallTalk ?? 'off_topic');
}

export function attachmentsOf({ effects, plans, answers }: Report, now: number): Attachments | null {
  const rows = [...plans.map(({ row }) => row), ...factRows(effects.facts)].slice(0, MOST_CARD_ROWS);
  const [question] = effects.questions;
  const chips = question?.chips ?? answers.flatMap((answer) => answer.chips ?? []);
  const attachments: Attachments = {};
  if (rows.length > 0) attachments.card = { rows, undoUntil: undoDeadline(now), undone: false };
  if (question) attachments.asks = true;
  if (chips.length > 0) attachments.chips = chips;
  if (answers.some(({ results }) => results))
    attachments.results = answers.flatMap(({ results }) => results ?? []);
  return Object.keys(attachments).length > 0 ? attachments : null;
}
