import { Button } from '../../../components/Button';
import { Column } from '../../../components/Layout';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { useBabySelector } from '../../../hooks/useBaby';
import { selectSleeps } from '../../../store/events/eventSelectors';
import { selectSchedule } from '../../../store/schedule/scheduleSelectors';
import { useLogSheet } from '../../log/LogSheetProvider';
import { useTextContext } from '../textContext';
import { DayTimeline } from './DayTimeline';
import { getTimelineEntries } from './timelineEntries';

export function TodayTimeline() {
  const { t, now } = useTextContext();
  const openLogSheet = useLogSheet();
  const schedule = useBabySelector(selectSchedule);
  const entries = getTimelineEntries(schedule, useBabySelector(selectSleeps));
  const { state, day } = schedule;
  const planTitle = t(
    state.type === 'unknown' && now < day.start ? 'today.timeline.tomorrowTitle' : 'today.timeline.planTitle',
  );

  return (
    <Column>
      <SectionHeader
        title={schedule.type === 'plan' ? planTitle : t('today.timeline.logTitle')}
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
            ? { start: state.since, end: now }
            : undefined
        }
      />
    </Column>
  );
}
