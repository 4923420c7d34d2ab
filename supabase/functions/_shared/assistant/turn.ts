// The middle of a chat turn: a model's answer in, the reply and the changes out. It never touches the database.
import { NO_SECRETS, type FactChanges } from '../memory/facts.ts';
import { MASK } from '../memory/secrets.ts';
import type { Changes, Turn } from '../repositories/commit.ts';
import type { LastAction } from '../repositories/undo.ts';
import { BrollyError } from '../schemas/errors.ts';
import { LIMITS } from '../schemas/limits.ts';
import type { Attachments, FactSummary } from '../schemas/message.ts';
import type { Focus, ModelAnswer, ModelContext } from '../schemas/model.ts';
import { countOf } from '../time/format.ts';
import { SECOND } from '../time/local.ts';
import { isoOf } from '../time/zone.ts';
import type { Forecaster } from '../weather/forecaster.ts';
import { answerQuery, type Answer } from './answers/answer.ts';
import { inVoice } from './personas.ts';
import { reportPlan, type PlanReport } from './plan-report.ts';
import { reversalInWords, reverse } from './reversal.ts';
import { runCalls, type Effects } from './run-calls.ts';
import { quoted } from './wording.ts';

const MOST_CARD_ROWS = LIMITS.itemsPerMessage;
const MOST_DEEDS_TOLD = 3;

export interface PlannedTurn extends Omit<Turn, 'clientId' | 'text'> {
  changes: Pick<Changes, 'items' | 'facts' | 'profile' | 'undoRecord' | 'undoes'>;
}

interface Report {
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
function replyText(report: Report, answer: ModelAnswer, context: ModelContext): string {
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

function attachmentsOf({ effects, plans, answers }: Report, now: number): Attachments | null {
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

function focusAfter({ effects, answers }: Report): Focus | null {
  const listed = answers.flatMap(({ results }) => results ?? []);
  if (listed.length > 0) {
    return { cause: 'listed', items: listed.map(({ itemId, originalStart }) => ({ itemId, originalStart })) };
  }
  const standing = effects.plans.filter(({ lead }) => lead.status === 'active');
  const plans = standing.length > 0 ? standing : effects.plans.slice(0, MOST_CARD_ROWS);
  if (plans.length === 0) return null;
  return {
    cause: plans.some(({ outcomes }) => outcomes[0]?.kind === 'created') ? 'created' : 'changed',
    items: plans.flatMap(({ changes, outcomes }) =>
      changes.map(({ after }) => ({
        itemId: after.id,
        originalStart: outcomes.findLast(({ itemIds }) => itemIds.includes(after.id))?.originalStart,
      })),
    ),
  };
}

function changesOf({ changes: items, facts, home }: Effects): PlannedTurn['changes'] {
  if (items.length + facts.add.length + facts.remove.length === 0) return { profile: { home } };
  return {
    items,
    facts: { add: facts.add, remove: facts.remove.map(({ id }) => id) },
    profile: { home },
    undoRecord: { items, facts },
  };
}

/** Turns a refusal into a reply that saves nothing. Any other error is thrown on. */
export function planRefusal(error: unknown, context: ModelContext): PlannedTurn {
  const isRefusal = error instanceof BrollyError && ['refused', 'invalid', 'not_found'].includes(error.code);
  if (!isRefusal) throw error;
  const reply = inVoice(context, 'refuse', `${error.message} Nothing was changed.`);
  return { reply, attachments: null, question: null, focus: context.focus, changes: {} };
}

/** Throws when a call is refused. */
export async function planTurn(
  message: string,
  answer: ModelAnswer,
  context: ModelContext,
  forecaster: Forecaster | null = null,
): Promise<PlannedTurn> {
  const effects = runCalls(answer, context);
  if (message.includes(MASK)) effects.remarks.push(NO_SECRETS);

  const { items, home } = effects;
  const newHome = home && { homeCity: home.name, homeLat: home.lat, homeLon: home.lon };
  const afterwards = { ...context, items, user: { ...context.user, ...newHome } };
  const [plans, answers] = await Promise.all([
    Promise.all(
      effects.plans.slice(0, MOST_CARD_ROWS).map((plan) => reportPlan(plan, afterwards, forecaster)),
    ),
    Promise.all(effects.queries.map((query) => answerQuery(query, afterwards, forecaster))),
  ]);
  const report = { effects, plans, answers };
  // Slots on offer need no answer, but "the first one" has to find them.
  const offer = answers.find(({ chips }) => chips?.length);
  return {
    reply: replyText(report, answer, context),
    attachments: attachmentsOf(report, context.now),
    question: effects.questions[0] ?? (offer?.chips ? { text: offer.text, chips: offer.chips } : null),
    focus: focusAfter(report) ?? context.focus,
    changes: changesOf(effects),
  };
}

/** A typed "undo". Throws when it is too late. */
export function planUndo(action: LastAction | null, context: ModelContext): PlannedTurn {
  if (!action) throw new BrollyError('refused', 'There is nothing to undo.');
  const changes = reverse(action, context.facts, context.now);
  const items = changes.items.slice(0, MOST_CARD_ROWS).map(({ after }) => ({ itemId: after.id }));
  return {
    reply: inVoice(context, 'done', `reversed that: ${reversalInWords(changes)}.`),
    attachments: null,
    question: null,
    focus: items.length > 0 ? { cause: 'changed', items } : context.focus,
    changes,
  };
}
