import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import { use, useDeferredValue, useState, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View, type ScrollViewInstance } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useScrollToFocusedInput } from '../../hooks/useScrollToFocusedInput';
import { useTheme } from '../../theme/theme';
import { contentColumn, spacing } from '../../theme/tokens';
import { ScreenFooter } from './ScreenFooter';
import { ToastInset } from './ToastInset';

interface ScreenProps {
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Scrolls with the content, edge to edge. The status bar above it keeps the color of the sky. */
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
  const isRoute = use(NavigationContext) !== undefined;
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const { scrollViewRef, scrollToFocusedInput } = useScrollToFocusedInput<ScrollViewInstance>();
  const [footerHeight, setFooterHeight] = useState(0);
  // The frame answers the navigation first, and the content follows in a background render.
  const isContentMounted = useDeferredValue(true, false);
  const content = isContentMounted && children;

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: colors.background }]}>
      <View style={{ paddingTop: insets.top, backgroundColor: banner ? colors.skyTop : undefined }}>
        {header}
      </View>
      {isScrollable ? (
        <ScrollView
          ref={scrollViewRef}
          bounces={!banner}
          keyboardShouldPersistTaps="handled"
          onLayout={scrollToFocusedInput}
          contentContainerStyle={styles.scrollContent}
        >
          {banner}
          <View style={[styles.content, { paddingBottom: spacing.xl + (footer ? 0 : bottomInset) }]}>
            {content}
          </View>
        </ScrollView>
      ) : (
        <View style={styles.fill}>{content}</View>
      )}
      {footer && (
        <ScreenFooter bottomInset={bottomInset} onHeightChange={setFooterHeight}>
          {footer}
        </ScreenFooter>
      )}
      {isRoute && <ToastInset footerHeight={footer ? footerHeight : 0} isAboveTabBar={isAboveTabBar} />}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  content: { ...contentColumn, flexGrow: 1, gap: spacing.md, paddingTop: spacing.xs },
});
