import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton, pressControl, renderApp } from '../../../tests/support/renderApp';

const getToast = () => screen.getByRole('status').parent;

const setFooterHeight = (buttonName, height) =>
  fireEvent(screen.getByRole('button', { name: buttonName }).parent, 'layout', {
    nativeEvent: { layout: { height } },
  });

async function showToast() {
  const services = await renderApp();
  await pressButton('Diaper');
  await pressButton('Save');
  return services;
}

async function openExport() {
  await pressControl('tab', 'More');
  await pressButton(/^Export/);
}

it('is announced to screen readers', async () => {
  const { device } = await showToast();

  expect(device.announcements).toEqual(['Diaper saved']);
});

it('disappears after six seconds', async () => {
  await showToast();

  await act(() => jest.advanceTimersByTime(6000));

  expect(screen.queryByRole('status')).toBeNull();
});

it('clears the action bar and the tab bar', async () => {
  await showToast();

  await setFooterHeight('Diaper', 84);

  expect(getToast()).toHaveStyle({ bottom: 150 });
});

it('clears the footer of a pushed screen', async () => {
  await showToast();
  await openExport();

  await setFooterHeight(/^Export/, 200);

  expect(getToast()).toHaveStyle({ bottom: 208 });
});

it('returns above the tab bar when a pushed screen closes', async () => {
  await showToast();
  await openExport();

  await pressButton('Back');

  expect(getToast()).toHaveStyle({ bottom: 146 });
});
