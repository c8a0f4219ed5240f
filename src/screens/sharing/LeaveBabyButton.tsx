import { useTranslation } from 'react-i18next';

import { ConfirmedRequestButton } from '../../components/ConfirmedRequestButton';
import { useBaby } from '../../hooks/useBaby';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectOutboxEntries } from '../../store/events/eventSelectors';
import { leaveBaby } from '../../store/sharing/sharingThunks';
import { getConfirmedActionText } from './confirmedActionText';
import { useReturnToToday } from './useReturnToToday';

export function LeaveBabyButton() {
  const { t } = useTranslation();
  const { id, name } = useBaby();
  const dispatch = useAppDispatch();
  const returnToToday = useReturnToToday();
  const hasUnsentChanges = useAppSelector((state) =>
    selectOutboxEntries(state).some(({ revision }) => revision.babyId === id),
  );
  const { dialog, ...text } = getConfirmedActionText(t, 'leave', name);
  return (
    <ConfirmedRequestButton
      {...text}
      variant="destructiveText"
      dialog={hasUnsentChanges ? { ...dialog, message: t('sharing.leave.unsentMessage') } : dialog}
      sendRequest={(requestId) => dispatch(leaveBaby(id, requestId))}
      onSuccess={returnToToday}
    />
  );
}
