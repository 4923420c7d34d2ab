// What one request comes to.
import { focusedItems, groupPlans } from '../find/targets.ts';
import { meansIt, type ChangeRequest, type DoubtRequest, type Request } from '../requests.ts';
import type { Scene } from '../scene.ts';
import { says } from '../when/index.ts';
import { quoted } from '../words/words.ts';
import { answer } from './answer.ts';
import { change } from './change.ts';
import { create, type NewItem } from './create.ts';
import { invite } from './invite.ts';
import { createWithLeads } from './lead.ts';
import { remember } from './memory.ts';
import { askConsent, type Outcome } from './outcome.ts';
import { remove } from './remove.ts';
import { restore } from './restore.ts';
import { snooze } from './snooze.ts';
import { askAboutUnread } from './unread.ts';
import { checkWeather } from './weather.ts';

/** What details with no verb mean depends on what came before them. */
function meaningOf(request: ChangeRequest, scene: Scene): Request {
  const { ref, when, leadMin, location, company = '', bare, corrects } = request;
  const { anything, time, repeat } = says(when);
  const focused = focusedItems(scene);
  if (leadMin && !anything) {
    return focused.some(({ conditions }) => conditions.length > 0)
      ? { type: 'weather', ref, wishes: [{ action: 'change', rule: 'weather', offsetMin: leadMin }] }
      : {
          type: 'create',
          form: 'command',
          kind: 'reminder',
          title: '',
          when,
          lead: { minutes: leadMin, anchor: ref },
        };
  }
  const followsChange = focused.length > 0 && scene.focus?.cause !== 'listed';
  if (
    !bare ||
    !meansIt(ref) ||
    followsChange ||
    (corrects && (focused.length > 0 || groupPlans(scene.items).length === 1))
  ) {
    return request;
  }
  if (!anything) return { type: 'talk', about: 'off_topic' };
  if (!time && !repeat) return { type: 'question', ref: { name: '', when } };
  return {
    type: 'create',
    form: 'command',
    kind: 'event',
    title: company,
    when,
    location: location ?? undefined,
  };
}

function settleDoubt({ text, plan, change: instead }: DoubtRequest): Outcome {
  if (!instead) return askConsent(`Should I add ${quoted(text)} to your schedule?`, 'Yes, add it', plan);
  const choices = [
    { label: 'Move it', request: instead },
    { label: 'Add another', request: plan },
  ];
  const question = `You already have ${quoted(instead.ref.name || plan.title)}. Should I move it, or add another?`;
  return { question: { text: question, awaits: 'choice', choices } };
}

/** `made` is what an earlier part of the same message created. */
export function act(asked: Request, scene: Scene, made?: NewItem): Outcome {
  // Details for a new item have been worked into it. Any left over must not fall on an older one.
  if (made && asked.type === 'change' && meansIt(asked.ref)) return {};
  const request = asked.type === 'change' ? meaningOf(asked, scene) : asked;
  if ('unread' in request && request.unread) return askAboutUnread(request, request.unread);
  switch (request.type) {
    case 'create':
      return request.lead ? createWithLeads(request, request.lead, scene, made) : create(request, scene);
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
    case 'doubt':
      return settleDoubt(request);
    case 'remark':
      return { remark: request.text };
    case 'talk':
      return {};
  }
}
