import { uniq } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { EVENT_APPEARANCE } from '../../components/eventAppearance';
import { TimelineRow, type TimelineRowProps } from '../../components/timeline/TimelineRow';
import { getEventTime } from '../../domain/events/event';
import type { Sleep } from '../../domain/events/sleep';
import type { HistoryEntry } from '../../domain/history/historyItems';
import { getMinutesBetween } from '../../domain/time/duration';
import { useBabySelector } from '../../hooks/useBaby';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppSelector } from '../../hooks/useStore';
import { selectMembers } from '../../store/babies/babySelectors';
import { selectIsAnyRefused } from '../../store/history/historySelectors';
import { selectNow, selectUserId } from '../../store/runtime/runtimeSlice';
import { useLogSheet } from '../log/LogSheetProvider';
import { joinDetails, useEventText } from '../log/useEventText';
import { MergeOffer } from './MergeOffer';

const REFUSED_APPEARANCE = { icon: 'alert-circle-outline', tone: 'error', variant: 'highlighted' } as const;

type RowContent = Pick<TimelineRowProps, 'title' | 'subtitle' | 'endTime' | 'variant' | 'onPress'>;

function useRowContent(entry: HistoryEntry): RowContent {
  const { t } = useTranslation();
  const { formatTime, formatDuration } = useFormatters();
  const { formatFeedingQuantity } = useEventText();
  const openLogSheet = useLogSheet();
  const isRunning = entry.type === 'sleep' && entry.end === null && !entry.isForgotten;
  // Only the row of a running sleep changes with the minute.
  const runningUntil = useAppSelector((state) => (isRunning ? selectNow(state) : null));

  function describeDuration(sleep: Sleep): string {
    const end = sleep.end ?? runningUntil;
    if (end === null) return t('history.entry.endMissing');
    const duration = formatDuration(getMinutesBetween(sleep.start, end));
    return isRunning ? t('today.state.sleepingFor', { duration }) : duration;
  }

  switch (entry.type) {
    case 'sleep':
      return {
        title: t(`common.sleepKind.${entry.kind}`),
        subtitle: describeDuration(entry),
        endTime: entry.end === null ? undefined : formatTime(entry.end),
        variant: isRunning ? 'highlighted' : 'logged',
        onPress: () => openLogSheet({ type: 'sleep', event: entry }),
      };
    case 'feeding':
      return {
        title: t(`history.entry.${entry.kind}`),
        subtitle: formatFeedingQuantity(entry),
        onPress: () => openLogSheet({ type: 'feeding', event: entry }),
      };
    case 'diaper':
      return {
        title: t('common.eventType.diaper'),
        subtitle: t(`log.kind.${entry.kind}`),
        onPress: () => openLogSheet({ type: 'diaper', event: entry }),
      };
  }
}

/** Compares by value, because each change to the log creates new objects for all recent sleeps. */
export const EntryRow = memo(function EntryRow({ entry }: { entry: HistoryEntry }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const content = useRowContent(entry);
  const members = useBabySelector(selectMembers);
  const userId = useAppSelector(selectUserId);
  const events = entry.type === 'sleep' ? entry.sourceEvents : [entry];
  const isRefused = useAppSelector((state) => selectIsAnyRefused(state, events));

  function describeAuthor(loggedBy: string): string | null {
    // An empty member list has not loaded yet.
    if (loggedBy === userId || members.length === 0) return null;
    const member = members.find((candidate) => candidate.userId === loggedBy);
    return member ? t('history.entry.author', { name: member.displayName }) : t('history.entry.formerAuthor');
  }

  const subtitle = joinDetails(
    isRefused && t('history.entry.refused'),
    content.subtitle,
    entry.note && t('history.entry.note', { note: entry.note }),
    ...uniq(events.map(({ loggedBy }) => describeAuthor(loggedBy))),
  );

  return (
    <>
      <TimelineRow
        {...EVENT_APPEARANCE[entry.kind]}
        {...content}
        {...(isRefused && REFUSED_APPEARANCE)}
        time={formatTime(getEventTime(entry))}
        subtitle={subtitle || undefined}
      />
      {entry.type === 'sleep' && events.length > 1 && <MergeOffer sleep={entry} />}
    </>
  );
}, isEqual);
