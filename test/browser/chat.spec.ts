import { expect, test } from '@playwright/test';
import { formatDay } from '../../supabase/functions/_shared/time/format.ts';
import { addDays, dateOf, weekdayOf } from '../../supabase/functions/_shared/time/local.ts';
import { toLocal } from '../../supabase/functions/_shared/time/zone.ts';
import { createMessageHandler } from '../../supabase/functions/message/handler.ts';
import { newAccount, type Account } from '../support/accounts.ts';
import { callHandler } from '../support/functions.ts';
import { functionEnv, sql, stack } from '../support/stack.ts';
import { chat, MESSAGE_URL, ownBubble, replyAfter, send, tapChip } from './chat-steps.ts';
import { button, composer, openAs, openTab } from './support.ts';

const TUESDAY = 1;
let account: Account;

const inLondon = (at: number) => toLocal(at, 'Europe/London');
const activeItems = () => sql`select * from items where owner_id = ${account.id} and status = 'active'`;

function comingLessonDay() {
  const now = inLondon(Date.now());
  let day = dateOf(now);
  while (weekdayOf(day) !== TUESDAY || `${day}T17:00` <= now) day = addDays(day, 1);
  return day;
}

test.beforeEach(async ({ page }) => {
  account = await newAccount();
  await openAs(page, account);
});

test('acceptance check 1: one message puts a lesson on every Tuesday', async ({ page }) => {
  const reply = await chat(page, 'guitar lesson every Tuesday 5pm');
  await expect(reply.getByTestId('action-card')).toContainText(/guitar lesson/i);
  await expect(reply.getByTestId('action-card')).toContainText('Every Tuesday at 5:00 PM');

  await openTab(page, 'Calendar');
  await button(page, 'Next month').click();
  const month = addDays(`${inLondon(Date.now()).slice(0, 7)}-28`, 4).slice(0, 7);
  for (let day = `${month}-01`; day.startsWith(month); day = addDays(day, 1)) {
    const dots = page.getByTestId(`day-${day}`).getByTestId('dot-event');
    await expect(dots).toHaveCount(weekdayOf(day) === TUESDAY ? 1 : 0);
  }
});

test.describe('with a 24-hour clock', () => {
  test.use({ locale: 'en-GB' });

  test('acceptance check 2: the next lesson is the coming Tuesday at 17:00', async ({ page }) => {
    await chat(page, 'guitar lesson every Tuesday 5pm');
    const reply = await chat(page, "when's my next lesson?");
    await expect(reply.getByTestId('words')).toContainText('17:00');
    await expect(reply.getByTestId('entry')).toContainText(
      formatDay(comingLessonDay(), dateOf(inLondon(Date.now()))),
    );
    await expect(reply).not.toContainText(/[AP]M/);

    await reply.getByTestId('entry').click();
    await expect(composer(page)).toBeHidden();
    await expect(page.getByText('Every Tuesday at 17:00').filter({ visible: true })).toBeVisible();
  });
});

test('acceptance check 3: nothing is made until the time is given, also across a restart', async ({
  page,
}) => {
  let question = await chat(page, 'remind me tomorrow');
  // Just after midnight, Brolly first asks which day is meant.
  if (!/time/i.test(await question.getByTestId('words').innerText())) question = await tapChip(page, /\d/);
  await expect(question.getByTestId('words')).toContainText(/what time/i);
  expect(await activeItems()).toHaveLength(0);

  await page.reload();
  const time = await page.getByTestId('chip').first().innerText();
  await expect((await tapChip(page, time)).getByTestId('action-card')).toContainText(time);
  await expect(question.getByTestId('chip')).toHaveCount(0);
  expect(await activeItems()).toMatchObject([{ kind: 'reminder' }]);
});

test('acceptance check 8: someone who is not a friend cannot be invited', async ({ page }) => {
  await newAccount({ displayName: 'Marta' });
  await chat(page, 'picnic in 3 days at 1pm');
  const reply = await chat(page, 'invite Marta to the picnic');

  await expect(reply).toContainText(/Marta.*friends list/);
  await expect(reply.getByTestId('action-card')).toHaveCount(0);
  expect(await sql`select 1 from invites where from_id = ${account.id}`).toHaveLength(0);
});

test('Undo takes back the last card alone', async ({ page }) => {
  const first = await chat(page, 'pottery every Monday 6pm');
  const second = await chat(page, 'rowing every Friday 7am');
  await expect(second.getByRole('timer')).toHaveText(/^[123]\d s$/);
  await expect(first.getByRole('timer')).toHaveCount(0);

  await button(page, 'Undo').click();
  await expect(second).toContainText('Undone');
  await expect(button(page, 'Undo')).toHaveCount(0);
  expect(await activeItems()).toMatchObject([{ title: 'Pottery' }]);
});

test('a model fault shows Retry, which survives a restart and acts once', async ({ page }) => {
  const env = { ...functionEnv, MODEL_URL: `${stack.url}/no-model-here`, MODEL_NAME: 'absent' };
  const withBrokenModel = createMessageHandler({ env, clock: Date.now });
  await page.route(MESSAGE_URL, async (route) => {
    const { status, body } = await callHandler(withBrokenModel, account, route.request().postDataJSON());
    await route.fulfill({ status, json: body });
  });
  await send(page, 'chess club every Thursday 4pm');
  await expect(ownBubble(page, 'chess club')).toContainText('failed');

  await page.unroute(MESSAGE_URL);
  await page.reload();
  await expect(ownBubble(page, 'chess club')).toContainText('failed');
  expect(await activeItems()).toHaveLength(0);

  await replyAfter(page, () => button(page, 'Retry').click());
  await expect(ownBubble(page, 'chess club').getByLabel('sent')).toHaveCount(1);
  expect(await activeItems()).toHaveLength(1);
});

test('New chat drops the open question and keeps the history', async ({ page }) => {
  await chat(page, 'remind me to water the ferns in 3 days');
  await button(page, 'New chat').click();
  await expect(page.getByTestId('chat-break')).toBeVisible();
  await expect(page.getByTestId('chip')).toHaveCount(0);
  await expect(ownBubble(page, 'ferns')).toBeVisible();

  await expect(await chat(page, '9am')).not.toContainText(/ferns/i);
});

test('every starter prompt is understood', async ({ page }) => {
  for (const index of [0, 1, 2]) {
    await page.getByTestId('starter').nth(index).click();
    const reply = await replyAfter(page, () => page.keyboard.press('Enter'));
    await expect(reply.getByTestId('action-card')).toContainText('Created');
    await button(page, 'New chat').click();
  }
  const help = await replyAfter(page, () => page.getByTestId('starter').nth(3).click());
  await expect(help).toContainText(/remind/i);
});

test('the composer takes new lines, counts near the limit and keeps a message that is too long', async ({
  page,
}) => {
  await composer(page).fill('  ');
  await expect(button(page, 'Send')).toBeDisabled();
  await composer(page).fill('one');
  await composer(page).press('Shift+Enter');
  await expect(composer(page)).toHaveValue('one\n');
  await expect(page.getByTestId('counter')).toBeHidden();

  await composer(page).fill('x'.repeat(2000));
  await expect(page.getByTestId('counter')).toHaveText('2,000 / 2,000');
  await expect(button(page, 'Send')).toBeEnabled();

  await composer(page).press('x');
  await composer(page).press('Enter');
  await expect(page.getByTestId('counter')).toContainText('Too long');
  await page.reload();
  await expect(composer(page)).toHaveValue('x'.repeat(2001));
});
