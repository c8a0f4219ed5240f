import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { AGE_RULES, type AgeRule } from '../../domain/age/ageRule';
import { getDateAtAge } from '../../domain/growth/stage';
import { useBaby } from '../../hooks/useBaby';
import { useTheme } from '../../theme/theme';
import { radii, spacing } from '../../theme/tokens';
import { DayShape } from './DayShape';
import { formatStageFacts, STAGE_FACTS } from './stageFacts';
import { useStageText } from './useStageText';

interface StageRowProps {
  stage: AgeRule;
  isPast: boolean;
  isCurrent: boolean;
}

function StageMarker({ isPast, isCurrent }: Omit<StageRowProps, 'stage'>) {
  const { colors } = useTheme();
  const isReached = isPast || isCurrent;
  const markerColors = {
    backgroundColor: isPast ? colors.primary : colors.background,
    borderColor: isReached ? colors.primary : colors.borderStrong,
  };
  return (
    <Column align="center">
      <View style={[styles.line, { backgroundColor: isReached ? colors.primary : colors.border }]} />
      <Column
        align="center"
        justify="center"
        style={[styles.marker, markerColors, isCurrent && styles.currentMarker]}
      >
        {isPast && <Icon name="check" size={14} color="onPrimary" />}
      </Column>
      <View style={[styles.line, { backgroundColor: isPast ? colors.primary : colors.border }]} />
    </Column>
  );
}

function StageRow({ stage, isPast, isCurrent }: StageRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatAgeRange, formatStartDate } = useStageText();
  const baby = useBaby();
  const facts = formatStageFacts(stage, t);
  return (
    <Row accessible gap="md" align="stretch">
      <StageMarker isPast={isPast} isCurrent={isCurrent} />
      <Card
        tone={isCurrent ? 'nap' : undefined}
        style={[styles.card, isCurrent && { borderColor: colors.primary, borderWidth: 2 }]}
      >
        <Row canWrap gap="xs" justify="space-between">
          <Text variant="bodyStrong" color={isPast ? 'textSecondary' : 'text'}>
            {formatAgeRange(stage)}
          </Text>
          {isCurrent && <Badge label={t('format.now')} tone="nap" isFilled />}
          {!isCurrent && !isPast && (
            <Text variant="caption" color="textSecondary">
              {formatStartDate(getDateAtAge(baby, stage.minWeeks))}
            </Text>
          )}
        </Row>
        <DayShape rule={stage} variant={isPast ? 'past' : 'active'} />
        <Row canWrap style={styles.facts}>
          {STAGE_FACTS.map(({ key }) => (
            <Text key={key} variant={key === 'naps' ? 'captionStrong' : 'caption'} color="textSecondary">
              {key === 'naps'
                ? t('growth.naps', { count: stage.naps })
                : t(`growth.guide.${key}`, { value: facts[key] })}
            </Text>
          ))}
        </Row>
      </Card>
    </Row>
  );
}

export function StageList({ currentStage }: { currentStage: AgeRule }) {
  return (
    <View>
      {AGE_RULES.map((stage) => (
        <StageRow
          key={stage.minWeeks}
          stage={stage}
          isPast={stage.minWeeks < currentStage.minWeeks}
          isCurrent={stage.minWeeks === currentStage.minWeeks}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1, width: 2 },
  marker: { width: 20, height: 20, borderRadius: radii.pill, borderWidth: 2 },
  facts: { columnGap: spacing.md },
  currentMarker: { borderWidth: 6 },
  card: { flex: 1, gap: spacing.sm, marginVertical: spacing.xs, padding: spacing.md },
});
