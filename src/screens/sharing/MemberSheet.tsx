import { useTranslation } from 'react-i18next';

import { ConfirmedRequestButton } from '../../components/ConfirmedRequestButton';
import { Sheet } from '../../components/overlays/Sheet';
import { Text } from '../../components/Text';
import type { Membership } from '../../domain/baby/baby';
import { useAppDispatch } from '../../hooks/useStore';
import { revokeMember } from '../../store/sharing/sharingThunks';
import { TransferBabyButton } from './TransferBabyButton';

export function MemberSheet({ member, onClose }: { member: Membership; onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const name = member.displayName;
  return (
    <Sheet title={name} onRequestClose={onClose}>
      <Text color="textSecondary">{t('sharing.members.permissions')}</Text>
      <TransferBabyButton newOwner={member} onSuccess={onClose} />
      <ConfirmedRequestButton
        label={t('sharing.remove.label', { name })}
        variant="destructive"
        icon="account-remove-outline"
        dialog={{
          title: t('sharing.remove.title', { name }),
          message: t('sharing.remove.message', { name }),
          confirmLabel: t('sharing.remove.confirm'),
          isDestructive: true,
        }}
        sendRequest={(requestId) => dispatch(revokeMember(member, requestId))}
        successMessage={t('sharing.remove.success', { name })}
        onSuccess={onClose}
      />
    </Sheet>
  );
}
