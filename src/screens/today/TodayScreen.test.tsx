import { screen } from '@testing-library/react-native';

import { createBaby, createSleep, parseTime } from '../../../tests/support/fixtures';
import { advanceTo, pressButton, pressControl, renderApp } from '../../../tests/support/renderApp';

const lastNight = createSleep('yesterday 20:00', '07:00');
const morning = [lastNight, createSleep('08:30', '09:25'), createSleep('11:06', '11:36')];
const threeNaps = [
  lastNight,
  createSleep('09:00', '10:00'),
  createSleep('12:00', '13:00'),
  createSleep('15:00', '16:00'),
];

it.each([
  ['the next nap', '12:48', morning, 'Next nap, 13:18, in 30 m'],
  ['an overdue nap', '13:30', morning, 'Ready for sleep, Nap time, planned for 13:18'],
  ['a running nap', '13:52', [...morning, createSleep('13:18', null)], 'Sleeping for, 34 m, since 13:18'],
  [
    'a nap of 2 hours',
    '15:18',
    [...morning, createSleep('13:18', null)],
    'Sleeping for, 2 h, Consider waking',
  ],
  ['bedtime', '17:00', threeNaps, 'Bedtime, 18:20, in 1 h 20 m'],
  ['an overdue bedtime', '18:40', threeNaps, 'Ready for sleep, Bedtime now, planned for 18:20'],
  ['night sleep', '03:14', [createSleep('yesterday 23:40', null)], 'Sleeping for, 3 h 34 m, since 23:40'],
  ['a night waking', '02:12', [createSleep('yesterday 20:00', '02:00')], 'Night waking, 12 m, since 02:00'],
])('headlines %s', async (_description, now, events, expectedLabel) => {
  await renderApp({ now, events });

  expect(await screen.findByLabelText(expectedLabel)).toBeVisible();
});

it.each([
  ['Today’s plan', '12:48', morning],
  ['Since yesterday', '03:14', [createSleep('yesterday 20:00', null)]],
  ['Tomorrow’s plan', '23:30', []],
  ['Today’s plan', '03:14', []],
])('titles the timeline "%s" at %s', async (expectedTitle, now, events) => {
  await renderApp({ now, events });

  expect(await screen.findByRole('heading', { name: expectedTitle })).toBeVisible();
});

it('explains the planned time', async () => {
  await renderApp({ events: morning });

  await pressButton('18 m earlier after a short nap');

  expect(screen.getByText(/The last nap was under 40 minutes/)).toBeVisible();
});

describe('sleep that starts after 18:00', () => {
  const lateNaps = [
    lastNight,
    createSleep('09:00', '10:00'),
    createSleep('12:00', '13:00'),
    createSleep('14:50', '15:55'),
  ];

  it('says that a planned nap can still count as one', async () => {
    await renderApp({ now: '18:20', events: [...lateNaps, createSleep('18:05', null)] });

    expect(await screen.findByText('Counts as a nap if it ends within an hour')).toBeVisible();
  });

  it('is the night after an hour', async () => {
    await renderApp({ now: '19:06', events: [...lateNaps, createSleep('18:05', null)] });

    expect(await screen.findByText('Usually up around 07:00')).toBeVisible();
  });

  it('is the night at once when bedtime was planned', async () => {
    await renderApp({ now: '18:30', events: [...threeNaps, createSleep('18:20', null)] });

    expect(await screen.findByText('Usually up around 07:00')).toBeVisible();
  });
});

describe('a wake soon after bedtime', () => {
  const events = [...threeNaps, createSleep('19:00', '19:40')];

  it('is a night waking', async () => {
    await renderApp({ now: '19:45', events });

    expect(await screen.findByLabelText('Night waking, 5 m, since 19:40')).toBeVisible();
  });

  it('gets a new bedtime after 30 minutes awake', async () => {
    const services = await renderApp({ now: '19:45', events });

    await advanceTo(services, '20:10');

    expect(await screen.findByLabelText('Bedtime, 20:30, in 20 m')).toBeVisible();
  });
});

