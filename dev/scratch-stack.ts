// A second local Supabase for tests, replays and benchmarks. It has its own copy of the project, its own
// ports and its own database, so emptying it never touches the data of `npm start`.
import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, SCRATCH } from './paths.ts';
import { DEFAULT_PORT, LocalSupabase, type Stack } from './stack.ts';

/** Below the range that the system hands to outgoing connections, so it is never taken by chance. */
export const SCRATCH_PORT = Number(process.env.BROLLY_TEST_PORT ?? 24321);
export const STACK_FOLDER = join(SCRATCH, `stack-${SCRATCH_PORT}`);
const STATUS_FILE = join(STACK_FOLDER, 'stack.json');

export const scratchSupabase = () => new LocalSupabase(STACK_FOLDER, SCRATCH_PORT);

/** Starts empty, with the present code and only the given function settings. */
export async function startScratchStack(settings: Record<string, string> = {}): Promise<Stack> {
  const copy = join(STACK_FOLDER, 'supabase');
  rmSync(copy, { recursive: true, force: true });
  cpSync(join(ROOT, 'supabase'), copy, { recursive: true });

  const config = readFileSync(join(copy, 'config.toml'), 'utf8')
    .replace('"brolly"', `"brolly-${SCRATCH_PORT}"`)
    .replace(/port = (\d+)/g, (_, port: string) => `port = ${Number(port) - DEFAULT_PORT + SCRATCH_PORT}`);
  writeFileSync(join(copy, 'config.toml'), config);
  const lines = Object.entries(settings).map(([name, value]) => `${name}='${value}'\n`);
  writeFileSync(join(copy, 'functions/.env'), lines.join(''));

  const stack = await scratchSupabase().startEmpty();
  writeFileSync(STATUS_FILE, JSON.stringify(stack));
  return stack;
}

/** The stack that another process started. */
export const runningScratchStack = () => JSON.parse(readFileSync(STATUS_FILE, 'utf8')) as Stack;

/** What Supabase gives a function, for running its handler in this process. */
export const functionEnvOf = (stack: Stack): Record<string, string> => ({
  SUPABASE_URL: stack.url,
  SUPABASE_PUBLISHABLE_KEYS: JSON.stringify({ default: stack.publishableKey }),
  SUPABASE_SECRET_KEYS: JSON.stringify({ default: stack.secretKey }),
});
