import { test } from '@playwright/test';

import { openFamily, pressButton, pressTab } from '../support/browser';
import { captureScreen } from '../support/screenshot';

test('learn: articles', async ({ page }) => {
  await openFamily(page);
  await pressTab(page, 'Learn');
  await captureScreen(page, 'learn-development', { isFullHeight: true });

  await pressButton(page, /likely\snow/);
  await page.getByRole('heading', { name: 'What to try tonight' }).waitFor();
  await captureScreen(page, 'learn-reader', { isFullHeight: true });
  await pressButton(page, 'Back');

  await page.getByRole('radio', { name: 'Knowledge & tools' }).click();
  await captureScreen(page, 'learn-knowledge', { isFullHeight: true });

  await page.getByLabel('Search articles').fill('transi');
  await captureScreen(page, 'learn-search');
  await page.getByLabel('Search articles').fill('xylophone');
  await captureScreen(page, 'learn-search-empty');
});

test('learn: tools', async ({ page }) => {
  await openFamily(page);
  await pressTab(page, 'Learn');
  await page.getByRole('radio', { name: 'Knowledge & tools' }).click();

  await pressButton(page, /^Wake-window calculator/);
  await captureScreen(page, 'learn-calculator', { isFullHeight: true });
  await pressButton(page, 'Back');

  await pressButton(page, /^Wind-down checklist/);
  await page.getByRole('checkbox', { name: 'Dim the lights' }).click();
  await page.getByRole('checkbox', { name: 'Fresh diaper' }).click();
  await captureScreen(page, 'learn-wind-down');

  await pressButton(page, 'Edit steps');
  await captureScreen(page, 'learn-wind-down-editor');
  await pressButton(page, 'Dim the lights');
  await captureScreen(page, 'learn-wind-down-step');
});

test('learn: toddler without Premium', async ({ page }) => {
  await openFamily(page, {
    ageWeeks: 77,
    baby: { name: 'Maximiliana Alexandrina Wolkenstein-Roux', premiumExpiresAt: null },
  });
  await pressTab(page, 'Learn');
  await captureScreen(page, 'learn-development-locked');

  await pressButton(page, /likely\snow/);
  await captureScreen(page, 'learn-reader-locked');
});

test('learn: notice on Today and a failed read', async ({ page }) => {
  await page.route('**/*.md', (route) => route.abort());
  await openFamily(page, { sampleDays: 2 });
  await captureScreen(page, 'learn-today-notice');

  await pressTab(page, 'Learn');
  await pressButton(page, /^From four naps/);
  await captureScreen(page, 'learn-reader-error');
});
