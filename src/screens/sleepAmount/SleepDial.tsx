import Svg, { Circle, G, Line } from 'react-native-svg';

import { sliceSleeps } from '../../domain/amount/sliceSleeps';
import { DAY_MINUTES, getOverlapMinutes, type Interval } from '../../domain/time/duration';
import { getMinuteOfDay } from '../../domain/time/zonedTime';
import { useBaby, useBabySelector } from '../../hooks/useBaby';
import { selectSleeps } from '../../store/events/eventSelectors';
import { useTheme } from '../../theme/theme';

export const DIAL_SIZE = 256;
export const DIAL_COLORS = { night: 'onSkySecondary', nap: 'accent' } as const;
const RADIUS = 112;
const STROKE_WIDTH = 14;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
/** Midnight and noon are marked by icons. */
const TICK_HOURS = Array.from({ length: 24 }, (_, hour) => hour).filter((hour) => hour % 12 !== 0);

/** Turns a shape on the positive x axis to `minuteOfDay`, with midnight at the top. */
const getRotation = (minuteOfDay: number) => `rotate(${(minuteOfDay / DAY_MINUTES) * 360 - 90})`;

function SleepArc({ startMinute, minutes, color }: { startMinute: number; minutes: number; color: string }) {
  const length = (minutes / DAY_MINUTES) * CIRCUMFERENCE;
  // The dash is shortened by its round caps, so that the drawn shape covers the true duration.
  const dashLength = Math.max(0.1, length - STROKE_WIDTH);
  const capMinutes = (minutes * (1 - dashLength / length)) / 2;
  return (
    <Circle
      r={RADIUS}
      stroke={color}
      strokeWidth={STROKE_WIDTH}
      strokeDasharray={[dashLength, CIRCUMFERENCE]}
      transform={getRotation(startMinute + capMinutes)}
    />
  );
}

/** The sleeps of `interval`, which ends now, on a 24-hour clock face. */
export function SleepDial({ interval }: { interval: Interval }) {
  const { colors } = useTheme();
  const { timeZone } = useBaby();
  const arcs = sliceSleeps(useBabySelector(selectSleeps), interval)
    .filter((sleep) => !sleep.isForgotten)
    .map(({ id, kind, start, end }) => ({
      id,
      startMinute: getMinuteOfDay(Math.max(start, interval.start), timeZone),
      minutes: getOverlapMinutes({ start, end: end ?? interval.end }, interval),
      color: colors[DIAL_COLORS[kind]],
    }))
    .filter((arc) => arc.minutes > 0);

  return (
    <Svg aria-hidden width={DIAL_SIZE} height={DIAL_SIZE}>
      <G fill="none" strokeLinecap="round" transform={`translate(${DIAL_SIZE / 2} ${DIAL_SIZE / 2})`}>
        <Circle r={RADIUS} stroke={colors.onSky} strokeOpacity={0.2} strokeWidth={4} />
        {TICK_HOURS.map((hour) => (
          <Line
            key={hour}
            x1={RADIUS - (hour % 6 === 0 ? 24 : 20)}
            x2={RADIUS - 17}
            stroke={colors.onSky}
            strokeOpacity={0.35}
            strokeWidth={1.5}
            transform={getRotation(hour * 60)}
          />
        ))}
        {arcs.map(({ id, ...arc }) => (
          <SleepArc key={id} {...arc} />
        ))}
        <G fill={colors.onSky} transform={getRotation(getMinuteOfDay(interval.end, timeZone))}>
          <Circle cx={RADIUS} r={13} fillOpacity={0.18} />
          <Circle cx={RADIUS} r={6.5} stroke={colors.skyDeep} strokeWidth={2} />
        </G>
      </G>
    </Svg>
  );
}
