// Reads the caller's schedule. An item's `invites` leave out the cancelled ones.
import type { SupabaseClient } from '@supabase/supabase-js';
import type { Person, Profile, Viewer } from '../schemas/account.ts';
import type { Item } from '../schemas/item.ts';
import { isoOf } from '../time/zone.ts';
import { unpackItem, type PackedItem } from './packed-item.ts';
import { rpc } from './rpc.ts';

interface LoadedItems {
  user: Viewer;
  items: Item[];
}

interface LoadedPlans extends LoadedItems {
  friends: Person[];
  /** Whose items these are. */
  owners: Person[];
}

/** Until a device has reported its zone, an account reads in UTC. */
export const viewerOf = (profile: Profile, fallbackZone = 'UTC'): Viewer => ({
  ...profile,
  timeZone: profile.timeZone ?? fallbackZone,
});

async function load<Extras>(db: SupabaseClient, name: string, args?: object) {
  const { user, items, ...extras } = await rpc<{ user: Profile; items: PackedItem[] } & Extras>(
    db,
    name,
    args,
  );
  return { ...extras, user: viewerOf(user), items: items.map(unpackItem) };
}

/** The active items, owned or joined, that may be under way at some time from `from` to `to`. */
export const loadItems = (db: SupabaseClient, from: number, to = Infinity): Promise<LoadedItems> =>
  load(db, 'load_items', { p_from: isoOf(from), p_to: to === Infinity ? null : isoOf(to) });

/** The active items, ended or not, of the plans that these items belong to and of the reminders set before them. */
export const loadPlans = (db: SupabaseClient, itemIds: string[]): Promise<LoadedPlans> =>
  load<Pick<LoadedPlans, 'friends' | 'owners'>>(db, 'load_plans', { p_items: itemIds });

/** The items that the caller is invited to and has not answered, unless they are over. */
export const loadInvitedItems = (db: SupabaseClient, now: number): Promise<Omit<LoadedPlans, 'friends'>> =>
  load<Pick<LoadedPlans, 'owners'>>(db, 'load_invited_items', { p_now: isoOf(now) });
