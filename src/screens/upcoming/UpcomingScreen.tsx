import { upperFirst } from 'es-toolkit/string';
import { useState } from 'react';

import { Badge } from '../../components/Badge';
import { ErrorMessage } from '../../components/ErrorMessage';
import { IconButton } from '../../components/IconButton';
import { ListSkeleton } from '../../components/ListSkeleton';
import { NoticeCard } from '../../components/NoticeCard';
import { Screen } from '../../components/screen/Screen';
import { StackHeader } from '../../components/screen/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { estimateDay } from '../../domain/upcoming/upcomingDay';
import { useBaby, useBabySelector } from '../../hooks/useBaby';
import { useIsLogLoading } from '../../hooks/useIsLogLoading';
import { useRequest } from '../../hooks/useRequest';
import { useServices } from '../../hooks/useServices';
import { selectPlanInput } from '../../store/schedule/scheduleSelectors';
import { selectAverageWake, selectUpcomingDays } from '../../store/upcoming/upcomingSelectors';
import { StageComparison } from '../growth/StageComparison';
import { PremiumGate } from '../premium/PremiumGate';
import { useTextContext } from '../today/textContext';
import { DateStrip } from './DateStrip';
import { EstimatedDay } from './EstimatedDay';
import { TypicalRhythm } from './TypicalRhythm';
import { getShareText } from './upcomingText';

function UpcomingDays() {
  const context = useTextContext();
  const { t, formatDate, formatMinuteOfDay } = context;
  const { runRequest, errorMessage } = useRequest();
  const { device } = useServices();
  const { name } = useBaby();
  const input = useBabySelector(selectPlanInput);
  const days = useBabySelector(selectUpcomingDays);
  const wake = useBabySelector(selectAverageWake);
  const isLoading = useIsLogLoading();
  const [selectedDate, setSelectedDate] = useState(days[0]?.date);
  // The selected date leaves the list when its day begins.
  const day = days.find(({ date }) => date === selectedDate) ?? days[0];

  if (isLoading || !day) {
    return (
      <Screen header={<StackHeader title={t('upcoming.title')} />}>
        <ListSkeleton isTimeline rowCount={5} />
      </Screen>
    );
  }

  const estimate = estimateDay(input, day, wake);
  const wakeSource = t(wake.dayCount > 0 ? 'upcoming.fromAverageWake' : 'upcoming.fromUsualWake', {
    name,
    time: formatMinuteOfDay(wake.minuteOfDay),
  });
  const shareButton = (
    <IconButton
      icon="export-variant"
      label={t('upcoming.share.action')}
      color="primary"
      hasBackground={false}
      onPress={() => runRequest(() => device.shareText(getShareText(name, day, estimate, context)))}
    />
  );

  return (
    <Screen header={<StackHeader title={t('upcoming.title')} trailing={shareButton} />}>
      <ErrorMessage message={errorMessage} />
      <DateStrip days={days} selectedDate={day.date} onSelect={setSelectedDate} />
      <SectionHeader
        title={upperFirst(formatDate(day.date, 'long'))}
        subtitle={estimate ? wakeSource : t('upcoming.rhythm.noClockTimes')}
        trailing={<Badge label={t('upcoming.estimate')} tone="notice" />}
      />
      {day.stageChange && (
        <NoticeCard icon="sprout" title={t(`upcoming.stageChange.${day.stageChange.type}`)}>
          <StageComparison change={day.stageChange} />
        </NoticeCard>
      )}
      {estimate ? <EstimatedDay estimate={estimate} /> : <TypicalRhythm rule={day.rule} />}
    </Screen>
  );
}

export function UpcomingScreen() {
  return (
    <PremiumGate feature="upcoming">
      <UpcomingDays />
    </PremiumGate>
  );
}
