// Tool calls, written briefly.
import type { Schedule, ToolArguments, ToolCall } from '../../supabase/functions/_shared/schemas/tools.ts';

export const create = (
  title: string,
  schedule: Schedule,
  more: Partial<ToolArguments<'create_item'>> = {},
): ToolCall => ({
  name: 'create_item',
  args: { kind: 'event', category: 'event', title, schedules: [schedule], ...more },
});

export const list = (args: ToolArguments<'list_upcoming'>): ToolCall => ({ name: 'list_upcoming', args });

export const remember = (text: string): ToolCall => ({ name: 'save_memory', args: { action: 'save', text } });
