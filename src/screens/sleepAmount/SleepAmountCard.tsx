import { useTranslation } from 'react-i18next';

import { TargetBar } from './TargetBar';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import type { IconTileProps } from '../../components/IconTile';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import type { AmountStatus } from '../../domain/amount/sleepAmount';
import { useBabySelector } from '../../hooks/useBaby';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppNavigation } from '../../navigation/routes';
import { selectSleepAmount } from '../../store/schedule/scheduleSelectors';

const STATUS_APPEARANCE: Record<AmountStatus, Pick<IconTileProps, 'icon' | 'tone'>> = {
  incomplete: { icon: 'progress-clock', tone: 'neutral' },
  under: { icon: 'arrow-down', tone: 'notice' },
  onTarget: { icon: 'check', tone: 'success' },
  over: { icon: 'arrow-up', tone: 'notice' },
};

export function SleepAmountCard() {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const navigation = useAppNavigation();
  const { totalMinutes, rule, status } = useBabySelector(selectSleepAmount);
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
    </Card>
  );
}
