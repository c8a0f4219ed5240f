import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { AGE_RULES } from '../../domain/age/ageRule';
import { convertMonthsToWeeks, convertWeeksToMonths } from '../../domain/articles/ageUnits';
import { useBaby } from '../../hooks/useBaby';

const MAX_WEEKS = Math.max(...AGE_RULES.map((rule) => rule.maxWeeks));
const PRESET_MONTHS = [1, 3, 6, 9, 12, 15, 18, 24, 36];

interface AgePickerProps {
  weeks: number;
  babyWeeks: number;
  onChange: (weeks: number) => void;
}

export function AgePicker({ weeks, babyWeeks, onChange }: AgePickerProps) {
  const { t } = useTranslation();
  const { name } = useBaby();
  const months = convertWeeksToMonths(weeks);
  const isBabyAge = weeks === babyWeeks;
  return (
    <Column gap="xs">
      <Card>
        <Row gap="sm">
          <IconButton
            icon="minus"
            label={t('learn.calculator.younger')}
            isDisabled={weeks === 0}
            onPress={() => onChange(weeks - 1)}
          />
          <Column isFlexible accessible aria-live="polite">
            <Text variant="heading" align="center">
              {weeks === 0 ? t('format.firstWeek') : t('format.weeks', { count: weeks })}
            </Text>
            <Text variant="caption" color="textSecondary" align="center">
              {months === 0
                ? t('learn.calculator.newborn')
                : t('learn.calculator.aboutMonths', { count: months })}
            </Text>
          </Column>
          <IconButton
            icon="plus"
            label={t('learn.calculator.older')}
            isDisabled={weeks >= MAX_WEEKS}
            onPress={() => onChange(weeks + 1)}
          />
        </Row>
      </Card>
      <ChipRow label={t('learn.calculator.age')}>
        <Chip label={name} isSelected={isBabyAge} onPress={() => onChange(babyWeeks)} />
        {PRESET_MONTHS.map((count) => (
          <Chip
            key={count}
            label={t('format.months', { count })}
            isSelected={!isBabyAge && weeks === convertMonthsToWeeks(count)}
            onPress={() => onChange(convertMonthsToWeeks(count))}
          />
        ))}
      </ChipRow>
    </Column>
  );
}
