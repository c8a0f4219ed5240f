import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, renderApp, typeText } from '../../../tests/support/renderApp';

const TITLE = 'Discard your changes?';

async function openDialog() {
  const services = await renderApp();
  await pressButton('Diaper');
  await typeText('Add a note', 'Unsaved');
  await pressButton('Close');
  return services;
}

it('moves the screen reader’s focus to its title once it is shown', async () => {
  const { device } = await openDialog();

  await fireEvent(screen.getByText(TITLE), 'show');

  expect(device.focusedElements.at(-1).props.children).toBe(TITLE);
});

it.each([
  ['the escape gesture', 'accessibilityEscape'],
  ['the hardware back button', 'requestClose'],
])('cancels on %s', async (_description, eventName) => {
  await openDialog();

  await fireEvent(screen.getByText(TITLE), eventName);

  expect(screen.queryByText(TITLE)).toBeNull();
  expect(screen.getByLabelText('Add a note')).toHaveDisplayValue('Unsaved');
});
