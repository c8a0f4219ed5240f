import { expect, test } from '@playwright/test';

import { seedBaby } from '../../dev/seed/seedDatabase';
import { getBabies } from '../../functions/src/common/database';
import { getMembershipReference } from '../../functions/src/common/membership';
import {
  LONG_NAME,
  openApp,
  openFamily,
  openFromMore,
  pressButton,
  pressTab,
  seedFamily,
  seedMember,
  signIn,
} from '../support/browser';
import { failFirestoreQueries } from '../support/firestoreRequests';
import { captureDialog, captureFullScreen, captureScreen } from '../support/screenshot';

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

  await captureDialog(page, 'Revoke', 'sharing-revoke-dialog');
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
  await captureDialog(page, 'Remove Sam', 'sharing-remove-dialog');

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
  await openFromMore(page, /^Sharing/);
  await expect(page.getByText('2 of 6')).toBeVisible();
  await captureFullScreen(page, 'sharing-as-member');
  await captureDialog(page, /^Stop following/, 'sharing-leave-dialog');

  await pressButton(page, 'Back');
  await pressButton(page, /^Premium/);
  await captureFullScreen(page, 'premium-shared');

  await pressButton(page, 'Close');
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

test('an invite for one of twins', async ({ page }) => {
  const { owner, baby } = await openFamily(page);
  await seedBaby(owner, { name: 'Noah', birthDate: baby.birthDate, createdAt: baby.createdAt + 1 });
  await openFromMore(page, /^Sharing/);
  await pressButton(page, 'Invite');
  await expect(page.getByText('Share code')).toBeVisible();
  await captureFullScreen(page, 'sharing-twins');
});

test('sharing with a load error', async ({ page }) => {
  await openFamily(page);
  await failFirestoreQueries(page);
  await openFromMore(page, /^Sharing/);
  await expect(page.getByText('Your invite codes couldn’t be loaded')).toBeVisible();
  await captureScreen(page, 'sharing-error');
});
