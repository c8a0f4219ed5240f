import { StyleSheet } from 'react-native';

import { useHasLargeText } from '../hooks/useHasLargeText';
import { useTheme } from '../theme/theme';
import { radii, SHARED_ROW_FONT_SCALE, sizes, spacing } from '../theme/tokens';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const { colors, shadows } = useTheme();
  const hasLargeText = useHasLargeText();
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      canWrap={hasLargeText}
      align="stretch"
      style={[styles.track, { backgroundColor: colors.muted }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <Column
              justify="center"
              style={[
                styles.segment,
                isSelected && { backgroundColor: colors.raised, boxShadow: shadows.card },
              ]}
            >
              <Text
                variant="bodyStrong"
                color={isSelected ? 'text' : 'textSecondary'}
                align="center"
                maxFontSizeMultiplier={SHARED_ROW_FONT_SCALE}
              >
                {option.label}
              </Text>
            </Column>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.field },
  target: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget, padding: spacing.xs },
  segment: {
    flexGrow: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.field - spacing.xs,
  },
});
