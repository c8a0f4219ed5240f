import { StyleSheet } from 'react-native';

import { useIsCompactLayout } from '../hooks/useIsCompactLayout';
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
  const appearance = {
    backgroundColor: isSelected ? selectedBackground : tints[tone],
    paddingHorizontal: spacing[useIsCompactLayout() ? 'sm' : 'md'] + spacing.xxs,
  };
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      onPress={onPress}
      style={styles.target}
    >
      <Row gap="xs" style={[styles.chip, appearance]}>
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
  chip: { minHeight: 38, justifyContent: 'center', borderRadius: radii.pill },
});
