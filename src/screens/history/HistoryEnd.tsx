import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListSkeleton } from '../../components/ListSkeleton';
import { NoticeCard } from '../../components/NoticeCard';
import { OfflineCard } from '../../components/OfflineCard';
import { Text } from '../../components/Text';
import type { HistoryFilter } from '../../domain/history/historyItems';
import { spacing } from '../../theme/tokens';
import { LockedCard } from '../premium/LockedCard';
import { useOlderDays } from './useOlderDays';

/** Follows the oldest listed day. */
export function HistoryEnd({ filter }: { filter: HistoryFilter }) {
  const { t } = useTranslation();
  const { status, errorMessage, retryAction } = useOlderDays(filter);
  return (
    <View style={styles.container}>
      {(status === 'idle' || status === 'loading') && <ListSkeleton isTimeline rowCount={2} />}
      {status === 'offline' && <OfflineCard message={t('history.offline')} />}
      {status === 'failed' && (
        <NoticeCard
          icon="alert-outline"
          title={t('history.loadFailed')}
          message={errorMessage}
          actions={[retryAction]}
        />
      )}
      {status === 'locked' && <LockedCard feature="fullHistory" />}
      {status === 'complete' && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('history.complete')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: spacing.xl },
});
