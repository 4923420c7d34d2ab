// The middle of a chat turn: a model's answer in, the reply and the changes out. It never touches the database.
import { NO_SECRETS } from '../memory/facts.ts';
import { MASK } from '../memory/secrets.ts';
import type { Changes, Turn } from '../repositories/commit.ts';
import type { LastAction } from '../repositories/undo.ts';
import { BrollyError } from '../schemas/errors.ts';
import type { Focus, ModelAnswer, ModelContext } from '../schemas/model.ts';
import type { Forecaster } from '../weather/forecaster.ts';
import { answerQuery } from './answers/answer.ts';
import { inVoice } from './personas.ts';
import { reportPlan } from './plan-report.ts';
import { attachmentsOf, MOST_CARD_ROWS, replyText, type Report } from './reply.ts';
import { reversalInWords, reverse } from './reversal.ts';
import { runCalls, type Effects } from './run-calls.ts';

export interface PlannedTurn extends Omit<Turn, 'clientId' | 'text'> {
  changes: Pick<Changes, 'items' | 'facts' | 'profile' | 'undoRecord' | 'undoes'>;
}

function focusAfter({ effects, answers }: Report): Focus | null {
  const listed = answers.flatMap(({ results }) => results ?? []);
  if (listed.length > 0) {
    return { cause: 'listed', items: listed.map(({ itemId, originalStart }) => ({ itemId, originalStart })) };
  }
  const named = effects.plans.filter(({ outcomes }) => !outcomes[0]?.followed);
  const standing = named.filter(({ lead }) => lead.status === 'active');
  const plans = standing.length > 0 ? standing : named.slice(0, MOST_CARD_ROWS);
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
