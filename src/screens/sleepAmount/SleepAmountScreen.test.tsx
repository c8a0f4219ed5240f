import { screen } from '@testing-library/react-native';

import { createBaby, createSleep, repeatRoutine } from '../../../tests/support/fixtures';
import { pressButton, renderApp } from '../../../tests/support/renderApp';

async function openSleepAmount(now) {
  const events = repeatRoutine('12:30-13:30 20:30-06:00', 2).map((sleep) => createSleep(...sleep));
  await renderApp({ now, babies: [createBaby({ ageWeeks: 110 })], events });
  await pressButton(/^Sleep, last 24/);
}

it('shows the shortfall and one step', async () => {
  await openSleepAmount('09:00');

  expect(await screen.findByText('30 m below the usual range')).toBeVisible();
  expect(screen.getByText('Start settling at 11:25')).toBeVisible();
});

it('gives each of the last 7 days a spoken summary', async () => {
  await openSleepAmount('09:00');

  expect(await screen.findByLabelText(/^Friday,? 8 January, 10 h 30 m, Under target$/)).toBeVisible();
  expect(screen.getByLabelText(/^Thursday,? 7 January, 4 h 30 m, Partly logged$/)).toBeVisible();
});

it('gives a verdict once a gap is confirmed as awake time', async () => {
  await openSleepAmount('15:00');

  await pressButton('Stayed awake');

  expect(await screen.findByText('1 h 30 m below the usual range')).toBeVisible();
});

it('counts a sleep that is added to the gap', async () => {
  await openSleepAmount('15:00');

  await pressButton('Add the sleep');
  await pressButton('Save');

  expect(await screen.findByText('Right for this age')).toBeVisible();
});
