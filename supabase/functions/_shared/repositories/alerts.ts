// The alert queue, as `tick` uses it. These rpcs are granted to the service role alone.
import type { SupabaseClient } from '@supabase/supabase-js';
import type { Alert, DueRow } from '../alerts/compose.ts';
import type { AlertWindow } from '../alerts/window.ts';
import type { Item } from '../schemas/item.ts';
import { isoOf } from '../time/zone.ts';
import { unpackItem, type PackedItem } from './packed-item.ts';
import { rpc } from './rpc.ts';

/** One batch of work under one lease. */
export class AlertQueue {
  private readonly service: SupabaseClient;
  private readonly now: { p_now: string };
  private readonly lease = { p_lease: crypto.randomUUID() };

  constructor(service: SupabaseClient, now: number) {
    this.service = service;
    this.now = { p_now: isoOf(now) };
  }

  /** May go over the limit, to keep the rows of one occurrence together. */
  claim(limit: number): Promise<DueRow[]> {
    return rpc(this.service, 'claim_alerts', { ...this.now, ...this.lease, p_limit: limit });
  }

  /** Writes the alerts to Chat. Returns, by alert id, the token of each that is now to be pushed. */
  post(alerts: Alert[], canPush: boolean): Promise<Record<string, string>> {
    const rows = alerts.flatMap(({ id: carrier, content, rows }) =>
      rows.map(({ id, result }) =>
        id === carrier
          ? { id, result, content, push: canPush && !content.notice.quiet }
          : { id, result, carrier, push: false },
      ),
    );
    return rpc(this.service, 'post_alerts', { ...this.now, ...this.lease, p_rows: rows });
  }

  settle(pushes: { id: string; ok: boolean }[]): Promise<void> {
    return rpc(this.service, 'settle_alerts', { ...this.now, ...this.lease, p_rows: pushes });
  }

  async claimTopUps(limit: number): Promise<{ item: Item; resumeAt: number }[]> {
    const due = await rpc<{ item: PackedItem; resumeAt: number }[]>(this.service, 'claim_top_ups', {
      ...this.now,
      p_limit: limit,
    });
    return due.map(({ item, resumeAt }) => ({ item: unpackItem(item), resumeAt }));
  }

  topUp(windows: AlertWindow[]): Promise<void> {
    return rpc(this.service, 'top_up_alerts', { ...this.now, p_windows: windows });
  }
}
