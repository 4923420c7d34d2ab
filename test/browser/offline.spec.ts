import { expect, test, type Page } from '@playwright/test';
import { newAccount, type Account } from '../support/accounts.ts';
import { callFunction } from '../support/functions.ts';
import { sql } from '../support/stack.ts';
import { dayCell, tuesday } from './calendar-steps.ts';
import { chat, MESSAGE_URL, ownBubble, send } from './chat-steps.ts';
import { signInByPassword, signInScreen } from './sign-in-steps.ts';
import { button, cutOffServer, openAs, openTab, storedText, TOKEN_KEY } from './support.ts';

const REQUEST = 'remind me in 3 hours to ring the vet';
let account: Account;

async function expectDoneOnce(page: Page) {
  await expect(page.getByTestId('action-card').filter({ hasText: 'ring the vet' })).toHaveCount(1, {
    timeout: 30_000,
  });
  await expect(ownBubble(page, REQUEST).getByLabel('sent')).toBeVisible();
  await expect.poll(() => storedText(page), { timeout: 30_000 }).not.toContain('queued');
  expect(await sql`select 1 from items where owner_id = ${account.id} and title ilike '%vet%'`).toHaveLength(
    1,
  );
  expect(await sql`select 1 from messages where user_id = ${account.id} and text = ${REQUEST}`).toHaveLength(
    1,
  );
}

async function expectNothingLeft(page: Page) {
  await expect(signInScreen(page)).toBeVisible();
  await page.reload();
  await expect(signInScreen(page)).toBeVisible();
  expect(await storedText(page)).not.toMatch(new RegExp(`${account.id}|${account.email}|the vet`));
}

const expireToken = (page: Page) =>
  page.evaluate((key) => {
    localStorage[key] = JSON.stringify({ ...JSON.parse(localStorage[key]), expires_at: 1 });
  }, TOKEN_KEY);

test.beforeEach(async ({ page }) => {
  account = await newAccount();
  await openAs(page, account);
});

test('acceptance check 11: a message waits in airplane mode, then goes once', async ({ page, context }) => {
  await context.setOffline(true);
  await send(page, REQUEST);
  await expect(ownBubble(page, REQUEST)).toContainText('waiting');

  await context.setOffline(false);
  await expectDoneOnce(page);
});

test('acceptance check 11: a reply lost after the commit doubles nothing', async ({ page }) => {
  await page.route(MESSAGE_URL, async (route) => {
    await callFunction('message', account, route.request().postDataJSON());
    await route.abort('connectionreset');
  });
  await send(page, REQUEST);
  await page.waitForEvent('requestfailed');

  await page.unrouteAll({ behavior: 'wait' });
  await expectDoneOnce(page);
});

test('acceptance check 11: waiting messages outlast a restart, and keep their order', async ({ page }) => {
  const reconnect = await cutOffServer(page);
  const texts = ['hello', REQUEST, 'thanks'];
  for (const text of texts) await send(page, text);
  await page.reload();
  await expect(ownBubble(page, 'waiting')).toHaveCount(3);

  await reconnect();
  await expectDoneOnce(page);
  const sent =
    await sql`select text from messages where user_id = ${account.id} and role = 'user' order by seq`;
  expect(sent.map(({ text }) => text)).toEqual(texts);
});

test('a cold start offline with an expired token keeps the user, the chat and the calendar', async ({
  page,
}) => {
  await chat(page, 'stretching every day at 7am');
  await openTab(page, 'Calendar');
  await expect.poll(() => storedText(page)).toContain(`${tuesday(3)}T07:00`);

  const reconnect = await cutOffServer(page);
  await expireToken(page);
  await page.clock.install();
  await page.reload();
  await expect(ownBubble(page, 'stretching')).toBeVisible();
  await send(page, REQUEST);
  await expect(ownBubble(page, REQUEST)).toContainText('waiting');
  await openTab(page, 'Calendar');
  await button(page, 'Next month').click();
  await expect(dayCell(page, tuesday(3)).getByTestId(/^dot-/)).toBeVisible();

  // Long enough for the SDK to give up on the token, and then to try it again.
  await page.clock.fastForward('01:00');
  await reconnect();
  await expect(async () => {
    await page.clock.fastForward('00:20');
    expect(await sql`select 1 from items where owner_id = ${account.id}`).toHaveLength(2);
  }).toPass({ intervals: [1000] });
  await openTab(page, 'Chat');
  await expectDoneOnce(page);
});

test('signing out offline warns of unsent messages, and the next user finds nothing', async ({ page }) => {
  await chat(page, 'hello');
  const reconnect = await cutOffServer(page);
  await send(page, REQUEST);
  await openTab(page, 'Settings');
  await button(page, 'Sign out').click();
  await expect(page.getByText('You have 1 unsent message')).toBeVisible();
  await button(page, 'Sign out anyway').click();
  await expectNothingLeft(page);

  await reconnect();
  const next = await newAccount();
  await signInByPassword(page, next);
  await expect(page.getByTestId('empty-chat')).toBeVisible();
  expect(await sql`select 1 from items where owner_id in (${account.id}, ${next.id})`).toHaveLength(0);
});

test('signing out online ends the session on the server too', async ({ page }) => {
  await chat(page, REQUEST);
  await openTab(page, 'Settings');
  await button(page, 'Sign out').click();
  await expectNothingLeft(page);
  expect(await sql`select 1 from auth.sessions where user_id = ${account.id}`).toHaveLength(0);
});

test('an account deleted on another device is signed out here', async ({ page }) => {
  await chat(page, REQUEST);
  await callFunction('delete-account', account, { confirm: 'DELETE' });
  await page.reload();
  await expectNothingLeft(page);
});

test('a message outlives a session that was ended elsewhere', async ({ page, context }) => {
  await context.setOffline(true);
  await send(page, REQUEST);
  await account.client.auth.signOut();
  await context.setOffline(false);

  await signInByPassword(page, account);
  await expectDoneOnce(page);
});
