import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import type { Tone } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { radii, spacing } from '../../theme/tokens';

interface KindPickerProps<Kind> {
  label: string;
  tone: Tone;
  options: readonly { value: Kind; label: string; icon: IconName; isIconMirrored?: boolean }[];
  value: Kind;
  onChange: (kind: Kind) => void;
}

/** A row of large tiles, which becomes two columns with large text. */
export function KindPicker<Kind extends string>({
  label,
  tone,
  options,
  value,
  onChange,
}: KindPickerProps<Kind>) {
  const { colors, tints } = useTheme();
  const isCompact = useIsCompactLayout();
  const hasLargeText = useHasLargeText();
  const selectedStyle = { borderWidth: 2, borderColor: colors[tone], backgroundColor: tints[tone] };

  return (
    <Row role="radiogroup" aria-label={label} canWrap gap="sm" align="stretch">
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? tone : 'textSecondary';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.tile,
              { borderColor: colors.border, flexBasis: hasLargeText ? '40%' : '20%' },
              isCompact && styles.compactTile,
              isSelected && selectedStyle,
            ]}
          >
            <View style={option.isIconMirrored && styles.mirrored}>
              <Icon name={option.icon} size={26} color={color} />
            </View>
            <Text variant={isCompact ? 'captionStrong' : 'bodyStrong'} color={color} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    minHeight: 74,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 1,
  },
  compactTile: { minHeight: 56, paddingVertical: spacing.xxs },
  mirrored: { transform: [{ scaleX: -1 }] },
});
