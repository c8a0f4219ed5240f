import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ErrorMessage } from '../../components/ErrorMessage';
import { IconTile } from '../../components/IconTile';
import { Column } from '../../components/Layout';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useBaby, useBabySelector } from '../../hooks/useBaby';
import { useRequest } from '../../hooks/useRequest';
import { useAppSelector } from '../../hooks/useStore';
import { useAppNavigation } from '../../navigation/routes';
import { selectUserSettings } from '../../store/account/accountSelectors';
import { selectIsOwner } from '../../store/babies/babySelectors';
import { selectSessionUser } from '../../store/runtime/runtimeSlice';
import { PremiumSettingsRow } from '../premium/PremiumSettingsRow';
import { useReturnToToday } from '../sharing/useReturnToToday';
import { DeleteBabyButton } from './DeleteBabyButton';
import { DisplayNameSheet } from './DisplayNameSheet';
import { useSignOut } from './useSignOut';

export function AccountSection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const signOut = useSignOut();
  const returnToToday = useReturnToToday();
  const baby = useBaby();
  const isOwner = useBabySelector(selectIsOwner);
  const { runRequest, isPending, errorMessage } = useRequest();
  const { displayName } = useAppSelector(selectUserSettings);
  const user = useAppSelector(selectSessionUser);
  const [isEditingName, setIsEditingName] = useState(false);

  return (
    <>
      <SectionHeader title={t('account.title')} subtitle={user?.email} />
      <ListGroup>
        <ListRow
          leading={<IconTile icon="account-outline" tone="nap" />}
          title={t('account.name.label')}
          subtitle={displayName}
          onPress={() => setIsEditingName(true)}
        />
        <PremiumSettingsRow />
        <ListRow
          leading={<IconTile icon="information-outline" tone="neutral" />}
          title={t('settings.about.title')}
          subtitle={t('settings.about.subtitle')}
          onPress={() => navigation.navigate('About')}
        />
      </ListGroup>
      <ErrorMessage message={errorMessage} />
      <Button
        label={t('common.signOut')}
        variant="secondary"
        icon="logout"
        isLoading={isPending}
        onPress={() => runRequest(signOut)}
      />
      <Column>
        {isOwner && <DeleteBabyButton baby={baby} variant="destructiveText" onSuccess={returnToToday} />}
        <Button
          label={t('common.deleteAccount')}
          variant="destructiveText"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Column>
      {isEditingName && <DisplayNameSheet onClose={() => setIsEditingName(false)} />}
    </>
  );
}
