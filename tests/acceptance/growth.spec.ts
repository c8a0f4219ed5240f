import { expect, test } from '@playwright/test';

import { getTimeToday, openFamily, setAppTime } from '../support/browser';

test('a baby who turns 13 weeks overnight gets the full schedule and the growth card', async ({ page }) => {
  await openFamily(page, { ageWeeks: 13, now: getTimeToday('19:00', -1) });
  await expect(page.getByText('Usually awake for')).toBeVisible();

  await setAppTime(page, getTimeToday('07:30'));

  await expect(page.getByText('Mila’s full schedule is here')).toBeVisible();
  await expect(page.getByText(/^Nap \d$/)).toHaveText(['Nap 1', 'Nap 2', 'Nap 3', 'Nap 4']);
});
