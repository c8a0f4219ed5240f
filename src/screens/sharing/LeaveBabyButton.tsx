import { useTranslation } from 'react-i18next';

import { ConfirmedRequestButton } from '../../components/ConfirmedRequestButton';
import { useBaby } from '../../hooks/useBaby';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectOutboxEntries } from '../../store/events/eventSelectors';
import { leaveBaby } from '../../store/sharing/sharingThunks';
import { useReturnToToday } from './useReturnToToday';

export function LeaveBabyButton() {
  const { t } = useTranslation();
  const { id, name } = useBaby();
  const dispatch = useAppDispatch();
  const returnToToday = useReturnToToday();
  const hasUnsentChanges = useAppSelector((state) =>
    selectOutboxEntries(state).some(({ revision }) => revision.babyId === id),
  );
  return (
    <ConfirmedRequestButton
      label={t('sharing.leave.label', { name })}
      variant="destructiveText"
      dialog={{
        title: t('sharing.leave.title', { name }),
        message: t(hasUnsentChanges ? 'sharing.leave.unsentMessage' : 'sharing.leave.message'),
        confirmLabel: t('sharing.leave.confirm'),
        isDestructive: true,
      }}
      sendRequest={(requestId) => dispatch(leaveBaby(id, requestId))}
      successMessage={t('sharing.leave.success', { name })}
      onSuccess={returnToToday}
    />
  );
}
