import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/overlays/ToastProvider';
import type { EventType } from '../../domain/events/event';
import type { EventChange } from '../../domain/events/revision';
import { useLogFeedback } from '../../hooks/useLogFeedback';
import { useSheetControls } from './sheetControls';

/** Returns a function that reports the outcome of a save and closes the sheet. */
export function useFinishSave() {
  const { t } = useTranslation();
  const { closeSheet } = useSheetControls();
  const { confirmChange, confirmSleepChange } = useLogFeedback();
  const showToast = useToast();

  return (type: EventType, message: string, undoChanges: EventChange[]) => {
    // `applyEventChanges` drops the edit of an event that was deleted while its form was open.
    if (undoChanges.length === 0) showToast({ message: t('log.alreadyDeleted') });
    else if (type === 'sleep') confirmSleepChange(message, undoChanges);
    else confirmChange(message, undoChanges);
    closeSheet();
  };
}
