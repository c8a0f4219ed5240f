import { StyleSheet } from 'react-native';

import type { Tone } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { radii, sizes, spacing } from '../theme/tokens';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps extends Action {
  isSelected: boolean;
  tone?: Tone;
  icon?: IconName;
}

export function Chip({ label, onPress, isSelected, tone = 'neutral', icon }: ChipProps) {
  const { colors, tints } = useTheme();
  const color = isSelected ? 'onPrimary' : tone;
  const selectedBackground = colors[tone === 'neutral' ? 'primary' : tone];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      onPress={onPress}
      style={styles.target}
    >
      <Row gap="xs" style={[styles.chip, { backgroundColor: isSelected ? selectedBackground : tints[tone] }]}>
        {icon && <Icon name={icon} size={18} color={color} />}
        <Text variant="bodyStrong" color={color}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    minHeight: 38,
    justifyContent: 'center',
    paddingHorizontal: spacing.md + spacing.xxs,
    borderRadius: radii.pill,
  },
});
