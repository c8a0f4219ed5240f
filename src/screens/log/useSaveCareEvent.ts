import { useTranslation } from 'react-i18next';

import type { BabyEvent, DiaperContent, FeedingContent } from '../../domain/events/event';
import type { EventChange } from '../../domain/events/revision';
import { useBaby } from '../../hooks/useBaby';
import { useAppDispatch } from '../../hooks/useStore';
import { applyEventChanges } from '../../store/events/eventThunks';
import { useFinishSave } from './useFinishSave';

/** Returns a function that saves a feeding or diaper form. `previous` is unset for a new event. */
export function useSaveCareEvent(previous: BabyEvent | undefined) {
  const { t } = useTranslation();
  const finishSave = useFinishSave();
  const dispatch = useAppDispatch();
  const baby = useBaby();

  return (content: FeedingContent | DiaperContent) => {
    const change: EventChange = previous
      ? { operation: 'update', previous, content }
      : { operation: 'create', content };
    finishSave(content.type, t(`log.saved.${content.type}`), dispatch(applyEventChanges(baby.id, [change])));
  };
}
