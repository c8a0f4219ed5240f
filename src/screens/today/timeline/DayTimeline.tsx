import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TimelineGap } from '../../../components/timeline/TimelineGap';
import type { PlannedSleep } from '../../../domain/schedule/plan';
import { getMinutesBetween, type Interval } from '../../../domain/time/duration';
import { useFormatters } from '../../../hooks/useFormatters';
import { PlannedSleepRow } from './PlannedSleepRow';

export interface TimelineEntry extends Interval {
  key: string;
  row: ReactNode;
}

export function toPlannedEntry(sleep: PlannedSleep, isNext = false): TimelineEntry {
  const row = <PlannedSleepRow sleep={sleep} isNext={isNext} />;
  if (sleep.kind === 'bedtime') return { key: sleep.kind, start: sleep.start, end: sleep.start, row };
  return { key: `${sleep.kind}-${sleep.napIndex}`, start: sleep.start, end: sleep.end, row };
}

interface DayTimelineProps {
  entries: TimelineEntry[];
  /** From the last wake until now, while the baby is known to be awake. */
  currentWake?: Interval;
}

/** A day's rows in order, with the awake time between each pair. */
export function DayTimeline({ entries, currentWake }: DayTimelineProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const currentIndex = entries.findLastIndex(
    ({ end }) => currentWake && getMinutesBetween(end, currentWake.start) === 0,
  );

  function renderGap(entry: TimelineEntry, index: number) {
    const isCurrent = index === currentIndex;
    const gapEnd = isCurrent ? currentWake?.end : entries[index + 1]?.start;
    if (gapEnd === undefined) return null;
    const duration = formatDuration(getMinutesBetween(entry.end, gapEnd));
    return (
      <TimelineGap
        isCurrent={isCurrent}
        label={t(isCurrent ? 'today.timeline.awakeNow' : 'today.timeline.awake', { duration })}
      />
    );
  }

  return (
    <View>
      {entries.map((entry, index) => (
        <Fragment key={entry.key}>
          {entry.row}
          {renderGap(entry, index)}
        </Fragment>
      ))}
    </View>
  );
}
