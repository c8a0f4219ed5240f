import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row } from '../../../components/Layout';
import type { DayInsights } from '../../../domain/insights/dayInsights';
import { WEEK_DAY_COUNT } from '../../../domain/insights/insights';
import { spacing } from '../../../theme/tokens';
import { DayTarget, type ChartProps } from './AccessibleChart';
import { AxisLabel } from './AxisLabel';
import { useChartColors } from './useChartColors';
import { useDateLabels } from './useDateLabels';

const PLOT_HEIGHT = 144;
const LABEL_HEIGHT = 20;
const TICK_HOURS = 4;
const STACK_ORDER = ['nap', 'night'] as const;

function DayBar({ day, hourHeight, isWide }: { day: DayInsights; hourHeight: number; isWide: boolean }) {
  const chartColors = useChartColors();
  const { totalSleepMinH, totalSleepMaxH } = day.rule;
  const minutes = { nap: day.napMinutes, night: day.nightMinutes };
  const shape = isWide ? styles.wideBar : styles.narrowBar;
  const targetStyle = {
    bottom: totalSleepMinH * hourHeight,
    height: (totalSleepMaxH - totalSleepMinH) * hourHeight,
    backgroundColor: chartColors.target,
  };
  return (
    <View style={styles.plot}>
      <View style={[styles.target, targetStyle]} />
      {day.isFullyLogged ? (
        <View style={[styles.stack, { height: (day.totalMinutes / 60) * hourHeight }]}>
          {STACK_ORDER.filter((kind) => minutes[kind] > 0).map((kind) => (
            <View key={kind} style={[shape, { flex: minutes[kind], backgroundColor: chartColors[kind] }]} />
          ))}
        </View>
      ) : (
        <View style={[shape, styles.gap, { backgroundColor: chartColors.gap }]} />
      )}
    </View>
  );
}

/** Night and nap sleep as stacked bars, in front of each day's own target. */
export function TotalsChart({ days, onSelectDate }: ChartProps) {
  const { t } = useTranslation();
  const dateLabels = useDateLabels(days);
  const maxHours = Math.max(...days.map((day) => Math.max(day.rule.totalSleepMaxH, day.totalMinutes / 60)));
  const hourHeight = PLOT_HEIGHT / maxHours;
  const ticks = Array.from(
    { length: Math.floor(maxHours / TICK_HOURS) + 1 },
    (_, index) => index * TICK_HOURS,
  );
  return (
    <Row align="flex-start" style={styles.chart}>
      <View style={styles.hourAxis}>
        {ticks.map((hours) => (
          <View key={hours} style={[styles.tick, { bottom: hours * hourHeight - LABEL_HEIGHT / 2 }]}>
            <AxisLabel>{t('format.hours', { hours })}</AxisLabel>
          </View>
        ))}
      </View>
      {days.map((day, index) => (
        <DayTarget key={day.date} date={day.date} onPress={() => onSelectDate(day.date)} style={styles.day}>
          <DayBar day={day} hourHeight={hourHeight} isWide={days.length <= WEEK_DAY_COUNT} />
          {dateLabels[index] && (
            <View style={styles.dateLabel}>
              <AxisLabel align="center">{dateLabels[index]}</AxisLabel>
            </View>
          )}
        </DayTarget>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chart: { paddingTop: spacing.xs },
  hourAxis: { width: 34, height: PLOT_HEIGHT },
  tick: {
    position: 'absolute',
    right: spacing.xs + spacing.xxs,
    height: LABEL_HEIGHT,
    justifyContent: 'center',
  },
  day: { flex: 1, alignItems: 'center' },
  plot: { alignSelf: 'stretch', height: PLOT_HEIGHT, alignItems: 'center', justifyContent: 'flex-end' },
  target: { position: 'absolute', left: 0, right: 0 },
  stack: { alignSelf: 'stretch', alignItems: 'center', gap: 1.5 },
  wideBar: { width: '64%', borderRadius: 7 },
  narrowBar: { width: '70%', borderRadius: 2.5 },
  gap: { height: 3 },
  dateLabel: { width: 64, marginTop: spacing.xs + spacing.xxs, pointerEvents: 'none' },
});
