import { sql } from './stack.ts';

export const messagesOf = async ({ id }: { id: string }) => [
  ...(await sql`select role, text, state, action_json from messages where user_id = ${id} order by seq`),
];

/** All that a chat turn can change, without the versions and ids that an undo does not bring back. */
export async function stateOf({ id }: { id: string }) {
  const active = () => sql`select id from items where owner_id = ${id} and status = 'active'`;
  const tables = await Promise.all([
    sql`select id, title, start_at, duration_min, rrule, until from items where id in (${active()}) order by id`,
    sql`select * from occurrence_exceptions where item_id in (${active()}) order by 1, 2`,
    sql`select item_id, rule, offset_min from conditions where item_id in (${active()}) order by 1, 2`,
    sql`select item_id, to_id, state from invites where item_id in (${active()}) and state <> 'cancelled' order by 1, 2`,
    sql`
      select n.user_id, n.item_id, n.fire_at from scheduled_notifications n join items on items.id = n.item_id
      where owner_id = ${id} and n.state = 'pending' order by 1, 2, 3`,
    sql`select text, source from memory_facts where user_id = ${id} order by text`,
  ]);
  const [items, exceptions, conditions, invites, alerts, facts] = tables.map((rows) => [...rows]);
  return { items, exceptions, conditions, invites, alerts, facts };
}
