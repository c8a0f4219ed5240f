import type { AmountStatus } from '../../domain/amount/sleepAmount';
import type { DayInsights } from '../../domain/insights/dayInsights';

export function getDayStatus(day: DayInsights): AmountStatus | 'unlogged' {
  return day.totalMinutes === 0 ? 'unlogged' : day.status;
}
