import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { advanceTo, pressButton, pressControl, renderApp, typeText } from '../../../tests/support/renderApp';

it('hides the screen behind it from screen readers', async () => {
  await renderApp();

  await pressButton('Add sleep');

  expect(screen.queryByRole('button', { name: /^Start sleep/ })).toBeNull();
});

it('moves the screen reader’s focus to its title', async () => {
  const { device } = await renderApp();

  await pressButton('Diaper');

  expect(device.focusedElements.map(({ props }) => props.children)).toEqual(['Log a diaper']);
});

it('announces a changed title without moving the focus again', async () => {
  const { device } = await renderApp();
  await pressButton('Feeding');

  await pressControl('radio', 'Diaper');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Log a diaper');
  expect(device.focusedElements).toHaveLength(1);
});

it('closes on the escape gesture', async () => {
  await renderApp();
  await pressButton('Diaper');

  await fireEvent(screen.getByRole('heading', { name: 'Log a diaper' }), 'accessibilityEscape');

  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

it('keeps its input while the app is in the background', async () => {
  const services = await renderApp();
  await pressButton('Diaper');
  await typeText('Add a note', 'Unsaved');

  await act(() => services.device.setIsForeground(false));
  await advanceTo(services, 'tomorrow 08:00');

  expect(screen.getByLabelText('Add a note')).toHaveDisplayValue('Unsaved');
});

it('closes on the hardware back button', async () => {
  const { device } = await renderApp();
  await pressButton('Add sleep');

  await act(() => device.pressBackButton());

  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

it('asks before the hardware back button discards input', async () => {
  const { device } = await renderApp();
  await pressButton('Add sleep');
  await typeText('Add a note', 'Unsaved');

  await act(() => device.pressBackButton());

  expect(screen.getByText('Discard your changes?')).toBeVisible();
});
