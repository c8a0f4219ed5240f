import { expect, test, type Page } from '@playwright/test';

import {
  createLastNight,
  createSleepToday,
  getTimeToday,
  openFamily,
  pressButton,
  pressTab,
} from '../support/browser';
import { createEvent } from '../support/fixtures';
import { captureDialog, captureScreen } from '../support/screenshot';

async function reloadWithRow(page: Page, key: string, value: string) {
  await page.addInitScript(([rowKey, row]) => localStorage.setItem(rowKey, row), [key, value] as const);
  await page.reload();
}

test('sync states', async ({ page, context }) => {
  const { owner, baby } = await openFamily(page, {
    events: [createLastNight(), createSleepToday('08:30', '09:25')],
  });
  const keyPrefix = `naptide:user:${owner.id}:`;
  const metadata = { babyId: baby.id, loggedBy: owner.id, updatedBy: owner.id };
  const nap = createEvent(createSleepToday('11:06', '11:50'), metadata);
  const diaper = createEvent(
    { type: 'diaper', time: getTimeToday('12:05'), kind: 'wet', note: null },
    metadata,
  );
  const entriesByEventId = {
    [nap.id]: { revision: nap, isRefused: true },
    [diaper.id]: { revision: diaper, isRefused: true },
  };

  await context.setOffline(true);
  await captureScreen(page, 'sync-offline');
  await context.setOffline(false);

  const outboxRow = { entriesByEventId: JSON.stringify(entriesByEventId), _persist: '{"version":1}' };
  await reloadWithRow(page, `${keyPrefix}outbox`, JSON.stringify(outboxRow));
  await expect(page.getByText('2 entries weren’t sent')).toBeVisible();
  await captureScreen(page, 'sync-refused');
  await pressTab(page, 'History');
  await captureScreen(page, 'history-refused');
  await pressTab(page, 'Today');
  await pressButton(page, '2 not sent');
  await captureScreen(page, 'sync-sheet-refused');
  await captureDialog(page, 'Discard', 'sync-discard-dialog');

  await context.setOffline(true);
  await page.getByText('You’re offline').waitFor();
  await page.getByRole('button', { name: 'Try again' }).first().click();
  await pressButton(page, 'Try again');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await captureScreen(page, 'sync-waiting');

  await pressButton(page, 'Offline · 2 entries waiting');
  await captureScreen(page, 'sync-sheet-waiting');
  await context.setOffline(false);
  await expect(page.getByText('Everything is sent')).toBeVisible();
  await captureScreen(page, 'sync-sheet-sent');
});

test('sync failures', async ({ page }) => {
  const { owner, baby } = await openFamily(page, { events: [createLastNight()] });
  const keyPrefix = `naptide:user:${owner.id}:`;

  await page.route('**/google.firestore.v1.Firestore/**', (route) => route.abort());
  await reloadWithRow(page, `${keyPrefix}events:${baby.id}:sleep`, 'corrupt');
  await expect(page.getByText('The log isn’t on this phone yet')).toBeVisible();
  await captureScreen(page, 'sync-not-loaded');
  await pressButton(page, 'Offline');
  await captureScreen(page, 'sync-sheet-unreachable');

  await reloadWithRow(page, `${keyPrefix}outbox`, 'corrupt');
  await expect(page.getByText('This phone’s storage isn’t working')).toBeVisible();
  await captureScreen(page, 'sync-storage-failure');
});
