import { useTranslation } from 'react-i18next';

import { NoticeCard } from '../../components/NoticeCard';
import { isNewbornRule } from '../../domain/age/ageRule';
import { useBabySelector } from '../../hooks/useBaby';
import { useHasFeature } from '../../hooks/useHasFeature';
import { selectPremiumStatus } from '../../store/premium/premiumSelectors';
import { selectSchedule } from '../../store/schedule/scheduleSelectors';
import { useLockedContent } from './useLockedContent';

/** The only mention of Premium on Today: a link, shown when Premium would replace the advice with a plan. */
export function ScheduleUpsell() {
  const { t } = useTranslation();
  const { action, message, ...content } = useLockedContent('fullSchedule');
  const hasFullSchedule = useHasFeature('fullSchedule');
  const isNewborn = useBabySelector((state, baby) => isNewbornRule(selectSchedule(state, baby).rule));
  const hasTrialEnded = useBabySelector(
    (state, baby) => selectPremiumStatus(state, baby).type === 'trialEnded',
  );
  if (hasFullSchedule || isNewborn) return null;
  return (
    <NoticeCard
      {...content}
      message={hasTrialEnded ? t('premium.locked.fullSchedule.afterTrial') : message}
      tone="nap"
      onPress={action.onPress}
    />
  );
}
