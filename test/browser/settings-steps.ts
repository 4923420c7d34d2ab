import type { Page } from '@playwright/test';
import { openTab } from './support.ts';

/** A row's name goes on with its subtitle. */
export const row = (page: Page, title: string) =>
  page.getByRole('button', { name: new RegExp(`^${title}( |$)`) });

export const toast = (page: Page) => page.getByTestId('toast');

export async function openRow(page: Page, tab: 'Friends' | 'Settings', title: string) {
  await openTab(page, tab);
  await row(page, title).click();
}
