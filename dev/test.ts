// `npm test`: every suite in turn, on a scratch Supabase that is stopped afterwards.
import { spawnSync } from 'node:child_process';
import { installChromiumIfMissing } from './chromium.ts';
import { scratchSupabase } from './scratch-stack.ts';

const SUITES = ['vitest run', 'jest -c mobile/jest.config.js', 'playwright test'];

const supabase = scratchSupabase();
installChromiumIfMissing();
const failed = SUITES.filter((suite) => spawnSync(suite, { shell: true, stdio: 'inherit' }).status !== 0);
supabase.stop();

if (failed.length > 0) {
  console.error(`Failed: ${failed.join(', ')}`);
  process.exitCode = 1;
}
