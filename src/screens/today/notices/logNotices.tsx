import { useTranslation } from 'react-i18next';
import { NoticeCard } from '../../../components/NoticeCard';
import type { Baby } from '../../../domain/baby/baby';
import type { Sleep } from '../../../domain/events/sleep';
import { suggestLastSleep } from '../../../domain/schedule/missingSleep';
import { floorToMinute, type Interval } from '../../../domain/time/duration';
import { getCalendarDate } from '../../../domain/time/zonedTime';
import { useBaby, useBabySelector } from '../../../hooks/useBaby';
import { useFormatters } from '../../../hooks/useFormatters';
import { useSleepAnnotation } from '../../../hooks/useSleepAnnotation';
import { useAppDispatch } from '../../../hooks/useStore';
import { dismissNotice, selectIsNoticeDismissed } from '../../../store/account/accountSlice';
import { selectForgottenSleep, selectSleeps } from '../../../store/events/eventSelectors';
import { selectLogPrompts } from '../../../store/schedule/promptSelectors';
import { selectIsNight, selectPlanInput, selectSchedule } from '../../../store/schedule/scheduleSelectors';
import { useLogSheet } from '../../log/LogSheetProvider';
import { defineNotice } from './notice';

// Questions that fill in what the log does not say.

function useSleepEndingAt(wake: number): Sleep | undefined {
  return useBabySelector(selectSleeps).findLast(({ end }) => end !== null && floorToMinute(end) === wake);
}

function ForgottenTimerCard({ subject: sleep }: { subject: Sleep }) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const openLogSheet = useLogSheet();
  const date = formatDate(getCalendarDate(sleep.start, useBaby().timeZone), 'shortDayMonth');
  return (
    <NoticeCard
      icon="timer-alert-outline"
      title={t('today.notice.forgottenTimer.title')}
      message={t('today.notice.forgottenTimer.message', { date, time: formatTime(sleep.start) })}
      actions={[
        {
          label: t('today.toggle.setEnd'),
          onPress: () => openLogSheet({ type: 'sleep', event: sleep }),
        },
      ]}
    />
  );
}

export const forgottenTimerNotice = defineNotice(
  (state, baby) => selectForgottenSleep(state, baby) ?? null,
  ForgottenTimerCard,
);

const getMorningWakeId = (baby: Baby, wake: number) => `morningWake:${baby.id}:${wake}`;

function MorningWakeCard({ subject: wake }: { subject: number }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const annotateSleep = useSleepAnnotation();
  const dispatch = useAppDispatch();
  const baby = useBaby();
  const sleep = useSleepEndingAt(wake);

  function confirmMorningWake() {
    if (sleep) annotateSleep(sleep, { isMorningWake: true }, t('today.notice.morningWake.done'));
  }

  return (
    <NoticeCard
      icon="weather-sunset-up"
      title={t('today.notice.morningWake.title')}
      message={t('today.notice.morningWake.message', { time: formatTime(wake) })}
      actions={[
        { label: t('today.notice.morningWake.confirm'), onPress: confirmMorningWake },
        {
          label: t('today.notice.morningWake.decline'),
          onPress: () => dispatch(dismissNotice(getMorningWakeId(baby, wake))),
        },
      ]}
    />
  );
}

export const morningWakeNotice = defineNotice((state, baby) => {
  const wake = selectLogPrompts(state, baby)?.unconfirmedMorningWake ?? null;
  return wake === null || selectIsNoticeDismissed(state, getMorningWakeId(baby, wake)) ? null : wake;
}, MorningWakeCard);

const getGapId = (baby: Baby, gap: Interval) => `unloggedSleep:${baby.id}:${gap.start}`;

function UnloggedSleepCard({ subject: gap }: { subject: Interval }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const annotateSleep = useSleepAnnotation();
  const openLogSheet = useLogSheet();
  const dispatch = useAppDispatch();
  const baby = useBaby();
  const previousSleep = useSleepEndingAt(gap.start);
  const likelyNap = useBabySelector(selectLogPrompts)?.pastNaps.findLast((nap) => nap.status === 'notLogged');

  function confirmAwakeGap() {
    if (!previousSleep) return void dispatch(dismissNotice(getGapId(baby, gap)));
    annotateSleep(previousSleep, { isAwakeGapConfirmed: true }, t('today.notice.unloggedSleep.done'));
  }

  return (
    <NoticeCard
      icon="help-circle-outline"
      title={t('today.notice.unloggedSleep.title')}
      message={t('today.notice.unloggedSleep.message', {
        start: formatTime(gap.start),
        end: formatTime(gap.end),
      })}
      actions={[
        {
          label: t('today.notice.addNap'),
          onPress: () => openLogSheet({ type: 'sleep', initialTimes: likelyNap }),
        },
        { label: t('today.notice.unloggedSleep.decline'), onPress: confirmAwakeGap },
      ]}
    />
  );
}

export const unloggedSleepNotice = defineNotice((state, baby) => {
  const gap = selectLogPrompts(state, baby)?.unloggedGap ?? null;
  return gap === null || selectIsNoticeDismissed(state, getGapId(baby, gap)) ? null : gap;
}, UnloggedSleepCard);

function LastWakeCard({ subject: initialTimes }: { subject: Interval }) {
  const { t } = useTranslation();
  const openLogSheet = useLogSheet();
  const { name } = useBaby();
  return (
    <NoticeCard
      icon="white-balance-sunny"
      title={t('today.notice.lastWake.title', { name })}
      message={t('today.notice.lastWake.message')}
      onPress={() => openLogSheet({ type: 'sleep', initialTimes })}
    />
  );
}

export const lastWakeNotice = defineNotice((state, baby) => {
  const schedule = selectSchedule(state, baby);
  const isLogStale = schedule.state.type === 'unknown' && !selectIsNight(state, baby);
  return isLogStale ? suggestLastSleep(selectPlanInput(state, baby), schedule) : null;
}, LastWakeCard);
