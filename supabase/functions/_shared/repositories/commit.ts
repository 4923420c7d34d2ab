// The one way in which chat, Item detail, Memory and Undo write: one request, one transaction.
import type { SupabaseClient } from '@supabase/supabase-js';
import { alertWindow } from '../alerts/window.ts';
import type { ItemChange } from '../planning/outcome.ts';
import type { Fact } from '../schemas/account.ts';
import type { Attachments, Message } from '../schemas/message.ts';
import type { Focus, OpenQuestion } from '../schemas/model.ts';
import type { City } from '../schemas/schedule.ts';
import { isoOf } from '../time/zone.ts';
import { guestNews } from './guest-news.ts';
import { inviteSteps } from './invite-steps.ts';
import { rpc } from './rpc.ts';
import type { UndoRecord } from './undo.ts';

export interface Turn {
  clientId: string;
  text: string;
  reply: string;
  attachments: Attachments | null;
  /** These two replace the stored ones. */
  question: OpenQuestion | null;
  focus: Focus | null;
}

export interface Changes {
  /** The verified caller. */
  userId: string;
  now: number;
  /** Each `before` is the item as it was loaded. A newer stored version is a conflict. */
  items?: ItemChange[];
  /** Removals come first, so an edit can keep its id. */
  facts?: { add: Fact[]; remove: string[] };
  /** The zone is only set on an account that has none. */
  profile?: { timeZone?: string; home?: City | null };
  turn?: Turn;
  /** A message that the model could not answer, kept for Retry. */
  failedTurn?: Pick<Turn, 'clientId' | 'text'>;
  /** Makes the turn's reply the last action card. */
  undoRecord?: UndoRecord;
  /** The reply whose card these changes reverse. */
  undoes?: string;
}

/**
 * Returns the messages that were added or changed, oldest first. For a clientId that has been
 * processed before, it changes nothing and returns that turn's messages.
 */
export function commitChanges(service: SupabaseClient, changes: Changes): Promise<Message[]> {
  const { userId, now, items = [], ...rest } = changes;
  return rpc(service, 'commit_changes', {
    p_user: userId,
    p_now: isoOf(now),
    p_changes: storable({
      ...rest,
      items: items.map(({ before, after }) => ({ ...after, loadedVersion: before?.version ?? null })),
      windows: items.map(({ after }) => alertWindow(after, now)),
      invites: inviteSteps(items),
      news: guestNews(items, now),
    }),
  });
}

/** Postgres text can hold neither a NUL nor half of a surrogate pair. */
function storable(value: object): unknown {
  const mend = (_key: string, field: unknown) =>
    typeof field === 'string' ? field.replace(/[\0\p{Surrogate}]/gu, '\uFFFD') : field;
  return JSON.parse(JSON.stringify(value, mend));
}
