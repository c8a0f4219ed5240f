import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../../theme/theme';
import { STARS } from './shapes';

/** A container with the starry gradient behind its children. */
export function NightSky({ style, children, ...props }: ViewProps) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.skyTop, colors.skyBottom]}
      start={{ x: 0.35, y: 0 }}
      end={{ x: 0.65, y: 1 }}
      style={[styles.sky, style]}
      {...props}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          {STARS.map(([x, y, radius, opacity]) => (
            <Circle key={x} cx={`${x}%`} cy={`${y}%`} r={radius} fill={colors.onSky} fillOpacity={opacity} />
          ))}
        </Svg>
      </View>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  sky: { overflow: 'hidden' },
});
