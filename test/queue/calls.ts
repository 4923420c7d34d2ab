// Short ways to write the tool calls that `plan` commits.
import type { PlanCall } from '../../supabase/functions/_shared/planning/planner.ts';
import type { ToolArguments } from '../../supabase/functions/_shared/schemas/tools.ts';

const create =
  (kind: 'event' | 'reminder') =>
  (title: string, start: string, rrule?: string, location?: string): PlanCall => ({
    name: 'create_item',
    args: { kind, category: 'other', title, schedules: [{ start, rrule }], location },
  });
export const reminder = create('reminder');
export const event = create('event');

export const check = (args: Partial<ToolArguments<'add_condition'>> = {}): PlanCall => ({
  name: 'add_condition',
  args: { itemId: 'new', rule: 'rain', offsetMin: 60, alwaysAlert: true, ...args },
});
export const update = (itemId: string, args: Partial<ToolArguments<'update_item'>>): PlanCall => ({
  name: 'update_item',
  args: { itemId, scope: 'all', ...args },
});
export const remove = (itemId: string, args: Partial<ToolArguments<'delete_item'>> = {}): PlanCall => ({
  name: 'delete_item',
  args: { itemId, scope: 'all', ...args },
});
