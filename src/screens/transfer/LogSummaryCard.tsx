import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { EVENT_TYPE_APPEARANCE } from '../../components/eventAppearance';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Layout';
import { MoonCard } from '../../components/MoonCard';
import { Text } from '../../components/Text';
import { EVENT_TYPES, type EventType } from '../../domain/events/event';
import { getCalendarDate } from '../../domain/time/zonedTime';
import type { LogSummary } from '../../domain/transfer/logSummary';
import { useBaby } from '../../hooks/useBaby';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { spacing } from '../../theme/tokens';

function TypeCount({ type, count }: { type: EventType; count: number }) {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const appearance = EVENT_TYPE_APPEARANCE[type];
  return (
    <Card
      accessible
      tone={appearance.tone}
      style={[styles.tile, isCompact ? styles.rowTile : styles.columnTile]}
    >
      <IconTile {...appearance} />
      <Text variant="heading">{t('transfer.number', { value: count })}</Text>
      <Text variant="captionStrong" color={appearance.tone}>
        {t(`transfer.summary.${type}`, { count })}
      </Text>
    </Card>
  );
}

/** The number of entries, their date span and their counts by type. */
export function LogSummaryCard({ label, summary }: { label: string; summary: LogSummary }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { timeZone } = useBaby();
  const Tiles = useIsCompactLayout() ? Column : Row;
  const [firstDate, lastDate] = [summary.firstTime, summary.lastTime].map((time) =>
    formatDate(getCalendarDate(time, timeZone), 'withYear'),
  );

  return (
    <>
      <MoonCard>
        <Text variant="captionStrong" color="accent">
          {label}
        </Text>
        <Text role="heading" variant="title" color="onSky">
          {t('transfer.summary.total', { count: summary.totalCount })}
        </Text>
        <Text color="onSkySecondary">
          {firstDate === lastDate ? firstDate : `${firstDate} – ${lastDate}`}
        </Text>
      </MoonCard>
      <Tiles gap="md" align="stretch">
        {EVENT_TYPES.map((type) => (
          <TypeCount key={type} type={type} count={summary.counts[type]} />
        ))}
      </Tiles>
    </>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', padding: spacing.md },
  columnTile: { flex: 1, gap: spacing.xs },
  rowTile: { flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.sm },
});
