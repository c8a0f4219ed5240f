import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { contentColumn, spacing } from '../../theme/tokens';

interface ScreenFooterProps {
  bottomInset: number;
  onHeightChange: (height: number) => void;
}

export function ScreenFooter({
  bottomInset,
  onHeightChange,
  children,
}: PropsWithChildren<ScreenFooterProps>) {
  const { colors } = useTheme();
  return (
    <View
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
      style={[styles.footer, { paddingBottom: spacing.md + bottomInset }]}
    >
      <LinearGradient colors={[applyOpacity(colors.background, 0), colors.background]} style={styles.fade} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { ...contentColumn, gap: spacing.sm, paddingTop: spacing.sm },
  fade: {
    position: 'absolute',
    top: -spacing.xl,
    left: 0,
    right: 0,
    height: spacing.xl,
    pointerEvents: 'none',
  },
});
