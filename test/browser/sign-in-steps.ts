import { expect, type Page } from '@playwright/test';
import { codeSentTo } from '../support/accounts.ts';
import { button, field } from './support.ts';

export const signInScreen = (page: Page) => page.getByRole('heading', { name: 'Welcome to Brolly' });

export async function signInByPassword(page: Page, account: { email: string; password: string }) {
  await field(page, 'E-mail').fill(account.email);
  await field(page, 'Password').fill(account.password);
  await button(page, 'Sign in').click();
}

export async function askForCode(page: Page, email: string) {
  await field(page, 'E-mail').fill(email);
  await button(page, 'E-mail me a code').click();
  await button(page, 'Send code').click();
  await expect(field(page, 'Code')).toBeVisible();
}

export async function enterCode(page: Page, code: string) {
  await field(page, 'Code').fill(code);
  await button(page, 'Continue').click();
}

export async function signInByCode(page: Page, email: string) {
  await askForCode(page, email);
  await enterCode(page, await codeSentTo(email));
}

/** The step that follows a first sign-in by code. */
export async function chooseName(
  page: Page,
  { displayName, username }: { displayName: string; username: string },
) {
  await field(page, 'Display name').fill(displayName);
  await field(page, 'Username').fill(username);
  await button(page, 'Start chatting').click();
}