describe('sleep button', () => {
  it('starts a sleep', async () => {
    await renderApp({ events: morning });

    await pressButton('Start sleep Awake for 1 h 12 m');

    expect(screen.getByRole('button', { name: 'Woke up Sleeping for 0 m' })).toBeVisible();
  });

  it('adds the running nap to the timeline', async () => {
    await renderApp({ events: morning });

    await pressButton(/^Start sleep/);

    expect(screen.getByRole('button', { name: '12:48 Nap 3 Sleeping for 0 m' })).toBeVisible();
  });

  it('plays a haptic', async () => {
    const { device } = await renderApp();

    await pressButton(/^Start sleep/);

    expect(device.hapticCount).toBe(1);
  });

  it('ends the sleep as a nap', async () => {
    const services = await renderApp({ now: '13:00' });
    await pressButton(/^Start sleep/);
    await advanceTo(services, '14:00');

    await pressButton(/^Woke up/);

    expect(services.server.revisions.at(-1)).toMatchObject({
      start: parseTime('13:00'),
      end: parseTime('14:00'),
      kind: 'nap',
    });
  });

  it('asks for the end of a forgotten timer', async () => {
    await renderApp({ now: '15:00', events: [createSleep('09:00', null)] });

    await pressButton('Set the end Timer still running');

    expect(screen.getByRole('button', { name: /^End.*Choose/ })).toBeVisible();
  });

  it('ignores a second tap within 300 ms', async () => {
    const services = await renderApp({ now: '13:00' });
    await pressButton(/^Start sleep/);
    await advanceTo(services, '13:00:00.300');

    await pressButton(/^Woke up/);

    expect(services.server.revisions).toMatchObject([{ end: null }]);
  });

  it('resumes the sleep on undo', async () => {
    await renderApp({ events: [createSleep('12:00', null)] });
    await pressButton(/^Woke up/);

    await pressButton('Undo');

    expect(screen.getByRole('button', { name: 'Woke up Sleeping for 48 m' })).toBeVisible();
  });

  it('keeps an unsent running sleep across a restart', async () => {
    const services = await renderApp({ now: '10:00' });
    services.events.writeRevision = () => new Promise(() => {});
    await pressButton(/^Start sleep/);
    await screen.unmount();
    services.clock.setNow(parseTime('10:25'));

    await renderApp(services);

    expect(screen.getByRole('button', { name: 'Woke up Sleeping for 25 m' })).toBeVisible();
  });
});

describe('notices', () => {
  it('asks for the last wake when nothing is logged', async () => {
    await renderApp();

    expect(await screen.findByText('When did Mila last wake?')).toBeVisible();
  });

  it('plans the day from an early wake once it is confirmed', async () => {
    await renderApp({ now: '06:15', events: [createSleep('yesterday 20:00', '04:30')] });

    await pressButton('Yes, we’re up');

    expect(screen.getByLabelText('Ready for sleep, Nap time, planned for 06:10')).toBeVisible();
  });

  it('starts the range from a confirmed early wake on the free tier', async () => {
    const babies = [createBaby({ premiumExpiresAt: null })];
    await renderApp({ now: '06:15', babies, events: [createSleep('yesterday 20:00', '04:30')] });

    await pressButton('Yes, we’re up');

    expect(screen.getByLabelText('Next sleep around, 06:10–06:50, A good time to settle')).toBeVisible();
  });

  it('accepts that a toddler stayed awake on the free tier', async () => {
    const babies = [createBaby({ ageWeeks: 70, premiumExpiresAt: null })];
    await renderApp({ now: '18:15', babies, events: [lastNight] });

    await pressButton('Stayed awake');

    expect(screen.getByRole('button', { name: 'Start sleep Awake for 11 h 15 m' })).toBeVisible();
  });

  it('asks for the end of a newborn’s forgotten timer', async () => {
    const babies = [createBaby({ ageWeeks: 6 })];
    await renderApp({ now: '15:00', babies, events: [createSleep('09:00', null)] });

    expect(await screen.findByText('When did this sleep end?')).toBeVisible();
  });

  it('shows the bedtime that applies if an overdue nap is skipped', async () => {
    await renderApp({ now: '12:45', babies: [createBaby({ ageWeeks: 70 })], events: [lastNight] });

    expect(await screen.findByText(/If it’s skipped, bedtime is 18:00/)).toBeVisible();
  });

  it('moves to an early bedtime when a toddler’s nap is skipped', async () => {
    await renderApp({ now: '14:00', babies: [createBaby({ ageWeeks: 70 })], events: [lastNight] });

    await pressButton('Skip this nap');

    expect(screen.getByLabelText('Bedtime, 18:00, in 4 h')).toBeVisible();
  });

  it('offers no skip on a day of several naps', async () => {
    await renderApp({ now: '14:25', events: morning });

    await screen.findByText(/^The nap was due/);

    expect(screen.queryByRole('button', { name: 'Skip this nap' })).toBeNull();
  });

  it('switches the baby to the phone’s zone in one tap', async () => {
    const { server } = await renderApp({ events: morning, locale: { timeZone: 'America/New_York' } });

    await pressButton('Switch to New York time');

    expect(server.babies.get('baby').timeZone).toBe('America/New_York');
  });
});

it('runs a separate sleep for each twin', async () => {
  await renderApp({
    babies: [createBaby(), createBaby({ id: 'twin', name: 'Noah' })],
    events: [createSleep('12:00', null)],
  });
  await pressButton(/Mila 20 weeks/);
  await pressControl('radio', /Noah/);
  await pressButton(/^Start sleep/);

  await pressButton(/Noah 20 weeks/);

  expect(screen.getAllByRole('radio', { name: /Sleeping for/ })).toHaveLength(2);
});
