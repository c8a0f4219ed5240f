import { act, screen } from '@testing-library/react-native';

import { createDiaper, createFeeding } from '../../../tests/support/careEvents';
import { createFakeServices } from '../../../tests/support/fakes/fakeServices';
import { createBaby, createSleep, MEMBER, parseTime } from '../../../tests/support/fixtures';
import {
  advanceTo,
  pickValue,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../../../tests/support/renderApp';
import { AppError } from '../../domain/errors';

const EMPTY_MESSAGE = 'Nothing logged yet — start with the big button on Today.';

async function openHistory(scenario) {
  const services = await renderApp(scenario);
  await pressControl('tab', 'History');
  return services;
}

describe('entries', () => {
  it('lists a morning diaper under Today on an evening in Los Angeles', async () => {
    await openHistory({
      now: '18:00-08:00',
      babies: [createBaby({ timeZone: 'America/Los_Angeles' })],
      events: [createDiaper('09:00-08:00')],
    });

    expect(screen.getByRole('heading', { name: 'Today' })).toBeVisible();
  });

  it('lists a night across midnight as one entry', async () => {
    await openHistory({ events: [createSleep('yesterday 20:00', '06:00')] });

    expect(screen.getByRole('button', { name: /Night sleep/ })).toHaveTextContent(
      '20:0006:00Night sleep10 h',
    );
  });

  it.each([
    ['2026-10-24T19:00+02:00', '2026-10-25T07:00+01:00', '13 h'],
    ['2027-03-27T19:00+01:00', '2027-03-28T07:00+02:00', '11 h'],
  ])('shows the Berlin night from %s to %s as %s', async (start, end, expectedDuration) => {
    await openHistory({
      now: end,
      babies: [createBaby({ timeZone: 'Europe/Berlin' })],
      events: [createSleep(start, end)],
    });

    expect(screen.getByText(expectedDuration)).toBeVisible();
  });

  it.each([
    ['00:05', false, '12:05 AM'],
    ['12:05', false, '12:05 PM'],
    ['yesterday 19:30', true, '19:30'],
  ])('in US English, shows %s with uses24HourClock %s as %s', async (time, uses24HourClock, expectedText) => {
    await openHistory({ locale: { languageTags: ['en-US'], uses24HourClock }, events: [createDiaper(time)] });

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it.each([
    [MEMBER.id, 'Wet · by Sam'],
    ['departed', 'Wet · Former caregiver'],
  ])('describes a diaper logged by %s as "%s"', async (loggedBy, expectedText) => {
    await openHistory({ events: [createDiaper('09:00', { loggedBy })] });

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('marks an entry that the server refused', async () => {
    const { events } = await openHistory({ events: [createDiaper('09:00')] });
    jest.spyOn(events, 'writeRevision').mockRejectedValue(new AppError('invalidInput', 'invalid-argument'));

    await pressButton(/^09:00/);
    await pressButton('Save');

    expect(await screen.findByText('Not sent · Wet')).toBeVisible();
  });

  it('merges naps that two caregivers logged', async () => {
    const events = [createSleep('10:00', '11:00'), createSleep('10:45', '11:30', { loggedBy: MEMBER.id })];
    const { server } = await openHistory({ events });

    await pressButton('Merge into one');

    expect(server.revisions.slice(2)).toMatchObject([
      { id: events[0].id, start: parseTime('10:00'), end: parseTime('11:30'), deleted: false },
      { id: events[1].id, deleted: true },
    ]);
  });
});

describe('days and filters', () => {
  const events = [
    createSleep('09:00', '11:00'),
    createFeeding('11:10', { amountMl: 120 }),
    createDiaper('11:20'),
  ];

  it('summarizes a day', async () => {
    await openHistory({ events });

    expect(screen.getByText('1 nap, 2 h · 1 feeding · 1 diaper')).toBeVisible();
  });

  it('keeps the total current during a sleep', async () => {
    const services = await openHistory({ now: '13:05', events: [...events, createSleep('13:00', null)] });

    await advanceTo(services, '13:40');

    expect(screen.getByText('Slept 2 h 40 m')).toBeVisible();
  });

  it('lists only the filtered type', async () => {
    await openHistory({ events });

    await pressControl('radio', 'Feeding');

    expect(screen.getByRole('button', { name: /^\d\d:\d\d/ })).toHaveTextContent('11:10Bottle120 ml');
  });

  it('adds an entry of the filtered type', async () => {
    await openHistory({ events });
    await pressControl('radio', 'Feeding');

    await pressButton('Add an entry');
    await pressButton('Save');

    expect(screen.getByText('2 feedings · 240 ml')).toBeVisible();
  });
});

describe('older days', () => {
  const oldFeeding = createFeeding('2026-10-01T09:00', { amountMl: 90 });

  it('shows an edit', async () => {
    await openHistory({ events: [oldFeeding] });
    await pressButton(/90 ml/);

    await typeText('Amount in ml', '100');
    await pressButton('Save');

    expect(screen.getByText('100 ml')).toBeVisible();
  });

  it('checks an edited sleep against its neighbours', async () => {
    await openHistory({
      events: [
        createSleep('2026-10-01T09:00', '2026-10-01T10:00'),
        createSleep('2026-10-01T11:00', '2026-10-01T12:00'),
      ],
    });
    await pressButton(/^09:00/);

    await pickValue('End time', '11:15');
    await pressButton('Save');

    expect(screen.getByText(/already logged for 11:00–12:00/)).toBeVisible();
  });

  it('shows an import on the next visit', async () => {
    const { server } = await openHistory();
    await screen.findByText(EMPTY_MESSAGE);
    await pressControl('tab', 'Today');

    server.revisions.push({ ...oldFeeding, source: 'import' });
    await pressControl('tab', 'History');

    expect(await screen.findByText('90 ml')).toBeVisible();
  });

  it('loads them on retry after a failure', async () => {
    const { events } = await renderApp({ events: [oldFeeding, createDiaper('09:00')] });
    jest.spyOn(events, 'fetchPage').mockRejectedValueOnce(new Error('internal'));
    await pressControl('tab', 'History');

    await pressButton('Try again');

    expect(await screen.findByText('90 ml')).toBeVisible();
  });

  it('loads them once the connection returns', async () => {
    const services = createFakeServices({ events: [oldFeeding, createDiaper('09:00')] });
    services.network.setIsOnline(false);
    await openHistory(services);
    await screen.findByText('Any earlier entries will appear when you’re back online.');

    await act(() => services.network.setIsOnline(true));

    expect(await screen.findByText('90 ml')).toBeVisible();
  });

  it('offers Premium in their place on the free tier', async () => {
    await openHistory({
      babies: [createBaby({ premiumExpiresAt: null })],
      events: [oldFeeding, createDiaper('09:00')],
    });

    expect(await screen.findByRole('button', { name: /Premium/ })).toBeVisible();
  });
});
