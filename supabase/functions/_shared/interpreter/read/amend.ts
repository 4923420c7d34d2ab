import { LIMITS } from '../../schemas/limits.ts';
import type { ChangeRequest, CreateRequest } from '../requests.ts';
import type { Slot } from '../when/index.ts';
import { mergeWhen } from '../when/index.ts';
import { shortened } from '../words/words.ts';

export const withCompany = (title: string, company: string): string =>
  shortened(`${title} ${company}`.trim(), LIMITS.titleLength);

/** A new item with later details worked in, from the same message or from an answer. */
export function amend(
  plan: CreateRequest,
  details: ChangeRequest | CreateRequest,
  slot?: Slot,
): CreateRequest {
  const shared = {
    when: mergeWhen(plan.when, details.when, slot),
    location: details.location ?? plan.location,
    unread: details.unread ?? plan.unread,
  };
  if (details.type === 'create') {
    const kind = details.kind === 'reminder' ? details.kind : plan.kind;
    const form = details.form === 'command' ? details.form : plan.form;
    const title = plan.title || details.title;
    return {
      ...plan,
      ...shared,
      kind,
      form,
      title,
      alarm: plan.alarm || details.alarm,
      lead: details.lead ?? plan.lead,
    };
  }
  const title = details.title ?? plan.title;
  return {
    ...plan,
    ...shared,
    kind: details.kind ?? plan.kind,
    title: details.company ? withCompany(title, details.company) : title,
    lead:
      details.leadMin && plan.kind === 'reminder' ? { ...plan.lead, minutes: details.leadMin } : plan.lead,
  };
}
