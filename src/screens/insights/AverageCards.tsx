import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import type { DailyAverages, Insights } from '../../domain/insights/insights';
import { useFormatters } from '../../hooks/useFormatters';
import { formatWakeWindow } from '../growth/stageFacts';
import { Figure, type FigureProps } from './Figure';
import { useFigureFormatters } from './useFigureFormatters';

const MIN_CARD_WIDTH = 132;

/** Two cards share a row until large text needs the full width. */
function FigureCard(figure: FigureProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <Card
      tone={figure.tone}
      style={{ flexGrow: 1, flexBasis: '40%', minWidth: MIN_CARD_WIDTH * Math.min(2, fontScale) }}
    >
      <Figure {...figure} />
    </Card>
  );
}

export function SleepAverages({ insights }: { insights: Insights }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { formatMinutes, formatCount } = useFigureFormatters();
  const { averages, rule, bestStretchMinutes, wakeWindowChangeMinutes: changeMinutes } = insights;

  function describeWakeWindow(): string {
    if (changeMinutes === null) return t('insights.figure.guide', { value: formatWakeWindow(rule, t) });
    if (changeMinutes === 0) return t('insights.figure.unchanged');
    const duration = formatDuration(Math.abs(changeMinutes));
    return t(changeMinutes > 0 ? 'insights.figure.longer' : 'insights.figure.shorter', { duration });
  }

  return (
    <Row canWrap gap="md" align="stretch">
      <FigureCard
        label={t('insights.figure.napsPerDay')}
        value={formatCount(averages.napCount)}
        detail={t('insights.figure.guide', { value: rule.naps })}
      />
      <FigureCard
        label={t('insights.figure.wakeWindow')}
        value={formatMinutes(averages.wakeWindowMinutes)}
        detail={describeWakeWindow()}
      />
      <FigureCard
        label={t('insights.figure.longestStretch')}
        value={formatMinutes(averages.longestStretchMinutes)}
        detail={t('insights.figure.best', { duration: formatDuration(bestStretchMinutes) })}
      />
      <FigureCard
        label={t('insights.figure.nightWakings')}
        value={formatCount(averages.nightWakingCount)}
        detail={t('insights.figure.perNight')}
      />
    </Row>
  );
}

export function CareAverages({ averages }: { averages: DailyAverages }) {
  const { t } = useTranslation();
  const { formatVolume } = useFormatters();
  const { formatCount } = useFigureFormatters();
  const { feedingCount, bottleMl, diaperCount, wetDiaperCount } = averages;
  return (
    <Row canWrap gap="md" align="stretch">
      <FigureCard
        tone="feeding"
        label={t('insights.figure.feedingsPerDay')}
        value={formatCount(feedingCount)}
        detail={
          bottleMl ? t('insights.figure.bottle', { volume: formatVolume(Math.round(bottleMl)) }) : undefined
        }
      />
      <FigureCard
        tone="diaper"
        label={t('insights.figure.diapersPerDay')}
        value={formatCount(diaperCount)}
        detail={t('insights.figure.wet', { value: formatCount(wetDiaperCount) })}
      />
    </Row>
  );
}
