import { clamp } from 'es-toolkit/math';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import type { Interval } from '../../../domain/time/duration';
import { useTheme } from '../../../theme/theme';
import { ArcEndpoints, type ArcEndpointsProps } from './ArcEndpoints';
import { ARC_BOX, ARC_LENGTH, getArcPath, getArcPoint } from './arcGeometry';

const SEGMENT_WIDTH = 14;

/** The share of the arc that a round line cap covers. */
const CAP_FRACTION = SEGMENT_WIDTH / 2 / ARC_LENGTH;
/** The share of the arc, at each end, where an endpoint would hide the marker. No time maps to it. */
const ENDPOINT_FRACTION = 26 / ARC_LENGTH;

export interface ArcSegment extends Interval {
  emphasis: 'logged' | 'next' | 'later' | 'assumed';
}

export interface DayArcProps extends ArcEndpointsProps {
  span: Interval;
  now: number;
  segments: ArcSegment[];
}

function getTimeFraction(instant: number, span: Interval): number {
  const spanFraction = clamp((instant - span.start) / Math.max(1, span.end - span.start), 0, 1);
  return ENDPOINT_FRACTION + spanFraction * (1 - 2 * ENDPOINT_FRACTION);
}

/** Shortens the path by its round caps, so that the drawn shape covers the true duration. */
function getSegmentPath(startFraction: number, endFraction: number): string {
  const inset = Math.min(CAP_FRACTION, (endFraction - startFraction) * 0.49);
  return getArcPath(startFraction + inset, endFraction - inset);
}

export function DayArc({ span, now, segments, ...endpointProps }: DayArcProps) {
  const { colors } = useTheme();
  const nowFraction = getTimeFraction(now, span);
  const marker = getArcPoint(nowFraction);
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
          <Path d={getArcPath(0, nowFraction)} stroke={colors.onSky} strokeOpacity={0.5} strokeWidth={4} />
          {segments.map(({ start, end, emphasis }) => (
            <Path
              key={`${start}-${emphasis}`}
              d={getSegmentPath(getTimeFraction(start, span), getTimeFraction(end, span))}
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
      <ArcEndpoints {...endpointProps} />
    </View>
  );
}
