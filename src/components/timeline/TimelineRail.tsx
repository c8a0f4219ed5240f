import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAppSelector } from '../../hooks/useStore';
import { selectUses24HourClock } from '../../store/preferences/preferenceSelectors';
import type { Tone } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { FIXED_LAYOUT_FONT_SCALE } from '../../theme/tokens';
import { Column } from '../Layout';
import { Text } from '../Text';

const DOT_SIZE = 12;

interface TimelineRailProps {
  time?: string;
  endTime?: string;
  dotTone?: Tone;
  isDotFilled?: boolean;
}

/** The times and the vertical line on the left of a timeline row, which must stretch its children. */
export const TimelineRail = memo(function TimelineRail({
  time,
  endTime,
  dotTone,
  isDotFilled,
}: TimelineRailProps) {
  const { colors } = useTheme();
  const uses24HourClock = useAppSelector(selectUses24HourClock);
  const fontScale = Math.min(useWindowDimensions().fontScale, FIXED_LAYOUT_FONT_SCALE);
  const dotColor = dotTone && colors[dotTone];
  const timeProps = {
    isTabular: uses24HourClock,
    numberOfLines: 1,
    maxFontSizeMultiplier: FIXED_LAYOUT_FONT_SCALE,
  };

  return (
    <>
      <Column align="flex-end" justify="center" style={{ width: (uses24HourClock ? 46 : 62) * fontScale }}>
        {time !== undefined && (
          <Text {...timeProps} variant={uses24HourClock ? 'bodyStrong' : 'captionStrong'}>
            {time}
          </Text>
        )}
        {endTime !== undefined && (
          <Text {...timeProps} variant="caption" color="textSecondary">
            {endTime}
          </Text>
        )}
      </Column>
      <Column align="center" justify="center" style={styles.track}>
        <View style={[styles.line, { backgroundColor: colors.border }]} />
        {dotColor && (
          <View
            style={[
              styles.dot,
              { borderColor: dotColor, backgroundColor: isDotFilled ? dotColor : colors.background },
            ]}
          />
        )}
      </Column>
    </>
  );
});

const styles = StyleSheet.create({
  track: { width: 28 },
  line: { position: 'absolute', top: 0, bottom: 0, width: 2 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2, borderWidth: 2 },
});
