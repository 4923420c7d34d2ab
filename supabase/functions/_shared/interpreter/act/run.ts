// Carries out a message's requests in order. The first that needs an answer asks, and others that do wait behind it.
import { LIMITS } from '../../schemas/limits.ts';
import type { Focus, ModelAnswer } from '../../schemas/model.ts';
import type { ToolCall } from '../../schemas/tools.ts';
import { chipsOf, draftOf } from '../dialogue/draft.ts';
import { focusedItems } from '../find/targets.ts';
import { termsOf } from '../find/terms.ts';
import { IT, meansIt, type ChangeRequest, type Request } from '../requests.ts';
import type { Scene } from '../scene.ts';
import { says } from '../when/index.ts';
import { answer } from './answer.ts';
import { change } from './change.ts';
import { create, type NewItem } from './create.ts';
import { invite } from './invite.ts';
import { remember } from './memory.ts';
import { quoted, type Outcome, type Question } from './outcome.ts';
import { remove, restore } from './remove.ts';
import { snooze } from './snooze.ts';
import { checkWeather } from './weather.ts';

/** What details with no verb mean depends on what came before them. */
function meaningOf(request: ChangeRequest, scene: Scene): Request {
  const { ref, when, leadMin, location, bare } = request;
  const focused = focusedItems(scene);
  if (leadMin && !says(when).anything && focused.some(({ conditions }) => conditions.length > 0)) {
    return { type: 'weather', ref, wishes: [{ action: 'change', rule: 'weather', offsetMin: leadMin }] };
  }
  if (leadMin && !says(when).anything) {
    return { type: 'create', form: 'command', kind: 'reminder', title: '', when, lead: { minutes: leadMin, anchor: ref } };
  }
  if (!bare || request.corrects || (focused.length > 0 && scene.focus?.cause !== 'listed')) return request;
  if (!says(when).anything) return { type: 'talk', about: 'off_topic' };
  if (!says(when).time && !says(when).repeat) return { type: 'question', ref: { name: '', when } };
  return { type: 'create', form: 'command', kind: 'event', title: request.company ?? '', when, location: location ?? undefined };
}

function act(asked: Request, scene: Scene, made?: NewItem): Outcome {
  const request = asked.type === 'change' ? meaningOf(asked, scene) : asked;
  switch (request.type) {
    case 'create':
      return create(request, scene, made);
    case 'change':
      return change(request, scene);
    case 'remove':
      return remove(request, scene);
    case 'restore':
      return restore(request, scene);
    case 'snooze':
      return snooze(request, scene);
    case 'question':
      return answer(request, scene);
    case 'weather':
      return checkWeather(request, scene, made);
    case 'invite':
      return invite(request, scene, made);
    case 'memory':
      return remember(request, scene);
    case 'doubt': {
      const choices = [
        { label: 'Yes, add it', request: request.plan },
        { label: 'No', request: null },
      ];
      return { question: { text: `Should I add ${quoted(request.text)} to your schedule?`, awaits: 'consent', choices } };
    }
    case 'talk':
      return {};
  }
}

const leansOnPrevious = (request: Request): boolean =>
  'ref' in request ? meansIt(request.ref) : request.type === 'create' && request.lead?.anchor !== undefined && meansIt(request.lead.anchor);

/** "Picnic on Sunday at 1, and invite Sam to the picnic": the new item has no id to be found by yet. */
function pointedAt(request: Request, made?: NewItem): Request {
  if (!made || (request.type !== 'invite' && request.type !== 'weather') || !request.ref.name) return request;
  const title = termsOf(made.title).all;
  return termsOf(request.ref.name).telling.every((term) => title.includes(term)) ? { ...request, ref: IT } : request;
}

function focusOn(calls: ToolCall[]): Focus | null {
  const items = calls.flatMap(({ args }) => ('itemId' in args ? [{ itemId: args.itemId }] : []));
  return items.length > 0 ? { cause: 'changed', items } : null;
}

const itemsMade = (calls: ToolCall[]): number =>
  calls.reduce((count, call) => count + (call.name === 'create_item' ? call.args.schedules.length : 0), 0);

export function run(requests: Request[], opening: Scene): ModelAnswer {
  const calls: ToolCall[] = [];
  const remarks = new Set<string>();
  const waiting: Request[] = [];
  let [scene, made, question]: [Scene, NewItem?, Question?] = [opening];
  let previousWaits = false;

  for (const request of requests) {
    const outcome: Outcome | null = previousWaits && leansOnPrevious(request) ? null : act(pointedAt(request, made), scene, made);
    previousWaits = !outcome || outcome.question !== undefined;
    if (previousWaits) waiting.push(request);
    question ??= outcome?.question;
    if (outcome?.remark) remarks.add(outcome.remark);

    const [first] = outcome?.calls ?? [];
    calls.push(...(outcome?.calls ?? []));
    if (first?.name === 'create_item' && !leansOnPrevious(request)) made = first.args;
    else if (first && !leansOnPrevious(request)) [made, scene] = [undefined, { ...scene, focus: focusOn(outcome?.calls ?? []) ?? scene.focus }];
    if (itemsMade(calls) > LIMITS.itemsPerMessage || waiting.length > LIMITS.itemsPerMessage) {
      return { calls: [], text: `One message can make up to ${LIMITS.itemsPerMessage} items, so I haven't saved any. Please send them in parts.` };
    }
  }

  const text = [...remarks].join(' ') || undefined;
  if (question) {
    calls.push({ name: 'ask_clarification', args: { question: question.text, chips: chipsOf(question) } });
    return { calls, text, draft: draftOf(question, waiting) };
  }
  if (calls.length > 0 || text) return { calls, text };
  return { calls, smallTalk: requests.find((request) => request.type === 'talk')?.about ?? 'off_topic' };
}
