import { test } from '@playwright/test';

import { addMinutes } from '../../src/domain/time/duration';
import {
  createLastNight,
  createSleepToday,
  getTimeToday,
  openFamily,
  pickValue,
  pressButton,
  setAppTime,
} from '../support/browser';
import { captureDialog, captureFullScreen, captureScreen, getButtonHandle } from '../support/screenshot';

test('log sheet: sleep', async ({ page }) => {
  await openFamily(page, { events: [createLastNight(), createSleepToday('10:00', '11:00')] });
  await pressButton(page, 'Add sleep');
  await captureScreen(page, 'log-sleep');

  await pickValue(page, 'Start time', '10:45');
  await pickValue(page, 'End time', '11:30');
  await captureDialog(page, 'Save', 'log-sleep-overlap');

  await pressButton(page, 'Save');
  await pressButton(page, 'Merge');
  await pressButton(page, /Nap 1/);
  await captureScreen(page, 'log-sleep-edit');
  await captureDialog(page, 'Delete entry', 'log-delete-dialog');
});

test('log sheet: toast', async ({ page }) => {
  let { now } = await openFamily(page, { events: [createLastNight(), createSleepToday('12:30', null)] });
  const sleepButton = await getButtonHandle(page, /^Woke up/);
  async function toggleSleep() {
    now = addMinutes(now, 20);
    await setAppTime(page, now);
    await sleepButton.click();
  }
  await captureScreen(page, 'log-sleep-toast', { beforeCapture: toggleSleep, afterCapture: toggleSleep });
});

test('log sheet: feeding, diaper and night waking', async ({ page }) => {
  const bottle = {
    type: 'feeding',
    time: getTimeToday('08:56'),
    kind: 'bottle',
    amountMl: 120,
    durationMin: null,
    note: null,
  } as const;
  await openFamily(page, { events: [createLastNight(), createSleepToday('10:00', '11:00'), bottle] });
  await captureFullScreen(page, 'log-summary');

  await pressButton(page, 'Feeding');
  await captureScreen(page, 'log-bottle');

  await page.getByLabel('Amount in ml').fill('1250');
  await pressButton(page, 'Save');
  await captureScreen(page, 'log-bottle-error');

  await page.getByRole('radio', { name: 'Right' }).click();
  await captureScreen(page, 'log-breast');

  await page.getByRole('radio', { name: 'Diaper' }).click();
  await pressButton(page, 'Discard');
  await captureScreen(page, 'log-diaper');

  await pressButton(page, 'Close');
  await pressButton(page, /^07:00/);
  await captureScreen(page, 'log-night');

  await pressButton(page, 'Add a night waking');
  await captureScreen(page, 'log-night-waking');
});
