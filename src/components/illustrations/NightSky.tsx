import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../../theme/theme';
import { STARS } from './shapes';

const Stars = memo(function Stars() {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        {STARS.map(([x, y, radius, opacity]) => (
          <Circle key={x} cx={`${x}%`} cy={`${y}%`} r={radius} fill={colors.onSky} fillOpacity={opacity} />
        ))}
      </Svg>
    </View>
  );
});

interface NightSkyProps extends ViewProps {
  /** The horizontal run of the gradient, as a share of the width. At 0 the whole top edge is `skyTop`. */
  slant?: number;
}

/** A container with the starry gradient behind its children. */
export function NightSky({ slant = 0.3, style, children, ...props }: NightSkyProps) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.skyTop, colors.skyBottom]}
      start={{ x: 0.5 - slant / 2, y: 0 }}
      end={{ x: 0.5 + slant / 2, y: 1 }}
      style={[styles.sky, style]}
      {...props}
    >
      <Stars />
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  sky: { overflow: 'hidden' },
});
