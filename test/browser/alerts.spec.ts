import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';
import { tickRequest } from '../../dev/ticker.ts';
import { createTickHandler } from '../../supabase/functions/tick/handler.ts';
import { startForecastFake } from '../fakes/forecast.ts';
import { newAccount, type Account } from '../support/accounts.ts';
import { functionEnv, sql, stack } from '../support/stack.ts';
import { chat, systemLine } from './chat-steps.ts';
import { button, field, openAs, openTab, saveShot } from './support.ts';

/** Call it on a loaded screen: a part that mounts just as the scheme changes can get ahead of the rest. */
async function reviewLook(page: Page, name: string) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(
      () => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))),
    );
    await saveShot(page, `${name}-${colorScheme}`);
    const { violations } = await new AxeBuilder({ page }).analyze();
    expect(violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')).toEqual([]);
  }
}

const homeOf = async ({ id }: Account) =>
  (await sql`select home_city, home_lat, home_lon from profiles where id = ${id}`.values())[0];

test('a weather alert arrives in Chat by itself, and its banner opens the item', async ({ page }) => {
  await openAs(page, await newAccount());
  await chat(page, 'tennis lesson in 30 minutes');
  await chat(page, 'check the weather an hour before');

  const forecast = await startForecastFake();
  await createTickHandler({ env: { ...functionEnv, ...forecast.env }, clock: Date.now })(tickRequest(stack));
  forecast.close();

  const result = 'Rain likely (80%) — take an umbrella';
  await expect(systemLine(page, `London: ${result}`)).toContainText('Tennis lesson');
  const banner = page.getByTestId('alert-banner');
  await expect(banner).toContainText(result);
  await reviewLook(page, 'alert');

  await banner.getByText(result).click();
  await expect(banner).toBeHidden();
  await expect(page.getByTestId('item-detail')).toContainText(result);
});

test('both first-run questions can be refused, and are not asked again', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openAs(page, await newAccount({ home: false }), { firstRun: true });
  await expect(page.getByTestId('empty-chat')).toBeVisible();
  await expect(page.getByTestId('ask-notifications')).toBeVisible();
  await reviewLook(page, 'first-run-notifications');
  await button(page, 'Not now').click();
  await expect(page.getByTestId('ask-location')).toBeVisible();
  await reviewLook(page, 'first-run-location');
  await button(page, 'Not now').click();

  await page.reload();
  await expect(page.getByTestId('in-app-only')).toContainText('reminders will appear only in-app');
  await expect(page.getByTestId(/^ask-/)).toBeHidden();
});

test('an allowed position is saved as home, to about a kilometre', async ({ page, context }) => {
  await context.grantPermissions(['geolocation', 'notifications']);
  await context.setGeolocation({ latitude: 53.79648, longitude: -1.54785 });
  const account = await newAccount({ home: false });
  await openAs(page, account, { firstRun: true });
  await button(page, 'Locate me').click();
  await expect(page.getByTestId('ask-location')).toBeHidden();
  await expect(page.getByTestId('in-app-only')).toBeHidden();
  expect(await homeOf(account)).toEqual([null, 53.8, -1.55]);
});

test('with location denied, a city can be typed instead', async ({ page, context }) => {
  // Chromium denies whatever is left out of a grant.
  await context.grantPermissions([]);
  const account = await newAccount({ home: false });
  await openAs(page, account);
  await openTab(page, 'Settings');
  await button(page, 'Locate me').click();
  const section = page.getByTestId('location-settings');
  await expect(section).toContainText('You can type a city instead');
  await expect(section).toContainText('Not allowed');
  await reviewLook(page, 'location-denied');

  await button(page, 'Type a city').click();
  await field(page, 'City').fill('Little Snoring');
  await expect(page.getByText('Try a larger city nearby')).toBeVisible();
  await field(page, 'City').fill('portl');
  await expect(page.getByTestId('city')).toHaveCount(2);
  await reviewLook(page, 'city-picker');
  await page.getByTestId('city').filter({ hasText: 'Maine' }).click();
  await expect(section).toContainText('Portland, Maine');
  expect(await homeOf(account)).toEqual(['Portland, Maine, United States', 43.66, -70.26]);
});
