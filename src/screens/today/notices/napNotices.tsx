import { useTranslation } from 'react-i18next';
import { NoticeCard } from '../../../components/NoticeCard';
import { getMinutesBetween } from '../../../domain/time/duration';
import { useBaby } from '../../../hooks/useBaby';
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
}

function OverdueNapCard({ subject: { dueAt, plannedEnd, bedtimeIfSkipped } }: { subject: OverdueNap }) {
  const { t, now, formatTime, formatDuration } = useTextContext();
  const openLogSheet = useLogSheet();
  const addNap = () =>
    openLogSheet({ type: 'sleep', initialTimes: { start: dueAt, end: Math.min(plannedEnd, now) } });
  return (
    <NoticeCard
      icon="clock-alert-outline"
      title={t('today.notice.overdueNap.title', { duration: formatDuration(getMinutesBetween(dueAt, now)) })}
      message={t('today.notice.overdueNap.message', { time: formatTime(bedtimeIfSkipped) })}
      actions={[{ label: t('today.notice.addNap'), onPress: addNap }]}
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
  };
}, OverdueNapCard);
