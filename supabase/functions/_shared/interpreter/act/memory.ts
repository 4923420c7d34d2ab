import { LIMITS } from '../../schemas/limits.ts';
import type { ToolArguments } from '../../schemas/tools.ts';
import { capitalised, countOf } from '../../time/format.ts';
import { factsAbout } from '../find/facts.ts';
import type { MemoryRequest } from '../requests.ts';
import type { Scene } from '../scene.ts';
import { shortened } from '../words/words.ts';
import { askConsent, type Outcome } from './outcome.ts';

const MOST_CHOICES = 6;
const LONGEST_LABEL = 80;

const call = (args: ToolArguments<'save_memory'>): Outcome => ({ calls: [{ name: 'save_memory', args }] });

export function remember(request: MemoryRequest, { facts }: Scene): Outcome {
  const { action, text } = request;
  if (action === 'save') {
    if (text.length <= LIMITS.factLength) {
      return call({ action, text: capitalised(text).replace(/\bi\b(?!\.)/g, 'I') });
    }
    return {
      remark: `A fact holds up to ${LIMITS.factLength} characters, so I haven't saved that. Can you shorten it?`,
    };
  }
  if (request.factIds) return call({ action, factIds: request.factIds });
  if (action === 'recall' && !text) return call({ action });

  const found = text ? factsAbout(text, facts) : facts;
  const factIds = found.map(({ id }) => id);
  if (action === 'recall' || found.length <= 1) return call({ action, factIds });

  const all = { label: 'Forget them all', request: { ...request, factIds } };
  if (!text) {
    return askConsent(
      `Should I forget ${countOf(found.length, 'fact')}?`,
      all.label,
      all.request,
      'No, keep them',
    );
  }
  const each = found.slice(0, MOST_CHOICES).map((fact) => ({
    label: shortened(fact.text, LONGEST_LABEL),
    request: { ...request, factIds: [fact.id] },
  }));
  return { question: { text: 'Which one should I forget?', awaits: 'choice', choices: [...each, all] } };
}
