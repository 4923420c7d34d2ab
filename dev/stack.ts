// Drives the installed `supabase` command: the official CLI, or the Docker-free emulator of the same name.
import { execFileSync, spawnSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { z } from 'zod';

export const DEFAULT_PORT = 54321;
const FUNCTIONS_DEADLINE_MS = 120_000;

export interface Stack {
  url: string;
  databaseUrl: string;
  publishableKey: string;
  secretKey: string;
  /** Where sent mail can be read: the emulator's log file, or the official CLI's Mailpit. */
  mail: { log: string } | { url: string };
}

const status = z.object({
  API_URL: z.string(),
  DB_URL: z.string(),
  PUBLISHABLE_KEY: z.string(),
  SECRET_KEY: z.string(),
  MAILPIT_URL: z.string().default(''),
});

function installedKind(): 'official' | 'emulator' {
  const help = spawnSync('supabase', ['--help'], { encoding: 'utf8' });
  if (help.error) {
    throw new Error('The `supabase` command is missing. Install the Supabase CLI and Docker, and try again.');
  }
  // Only the emulator takes its port as a flag. The official CLI reads config.toml.
  return help.stdout.includes('--port') ? 'emulator' : 'official';
}

export class LocalSupabase {
  readonly kind = installedKind();

  constructor(
    private readonly workdir: string,
    private readonly port = DEFAULT_PORT,
  ) {}

  /** Starts with the data that is there, and applies new migrations. */
  start(): Promise<Stack> {
    this.run('start');
    if (this.kind === 'official') this.run('migration', 'up');
    return this.ready();
  }

  startEmpty(): Promise<Stack> {
    if (this.kind === 'emulator') {
      this.run('db', 'reset');
    } else {
      this.run('stop', '--no-backup');
      this.run('start');
    }
    return this.ready();
  }

  restart(): Promise<Stack> {
    this.stop();
    return this.start();
  }

  stop(): void {
    this.run('stop');
  }

  private run(...words: string[]): string {
    const port = this.kind === 'emulator' ? ['--port', String(this.port)] : [];
    return execFileSync('supabase', [...words, '--workdir', this.workdir, ...port], {
      encoding: 'utf8',
      stdio: ['ignore', 'pipe', 'inherit'],
    });
  }

  /** `start` can return before the functions have loaded. */
  private async ready(): Promise<Stack> {
    const reported = status.parse(JSON.parse(this.run('status', '-o', 'json')));
    const folder = join(this.workdir, 'supabase/functions');
    const names = readdirSync(folder).filter((name) => existsSync(join(folder, name, 'index.ts')));
    await Promise.all(names.map((name) => answering(`${reported.API_URL}/functions/v1/${name}`)));
    // The emulator fails its first database requests when they arrive together, so one goes ahead.
    await fetch(`${reported.API_URL}/rest/v1/personas`, { headers: { apikey: reported.SECRET_KEY } });

    const log = /^Log\b.*: (.+)$/m.exec(this.run('status'))?.[1];
    return {
      url: reported.API_URL,
      databaseUrl: reported.DB_URL,
      publishableKey: reported.PUBLISHABLE_KEY,
      secretKey: reported.SECRET_KEY,
      mail: log ? { log } : { url: reported.MAILPIT_URL },
    };
  }
}

async function answering(url: string): Promise<void> {
  const deadline = Date.now() + FUNCTIONS_DEADLINE_MS;
  while (Date.now() < deadline) {
    const reply = await fetch(url, { method: 'OPTIONS' }).catch(() => null);
    if (reply?.status === 404)
      throw new Error(`${url} failed to load. See the log that \`supabase status\` names.`);
    if (reply && reply.status < 500) return;
    await pause(200);
  }
  throw new Error(`${url} did not answer in time.`);
}
