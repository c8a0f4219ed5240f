import { Screen } from '../../components/screen/Screen';
import { useBaby } from '../../hooks/useBaby';
import { useIsLogLoading } from '../../hooks/useIsLogLoading';
import { FullScheduleCountdown } from '../advice/FullScheduleCountdown';
import { CareSummary } from '../log/CareSummary';
import { ScheduleUpsell } from '../premium/ScheduleUpsell';
import { SleepAmountCard } from '../sleepAmount/SleepAmountCard';
import { ActionBar } from './ActionBar';
import { ScheduleHero } from './hero/ScheduleHero';
import { TodayNotice } from './notices/TodayNotice';
import { TodayTimeline } from './timeline/TodayTimeline';
import { TodayHeader } from './TodayHeader';
import { TodaySkeleton } from './TodaySkeleton';

export function TodayScreen() {
  const { id: babyId } = useBaby();
  const isLoading = useIsLogLoading();
  return (
    <Screen header={<TodayHeader />} footer={<ActionBar />}>
      {isLoading ? (
        <TodaySkeleton />
      ) : (
        <>
          <ScheduleHero />
          <TodayNotice />
          <SleepAmountCard />
          <CareSummary />
          <TodayTimeline key={babyId} />
          <FullScheduleCountdown />
          <ScheduleUpsell />
        </>
      )}
    </Screen>
  );
}
