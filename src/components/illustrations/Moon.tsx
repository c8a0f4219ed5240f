import { memo } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '../../theme/theme';
import { MOON_PATH } from './shapes';

/** With `hasHalo` the crescent takes the middle 40% of `size`. */
export const Moon = memo(function Moon({ size, hasHalo }: { size: number; hasHalo?: boolean }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox={hasHalo ? '-75 -75 250 250' : '0 0 100 100'}>
      {hasHalo && (
        <G fill={colors.onSky} fillOpacity={0.055}>
          <Circle cx={50} cy={50} r={125} />
          <Circle cx={50} cy={50} r={88} />
        </G>
      )}
      <Path d={MOON_PATH} fill={colors.accent} />
    </Svg>
  );
});
