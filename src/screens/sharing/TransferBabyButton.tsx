import { useTranslation } from 'react-i18next';

import { ConfirmedRequestButton } from '../../components/ConfirmedRequestButton';
import type { Membership } from '../../domain/baby/baby';
import { useAppDispatch } from '../../hooks/useStore';
import { transferBaby } from '../../store/sharing/sharingThunks';

export function TransferBabyButton({
  newOwner,
  onSuccess,
}: {
  newOwner: Membership;
  onSuccess?: () => void;
}) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const name = newOwner.displayName;
  return (
    <ConfirmedRequestButton
      label={t('sharing.transfer.label', { name })}
      variant="secondary"
      icon="account-key-outline"
      dialog={{
        title: t('sharing.transfer.title', { name }),
        message: t('sharing.transfer.message', { name }),
        confirmLabel: t('sharing.transfer.confirm'),
      }}
      sendRequest={(requestId) => dispatch(transferBaby(newOwner, requestId))}
      successMessage={t('sharing.transfer.success', { name })}
      onSuccess={onSuccess}
    />
  );
}
