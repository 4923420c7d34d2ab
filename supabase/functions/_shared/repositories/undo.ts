import type { SupabaseClient } from '@supabase/supabase-js';
import type { ItemChange } from '../planning/outcome.ts';
import type { Fact, Profile, Viewer } from '../schemas/account.ts';
import type { Item } from '../schemas/item.ts';
import type { Instant } from '../schemas/time.ts';
import { viewerOf } from './items.ts';
import { unpackItem, type PackedItem } from './packed-item.ts';
import { rpc } from './rpc.ts';

/** What an action card did. */
export interface UndoRecord {
  items: ItemChange[];
  facts: { add: Fact[]; remove: Fact[] };
}

/** The user's last action card, unless it has been undone. */
export interface LastAction {
  /** The reply that holds the card. */
  messageId: string;
  undoUntil: Instant;
  record: UndoRecord;
  /** The record's items as they now stand, cancelled ones too. */
  items: Item[];
}

export type PackedAction = Omit<LastAction, 'items'> & { items: PackedItem[] };

export const unpackAction = (action: PackedAction | null): LastAction | null =>
  action && { ...action, items: action.items.map(unpackItem) };

export async function loadLastAction(
  db: SupabaseClient,
): Promise<{ user: Viewer; action: LastAction | null }> {
  const { user, action } = await rpc<{ user: Profile; action: PackedAction | null }>(db, 'load_last_action');
  return { user: viewerOf(user), action: unpackAction(action) };
}
