import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { EVENT_TYPE_APPEARANCE } from '../../components/eventAppearance';
import { Column } from '../../components/Layout';
import { ListSkeleton } from '../../components/ListSkeleton';
import { FREE_HISTORY_DAYS, type HistoryFilter } from '../../domain/history/historyItems';
import { useAppNavigation } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';
import { LockedLink } from '../premium/LockedLink';
import { useOlderDays } from './useOlderDays';

/** Fills the screen while there is no entry to list. */
export function EmptyHistory({ filter, onAdd }: { filter: HistoryFilter; onAdd: () => void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { status, errorMessage, retryAction } = useOlderDays(filter);
  const icon = filter === 'all' ? 'clock-outline' : EVENT_TYPE_APPEARANCE[filter].icon;
  const addAction = { label: t('history.add'), onPress: onAdd };

  switch (status) {
    case 'idle':
    case 'loading':
      return <ListSkeleton isTimeline rowCount={6} />;
    case 'offline':
      return (
        <EmptyState
          icon="cloud-off-outline"
          title={t('errors.offline')}
          message={t('history.offline')}
          action={addAction}
        />
      );
    case 'failed':
      return (
        <EmptyState
          icon="alert-outline"
          title={t('history.loadFailed')}
          message={errorMessage}
          action={retryAction}
        />
      );
    case 'locked':
      return (
        <Column style={styles.locked}>
          <EmptyState
            icon={icon}
            title={t('history.empty.title.recent', { days: FREE_HISTORY_DAYS })}
            message={t('history.empty.hint')}
            action={addAction}
          />
          <LockedLink feature="fullHistory" />
        </Column>
      );
    case 'complete':
      return (
        <EmptyState
          icon={icon}
          title={t(`history.empty.title.${filter}`)}
          message={t(filter === 'all' ? 'history.empty.firstEntry' : 'history.empty.hint')}
          action={addAction}
        >
          <Button label={t('history.import')} variant="text" onPress={() => navigation.navigate('Import')} />
        </EmptyState>
      );
  }
}

const styles = StyleSheet.create({
  locked: { flexGrow: 1, paddingBottom: spacing.lg },
});
