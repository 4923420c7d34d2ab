// `npm start`: serves the app for phone and web, against the Supabase in .env or else a local one.
import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { EXPO_CLI, EXPO_ENV } from './expo.ts';
import { MOBILE, ROOT } from './paths.ts';
import { LocalSupabase } from './stack.ts';
import { startTicker } from './ticker.ts';

const SETTINGS_HINT =
  'To use a hosted Supabase project, set both EXPO_PUBLIC_SUPABASE_URL and EXPO_PUBLIC_SUPABASE_KEY in .env.';

function reachableByPhones(localUrl: string): string {
  const url = new URL(localUrl);
  const addresses = Object.values(networkInterfaces()).flat();
  url.hostname = addresses.find((own) => own?.family === 'IPv4' && !own.internal)?.address ?? url.hostname;
  return url.origin;
}

async function startLocalBackend() {
  console.log('Starting the local Supabase…');
  const supabase = new LocalSupabase(ROOT);
  const stack = await supabase.start();
  startTicker(stack);

  const loopbackOnly = supabase.kind === 'emulator';
  const url = loopbackOnly ? stack.url : reachableByPhones(stack.url);
  console.log(`Supabase is at ${url}. It keeps running until \`supabase stop\`.`);
  console.log(`Sign-in codes arrive in ${'log' in stack.mail ? stack.mail.log : stack.mail.url}`);
  if (loopbackOnly) console.log('This Supabase listens on this computer only, so a phone cannot reach it.');
  return { url, key: stack.publishableKey };
}

async function chooseBackend() {
  const settingsFile = join(ROOT, '.env');
  if (existsSync(settingsFile)) process.loadEnvFile(settingsFile);
  const { EXPO_PUBLIC_SUPABASE_URL: url, EXPO_PUBLIC_SUPABASE_KEY: key } = process.env;
  if (url && key) return { url, key };
  if (url || key) throw new Error('Only one of the two Supabase settings is set.');
  return startLocalBackend();
}

const { url, key } = await chooseBackend().catch((error: Error) => {
  console.error(`${error.message}\n${SETTINGS_HINT}`);
  process.exit(1);
});

// With nobody at a terminal, Expo need not fetch its debugger or open a browser.
const unattended = process.stdout.isTTY ? {} : { EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' };
const expo = spawn(process.execPath, [EXPO_CLI, 'start', '--web', ...process.argv.slice(2)], {
  cwd: MOBILE,
  stdio: 'inherit',
  env: {
    ...EXPO_ENV,
    ...unattended,
    ...process.env,
    EXPO_PUBLIC_SUPABASE_URL: url,
    EXPO_PUBLIC_SUPABASE_KEY: key,
  },
});
expo.on('exit', (code) => process.exit(code ?? 0));
process.on('SIGTERM', () => expo.kill());
