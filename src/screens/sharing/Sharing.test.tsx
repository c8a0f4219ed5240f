import { act, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../tests/support/fakes/fakeServices';
import { createBaby, MEMBER, OWNER } from '../../../tests/support/fixtures';
import { advanceTo, pressButton, pressControl, renderApp, typeText } from '../../../tests/support/renderApp';

async function openSharing(scenario = {}) {
  const services = await renderApp(scenario);
  await pressControl('tab', 'More');
  await pressButton(/^Sharing/);
  return services;
}

const queryCode = () => screen.queryByRole('img', { name: 'K 7 M Q 4 2' });

describe('the owner', () => {
  it('shares an invitation that ends with the code', async () => {
    const { device } = await openSharing();

    await pressButton('Invite');
    await pressButton('Share code');

    expect(device.sharedTexts).toEqual([expect.stringMatching(/Mila.*16 January.*: K7MQ42$/)]);
  });

  it('is told that a code covers only one of several babies', async () => {
    await openSharing({ babies: [createBaby(), createBaby({ id: 'twin', name: 'Noah' })] });

    await pressButton('Invite');

    expect(screen.getByText(/^This code is for Mila only/)).toBeVisible();
  });

  it('revokes a code', async () => {
    await openSharing();
    await pressButton('Invite');
    expect(queryCode()).toBeVisible();

    await pressButton('Revoke');
    await pressButton('Revoke code');

    expect(queryCode()).toBeNull();
  });

  it('no longer sees a code after 7 days', async () => {
    const services = await openSharing();
    await pressButton('Invite');

    await advanceTo(services, '2027-01-16T12:48');

    expect(queryCode()).toBeNull();
  });

  it('cannot invite without Premium', async () => {
    await openSharing({ babies: [createBaby({ premiumExpiresAt: null })] });

    expect(screen.getByText('Caregivers')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Invite' })).toBeNull();
  });

  it('learns why a sixth caregiver is the last', async () => {
    const members = ['B', 'C', 'D', 'E', 'F'].map((id) => ({ ...MEMBER, id, displayName: id }));
    await openSharing({ members: [OWNER, ...members] });

    expect(screen.getByText('A baby can have up to 6 caregivers')).toBeVisible();
  });

  it('is told that inviting needs a connection', async () => {
    const { network } = await openSharing();
    await act(() => network.setIsOnline(false));

    await pressButton('Invite');

    expect(screen.getByRole('alert', { name: 'No connection' })).toBeVisible();
  });

  it('can retry when the codes fail to load', async () => {
    const services = createFakeServices();
    jest.spyOn(services.sharing, 'subscribeToInvites').mockImplementationOnce((_babyId, observer) => {
      observer.onError(new Error('scripted failure'));
      return () => {};
    });
    await openSharing(services);

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: 'Invite' })).toBeVisible();
  });

  it('removes a member', async () => {
    await openSharing();

    await pressButton(/Sam.*Since/);
    await pressButton('Remove Sam');
    await pressButton('Remove');

    expect(await screen.findByText('1 of 6')).toBeVisible();
  });

  it('becomes a member after a transfer', async () => {
    await openSharing();

    await pressButton(/Sam.*Since/);
    await pressButton('Make Sam the owner');
    await pressButton('Transfer');

    expect(await screen.findByRole('button', { name: 'Stop following Mila' })).toBeVisible();
  });
});

describe('a member', () => {
  it('can neither invite nor manage caregivers', async () => {
    await openSharing({ user: MEMBER });

    expect(screen.getByText('Alex')).toBeVisible();
    expect(screen.queryByRole('button', { name: /Invite|Alex/ })).toBeNull();
  });

  it('returns to Baby setup after leaving their only baby', async () => {
    await openSharing({ user: MEMBER });

    await pressButton('Stop following Mila');
    await pressButton('Leave');

    expect(await screen.findByText('Tell us about your baby')).toBeVisible();
  });

  it('is told when the owner removes them', async () => {
    const { sharing } = await openSharing({ user: MEMBER });

    await act(() => sharing.revokeMember({ babyId: 'baby', userId: MEMBER.id }, 'request'));

    expect(await screen.findByText('Your access to Mila has ended')).toBeVisible();
  });
});

describe('Join with code', () => {
  async function submitCode(code) {
    await pressButton('Join with code');
    await typeText('Invite code', code);
    await pressButton('Join');
  }

  async function renderInvitedUser(babies) {
    const { server, sharing } = await renderApp({ babies });
    server.babies.set('leo', createBaby({ id: 'leo', name: 'Leo', ownerId: MEMBER.id }));
    await act(() => sharing.createInvite('leo', 'request'));
  }

  it('opens Today for a first baby', async () => {
    await renderInvitedUser([]);

    await submitCode('k7m q42');

    expect(await screen.findByRole('button', { name: /Leo.*20 weeks/ })).toBeVisible();
  });

  it('switches to a second baby', async () => {
    await renderInvitedUser([createBaby()]);
    await pressButton(/Mila.*20 weeks/);

    await submitCode('K7MQ42');

    expect(await screen.findByRole('button', { name: /Leo.*20 weeks/ })).toBeVisible();
  });

  it.each([
    ['K7M', 'Enter the code’s 6 letters and numbers'],
    ['K7MQ4X', 'No invite has this code. Check it and try again.'],
  ])('answers %s with "%s"', async (code, message) => {
    await renderApp({ babies: [] });

    await submitCode(code);

    expect(await screen.findByText(message)).toBeVisible();
  });
});
