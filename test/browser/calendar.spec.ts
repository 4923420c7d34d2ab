import { expect, test, type Page } from '@playwright/test';
import { newAccount, type Account } from '../support/accounts.ts';
import { saveItem } from '../support/records.ts';
import {
  agenda,
  at,
  dayCell,
  NEXT_MONTH,
  openNextMonth,
  saveLesson,
  TODAY,
  tuesday,
} from './calendar-steps.ts';
import { button, cutOffServer, openAs, openTab, storedText } from './support.ts';

const NOTHING = 'Nothing scheduled — tell the assistant in Chat.';
let account: Account;

async function swipe(page: Page, fromX: number, toX: number) {
  const { y, height } = (await page.getByTestId('month').boundingBox())!;
  await page.mouse.move(fromX, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(toX, y + height / 2, { steps: 8 });
  await page.mouse.up();
}

test.beforeEach(async () => {
  account = await newAccount();
});

test('an empty calendar starts on Monday, and turns by swipe, by button and back to today', async ({
  page,
}) => {
  await openAs(page, account);
  await openTab(page, 'Calendar');
  await expect(page.getByText(NOTHING)).toBeVisible();
  await expect(page.getByTestId(/^day-\d/).first()).toHaveAccessibleName(/^Monday/);

  await swipe(page, 320, 80);
  await expect(dayCell(page, `${NEXT_MONTH}-01`)).toHaveAccessibleName(/selected/);
  await swipe(page, 80, 320);
  await expect(dayCell(page, TODAY)).toHaveAccessibleName(/today, selected/);

  await button(page, 'Previous month').click();
  await button(page, 'Previous month').click();
  await expect(dayCell(page, TODAY)).toHaveCount(0);
  await button(page, 'Today').click();
  await expect(dayCell(page, TODAY)).toHaveAccessibleName(/today, selected/);
});

test('a day shows its dots, and its agenda in order with both times of a foreign zone', async ({ page }) => {
  const day = tuesday(1);
  await saveLesson(account);
  await saveItem(account, { kind: 'reminder', title: 'Bins', rrule: null, startAt: at(day, '20:00') });
  const tokyo = { timeZone: 'Asia/Tokyo', startAt: at(day, '18:00', 'Asia/Tokyo') };
  await saveItem(account, { title: 'Call Aiko', rrule: null, ...tokyo });
  await openNextMonth(page, account);

  await expect(dayCell(page, day).getByTestId('dot-reminder')).toBeVisible();
  await expect(dayCell(page, tuesday(2)).getByTestId(/^dot-/)).toHaveAttribute('data-testid', 'dot-event');
  await dayCell(page, day).click();
  await expect(agenda(page)).toHaveText([
    /^(9|10):00 AMCall Aiko6:00 PM in Tokyo/,
    /^5:00 PMGuitar/,
    /^8:00 PMBins/,
  ]);
});

test('a day too long for the month’s reply loads in full', async ({ page }) => {
  await saveItem(account, {
    title: 'Stretch',
    rrule: 'FREQ=MINUTELY;INTERVAL=30',
    startAt: at(tuesday(1), '00:00'),
  });
  await openNextMonth(page, account);
  await dayCell(page, tuesday(2)).click();
  await expect(page.getByText('48 plans')).toBeVisible();
  // The list is virtualized, so each scroll mounts further rows.
  await expect(async () => {
    await agenda(page).last().scrollIntoViewIfNeeded();
    expect(await agenda(page).last().textContent()).toContain('11:30 PM');
  }).toPass({ timeout: 15_000 });
});

test('offline, Calendar opens with the month that it had loaded ahead', async ({ page }) => {
  await saveLesson(account);
  await openAs(page, account);
  await openTab(page, 'Calendar');
  await expect.poll(() => storedText(page)).toContain(`${tuesday(3)}T17:00`);

  await cutOffServer(page);
  await page.reload();
  await openTab(page, 'Calendar');
  await button(page, 'Next month').click();
  await dayCell(page, tuesday(3)).click();
  await expect(agenda(page)).toHaveText([/Guitar/]);
  await expect(page.getByTestId('calendar')).toContainText('This is a saved copy');

  // A month that never loaded must not pass for an empty one.
  await button(page, 'Next month').click();
  await expect(page.getByTestId('calendar')).toContainText('Couldn’t load this');
  await expect(page.getByText(NOTHING)).toBeHidden();
});
