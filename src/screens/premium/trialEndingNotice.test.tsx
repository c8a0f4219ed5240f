import { screen } from '@testing-library/react-native';

import { createBaby, createSleep, parseTime } from '../../../tests/support/fixtures';
import { pressButton, renderApp } from '../../../tests/support/renderApp';

async function renderTrial(endsAt) {
  await renderApp({
    now: '07:30',
    babies: [createBaby({ premiumExpiresAt: parseTime(endsAt) })],
    events: [createSleep('yesterday 19:30', '07:00')],
  });
  await screen.findByText('Sleep, last 24 h');
}

it('links to Premium in the trial’s last 3 days', async () => {
  await renderTrial('2027-01-12T07:30');

  await pressButton(/^Your free trial ends 12 Jan 2027/);

  expect(screen.getByRole('heading', { name: 'Naptide Premium' })).toBeVisible();
});

it('is hidden with more than 3 days left', async () => {
  await renderTrial('2027-01-12T07:31');

  expect(screen.queryByText(/^Your free trial ends/)).toBeNull();
});

it('goes away when it is dismissed', async () => {
  await renderTrial('2027-01-12T07:30');

  await pressButton('Dismiss');

  expect(screen.queryByText(/^Your free trial ends/)).toBeNull();
});
