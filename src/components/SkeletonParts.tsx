import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';

import { useTheme } from '../theme/theme';
import { radii } from '../theme/tokens';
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
