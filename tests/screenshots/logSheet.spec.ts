import { test } from '@playwright/test';

import { createLastNight, createSleepToday, openFamily, pickValue, pressButton } from '../support/browser';
import { captureScreen } from '../support/screenshot';

test('log sheet: sleep', async ({ page }) => {
  await openFamily(page, { events: [createLastNight(), createSleepToday('10:00', '11:00')] });
  await pressButton(page, 'Add sleep');
  await captureScreen(page, 'log-sleep');

  await pickValue(page, 'Start time', '10:45');
  await pickValue(page, 'End time', '11:30');
  await pressButton(page, 'Save');
  await captureScreen(page, 'log-sleep-overlap');

  await pressButton(page, 'Merge');
  await captureScreen(page, 'log-sleep-toast');

  await pressButton(page, /Nap 1/);
  await captureScreen(page, 'log-sleep-edit');
});
