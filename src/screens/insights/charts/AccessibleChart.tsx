import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';

import { Touchable, type TouchableProps } from '../../../components/Touchable';
import type { DayInsights } from '../../../domain/insights/dayInsights';
import type { CalendarDate } from '../../../domain/time/calendar';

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
