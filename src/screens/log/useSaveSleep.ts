import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '../../components/overlays/DialogProvider';
import { findCurrentSleep } from '../../domain/events/currentSleep';
import type { SleepContent } from '../../domain/events/event';
import type { Sleep } from '../../domain/events/sleep';
import { rebaseSleepEdit } from '../../domain/events/sleepChanges';
import { findSleepConflict, mergeOverlappingSleeps } from '../../domain/events/sleepConflict';
import { useBaby } from '../../hooks/useBaby';
import { useAppStore } from '../../hooks/useStore';
import { saveSleep } from '../../store/events/sleepThunks';
import { selectSleepsAround } from '../../store/history/historySelectors';
import { useEventText } from './useEventText';
import { useFinishSave } from './useFinishSave';

/** Saves a sleep form after checking it against the rest of the log. `editedSleep` is unset for a new sleep. */
export function useSaveSleep(editedSleep: Sleep | undefined) {
  const { t } = useTranslation();
  const { formatSleepSpan } = useEventText();
  const requestConfirmation = useConfirmation();
  const finishSave = useFinishSave();
  const store = useAppStore();
  const baby = useBaby();
  const [isAlreadyRunning, setIsAlreadyRunning] = useState(false);

  function commitSleep(message: string, content: SleepContent, replacedSleeps: Sleep[]) {
    finishSave('sleep', message, store.dispatch(saveSleep(baby, content, replacedSleeps)));
  }

  async function submitSleep(draft: SleepContent) {
    const sleeps = selectSleepsAround(store.getState(), baby, [draft, editedSleep ?? draft]);
    const current = editedSleep && (findCurrentSleep(sleeps, editedSleep) ?? editedSleep);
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
      message: t(`log.overlap.${first.kind}`, {
        existing: formatSleepSpan(first),
        merged: formatSleepSpan(merged),
      }),
      confirmLabel: t('log.overlap.merge'),
    });
    if (shouldMerge) commitSleep(t('log.overlap.done'), merged, [...replacedSleeps, ...conflict.sleeps]);
  }

  return { submitSleep, isAlreadyRunning };
}
