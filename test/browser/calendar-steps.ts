import { expect, type Page } from '@playwright/test';
import type { Item } from '../../supabase/functions/_shared/schemas/item.ts';
import { formatDay } from '../../supabase/functions/_shared/time/format.ts';
import { addDays, dateOf, weekdayOf } from '../../supabase/functions/_shared/time/local.ts';
import { isoOf, toInstant, toLocal } from '../../supabase/functions/_shared/time/zone.ts';
import type { Account } from '../support/accounts.ts';
import { saveItem } from '../support/records.ts';
import { button, openAs, openTab } from './support.ts';

const ZONE = 'Europe/London';

export const TODAY = dateOf(toLocal(Date.now(), ZONE));
/** Plans go in next month, where every day lies ahead whenever the tests run. */
export const NEXT_MONTH = addDays(`${TODAY.slice(0, 7)}-01`, 31).slice(0, 7);

/** The Tuesdays from the start of next month, counted from 1. */
export function tuesday(nth: number): string {
  const first = `${NEXT_MONTH}-01`;
  return addDays(first, ((8 - weekdayOf(first)) % 7) + 7 * (nth - 1));
}

export const at = (date: string, time: string, zone = ZONE) => isoOf(toInstant(`${date}T${time}`, zone));
export const dayName = (date: string) => formatDay(date, TODAY);

/** Guitar, every Tuesday at 17:00 from next month. */
export const saveLesson = (owner: Account, fields: Partial<Item> = {}) =>
  saveItem(owner, { startAt: at(tuesday(1), '17:00'), ...fields });

export const dayCell = (page: Page, date: string) => page.getByTestId(`day-${date}`);
export const agenda = (page: Page) => page.getByTestId('calendar').getByTestId('entry');
export const choice = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });
export const sheetButton = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true });
export const goBack = (page: Page) => button(page, 'Back').click();

export async function openNextMonth(page: Page, account: Account) {
  await openAs(page, account);
  await openTab(page, 'Calendar');
  await button(page, 'Next month').click();
}

export async function openEntry(page: Page, date: string, title = '') {
  await dayCell(page, date).click();
  await agenda(page).filter({ hasText: title }).click();
  await expect(page.getByTestId('summary')).toBeVisible();
}

/** Presses a sheet's button and waits for the change to be saved. */
export async function confirm(page: Page, name = 'Save') {
  await sheetButton(page, name).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}
