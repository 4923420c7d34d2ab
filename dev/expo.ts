import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { createServer } from 'node:http';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import sirv from 'sirv';
import { MOBILE, SCRATCH } from './paths.ts';
import { SCRATCH_PORT, STACK_FOLDER } from './scratch-stack.ts';
import type { Stack } from './stack.ts';

export const EXPO_CLI = createRequire(join(MOBILE, 'package.json')).resolve('expo/bin/cli');
/** Keeps Expo's command off the internet. */
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export const WEB_FOLDER = join(STACK_FOLDER, 'web');
const WEB_PORT = SCRATCH_PORT + 9;
export const WEB_URL = `http://127.0.0.1:${WEB_PORT}`;

export function exportWeb(stack: Stack): void {
  // Metro's cache keeps the EXPO_PUBLIC_ values that it first saw, so each pair gets a cache of its own.
  const settings = createHash('sha1').update(stack.url).update(stack.publishableKey).digest('hex');
  const cache = join(SCRATCH, 'metro', settings.slice(0, 8));
  mkdirSync(cache, { recursive: true });
  execFileSync(process.execPath, [EXPO_CLI, 'export', '--platform', 'web', '--output-dir', WEB_FOLDER], {
    cwd: MOBILE,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      ...EXPO_ENV,
      TMPDIR: cache,
      EXPO_PUBLIC_SUPABASE_URL: stack.url,
      EXPO_PUBLIC_SUPABASE_KEY: stack.publishableKey,
    },
  });
}

/** Serves the export as static files, and returns the way to stop. */
export function serveWeb(): () => void {
  const server = createServer(sirv(WEB_FOLDER, { single: true })).listen(WEB_PORT, '127.0.0.1');
  return () => server.close().closeAllConnections();
}
