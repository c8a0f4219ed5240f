import { useTranslation } from 'react-i18next';
import { NoticeCard } from '../../../components/NoticeCard';
import { getMinutesBetween } from '../../../domain/time/duration';
import { useBaby, useBabySelector } from '../../../hooks/useBaby';
import { useSleepAnnotation } from '../../../hooks/useSleepAnnotation';
import { selectSleeps } from '../../../store/events/eventSelectors';
import { selectDayPlan, selectSchedule } from '../../../store/schedule/scheduleSelectors';
import { useLogSheet } from '../../log/LogSheetProvider';
import { useTextContext } from '../textContext';
import { defineNotice } from './notice';

function LongNapCard() {
  const { t } = useTranslation();
  const { name } = useBaby();
  return (
    <NoticeCard
      icon="alarm"
      title={t('today.notice.longNap.title')}
      message={t('today.notice.longNap.message', { name })}
    />
  );
}

export const longNapNotice = defineNotice((state, baby) => {
  const sleepState = selectSchedule(state, baby).state;
  return sleepState.type === 'napping' && sleepState.shouldConsiderWaking ? sleepState : null;
}, LongNapCard);

interface OverdueNap {
  dueAt: number;
  plannedEnd: number;
  bedtimeIfSkipped: number;
  /** Only the day's single nap can be skipped. With more naps, the next one moves with the clock. */
  canSkip: boolean;
}

function OverdueNapCard({ subject }: { subject: OverdueNap }) {
  const { dueAt, plannedEnd, bedtimeIfSkipped, canSkip } = subject;
  const { t, now, formatTime, formatDuration } = useTextContext();
  const openLogSheet = useLogSheet();
  const annotateSleep = useSleepAnnotation();
  const lastSleep = useBabySelector(selectSleeps).findLast(({ end }) => end !== null);

  const addNap = () =>
    openLogSheet({ type: 'sleep', initialTimes: { start: dueAt, end: Math.min(plannedEnd, now) } });
  const actions = [{ label: t('today.notice.addNap'), onPress: addNap }];
  if (canSkip && lastSleep) {
    const skipNap = () =>
      annotateSleep(lastSleep, { isAwakeGapConfirmed: true }, t('today.notice.overdueNap.skipped'));
    actions.push({ label: t('today.notice.overdueNap.skip'), onPress: skipNap });
  }

  return (
    <NoticeCard
      icon="clock-alert-outline"
      title={t('today.notice.overdueNap.title', { duration: formatDuration(getMinutesBetween(dueAt, now)) })}
      message={t('today.notice.overdueNap.message', { time: formatTime(bedtimeIfSkipped) })}
      actions={actions}
    />
  );
}

export const overdueNapNotice = defineNotice((state, baby): OverdueNap | null => {
  const plan = selectDayPlan(state, baby);
  const nap = plan?.naps[0];
  if (!nap || plan.bedtimeIfSkipped === null) return null;
  return {
    dueAt: nap.dueAt,
    plannedEnd: nap.dueAt + (nap.end - nap.start),
    bedtimeIfSkipped: plan.bedtimeIfSkipped,
    canSkip: plan.rule.naps === 1 && nap.napIndex === 0,
  };
}, OverdueNapCard);
