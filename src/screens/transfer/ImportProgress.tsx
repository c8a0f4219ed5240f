import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Layout';
import { useConfirmation } from '../../components/overlays/DialogProvider';
import { Text } from '../../components/Text';
import { useTheme } from '../../theme/theme';
import { radii, spacing } from '../../theme/tokens';
import { OfflineNotice } from './OfflineNotice';
import { ImportFrame } from './TransferFrame';

interface ProgressProps {
  addedCount: number;
  totalCount: number;
}

export function ImportProgressBar({ addedCount, totalCount }: ProgressProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const percent = Math.round((addedCount / totalCount) * 100);
  return (
    <Column gap="sm" style={styles.progress}>
      <View
        accessible
        role="progressbar"
        aria-label={t('transfer.import.title')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={[styles.bar, { backgroundColor: colors.border }]}
      >
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.primary }]} />
      </View>
      <Text isTabular variant="captionStrong" color="textSecondary" align="center">
        {t('transfer.writing.progress', { addedCount, totalCount })}
      </Text>
    </Column>
  );
}

/** Leaving the screen stops the import, so it asks first. */
export function ImportProgress(progress: ProgressProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();

  usePreventRemove(true, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: t('transfer.stop.title'),
      message: t('transfer.stop.message'),
      confirmLabel: t('transfer.stop.confirm'),
      cancelLabel: t('transfer.stop.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  return (
    <ImportFrame>
      <OfflineNotice message={t('transfer.import.offline')} />
      <EmptyState
        icon="tray-arrow-down"
        title={t('transfer.writing.title')}
        message={t('transfer.writing.message')}
      >
        <ImportProgressBar {...progress} />
      </EmptyState>
    </ImportFrame>
  );
}

const styles = StyleSheet.create({
  progress: { paddingTop: spacing.md },
  bar: { height: 10, borderRadius: radii.pill, overflow: 'hidden' },
});
