import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { ErrorMessage } from '../../components/ErrorMessage';
import { ListSkeleton } from '../../components/ListSkeleton';
import { NoticeCard } from '../../components/NoticeCard';
import { OfflineCard } from '../../components/OfflineCard';
import { MAX_MEMBER_COUNT } from '../../domain/baby/baby';
import { INVITE_VALIDITY_DAYS, type Invite } from '../../domain/sharing/invite';
import { useBaby, useBabySelector } from '../../hooks/useBaby';
import { useHasFeature } from '../../hooks/useHasFeature';
import { useRequest } from '../../hooks/useRequest';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectMembers } from '../../store/babies/babySelectors';
import { selectIsOnline } from '../../store/runtime/runtimeSlice';
import { createInvite } from '../../store/sharing/sharingThunks';
import { LockedCard } from '../premium/LockedCard';
import { InviteCard } from './InviteCard';
import { useOpenInvites } from './useOpenInvites';

interface NewInviteProps {
  openInviteCount: number;
  onCreated: (invite: Invite) => void;
}

/** The button that creates an invite, or the reason why none can be created. */
function NewInvite({ openInviteCount, onCreated }: NewInviteProps) {
  const { t } = useTranslation();
  const { runRequest, isPending, errorMessage } = useRequest();
  const dispatch = useAppDispatch();
  const baby = useBaby();
  const memberCount = useBabySelector(selectMembers).length;
  const canInvite = useHasFeature('invites');
  const isFirstInvite = openInviteCount === 0;

  if (memberCount + openInviteCount >= MAX_MEMBER_COUNT) {
    return (
      <NoticeCard
        icon="account-group-outline"
        tone="nap"
        title={t('sharing.full.title', { limit: MAX_MEMBER_COUNT })}
        message={t(memberCount < MAX_MEMBER_COUNT ? 'sharing.full.revokeCode' : 'sharing.full.removeMember')}
      />
    );
  }
  if (!canInvite) return <LockedCard feature="invites" />;

  const button = (
    <>
      <Button
        label={t(isFirstInvite ? 'sharing.newInvite.first' : 'sharing.newInvite.another')}
        variant={isFirstInvite ? 'primary' : 'text'}
        icon="account-plus-outline"
        isLoading={isPending}
        onPress={() => runRequest((requestId) => dispatch(createInvite(baby.id, requestId)).then(onCreated))}
      />
      <ErrorMessage message={errorMessage} />
    </>
  );
  if (!isFirstInvite) return button;
  return (
    <Card>
      <CardHeader
        icon="email-heart-outline"
        tone="feeding"
        title={t('sharing.newInvite.title')}
        subtitle={t('sharing.newInvite.message', { days: INVITE_VALIDITY_DAYS })}
      />
      {button}
    </Card>
  );
}

export function InviteSection() {
  const { t } = useTranslation();
  const { invites, hasFailed, retrySubscription, addInvite } = useOpenInvites(useBaby().id);
  const isOnline = useAppSelector(selectIsOnline);

  if (!invites && !isOnline) return <OfflineCard message={t('sharing.offline')} />;
  if (hasFailed) {
    return (
      <NoticeCard
        icon="alert-outline"
        title={t('sharing.loadFailed')}
        actions={[{ label: t('common.retry'), onPress: retrySubscription }]}
      />
    );
  }
  if (!invites) return <ListSkeleton rowCount={1} />;
  return (
    <>
      {invites.map((invite) => (
        <InviteCard key={invite.code} invite={invite} />
      ))}
      <NewInvite openInviteCount={invites.length} onCreated={addInvite} />
    </>
  );
}
