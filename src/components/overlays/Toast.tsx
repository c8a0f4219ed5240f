import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useTheme } from '../../theme/theme';
import { MOTION_DURATION_MS, radii, sizes, spacing } from '../../theme/tokens';
import type { Action } from '../Button';
import { ItemText } from '../ItemText';
import { Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export interface ToastOptions {
  message: string;
  detail?: string;
  action?: Action;
}

interface ToastProps extends ToastOptions {
  /** The height at the bottom of the window that the toast must not cover. */
  bottomInset: number;
  onHide: () => void;
}

export function Toast({ message, detail, action, bottomInset, onHide }: ToastProps) {
  const { colors, shadows } = useTheme();
  const bottom = bottomInset + spacing.sm;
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
