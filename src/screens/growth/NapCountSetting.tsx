import { sortBy } from 'es-toolkit/array';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { ErrorMessage } from '../../components/ErrorMessage';
import { NoticeCard } from '../../components/NoticeCard';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { getScheduleRule } from '../../domain/age/ageRule';
import { getNapCountOptions } from '../../domain/growth/napCount';
import { useBaby, useBabySelector } from '../../hooks/useBaby';
import { useRequest } from '../../hooks/useRequest';
import { useAppDispatch } from '../../hooks/useStore';
import { selectIsOwner } from '../../store/babies/babySelectors';
import { selectNapCountSuggestion, selectScheduleDate } from '../../store/growth/growthSelectors';
import { chooseNapCount } from '../../store/growth/growthThunks';
import { useTheme } from '../../theme/theme';
import { NapSuggestionCard } from './NapSuggestionCard';
import { formatWakeWindow } from './stageFacts';

/** Lets the owner hold or advance the nap count. Renders nothing under 13 weeks, when no naps are planned. */
export function NapCountSetting() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { runRequest, isPending, errorMessage } = useRequest();
  const dispatch = useAppDispatch();
  const baby = useBaby();
  const date = useBabySelector(selectScheduleDate);
  const isOwner = useBabySelector(selectIsOwner);
  const suggestion = useBabySelector(selectNapCountSuggestion);
  const napCount = getScheduleRule(baby, date).naps;
  const [requestedCount, setRequestedCount] = useState(napCount);

  const options = sortBy(getNapCountOptions(baby, date), [({ rule }) => rule.naps]);
  const findOption = (count: number) => options.find((option) => option.rule.naps === count);
  const selectedOption = findOption(isPending ? requestedCount : napCount);
  if (!selectedOption) return null;
  const selectedCount = selectedOption.rule.naps;

  if (baby.scheduleMode === 'personalized') {
    return (
      <NoticeCard
        icon="sleep"
        tone="nap"
        title={t('growth.fact.naps')}
        message={t('growth.napCount.personalized', { name: baby.name })}
      />
    );
  }

  function changeNapCount(count: number) {
    const option = findOption(count);
    if (!option || isPending || count === napCount) return;
    setRequestedCount(count);
    void runRequest(() => dispatch(chooseNapCount(baby, option)));
  }

  return (
    <Card>
      <CardHeader
        icon="sleep"
        tone="nap"
        title={t('growth.fact.naps')}
        subtitle={t(isOwner ? 'growth.napCount.hint' : 'growth.napCount.ownerOnly')}
      >
        {isPending && <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />}
        {!isOwner && <Text variant="heading">{napCount}</Text>}
      </CardHeader>
      {isOwner && (
        <SegmentedControl
          label={t('growth.fact.naps')}
          options={options.map(({ rule }) => ({
            value: rule.naps,
            label: t('growth.naps', { count: rule.naps }),
          }))}
          value={selectedCount}
          onChange={changeNapCount}
        />
      )}
      <ErrorMessage message={errorMessage} />
      <Text variant="caption" color="textSecondary">
        {t(`growth.napCount.${selectedOption.type}`, {
          naps: t('growth.naps', { count: selectedCount }),
          wakeWindow: formatWakeWindow(selectedOption.rule, t),
        })}
      </Text>
      {suggestion && <NapSuggestionCard suggestion={suggestion} />}
    </Card>
  );
}
