import { useTranslation } from 'react-i18next';

import type { Baby } from '../../domain/baby/baby';
import { getMinutesBetween } from '../../domain/time/duration';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppSelector } from '../../hooks/useStore';
import { selectForgottenSleep } from '../../store/events/eventSelectors';
import { selectNow } from '../../store/runtime/runtimeSlice';
import { selectSchedule } from '../../store/schedule/scheduleSelectors';

/** Returns "Awake for …" or "Sleeping for …", and claims neither when the log is too old to tell. */
export function useStateLabel(baby: Baby): string {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const sleepState = useAppSelector((state) => selectSchedule(state, baby).state);
  const now = useAppSelector(selectNow);
  const forgottenSleep = useAppSelector((state) => selectForgottenSleep(state, baby));
  if (sleepState.type === 'unknown')
    return t(forgottenSleep ? 'today.state.timerRunning' : 'today.state.unknown');
  const isAsleep = sleepState.type === 'napping' || sleepState.type === 'nightSleep';
  const duration = formatDuration(getMinutesBetween(sleepState.since, now));
  return t(isAsleep ? 'today.state.sleepingFor' : 'today.state.awakeFor', { duration });
}
