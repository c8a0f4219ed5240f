import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Column } from '../../../components/Layout';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { getCalendarDate } from '../../../domain/time/zonedTime';
import { useBabySelector } from '../../../hooks/useBaby';
import { useLogSheet } from '../../log/LogSheetProvider';
import { DayTimeline } from './DayTimeline';
import { selectTimelineData, type TimelineData } from './timelineData';
import { getTimelineEntries } from './timelineEntries';

function getTitleKey({ schedule, settings, now }: TimelineData) {
  const today = getCalendarDate(now, settings.timeZone);
  // A schedule day lasts until the next morning.
  if (schedule.day.date < today) return 'sinceYesterdayTitle';
  if (schedule.type === 'advice') return 'logTitle';
  return schedule.day.date > today ? 'tomorrowTitle' : 'planTitle';
}

const TimelineSection = memo(function TimelineSection({ data }: { data: TimelineData }) {
  const { t } = useTranslation();
  const openLogSheet = useLogSheet();
  const entries = getTimelineEntries(data);
  const { state } = data.schedule;

  return (
    <Column>
      <SectionHeader
        title={t(`today.timeline.${getTitleKey(data)}`)}
        trailing={
          <Button
            label={t('today.timeline.addSleep')}
            variant="text"
            icon="plus"
            onPress={() => openLogSheet({ type: 'sleep' })}
          />
        }
      />
      {entries.length === 0 && <Text color="textSecondary">{t('today.timeline.empty')}</Text>}
      <DayTimeline
        entries={entries}
        currentWake={
          state.type === 'awake' || state.type === 'nightWaking'
            ? { start: state.since, end: data.now }
            : undefined
        }
      />
    </Column>
  );
});

/** The timeline is most of Today's rendering work, so it updates after the frame that answers a tap. */
export function TodayTimeline() {
  const data = useDeferredValue(useBabySelector(selectTimelineData));
  return <TimelineSection data={data} />;
}
