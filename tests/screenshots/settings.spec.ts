import { expect, test } from '@playwright/test';

import { TEST_PASSWORD } from '../../dev/seed/testLogins';
import { openFamily, openFromMore, pickValue, pressButton, seedMember } from '../support/browser';
import { captureDialog, captureFullScreen, captureScreen } from '../support/screenshot';

test('settings and account deletion', async ({ page }) => {
  const { baby } = await openFamily(page, { baby: { timeZone: 'Europe/Berlin' } });
  await seedMember(baby, 'Sam');
  await openFromMore(page, /^Settings/);
  await captureFullScreen(page, 'settings');

  await pressButton(page, /Profile and schedule/);
  await pickValue(page, 'Latest bedtime', '19:00');
  await captureFullScreen(page, 'baby-settings');
  await captureDialog(page, 'Back', 'discard-dialog');

  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');
  await pressButton(page, 'Delete account');
  await captureFullScreen(page, 'delete-account-babies');
  await captureDialog(page, 'Delete Mila’s profile', 'delete-baby-dialog');
  await captureDialog(page, 'Make Sam the owner', 'transfer-dialog');

  await pressButton(page, 'Make Sam the owner');
  await pressButton(page, 'Transfer');
  await expect(page.getByText('Sam is now the owner')).toBeVisible();
  await expect(page.getByText('Sam is now the owner')).toBeHidden();
  await captureFullScreen(page, 'delete-account-password');

  await page.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);
  await captureDialog(page, 'Delete my account', 'delete-account-dialog');
});

test('settings sheets and About', async ({ page }) => {
  await openFamily(page);
  await openFromMore(page, /^Settings/);
  await pressButton(page, /^Theme/);
  await captureScreen(page, 'settings-theme');

  await pressButton(page, 'Close');
  await pressButton(page, /^Your name/);
  await captureScreen(page, 'settings-name');

  await pressButton(page, 'Close');
  await pressButton(page, /^About/);
  await captureFullScreen(page, 'about');
});

test('signing out with an unsent entry', async ({ page, context }) => {
  await openFamily(page);
  await context.setOffline(true);
  await pressButton(page, /^Start sleep/);
  await openFromMore(page, /^Settings/);
  await captureDialog(page, 'Sign out', 'sign-out-dialog');
});
