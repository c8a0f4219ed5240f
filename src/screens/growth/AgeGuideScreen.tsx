import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { NoticeCard } from '../../components/NoticeCard';
import { Screen } from '../../components/screen/Screen';
import { StackHeader } from '../../components/screen/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { getAge } from '../../domain/age/age';
import { getScheduleRule } from '../../domain/age/ageRule';
import { findNextStageChange } from '../../domain/growth/stage';
import { useBaby, useBabySelector } from '../../hooks/useBaby';
import { useFormatters } from '../../hooks/useFormatters';
import { selectScheduleDate } from '../../store/growth/growthSelectors';
import { NapCountSetting } from './NapCountSetting';
import { StageComparison } from './StageComparison';
import { StageHero } from './StageHero';
import { StageList } from './StageList';
import { useStageText } from './useStageText';

export function AgeGuideScreen() {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const { formatAgeRange, formatCountdown, formatStartDate } = useStageText();
  const baby = useBaby();
  const date = useBabySelector(selectScheduleDate);
  const age = getAge(baby, date);
  const rule = getScheduleRule(baby, date);
  const nextChange = findNextStageChange(baby, date);

  return (
    <Screen header={<StackHeader title={t('growth.guide.title')} />}>
      <StageHero label={`${baby.name} · ${formatAge(age)}`} headline={formatAgeRange(rule)} rule={rule} />
      {(age.isAdjusted || age.isBeforeDueDate) && (
        <NoticeCard
          icon="calendar-heart"
          tone="night"
          title={t('growth.guide.adjusted.title')}
          message={t('growth.guide.adjusted.message')}
        />
      )}
      {nextChange && (
        <>
          <SectionHeader
            title={t('growth.guide.next')}
            subtitle={t(`growth.guide.nextChange.${nextChange.type}`, {
              date: formatStartDate(nextChange.date),
            })}
            trailing={<Badge label={formatCountdown(nextChange.date)} tone="notice" />}
          />
          <StageComparison change={nextChange} />
        </>
      )}
      <NapCountSetting />
      <SectionHeader title={t('growth.guide.allStages')} />
      <StageList currentStage={rule} />
      <Text variant="caption" color="textSecondary">
        {t('growth.guide.sources')}
      </Text>
    </Screen>
  );
}
