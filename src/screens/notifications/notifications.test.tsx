import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../../tests/support/fakes/fakeServices';
import { createBaby, createSleep, parseTime } from '../../../tests/support/fixtures';
import { advanceTo, pressButton, pressControl, renderApp } from '../../../tests/support/renderApp';

const QUESTION = 'Want a reminder before each nap?';

function createServices(system = {}) {
  const services = createFakeServices({
    now: '08:00',
    babies: [createBaby(), createBaby({ id: 'twin', name: 'Noah' })],
    events: [createSleep('yesterday 19:50', '07:00')],
  });
  Object.assign(services.notifications.system, system);
  return services;
}

async function openSettings(system) {
  const services = await renderApp(createServices(system));
  await pressControl('tab', 'More');
  await pressButton(/^Settings/);
  return services;
}

// Testing Library's role query recognizes only the iOS switch.
const turnOffSwitch = async (name) => fireEvent(await screen.findByLabelText(name), 'valueChange', false);

describe('Today', () => {
  it('schedules reminders once the user allows them', async () => {
    const { notifications } = await renderApp(createServices({ status: 'undetermined' }));

    await pressButton('Allow notifications');

    await waitFor(() => expect(notifications.system.scheduled[0].title).toBe('Mila · Nap at 08:40'));
  });

  it.each(['Not now', 'Allow notifications'])('stops asking after "%s" without a grant', async (answer) => {
    await renderApp(createServices({ status: 'undetermined', promptAnswer: 'undetermined' }));

    await pressButton(answer);

    await waitFor(() => expect(screen.queryByText(QUESTION)).not.toBeOnTheScreen());
  });
});

describe('Settings', () => {
  it('links to the system settings when notifications are denied', async () => {
    const { device } = await openSettings({ status: 'denied' });

    await pressButton('Open phone settings');

    expect(device.settingsOpenCount).toBe(1);
  });

  it('removes the banner when the user returns with notifications allowed', async () => {
    const services = await openSettings({ status: 'denied' });
    const banner = await screen.findByText('Notifications are turned off');

    services.notifications.system.status = 'granted';
    await advanceTo(services, '08:01');

    await waitFor(() => expect(banner).not.toBeOnTheScreen());
  });

  it('removes the banner once exact alarms are allowed', async () => {
    await openSettings({ canScheduleExactAlarms: false });
    const banner = await screen.findByText('Reminders may come late');

    await pressButton('Open the setting');

    await waitFor(() => expect(banner).not.toBeOnTheScreen());
  });

  it('moves the reminders with the lead', async () => {
    const { notifications } = await openSettings();

    await pressButton('More minutes before');

    await waitFor(() => expect(notifications.system.scheduled[0].fireAt).toBe(parseTime('08:20')));
  });

  it.each([
    ['Fewer minutes before', '5 minutes before'],
    ['More minutes before', '30 minutes before'],
  ])('stops "%s" at %s', async (button, expected) => {
    await openSettings();

    for (let pressCount = 0; pressCount < 4; pressCount++) await pressButton(button);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it.each([
    ['Sleep reminders', { remindersEnabled: false, pushEnabled: true }],
    ['Caregiver updates', { remindersEnabled: true, pushEnabled: false }],
  ])('saves the "%s" switch to the profile', async (name, expected) => {
    const { server } = await openSettings();

    await turnOffSwitch(name);

    await waitFor(() => expect(server.profiles.get('owner')).toMatchObject(expected));
  });
});

describe('a tapped notification', () => {
  it('opens that baby’s Today from another screen', async () => {
    const { notifications } = await openSettings();

    await act(() => notifications.tapNotification('twin'));

    expect(await screen.findByText('When did Noah last wake?')).toBeOnTheScreen();
  });

  it('opens that baby’s Today on a cold start', async () => {
    const services = createServices();
    services.notifications.tapNotification('twin');

    await renderApp(services);

    expect(await screen.findByText('When did Noah last wake?')).toBeOnTheScreen();
  });

  it('leaves an open log sheet open', async () => {
    const { notifications } = await renderApp(createServices());
    await pressButton('Add sleep');

    await act(() => notifications.tapNotification('twin'));

    expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
  });

  it('keeps the current baby when its baby has been removed', async () => {
    const { notifications } = await openSettings();
    await act(() => notifications.tapNotification('twin'));

    await act(() => notifications.tapNotification('removed'));

    expect(await screen.findByText('When did Noah last wake?')).toBeOnTheScreen();
  });
});
