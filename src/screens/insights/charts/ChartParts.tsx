import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';

import { Row } from '../../../components/Layout';
import { Text, type TextProps } from '../../../components/Text';
import { Touchable, type TouchableProps } from '../../../components/Touchable';
import type { DayInsights } from '../../../domain/insights/dayInsights';
import type { CalendarDate } from '../../../domain/time/calendar';
import { FIXED_LAYOUT_FONT_SCALE, fontFamilies, spacing } from '../../../theme/tokens';
import { useChartColors } from './useChartColors';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }, { name: 'activate' }];

export interface ChartProps {
  days: DayInsights[];
  onSelectDate: (date: CalendarDate) => void;
}

interface AccessibleChartProps extends ChartProps {
  summary: string;
  describeDay: (day: DayInsights) => string;
}

/** Presents a chart to screen readers as one control: a swipe steps through the days, a double tap opens one. */
export function AccessibleChart({
  days,
  onSelectDate,
  summary,
  describeDay,
  children,
}: PropsWithChildren<AccessibleChartProps>) {
  const lastIndex = days.length - 1;
  const [index, setIndex] = useState(lastIndex);
  const day = days[index];

  function handleAction({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
    if (actionName === 'increment') setIndex(Math.min(lastIndex, index + 1));
    if (actionName === 'decrement') setIndex(Math.max(0, index - 1));
    if (actionName === 'activate' && day) onSelectDate(day.date);
  }

  return (
    <View>
      <View
        accessible
        accessibilityRole="adjustable"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAction}
        onAccessibilityTap={() => day && onSelectDate(day.date)}
        aria-label={summary}
        aria-valuemin={0}
        aria-valuemax={lastIndex}
        aria-valuenow={index}
        aria-valuetext={day && describeDay(day)}
        style={StyleSheet.absoluteFill}
      />
      <View aria-hidden>{children}</View>
    </View>
  );
}

/** The touch area of one day inside an `AccessibleChart`. */
export function DayTarget({ date, ...props }: TouchableProps & { date: CalendarDate }) {
  return <Touchable accessible={false} tabIndex={-1} testID={`day-${date}`} {...props} />;
}

export function AxisLabel({ style, ...props }: TextProps) {
  return (
    <Text
      variant="label"
      color="textSecondary"
      numberOfLines={1}
      maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
      style={[styles.axisLabel, style]}
      {...props}
    />
  );
}

export function Legend({ hasGaps }: { hasGaps: boolean }) {
  const { t } = useTranslation();
  const chartColors = useChartColors();
  const names = (['night', 'nap', 'target', 'gap'] as const).filter((name) => hasGaps || name !== 'gap');
  return (
    <Row aria-hidden canWrap justify="center" style={styles.legend}>
      {names.map((name) => (
        <Row key={name} gap="xs">
          <View
            style={[
              styles.swatch,
              name === 'gap' && styles.gapSwatch,
              { backgroundColor: chartColors[name] },
            ]}
          />
          <Text variant="caption" color="textSecondary">
            {t(`insights.legend.${name}`)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  axisLabel: { fontFamily: fontFamilies.medium },
  legend: { columnGap: spacing.lg },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  gapSwatch: { height: 3 },
});
