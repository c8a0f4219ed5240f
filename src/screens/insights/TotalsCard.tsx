import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import type { DayInsights } from '../../domain/insights/dayInsights';
import type { Insights } from '../../domain/insights/insights';
import { useFormatters } from '../../hooks/useFormatters';
import { AccessibleChart, type ChartProps } from './charts/AccessibleChart';
import { Legend } from './charts/Legend';
import { TotalsChart } from './charts/TotalsChart';
import { getDayStatus } from './dayStatus';
import { Figure } from './Figure';
import { useFigureFormatters } from './useFigureFormatters';

interface TotalsCardProps extends Pick<ChartProps, 'onSelectDate'> {
  insights: Insights;
}

export function TotalsCard({ insights, onSelectDate }: TotalsCardProps) {
  const { t } = useTranslation();
  const { formatDate, formatDuration } = useFormatters();
  const { formatMinutes } = useFigureFormatters();
  const { days, averages, loggedDayCount, judgedDayCount, onTargetDayCount } = insights;
  const average = formatMinutes(averages.totalMinutes);
  const onTarget =
    judgedDayCount === 0
      ? t('insights.status.incomplete')
      : t('insights.totals.onTarget', { onTargetDayCount, judgedDayCount });
  const isMostlyOnTarget = onTargetDayCount > judgedDayCount / 2;

  function describeDay(day: DayInsights): string {
    const date = formatDate(day.date, 'long');
    const status = t(`insights.status.${getDayStatus(day)}`);
    if (!day.isFullyLogged) return t('insights.spokenDay', { date, description: status });
    const description = t('insights.totals.spokenTotals', {
      total: formatDuration(day.totalMinutes),
      night: formatDuration(day.nightMinutes),
      naps: formatDuration(day.napMinutes),
      status,
    });
    return t('insights.spokenDay', { date, description });
  }

  return (
    <Card>
      <Row canWrap gap="sm" justify="space-between">
        <Figure label={t('insights.totals.average')} value={average} />
        <Badge
          label={onTarget}
          tone={isMostlyOnTarget ? 'success' : 'neutral'}
          icon={isMostlyOnTarget ? 'check' : undefined}
        />
      </Row>
      <AccessibleChart
        days={days}
        onSelectDate={onSelectDate}
        summary={t('insights.totals.spokenSummary', { dayCount: days.length, average, onTarget })}
        describeDay={describeDay}
      >
        <TotalsChart days={days} onSelectDate={onSelectDate} />
      </AccessibleChart>
      <Legend hasGaps={loggedDayCount < days.length} />
      <Text variant="caption" color="textSecondary" align="center">
        {t('insights.totals.footnote', { count: loggedDayCount })}
      </Text>
    </Card>
  );
}
