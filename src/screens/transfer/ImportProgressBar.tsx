import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useTheme } from '../../theme/theme';
import { radii, spacing } from '../../theme/tokens';

export interface ProgressProps {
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

const styles = StyleSheet.create({
  progress: { paddingBottom: spacing.md },
  bar: { height: 10, borderRadius: radii.pill, overflow: 'hidden' },
});
