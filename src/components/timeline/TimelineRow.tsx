import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useTheme } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { Card } from '../Card';
import { IconTile, type IconTileProps } from '../IconTile';
import { ItemText } from '../ItemText';
import { Touchable } from '../Touchable';
import { TimelineRail } from './TimelineRail';

export interface TimelineRowProps extends Pick<IconTileProps, 'icon' | 'tone'> {
  time: string;
  endTime?: string;
  title: string;
  subtitle?: string;
  variant?: 'logged' | 'highlighted' | 'planned';
  trailing?: ReactNode;
  onPress?: () => void;
}

export function TimelineRow({
  time,
  endTime,
  icon,
  tone,
  title,
  subtitle,
  variant = 'logged',
  trailing,
  onPress,
}: TimelineRowProps) {
  const { colors, tints } = useTheme();
  const isCompact = useIsCompactLayout();
  const variantStyles: Record<typeof variant, ViewStyle> = {
    logged: {},
    highlighted: { backgroundColor: tints[tone], borderColor: colors[tone], borderWidth: 2 },
    planned: {
      backgroundColor: 'transparent',
      borderColor: colors.borderStrong,
      borderStyle: 'dashed',
      boxShadow: [],
    },
  };

  const content = (
    <>
      <TimelineRail time={time} endTime={endTime} dotTone={tone} isDotFilled={variant === 'logged'} />
      <Card style={[styles.card, variantStyles[variant]]}>
        <IconTile icon={icon} tone={tone} size={isCompact ? 32 : 40} />
        <ItemText title={title} subtitle={subtitle} />
        {!isCompact && trailing}
      </Card>
    </>
  );

  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 64,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});
