import { join } from 'node:path';
import { expect, type Page } from '@playwright/test';
import { SCRATCH } from '../../dev/paths.ts';
import type { Account } from '../support/accounts.ts';
import { stack } from '../support/stack.ts';

/** Where the app keeps Supabase's session. */
export const TOKEN_KEY = 'brolly.auth';

export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
export const field = (page: Page, label: string) => page.getByLabel(label, { exact: true });
export const composer = (page: Page) => page.getByRole('textbox', { name: 'Message', exact: true });

/** Opens Chat, signed in. The session is stored once, so a sign-out still holds after a reload. */
export async function openAs(page: Page, account: Account, { firstRun = false } = {}): Promise<void> {
  const { data } = await account.client.auth.getSession();
  await page.goto('/metadata.json');
  await page.evaluate(([key, value]) => localStorage.setItem(key, value), [
    TOKEN_KEY,
    JSON.stringify(data.session),
  ] as const);
  if (!firstRun) {
    const answered = { version: 1, state: { notifications: true, location: true, inAppOnly: true } };
    await page.evaluate((value) => localStorage.setItem('brolly.answered', value), JSON.stringify(answered));
  }
  await page.goto('/');
  await expect(page.getByTestId('persona-badge')).toBeVisible();
}

export const openTab = (page: Page, name: 'Chat' | 'Calendar' | 'Friends' | 'Settings') =>
  page.getByTestId(`tab-${name}`).click();

/** Saves a picture to .local/shots. */
export const saveShot = (page: Page, name: string) =>
  page.screenshot({ path: join(SCRATCH, 'shots', `${name}.png`), animations: 'disabled' });

/** Cuts the app off from Supabase, while its own files still load as they would on a phone. Returns the way back. */
export async function cutOffServer(page: Page): Promise<() => Promise<void>> {
  await page.route(`${stack.url}/**`, (route) => route.abort('internetdisconnected'));
  return () => page.unroute(`${stack.url}/**`);
}

/** All that the app has stored on the device. */
export const storedText = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));
