import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useBabySelector } from '../../hooks/useBaby';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppNavigation } from '../../navigation/routes';
import { selectSleepAmount } from '../../store/schedule/scheduleSelectors';
import { STATUS_APPEARANCE } from './statusAppearance';
import { TargetBar } from './TargetBar';

export function SleepAmountCard() {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const navigation = useAppNavigation();
  const { totalMinutes, rule, status, isDaySleepHigh } = useBabySelector(selectSleepAmount);
  return (
    <Card onPress={() => navigation.navigate('SleepAmount')}>
      <Row canWrap gap="sm" justify="space-between">
        <Column>
          <Text variant="overline" color="textSecondary">
            {t('sleepAmount.last24Hours')}
          </Text>
          <Text variant="heading">{formatDuration(totalMinutes)}</Text>
        </Column>
        <Badge label={t(`sleepAmount.status.${status}`)} {...STATUS_APPEARANCE[status]} />
      </Row>
      <TargetBar totalMinutes={totalMinutes} rule={rule} />
      {isDaySleepHigh && (
        <Row gap="sm">
          <Icon name="sun-clock-outline" size={18} color="notice" />
          <Text variant="captionStrong" color="notice">
            {t('sleepAmount.daySleep.title')}
          </Text>
        </Row>
      )}
    </Card>
  );
}
