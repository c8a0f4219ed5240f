import { StyleSheet, View, type ViewProps } from 'react-native';

import { applyOpacity, type Tone } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { radii, spacing } from '../theme/tokens';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  /** Tints the card. Without it the card is a plain surface. */
  tone?: Tone;
  onPress?: () => void;
}

export function Card({ tone, onPress, style, ...props }: CardProps) {
  const { colors, tints, shadows } = useTheme();
  const appearance = tone
    ? { backgroundColor: tints[tone], borderColor: applyOpacity(colors[tone], 0.2) }
    : { backgroundColor: colors.surface, borderColor: colors.border, boxShadow: shadows.card };
  const cardStyle = [styles.card, appearance, style];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...props} />
  ) : (
    <View style={cardStyle} {...props} />
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.card, borderWidth: 1 },
});
