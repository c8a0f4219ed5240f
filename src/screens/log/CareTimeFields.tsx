import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column } from '../../components/Layout';
import { spacing } from '../../theme/tokens';
import { InstantField } from './InstantField';
import { RecentTimeChips } from './RecentTimeChips';

interface CareTimeFieldsProps {
  value: number;
  error: string | undefined;
  onChange: (time: number) => void;
}

/** The time of a feeding or diaper, with shortcuts to recent times. */
export function CareTimeFields({ value, error, onChange }: CareTimeFieldsProps) {
  const { t } = useTranslation();
  return (
    <Column gap="sm" style={styles.fields}>
      <InstantField
        label={t('log.time')}
        icon="clock-outline"
        canHideLabel
        value={value}
        error={error}
        onChange={onChange}
      />
      <RecentTimeChips value={value} onChange={onChange} />
    </Column>
  );
}

const styles = StyleSheet.create({
  // The chips' touch targets already extend below their visible edge.
  fields: { marginBottom: -spacing.xs },
});
