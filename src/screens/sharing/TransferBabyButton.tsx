import { useTranslation } from 'react-i18next';

import { ConfirmedRequestButton } from '../../components/ConfirmedRequestButton';
import type { Membership } from '../../domain/baby/baby';
import { useAppDispatch } from '../../hooks/useStore';
import { transferBaby } from '../../store/sharing/sharingThunks';
import { getConfirmedActionText } from './confirmedActionText';

interface TransferBabyButtonProps {
  newOwner: Membership;
  onSuccess?: () => void;
}

export function TransferBabyButton({ newOwner, onSuccess }: TransferBabyButtonProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <ConfirmedRequestButton
      {...getConfirmedActionText(t, 'transfer', newOwner.displayName)}
      variant="secondary"
      icon="account-key-outline"
      sendRequest={(requestId) => dispatch(transferBaby(newOwner, requestId))}
      onSuccess={onSuccess}
    />
  );
}
