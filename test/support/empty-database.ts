import { beforeAll } from 'vitest';
import { sql } from './stack.ts';

// A tick serves every account, so each queue test file begins with none.
beforeAll(async () => {
  await sql`delete from auth.users where true`;
});
