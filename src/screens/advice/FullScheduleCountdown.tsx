import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { getAge } from '../../domain/age/age';
import { FULL_SCHEDULE_MIN_WEEKS } from '../../domain/age/ageRule';
import { getDateAtAge } from '../../domain/growth/stage';
import { useBaby, useBabySelector } from '../../hooks/useBaby';
import { useAppNavigation } from '../../navigation/routes';
import { selectScheduleDate } from '../../store/growth/growthSelectors';
import { useTheme } from '../../theme/theme';
import { radii } from '../../theme/tokens';
import { useStageText } from '../growth/useStageText';

/** Shows when the full schedule starts and opens the age guide. Renders nothing from 13 weeks. */
export function FullScheduleCountdown({ onNavigate }: { onNavigate?: () => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatCountdown, formatStartDate } = useStageText();
  const navigation = useAppNavigation();
  const baby = useBaby();
  const { weeks } = getAge(baby, useBabySelector(selectScheduleDate));
  if (weeks >= FULL_SCHEDULE_MIN_WEEKS) return null;
  const startDate = getDateAtAge(baby, FULL_SCHEDULE_MIN_WEEKS);

  function openAgeGuide() {
    onNavigate?.();
    navigation.navigate('AgeGuide');
  }

  return (
    <Card onPress={openAgeGuide}>
      <CardHeader
        icon="calendar-star"
        tone="nap"
        title={t('advice.fullSchedule.title', { date: formatStartDate(startDate) })}
        subtitle={formatCountdown(startDate)}
      >
        <Icon name="chevron-right" color="textSecondary" />
      </CardHeader>
      <Row aria-hidden gap="xs">
        {Array.from({ length: FULL_SCHEDULE_MIN_WEEKS }, (_, week) => (
          <View
            key={week}
            style={[styles.week, { backgroundColor: week < weeks ? colors.primary : colors.border }]}
          />
        ))}
      </Row>
      <Text variant="caption" color="textSecondary">
        {t('advice.fullSchedule.message')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  week: { flex: 1, height: 8, borderRadius: radii.pill },
});
