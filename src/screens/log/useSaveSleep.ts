import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '../../components/overlays/DialogProvider';
import type { SleepContent } from '../../domain/events/event';
import type { Sleep } from '../../domain/events/sleep';
import { rebaseSleepEdit } from '../../domain/events/sleepChanges';
import { findSleepConflict, mergeOverlappingSleeps } from '../../domain/events/sleepConflict';
import { useBaby } from '../../hooks/useBaby';
import { useFormatters } from '../../hooks/useFormatters';
import { useLogFeedback } from '../../hooks/useLogFeedback';
import { useAppStore } from '../../hooks/useStore';
import { selectSleeps } from '../../store/events/eventSelectors';
import { saveSleep } from '../../store/events/sleepThunks';

/** Saves a sleep form after checking it against the rest of the log. `editedSleep` is unset for a new sleep. */
export function useSaveSleep(editedSleep: Sleep | undefined, onSaved: () => void) {
  const { t } = useTranslation();
  const { formatTime, formatTimeRange } = useFormatters();
  const requestConfirmation = useConfirmation();
  const { confirmSleepChange } = useLogFeedback();
  const store = useAppStore();
  const baby = useBaby();
  const [isAlreadyRunning, setIsAlreadyRunning] = useState(false);
  const isSavedRef = useRef(false);

  const formatSpan = ({ start, end }: SleepContent) =>
    end === null ? t('log.overlap.openSpan', { time: formatTime(start) }) : formatTimeRange({ start, end });

  function commitSleep(message: string, content: SleepContent, replacedSleeps: Sleep[]) {
    // The form stays tappable while the sheet closes.
    if (isSavedRef.current) return;
    isSavedRef.current = true;
    confirmSleepChange(message, store.dispatch(saveSleep(baby, content, replacedSleeps)));
    onSaved();
  }

  async function submitSleep(draft: SleepContent) {
    if (isSavedRef.current) return;
    const sleeps = selectSleeps(store.getState(), baby);
    const current =
      sleeps.find((sleep) => sleep.sourceEvents.some(({ id }) => id === editedSleep?.id)) ?? editedSleep;
    const content = editedSleep && current ? rebaseSleepEdit(editedSleep, draft, current) : draft;
    const replacedSleeps = current ? [current] : [];
    const conflict = findSleepConflict(
      content,
      sleeps.filter((sleep) => sleep !== current),
    );
    setIsAlreadyRunning(conflict?.type === 'alreadyRunning');

    if (!conflict) commitSleep(t('log.saved.sleep'), content, replacedSleeps);
    if (conflict?.type !== 'overlap') return;
    const [first] = conflict.sleeps;
    const merged = mergeOverlappingSleeps(content, conflict.sleeps);
    const shouldMerge = await requestConfirmation({
      title: t('log.overlap.title'),
      message: t(`log.overlap.${first.kind}`, { existing: formatSpan(first), merged: formatSpan(merged) }),
      confirmLabel: t('log.overlap.merge'),
    });
    if (shouldMerge) commitSleep(t('log.overlap.done'), merged, [...replacedSleeps, ...conflict.sleeps]);
  }

  return { submitSleep, isAlreadyRunning };
}
