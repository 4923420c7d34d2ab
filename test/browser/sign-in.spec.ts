import { randomBytes } from 'node:crypto';
import { expect, test, type Page } from '@playwright/test';
import { codeSentTo, newAccount } from '../support/accounts.ts';
import { sql } from '../support/stack.ts';
import { askForCode, chooseName, enterCode, signInByCode, signInByPassword } from './sign-in-steps.ts';
import { button, field, openAs } from './support.ts';

const random = () => randomBytes(6).toString('hex');
const newcomer = () => ({
  displayName: 'Ines Varga',
  username: `ines_${random()}`,
  email: `${random()}@example.com`,
  password: random(),
});

async function signUp(page: Page, person: ReturnType<typeof newcomer>) {
  await field(page, 'Display name').fill(person.displayName);
  await field(page, 'Username').fill(person.username);
  await field(page, 'E-mail').fill(person.email);
  await field(page, 'Password').fill(person.password);
  await button(page, 'Create account').click();
}

const profileOf = async ({ username }: { username: string }) =>
  (await sql`select * from profiles where username = ${username}`)[0];

test('sign-up takes names as people type them, and the session survives a restart', async ({ page }) => {
  const person = newcomer();
  await page.goto('/');
  await button(page, 'New here? Create an account').click();
  await signUp(page, {
    ...person,
    username: `@${person.username.toUpperCase()} `,
    email: person.email.toUpperCase(),
  });

  await expect(page.getByText('What’s the plan, Ines?')).toBeVisible();
  expect(await profileOf(person)).toMatchObject({ display_name: 'Ines Varga', time_zone: 'Europe/London' });
  await page.reload();
  await expect(page.getByText('What’s the plan, Ines?')).toBeVisible();
});

test('sign-up shows each fault beside its field and keeps what was typed', async ({ page }) => {
  const other = await newAccount();
  await page.goto('/');
  await button(page, 'New here? Create an account').click();

  await signUp(page, { displayName: 'I', username: 'no way', email: 'ines@', password: 'short' });
  await expect(page.getByRole('alert')).toHaveText([/2 to 40/, /3 to 20/, /e-mail address/, /at least 8/]);
  await signUp(page, { ...newcomer(), username: other.username });
  await expect(page.getByRole('alert')).toHaveText([/username is taken/]);
  await signUp(page, { ...newcomer(), email: other.email });
  await expect(page.getByRole('alert')).toHaveText([/already has an account/]);
  await expect(field(page, 'Display name')).toHaveValue('Ines Varga');
});

test('a wrong password is shown inline, and the right one opens Chat', async ({ page }) => {
  const account = await newAccount();
  await page.goto('/');
  await signInByPassword(page, { ...account, password: 'not this one' });
  await expect(page.getByRole('alert')).toContainText('don’t match');

  await field(page, 'Password').fill(account.password);
  await field(page, 'Password').press('Enter');
  await expect(page.getByTestId('empty-chat')).toBeVisible();
});

test('a code lets a known user back in, after a wrong one', async ({ page }) => {
  const account = await newAccount();
  await page.goto('/');
  await askForCode(page, account.email);
  const code = await codeSentTo(account.email);
  await enterCode(page, code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('wrong or has expired');

  await enterCode(page, `${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(page.getByTestId('empty-chat')).toBeVisible();
});

test('an address that is not yet confirmed is confirmed by code', async ({ page }) => {
  const account = await newAccount();
  await sql`update auth.users set email_confirmed_at = null where id = ${account.id}`;
  await page.goto('/');
  await signInByPassword(page, account);

  await expect(page.getByRole('heading', { name: 'Confirm your e-mail' })).toBeVisible();
  await enterCode(page, await codeSentTo(account.email));
  await expect(page.getByTestId('empty-chat')).toBeVisible();
});

test.describe('on a phone in Tokyo with a 24-hour clock', () => {
  test.use({ timezoneId: 'Asia/Tokyo', locale: 'en-GB' });

  test('a newcomer by code picks a name, and the account takes the phone’s zone and clock', async ({
    page,
  }) => {
    const person = newcomer();
    await page.goto('/');
    await signInByCode(page, person.email);
    await chooseName(page, { ...person, username: (await newAccount()).username });
    await expect(page.getByRole('alert')).toContainText('username is taken');

    await chooseName(page, person);
    await expect(page.getByTestId('empty-chat')).toBeVisible();
    expect(await profileOf(person)).toMatchObject({ named: true, time_zone: 'Asia/Tokyo', clock24: true });
  });

  test('a traveller is offered the zone, and the clock style follows unasked', async ({ page }) => {
    const account = await newAccount();
    await openAs(page, account);
    await expect.poll(() => profileOf(account)).toMatchObject({ time_zone: 'Europe/London', clock24: true });

    await button(page, 'Switch').click();
    await expect(page.getByTestId('zone-offer')).toBeHidden();
    expect(await profileOf(account)).toMatchObject({ time_zone: 'Asia/Tokyo' });
  });

  test('a zone that was turned down is not offered again', async ({ page }) => {
    await openAs(page, await newAccount());
    await page.getByTestId('zone-offer').getByLabel('Dismiss').click();
    await page.reload();
    await expect(page.getByTestId('persona-badge')).toBeVisible();
    await expect(page.getByTestId('zone-offer')).toBeHidden();
  });
});
