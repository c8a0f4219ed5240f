import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { useTheme } from '../theme/theme';
import { radii, spacing } from '../theme/tokens';
import { Card } from './Card';
import { Column } from './Layout';

/** Presents its placeholder `children` to screen readers as one loading indicator. */
export function SkeletonGroup({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')} gap="md">
      {children}
    </Column>
  );
}

/** The default `height` is that of a line of text. */
export function SkeletonBlock({ width, height = 12 }: Pick<ViewStyle, 'width' | 'height'>) {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius: radii.tile, backgroundColor: colors.border }} />;
}

/** A card with an icon and two lines of text. It takes the remaining width of its row. */
export function SkeletonItem({ style }: { style?: ViewStyle }) {
  return (
    <Card style={[styles.item, style]}>
      <SkeletonBlock width={40} height={40} />
      <Column isFlexible gap="sm">
        <SkeletonBlock width="60%" />
        <SkeletonBlock width="35%" />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  item: { flex: 1, flexDirection: 'row', alignItems: 'center', padding: spacing.md },
});
