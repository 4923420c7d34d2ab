// Carries out a message's requests in order. The first that needs an answer asks, and others that do wait
// behind it.
import type { ModelAnswer } from '../../schemas/model.ts';
import type { ToolCall } from '../../schemas/tools.ts';
import { termsOf } from '../find/terms.ts';
import { IT, meansIt, referenceOf, withReference, type Request } from '../requests.ts';
import type { Scene } from '../scene.ts';
import { act } from './act.ts';
import type { NewItem } from './create.ts';
import { chipsOf, draftOf } from './draft.ts';
import { callsOf, type Outcome } from './outcome.ts';

/** What "it" means at some point of the message. */
interface Subject {
  scene: Scene;
  made?: NewItem;
  /** The request that it comes from has yet to be settled. */
  waits?: boolean;
  /** That request found nothing, so "it" must not fall back on something else. */
  lost?: boolean;
}

/** "Picnic on Sunday at 1, and invite Sam to the picnic": the new item has no id to be found by yet. */
function withOwnNames(requests: Request[]): Request[] {
  let title: string[] = [];
  return requests.map((request) => {
    const ref = referenceOf(request);
    if (!ref && request.type === 'create') title = termsOf(request.title).all;
    const adds = request.type === 'invite' || request.type === 'weather' || request.type === 'create';
    const namesIt = adds && ref?.name && termsOf(ref.name).telling.every((term) => title.includes(term));
    return namesIt ? withReference(request, IT) : request;
  });
}

function subjectAfter({ calls = [], question, remark }: Outcome, { scene }: Subject): Subject {
  const made = calls.find((call) => call.name === 'create_item')?.args;
  const items = calls.flatMap(({ args }) => ('itemId' in args ? [{ itemId: args.itemId }] : []));
  const focus = items.length > 0 ? ({ cause: 'changed', items } as const) : scene.focus;
  return { scene: { ...scene, focus }, made, waits: question !== undefined, lost: remark !== undefined };
}

function actInTurn(requests: Request[], scene: Scene): { outcomes: Outcome[]; waiting: Request[] } {
  const outcomes: Outcome[] = [];
  const waiting: Request[] = [];
  const reminders: Outcome[] = [];
  let subject: Subject = { scene };

  for (const request of requests) {
    const ref = referenceOf(request);
    const leans = ref !== undefined && meansIt(ref);
    if (leans && subject.lost) continue;
    const outcome: Outcome | null = leans && subject.waits ? null : act(request, subject.scene, subject.made);
    if (!outcome || outcome.question) waiting.push(request);
    if (!outcome) continue;
    // A call names the new item as "the latest one made", so a reminder that hangs on it is made last.
    if (leans && request.type === 'create' && outcome.calls) reminders.push(outcome);
    else outcomes.push(outcome);
    if (!leans) subject = subjectAfter(outcome, subject);
  }
  return { outcomes: [...outcomes, ...reminders], waiting };
}

/** In "cancel lunch and book dinner instead", lunch stays until the dinner is settled. */
function actSafely(requests: Request[], scene: Scene): ReturnType<typeof actInTurn> {
  const first = actInTurn(requests, scene);
  const held = requests.filter(
    (request) => request.type === 'remove' && !meansIt(request.ref) && !first.waiting.includes(request),
  );
  if (first.waiting.length === 0 || held.length === 0) return first;
  const { outcomes, waiting } = actInTurn(
    requests.filter((request) => !held.includes(request)),
    scene,
  );
  return waiting.length > 0
    ? {
        outcomes: [...outcomes, { remark: 'Nothing is removed until this is settled.' }],
        waiting: [...waiting, ...held],
      }
    : first;
}

export function run(requests: Request[], scene: Scene): ModelAnswer {
  const { outcomes, waiting } = actSafely(withOwnNames(requests), scene);
  const calls = callsOf(outcomes);
  const text = [...new Set(outcomes.flatMap(({ remark }) => remark ?? []))].join(' ') || undefined;
  const question = outcomes.find((outcome) => outcome.question)?.question;
  if (question) {
    const asking: ToolCall = {
      name: 'ask_clarification',
      args: { question: question.text, chips: chipsOf(question) },
    };
    return { calls: [...calls, asking], text, draft: draftOf(question, waiting) };
  }
  if (calls.length > 0 || text) return { calls, text };
  return { calls, smallTalk: requests.findLast((request) => request.type === 'talk')?.about ?? 'off_topic' };
}
