import { useTranslation } from 'react-i18next';

import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import type { Advice } from '../../domain/schedule/advice';
import { getMinutesBetween, type Interval } from '../../domain/time/duration';
import { useBaby } from '../../hooks/useBaby';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { SHARED_ROW_FONT_SCALE } from '../../theme/tokens';

function Calculation({ wake, range }: { wake: number; range: Interval }) {
  const { t } = useTranslation();
  const { formatTime, formatDuration } = useFormatters();
  const isCompact = useIsCompactLayout();
  const steps = [
    { title: t('reason.lastWake'), time: wake, icon: 'white-balance-sunny', tone: 'notice' },
    { title: t('advice.why.start'), time: range.start, icon: 'timer-sand', tone: 'diaper' },
    { title: t('advice.why.end'), time: range.end, icon: 'sleep', tone: 'nap' },
  ] as const;
  return (
    <ListGroup>
      {steps.map(({ title, time, icon, tone }) => (
        <ListRow
          key={icon}
          leading={!isCompact && <IconTile icon={icon} tone={tone} />}
          title={title}
          subtitle={
            time > wake
              ? t('today.timeline.awake', { duration: formatDuration(getMinutesBetween(wake, time)) })
              : undefined
          }
          trailing={
            <Text variant="subheading" isTabular maxFontSizeMultiplier={SHARED_ROW_FONT_SCALE}>
              {formatTime(time)}
            </Text>
          }
        />
      ))}
    </ListGroup>
  );
}

export function RangeExplanation({
  advice: { state, range, rule, wakeWindow, ageGroup },
}: {
  advice: Advice;
}) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { name } = useBaby();
  const { minMinutes, maxMinutes } = wakeWindow;
  const calculation = range && state.type !== 'unknown' ? { wake: state.since, range } : null;
  const isLearned = minMinutes !== rule.wakeWindowMin || maxMinutes !== rule.wakeWindowMax;
  const isClamped = calculation && getMinutesBetween(calculation.wake, calculation.range.end) < maxMinutes;
  const values = { name, min: formatDuration(minMinutes), max: formatDuration(maxMinutes) };
  const sentences = [
    t(isLearned ? 'advice.why.learned' : 'advice.why.byAge', values),
    t(ageGroup === 'older' ? 'advice.why.older' : 'advice.why.newborn'),
    ageGroup === 'preterm' && t('advice.why.preterm'),
    isClamped && t('advice.why.clamped'),
  ];

  return (
    <>
      <SectionHeader title={t('advice.why.title')} />
      {calculation && <Calculation {...calculation} />}
      <Text>{sentences.filter(Boolean).join(' ')}</Text>
    </>
  );
}
