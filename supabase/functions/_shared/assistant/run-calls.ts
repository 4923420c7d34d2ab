// Checks a model's tool calls and runs them in memory. Nothing is saved here.
import {
  editFacts,
  factChanges,
  factsById,
  newestFirst,
  NO_SECRETS,
  type FactChanges,
} from '../memory/facts.ts';
import { holdsSecret } from '../memory/secrets.ts';
import type { Done, ItemChange, Outcome } from '../planning/outcome.ts';
import { Planner } from '../planning/planner.ts';
import type { Fact } from '../schemas/account.ts';
import { BrollyError } from '../schemas/errors.ts';
import type { Item } from '../schemas/item.ts';
import type { ModelAnswer, ModelContext, OpenQuestion } from '../schemas/model.ts';
import type { City } from '../schemas/schedule.ts';
import { toolCall, type ToolArguments, type ToolCall } from '../schemas/tools.ts';
import type { Query } from './answers/period.ts';
import type { PlanEffect } from './plan-report.ts';
import { firstFew, quoted } from './wording.ts';

const MOST_RECALLED = 10;

export interface Effects {
  changes: ItemChange[];
  plans: PlanEffect[];
  /** The user's items as they will stand. */
  items: Item[];
  facts: FactChanges;
  home: City | null;
  queries: Query[];
  questions: OpenQuestion[];
  /** Whole sentences: what was recalled, and why a call changed nothing. */
  remarks: string[];
}

function checked(call: ToolCall): ToolCall {
  const result = toolCall.safeParse(call, { error: () => "I couldn't turn that into something to save." });
  if (result.success) return result.data;
  throw new BrollyError('invalid', result.error.issues[0]?.message ?? result.error.message);
}

/** What to say about a save_memory call that changed nothing. */
function memoryRemark({ action, factIds }: ToolArguments<'save_memory'>, facts: Fact[]): string {
  if (action === 'save') return 'I already have that in Memory.';
  if (action === 'forget') return "I don't have that in Memory.";
  const recalled = newestFirst(factIds ? factsById(facts, factIds) : facts).map(({ text }) => quoted(text));
  if (recalled.length > 0) return `You've told me ${firstFew(recalled, MOST_RECALLED)}.`;
  return factIds ? 'I have nothing about that in Memory.' : 'I have nothing in Memory yet.';
}

function groupByPlan(outcomes: Done[], changes: ItemChange[]): PlanEffect[] {
  const changeOf = new Map(changes.map((change) => [change.after.id, change]));
  const plans = new Map<string, PlanEffect>();
  for (const outcome of outcomes) {
    // An outcome whose items ended the turn as they began has nothing to report.
    for (const change of outcome.itemIds.flatMap((id) => changeOf.get(id) ?? [])) {
      const { after } = change;
      const plan = plans.get(after.planId) ?? { lead: after, changes: [], outcomes: [] };
      plans.set(after.planId, plan);
      if (after.status === 'active') plan.lead = after;
      if (!plan.changes.includes(change)) plan.changes.push(change);
      if (!plan.outcomes.includes(outcome)) plan.outcomes.push(outcome);
    }
  }
  return [...plans.values()];
}

/** Calls that raise the same question wait for one answer. */
function addQuestion(questions: OpenQuestion[], question: OpenQuestion): void {
  const same = questions.find(({ text }) => text === question.text);
  if (same) same.waiting?.calls.push(...(question.waiting?.calls ?? []));
  else questions.push(question);
}

/** Throws a BrollyError if any call is refused, so that a message is never half carried out. */
export function runCalls(answer: ModelAnswer, context: ModelContext): Effects {
  const planner = new Planner(context);
  const done: Done[] = [];
  const queries: Query[] = [];
  const questions: OpenQuestion[] = [];
  const remarks: string[] = [];
  let facts = context.facts;

  function note(outcome: Outcome): void {
    if (outcome.kind === 'unchanged') remarks.push(outcome.reason);
    else if (outcome.kind !== 'ask') done.push(outcome);
    else addQuestion(questions, { text: outcome.question, chips: outcome.chips, waiting: outcome.waiting });
  }

  for (const call of answer.calls.map(checked)) {
    if (call.name === 'list_upcoming') {
      queries.push(call.args);
    } else if (call.name === 'ask_clarification') {
      addQuestion(questions, { text: call.args.question, chips: call.args.chips ?? [], draft: answer.draft });
    } else if (call.name === 'save_memory' && holdsSecret(call.args.text ?? '')) {
      remarks.push(NO_SECRETS);
    } else if (call.name === 'save_memory') {
      const edited = editFacts(facts, call.args, { source: 'chat', now: context.now });
      const { add, remove } = factChanges(facts, edited);
      if (add.length + remove.length === 0) remarks.push(memoryRemark(call.args, facts));
      facts = edited;
    } else {
      note(planner.apply(call));
    }
  }
  planner.finalizeChanges().forEach(note);

  const changes = planner.changes();
  return {
    changes,
    plans: groupByPlan(done, changes),
    items: planner.items,
    facts: factChanges(context.facts, facts),
    home: planner.home,
    queries,
    questions,
    remarks,
  };
}
