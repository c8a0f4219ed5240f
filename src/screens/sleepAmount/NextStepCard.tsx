import { useTranslation } from 'react-i18next';

import type { Action } from '../../components/Button';
import type { IconName } from '../../components/Icon';
import { NoticeCard } from '../../components/NoticeCard';
import { suggestGapSleep, type LogGap } from '../../domain/amount/logGaps';
import type { NextStep } from '../../domain/amount/nextStep';
import { suggestLastNight } from '../../domain/schedule/missingSleep';
import { useBaby, useBabySelector } from '../../hooks/useBaby';
import { useSleepAnnotation } from '../../hooks/useSleepAnnotation';
import { selectNextStep } from '../../store/amount/amountSelectors';
import { selectForgottenSleep, selectSleeps } from '../../store/events/eventSelectors';
import { selectPlanInput, selectSchedule } from '../../store/schedule/scheduleSelectors';
import { useLogSheet } from '../log/LogSheetProvider';
import { useTextContext, type TextContext } from '../today/textContext';

const STEP_ICONS: Record<NextStep['type'], IconName> = {
  fillGap: 'help-circle-outline',
  endTimer: 'timer-alert-outline',
  addNight: 'weather-night',
  keepLogging: 'gesture-tap',
  offerSleep: 'sleep',
  prepareNap: 'sleep',
  earlierBedtime: 'weather-night',
  keepBedtime: 'weather-night',
  keepWakeTime: 'weather-sunset-up',
  limitNap: 'alarm',
  endNap: 'alarm',
  letSleep: 'sleep',
  resettle: 'lightbulb-night-outline',
  settleNow: 'lightbulb-night-outline',
  checkFeeds: 'baby-bottle-outline',
  followCues: 'eye-outline',
};

function getStepValues(step: NextStep, { formatTime, formatDuration }: TextContext) {
  if ('gap' in step) return { start: formatTime(step.gap.start), end: formatTime(step.gap.end) };
  if ('time' in step) return { time: formatTime(step.time) };
  return 'minutes' in step ? { duration: formatDuration(step.minutes) } : {};
}

function useStepActions(step: NextStep): Action[] | undefined {
  const { t } = useTranslation();
  const annotateSleep = useSleepAnnotation();
  const openLogSheet = useLogSheet();
  const baby = useBaby();
  const sleeps = useBabySelector(selectSleeps);
  const forgottenSleep = useBabySelector(selectForgottenSleep);
  const input = useBabySelector(selectPlanInput);
  const schedule = useBabySelector(selectSchedule);

  function confirmAwakeGap(gap: LogGap) {
    const sleep = sleeps.findLast(({ end }) => end === gap.start);
    if (sleep) annotateSleep(sleep, { isAwakeGapConfirmed: true }, t('sleepAmount.gapConfirmed'));
  }

  switch (step.type) {
    case 'endTimer': {
      const editSleep = () => openLogSheet({ type: 'sleep', event: forgottenSleep });
      return [{ label: t('today.toggle.setEnd'), onPress: editSleep }];
    }
    case 'addNight': {
      const addNight = () => openLogSheet({ type: 'sleep', initialTimes: suggestLastNight(input, schedule) });
      return [{ label: t('sleepAmount.addSleep'), onPress: addNight }];
    }
    case 'fillGap': {
      const { gap } = step;
      const addSleep = () =>
        openLogSheet({ type: 'sleep', initialTimes: suggestGapSleep(baby, gap, schedule.rule) });
      const addAction = { label: t('sleepAmount.addSleep'), onPress: addSleep };
      const confirmAction = {
        label: t('today.notice.unloggedSleep.decline'),
        onPress: () => confirmAwakeGap(gap),
      };
      return gap.isConfirmable ? [addAction, confirmAction] : [addAction];
    }
    default:
      return undefined;
  }
}

export function NextStepCard() {
  const context = useTextContext();
  const step = useBabySelector(selectNextStep);
  const values = { name: useBaby().name, ...getStepValues(step, context) };
  return (
    <NoticeCard
      icon={STEP_ICONS[step.type]}
      tone="nap"
      title={context.t(`sleepAmount.step.${step.type}.title`, values)}
      message={context.t(`sleepAmount.step.${step.type}.message`, values)}
      actions={useStepActions(step)}
    />
  );
}
