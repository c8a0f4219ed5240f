import type { SleepContent } from '../domain/events/event';
import type { Sleep } from '../domain/events/sleep';
import { saveSleep } from '../store/events/sleepThunks';
import { useBaby } from './useBaby';
import { useLogFeedback } from './useLogFeedback';
import { useAppDispatch } from './useStore';

type SleepAnnotation = Partial<Pick<SleepContent, 'isMorningWake' | 'isAwakeGapConfirmed'>>;

/** Returns a function that stores a caregiver's answer on `sleep`, so that every phone plans from it. */
export function useSleepAnnotation() {
  const { confirmSleepChange } = useLogFeedback();
  const dispatch = useAppDispatch();
  const baby = useBaby();
  return (sleep: Sleep, annotation: SleepAnnotation, toastMessage: string) =>
    confirmSleepChange(toastMessage, dispatch(saveSleep(baby, { ...sleep, ...annotation }, [sleep])));
}
