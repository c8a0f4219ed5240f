import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useConfirmation } from '../../components/overlays/DialogProvider';
import type { BabyEvent } from '../../domain/events/event';
import type { EventChange } from '../../domain/events/revision';
import { useBaby } from '../../hooks/useBaby';
import { useLogFeedback } from '../../hooks/useLogFeedback';
import { useAppDispatch } from '../../hooks/useStore';
import { applyEventChanges } from '../../store/events/eventThunks';
import { useSheetControls } from './sheetControls';

export function DeleteEventButton({ events }: { events: readonly BabyEvent[] }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const { confirmChange } = useLogFeedback();
  const { closeSheet, runWhileOpen } = useSheetControls();
  const dispatch = useAppDispatch();
  const baby = useBaby();

  async function deleteEvents() {
    const isConfirmed = await requestConfirmation({
      title: t('log.delete.title'),
      message: t('log.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const changes = events.map((previous): EventChange => ({ operation: 'delete', previous }));
    confirmChange(t('log.delete.done'), dispatch(applyEventChanges(baby.id, changes)));
    closeSheet();
  }

  return (
    <Button
      label={t('log.delete.action')}
      variant="destructiveText"
      icon="trash-can-outline"
      onPress={() => runWhileOpen(deleteEvents)}
    />
  );
}
