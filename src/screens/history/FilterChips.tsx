import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { EVENT_TYPE_APPEARANCE } from '../../components/eventAppearance';
import { EVENT_TYPES } from '../../domain/events/event';
import type { HistoryFilter } from '../../domain/history/historyItems';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { spacing } from '../../theme/tokens';

interface FilterChipsProps {
  value: HistoryFilter;
  onChange: (filter: HistoryFilter) => void;
}

export function FilterChips({ value, onChange }: FilterChipsProps) {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  return (
    <View style={styles.container}>
      <ChipRow label={t('history.filter')}>
        <Chip label={t('history.all')} isSelected={value === 'all'} onPress={() => onChange('all')} />
        {EVENT_TYPES.map((type) => (
          <Chip
            key={type}
            tone={EVENT_TYPE_APPEARANCE[type].tone}
            icon={isCompact ? undefined : EVENT_TYPE_APPEARANCE[type].icon}
            label={t(`common.eventType.${type}`)}
            isSelected={value === type}
            onPress={() => onChange(type)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: -spacing.sm, paddingHorizontal: spacing.lg },
});
