import { expect, test, type Page } from '@playwright/test';

import { seedMembership, seedUser } from '../../dev/seed/seedDatabase';
import { getBabies } from '../../functions/src/common/database';
import { getMembershipReference } from '../../functions/src/common/membership';
import type { Baby } from '../../src/domain/baby/baby';
import {
  createEmail,
  openApp,
  openFamily,
  pickValue,
  pressButton,
  pressTab,
  seedFamily,
  signIn,
} from '../support/browser';
import { captureScreen } from '../support/screenshot';

const LONG_NAME = 'Maximiliana Alexandrina Featherstonehaug';

const captureFullScreen = (page: Page, name: string) => captureScreen(page, name, { isFullHeight: true });

async function seedMember(baby: Baby, displayName: string) {
  const user = await seedUser({ email: createEmail(), displayName });
  await seedMembership(baby, user);
  return user;
}

test('sharing as the owner', async ({ page }) => {
  const { baby } = await openFamily(page);
  await seedMember(baby, 'Sam');
  await pressTab(page, 'More');
  await captureFullScreen(page, 'more');

  await pressButton(page, /^Sharing/);
  await expect(page.getByRole('button', { name: 'Invite' })).toBeVisible();
  await captureFullScreen(page, 'sharing');

  await seedMember(baby, 'Grandma');
  await pressButton(page, 'Invite');
  await expect(page.getByText('Share code')).toBeVisible();
  await captureFullScreen(page, 'sharing-code');

  await pressButton(page, 'Revoke');
  await pressButton(page, 'Revoke code');
  await getBabies().doc(baby.id).update({ premiumExpiresAt: null });
  await expect(page.getByText('Share code')).toBeHidden();
  await captureFullScreen(page, 'sharing-locked');

  for (const name of ['Robin', 'Grandpa', LONG_NAME]) await seedMember(baby, name);
  await expect(page.getByText('6 of 6')).toBeVisible();
  await captureFullScreen(page, 'sharing-full');

  await pressButton(page, /^Sam/);
  await captureScreen(page, 'sharing-member-sheet');

  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await page.context().setOffline(true);
  await pressButton(page, /^Sharing/);
  await expect(page.getByText('Connect to see or create invite codes.')).toBeVisible();
  await captureScreen(page, 'sharing-offline');
});

test('sharing and settings as a member', async ({ page }) => {
  const { baby } = await seedFamily({ baby: { name: LONG_NAME } });
  const member = await seedMember(baby, 'Sam');
  await openApp(page);
  await signIn(page, member.email);
  await pressTab(page, 'More');
  await pressButton(page, /^Sharing/);
  await expect(page.getByText('2 of 6')).toBeVisible();
  await captureFullScreen(page, 'sharing-as-member');

  await pressButton(page, 'Back');
  await pressButton(page, /^Settings/);
  await pressButton(page, /Profile and schedule/);
  await captureFullScreen(page, 'baby-settings-as-member');

  await getMembershipReference(baby.id, member.id).delete();
  await expect(page.getByText(/has ended/)).toBeVisible();
  await captureScreen(page, 'sharing-revoked');

  await pressButton(page, 'OK');
  await pressButton(page, 'Join with code');
  await captureScreen(page, 'join');

  await page.getByLabel('Invite code').fill('K7MQ40');
  await pressButton(page, 'Join');
  await expect(page.getByText(/No invite has this code/)).toBeVisible();
  await captureScreen(page, 'join-error');
});

test('settings and account deletion', async ({ page }) => {
  const { baby } = await openFamily(page, { baby: { timeZone: 'Europe/Berlin' } });
  await seedMember(baby, 'Sam');
  await pressTab(page, 'More');
  await pressButton(page, /^Settings/);
  await captureFullScreen(page, 'settings');

  await pressButton(page, /Profile and schedule/);
  await pickValue(page, 'Latest bedtime', '19:00');
  await captureFullScreen(page, 'baby-settings');

  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');
  await pressButton(page, 'Delete account');
  await captureFullScreen(page, 'delete-account-babies');

  await pressButton(page, 'Make Sam the owner');
  await captureScreen(page, 'transfer-dialog');

  await pressButton(page, 'Transfer');
  await expect(page.getByText('Sam is now the owner')).toBeVisible();
  await expect(page.getByText('Sam is now the owner')).toBeHidden();
  await captureFullScreen(page, 'delete-account-password');
});

test('settings sheets and About', async ({ page }) => {
  await openFamily(page);
  await pressTab(page, 'More');
  await pressButton(page, /^Settings/);
  await pressButton(page, /^Theme/);
  await captureScreen(page, 'settings-theme');

  await pressButton(page, 'Close');
  await pressButton(page, /^Your name/);
  await captureScreen(page, 'settings-name');

  await pressButton(page, 'Close');
  await pressButton(page, /^About/);
  await captureFullScreen(page, 'about');
});
