// Reads all that one chat turn needs, in one request.
import type { SupabaseClient } from '@supabase/supabase-js';
import type { Profile } from '../schemas/account.ts';
import type { Attachments, Message } from '../schemas/message.ts';
import type { Focus, ModelContext } from '../schemas/model.ts';
import type { Instant } from '../schemas/time.ts';
import { MINUTE } from '../time/local.ts';
import { isoOf } from '../time/zone.ts';
import { unpackItem, type PackedItem } from './packed-item.ts';
import { rpc } from './rpc.ts';
import { unpackAction, type LastAction, type PackedAction } from './undo.ts';

interface LoadedTurn extends Omit<ModelContext, 'user' | 'now' | 'typedAt'> {
  profile: Profile;
  /** The message and its reply, when this clientId has been processed before. */
  earlier: Message[] | null;
  /** Loaded only when asked for. */
  lastAction: LastAction | null;
}

interface RecentMessage extends Pick<Message, 'role' | 'text'> {
  notice: Attachments['notice'] | null;
  createdAt: Instant;
}

interface PackedTurn extends Omit<LoadedTurn, 'history' | 'items' | 'lastAction'> {
  recent: RecentMessage[];
  items: PackedItem[];
  lastAction: PackedAction | null;
}

/** `facts` holds all of them, newest first. Throws `rate_limited` for a new message past the limit. */
export async function loadTurn(
  db: SupabaseClient,
  { clientId, now, withLastAction = false }: { clientId: string; now: number; withLastAction?: boolean },
): Promise<LoadedTurn> {
  const { recent, ...turn } = await rpc<PackedTurn>(db, 'load_turn', {
    p_client_id: clientId,
    p_now: isoOf(now),
    p_with_last_action: withLastAction,
  });
  const history = recent.slice(recent.findLastIndex(({ notice }) => notice?.about === 'new_chat') + 1);
  return {
    ...turn,
    history: history.map(({ role, text }) => ({ role, text })),
    items: turn.items.map(unpackItem),
    // An alert that arrives in the middle of a question does not change its subject.
    focus: turn.question ? turn.focus : (focusOnAlerts(history) ?? turn.focus),
    lastAction: unpackAction(turn.lastAction),
  };
}

/** The latest alerts that came together, if any came since the last reply. */
function focusOnAlerts(history: RecentMessage[]): Focus | null {
  const alerts = history
    .slice(history.findLastIndex(({ role }) => role === 'assistant') + 1)
    .filter(({ notice }) => notice?.about === 'alert');
  const latest = Math.max(...alerts.map(({ createdAt }) => Date.parse(createdAt)));

  const items = new Map<string, Focus['items'][number]>();
  for (const { notice, createdAt } of alerts) {
    if (notice?.itemId && latest - Date.parse(createdAt) < MINUTE / 2) {
      items.set(notice.itemId, { itemId: notice.itemId, originalStart: notice.originalStart });
    }
  }
  return items.size > 0 ? { cause: 'alerted', items: [...items.values()] } : null;
}
