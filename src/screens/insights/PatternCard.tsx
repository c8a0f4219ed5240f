import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { AccessibleChart, type ChartProps } from './charts/AccessibleChart';
import { PatternChart } from './charts/PatternChart';
import { useSleepTimesText } from './useSleepTimesText';

export function PatternCard(chart: ChartProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const describeSleepTimes = useSleepTimesText();
  return (
    <Card>
      <Text role="heading" variant="subheading">
        {t('insights.pattern.title')}
      </Text>
      <AccessibleChart
        {...chart}
        summary={t('insights.pattern.spokenSummary', { dayCount: chart.days.length })}
        describeDay={(day) =>
          t('insights.spokenDay', {
            date: formatDate(day.date, 'long'),
            description: describeSleepTimes(day.segments),
          })
        }
      >
        <PatternChart {...chart} />
      </AccessibleChart>
    </Card>
  );
}
