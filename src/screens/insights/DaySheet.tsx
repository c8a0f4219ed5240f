import { upperFirst } from 'es-toolkit/string';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { Sheet } from '../../components/overlays/Sheet';
import { Text } from '../../components/Text';
import type { DayInsights } from '../../domain/insights/dayInsights';
import { getMean } from '../../domain/insights/insights';
import { addDays } from '../../domain/time/calendar';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme/tokens';
import { STATUS_APPEARANCE } from '../sleepAmount/statusAppearance';
import type { ChartProps } from './charts/ChartParts';
import { DayTrack, TimeAxis } from './charts/PatternChart';
import { getDayStatus } from './dayStatus';
import { useFigureFormatters } from './Figure';
import { useSleepTimesText } from './useSleepTimesText';

function DayFigure({ label, value }: { label: string; value: string | null }) {
  const { t } = useTranslation();
  return (
    <Column accessible style={styles.figure}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      {value === null ? (
        <Text color="textSecondary">{t('insights.figure.notLogged')}</Text>
      ) : (
        <Text variant="subheading">{value}</Text>
      )}
    </Column>
  );
}

function DayFigures({ day }: { day: DayInsights }) {
  const { t } = useTranslation();
  const { formatDuration, formatVolume } = useFormatters();
  const { formatMinutes, formatCount } = useFigureFormatters();
  const naps = `${day.napCount} · ${formatDuration(day.napMinutes)}`;
  const feedings =
    day.bottleMl > 0 ? `${day.feedingCount} · ${formatVolume(day.bottleMl)}` : `${day.feedingCount}`;
  return (
    <Row canWrap align="flex-end" style={styles.figures}>
      <DayFigure
        label={t('common.sleepKind.night')}
        value={day.nightMinutes > 0 ? formatDuration(day.nightMinutes) : null}
      />
      <DayFigure label={t('insights.legend.nap')} value={day.napMinutes > 0 ? naps : null} />
      <DayFigure
        label={t('insights.figure.longestStretch')}
        value={formatMinutes(day.longestStretchMinutes)}
      />
      <DayFigure label={t('insights.day.wakeWindow')} value={formatMinutes(getMean(day.wakeWindowMinutes))} />
      <DayFigure label={t('insights.figure.nightWakings')} value={formatCount(day.nightWakingCount)} />
      <DayFigure
        label={t('insights.legend.target')}
        value={t('insights.day.targetHours', { min: day.rule.totalSleepMinH, max: day.rule.totalSleepMaxH })}
      />
      <DayFigure label={t('insights.day.feedings')} value={day.feedingCount > 0 ? feedings : null} />
      <DayFigure
        label={t('insights.day.diapers')}
        value={day.diaperCount > 0 ? `${day.diaperCount}` : null}
      />
    </Row>
  );
}

interface DaySheetProps extends ChartProps {
  day: DayInsights;
  onClose: () => void;
}

/** One day's figures. Its arrows reach any day exactly, however narrow that day's bar is. */
export function DaySheet({ day, days, onSelectDate, onClose }: DaySheetProps) {
  const { t } = useTranslation();
  const { formatDate, formatDuration } = useFormatters();
  const describeSleepTimes = useSleepTimesText();
  const status = getDayStatus(day);
  return (
    <Sheet title={upperFirst(formatDate(day.date, 'long'))} onRequestClose={onClose}>
      <Row canWrap gap="sm" justify="space-between">
        <Text variant="title">{status === 'unlogged' ? '–' : formatDuration(day.totalMinutes)}</Text>
        <Badge label={t(`insights.status.${status}`)} {...STATUS_APPEARANCE[day.status]} />
      </Row>
      <View accessible role="img" aria-label={describeSleepTimes(day.segments)}>
        <DayTrack segments={day.segments} height={24} />
        <TimeAxis />
      </View>
      <DayFigures day={day} />
      <Row gap="sm">
        <IconButton
          icon="chevron-left"
          label={t('insights.day.previous')}
          isDisabled={day === days[0]}
          onPress={() => onSelectDate(addDays(day.date, -1))}
        />
        <Column isFlexible>
          <Text variant="caption" color="textSecondary" align="center">
            {t(day.isFullyLogged ? 'insights.day.included' : 'insights.day.excluded')}
          </Text>
        </Column>
        <IconButton
          icon="chevron-right"
          label={t('insights.day.next')}
          isDisabled={day === days.at(-1)}
          onPress={() => onSelectDate(addDays(day.date, 1))}
        />
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  figures: { rowGap: spacing.md },
  figure: { width: '50%', paddingRight: spacing.sm },
});
