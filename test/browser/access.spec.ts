// Walks all nine screens and Item detail's sheets, checks each for access and fit, and saves its picture.
import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';
import { addDays } from '../../supabase/functions/_shared/time/local.ts';
import { befriend, newAccount } from '../support/accounts.ts';
import { answerInvite, commitAs, newInvite, newRainCheck, saveItem } from '../support/records.ts';
import {
  at,
  choice,
  dayCell,
  goBack,
  openEntry,
  saveLesson,
  sheetButton,
  tuesday,
} from './calendar-steps.ts';
import { chat } from './chat-steps.ts';
import { signInScreen } from './sign-in-steps.ts';
import { button, openAs, openTab, saveShot } from './support.ts';

const USUAL = {
  person: 'Maya Okafor',
  friend: 'Sam Rivera',
  title: 'Guitar lesson',
  place: 'Riverside Music School',
  fact: 'I prefer mornings',
};
const LONG = {
  person: 'Maximiliana Featherstonehaugh-Cholmondel',
  friend: 'Wolfeschlegelsteinhausenbergerdorffsenio',
  title:
    'Rehearsal for the Donaudampfschifffahrtsgesellschaftskapitän concert, with the second violins and the whole choir',
  place: 'The community hall behind Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch station',
  fact: 'My pharmacy is example.com/branches/high-street/opening-hours-and-repeat-prescriptions, shut on Sundays',
};

/** An account with something to show on every screen. */
async function busyAccount({ person, friend: friendName, title, place, fact }: typeof USUAL) {
  const account = await newAccount({ displayName: person });
  const friend = await newAccount({ displayName: friendName });
  const stranger = await newAccount({ displayName: 'Priya Nair' });
  await befriend(account, friend);
  await stranger.client.rpc('request_friend', { p_username: account.username });

  const day = tuesday(2);
  const invites = [newInvite(friend)];
  await saveLesson(account, {
    title,
    locationText: place,
    durationMin: 45,
    conditions: [newRainCheck()],
    invites,
  });
  await saveItem(account, {
    kind: 'reminder',
    title: 'Water the plants',
    rrule: 'FREQ=DAILY;INTERVAL=4',
    startAt: at(day, '08:00'),
  });

  const hosted = () => ({ rrule: null, invites: [newInvite(account)] });
  await answerInvite(
    account,
    await saveItem(friend, { ...hosted(), title: 'Pub quiz', startAt: at(day, '19:30') }),
    true,
  );
  await saveItem(friend, { ...hosted(), title, locationText: place, startAt: at(addDays(day, 4), '11:00') });

  const add = [
    { id: crypto.randomUUID(), text: fact, source: 'manual' as const, createdAt: new Date().toISOString() },
  ];
  await commitAs(account, { facts: { add, remove: [] } });
  return account;
}

/** Runs in the page. Text that its own element cuts short with an ellipsis does not count. */
function misfits(): string[] {
  const CONTROLS = 'button, a, input, textarea, [role=radio], [role=checkbox], [role=tab]';
  const shown = [...document.querySelectorAll(`[dir=auto], ${CONTROLS}`)].filter(
    (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'),
  );
  return shown.flatMap((element) => {
    const name = element.ariaLabel ?? element.textContent;
    const box = element.getBoundingClientRect();
    // A tab's badge hangs over its icon by design.
    const holder = getComputedStyle(element).position === 'absolute' ? document.body : element.parentElement!;
    const edge = Math.min(innerWidth, holder.getBoundingClientRect().right);
    if (box.left < -1 || box.right > edge + 1) return [`overflows: ${name}`];
    return element.matches(CONTROLS) && Math.min(box.width, box.height) < 43.5 ? [`too small: ${name}`] : [];
  });
}

type Inspect = (screen: string) => Promise<void>;

const inspector =
  (page: Page, look: string): Inspect =>
  async (screen) => {
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    const { violations } = await new AxeBuilder({ page }).analyze();
    await saveShot(page, `${screen}-${look}`);
    const faults = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    expect.soft([...faults, ...(await page.evaluate(misfits))], screen).toEqual([]);
  };

async function tourItemDetail(page: Page, inspect: Inspect) {
  await inspect('item-detail');
  const sheets = [
    { opener: 'Edit', name: 'edit', pick: 'All' },
    { opener: 'Delete', name: 'delete' },
    { opener: 'Add weather check', name: 'weather-check', pick: 'Cold', unsaved: true },
    { opener: 'Invite friend', name: 'invite-friend' },
  ];
  for (const { opener, name, pick, unsaved } of sheets) {
    await button(page, opener).click();
    // Hovering waits until the sheet has stopped sliding.
    await sheetButton(page, 'Close').hover();
    if (pick) await choice(page, pick).click();
    await inspect(name);
    await sheetButton(page, 'Close').click();
    if (unsaved) await sheetButton(page, 'Discard').click();
    await expect(page.getByRole('dialog')).toBeHidden();
  }
  await inspect('item-detail-end');
  await goBack(page);
}

async function visit(page: Page, row: string, inspect: Inspect) {
  await page.getByRole('button', { name: new RegExp(`^${row}`) }).click();
  await inspect(row.toLowerCase());
  await goBack(page);
}

const LOOKS = [
  { look: 'light', colorScheme: 'light', width: 390, height: 844, words: USUAL },
  { look: 'dark', colorScheme: 'dark', width: 390, height: 844, words: USUAL },
  { look: 'narrow', colorScheme: 'light', width: 320, height: 640, words: LONG },
] as const;

for (const { look, colorScheme, width, height, words } of LOOKS) {
  test(`every screen passes axe, fits and has 44-point controls: ${look}`, async ({ page }) => {
    test.slow();
    const inspect = inspector(page, look);
    const account = await busyAccount(words);
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height });

    await page.goto('/');
    await expect(signInScreen(page)).toBeVisible();
    await inspect('sign-in');

    await openAs(page, account);
    await chat(page, 'swimming every other Thursday at 7am');
    await inspect('chat');

    await openTab(page, 'Calendar');
    await button(page, 'Next month').click();
    await dayCell(page, tuesday(2)).click();
    await inspect('calendar');
    await openEntry(page, tuesday(2), words.title);
    await tourItemDetail(page, inspect);

    await openTab(page, 'Friends');
    await inspect('friends');
    await visit(page, 'Invites', inspect);

    await openTab(page, 'Settings');
    await inspect('settings');
    await visit(page, 'Memory', inspect);
    await visit(page, 'Persona', inspect);
  });
}
