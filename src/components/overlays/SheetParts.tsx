import type { BottomSheetBackdropProps, BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useTheme } from '../../theme/theme';
import { radii, spacing } from '../../theme/tokens';

// The library's default parts announce themselves in English, so these decorative ones replace them.

export function SheetBackdrop({
  animatedIndex,
  style,
  onPress,
}: BottomSheetBackdropProps & { onPress: () => void }) {
  const { colors } = useTheme();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: Math.min(1, animatedIndex.get() + 1) }));
  return (
    <Animated.View aria-hidden style={[style, { backgroundColor: colors.backdrop }, fadeStyle]}>
      <Pressable accessible={false} tabIndex={-1} onPress={onPress} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const { colors } = useTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.surface }]} />;
}

export function SheetHandle() {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.borderStrong }]} />;
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: radii.hero, borderTopRightRadius: radii.hero, pointerEvents: 'none' },
  handle: { alignSelf: 'center', width: 40, height: 5, marginVertical: spacing.sm, borderRadius: radii.pill },
});
