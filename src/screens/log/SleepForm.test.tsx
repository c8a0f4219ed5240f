import { act, fireEvent, screen } from '@testing-library/react-native';

import { createBaby, createSleep, parseTime } from '../../../tests/support/fixtures';
import {
  advanceTo,
  pickValue,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../../../tests/support/renderApp';

async function enterSleep(start, end) {
  await pressButton('Add sleep');
  await pickValue('Start time', start);
  await pickValue('End time', end);
}

it('defaults to the time at which the sheet opens', async () => {
  const services = await renderApp({ now: '09:00' });
  await advanceTo(services, '11:30');

  await pressButton('Add sleep');

  expect(screen.getByRole('button', { name: 'Start time, 11:30' })).toBeVisible();
});

it('places an evening start on the previous day', async () => {
  const { server } = await renderApp({ now: '08:00' });

  await enterSleep('20:00', '06:00');
  await pressButton('Save');

  expect(server.revisions).toMatchObject([
    { start: parseTime('yesterday 20:00'), end: parseTime('06:00'), kind: 'night' },
  ]);
});

it('shows a time in the skipped hour as the time that exists', async () => {
  await renderApp({ now: '2027-03-28T06:00', babies: [createBaby({ timeZone: 'Europe/Berlin' })] });
  await pressButton('Add sleep');

  await pickValue('Start time', '02:30');

  expect(screen.getByRole('button', { name: 'Start time, 03:30' })).toBeVisible();
});

it('saves a sleep across the repeated hour', async () => {
  const babies = [createBaby({ timeZone: 'America/Chicago' })];
  const { server } = await renderApp({ now: '2026-11-01T08:00-06:00', babies });

  await enterSleep('01:40', '01:10');
  await pressButton('Save');

  expect(server.revisions).toMatchObject([
    { start: parseTime('2026-11-01T01:40-05:00'), end: parseTime('2026-11-01T01:10-06:00') },
  ]);
});

it('finds no overlap with a sleep that ended within the picked minute', async () => {
  await renderApp({ events: [createSleep('10:00', '10:30:40')] });

  await enterSleep('10:30', '11:00');
  await pressButton('Save');

  expect(screen.getByText('Sleep saved')).toBeOnTheScreen();
});

it.each([
  ['13:00', '14:00', 'nap'],
  ['18:00', '06:30', 'night'],
  ['18:10', '18:35', 'nap'],
])('saves %s–%s as %s', async (start, end, expectedKind) => {
  const { server } = await renderApp({ now: '15:00' });

  await enterSleep(start, end);
  await pressButton('Save');

  expect(server.revisions).toMatchObject([{ kind: expectedKind }]);
});

it('keeps a sleep running when its start changes', async () => {
  await renderApp({ now: '10:25', events: [createSleep('10:10', null)] });
  await pressButton(/Nap 1/);

  await pickValue('Start time', '10:00');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: /^Woke up/ })).toHaveTextContent(/Sleeping for 25 m/);
});

it.each([
  ['10:00', '09:30', 'The end must be after the start'],
  ['12:00', '12:54', 'This time is in the future'],
])('refuses %s–%s with "%s"', async (start, end, expectedMessage) => {
  await renderApp({ now: '12:48' });

  await enterSleep(start, end);
  await pressButton('Save');

  expect(screen.getByRole('alert', { name: expectedMessage })).toBeVisible();
});

it('refuses a note of 201 characters', async () => {
  await renderApp();
  await pressButton('Add sleep');

  await typeText('Add a note', 'z'.repeat(201));
  await pressButton('Save');

  expect(screen.getByRole('alert', { name: 'Use at most 200 characters' })).toBeVisible();
});

it('keeps an overridden kind when the note is edited later', async () => {
  const { server } = await renderApp({ now: '17:30' });
  await enterSleep('16:00', '17:00');
  await pressControl('radio', 'Night sleep');
  await pressButton('Save');

  await pressButton(/Night sleep/);
  await typeText('Add a note', 'Early night');
  await pressButton('Save');

  expect(server.revisions.at(-1)).toMatchObject({ kind: 'night', note: 'Early night' });
});

it('keeps an end that another caregiver logs while the note is being edited', async () => {
  const running = createSleep('12:00', null);
  const { server, events } = await renderApp({ events: [running] });
  await pressButton(/^12:00/);
  await typeText('Add a note', 'In the car');
  await act(() =>
    events.writeRevision({
      ...running,
      end: parseTime('12:45'),
      updatedAt: parseTime('12:45'),
      updatedBy: 'member',
    }),
  );

  await pressButton('Save');

  expect(server.revisions.at(-1)).toMatchObject({ end: parseTime('12:45'), note: 'In the car' });
});

it('ends a forgotten timer on the day that it started', async () => {
  const { server } = await renderApp({ now: '00:30', events: [createSleep('yesterday 14:00', null)] });
  await pressButton('Set the end');

  await pickValue('End time', '15:10');
  await pressButton('Save');

  expect(server.revisions.at(-1).end).toBe(parseTime('yesterday 15:10'));
});

it('deletes a sleep after a confirmation', async () => {
  const { server } = await renderApp({ events: [createSleep('10:00', '11:00', { note: 'Private' })] });
  await pressButton(/Nap 1/);

  await pressButton('Delete entry');
  await pressButton('Delete');

  expect(server.revisions.at(-1)).toMatchObject({ deleted: true, note: null });
});

it('asks before discarding a changed form', async () => {
  await renderApp();
  await pressButton('Add sleep');
  await typeText('Add a note', 'Unsaved');

  await fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(screen.getByText('Discard your changes?')).toBeVisible();
});

describe('overlap', () => {
  async function saveOverlappingNap() {
    const services = await renderApp({ events: [createSleep('10:00', '11:00', { note: 'Cot' })] });
    await enterSleep('10:45', '11:30');
    await typeText('Add a note', 'Stroller');
    await pressButton('Save');
    return services;
  }

  it('names the existing sleep', async () => {
    await saveOverlappingNap();

    expect(screen.getByText(/already logged for 10:00–11:00/)).toBeVisible();
  });

  it('merges into one sleep with both notes', async () => {
    const { server } = await saveOverlappingNap();

    await pressButton('Merge');

    expect(server.revisions.at(-1)).toMatchObject({
      id: server.revisions[0].id,
      start: parseTime('10:00'),
      end: parseTime('11:30'),
      note: 'Cot\nStroller',
    });
  });

  it('writes nothing on cancel', async () => {
    const { server } = await saveOverlappingNap();

    await pressButton('Cancel');

    expect(server.revisions).toHaveLength(1);
  });
});

describe('night waking', () => {
  async function addWaking(start, end) {
    const services = await renderApp({ now: '08:00', events: [createSleep('yesterday 19:00', '06:30')] });
    await pressButton(/^06:30/);
    await pressButton('Add a night waking');
    await pickValue('Awake time', start);
    await pickValue('Asleep again time', end);
    await pressButton('Save');
    return services;
  }

  it('is taken out of the night', async () => {
    await addWaking('02:00', '02:10');

    expect(screen.getByText(/^Night 11 h 20 m/)).toBeVisible();
  });

  it('is removed by undo', async () => {
    await addWaking('02:00', '02:10');

    await pressButton('Undo');

    expect(screen.getByText(/^Night 11 h 30 m/)).toBeVisible();
  });

  it('must end within the night', async () => {
    await addWaking('06:00', '06:45');

    expect(screen.getByRole('alert', { name: 'Choose a time within 19:00–06:30' })).toBeVisible();
  });
});
