import { test } from '@playwright/test';

import { addDays } from '../../src/domain/time/calendar';
import { openFamily, pressButton, pressTab, TODAY } from '../support/browser';
import { captureScreen } from '../support/screenshot';

test('insights: logged days', async ({ page }) => {
  await openFamily(page, { sampleDays: 27 });
  await pressTab(page, 'Insights');
  await captureScreen(page, 'insights-week', { isFullHeight: true });

  await page
    .getByTestId(`day-${addDays(TODAY, -2)}`)
    .first()
    .click();
  await captureScreen(page, 'insights-day');
  await pressButton(page, 'Close');

  await page.getByRole('radio', { name: '30 days' }).click();
  await captureScreen(page, 'insights-month', { isFullHeight: true });

  await page
    .getByTestId(`day-${addDays(TODAY, -27)}`)
    .first()
    .click();
  await captureScreen(page, 'insights-partial-day');
});

test('insights: empty log without Premium', async ({ page }) => {
  await openFamily(page, { baby: { premiumExpiresAt: null } });
  await pressTab(page, 'Insights');
  await captureScreen(page, 'insights-empty');

  await page.getByRole('radio', { name: '30 days' }).click();
  await captureScreen(page, 'insights-locked');
});
