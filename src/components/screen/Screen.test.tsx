import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { showKeyboard } from '../../../tests/support/keyboard';
import { pressButton, pressControl, renderApp } from '../../../tests/support/renderApp';

useSafeAreaInsets.mockReturnValue({ top: 59, bottom: 34, left: 0, right: 0 });

function sumAncestorStyle({ parent }, property) {
  if (!parent) return 0;
  return (StyleSheet.flatten(parent.props.style)?.[property] ?? 0) + sumAncestorStyle(parent, property);
}

const getPaddingAbove = (name) => sumAncestorStyle(screen.getByRole('button', { name }), 'paddingTop');
const getPaddingBelow = (name) => sumAncestorStyle(screen.getByRole('button', { name }), 'paddingBottom');

async function openExport() {
  await renderApp();
  await pressControl('tab', 'More');
  await pressButton(/^Export/);
}

it('keeps the header below the status bar', async () => {
  await openExport();

  expect(getPaddingAbove('Back')).toBe(59);
});

it('keeps the footer above the home indicator', async () => {
  await openExport();

  expect(getPaddingBelow(/^Export/)).toBe(46);
});

it('ends scrolling content above the home indicator', async () => {
  await renderApp({ user: null });

  expect(getPaddingBelow('Forgot your password?')).toBe(58);
});

it('leaves the home indicator’s inset to the tab bar', async () => {
  await renderApp();

  expect(getPaddingBelow('Diaper')).toBe(12);
});

it('ends a sheet above the home indicator', async () => {
  await renderApp();

  await pressButton('Diaper');

  expect(getPaddingBelow('Save')).toBe(50);
});

it('shrinks by the height of the keyboard', async () => {
  await renderApp({ user: null });
  const [scrollView] = screen.container.queryAll(({ type }) => type === 'RCTScrollView');
  await fireEvent(scrollView.parent, 'layout', {
    nativeEvent: { layout: { y: 0, height: 800 } },
    persist() {},
  });

  await showKeyboard(500);

  expect(scrollView.parent).toHaveStyle({ paddingBottom: 300 });
});
