import { startScratchStack } from '../../dev/scratch-stack.ts';

/** Two Vitest projects share this set-up, and one start serves both. */
export default async function startStackOnce() {
  if (process.env.BROLLY_REUSE) return;
  process.env.BROLLY_REUSE = '1';
  await startScratchStack();
}
