import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import {
  selectIsOffline,
  selectRefusedRevisions,
  selectWaitingRevisions,
} from '../../store/sync/syncSelectors';
import { setIsSyncSheetOpen } from '../../store/sync/syncStatusSlice';
import { sizes } from '../../theme/tokens';

function OfflineChip({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const count = useAppSelector((state) => selectWaitingRevisions(state).length);
  const label = count === 0 ? t('sync.chip.offline') : `${t('sync.chip.offline')} · ${count}`;

  if (isCompact && count === 0) {
    return <IconButton icon="cloud-off-outline" color="neutral" label={label} onPress={onPress} />;
  }
  return (
    <Touchable
      aria-label={count === 0 ? label : t('sync.chip.waiting', { count })}
      onPress={onPress}
      style={styles.target}
    >
      <Badge icon="cloud-off-outline" tone="neutral" label={isCompact ? String(count) : label} />
    </Touchable>
  );
}

function RefusedChip({ count, onPress }: { count: number; onPress: () => void }) {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const label = t('sync.chip.refused', { count });
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.target}>
      <Badge icon="cloud-alert" tone="error" label={isCompact ? String(count) : label} />
    </Touchable>
  );
}

/** Shows only while the app is offline or a write was refused, and opens the list of unsent entries. */
export function SyncChip() {
  const isOffline = useAppSelector(selectIsOffline);
  const refusedCount = useAppSelector((state) => selectRefusedRevisions(state).length);
  const dispatch = useAppDispatch();
  const openSheet = () => dispatch(setIsSyncSheetOpen(true));

  if (isOffline) return <OfflineChip onPress={openSheet} />;
  return refusedCount > 0 ? <RefusedChip count={refusedCount} onPress={openSheet} /> : null;
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
});
