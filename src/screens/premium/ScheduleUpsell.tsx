import { useTranslation } from 'react-i18next';

import { isNewbornRule } from '../../domain/age/ageRule';
import { useBabySelector } from '../../hooks/useBaby';
import { useHasFeature } from '../../hooks/useHasFeature';
import { selectPremiumStatus } from '../../store/premium/premiumSelectors';
import { selectSchedule } from '../../store/schedule/scheduleSelectors';
import { LockedLink } from './LockedLink';

/** A link on Today, shown when Premium would replace the advice with a plan. */
export function ScheduleUpsell() {
  const { t } = useTranslation();
  const hasFullSchedule = useHasFeature('fullSchedule');
  const isNewborn = useBabySelector((state, baby) => isNewbornRule(selectSchedule(state, baby).rule));
  const hasTrialEnded = useBabySelector(
    (state, baby) => selectPremiumStatus(state, baby).type === 'trialEnded',
  );
  if (hasFullSchedule || isNewborn) return null;
  const message = hasTrialEnded ? t('premium.locked.fullSchedule.afterTrial') : undefined;
  return <LockedLink feature="fullSchedule" message={message} />;
}
