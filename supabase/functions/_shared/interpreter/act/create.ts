import { LIMITS } from '../../schemas/limits.ts';
import type { ToolArguments } from '../../schemas/tools.ts';
import { categoryOf } from '../find/category.ts';
import type { CreateRequest } from '../requests.ts';
import type { Scene } from '../scene.ts';
import { resolvePlan, type Plan, type Resolved } from '../when/index.ts';
import { shortened } from '../words/words.ts';
import { askAbout, type Outcome } from './outcome.ts';

export type NewItem = ToolArguments<'create_item'>;

function titleOf({ title, kind, alarm }: CreateRequest): string {
  const plain = alarm ? 'Alarm' : kind === 'reminder' ? 'Reminder' : 'Event';
  return title ? shortened(title.replace(/^with /i, `${plain} with `), LIMITS.titleLength) : plain;
}

export function creation(request: CreateRequest, plan: Plan): Outcome {
  const { kind, location } = request;
  const title = titleOf(request);
  return {
    calls: [
      { name: 'create_item', args: { kind, category: categoryOf(title, kind), title, location, ...plan } },
    ],
  };
}

export function planOf(
  { title, kind, cue, alarm = false, when, lead }: CreateRequest,
  scene: Scene,
): Resolved<Plan> {
  const text = [title, lead?.anchorTitle, cue].join(' ').trim();
  return resolvePlan(when, { text, kind, alarm, facts: scene.facts.map((fact) => fact.text) }, scene.setting);
}

export function create(request: CreateRequest, scene: Scene): Outcome {
  const { value, ask } = planOf(request, scene);
  return ask ? askAbout(ask) : creation(request, value);
}
