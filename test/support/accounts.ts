import { readFileSync } from 'node:fs';
import { setTimeout as pause } from 'node:timers/promises';
import { makeAccount, makeFriends, type Account, type AccountOptions } from '../../dev/accounts.ts';
import { sql, stack } from './stack.ts';

export type { Account };

export const newAccount = (options?: AccountOptions) => makeAccount(stack, sql, options);
export const befriend = (one: Account, other: Account) => makeFriends(sql, one, other);

async function lastMailTo(email: string): Promise<string> {
  if ('log' in stack.mail)
    return readFileSync(stack.mail.log, 'utf8').split(`To: ${email}`).slice(1).at(-1) ?? '';
  const found = await fetch(
    `${stack.mail.url}/api/v1/search?${new URLSearchParams({ query: `to:${email}` })}`,
  );
  return (await found.json()).messages[0]?.Snippet ?? '';
}

export async function codeSentTo(email: string): Promise<string> {
  for (let tries = 0; tries < 50; tries++) {
    const code = /\b\d{6}\b/.exec(await lastMailTo(email))?.[0];
    if (code) return code;
    await pause(100);
  }
  throw new Error(`No code was sent to ${email}.`);
}
