// Installs the packages when they are missing or older than the lockfile. Plain JavaScript, since it runs first.
import { execSync } from 'node:child_process';
import { statSync } from 'node:fs';

const changedAt = (path) => statSync(path, { throwIfNoEntry: false })?.mtimeMs ?? 0;

if (changedAt('node_modules/.package-lock.json') < changedAt('package-lock.json')) {
  // Standard input and output are left alone for `npm run replay`.
  execSync('npm ci', { stdio: ['ignore', process.stderr, process.stderr] });
}
