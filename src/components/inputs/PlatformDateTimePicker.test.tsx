import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createBaby } from '../../../tests/support/fixtures';
import { advanceTo, pressButton, renderApp } from '../../../tests/support/renderApp';
import { platformInputs } from './platformInputs';

const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
jest.spyOn(DateTimePickerAndroid, 'dismiss').mockResolvedValue(true);
beforeEach(() => openDialog.mockClear());

/** Answers Android's dialog, or turns the inline picker of iOS. */
function pickNativeValue(isoTime) {
  const date = new Date(isoTime);
  if (Platform.OS === 'android') return act(() => openDialog.mock.lastCall[0].onValueChange({}, date));
  return fireEvent(screen.getByLabelText('Start'), 'valueChange', {}, date);
}

async function openSleepForm() {
  const services = await renderApp(
    { now: '20:00', babies: [createBaby({ timeZone: 'America/Los_Angeles' })] },
    platformInputs,
  );
  await pressButton('Add sleep');
  return services;
}

it('reads a picked time as a clock time in the baby’s zone', async () => {
  await openSleepForm();
  await pressButton('Start time, 12:00');

  await pickNativeValue('2000-01-01T09:15:00Z');

  expect(screen.getByRole('button', { name: 'Start time, 09:15' })).toBeVisible();
});

it('picks the date separately from the time', async () => {
  await openSleepForm();
  await pressButton('Start date, Today');

  await pickNativeValue('2027-01-08T00:00:00Z');

  expect(screen.getAllByRole('button', { name: /Start date, Yesterday|Start time, 12:00/ })).toHaveLength(2);
});

it('opens no further dialog when the clock ticks', async () => {
  const services = await openSleepForm();
  await pressButton('Start time, 12:00');
  openDialog.mockClear();

  await advanceTo(services, '20:01');

  expect(openDialog).not.toHaveBeenCalled();
});
