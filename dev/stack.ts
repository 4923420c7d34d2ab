// Starts a local Supabase with the installed `supabase` command.
import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';

export const ROOT = join(import.meta.dirname, '..');
const DEFAULT_PORT = 54321;

export interface Stack {
  url: string;
  databaseUrl: string;
  publishableKey: string;
  secretKey: string;
}

/** A stack with its own copy of the project, ports and database, so that it never touches `npm start`'s data. */
export async function startScratchStack(
  port: number,
  functionEnv: Record<string, string> = {},
): Promise<Stack> {
  const workdir = join(ROOT, '.local', `stack-${port}`);
  const copy = join(workdir, 'supabase');
  rmSync(copy, { recursive: true, force: true });
  cpSync(join(ROOT, 'supabase'), copy, { recursive: true });
  const config = readFileSync(join(copy, 'config.toml'), 'utf8')
    .replace('"brolly"', `"brolly-${port}"`)
    .replace(/port = (\d+)/g, (_, old: string) => `port = ${Number(old) - DEFAULT_PORT + port}`);
  writeFileSync(join(copy, 'config.toml'), config);
  writeFileSync(
    join(copy, 'functions/.env'),
    Object.entries(functionEnv)
      .map(([key, value]) => `${key}='${value}'\n`)
      .join(''),
  );

  const supabase = (...words: string[]) =>
    execFileSync('supabase', [...words, '--workdir', workdir, '--port', String(port)], { encoding: 'utf8' });
  supabase('db', 'reset');
  const status = JSON.parse(supabase('status', '-o', 'json')) as Record<
    'API_URL' | 'DB_URL' | 'PUBLISHABLE_KEY' | 'SECRET_KEY',
    string
  >;
  for (let tries = 0; tries < 240; tries++) {
    const reply = await fetch(`${status.API_URL}/functions/v1/message`, { method: 'OPTIONS' });
    if (reply.status !== 502) break;
    await pause(250);
  }
  return {
    url: status.API_URL,
    databaseUrl: status.DB_URL,
    publishableKey: status.PUBLISHABLE_KEY,
    secretKey: status.SECRET_KEY,
  };
}
