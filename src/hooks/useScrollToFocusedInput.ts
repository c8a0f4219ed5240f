import { useCallback, useEffect, useRef } from 'react';
import { Keyboard, TextInput, type ScrollViewImperativeMethods } from 'react-native';

/** Room below the input for its error message and the next button. */
const BOTTOM_MARGIN = 96;

/**
 * Keeps the focused input visible when the keyboard shrinks its scroll view, which iOS does not do for a
 * multiline input. Pass `scrollToFocusedInput` as the scroll view's `onLayout`.
 */
export function useScrollToFocusedInput<
  ScrollView extends Pick<ScrollViewImperativeMethods, 'getScrollResponder'>,
>() {
  const scrollViewRef = useRef<ScrollView>(null);

  const scrollToFocusedInput = useCallback(() => {
    const input = Keyboard.isVisible() && TextInput.State.currentlyFocusedInput();
    if (!input) return;
    const scrollView = scrollViewRef.current?.getScrollResponder().getNativeScrollRef();
    if (!scrollView?.contains(input)) return;

    const inputRect = input.getBoundingClientRect();
    const viewportRect = scrollView.getBoundingClientRect();
    const overflow = inputRect.bottom + BOTTOM_MARGIN - viewportRect.bottom;
    const distance = Math.min(overflow, inputRect.top - viewportRect.top);
    if (distance > 0) scrollView.scrollTo({ y: scrollView.scrollTop + distance });
  }, []);

  // The scroll view reaches its final size before this event on iOS, and after it on Android.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToFocusedInput);
    return () => subscription.remove();
  }, [scrollToFocusedInput]);

  return { scrollViewRef, scrollToFocusedInput };
}
