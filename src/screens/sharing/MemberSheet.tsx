import { useTranslation } from 'react-i18next';

import { ConfirmedRequestButton } from '../../components/ConfirmedRequestButton';
import { Sheet } from '../../components/overlays/Sheet';
import { Text } from '../../components/Text';
import type { Membership } from '../../domain/baby/baby';
import { useAppDispatch } from '../../hooks/useStore';
import { revokeMember } from '../../store/sharing/sharingThunks';
import { getConfirmedActionText } from './confirmedActionText';
import { TransferBabyButton } from './TransferBabyButton';

export function MemberSheet({ member, onClose }: { member: Membership; onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Sheet title={member.displayName} onRequestClose={onClose}>
      <Text color="textSecondary">{t('sharing.members.permissions')}</Text>
      <TransferBabyButton newOwner={member} onSuccess={onClose} />
      <ConfirmedRequestButton
        {...getConfirmedActionText(t, 'remove', member.displayName)}
        variant="destructive"
        icon="account-remove-outline"
        sendRequest={(requestId) => dispatch(revokeMember(member, requestId))}
        onSuccess={onClose}
      />
    </Sheet>
  );
}
