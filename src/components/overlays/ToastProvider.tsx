import { useEffect, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SECOND_MS } from '../../domain/time/duration';
import { createRequiredContext } from '../../hooks/createRequiredContext';
import { useTheme } from '../../theme/theme';
import { MOTION_DURATION_MS, radii, sizes, spacing } from '../../theme/tokens';
import type { Action } from '../Button';
import { ItemText } from '../ItemText';
import { Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const TOAST_DURATION_MS = 6 * SECOND_MS;

interface ToastOptions {
  message: string;
  detail?: string;
  action?: Action;
}

/** Shows a toast in place of the current one; null hides it. */
type ShowToast = (toast: ToastOptions | null) => void;

const [ToastContext, useToast] = createRequiredContext<ShowToast>('ToastContext');
export { useToast };

function Toast({ message, detail, action, onHide }: ToastOptions & { onHide: () => void }) {
  const { colors, shadows } = useTheme();
  const bottom = useSafeAreaInsets().bottom + sizes.tabBar + sizes.actionBar + spacing.xl;
  return (
    <Animated.View
      entering={FadeIn.duration(MOTION_DURATION_MS)}
      style={[styles.toast, { bottom, backgroundColor: colors.toast, boxShadow: shadows.floating }]}
    >
      <Row accessible role="status" isFlexible>
        <ItemText title={message} subtitle={detail} titleColor="onSky" subtitleColor="onSkySecondary" />
      </Row>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            onHide();
            action.onPress();
          }}
        >
          <Text variant="bodyStrong" color="accent">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<ToastOptions | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility([toast.message, toast.detail].filter(Boolean).join('. '));
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <Toast {...toast} onHide={() => setToast(null)} />}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
