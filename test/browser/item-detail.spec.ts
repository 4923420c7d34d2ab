import { expect, test, type Page } from '@playwright/test';
import type { Item } from '../../supabase/functions/_shared/schemas/item.ts';
import { addDays } from '../../supabase/functions/_shared/time/local.ts';
import { befriend, newAccount, type Account } from '../support/accounts.ts';
import { answerInvite, commitAs, edited, reloadItem } from '../support/records.ts';
import {
  agenda,
  choice,
  confirm,
  dayCell,
  dayName,
  goBack,
  openEntry,
  openNextMonth,
  saveLesson,
  sheetButton,
  tuesday,
} from './calendar-steps.ts';
import { button, field } from './support.ts';

let owner: Account;
let lesson: Item;

const summary = (page: Page) => page.getByTestId('summary');
const upcoming = (page: Page) => page.getByTestId('upcoming').getByTestId('occurrence');
const dateButton = (page: Page, action: string, date: string) =>
  page.getByRole('button', { name: `${action} ${dayName(date)}` });
const dots = (page: Page, date: string) => dayCell(page, date).getByTestId(/^dot-/);

test.beforeEach(async ({ page }) => {
  owner = await newAccount({ displayName: 'Olive', home: false });
  lesson = await saveLesson(owner);
  await openNextMonth(page, owner);
  await openEntry(page, tuesday(2));
});

test('one occurrence is edited, moved, skipped and restored, and the others stay', async ({ page }) => {
  const usual = [1, 2, 3, 4, 5].map((nth) => `${dayName(tuesday(nth))}5:00 PM`);
  await expect(summary(page)).toContainText('Every Tuesday at 5:00 PM');
  await expect(summary(page)).toContainText('London time');
  await expect(upcoming(page)).toContainText(usual);

  await button(page, 'Edit').click();
  await field(page, 'Time').fill('18:30');
  await confirm(page);
  await expect(summary(page)).toContainText(`${dayName(tuesday(2))} at 6:30 PM`);

  const friday = addDays(tuesday(3), 3);
  await dateButton(page, 'Move', tuesday(3)).click();
  await field(page, 'Date').fill(friday);
  await confirm(page, 'Move');
  await dateButton(page, 'Skip', tuesday(4)).click();
  await expect(page.getByTestId('skipped')).toContainText(dayName(tuesday(4)));
  await expect(upcoming(page)).toContainText([
    '5:00 PM',
    '6:30 PM · Moved',
    dayName(friday),
    dayName(tuesday(5)),
    dayName(tuesday(6)),
  ]);

  for (const day of [tuesday(4), friday, tuesday(2)]) await dateButton(page, 'Restore', day).click();
  await expect(upcoming(page)).toContainText(usual);
  expect(await reloadItem(owner, lesson)).toMatchObject({ exceptions: [] });
});

test('a change from here on leaves the earlier dates, and deleting all takes both parts', async ({
  page,
}) => {
  const thursday = addDays(tuesday(2), 2);
  await button(page, 'Edit').click();
  await choice(page, 'From here on').click();
  await field(page, 'Starts').fill(thursday);
  await confirm(page);
  await expect(summary(page)).toContainText('Every Thursday at 5:00 PM');

  await goBack(page);
  await expect(dots(page, tuesday(2))).toHaveCount(0);
  await expect(dots(page, tuesday(1))).toHaveCount(1);
  await openEntry(page, addDays(thursday, 7));
  await button(page, 'Delete').click();
  await page.getByRole('radio', { name: /^All/ }).click();
  await confirm(page, 'Delete');
  await expect(page.getByTestId('month')).toBeVisible();
  await expect(page.getByTestId(/^dot-/)).toHaveCount(0);
});

test('deleting one date keeps the series', async ({ page }) => {
  await button(page, 'Delete').click();
  await confirm(page, 'Delete');
  await expect(page.getByTestId('toast')).toContainText('Deleted.');
  await expect(dots(page, tuesday(3))).toBeVisible();
  await expect(dots(page, tuesday(2))).toHaveCount(0);
});

test('every field of a series changes in one save', async ({ page }) => {
  await button(page, 'Edit').click();
  await field(page, 'Title').fill('Bass');
  await field(page, 'Time').fill('09:15');
  await choice(page, 'All').click();
  await choice(page, 'Other').click();
  await field(page, 'Hours').fill('1');
  await field(page, 'Minutes').fill('20');
  await field(page, 'Place').fill('Studio 4');
  await page.getByRole('checkbox', { name: 'Friday' }).click();
  await field(page, 'Every how many weeks').fill('2');
  await choice(page, 'On a date').click();
  await field(page, 'Last day').fill(tuesday(3));
  await confirm(page);

  const days = [tuesday(1), addDays(tuesday(1), 3), tuesday(3)];
  await expect(upcoming(page)).toHaveText(days.map((day) => new RegExp(`^${dayName(day)}9:15 AM`)));
  expect(await reloadItem(owner, lesson)).toMatchObject({
    title: 'Bass',
    durationMin: 80,
    locationText: 'Studio 4',
  });
});

