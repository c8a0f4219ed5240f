import { isEqual } from 'es-toolkit/predicate';
import { upperFirst } from 'es-toolkit/string';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { findRunningSleep } from '../../domain/events/sleep';
import { convertToMl } from '../../domain/events/volume';
import { summarizeDay } from '../../domain/history/daySummary';
import type { HistoryDay, HistoryFilter } from '../../domain/history/historyItems';
import { useBabySelector } from '../../hooks/useBaby';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppSelector } from '../../hooks/useStore';
import { selectToday } from '../../store/babies/babySelectors';
import { selectVolumeUnit } from '../../store/preferences/preferenceSelectors';
import { selectNow } from '../../store/runtime/runtimeSlice';
import { spacing } from '../../theme/tokens';
import { joinDetails } from '../log/useEventText';

interface DayHeaderProps {
  day: HistoryDay;
  /** A filter on one type adds that type's details to the summary. */
  filter: HistoryFilter;
}

export const DayHeader = memo(function DayHeader({ day, filter }: DayHeaderProps) {
  const { t } = useTranslation();
  const { formatDuration, formatRelativeDate, formatVolume } = useFormatters();
  const today = useBabySelector(selectToday);
  const unit = useAppSelector(selectVolumeUnit);
  // Only a day with a running sleep changes with the minute.
  const now = useAppSelector((state) => (findRunningSleep(day.sleeps) ? selectNow(state) : day.end));
  const summary = summarizeDay(day, now, unit);
  const { totalMinutes, napCount, feedingCount, bottleAmount, breastMinutes, diaperCount } = summary;
  const isCurrentYear = day.date.slice(0, 4) === today.slice(0, 4);

  const details = joinDetails(
    napCount > 0 &&
      t('history.summary.naps', { count: napCount, duration: formatDuration(summary.napMinutes) }),
    feedingCount > 0 && t('history.summary.feedings', { count: feedingCount }),
    filter === 'feeding' &&
      joinDetails(
        bottleAmount > 0 && formatVolume(convertToMl(bottleAmount, unit)),
        breastMinutes > 0 && t('history.summary.breast', { duration: formatDuration(breastMinutes) }),
      ),
    diaperCount > 0 && t('history.summary.diapers', { count: diaperCount }),
    filter === 'diaper' &&
      joinDetails(
        t('history.summary.wet', { count: summary.wetCount }),
        t('history.summary.dirty', { count: summary.dirtyCount }),
      ),
  );

  return (
    <View style={styles.header}>
      <SectionHeader
        title={upperFirst(formatRelativeDate(day.date, today, isCurrentYear ? 'long' : 'withYear'))}
        trailing={
          totalMinutes > 0 && (
            <Text variant="captionStrong" color="nap">
              {t('history.summary.sleep', { duration: formatDuration(totalMinutes) })}
            </Text>
          )
        }
      />
      {details !== '' && (
        <Text variant="caption" color="textSecondary">
          {details}
        </Text>
      )}
    </View>
  );
}, isEqual);

const styles = StyleSheet.create({
  header: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});
