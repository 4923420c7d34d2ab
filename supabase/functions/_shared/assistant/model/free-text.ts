// A configured model's words with no tool call behind them. They may chat or ask, but never confirm or report.
import { interpret } from '../../interpreter/index.ts';
import type { ModelAnswer, ModelContext } from '../../schemas/model.ts';

const CLAIM = new RegExp(
  String.raw`\b(?:done|sorted|all set|added|created|saved|stored|noted|scheduled|booked|changed|updated|moved|renamed` +
    String.raw`|rescheduled|cancell?ed|deleted|removed|cleared|stopped|skipped|invited|sent|forgotten|turned off` +
    String.raw`|i(?:['’]ve| have|['’]ll| will| won['’]t))\b|[✅✔✓]`,
  'iu',
);

const NOTHING_HAPPENED =
  "I didn't change or look up anything just now. Please put that another way, with the item's name and the day.";

export function vetFreeText(words: string, message: string, context: ModelContext): ModelAnswer {
  if (CLAIM.test(words)) return { calls: [], text: NOTHING_HAPPENED };
  // No list holds every way to claim success, so the interpreter says whether a tool was called for.
  if (interpret(message, context).calls.length === 0) return { calls: [], text: words };

  const question = words.split(/(?<=[.!\n])\s*/).at(-1) ?? '';
  if (!question.endsWith('?')) return { calls: [], text: NOTHING_HAPPENED };
  return {
    calls: [{ name: 'ask_clarification', args: { question: `Nothing has changed yet. ${question}` } }],
  };
}
