import { useTranslation } from 'react-i18next';

import { NoticeCard } from '../../components/NoticeCard';
import { Screen } from '../../components/screen/Screen';
import { StackHeader } from '../../components/screen/ScreenHeader';
import { ScreenIntro } from '../../components/screen/ScreenIntro';
import { useBaby, useBabySelector } from '../../hooks/useBaby';
import { selectIsOwner } from '../../store/babies/babySelectors';
import { InviteSection } from './InviteSection';
import { LeaveBabyButton } from './LeaveBabyButton';
import { MemberList } from './MemberList';

export function SharingScreen() {
  const { t } = useTranslation();
  const { id, name } = useBaby();
  const isOwner = useBabySelector(selectIsOwner);
  return (
    <Screen key={id} header={<StackHeader title={t('more.Sharing.title')} />}>
      <ScreenIntro
        icon="account-heart-outline"
        title={t('sharing.title', { name })}
        message={t('sharing.message')}
      />
      {isOwner ? (
        <InviteSection />
      ) : (
        <NoticeCard icon="account-key-outline" tone="nap" title={t('sharing.ownerInvites')} />
      )}
      <MemberList />
      {!isOwner && <LeaveBabyButton />}
    </Screen>
  );
}
