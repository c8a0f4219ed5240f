import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/Badge';
import { EVENT_APPEARANCE } from '../../../components/eventAppearance';
import { TimelineRow } from '../../../components/timeline/TimelineRow';
import type { PlannedSleep } from '../../../domain/schedule/plan';
import { addMinutes, getMinutesBetween } from '../../../domain/time/duration';
import { WIND_DOWN_MINUTES } from '../../../domain/upcoming/upcomingDay';
import { useFormatters } from '../../../hooks/useFormatters';

export function PlannedSleepRow({ sleep, isNext }: { sleep: PlannedSleep; isNext?: boolean }) {
  const { t } = useTranslation();
  const { formatTime, formatDuration } = useFormatters();
  const appearance = EVENT_APPEARANCE[sleep.kind === 'bedtime' ? 'night' : 'nap'];
  const text =
    sleep.kind === 'bedtime'
      ? {
          title: t('today.timeline.bedtime'),
          subtitle: t('today.timeline.windDown', {
            time: formatTime(addMinutes(sleep.dueAt, -WIND_DOWN_MINUTES)),
          }),
        }
      : {
          title:
            sleep.kind === 'nap'
              ? t('today.timeline.nap', { number: sleep.napIndex + 1 })
              : t('today.hero.label.extraNap'),
          subtitle: t('today.timeline.about', {
            duration: formatDuration(getMinutesBetween(sleep.start, sleep.end)),
          }),
          endTime: formatTime(sleep.end),
        };
  return (
    <TimelineRow
      {...appearance}
      {...text}
      time={formatTime(sleep.start)}
      variant={isNext ? 'highlighted' : 'planned'}
      trailing={isNext && <Badge label={t('today.timeline.next')} tone={appearance.tone} isFilled />}
    />
  );
}
