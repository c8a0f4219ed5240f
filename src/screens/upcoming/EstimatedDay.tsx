import { NoticeCard } from '../../components/NoticeCard';
import { Text } from '../../components/Text';
import type { DayEstimate } from '../../domain/upcoming/upcomingDay';
import { useTextContext } from '../today/textContext';
import { DayTimeline, toPlannedEntry } from '../today/timeline/DayTimeline';
import { describeLongestStretch } from './upcomingText';

export function EstimatedDay({ estimate }: { estimate: DayEstimate }) {
  const context = useTextContext();
  const { t } = context;
  return (
    <>
      <DayTimeline entries={[...estimate.naps, estimate.bedtime].map((sleep) => toPlannedEntry(sleep))} />
      <NoticeCard
        icon="baby-carriage"
        tone="diaper"
        title={t('upcoming.outing.title')}
        message={describeLongestStretch(estimate, context)}
      />
      <Text variant="caption" color="textSecondary">
        {t('upcoming.caveat')}
      </Text>
    </>
  );
}
