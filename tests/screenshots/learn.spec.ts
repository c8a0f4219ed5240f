import { expect, test } from '@playwright/test';

import { LONG_NAME, openFamily, pressButton, pressTab } from '../support/browser';
import { captureFullScreen, captureScreen } from '../support/screenshot';

test('learn: articles', async ({ page }) => {
  await openFamily(page);
  await pressTab(page, 'Learn');
  await captureFullScreen(page, 'learn-development');

  await pressButton(page, /likely\snow/);
  await page.getByRole('heading', { name: 'What to try tonight' }).waitFor();
  await captureFullScreen(page, 'learn-reader');
  await pressButton(page, 'Back');

  await page.getByRole('radio', { name: 'Knowledge & tools' }).click();
  await captureFullScreen(page, 'learn-knowledge');

  await page.getByLabel('Search articles').fill('transi');
  await captureScreen(page, 'learn-search');
  await page.getByLabel('Search articles').fill('xylophone');
  await expect(page.getByText('No article mentions that')).toBeVisible();
  await captureScreen(page, 'learn-search-empty');
});

test('learn: tools', async ({ page }) => {
  await openFamily(page);
  await pressTab(page, 'Learn');
  await page.getByRole('radio', { name: 'Knowledge & tools' }).click();

  await pressButton(page, /^Wake-window calculator/);
  await captureFullScreen(page, 'learn-calculator');
  await pressButton(page, 'Back');

  await pressButton(page, /^Wind-down checklist/);
  await page.getByRole('checkbox', { name: 'Dim the lights' }).click();
  await page.getByRole('checkbox', { name: 'Fresh diaper' }).click();
  await captureScreen(page, 'learn-wind-down');

  for (const name of ['A feed', 'A story', 'Into bed']) await page.getByRole('checkbox', { name }).click();
  await captureFullScreen(page, 'learn-wind-down-complete');

  await pressButton(page, 'Edit steps');
  await captureScreen(page, 'learn-wind-down-editor');
  await pressButton(page, 'Dim the lights');
  await captureScreen(page, 'learn-wind-down-step');

  await pressButton(page, 'Delete');
  for (const name of [/^Fresh diaper/, /^A feed/, /^A story/, /^Into bed/]) {
    await expect(page.getByRole('dialog')).toBeHidden();
    await pressButton(page, name);
    await pressButton(page, 'Delete');
  }
  await expect(page.getByText('Step deleted')).toBeHidden();
  await captureScreen(page, 'learn-wind-down-empty');
});

test('learn: toddler without Premium', async ({ page }) => {
  await openFamily(page, {
    ageWeeks: 77,
    baby: { name: LONG_NAME, premiumExpiresAt: null },
  });
  await pressTab(page, 'Learn');
  await captureScreen(page, 'learn-development-locked');

  await pressButton(page, /likely\snow/);
  await captureScreen(page, 'learn-reader-locked');
});

test('learn: notice on Today, failed and pending reads', async ({ page }) => {
  await page.route('**/*.md', (route) => route.abort());
  await openFamily(page, { sampleDays: 2 });
  await captureScreen(page, 'learn-today-notice');

  await pressTab(page, 'Learn');
  await pressButton(page, /^From four naps/);
  await captureScreen(page, 'learn-reader-error');

  await pressButton(page, 'Back');
  await page.getByRole('radio', { name: 'Knowledge & tools' }).click();
  await page.getByLabel('Search articles').fill('transi');
  await captureScreen(page, 'learn-search-error');

  await page.route('**/*.md', () => {});
  await pressButton(page, /^From four naps/);
  await captureScreen(page, 'learn-reader-loading');
});