test('a stale edit is refused, reloads with a toast and keeps what was typed', async ({ page }) => {
  await button(page, 'Edit').click();
  await choice(page, 'All').click();
  await field(page, 'Title').fill('Jazz guitar');

  await commitAs(owner, { items: [edited(lesson, { locationText: 'Town hall' })] });
  // A refresh behind the open form must not lend it the newer version.
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange', { bubbles: true })));
  await expect(summary(page)).toContainText('Town hall');

  await sheetButton(page, 'Save').click();
  await expect(page.getByTestId('toast')).toContainText('changed elsewhere');
  await expect(field(page, 'Place')).toHaveValue('Town hall');
  await expect(field(page, 'Title')).toHaveValue('Jazz guitar');
  expect(await reloadItem(owner, lesson)).toMatchObject({ title: 'Guitar' });

  await confirm(page);
  expect(await reloadItem(owner, lesson)).toMatchObject({ title: 'Jazz guitar', locationText: 'Town hall' });
});

test('typing survives a refusal, a lost connection and a stray close', async ({ page, context }) => {
  await button(page, 'Edit').click();
  await field(page, 'Title').fill(' ');
  await sheetButton(page, 'Save').click();
  await expect(page.getByText('Give it a title.')).toBeVisible();

  await field(page, 'Title').fill('Grade 5 exam');
  await context.setOffline(true);
  await sheetButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('Check your connection');
  await context.setOffline(false);

  await sheetButton(page, 'Close').click();
  await sheetButton(page, 'Keep editing').click();
  await confirm(page);
  await expect(summary(page)).toContainText('Grade 5 exam');
  expect(await reloadItem(owner, lesson)).toMatchObject({ title: 'Guitar' });
});

test('a weather check is added with a city, shows the cloud, changes and is removed', async ({ page }) => {
  await button(page, 'Add weather check').click();
  await sheetButton(page, 'Save').click();
  await expect(page.getByText('Choose a city for the forecast.')).toBeVisible();
  await choice(page, '10 min').click();
  await sheetButton(page, 'Choose a city').click();
  await field(page, 'City').fill('leeds');
  await page.getByTestId('city').first().click();
  await confirm(page);
  await expect(page.getByTestId('condition')).toContainText(`Next check${dayName(tuesday(1))} at 4:50 PM`);

  await goBack(page);
  await expect(dayCell(page, tuesday(3)).getByTestId('dot-condition')).toBeVisible();
  await openEntry(page, tuesday(3));
  await page.getByTestId('condition').getByRole('button').click();
  await choice(page, 'Cold').click();
  await field(page, 'Colder than').fill('41');
  await choice(page, '°F').click();
  await choice(page, '1 hour').click();
  await choice(page, 'Only to warn me').click();
  await confirm(page);
  expect(await reloadItem(owner, lesson)).toMatchObject({
    city: expect.stringContaining('Leeds'),
    conditions: [{ rule: 'below_temp', threshold: 5, offsetMin: 60, alwaysAlert: false }],
  });

  await page.getByTestId('condition').getByRole('button').click();
  await confirm(page, 'Remove');
  await expect(page.getByTestId('condition')).toHaveCount(0);
  await goBack(page);
  await expect(page.getByTestId('dot-condition')).toHaveCount(0);
});

test('a friend invited from the picker sees it read-only, and can leave', async ({ page, browser }) => {
  const guest = await newAccount({ displayName: 'Gus' });
  await befriend(owner, guest);
  await button(page, 'Invite friend').click();
  await confirm(page, 'Invite Gus');
  await expect(page.getByTestId('participant')).toContainText(['OliveHost', 'GusPending']);

  await answerInvite(guest, lesson, true);
  const guestPage = await browser.newPage();
  await openNextMonth(guestPage, guest);
  await openEntry(guestPage, tuesday(1));
  await expect(guestPage.getByText('Only Olive can change this event.')).toBeVisible();
  await expect(guestPage.getByTestId('item-detail').getByRole('button')).toHaveAccessibleName('Leave');
  await button(guestPage, 'Leave').click();
  await confirm(guestPage, 'Leave');
  await expect(guestPage.getByTestId('month')).toBeVisible();
  await expect(agenda(guestPage)).toHaveCount(0);
  await guestPage.close();
});
