import { expect, test } from '@playwright/test';

import { seedEvents } from '../../dev/seed/seedDatabase';
import { getCollection } from '../../functions/src/common/database';
import { createSleepContent } from '../../src/domain/events/event';
import { getDevicesPath } from '../../src/domain/push/device';
import { openFamily, openFromMore, seedMember } from '../support/browser';

test('Settings explains how to enable denied notifications', async ({ page }) => {
  await openFamily(page, { preview: { notificationPermission: 'denied' } });

  await openFromMore(page, /^Settings/);

  await expect(page.getByText(/open Naptide in your phone’s settings, choose Notifications/)).toBeVisible();
  expect(await page.pageErrors()).toEqual([]);
});

test('a sleep started by another caregiver arrives through FakePush', async ({ page }) => {
  const { owner, baby } = await openFamily(page, { now: Date.now() });
  const member = await seedMember(baby, 'Sam');
  await expect.poll(async () => (await getCollection(getDevicesPath(owner.id)).get()).size).toBe(1);
  const delivery = page.waitForEvent('console', {
    predicate: (message) => message.text().startsWith('Push:'),
    timeout: 0,
  });

  await seedEvents(baby, [createSleepContent(Date.now(), null)], member.id);

  expect((await delivery).text()).toBe('Push: Mila fell asleep. Sleep started by Sam');
});
