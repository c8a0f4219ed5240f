import { useTranslation } from 'react-i18next';

import { useToast } from '../components/overlays/ToastProvider';
import type { EventChange } from '../domain/events/revision';
import { applyEventChanges } from '../store/events/eventThunks';
import { selectSchedule } from '../store/schedule/scheduleSelectors';
import { useBaby } from './useBaby';
import { useFormatters } from './useFormatters';
import { useHasSeveralBabies } from './useHasSeveralBabies';
import { useServices } from './useServices';
import { useAppStore } from './useStore';

/** Confirms a change to the active baby's log with a haptic and a toast that offers undo. */
export function useLogFeedback() {
  const { t } = useTranslation();
  const { formatTime, formatTimeRange } = useFormatters();
  const { device } = useServices();
  const showToast = useToast();
  const store = useAppStore();
  const baby = useBaby();
  const hasSeveralBabies = useHasSeveralBabies();

  function describeNextSleep(): string | undefined {
    const schedule = selectSchedule(store.getState(), baby);
    if (schedule.state.type !== 'awake') return undefined;
    if (schedule.type === 'advice') {
      const { range, phase } = schedule;
      return range && phase === 'before'
        ? t('common.nextSleep.range', { range: formatTimeRange(range) })
        : undefined;
    }
    const { nextSleep } = schedule;
    return nextSleep
      ? t(`common.nextSleep.${nextSleep.kind}`, { time: formatTime(nextSleep.start) })
      : undefined;
  }

  function confirmChange(message: string, undoChanges: EventChange[], detail?: string) {
    device.playHaptic();
    const undoChange = () => store.dispatch(applyEventChanges(baby.id, undoChanges));
    // The toast and its undo outlast a switch to another baby.
    showToast({
      message: hasSeveralBabies ? `${message} · ${baby.name}` : message,
      detail,
      action: { label: t('common.undo'), onPress: undoChange },
    });
  }

  return {
    confirmChange,
    /** Also says when the next sleep is now planned. */
    confirmSleepChange: (message: string, undoChanges: EventChange[]) =>
      confirmChange(message, undoChanges, describeNextSleep()),
  };
}
