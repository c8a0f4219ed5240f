import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { pressButton, renderApp, typeText } from '../../../tests/support/renderApp';

it('hides the screen behind it from screen readers', async () => {
  await renderApp();

  await pressButton('Add sleep');

  expect(screen.queryByRole('button', { name: /^Start sleep/ })).toBeNull();
});

it('announces its title to screen readers', async () => {
  await renderApp();

  await pressButton('Diaper');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Log a diaper');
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
