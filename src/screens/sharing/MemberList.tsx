import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar';
import { getAvatarTone } from '../../components/avatarTone';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { ListSkeleton } from '../../components/ListSkeleton';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { MAX_MEMBER_COUNT, type Membership } from '../../domain/baby/baby';
import { sortMembers } from '../../domain/sharing/members';
import { getCalendarDate } from '../../domain/time/zonedTime';
import { useBaby, useBabySelector } from '../../hooks/useBaby';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsOwner, selectMembers } from '../../store/babies/babySelectors';
import { selectIsOnline, selectUserId } from '../../store/runtime/runtimeSlice';
import type { Tone } from '../../theme/colors';
import { MemberSheet } from './MemberSheet';

interface MemberRowProps {
  member: Membership;
  tone: Tone;
  onManage: () => void;
}

function MemberRow({ member, tone, onManage }: MemberRowProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { timeZone } = useBaby();
  const isCompact = useIsCompactLayout();
  const isCurrentUser = useAppSelector(selectUserId) === member.userId;
  const canManage = useBabySelector(selectIsOwner) && !isCurrentUser;
  const name = member.displayName;
  const date = formatDate(getCalendarDate(member.joinedAt, timeZone), 'withYear');
  const isOwnerRow = member.role === 'owner';
  const ownerBadge = isOwnerRow && !isCompact && <Badge label={t('sharing.members.owner')} tone="nap" />;

  return (
    <ListRow
      leading={<Avatar name={name} tone={tone} />}
      title={isCurrentUser ? t('sharing.members.currentUser', { name }) : name}
      subtitle={isOwnerRow && isCompact ? t('sharing.members.owner') : t('sharing.members.since', { date })}
      trailing={canManage ? <Icon name="dots-horizontal" /> : ownerBadge}
      onPress={canManage ? onManage : undefined}
    />
  );
}

export function MemberList() {
  const { t } = useTranslation();
  const members = sortMembers(useBabySelector(selectMembers));
  const isOnline = useAppSelector(selectIsOnline);
  const [selectedUserId, setSelectedUserId] = useState<string | null>(null);
  const selectedMember = members.find((member) => member.userId === selectedUserId);

  if (members.length === 0) return isOnline && <ListSkeleton rowCount={2} />;
  return (
    <>
      <SectionHeader
        title={t('sharing.members.title')}
        trailing={
          <Text variant="caption" color="textSecondary">
            {t('sharing.members.count', { memberCount: members.length, limit: MAX_MEMBER_COUNT })}
          </Text>
        }
      />
      <ListGroup>
        {members.map((member, index) => (
          <MemberRow
            key={member.userId}
            member={member}
            tone={getAvatarTone(index)}
            onManage={() => setSelectedUserId(member.userId)}
          />
        ))}
      </ListGroup>
      {selectedMember && <MemberSheet member={selectedMember} onClose={() => setSelectedUserId(null)} />}
    </>
  );
}
