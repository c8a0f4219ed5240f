import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChipRow } from '../../components/ChipRow';
import { Icon } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { CalendarDate } from '../../domain/time/calendar';
import type { UpcomingDay } from '../../domain/upcoming/upcomingDay';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../theme/theme';
import { radii, spacing } from '../../theme/tokens';

interface DateStripProps {
  days: UpcomingDay[];
  selectedDate: CalendarDate;
  onSelect: (date: CalendarDate) => void;
}

export function DateStrip({ days, selectedDate, onSelect }: DateStripProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { colors } = useTheme();
  const selectedColors = { backgroundColor: colors.primary, borderColor: colors.primary };
  const defaultColors = { backgroundColor: colors.surface, borderColor: colors.border };

  return (
    <ChipRow label={t('upcoming.pickDate')}>
      {days.map(({ date, stageChange }) => {
        const isSelected = date === selectedDate;
        const textColor = isSelected ? 'onPrimary' : 'text';
        return (
          <Touchable
            key={date}
            role="radio"
            aria-checked={isSelected}
            accessibilityHint={stageChange ? t(`upcoming.stageChange.${stageChange.type}`) : undefined}
            onPress={() => onSelect(date)}
            style={[styles.date, isSelected ? selectedColors : defaultColors]}
          >
            <Text variant="caption" color={textColor}>
              {formatDate(date, 'weekday')}
            </Text>
            <Text variant="heading" color={textColor}>
              {new Date(date).getUTCDate()}
            </Text>
            {stageChange && (
              <Column
                align="center"
                justify="center"
                style={[styles.marker, { backgroundColor: colors.accent }]}
              >
                <Icon name="sprout" size={13} color="onAccent" />
              </Column>
            )}
          </Touchable>
        );
      })}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  date: {
    alignItems: 'center',
    minWidth: 52,
    marginTop: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 1,
  },
  marker: { position: 'absolute', top: -8, right: -6, width: 20, height: 20, borderRadius: radii.pill },
});
