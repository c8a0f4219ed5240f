import { act, screen } from '@testing-library/react-native';

import { createBaby, createSleep, MEMBER, repeatRoutine } from '../../../tests/support/fixtures';
import { advanceTo, pressButton, pressControl, renderApp } from '../../../tests/support/renderApp';

describe('the stage card', () => {
  async function renderNewStage(baby) {
    await advanceTo(await renderApp({ now: 'yesterday 19:00', babies: [createBaby(baby)] }), '07:30');
  }

  it('shows the nap count before and after', async () => {
    await renderNewStage({ ageWeeks: 22 });

    expect(await screen.findByLabelText('Naps a day: from 4 to 3')).toBeVisible();
  });

  it('disappears once acknowledged', async () => {
    await renderNewStage({ ageWeeks: 22 });

    await pressButton('Got it');

    expect(screen.queryByText('Mila moves to 3 naps')).toBeNull();
  });

  it('does not announce the full schedule on the free tier', async () => {
    await renderNewStage({ ageWeeks: 13, premiumExpiresAt: null });

    expect(await screen.findByText('Mila is no longer a newborn')).toBeVisible();
  });
});

describe('the nap count in the age guide', () => {
  async function openAgeGuide(scenario = {}) {
    const services = await renderApp({
      now: '07:30',
      babies: [createBaby({ ageWeeks: 21 })],
      events: [createSleep('yesterday 19:30', '07:00')],
      ...scenario,
    });
    await pressButton('Age guide');
    return services;
  }

  it('takes the neighbouring stage’s wake windows when the owner advances it', async () => {
    const { server } = await openAgeGuide();

    await pressControl('radio', '3 naps');

    expect(await screen.findByText(/^Planning 3 naps early, with 2 h – 2 h 45 awake/)).toBeVisible();
    expect(server.babies.get('baby').napCountOverride).toEqual({ naps: 3, ageRuleNaps: 4 });
  });

  it('stays as it was, with an error, when offline', async () => {
    const { network } = await openAgeGuide();
    await act(() => network.setIsOnline(false));

    await pressControl('radio', '3 naps');

    expect(await screen.findByRole('alert')).toHaveTextContent(/No connection/);
    expect(screen.getByRole('radio', { name: '4 naps' })).toBeChecked();
  });

  it('is read-only for a member', async () => {
    await openAgeGuide({ user: MEMBER });

    expect(await screen.findByText('Only the owner can change this.')).toBeVisible();
    expect(screen.queryByRole('radio')).toBeNull();
  });
});

it('applies the nap count that the last week suggests', async () => {
  const events = repeatRoutine('12:00-14:00 19:30-07:00', 7).map((sleep) => createSleep(...sleep));
  await renderApp({ now: '07:30', babies: [createBaby({ ageWeeks: 56 })], events });

  await pressButton('Plan 1 nap');

  expect(await screen.findByLabelText(/^Next nap, 11:40/)).toBeVisible();
});
