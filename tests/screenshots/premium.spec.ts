import { expect, test, type Page } from '@playwright/test';

import { getTimeToday, openFamily, openFromMore, pressButton, setAppTime } from '../support/browser';
import { captureFullScreen, captureScreen } from '../support/screenshot';

const preview = { isDevPanelHidden: false };

async function captureState(page: Page, name: string, expectedText: string) {
  await expect(page.getByText(expectedText).last()).toBeVisible();
  await captureFullScreen(page, `premium-${name}`);
}

async function chooseInPanel(page: Page, option: string) {
  await pressButton(page, 'Developer panel');
  await page.getByRole('radio', { name: option, exact: true }).click();
  await pressButton(page, 'Close panel');
}

async function pressInPanel(page: Page, button: string) {
  await pressButton(page, 'Developer panel');
  await pressButton(page, button);
  await expect(page.getByRole('button', { name: 'Close panel' })).toBeHidden();
}

test('premium trial and offline', async ({ page, context }) => {
  await openFamily(page, { baby: { premiumExpiresAt: getTimeToday('00:00', 12) } });
  await openFromMore(page, /^Premium/);
  await captureState(page, 'trial', 'Billed monthly');

  await pressButton(page, 'Privacy');
  await captureScreen(page, 'premium-privacy');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await pressButton(page, 'Close');
  await context.setOffline(true);
  await openFromMore(page, /^Premium/);
  await captureState(page, 'offline', 'The plans appear');

  await setAppTime(page, getTimeToday('12:48', 4));
  await captureState(page, 'unverified', 'Not confirmed');
});

test('premium outcomes', async ({ page }) => {
  await openFamily(page, { preview });
  await pressInPanel(page, 'Ended');
  await captureState(page, 'today-free', 'See the whole day’s plan');

  await chooseInPanel(page, 'unavailable');
  await openFromMore(page, /^Premium/);
  await captureState(page, 'unavailable', 'The store isn’t available');

  await chooseInPanel(page, 'cancelled');
  await pressButton(page, 'Try again');
  await pressButton(page, /^Subscribe/);
  await captureState(page, 'cancelled', 'You haven’t been charged.');

  await pressButton(page, 'Restore purchases');
  await captureState(page, 'nothing-to-restore', 'Nothing to restore');

  await chooseInPanel(page, 'forged');
  await pressButton(page, /^Subscribe/);
  await captureState(page, 'failed', 'The store couldn’t confirm this purchase.');

  await chooseInPanel(page, 'pending');
  await pressButton(page, /^Subscribe/);
  await captureState(page, 'pending', 'Waiting for the store');
});

test('premium subscription', async ({ page }) => {
  // The app's clock must not be behind the server's, which dates the refund.
  const now = getTimeToday('12:48', 1);
  await openFamily(page, { preview, now, baby: { premiumExpiresAt: getTimeToday('12:00', -1) } });
  await openFromMore(page, /^Premium/);
  await pressButton(page, /^Subscribe/);
  await expect(page.getByText('Welcome to Premium')).toBeVisible();
  await expect(page.getByText('Welcome to Premium')).toBeHidden();
  await captureState(page, 'active', 'Renews automatically on');

  await pressButton(page, 'Close');
  await pressButton(page, /^Settings/);
  await pressButton(page, 'Delete account');
  await captureState(page, 'billing-warning', 'The store will keep billing you');
  await pressButton(page, 'Back');
  await pressButton(page, /^Premium/);

  await pressInPanel(page, 'cancel');
  await captureState(page, 'not-renewing', 'won’t renew');

  await pressInPanel(page, 'gracePeriod');
  await captureState(page, 'grace-period', 'to keep Premium');

  await pressInPanel(page, 'pause');
  await captureState(page, 'paused', 'Resume your subscription');

  await pressInPanel(page, 'hold');
  await captureState(page, 'on-hold', 'The store couldn’t take the payment.');

  await chooseInPanel(page, '30 s');
  await pressInPanel(page, 'refund');
  await captureState(page, 'expired-loading', 'Your log is safe.');

  await pressButton(page, 'Developer panel');
  await captureScreen(page, 'developer-panel');
});
