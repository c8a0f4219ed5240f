import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createBaby } from '../../../tests/support/fixtures';
import { advanceTo, pressButton, renderApp } from '../../../tests/support/renderApp';
import { platformInputs } from './platformInputs';

const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
jest.spyOn(DateTimePickerAndroid, 'dismiss').mockResolvedValue(true);
beforeEach(() => openDialog.mockClear());

/** Returns the options of Android's dialog, or the props of the inline picker of iOS. */
function getPickerProps() {
  return Platform.OS === 'android' ? openDialog.mock.lastCall[0] : screen.getByLabelText('Start').props;
}

const pickNativeValue = (isoTime) => act(() => getPickerProps().onValueChange({}, new Date(isoTime)));

async function openSleepForm() {
  const services = await renderApp(
    {
      now: '20:00',
      locale: { timeZone: 'Asia/Tokyo' },
      babies: [createBaby({ timeZone: 'America/Los_Angeles' })],
    },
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

  await pickNativeValue('2027-01-08T00:00:00+09:00');

  expect(screen.getAllByRole('button', { name: /Start date, Yesterday|Start time, 12:00/ })).toHaveLength(2);
});

it('ends the calendar with today in the phone’s zone', async () => {
  await openSleepForm();

  await pressButton('Start date, Today');

  expect(getPickerProps().maximumDate).toEqual(new Date('2027-01-09T23:59:00+09:00'));
});

it('dates a time that is picked after hours in the background', async () => {
  const services = await openSleepForm();
  await pressButton('Start time, 12:00');
  await advanceTo(services, '23:00');

  await pickNativeValue('2000-01-01T14:30:00Z');

  expect(screen.getByRole('button', { name: 'Start date, Today' })).toBeVisible();
});

it('opens no further dialog when the clock ticks', async () => {
  const services = await openSleepForm();
  await pressButton('Start time, 12:00');
  openDialog.mockClear();

  await advanceTo(services, '20:01');

  expect(openDialog).not.toHaveBeenCalled();
});
