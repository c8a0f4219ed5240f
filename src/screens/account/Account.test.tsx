import { act, screen } from '@testing-library/react-native';

import { TEST_PASSWORD } from '../../../dev/seed/testLogins';
import { createBaby, MEMBER, OWNER } from '../../../tests/support/fixtures';
import { pressButton, renderApp, typeText } from '../../../tests/support/renderApp';
import { openSettings } from '../../../tests/support/settings';
import { AppError } from '../../domain/errors';
import { getUserKeyPrefix } from '../../store/persistence/storageKeys';

const findWelcome = () => screen.findByText('Know when the next nap is coming.');

async function renderWithUnsentSleep() {
  const services = await renderApp({ user: MEMBER });
  jest.spyOn(services.events, 'writeRevision').mockReturnValue(new Promise(() => {}));
  await pressButton(/Start sleep/);
  return services;
}

async function openDeleteAccount() {
  await openSettings();
  await pressButton('Delete account');
}

async function submitPassword(password) {
  await typeText('Password', password);
  await pressButton('Delete my account');
  await pressButton('Delete permanently');
}

describe('Sign out', () => {
  it('returns to Welcome', async () => {
    await renderApp();
    await openSettings();

    await pressButton('Sign out');

    expect(await findWelcome()).toBeVisible();
  });

  it('warns first when a change is unsent', async () => {
    const { auth } = await renderWithUnsentSleep();
    await openSettings();

    await pressButton('Sign out');

    expect(screen.getByText('1 change hasn’t been sent')).toBeVisible();
    expect(auth.getUser()).toEqual(MEMBER);
  });
});

describe('deleting a baby', () => {
  it('opens Today for the remaining baby', async () => {
    await renderApp({ babies: [createBaby(), createBaby({ id: 'leo', name: 'Leo' })] });
    await openSettings();

    await pressButton('Delete Mila’s profile');
    await pressButton('Delete permanently');

    expect(await screen.findByRole('button', { name: /Leo.*20 weeks/ })).toBeVisible();
  });

  it('deletes nothing when cancelled', async () => {
    const { server } = await renderApp();
    await openSettings();

    await pressButton('Delete Mila’s profile');
    await pressButton('Cancel');

    expect(server.babies.size).toBe(1);
  });

  it('is not offered to a member', async () => {
    await renderApp({ user: MEMBER });
    await openSettings();

    expect(screen.queryByRole('button', { name: 'Delete Mila’s profile' })).toBeNull();
  });
});

describe('deleting the account', () => {
  it.each([
    ['Make Sam the owner', 'Transfer'],
    ['Delete Mila’s profile', 'Delete permanently'],
  ])('guides an owner through "%s" to the password', async (actionLabel, confirmLabel) => {
    const { server } = await renderApp();
    await openDeleteAccount();

    await pressButton(actionLabel);
    await pressButton(confirmLabel);
    await submitPassword(TEST_PASSWORD);
    await findWelcome();

    expect(server.profiles.has(OWNER.id)).toBe(false);
  });

  it('goes back to Baby setup after the last baby is deleted', async () => {
    const { account } = await renderApp();
    await openDeleteAccount();
    await act(() => account.deleteBaby('baby', 'request'));
    await pressButton('OK');

    await pressButton('Back');

    expect(await screen.findByText('Tell us about your baby')).toBeVisible();
  });

  it('stops at a wrong password', async () => {
    const { server } = await renderApp({ babies: [] });
    await pressButton('Delete account');

    await submitPassword('not-the-password');

    expect(await screen.findByText('Wrong password')).toBeVisible();
    expect(server.profiles.has(OWNER.id)).toBe(true);
  });

  it('shows a failure that follows the removal of the memberships', async () => {
    const { account, sharing } = await renderApp({ user: MEMBER });
    jest.spyOn(account, 'deleteAccount').mockImplementation(async (requestId) => {
      await sharing.leaveBaby('baby', requestId);
      throw new AppError('offline', 'scripted failure');
    });
    await openDeleteAccount();

    await submitPassword(TEST_PASSWORD);

    expect(await screen.findByRole('alert', { name: 'No connection' })).toBeVisible();
  });

  it('wipes the user’s data from the phone, unsent changes included', async () => {
    const { account, storage } = await renderWithUnsentSleep();
    // The response arrives before the membership snapshot.
    jest.spyOn(account, 'deleteAccount').mockResolvedValue();
    await openDeleteAccount();

    await submitPassword(TEST_PASSWORD);
    await findWelcome();

    expect([...storage.rows.keys()].filter((key) => key.startsWith(getUserKeyPrefix(MEMBER.id)))).toEqual([]);
  });
});
