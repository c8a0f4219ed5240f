import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { Icon, type IconName } from '../../../components/Icon';
import { Column } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import type { Interval } from '../../../domain/time/duration';
import { useTheme } from '../../../theme/theme';
import { radii } from '../../../theme/tokens';

export const ARC_BOX = { width: 358, height: 232 };
const CENTER = { x: 179, y: 176 };
const RADIUS = 142;
const SEGMENT_WIDTH = 14;
const ENDPOINT_SIZE = 32;
const ENDPOINT_LABEL_WIDTH = 72;

/** The share of the arc that a round line cap covers. */
const CAP_FRACTION = SEGMENT_WIDTH / 2 / (Math.PI * RADIUS);

export interface ArcSegment extends Interval {
  emphasis: 'logged' | 'next' | 'later' | 'assumed';
}

export interface DayArcProps {
  span: Interval;
  now: number;
  segments: ArcSegment[];
  startLabel: string;
  endLabel: string;
  endIcon: IconName;
}

function getPoint(fraction: number) {
  return {
    x: CENTER.x - RADIUS * Math.cos(Math.PI * fraction),
    y: CENTER.y - RADIUS * Math.sin(Math.PI * fraction),
  };
}

function getArcPath(startFraction: number, endFraction: number): string {
  const [from, to] = [getPoint(startFraction), getPoint(endFraction)];
  return `M${from.x} ${from.y}A${RADIUS} ${RADIUS} 0 0 1 ${to.x} ${to.y}`;
}

/** Shortens the path by its round caps, so that the drawn shape covers the true duration. */
function getSegmentPath(startFraction: number, endFraction: number): string {
  const inset = Math.min(CAP_FRACTION, (endFraction - startFraction) * 0.49);
  return getArcPath(startFraction + inset, endFraction - inset);
}

function Endpoint({ fraction, icon, label }: { fraction: number; icon: IconName; label: string }) {
  const { colors } = useTheme();
  const { x, y } = getPoint(fraction);
  return (
    <Column
      align="center"
      gap="xs"
      style={[
        styles.endpoint,
        { left: `${(x / ARC_BOX.width) * 100}%`, top: `${(y / ARC_BOX.height) * 100}%` },
      ]}
    >
      <Column
        align="center"
        justify="center"
        style={[styles.endpointIcon, { backgroundColor: colors.skyDeep }]}
      >
        <Icon name={icon} size={18} color="accent" />
      </Column>
      <Text variant="label" color="onSky" numberOfLines={1} maxFontSizeMultiplier={1}>
        {label}
      </Text>
    </Column>
  );
}

export function DayArc({ span, now, segments, startLabel, endLabel, endIcon }: DayArcProps) {
  const { colors } = useTheme();
  const getFraction = (instant: number) =>
    Math.min(1, Math.max(0, (instant - span.start) / Math.max(1, span.end - span.start)));
  const marker = getPoint(getFraction(now));
  const strokes = {
    logged: { stroke: colors.onSky },
    next: { stroke: colors.accent },
    later: { stroke: colors.plannedOnSky },
    assumed: { stroke: colors.onSky, strokeOpacity: 0.2 },
  };

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${ARC_BOX.width} ${ARC_BOX.height}`}>
        <G fill="none" strokeLinecap="round">
          <Path d={getArcPath(0, 1)} stroke={colors.onSky} strokeOpacity={0.2} strokeWidth={4} />
          <Path
            d={getArcPath(0, getFraction(now))}
            stroke={colors.onSky}
            strokeOpacity={0.5}
            strokeWidth={4}
          />
          {segments.map(({ start, end, emphasis }) => (
            <Path
              key={`${start}-${emphasis}`}
              d={getSegmentPath(getFraction(start), getFraction(end))}
              strokeWidth={SEGMENT_WIDTH}
              {...strokes[emphasis]}
            />
          ))}
        </G>
        <Circle cx={marker.x} cy={marker.y} r={13} fill={colors.onSky} fillOpacity={0.18} />
        <Circle
          cx={marker.x}
          cy={marker.y}
          r={6.5}
          fill={colors.onSky}
          stroke={colors.skyDeep}
          strokeWidth={2}
        />
      </Svg>
      <Endpoint fraction={0} icon="white-balance-sunny" label={startLabel} />
      <Endpoint fraction={1} icon={endIcon} label={endLabel} />
    </View>
  );
}

const styles = StyleSheet.create({
  endpoint: {
    position: 'absolute',
    width: ENDPOINT_LABEL_WIDTH,
    marginLeft: -ENDPOINT_LABEL_WIDTH / 2,
    marginTop: -ENDPOINT_SIZE / 2,
  },
  endpointIcon: { width: ENDPOINT_SIZE, height: ENDPOINT_SIZE, borderRadius: radii.pill },
});
