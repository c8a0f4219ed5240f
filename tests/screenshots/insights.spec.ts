import { test, type Page } from '@playwright/test';

import { addDays } from '../../src/domain/time/calendar';
import { openFamily, pressButton, pressTab, TODAY } from '../support/browser';
import { captureFullScreen, captureScreen } from '../support/screenshot';

const pressDay = (page: Page, dayOffset: number) =>
  page
    .getByTestId(`day-${addDays(TODAY, dayOffset)}`)
    .first()
    .click();

test('insights: logged days', async ({ page }) => {
  await openFamily(page, { sampleDays: 27 });
  await pressTab(page, 'Insights');
  await captureFullScreen(page, 'insights-week');

  await pressDay(page, -2);
  await captureScreen(page, 'insights-day');
  await pressButton(page, 'Close');

  await page.getByRole('radio', { name: '30 days' }).click();
  await captureFullScreen(page, 'insights-month');

  await pressDay(page, -27);
  await captureScreen(page, 'insights-partial-day');
});

test('insights: empty log without Premium', async ({ page }) => {
  await openFamily(page, { baby: { premiumExpiresAt: null } });
  await pressTab(page, 'Insights');
  await captureScreen(page, 'insights-empty');

  await page.getByRole('radio', { name: '30 days' }).click();
  await captureScreen(page, 'insights-locked');
});
