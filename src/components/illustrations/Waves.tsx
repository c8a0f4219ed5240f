import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../theme/theme';
import { WAVE_PATHS } from './shapes';

interface WavesProps {
  height: number;
  /** Fills the front wave, to blend into what lies below. Without it all waves are faint. */
  frontColor?: string;
}

/** Waves along the bottom edge of the parent. */
export const Waves = memo(function Waves({ height, frontColor }: WavesProps) {
  const { colors, scheme } = useTheme();
  const [back, middle, front] = WAVE_PATHS;
  const solidOpacity = scheme === 'dark' ? 0.4 : 1;
  const opacity = frontColor ? solidOpacity : 0.16;
  return (
    <View aria-hidden style={[styles.waves, { height }]}>
      <Svg width="100%" height="100%" viewBox="0 0 400 100" preserveAspectRatio="none">
        <Path d={back} fill={colors.wave} fillOpacity={opacity * 0.4} />
        <Path d={middle} fill={colors.wave} fillOpacity={opacity} />
        {frontColor !== undefined && <Path d={front} fill={frontColor} />}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  waves: { position: 'absolute', left: 0, right: 0, bottom: -1, pointerEvents: 'none' },
});
