import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Column } from '../../components/Layout';
import { ListGroup } from '../../components/ListGroup';
import { NoticeCard } from '../../components/NoticeCard';
import { Screen } from '../../components/screen/Screen';
import { StackHeader } from '../../components/screen/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { isNewbornRule } from '../../domain/age/ageRule';
import { getMinutesOffTarget, getTargetSource } from '../../domain/amount/sleepAmount';
import { useBabySelector } from '../../hooks/useBaby';
import { useFormatters } from '../../hooks/useFormatters';
import { selectSleepAmount } from '../../store/schedule/scheduleSelectors';
import { ArticleRow } from '../learn/ArticleRow';
import { AmountHero } from './AmountHero';
import { NextStepCard } from './NextStepCard';
import { RecentDays } from './RecentDays';
import { TargetBar } from './TargetBar';

export function SleepAmountScreen() {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const amount = useBabySelector(selectSleepAmount);
  const { totalMinutes, napMinutes, rule, status, isDaySleepHigh } = amount;

  return (
    <Screen header={<StackHeader title={t('sleepAmount.title')} />}>
      <AmountHero amount={amount} />
      <Card>
        <Column gap="xxs">
          <Text variant="subheading">
            {t(`sleepAmount.verdict.${status}.title`, {
              duration: formatDuration(getMinutesOffTarget(totalMinutes, rule)),
            })}
          </Text>
          <Text color="textSecondary">{t(`sleepAmount.verdict.${status}.message`)}</Text>
        </Column>
        <TargetBar totalMinutes={totalMinutes} rule={rule} />
      </Card>
      {isDaySleepHigh && (
        <NoticeCard
          icon="sun-clock-outline"
          title={t('sleepAmount.daySleep.title')}
          message={t(isNewbornRule(rule) ? 'sleepAmount.daySleep.newborn' : 'sleepAmount.daySleep.older', {
            duration: formatDuration(napMinutes),
            max: formatDuration(rule.daySleepMaxH * 60),
          })}
        />
      )}
      <SectionHeader title={t('sleepAmount.stepTitle')} />
      <NextStepCard />
      <RecentDays />
      <SectionHeader title={t('sleepAmount.source.title')} />
      <Card>
        <Text>
          {t(`sleepAmount.source.${getTargetSource(rule)}`, {
            min: rule.totalSleepMinH,
            max: rule.totalSleepMaxH,
          })}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('sleepAmount.source.caveat')}
        </Text>
      </Card>
      <ListGroup>
        <ArticleRow articleId="howMuchSleep" />
        <ArticleRow articleId="whenToGetHelp" />
      </ListGroup>
    </Screen>
  );
}
