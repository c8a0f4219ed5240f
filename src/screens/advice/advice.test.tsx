import { screen } from '@testing-library/react-native';

import { createFeeding } from '../../../tests/support/careEvents';
import { createBaby, createSleep } from '../../../tests/support/fixtures';
import { advanceTo, pressButton, renderApp } from '../../../tests/support/renderApp';

const renderAdvice = (now, sleep, baby = {}) =>
  renderApp({ now, babies: [createBaby({ ageWeeks: 6, ...baby })], events: [createSleep(...sleep)] });

it('moves from the countdown into the window with the clock', async () => {
  const services = await renderAdvice('10:22', ['08:40', '09:50']);
  await screen.findByText('starts in 18 m');

  await advanceTo(services, '10:40');

  expect(screen.getByText('A good time to settle')).toBeVisible();
});

it('explains the range in a sheet', async () => {
  await renderAdvice('10:22', ['08:40', '09:50']);

  await pressButton(/Watch for yawns/);

  expect(screen.getByText(/sleep often comes again 50 m to 1 h 30 m after waking/)).toBeVisible();
});

it('says not to wait for an evening range', async () => {
  await renderAdvice('19:55', ['18:10', '19:50']);

  expect(await screen.findByText('Sleepy sooner? No need to wait')).toBeVisible();
});

it('shows no wake window during a night waking', async () => {
  await renderAdvice('02:10', ['yesterday 23:00', '02:00']);

  await pressButton(/Feed, change, then back to sleep/);

  expect(screen.getByText(/no time awake to aim for/)).toBeVisible();
  expect(screen.queryByText('Why this range?')).toBeNull();
});

it('defers to the care team before the due date', async () => {
  await renderAdvice('10:00', ['08:40', '09:50'], { dueDate: '2027-02-06' });

  expect(await screen.findByText('Your care team’s plan comes first')).toBeVisible();
});

it('gives an older baby on the free tier a next-sleep range', async () => {
  await renderAdvice('10:00', ['08:40', '09:50'], { ageWeeks: 20, premiumExpiresAt: null });

  expect(await screen.findByLabelText(/^Next sleep around, 11:30–12:10/)).toBeVisible();
});

describe('feeding guidance during a long newborn sleep', () => {
  async function renderWithFeeding(feedingTime) {
    await renderApp({
      now: '05:00',
      babies: [createBaby({ ageWeeks: 2 })],
      events: [createSleep('00:00', null), createFeeding(feedingTime)],
    });
    await screen.findByText('Sleep, last 24 h');
  }

  it('appears 4 hours after the last feeding', async () => {
    await renderWithFeeding('01:00');

    expect(screen.getByText('It may be time for a feed')).toBeVisible();
  });

  it('is hidden after a more recent feeding', async () => {
    await renderWithFeeding('01:01');

    expect(screen.queryByText('It may be time for a feed')).toBeNull();
  });
});
