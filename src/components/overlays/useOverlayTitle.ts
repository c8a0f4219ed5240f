import { useEffect, useRef } from 'react';
import { AccessibilityInfo, type TextInstance } from 'react-native';

import { useServices } from '../../hooks/useServices';

/** Presents the title of a sheet or dialog to screen readers. Call `focusTitle` once the overlay is on screen. */
export function useOverlayTitle(title: string) {
  const { device } = useServices();
  const titleRef = useRef<TextInstance>(null);
  const isOpenRef = useRef(false);

  // A later title is only announced, so that the focus stays on the control that changed it.
  useEffect(() => {
    if (isOpenRef.current) AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  function focusTitle() {
    isOpenRef.current = true;
    if (titleRef.current) device.moveScreenReaderFocus(titleRef.current);
  }

  return { titleRef, focusTitle };
}
