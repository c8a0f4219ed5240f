import { useTranslation } from 'react-i18next';

import type { SleepSegment } from '../../domain/insights/dayInsights';
import { useFormatters } from '../../hooks/useFormatters';

/** Returns a function that formats a day's `segments` as text for screen readers. */
export function useSleepTimesText(): (segments: SleepSegment[]) => string {
  const { t } = useTranslation();
  const { formatMinuteOfDay } = useFormatters();
  const describeSegment = ({ kind, startMinute, endMinute }: SleepSegment) =>
    t('insights.pattern.spokenSleep', {
      kind: t(`common.sleepKind.${kind}`),
      start: formatMinuteOfDay(startMinute),
      end: formatMinuteOfDay(endMinute),
    });
  return (segments) =>
    segments.length === 0 ? t('insights.status.unlogged') : segments.map(describeSegment).join(', ');
}
