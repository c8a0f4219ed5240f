import { useTranslation } from 'react-i18next';

import { NoticeCard } from '../../components/NoticeCard';
import { isStoreBilling } from '../../domain/premium/entitlement';
import { useAppSelector } from '../../hooks/useStore';
import { selectEntitlement } from '../../store/premium/premiumSelectors';
import { useManageSubscription } from './useManageSubscription';

/** Warns a subscriber that deleting the account does not stop the store's charges. */
export function BillingWarning() {
  const { t } = useTranslation();
  const entitlement = useAppSelector(selectEntitlement);
  const manageAction = useManageSubscription();
  if (!manageAction || !isStoreBilling(entitlement)) return null;
  return (
    <NoticeCard
      icon="credit-card-clock-outline"
      title={t('premium.billingWarning.title')}
      message={t('premium.billingWarning.message')}
      actions={[manageAction]}
    />
  );
}
