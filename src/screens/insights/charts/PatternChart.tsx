import { StyleSheet, View } from 'react-native';

import { Row } from '../../../components/Layout';
import type { SleepSegment } from '../../../domain/insights/dayInsights';
import { WEEK_DAY_COUNT } from '../../../domain/insights/insights';
import { DAY_MINUTES } from '../../../domain/time/duration';
import { useFormatters } from '../../../hooks/useFormatters';
import { useTheme } from '../../../theme/theme';
import { spacing } from '../../../theme/tokens';
import { DayTarget, type ChartProps } from './AccessibleChart';
import { AxisLabel } from './AxisLabel';
import { useChartColors } from './useChartColors';
import { useDateLabels } from './useDateLabels';

/** Each label is centered in its third of the day. */
const AXIS_HOURS = [4, 12, 20];
const WEEK_LAYOUT = { rowHeight: 24, trackHeight: 16, labelWidth: 38 };
const MONTH_LAYOUT = { rowHeight: 11, trackHeight: 8, labelWidth: 56 };

const toPercentOfDay = (minutes: number) => `${(minutes / DAY_MINUTES) * 100}%` as const;

/** One day from midnight to midnight, with a block for each sleep. */
export function DayTrack({ segments, height }: { segments: SleepSegment[]; height: number }) {
  const { colors } = useTheme();
  const chartColors = useChartColors();
  const shape = { height, borderRadius: height / 4 };
  return (
    <View style={[styles.track, shape, { backgroundColor: colors.muted }]}>
      {segments.map(({ kind, startMinute, endMinute }, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            shape,
            {
              left: toPercentOfDay(startMinute),
              width: toPercentOfDay(endMinute - startMinute),
              backgroundColor: chartColors[kind],
            },
          ]}
        />
      ))}
    </View>
  );
}

export function TimeAxis() {
  const { formatMinuteOfDay } = useFormatters();
  return (
    <Row style={styles.timeAxis}>
      {AXIS_HOURS.map((hour) => (
        <AxisLabel key={hour} align="center" style={styles.timeLabel}>
          {formatMinuteOfDay(hour * 60)}
        </AxisLabel>
      ))}
    </Row>
  );
}

export function PatternChart({ days, onSelectDate }: ChartProps) {
  const dateLabels = useDateLabels(days);
  const { rowHeight, trackHeight, labelWidth } = days.length <= WEEK_DAY_COUNT ? WEEK_LAYOUT : MONTH_LAYOUT;
  return (
    <View>
      {days.map(({ date, segments }, index) => (
        <DayTarget
          key={date}
          date={date}
          onPress={() => onSelectDate(date)}
          style={[styles.row, { height: rowHeight, paddingLeft: labelWidth }]}
        >
          {dateLabels[index] && (
            <View style={styles.dateLabel}>
              <AxisLabel>{dateLabels[index]}</AxisLabel>
            </View>
          )}
          <DayTrack segments={segments} height={trackHeight} />
        </DayTarget>
      ))}
      <View style={{ paddingLeft: labelWidth }}>
        <TimeAxis />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden' },
  segment: { position: 'absolute', minWidth: 2 },
  timeAxis: { marginTop: spacing.xs },
  timeLabel: { flex: 1 },
  row: { justifyContent: 'center' },
  dateLabel: {
    position: 'absolute',
    left: 0,
    top: -spacing.sm,
    bottom: -spacing.sm,
    justifyContent: 'center',
  },
});
