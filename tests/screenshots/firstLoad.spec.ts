import { expect, test, type Page } from '@playwright/test';

import { openApp, openFromMore, pressButton, pressTab, seedFamily, signIn } from '../support/browser';
import { blockFirestoreFrom } from '../support/firestoreRequests';
import { captureScreen } from '../support/screenshot';

async function signInWithBlockedRead(page: Page, readText: string) {
  const { owner } = await seedFamily();
  await blockFirestoreFrom(page, readText);
  await openApp(page);
  await signIn(page, owner.email);
}

async function captureSkeleton(page: Page, name: string) {
  await expect(page.getByRole('progressbar', { name: 'Loading' }).last()).toBeVisible();
  await captureScreen(page, `${name}-loading`);
}

test('first load: babies', async ({ page, context }) => {
  await signInWithBlockedRead(page, '/babies/');
  await captureSkeleton(page, 'start');

  await context.setOffline(true);
  await captureScreen(page, 'start-offline');
});

test('first load: log', async ({ page, context }) => {
  await signInWithBlockedRead(page, 'syncedAt');
  for (const tab of ['Today', 'History', 'Insights']) {
    await pressTab(page, tab);
    await captureSkeleton(page, tab.toLowerCase());
  }
  for (const screen of ['Upcoming', 'Sharing']) {
    await openFromMore(page, new RegExp(`^${screen}`));
    await captureSkeleton(page, screen.toLowerCase());
    await pressButton(page, 'Back');
  }

  await context.setOffline(true);
  await pressTab(page, 'Insights');
  await captureScreen(page, 'insights-offline');
});
