import { expect, test, type Page } from '@playwright/test';
import { newAccount, type Account } from '../support/accounts.ts';
import { sql } from '../support/stack.ts';
import { chat, ownBubble, systemLine } from './chat-steps.ts';
import { button, composer, openAs } from './support.ts';

const write = (account: Account, role: string, word: string, count: number, daysAgo = 0) => sql`
  insert into messages (user_id, role, text, created_at)
  select ${account.id}, ${role}, ${word} || ' ' || n || '.', now() - make_interval(days => ${daysAgo})
  from generate_series(1, ${count}::int) n`;

async function scrollBackTo(page: Page, text: string) {
  await page.mouse.move(195, 300);
  await expect(async () => {
    await page.mouse.wheel(0, -400);
    await expect(page.getByText(text, { exact: true })).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
}

test('a long history opens at its end, and pages back to its start', async ({ page }) => {
  const account = await newAccount();
  await write(account, 'user', 'Note', 100, 3);
  await openAs(page, account);
  await expect(ownBubble(page, 'Note 100.')).toBeInViewport();

  await scrollBackTo(page, 'Note 1.');
  await button(page, 'Go to the latest message').click();
  await expect(ownBubble(page, 'Note 100.')).toBeInViewport();

  await scrollBackTo(page, 'Note 1.');
  await expect(await chat(page, 'hello')).toBeInViewport();
  await expect(page.getByText('Today', { exact: true })).toBeInViewport();
});

test('a line that arrives while reading back is announced, and moves nothing', async ({ page }) => {
  const account = await newAccount();
  await write(account, 'user', 'Note', 28);
  await openAs(page, account);
  await scrollBackTo(page, 'Note 1.');

  await write(account, 'system', 'Alert', 1);
  await expect(button(page, 'New message')).toBeVisible();
  await expect(ownBubble(page, 'Note 1.')).toBeInViewport();
  await button(page, 'New message').click();
  await expect(systemLine(page, 'Alert 1.')).toBeInViewport();
});

test('lines written just before a reply are all there', async ({ page }) => {
  const account = await newAccount();
  await openAs(page, account);
  await chat(page, 'hello');
  await write(account, 'system', 'Alert', 40);
  await chat(page, 'thanks');

  await expect(systemLine(page, 'Alert 40.')).toBeInViewport();
  await scrollBackTo(page, 'hello');
  await expect(systemLine(page, 'Alert 1.')).toBeInViewport();
});

test('the last message stays in view when the list is squeezed, as by a keyboard', async ({ page }) => {
  const account = await newAccount();
  await write(account, 'user', 'Note', 28);
  await openAs(page, account);
  await expect(ownBubble(page, 'Note 28.')).toBeInViewport();

  await page.setViewportSize({ width: 390, height: 480 });
  await composer(page).fill('one\ntwo\nthree\nfour');
  await expect(ownBubble(page, 'Note 28.')).toBeInViewport({ ratio: 0.9 });
  await expect(button(page, 'Send')).toBeInViewport();
});
