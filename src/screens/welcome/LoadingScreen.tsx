import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/screen/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsOffline } from '../../store/sync/syncSelectors';
import { useSignOut } from '../account/useSignOut';

/** Shown after the first sign-in on a device, until the server has said which babies the user has. */
export function LoadingScreen() {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const isOnline = !useAppSelector(selectIsOffline);
  return (
    <Screen footer={<Button label={t('common.signOut')} variant="text" onPress={signOut} />}>
      {isOnline ? (
        <Skeleton heights={[56, 276, 120, 80]} />
      ) : (
        <EmptyState
          icon="cloud-off-outline"
          title={t('errors.offline')}
          message={t('common.firstLoadOffline')}
        />
      )}
    </Screen>
  );
}
