import { expect, test, type Page } from '@playwright/test';

import { getRevisions } from '../../functions/src/common/database';
import { addDays } from '../../src/domain/time/calendar';
import {
  createEmail,
  createLastNight,
  createSleepToday,
  getTimeToday,
  openApp,
  openFamily,
  pickValue,
  pressButton,
  TODAY,
} from '../support/browser';

async function addSleep(page: Page, start: string, end: string) {
  await pressButton(page, 'Add sleep');
  await pickValue(page, 'Start time', start);
  await pickValue(page, 'End time', end);
  await pressButton(page, 'Save');
}

test('a new account with a 20-week baby sees four naps', async ({ page }) => {
  await openApp(page, getTimeToday('07:30'));
  await page.getByRole('radio', { name: 'Create account' }).click();
  await page.getByLabel('Your name').fill('Alex');
  await page.getByLabel('E-mail').fill(createEmail());
  await page.getByLabel('Password', { exact: true }).fill('a-long-password');
  await pressButton(page, 'Create account');
  await page.getByLabel('Baby’s name').fill('Mila');
  await pickValue(page, 'Birth date', addDays(TODAY, -140));
  await pressButton(page, 'See the schedule');

  await expect(page.getByText(/^Nap \d$/)).toHaveText(['Nap 1', 'Nap 2', 'Nap 3', 'Nap 4']);
});

test('a 6-week baby gets a next-nap range and no plan', async ({ page }) => {
  await openFamily(page, {
    ageWeeks: 6,
    now: getTimeToday('10:22'),
    events: [createSleepToday('08:40', '09:50')],
  });

  await expect(page.getByText('10:40–11:20')).toBeVisible();
  await expect(page.getByText('Today’s plan')).toBeHidden();
});

test('a 30-minute nap moves the next nap earlier, with a toast', async ({ page }) => {
  await openFamily(page, { now: getTimeToday('10:35') });

  await addSleep(page, '10:00', '10:30');

  await expect(page.getByRole('status')).toContainText('Next nap at 12:04');
  await expect(page.getByText('16 m earlier after a short nap')).toBeVisible();
});

test('a logged nap is still there after a restart', async ({ page }) => {
  await openFamily(page, { now: getTimeToday('10:35') });
  await addSleep(page, '10:00', '10:30');
  await expect(page.getByText('Sleep saved')).toBeVisible();

  await page.reload();

  await expect(page.getByLabel(/^Next nap, 12:04/)).toBeVisible();
});

test('a logged nap reaches Firestore', async ({ page }) => {
  const { baby } = await openFamily(page, { now: getTimeToday('10:35') });

  await addSleep(page, '10:00', '10:30');

  const readSleeps = async () =>
    (await getRevisions(baby.id, 'sleep').get()).docs.map((document) => document.data());
  await expect
    .poll(readSleeps)
    .toMatchObject([{ start: getTimeToday('10:00'), end: getTimeToday('10:30'), kind: 'nap' }]);
});

test('a second open sleep is refused', async ({ page }) => {
  await openFamily(page, { events: [createLastNight(), createSleepToday('12:30', null)] });

  await pressButton(page, 'Add sleep');
  await pressButton(page, 'Save');

  await expect(page.getByText('A sleep is already running')).toBeVisible();
});

test('an overlapping nap offers merge or cancel', async ({ page }) => {
  await openFamily(page, { events: [createLastNight(), createSleepToday('10:00', '11:00')] });

  await addSleep(page, '10:45', '11:30');

  await expect(page.getByRole('button', { name: 'Merge' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeVisible();
});
