import { StyleSheet } from 'react-native';

import { Text, type TextProps } from '../../../components/Text';
import { FIXED_LAYOUT_FONT_SCALE, fontFamilies } from '../../../theme/tokens';

export function AxisLabel({ style, ...props }: TextProps) {
  return (
    <Text
      variant="label"
      color="textSecondary"
      numberOfLines={1}
      maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
      style={[styles.axisLabel, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  axisLabel: { fontFamily: fontFamilies.medium },
});
