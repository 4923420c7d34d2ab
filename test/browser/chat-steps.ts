// The list recycles its rows out of order, so each message is found by its clientId.
import { expect, type Locator, type Page } from '@playwright/test';
import { button, composer } from './support.ts';

export const MESSAGE_URL = '**/functions/v1/message';

export async function send(page: Page, text: string): Promise<void> {
  await composer(page).fill(text);
  await button(page, 'Send').click();
}

/** Returns the row of the reply that `action` brings: its words, card, results and chips. */
export async function replyAfter(page: Page, action: () => Promise<unknown>): Promise<Locator> {
  const [request] = await Promise.all([page.waitForRequest(MESSAGE_URL), action()]);
  const reply = page.getByTestId(`assistant-${request.postDataJSON().clientId}`);
  await expect(reply).toBeVisible();
  return reply;
}

export const chat = (page: Page, text: string) => replyAfter(page, () => send(page, text));

export const tapChip = (page: Page, label: string | RegExp) =>
  replyAfter(page, () => page.getByTestId('chip').filter({ hasText: label }).first().click());

export const ownBubble = (page: Page, text: string) =>
  page.getByTestId('own-bubble').filter({ hasText: text });

export const systemLine = (page: Page, text: string | RegExp) =>
  page.getByTestId('notice-line').filter({ hasText: text });
