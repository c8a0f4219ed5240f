import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../../theme/tokens';
import { useSetToastInset } from '../overlays/ToastProvider';

/** The height above the tab bar in which a tab may float a button. */
const FLOATING_BUTTON_INSET = sizes.actionBar + spacing.lg;

interface ToastInsetProps {
  footerHeight: number;
  isAboveTabBar: boolean;
}

/** While its route has the focus, keeps toasts above its footer, the tab bar and the system bar. */
export function ToastInset({ footerHeight, isAboveTabBar }: ToastInsetProps) {
  const setToastInset = useSetToastInset();
  const { bottom } = useSafeAreaInsets();
  const toastInset = isAboveTabBar
    ? bottom + sizes.tabBar + Math.max(footerHeight, FLOATING_BUTTON_INSET)
    : Math.max(footerHeight, bottom + spacing.sm);
  useFocusEffect(useCallback(() => setToastInset(toastInset), [setToastInset, toastInset]));
  return null;
}
