import { screen } from '@testing-library/react-native';

import { createBaby, createSleep } from '../../../tests/support/fixtures';
import { pressButton, pressControl, renderApp } from '../../../tests/support/renderApp';

async function openUpcoming(ageWeeks) {
  const services = await renderApp({
    babies: [createBaby({ ageWeeks })],
    events: [createSleep('yesterday 20:00', '06:50')],
  });
  await pressButton('Upcoming days');
  return services;
}

it('marks the plan as an estimate from the average wake', async () => {
  await openUpcoming(20);

  expect(await screen.findByText('From Mila’s average wake-up, 06:50')).toBeVisible();
  expect(screen.getByText('Estimate')).toBeVisible();
});

it('plans a picked date with the stage that starts on it', async () => {
  await openUpcoming(21);

  await pressControl('radio', /^Sat ?16$/);

  expect(screen.getByText('Fewer naps from this day')).toBeVisible();
  expect(screen.getAllByText(/^Nap \d$/)).toHaveLength(3);
});

it('shows a newborn’s rhythm without clock times', async () => {
  await openUpcoming(6);

  expect(await screen.findByText('50–90 m')).toBeVisible();
  expect(screen.queryByText(/\d\d:\d\d/)).toBeNull();
});

it('shares the day as text', async () => {
  const { device } = await openUpcoming(70);

  await pressButton('Share this day');

  expect(device.sharedTexts[0].split('\n').filter(Boolean)).toEqual([
    expect.stringMatching(/^Mila’s sleep on Sunday,? 10 January \(estimate\)$/),
    'Wake-up: 06:50',
    'Nap 1: 11:30–13:30',
    'Bedtime: 19:00',
    'Best time to go out: 13:30–18:30',
    'Sleepy cues and feeds come first. Planned with Naptide.',
  ]);
});
