import { expect, test, type Page } from '@playwright/test';
import { newAccount } from '../support/accounts.ts';
import { confirm, goBack, sheetButton } from './calendar-steps.ts';
import { chat } from './chat-steps.ts';
import { openRow } from './settings-steps.ts';
import { button, cutOffServer, field, openAs, openTab, saveShot } from './support.ts';

async function suggestionsInNewChat(page: Page) {
  await Promise.all([page.waitForResponse('**/rpc/start_new_chat'), button(page, 'New chat').click()]);
  return (await chat(page, 'find me an hour for a haircut next week')).getByTestId('chip');
}

test('acceptance check 9: a preference is listed in Memory, and shapes suggestions in a new chat', async ({
  page,
}) => {
  await openAs(page, await newAccount());
  await chat(page, 'I prefer mornings');
  await expect(await suggestionsInNewChat(page)).toHaveText([/AM/, /AM/, /AM/]);

  await openRow(page, 'Settings', 'Memory');
  await expect(page.getByTestId('fact')).toContainText(['I prefer morningsFrom chat']);

  await button(page, 'Edit “I prefer mornings”').click();
  await field(page, 'Fact').fill('I prefer evenings');
  await confirm(page);
  await expect(page.getByTestId('fact')).toContainText(['I prefer evenings']);
  await goBack(page);
  await openTab(page, 'Chat');
  await expect(await suggestionsInNewChat(page)).toHaveText([/PM/, /PM/, /PM/]);
});

test("a fact is added under chat's rules, keeps its text when refused, and is deleted", async ({ page }) => {
  await openAs(page, await newAccount());
  await openRow(page, 'Settings', 'Memory');
  await expect(page.getByText('Memory fills from chat')).toBeVisible();
  await saveShot(page, 'memory-empty');
  await button(page, 'Add a fact').click();

  const refused = {
    '  ': 'Write something',
    ['a'.repeat(301)]: 'up to 300 characters',
    'my password is hunter22': 'never store',
  };
  for (const [text, reason] of Object.entries(refused)) {
    await field(page, 'Fact').fill(text);
    await sheetButton(page, 'Save').click();
    await expect(page.getByRole('dialog').getByRole('alert')).toContainText(reason);
    await expect(field(page, 'Fact')).toHaveValue(text);
  }
  await saveShot(page, 'memory-refused');

  await field(page, 'Fact').fill('I cycle to work');
  await confirm(page);
  await expect(page.getByTestId('fact')).toContainText('I cycle to workAdded by you');

  await button(page, 'Delete “I cycle to work”').click();
  await confirm(page, 'Delete');
  await expect(page.getByText('Memory fills from chat')).toBeVisible();
});

test('Memory that cannot be loaded does not look empty, and can be tried again', async ({ page }) => {
  await openAs(page, await newAccount());
  const reconnect = await cutOffServer(page);
  await openRow(page, 'Settings', 'Memory');
  const retry = page.getByTestId('memory-screen').getByRole('button', { name: 'Try again' });
  await expect(retry).toBeVisible();
  await expect(page.getByText('Memory fills from chat')).toHaveCount(0);
  await saveShot(page, 'memory-offline');

  await reconnect();
  await retry.click();
  await expect(page.getByText('Memory fills from chat')).toBeVisible();
});
