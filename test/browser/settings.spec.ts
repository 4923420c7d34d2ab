import { expect, test } from '@playwright/test';
import { newAccount } from '../support/accounts.ts';
import { choice, confirm, goBack, sheetButton } from './calendar-steps.ts';
import { chat } from './chat-steps.ts';
import { openRow, row, toast } from './settings-steps.ts';
import { chooseName, signInByCode, signInScreen } from './sign-in-steps.ts';
import { button, cutOffServer, field, openAs, openTab, saveShot, storedText } from './support.ts';

test('acceptance check 10: Direct answers more briefly than Warm, and the badge follows', async ({
  page,
}) => {
  await openAs(page, await newAccount());
  const badge = page.getByTestId('persona-badge');
  const answer = async () => (await chat(page, "when's my next lesson?")).getByTestId('words').innerText();
  await chat(page, 'guitar lesson every Tuesday 5pm');
  await expect(badge).toContainText('Warm');
  const warm = await answer();

  await badge.click();
  await expect(page.getByRole('radio')).toContainText(['Warm', 'Direct', 'Playful', 'Formal']);
  await page.getByRole('radio', { name: /^Direct/ }).click();
  await expect(page.getByRole('radio', { checked: true })).toContainText('Direct');
  await goBack(page);
  await expect(badge).toContainText('Direct');

  const direct = await answer();
  expect(direct.length).toBeLessThan(warm.length);
  expect(direct).not.toContain('!');
  for (const reply of [warm, direct]) expect(reply).toContain('5:00 PM');
});

test('acceptance check 12: after "Delete my data", signing in again shows nothing', async ({ page }) => {
  const account = await newAccount();
  await openAs(page, account);
  await chat(page, 'remind me to stretch every day at 7am');
  await chat(page, 'I prefer mornings');

  await openRow(page, 'Settings', 'Delete my data');
  await field(page, 'Type DELETE to confirm').fill('DELET');
  await expect(sheetButton(page, 'Delete everything')).toBeDisabled();
  await field(page, 'Type DELETE to confirm').fill('DELETE');
  const reconnect = await cutOffServer(page);
  await sheetButton(page, 'Delete everything').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('reach Brolly');
  await saveShot(page, 'settings-delete');
  await reconnect();
  await sheetButton(page, 'Delete everything').click();

  await expect(signInScreen(page)).toBeVisible();
  await expect(toast(page)).toContainText('have been deleted');
  await expect.poll(() => storedText(page)).not.toMatch(new RegExp(`${account.id}|stretch|mornings`, 'i'));

  await signInByCode(page, account.email);
  await chooseName(page, account);
  await expect(page.getByTestId('empty-chat')).toBeVisible();
  await openTab(page, 'Calendar');
  await button(page, 'Next month').click();
  await expect(page.getByText('Nothing scheduled — tell the assistant in Chat.')).toBeVisible();
  await expect(page.getByTestId(/^day-/).getByTestId('dot-reminder')).toHaveCount(0);
  await openRow(page, 'Settings', 'Memory');
  await expect(page.getByText('Nothing remembered yet')).toBeVisible();
});

test('the zone, the units and both leads are saved', async ({ page }) => {
  const account = await newAccount({ timeZone: null });
  await openAs(page, account);
  await openTab(page, 'Settings');
  await expect(row(page, 'Time zone')).toContainText('Europe/London');

  await row(page, 'Time zone').click();
  await field(page, 'Search').fill('zzzz');
  await expect(page.getByText('No time zone matches')).toBeVisible();
  await field(page, 'Search').fill('san fran');
  await page.getByRole('radio', { name: /Los Angeles/ }).hover();
  await saveShot(page, 'settings-zone');
  await page.getByRole('radio', { name: /Los Angeles/ }).click();
  await expect(row(page, 'Time zone')).toContainText('America/Los Angeles');

  await choice(page, '°F').click();

  await row(page, 'Event alerts').click();
  await choice(page, 'None').click();
  await confirm(page);
  await expect(row(page, 'Event alerts')).toContainText('Off');

  await row(page, 'Weather lead time').click();
  await choice(page, 'Other').click();
  await field(page, 'Hours').fill('25');
  await sheetButton(page, 'Save').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('1 minute to 24 hours');
  await saveShot(page, 'settings-lead');
  await field(page, 'Hours').fill('3');
  await confirm(page);
  await expect(row(page, 'Weather lead time')).toContainText('3 hours before');

  expect((await account.client.rpc('my_profile')).data).toMatchObject({
    timeZone: 'America/Los_Angeles',
    units: 'F',
    eventLeadMin: null,
    weatherLeadMin: 180,
  });
});

test('a choice that cannot be saved goes back, and says why', async ({ page }) => {
  await openAs(page, await newAccount());
  await openTab(page, 'Settings');
  await cutOffServer(page);

  await choice(page, '°F').click();

  await expect(toast(page)).toContainText('reach Brolly');
  await expect(choice(page, '°C')).toBeChecked();
  await button(page, 'Delete my data').scrollIntoViewIfNeeded();
  await saveShot(page, 'settings-end');
});
