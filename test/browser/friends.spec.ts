import { expect, test, type Page } from '@playwright/test';
import { befriend, newAccount } from '../support/accounts.ts';
import { commitAs, edited, newInvite } from '../support/records.ts';
import { agenda, confirm, dayCell, saveLesson, tuesday, goBack, openEntry } from './calendar-steps.ts';
import { chat, systemLine } from './chat-steps.ts';
import { openRow, toast } from './settings-steps.ts';
import { button, cutOffServer, field, openAs, openTab, saveShot } from './support.ts';

const twoPeople = () =>
  Promise.all([newAccount({ displayName: 'Ann Lee' }), newAccount({ displayName: 'Sam Roy' })]);

async function askToBeFriends(page: Page, username: string) {
  await field(page, 'Username').fill(username);
  await button(page, 'Send request').click();
}

test("acceptance check 7: an invite from chat is accepted, and is green in the friend's calendar", async ({
  page,
  browser,
}) => {
  const [ann, sam] = await twoPeople();
  const samsPage = await (await browser.newContext()).newPage();
  await Promise.all([openAs(page, ann), openAs(samsPage, sam)]);

  await openTab(page, 'Friends');
  await askToBeFriends(page, `@${sam.username.toUpperCase()}`);
  await expect(page.getByTestId('sent-requests')).toContainText('Sam Roy');
  await saveShot(page, 'friends-sent');
  await openTab(samsPage, 'Friends');
  await button(samsPage, 'Accept Ann Lee').click();
  await expect(samsPage.getByTestId('friends')).toContainText('Ann Lee');

  await openTab(page, 'Chat');
  await chat(page, 'guitar lesson every Tuesday 5pm');
  await expect((await chat(page, 'invite Sam to my guitar lesson')).getByTestId('action-card')).toContainText(
    'Sam Roy',
  );

  await openTab(samsPage, 'Calendar');
  await expect(samsPage.getByTestId('tab-Friends')).toContainText('1');
  await openRow(samsPage, 'Friends', 'Invites');
  await expect(samsPage.getByTestId('invite')).toContainText('Every Tuesday at 5:00 PM');
  await button(samsPage, 'Accept Guitar lesson').click();
  await expect(samsPage.getByText('No invites to answer')).toBeVisible();
  await saveShot(samsPage, 'invites-empty');
  await goBack(samsPage);
  await expect(samsPage.getByTestId('tab-Friends')).not.toContainText('1');

  await openTab(samsPage, 'Calendar');
  await button(samsPage, 'Next month').click();
  await expect(dayCell(samsPage, tuesday(2)).getByTestId('dot-shared')).toBeVisible();
  await dayCell(samsPage, tuesday(2)).click();
  await expect(agenda(samsPage).getByTestId('entry-shared')).toHaveCSS(
    'background-color',
    'rgb(21, 128, 61)',
  );
  await openEntry(samsPage, tuesday(2));
  await expect(button(samsPage, 'Leave')).toBeVisible();
  await expect(button(samsPage, 'Edit')).toHaveCount(0);

  await expect(systemLine(page, 'Sam Roy accepted your invite to “Guitar lesson”.')).toBeVisible();
  await samsPage.context().close();
});

test('a request that fails says why and keeps the name, and others are rejected, cancelled and removed', async ({
  page,
}) => {
  const [ann, sam] = await twoPeople();
  const kim = await newAccount({ displayName: 'Kim Ito' });
  await befriend(ann, sam);
  await kim.client.rpc('request_friend', { p_username: ann.username });
  await openAs(page, ann);
  await openTab(page, 'Friends');
  const problem = page.getByTestId('friends-screen').getByRole('alert');

  await askToBeFriends(page, 'nobody_at_all');
  await expect(problem).toContainText('Nobody has that username');
  await askToBeFriends(page, ann.username);
  await expect(problem).toContainText('your own username');
  const reconnect = await cutOffServer(page);
  await askToBeFriends(page, sam.username);
  await expect(problem).toContainText('reach Brolly');
  await reconnect();
  await button(page, 'Send request').click();
  await expect(toast(page)).toContainText('already friends');

  await button(page, 'Reject Kim Ito').click();
  await expect(page.getByTestId('incoming-requests')).toHaveCount(0);
  await askToBeFriends(page, kim.username);
  await button(page, 'Cancel the request to Kim Ito').click();
  await expect(page.getByTestId('sent-requests')).toHaveCount(0);

  await button(page, 'Remove Sam Roy').click();
  await confirm(page, 'Remove');
  await expect(page.getByText('No friends yet')).toBeVisible();
  expect((await sam.client.rpc('list_friends')).data.friends).toEqual([]);
});

test('an invite can be declined, and one that was withdrawn meanwhile says so', async ({ page }) => {
  const [ann, sam] = await twoPeople();
  await befriend(ann, sam);
  await saveLesson(ann, { title: 'Choir', invites: [newInvite(sam)] });
  const quiz = await saveLesson(ann, { title: 'Quiz', invites: [newInvite(sam)] });
  await openAs(page, sam);
  await openRow(page, 'Friends', 'Invites');

  await button(page, 'Decline Choir').click();
  await expect(page.getByTestId('invite')).toHaveCount(1);
  await commitAs(ann, { items: [edited(quiz, { status: 'cancelled' })] });
  await button(page, 'Accept Quiz').click();

  await expect(toast(page)).toContainText('no longer open');
  await expect(page.getByText('No invites to answer')).toBeVisible();
  expect((await sam.client.from('items').select()).data).toEqual([]);
});
