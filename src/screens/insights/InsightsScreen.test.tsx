import { fireEvent, screen } from '@testing-library/react-native';

import { createDiaper, createFeeding } from '../../../tests/support/careEvents';
import { createFakeServices } from '../../../tests/support/fakes/fakeServices';
import { createBaby, createSleep } from '../../../tests/support/fixtures';
import { advanceTo, pressButton, pressControl, renderApp } from '../../../tests/support/renderApp';

// Friday 8 January has 11 h of night sleep and 2 h of naps.
const FRIDAY_LOG = [
  createSleep('2027-01-07T20:00', 'yesterday 07:00'),
  createSleep('yesterday 09:00', 'yesterday 10:00'),
  createSleep('yesterday 12:05', 'yesterday 13:05'),
  createSleep('yesterday 20:00', '00:05'),
];

async function openInsights(scenario = {}) {
  const services = await renderApp({ events: FRIDAY_LOG, ...scenario });
  await pressControl('tab', 'Insights');
  return services;
}

const getTotalsChart = () => screen.getByRole('adjustable', { name: /^Bar chart/ });
const pressBar = (date) =>
  fireEvent.press(screen.getAllByTestId(`day-${date}`, { includeHiddenElements: true })[0]);
const sendChartAction = (actionName) =>
  fireEvent(getTotalsChart(), 'accessibilityAction', { nativeEvent: { actionName } });

it('shows the empty note without a full logged day', async () => {
  await openInsights({ events: [createSleep('yesterday 20:00', '06:00')] });

  expect(screen.getByText('No full day in the last 7 days')).toBeVisible();
});

it('adds a day once it has ended', async () => {
  const events = [FRIDAY_LOG[0], createSleep('yesterday 20:00', null)];
  const services = await openInsights({ now: 'yesterday 23:59', events });
  expect(screen.queryByText('Daily average')).toBeNull();

  await advanceTo(services, '00:00');

  expect(getTotalsChart()).toHaveAccessibleName(/Average 11 h/);
});

it('summarizes the chart for a screen reader', async () => {
  await openInsights();

  expect(getTotalsChart()).toHaveAccessibleName(
    'Bar chart of daily sleep for the last 7 days. Average 13 h, 1 of 1 on target.',
  );
});

it('lets a screen reader step through the days', async () => {
  await openInsights();

  await sendChartAction('decrement');

  expect(getTotalsChart()).toHaveAccessibilityValue({ text: 'Thursday 7 January: Partly logged' });
});

it('lets a screen reader open a day', async () => {
  await openInsights();

  await sendChartAction('activate');

  expect(await screen.findByRole('heading', { name: 'Friday 8 January' })).toBeVisible();
});

it('shows the figures of a tapped day', async () => {
  await openInsights();

  await pressBar('2027-01-08');

  expect(await screen.findByLabelText('Friday 8 January')).toHaveTextContent(
    /13 hOn target.*Night sleep11 hNaps2\(2 h\)/,
  );
});

it('steps from a day to the one before it', async () => {
  await openInsights();
  await pressControl('radio', '30 days');
  await pressBar('2026-12-11');

  await pressButton('Previous day');

  expect(screen.getByRole('heading', { name: 'Thursday 10 December' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Previous day' })).toBeDisabled();
});

it('gives times on a 12-hour phone with AM and PM', async () => {
  await openInsights({ locale: { uses24HourClock: false } });

  expect(screen.getByRole('adjustable', { name: /sleep times/ })).toHaveAccessibilityValue({
    text: /Nap from 12:05\sPM to 1:05\sPM/,
  });
});

it('sums five 4 oz bottles to 20 oz', async () => {
  const bottles = ['07', '10', '13', '16', '19'].map((hour) =>
    createFeeding(`yesterday ${hour}:10`, { amountMl: 118 }),
  );

  await openInsights({ events: [...FRIDAY_LOG, ...bottles], locale: { usesOunces: true } });

  expect(screen.getByText('Bottles: 20 oz')).toBeVisible();
});

it('locks 30 days without Premium', async () => {
  await openInsights({ babies: [createBaby({ premiumExpiresAt: null })] });

  await pressControl('radio', '30 days');

  expect(screen.queryByText('Daily average')).toBeNull();
  expect(screen.getByRole('button', { name: /Premium/ })).toBeVisible();
});

// At midnight, Today's last 24 hours are exactly yesterday's calendar day.
it('agrees with Today and History on the same log', async () => {
  await renderApp({
    now: '00:00',
    events: [
      createSleep('2027-01-07T19:30', 'yesterday 02:00'),
      createSleep('yesterday 02:20', 'yesterday 07:00'),
      // One interrupted nap, then one that two phones both logged.
      createSleep('yesterday 09:00', 'yesterday 09:35'),
      createSleep('yesterday 09:40', 'yesterday 10:10'),
      createSleep('yesterday 13:00', 'yesterday 14:00'),
      createSleep('yesterday 13:45', 'yesterday 14:32'),
      createSleep('yesterday 19:00', null),
      createFeeding('yesterday 07:10'),
      createFeeding('yesterday 12:00'),
      createDiaper('yesterday 07:05'),
    ],
  });
  expect(await screen.findByRole('button', { name: /Sleep, last 24 h/ })).toHaveTextContent(
    /14 h 17 m.*On target/,
  );

  await pressControl('tab', 'History');
  expect(screen.getByText(/14 h 17 m/)).toBeVisible();
  expect(screen.getByText('2 naps, 2 h 37 m · 2 feedings · 1 diaper')).toBeVisible();

  await pressControl('tab', 'Insights');
  await pressBar('2027-01-08');
  expect(await screen.findByLabelText('Friday 8 January')).toHaveTextContent(
    /14 h 17 mOn target.*Naps2\(2 h 37 m\).*Feedings2Diapers1/,
  );
});

it('stops loading when the phone has a network but the server does not answer', async () => {
  const services = createFakeServices();
  services.events.fetchInitial = () => new Promise(() => {});
  services.events.subscribeToConnection = (_userId, observer) =>
    services.server.subscribeToValue(() => false, observer);
  await renderApp(services);

  await pressControl('tab', 'Insights');

  expect(await screen.findByText(/^Connect once/, {}, { timeout: 15_000 })).toBeVisible();
});
