import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import type { CalendarDay } from '../../domain/amount/calendarDays';
import { useBabySelector } from '../../hooks/useBaby';
import { useFormatters } from '../../hooks/useFormatters';
import { openTab } from '../../navigation/routes';
import { selectRecentDays } from '../../store/amount/amountSelectors';
import { FIXED_LAYOUT_FONT_SCALE } from '../../theme/tokens';
import { STATUS_APPEARANCE } from './statusAppearance';
import { TargetTrack } from './TargetBar';

const WEEKDAY_WIDTH = 36;
const TOTAL_WIDTH = 98;

function DayRow({ day: { date, totalMinutes, rule, status } }: { day: CalendarDay }) {
  const { t } = useTranslation();
  const { formatDate, formatDuration } = useFormatters();
  const fontScale = Math.min(useWindowDimensions().fontScale, FIXED_LAYOUT_FONT_SCALE);
  const { icon, tone } = STATUS_APPEARANCE[status];
  const isComplete = status !== 'incomplete';
  const hasSleep = totalMinutes > 0;
  const total = formatDuration(totalMinutes);
  const statusLabel = t(isComplete ? `sleepAmount.status.${status}` : 'sleepAmount.week.partlyLogged');
  const summary = hasSleep ? `${total}, ${statusLabel}` : t('sleepAmount.week.notLogged');
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: FIXED_LAYOUT_FONT_SCALE };

  return (
    <Row accessible role="img" aria-label={`${formatDate(date, 'long')}, ${summary}`} gap="xs">
      <Text
        {...textProps}
        variant="caption"
        color="textSecondary"
        style={{ width: WEEKDAY_WIDTH * fontScale }}
      >
        {formatDate(date, 'weekday')}
      </Text>
      <Column isFlexible>
        <TargetTrack
          totalMinutes={totalMinutes}
          rule={rule}
          color={isComplete ? 'primary' : 'borderStrong'}
        />
      </Column>
      <Row gap="xs" justify="flex-end" style={{ width: TOTAL_WIDTH * fontScale }}>
        <Text {...textProps} variant="captionStrong" color={isComplete ? 'text' : 'textSecondary'}>
          {hasSleep ? total : '–'}
        </Text>
        {hasSleep && <Icon name={icon} size={16} color={tone} />}
      </Row>
    </Row>
  );
}

export const RecentDays = memo(function RecentDays() {
  const { t } = useTranslation();
  const days = useBabySelector(selectRecentDays);
  const completeDayCount = days.filter((day) => day.status !== 'incomplete').length;
  const onTargetCount = days.filter((day) => day.status === 'onTarget').length;
  const hasPartialDay = days.some((day) => day.status === 'incomplete' && day.totalMinutes > 0);

  function getSubtitle(): string {
    if (completeDayCount > 0)
      return t('sleepAmount.week.summary', { count: completeDayCount, onTargetCount });
    return t(hasPartialDay ? 'sleepAmount.week.noFullDay' : 'sleepAmount.week.empty');
  }

  return (
    <>
      <SectionHeader title={t('sleepAmount.week.title')} subtitle={getSubtitle()} />
      <Card>
        {days.map((day) => (
          <DayRow key={day.date} day={day} />
        ))}
        {hasPartialDay && (
          <Row gap="xs">
            <Icon name={STATUS_APPEARANCE.incomplete.icon} size={16} color="textSecondary" />
            <Text variant="caption" color="textSecondary">
              {t('sleepAmount.week.partlyLogged')}
            </Text>
          </Row>
        )}
        <Button
          label={t('sleepAmount.week.openInsights')}
          variant="secondary"
          icon="chart-bar"
          isCompact
          onPress={() => openTab('Insights')}
        />
      </Card>
    </>
  );
});
