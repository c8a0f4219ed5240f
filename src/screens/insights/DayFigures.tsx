import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EVENT_APPEARANCE } from '../../components/eventAppearance';
import { IconTile, type IconTileProps } from '../../components/IconTile';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import type { DayInsights } from '../../domain/insights/dayInsights';
import { getMean } from '../../domain/insights/insights';
import { useFormatters } from '../../hooks/useFormatters';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { spacing } from '../../theme/tokens';
import { formatStageFacts } from '../growth/stageFacts';
import { useFigureFormatters } from './useFigureFormatters';

const FIGURE_APPEARANCE = {
  night: EVENT_APPEARANCE.night,
  naps: EVENT_APPEARANCE.nap,
  longestStretch: { icon: 'arrow-expand-horizontal', tone: 'night' },
  wakeWindow: { icon: 'timer-sand', tone: 'notice' },
  nightWakings: { icon: 'eye-outline', tone: 'night' },
  target: { icon: 'bullseye', tone: 'success' },
  feedings: EVENT_APPEARANCE.bottle,
  diapers: EVENT_APPEARANCE.wet,
} satisfies Record<string, IconTileProps>;

interface DayFigureProps {
  name: keyof typeof FIGURE_APPEARANCE;
  /** Null when the log does not give this figure. */
  value: string | number | null;
  detail?: string;
}

function DayFigure({ name, value, detail }: DayFigureProps) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const isCompact = useIsCompactLayout();
  return (
    <Row accessible gap="sm" style={{ width: hasLargeText ? '100%' : '50%' }}>
      {!isCompact && <IconTile {...FIGURE_APPEARANCE[name]} size={32} />}
      <Column isFlexible>
        <Text variant="caption" color="textSecondary">
          {t(`insights.day.figure.${name}`)}
        </Text>
        {value === null ? (
          <Text color="textSecondary">{t('insights.figure.notLogged')}</Text>
        ) : (
          <Row gap="xs">
            <Text variant="subheading">{value}</Text>
            {detail !== undefined && <Text color="textSecondary">({detail})</Text>}
          </Row>
        )}
      </Column>
    </Row>
  );
}

export function DayFigures({ day }: { day: DayInsights }) {
  const { t } = useTranslation();
  const { formatDuration, formatVolume } = useFormatters();
  const { formatMinutes } = useFigureFormatters();
  const bottleVolume = day.bottleMl > 0 ? formatVolume(day.bottleMl) : undefined;
  return (
    <Row canWrap style={styles.figures}>
      <DayFigure name="night" value={formatMinutes(day.nightMinutes || null)} />
      <DayFigure
        name="naps"
        value={day.napMinutes > 0 ? day.napCount : null}
        detail={formatDuration(day.napMinutes)}
      />
      <DayFigure name="longestStretch" value={formatMinutes(day.longestStretchMinutes)} />
      <DayFigure name="wakeWindow" value={formatMinutes(getMean(day.wakeWindowMinutes))} />
      <DayFigure name="nightWakings" value={day.nightWakingCount} />
      <DayFigure name="target" value={formatStageFacts(day.rule, t).totalSleep} />
      <DayFigure name="feedings" value={day.feedingCount || null} detail={bottleVolume} />
      <DayFigure name="diapers" value={day.diaperCount || null} />
    </Row>
  );
}

const styles = StyleSheet.create({
  figures: { rowGap: spacing.md, paddingVertical: spacing.xs },
});
