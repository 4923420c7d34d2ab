import { beforeAll, describe, expect, test } from 'vitest';
import { clientFor } from '../../dev/accounts.ts';
import { newCast } from '../support/cast.ts';
import { sql, stack } from '../support/stack.ts';

const ROLES = ['owner', 'participant', 'invitee', 'friend', 'stranger'];
let cast;

beforeAll(async () => {
  cast = await newCast();
});

const own = (role) => sql`user_id = ${cast[role].id}`;
const ofTheItem = (column) => (role) =>
  ['owner', 'participant'].includes(role) ? sql`${sql(column)} = ${cast.item.id}` : sql`false`;

/** The rows of each table that each role may read. */
const READABLE = {
  personas: () => sql`true`,
  profiles: (role) => sql`id = ${cast[role].id}`,
  items: ofTheItem('id'),
  occurrence_exceptions: ofTheItem('item_id'),
  conditions: ofTheItem('item_id'),
  friendships: (role) => sql`${cast[role].id} in (requester_id, addressee_id)`,
  invites: (role) => sql`${cast[role].id} in (from_id, to_id)`,
  memory_facts: own,
  messages: own,
  scheduled_notifications: own,
};

test('this file covers every table and view that the API exposes', async () => {
  const exposed = await sql`
    select relname from pg_class where relnamespace = 'public'::regnamespace and relkind in ('r', 'p', 'v', 'm')`;
  expect(exposed.map(({ relname }) => relname).sort()).toEqual(Object.keys(READABLE).sort());
});

test('every table has row-level security, and the private schema is closed', async () => {
  expect(
    await sql`
    select tablename from pg_tables where schemaname in ('public', 'private') and not rowsecurity`,
  ).toEqual([]);
  expect(
    await sql`
    select relname from pg_class, unnest(array['anon', 'authenticated']) role
    where relnamespace = 'private'::regnamespace and has_table_privilege(role, oid, 'select, insert, update, delete')`,
  ).toEqual([]);
  expect((await cast.owner.client.schema('private').rpc('me')).error.code).toBe('PGRST106');
});

describe.each(Object.keys(READABLE))('%s', (table) => {
  const key = table === 'occurrence_exceptions' ? 'item_id' : 'id';
  const keysOf = (rows) => rows.map((row) => row[key]).sort();

  test('each role reads its rows and no others, and the signed-out none', async () => {
    for (const role of ROLES) {
      const { data } = await cast[role].client.from(table).select();
      const allowed = await sql`select * from ${sql(table)} where ${READABLE[table](role)}`;
      expect(keysOf(data), role).toEqual(keysOf(allowed));
    }
    expect((await clientFor(stack).from(table).select()).error.code).toBe('42501');
  });

  test('nobody writes to it directly, not even the owner', async () => {
    const [{ seq, ...row }] = (await cast.owner.client.from(table).select()).data;
    for (const client of [...ROLES.map((role) => cast[role].client), clientFor(stack)]) {
      const attempts = await Promise.all([
        client.from(table).insert(row),
        client.from(table).update(row).eq(key, row[key]),
        client.from(table).delete().eq(key, row[key]),
      ]);
      expect(attempts.map(({ error }) => error?.code)).toEqual(['42501', '42501', '42501']);
    }
  });
});
