import { expect, test } from '@playwright/test';

import { seedUser } from '../../dev/seed/seedDatabase';
import { createEmail, openApp, pickValue, pressButton, signIn } from '../support/browser';
import { captureFullScreen, captureScreen } from '../support/screenshot';

test('welcome', async ({ page }) => {
  const { email } = await seedUser({ email: createEmail(), displayName: 'Alex' });
  await openApp(page);
  await signIn(page, email, 'not-the-password');
  await expect(page.getByText('Wrong password')).toBeVisible();
  await captureScreen(page, 'welcome-error');

  await pressButton(page, 'Forgot your password?');
  await expect(page.getByText('Check your inbox')).toBeVisible();
  await captureScreen(page, 'welcome-reset');

  await page.reload();
  await page.getByRole('radio', { name: 'Create account' }).click();
  await captureScreen(page, 'welcome-sign-up');
});

test('baby setup', async ({ page }) => {
  const { email } = await seedUser({ email: createEmail(), displayName: 'Alex' });
  await openApp(page);
  await signIn(page, email);
  await expect(page.getByText('Tell us about your baby')).toBeVisible();
  await captureScreen(page, 'baby-setup');

  await pickValue(page, 'Usual wake-up time', '09:30');
  await pressButton(page, 'See the schedule');
  await captureFullScreen(page, 'baby-setup-errors');
});
