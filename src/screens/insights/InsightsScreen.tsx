import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/screen/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { MONTH_DAY_COUNT, WEEK_DAY_COUNT, type Insights } from '../../domain/insights/insights';
import type { CalendarDate } from '../../domain/time/calendar';
import { useBaby, useBabySelector } from '../../hooks/useBaby';
import { useHasFeature } from '../../hooks/useHasFeature';
import { useIsLogLoading } from '../../hooks/useIsLogLoading';
import { openTab } from '../../navigation/routes';
import { selectIsLogLoaded } from '../../store/events/eventSelectors';
import { BabyTabHeader } from '../babySwitcher/BabyTabHeader';
import { LockedState } from '../premium/LockedState';
import { CareAverages, SleepAverages } from './AverageCards';
import { DaySheet } from './DaySheet';
import { InsightsSkeleton } from './InsightsSkeleton';
import { PatternCard } from './PatternCard';
import { TotalsCard } from './TotalsCard';
import { useInsights } from './useInsights';

interface InsightCardsProps {
  insights: Insights;
  onSelectDate: (date: CalendarDate) => void;
}

/** Memoized, so that stepping through days in the sheet does not render the charts again. */
const InsightCards = memo(function InsightCards({ insights, onSelectDate }: InsightCardsProps) {
  return (
    <>
      <TotalsCard insights={insights} onSelectDate={onSelectDate} />
      <SleepAverages insights={insights} />
      <PatternCard days={insights.days} onSelectDate={onSelectDate} />
      <CareAverages averages={insights.averages} />
    </>
  );
});

function PeriodInsights({ dayCount }: { dayCount: number }) {
  const { t } = useTranslation();
  const isLogLoaded = useBabySelector(selectIsLogLoaded);
  const isLoading = useIsLogLoading();
  const insights = useInsights(dayCount);
  const [selectedDate, setSelectedDate] = useState<CalendarDate | null>(null);

  if (isLoading) return <InsightsSkeleton />;
  if (!insights) {
    const action = { label: t('insights.empty.action'), onPress: () => openTab('Today') };
    return isLogLoaded ? (
      <EmptyState
        icon="chart-bar"
        title={t('insights.empty.title', { dayCount })}
        message={t('insights.empty.message')}
        action={action}
      />
    ) : (
      <EmptyState
        icon="cloud-off-outline"
        title={t('errors.offline')}
        message={t('common.firstLoadOffline')}
        action={action}
      />
    );
  }

  const selectedDay = insights.days.find(({ date }) => date === selectedDate);
  return (
    <>
      <InsightCards insights={insights} onSelectDate={setSelectedDate} />
      {selectedDay && (
        <DaySheet
          day={selectedDay}
          days={insights.days}
          onSelectDate={setSelectedDate}
          onClose={() => setSelectedDate(null)}
        />
      )}
    </>
  );
}

export function InsightsScreen() {
  const { t } = useTranslation();
  const { id: babyId } = useBaby();
  const hasMonthlyInsights = useHasFeature('monthlyInsights');
  const [dayCount, setDayCount] = useState(WEEK_DAY_COUNT);
  const periodControl = (
    <View style={styles.periodControl}>
      <SegmentedControl
        label={t('insights.period.label')}
        options={[WEEK_DAY_COUNT, MONTH_DAY_COUNT].map((value) => ({
          value,
          label: t('insights.period.days', { dayCount: value }),
        }))}
        value={dayCount}
        onChange={setDayCount}
      />
    </View>
  );
  return (
    <Screen header={<BabyTabHeader title={t('common.tabs.Insights')} trailing={periodControl} />}>
      {dayCount === MONTH_DAY_COUNT && !hasMonthlyInsights ? (
        <LockedState feature="monthlyInsights" />
      ) : (
        <PeriodInsights key={`${babyId}:${dayCount}`} dayCount={dayCount} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  periodControl: { minWidth: 168 },
});
