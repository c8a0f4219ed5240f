import { screen } from '@testing-library/react-native';

import { createBaby, createSleep, MEMBER, repeatRoutine } from '../../../tests/support/fixtures';
import { pressButton, pressControl, renderApp } from '../../../tests/support/renderApp';

const createWeek = (bedtime) =>
  repeatRoutine(`09:10-10:25 12:45-14:15 16:45-17:15 ${bedtime}-07:00`, 10).map((spec) =>
    createSleep(...spec),
  );

it('offers personalized mode with the measured accuracy', async () => {
  await renderApp({ now: '08:00', events: createWeek('19:30') });

  expect(await screen.findByText(/typically 0 minutes off, against 30 for the age guide/)).toBeVisible();
});

it('plans from the log once the offer is accepted', async () => {
  await renderApp({ now: '08:00', events: createWeek('19:30') });

  await pressButton('Personalize');

  expect(await screen.findByLabelText(/^Next nap, 09:10/)).toBeVisible();
});

it('switches back to the age guide', async () => {
  await renderApp({
    now: '08:00',
    events: createWeek('19:30'),
    babies: [createBaby({ scheduleMode: 'personalized' })],
  });
  await pressButton('Learned: about 2 h 10 m awake');

  await pressControl('radio', 'Age guide');
  await pressButton('Close');

  expect(await screen.findByLabelText(/^Next nap, 08:40/)).toBeVisible();
});

it('updates the bed window when the owner accepts the offer', async () => {
  const { server } = await renderApp({ now: '08:00', events: createWeek('21:30') });

  await pressButton('Update times');

  expect(server.babies.get('baby')).toMatchObject({ bedWindowStart: '20:30', bedWindowEnd: '22:30' });
});

it('makes no offer to a member', async () => {
  await renderApp({ now: '08:00', events: createWeek('21:30'), user: MEMBER });
  await screen.findByLabelText(/^Next nap/);

  expect(screen.queryByRole('button', { name: 'Update times' })).toBeNull();
});
