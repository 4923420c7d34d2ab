import { join } from 'node:path';

export const ROOT = join(import.meta.dirname, '..');
export const MOBILE = join(ROOT, 'mobile');
/** Ignored by git: scratch stacks, exports and screenshots. */
export const SCRATCH = join(ROOT, '.local');
