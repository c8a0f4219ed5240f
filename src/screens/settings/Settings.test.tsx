import { act, screen } from '@testing-library/react-native';

import { createFeeding } from '../../../tests/support/careEvents';
import { createBaby, MEMBER, OWNER } from '../../../tests/support/fixtures';
import { pickValue, pressButton, pressControl, renderApp, typeText } from '../../../tests/support/renderApp';
import { openSettings } from '../../../tests/support/settings';

async function choosePreference(rowName, optionName, scenario = {}) {
  await renderApp(scenario);
  await openSettings();
  await pressButton(rowName);
  await pressControl('radio', optionName);
}

async function openBabySettings(scenario = {}) {
  const services = await renderApp(scenario);
  await openSettings();
  await pressButton(/Profile and schedule/);
  return services;
}

describe('preferences', () => {
  it('apply a language at once', async () => {
    await choosePreference(/^Language/, 'Français');

    expect(screen.getByRole('heading', { name: 'Réglages' })).toBeVisible();
  });

  it('apply the dark theme', async () => {
    await choosePreference(/^Theme/, 'Dark');

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#ECEAF7' });
  });

  it('override the phone’s clock format', async () => {
    await choosePreference(/^Time format/, '12-hour');

    await pressButton(/Profile and schedule/);

    expect(screen.getByText('8:30 PM')).toBeVisible();
  });

  it('override the phone’s volume unit', async () => {
    await choosePreference(/^Bottle amounts/, 'Ounces (oz)', {
      events: [createFeeding('12:00', { amountMl: 118 })],
    });

    await pressButton('Back');
    await pressControl('tab', 'Today');

    expect(screen.getAllByText(/4\soz/)[0]).toBeVisible();
  });
});

it('saves a trimmed display name', async () => {
  const { server } = await renderApp();
  await openSettings();

  await pressButton(/^Your name/);
  await typeText('Your name', ' Alexandra ');
  await pressButton('Save');

  expect(server.profiles.get(OWNER.id)?.displayName).toBe('Alexandra');
});

describe('the baby’s settings', () => {
  it('save the profile and the bed window', async () => {
    const { server } = await openBabySettings();

    await typeText('Baby’s name', 'Mia');
    await pickValue('Latest bedtime', '21:00');
    await pressButton('Save');

    expect(server.babies.get('baby')).toMatchObject({ name: 'Mia', bedWindowEnd: '21:00' });
  });

  it('save for a child who is now over 3', async () => {
    const { server } = await openBabySettings({ babies: [createBaby({ ageWeeks: 170 })] });

    await pickValue('Usual wake-up time', '06:30');
    await pressButton('Save');

    expect(server.babies.get('baby')?.wakeTime).toBe('06:30');
  });

  it('close without a question after a save', async () => {
    await openBabySettings();
    await typeText('Baby’s name', 'Mia ');
    await pressButton('Save');

    await pressButton('Back');

    expect(screen.getByRole('button', { name: /Mia.*Profile and schedule/ })).toBeVisible();
  });

  it('ask before discarding a change', async () => {
    await openBabySettings();
    await typeText('Baby’s name', 'Mia');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });

  it('warn when the bed window leaves no room for a nap', async () => {
    await openBabySettings();

    await pickValue('Latest bedtime', '19:00');

    expect(screen.getByText('1 nap won’t fit in this day')).toBeVisible();
  });

  it('refuse a latest bedtime before the earliest until either is corrected', async () => {
    await openBabySettings();
    await pickValue('Earliest bedtime', '21:00');
    await pressButton('Save');
    expect(screen.getByText(/^The latest bedtime must be/)).toBeVisible();

    await pickValue('Earliest bedtime', '20:00');

    expect(screen.queryByText(/^The latest bedtime must be/)).toBeNull();
  });

  it('keep the input when saving fails', async () => {
    const { network } = await openBabySettings();
    await typeText('Baby’s name', 'Mia');
    await act(() => network.setIsOnline(false));

    await pressButton('Save');

    expect(screen.getByRole('alert', { name: 'No connection' })).toBeVisible();
    expect(screen.getByDisplayValue('Mia')).toBeVisible();
  });

  it('switch to the phone’s time zone without losing an unsaved change', async () => {
    const { server } = await openBabySettings({ locale: { timeZone: 'Europe/Berlin' } });
    await typeText('Baby’s name', 'Mia');

    await pressButton('Switch to Berlin time');
    await pressButton('Save');

    expect(server.babies.get('baby')).toMatchObject({ name: 'Mia', timeZone: 'Europe/Berlin' });
  });

  it('are read-only for a member', async () => {
    await openBabySettings({ user: MEMBER, locale: { timeZone: 'Europe/Berlin' } });

    expect(screen.getByText('20:30')).toBeVisible();
    expect(screen.queryByRole('button', { name: /Birth date|bedtime|Switch to/ })).toBeNull();
  });
});

it('says in About that the app is not medical advice', async () => {
  await renderApp();
  await openSettings();

  await pressButton(/^About/);

  expect(screen.getByText('Not medical advice')).toBeVisible();
});
