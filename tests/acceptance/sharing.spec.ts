import { expect, test, type Page } from '@playwright/test';

import { seedUser } from '../../dev/seed/seedDatabase';
import { TEST_PASSWORD } from '../../dev/seed/testLogins';
import { getUsers } from '../../functions/src/common/database';
import { openApp, openFamily, openFromMore, pressButton, signIn } from '../support/browser';

async function submitCode(page: Page, code: string) {
  await pressButton(page, 'Join with code');
  await page.getByLabel('Invite code').fill(code);
  await pressButton(page, 'Join');
}

test('an invite code lets a second account see the baby, and works only once', async ({ page, browser }) => {
  await openFamily(page);
  await openFromMore(page, /^Sharing/);
  await pressButton(page, 'Invite');
  const code = (await page.getByRole('img', { name: /^(\w ){5}\w$/ }).textContent()) ?? '';

  const guest = await seedUser({ displayName: 'Sam' });
  const guestContext = await browser.newContext();
  const guestPage = await guestContext.newPage();
  await openApp(guestPage);
  await signIn(guestPage, guest.email);
  await submitCode(guestPage, code);

  const babySwitcher = guestPage.getByRole('button', { name: /Mila.*20 weeks/ });
  await expect(babySwitcher).toBeVisible();
  await expect(page.getByText('2 of 6')).toBeVisible();

  await babySwitcher.click();
  await submitCode(guestPage, code);

  await expect(guestPage.getByText('Code already used')).toBeVisible();
  await guestContext.close();
});

test('an owner deletes the baby and then the account', async ({ page }) => {
  const { owner } = await openFamily(page);
  await openFromMore(page, /^Settings/);
  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete Mila’s profile');
  await pressButton(page, 'Delete permanently');
  await page.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete permanently');

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  expect((await getUsers().doc(owner.id).get()).exists).toBe(false);
});
