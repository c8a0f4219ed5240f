import { memo } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { radii, SHARED_ROW_FONT_SCALE, spacing } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
  isFilled?: boolean;
}

export const Badge = memo(function Badge({ label, tone, icon, isFilled }: BadgeProps) {
  const { colors, tints } = useTheme();
  const color = isFilled ? 'onPrimary' : tone;
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: isFilled ? colors[tone] : tints[tone] }]}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="captionStrong" color={color} maxFontSizeMultiplier={SHARED_ROW_FONT_SCALE}>
        {label}
      </Text>
    </Row>
  );
});

const styles = StyleSheet.create({
  badge: {
    minHeight: 28,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
});
