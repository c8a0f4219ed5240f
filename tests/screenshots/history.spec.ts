import { expect, test } from '@playwright/test';

import { seedEvents } from '../../dev/seed/seedDatabase';
import {
  createLastNight,
  createSleepToday,
  getTimeToday,
  openApp,
  openFamily,
  pressButton,
  pressTab,
  seedFamily,
  seedMember,
  signIn,
} from '../support/browser';
import { failFirestoreQueries } from '../support/firestoreRequests';
import { captureFullScreen, captureScreen } from '../support/screenshot';

const createDiaperAt = (time: number) => ({ type: 'diaper', kind: 'wet', time, note: null }) as const;

test('history: days', async ({ page }) => {
  const { owner, baby } = await seedFamily({ sampleDays: 3 });
  const member = await seedMember(baby, 'Sam');
  await seedEvents(baby, [createDiaperAt(getTimeToday('12:30'))], member.id);
  await openApp(page);
  await signIn(page, owner.email);
  await expect(page.getByText('Sleep, last 24 h')).toBeVisible();
  await pressTab(page, 'History');
  await expect(page.getByText('Wet · by Sam')).toBeVisible();
  await captureScreen(page, 'history');

  for (const filter of ['Sleep', 'Feeding']) {
    await page.getByRole('radio', { name: filter }).click();
    await captureScreen(page, `history-${filter.toLowerCase()}`);
  }
});

test('history: duplicates on the free tier', async ({ page }) => {
  await openFamily(page, {
    baby: { premiumExpiresAt: getTimeToday('00:00', -5) },
    events: [
      createDiaperAt(getTimeToday('09:00', -10)),
      createLastNight(),
      createSleepToday('09:00', '10:00'),
      createSleepToday('09:05', '10:10'),
      createSleepToday('12:20', null),
    ],
  });
  await pressTab(page, 'History');
  await captureFullScreen(page, 'history-locked');

  await page.getByRole('radio', { name: 'Diaper' }).click();
  await captureScreen(page, 'history-locked-empty');
});

test('history: empty and offline', async ({ page, context }) => {
  await openFamily(page);
  await pressTab(page, 'History');
  await expect(page.getByText('Nothing logged yet —')).toBeVisible();
  await captureScreen(page, 'history-empty');

  await context.setOffline(true);
  await page.getByRole('radio', { name: 'Diaper' }).click();
  await captureScreen(page, 'history-offline-empty');

  await pressButton(page, 'Add an entry');
  await pressButton(page, 'Save');
  await captureScreen(page, 'history-offline');
});

test('history: load error', async ({ page }) => {
  await openFamily(page, { events: [createLastNight()] });
  await failFirestoreQueries(page);
  await pressTab(page, 'History');
  await expect(page.getByText('Earlier days didn’t load')).toBeVisible();
  await captureScreen(page, 'history-error');

  await page.getByRole('radio', { name: 'Diaper' }).click();
  await expect(page.getByRole('heading', { name: 'Earlier days didn’t load' })).toBeVisible();
  await captureScreen(page, 'history-error-empty');
});
