import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { EVENT_APPEARANCE } from '../../../components/eventAppearance';
import { Icon } from '../../../components/Icon';
import { TimelineRow } from '../../../components/timeline/TimelineRow';
import { getNightBefore } from '../../../domain/amount/night';
import type { Sleep } from '../../../domain/events/sleep';
import { suggestLastNight } from '../../../domain/schedule/missingSleep';
import type { DayPlan, PastNap } from '../../../domain/schedule/plan';
import { SHORT_NAP_MINUTES } from '../../../domain/schedule/sleepModel';
import { getMinutesBetween } from '../../../domain/time/duration';
import { useFormatters } from '../../../hooks/useFormatters';
import { useLogSheet } from '../../log/LogSheetProvider';
import type { TimelineData } from './timelineData';

function getNapTitle({ napIndex }: PastNap, t: TFunction): string {
  return napIndex === null ? t('today.timeline.catnap') : t('today.timeline.nap', { number: napIndex + 1 });
}

export function MorningWakeRow({ plan, data }: { plan: DayPlan; data: TimelineData }) {
  const { t } = useTranslation();
  const { formatTime, formatDuration } = useFormatters();
  const openLogSheet = useLogSheet();
  const { settings, sleeps, now } = data;
  const { time, isLogged } = plan.morningWake;
  const rowProps = { icon: 'white-balance-sunny', tone: 'notice', time: formatTime(time) } as const;

  if (!isLogged) {
    const addNight = () => openLogSheet({ type: 'sleep', initialTimes: suggestLastNight(data, plan) });
    const canAddNight = time < now;
    return (
      <TimelineRow
        {...rowProps}
        variant="planned"
        title={t('today.timeline.wakeUp')}
        subtitle={t('today.timeline.usualTime')}
        onPress={canAddNight ? addNight : undefined}
      />
    );
  }
  const night = getNightBefore(sleeps, settings, plan.day.date, now);
  return (
    <TimelineRow
      {...rowProps}
      title={t('today.timeline.wokeUp')}
      subtitle={
        night ? t('today.timeline.night', { duration: formatDuration(night.sleepMinutes) }) : undefined
      }
      onPress={() => openLogSheet({ type: 'sleep', event: sleeps.findLast((sleep) => sleep.start < time) })}
    />
  );
}

/** `nap` is the planner's nap that `sleep` is a part of, if any. */
export function LoggedSleepRow({ sleep, nap, data }: { sleep: Sleep; nap?: PastNap; data: TimelineData }) {
  const { t } = useTranslation();
  const { formatTime, formatDuration } = useFormatters();
  const openLogSheet = useLogSheet();
  const duration = formatDuration(getMinutesBetween(sleep.start, sleep.end ?? data.now));
  const isShortNap = nap !== undefined && getMinutesBetween(nap.start, nap.end) < SHORT_NAP_MINUTES;
  const isEveningNap = data.isEveningNapRunning && sleep.end === null;
  const kindTitle = t(isEveningNap ? 'today.timeline.eveningSleep' : `common.sleepKind.${sleep.kind}`);
  const rowProps = {
    ...EVENT_APPEARANCE[sleep.kind],
    time: formatTime(sleep.start),
    title: nap ? getNapTitle(nap, t) : kindTitle,
    onPress: () => openLogSheet({ type: 'sleep', event: sleep }),
  };

  if (sleep.end === null)
    return (
      <TimelineRow
        {...rowProps}
        variant="highlighted"
        subtitle={t('today.state.sleepingFor', { duration })}
      />
    );
  return (
    <TimelineRow
      {...rowProps}
      endTime={formatTime(sleep.end)}
      subtitle={isShortNap ? t('today.timeline.shortNap', { duration }) : duration}
      trailing={<Icon name="check-circle" color={rowProps.tone} />}
    />
  );
}

export function UnloggedNapRow({ nap }: { nap: PastNap }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const openLogSheet = useLogSheet();
  return (
    <TimelineRow
      icon={EVENT_APPEARANCE.nap.icon}
      tone="neutral"
      variant="planned"
      time={formatTime(nap.start)}
      endTime={formatTime(nap.end)}
      title={getNapTitle(nap, t)}
      subtitle={t('today.timeline.notLogged')}
      trailing={<Icon name="plus-circle-outline" color="primary" />}
      onPress={() => openLogSheet({ type: 'sleep', initialTimes: nap })}
    />
  );
}
