import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/screen/Screen';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsOffline } from '../../store/sync/syncSelectors';
import { sizes, spacing } from '../../theme/tokens';
import { useSignOut } from '../account/useSignOut';
import { TodaySkeleton } from '../today/TodaySkeleton';

/** Shown after the first sign-in on a device, until the server has said which babies the user has. */
export function LoadingScreen() {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const isOnline = !useAppSelector(selectIsOffline);
  return (
    <Screen footer={<Button label={t('common.signOut')} variant="text" onPress={signOut} />}>
      {isOnline ? (
        <View style={styles.belowHeader}>
          <TodaySkeleton />
        </View>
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

const styles = StyleSheet.create({
  // The height of Today's header, so that the skeleton does not move when Today replaces this screen.
  belowHeader: { paddingTop: sizes.touchTarget + 2 * spacing.sm },
});
