import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/screen/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsOnline } from '../../store/runtime/runtimeSlice';

/** Shown after the first sign-in on a device, until the server has said which babies the user has. */
export function LoadingScreen() {
  const { t } = useTranslation();
  const { auth } = useServices();
  const isOnline = useAppSelector(selectIsOnline);
  return (
    <Screen footer={<Button label={t('common.signOut')} variant="text" onPress={auth.signOut} />}>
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
