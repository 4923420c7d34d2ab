import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { gistOf } from '../support/gist.ts';

const page = readFileSync(new URL('../../docs/what-you-can-say.md', import.meta.url), 'utf8');
const examples = [...page.matchAll(/^\| `(.+)` +\| (.+?) +\|$/gm)].map(([, said, result]) => [said, result]);

it('finds the examples on the page', () => {
  expect(examples.length).toBeGreaterThan(50);
});

it.each(examples)('%s', async (said, result) => {
  expect(await gistOf(said)).toBe(result);
});
