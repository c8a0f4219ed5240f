import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { pressButton, renderApp, typeText } from '../../../tests/support/renderApp';

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
const pressHardwareBack = () => act(() => addBackListener.mock.lastCall[1]());

it('hides the screen behind it from screen readers', async () => {
  await renderApp();

  await pressButton('Add sleep');

  expect(screen.queryByRole('button', { name: /^Start sleep/ })).toBeNull();
});

it('closes on the hardware back button', async () => {
  await renderApp();
  await pressButton('Add sleep');

  await pressHardwareBack();

  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

it('asks before the hardware back button discards input', async () => {
  await renderApp();
  await pressButton('Add sleep');
  await typeText('Add a note', 'Unsaved');

  await pressHardwareBack();

  expect(screen.getByText('Discard your changes?')).toBeVisible();
});
