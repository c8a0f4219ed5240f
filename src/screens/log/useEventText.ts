import { compact } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';

import type { FeedingContent, SleepContent } from '../../domain/events/event';
import { useFormatters } from '../../hooks/useFormatters';

/** Joins the non-empty `details` into one line. */
export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return compact(details).join(' · ');
}

export function useEventText() {
  const { t } = useTranslation();
  const { formatDuration, formatTime, formatTimeRange, formatVolume } = useFormatters();
  return {
    formatSleepSpan: ({ start, end }: SleepContent) =>
      end === null ? t('log.overlap.openSpan', { time: formatTime(start) }) : formatTimeRange({ start, end }),
    formatFeedingQuantity: ({ amountMl, durationMin }: FeedingContent) =>
      joinDetails(
        amountMl !== null && formatVolume(amountMl),
        durationMin !== null && formatDuration(durationMin),
      ),
  };
}
