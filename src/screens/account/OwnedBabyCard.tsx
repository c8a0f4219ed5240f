import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { ItemText } from '../../components/ItemText';
import { Row } from '../../components/Layout';
import type { Baby } from '../../domain/baby/baby';
import { sortMembers } from '../../domain/sharing/members';
import { useAppSelector } from '../../hooks/useStore';
import { selectMembers } from '../../store/babies/babySelectors';
import { TransferBabyButton } from '../sharing/TransferBabyButton';
import { DeleteBabyButton } from './DeleteBabyButton';

/** The ways in which an owner can give up a baby before deleting their account. */
export function OwnedBabyCard({ baby }: { baby: Baby }) {
  const { t } = useTranslation();
  const members = useAppSelector((state) => selectMembers(state, baby));
  const otherMembers = sortMembers(members).filter((member) => member.userId !== baby.ownerId);
  return (
    <Card>
      <Row gap="md">
        <Avatar name={baby.name} />
        <ItemText
          title={baby.name}
          subtitle={t(
            otherMembers.length > 0 ? 'account.ownedBabies.shared' : 'account.ownedBabies.notShared',
          )}
        />
      </Row>
      {otherMembers.map((member) => (
        <TransferBabyButton key={member.userId} newOwner={member} />
      ))}
      <DeleteBabyButton baby={baby} variant="destructive" icon="trash-can-outline" />
    </Card>
  );
}
