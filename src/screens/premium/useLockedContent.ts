import { useTranslation } from 'react-i18next';

import type { Action } from '../../components/Button';
import type { IconName } from '../../components/Icon';
import type { PremiumFeature } from '../../domain/premium/access';
import { useBabySelector } from '../../hooks/useBaby';
import { useAppNavigation } from '../../navigation/routes';
import { selectPremiumStatus } from '../../store/premium/premiumSelectors';

interface LockedContent {
  icon: IconName;
  title: string;
  message: string;
  action: Action;
}

/** Explains why `feature` is locked. A subscriber who has been offline too long is asked to connect, not to buy. */
export function useLockedContent(feature: PremiumFeature): LockedContent {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isUnverified = useBabySelector(
    (state, baby) => selectPremiumStatus(state, baby).type === 'unverified',
  );
  return {
    icon: isUnverified ? 'cloud-off-outline' : 'lock-outline',
    title: t(`premium.locked.${feature}.title`),
    message: isUnverified
      ? t('premium.status.unverified.explanation')
      : t(`premium.locked.${feature}.message`),
    action: { label: t('premium.seePremium'), onPress: () => navigation.navigate('Premium') },
  };
}
