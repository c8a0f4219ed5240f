import { upperFirst } from 'es-toolkit/string';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { Sheet } from '../../components/overlays/Sheet';
import { Text } from '../../components/Text';
import type { DayInsights } from '../../domain/insights/dayInsights';
import { addDays } from '../../domain/time/calendar';
import { useFormatters } from '../../hooks/useFormatters';
import { STATUS_APPEARANCE } from '../sleepAmount/statusAppearance';
import type { ChartProps } from './charts/AccessibleChart';
import { DayTrack, TimeAxis } from './charts/PatternChart';
import { DayFigures } from './DayFigures';
import { getDayStatus } from './dayStatus';
import { useSleepTimesText } from './useSleepTimesText';

interface DaySheetProps extends ChartProps {
  day: DayInsights;
  onClose: () => void;
}

/** One day's figures. The arrow buttons select days whose bars are too narrow to tap. */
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
