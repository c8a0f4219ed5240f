import { expect, test, type Page } from '@playwright/test';
import { DateTime } from 'luxon';

import { getEntitlements } from '../../functions/src/common/database';
import { getTimeToday, openFamily, openFromMore, pressButton, setAppTime } from '../support/browser';

const getPremiumHeading = (page: Page) => page.getByRole('heading', { name: 'Naptide Premium' });

test('on day 31 of the trial, Upcoming shows the Premium screen', async ({ page }) => {
  await openFamily(page, { baby: { premiumExpiresAt: getTimeToday('12:48', 30) } });

  await setAppTime(page, getTimeToday('12:50', 30));
  await openFromMore(page, /^Upcoming./);

  await expect(getPremiumHeading(page)).toBeVisible();
});

test('the 3-month plan unlocks Upcoming, and Settings shows its expiry date', async ({ page }) => {
  const { owner } = await openFamily(page, { baby: { premiumExpiresAt: getTimeToday('12:00', -1) } });
  await openFromMore(page, /^Upcoming./);

  await page.getByRole('radio', { name: /^3 months/ }).click();
  await pressButton(page, 'Subscribe for $19.99 a quarter');

  await expect(page.getByRole('heading', { name: 'Upcoming' })).toBeVisible();

  await pressButton(page, 'Back');
  await pressButton(page, /^Settings/);

  const entitlement = (await getEntitlements().doc(owner.id).get()).data();
  const expiry = DateTime.fromMillis(entitlement?.expiresAt ?? 0, { zone: 'UTC', locale: 'en-GB' });
  expect(expiry.diffNow('months').months).toBeCloseTo(3, 0);
  await expect(
    page.getByRole('button', { name: `renews ${expiry.toLocaleString(DateTime.DATE_MED)}` }),
  ).toBeVisible();
});
