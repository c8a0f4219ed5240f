import { ScrollView, TextInput } from 'react-native';

import { showKeyboard } from '../../tests/support/keyboard';
import { pressButton, renderApp } from '../../tests/support/renderApp';

/** Jest has no layout. This gives each scroll view the range 100 to 500, and the focused input `inputRect`. */
function mockLayout(inputRect) {
  const scrollView = {
    scrollTop: 20,
    contains: () => true,
    getBoundingClientRect: () => ({ top: 100, bottom: 500 }),
    scrollTo: jest.fn(),
  };
  ScrollView.prototype.getScrollResponder.mockReturnValue({ getNativeScrollRef: () => scrollView });
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue({ getBoundingClientRect: () => inputRect });
  return scrollView;
}

it.each([
  ['scrolls a covered input and the next button into view', { top: 550, bottom: 600 }, [[{ y: 216 }]]],
  ['keeps the top of a tall input in view', { top: 200, bottom: 600 }, [[{ y: 120 }]]],
  ['does not scroll for a visible input', { top: 200, bottom: 250 }, []],
])('%s', async (_description, inputRect, expectedCalls) => {
  await renderApp({ user: null });
  const { scrollTo } = mockLayout(inputRect);

  await showKeyboard();

  expect(scrollTo.mock.calls).toEqual(expectedCalls);
});

it('scrolls a sheet, and not the screen behind it', async () => {
  await renderApp();
  await pressButton('Feeding');
  const scrollView = mockLayout({ top: 550, bottom: 600 });
  // The screen subscribed first.
  scrollView.contains = jest.fn().mockReturnValueOnce(false).mockReturnValueOnce(true);

  await showKeyboard();

  expect(scrollView.scrollTo).toHaveBeenCalledTimes(1);
});
