import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { use, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { applyOpacity } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { sizes, spacing } from '../../theme/tokens';

interface ScreenProps {
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Scrolls with the content, edge to edge and behind the status bar. */
  banner?: ReactNode;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** Pass false when `children` contain their own virtualized list. */
  isScrollable?: boolean;
}

/** The frame of every screen: background, safe areas, margins, scrolling and keyboard avoidance. */
export function Screen({
  header,
  banner,
  footer,
  isScrollable = true,
  children,
}: PropsWithChildren<ScreenProps>) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: colors.background }]}>
      <View style={{ paddingTop: banner ? 0 : insets.top }}>{header}</View>
      {isScrollable ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scrollContent}>
          {banner}
          <View style={[styles.content, { paddingBottom: spacing.xl + (footer ? 0 : bottomInset) }]}>
            {children}
          </View>
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer && (
        <View style={[styles.footer, { paddingBottom: spacing.md + bottomInset }]}>
          <LinearGradient
            colors={[applyOpacity(colors.background, 0), colors.background]}
            style={styles.fade}
          />
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const centeredColumn = {
  alignSelf: 'center',
  width: '100%',
  maxWidth: sizes.maxContentWidth,
  paddingHorizontal: spacing.lg,
} as const;

const styles = StyleSheet.create({
  fade: {
    position: 'absolute',
    top: -spacing.xl,
    left: 0,
    right: 0,
    height: spacing.xl,
    pointerEvents: 'none',
  },
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  content: { ...centeredColumn, flexGrow: 1, gap: spacing.md, paddingTop: spacing.xs },
  footer: { ...centeredColumn, gap: spacing.sm, paddingTop: spacing.sm },
});
