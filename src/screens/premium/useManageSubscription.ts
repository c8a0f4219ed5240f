import { useTranslation } from 'react-i18next';

import type { Action } from '../../components/Button';
import { useToast } from '../../components/overlays/ToastProvider';
import type { Store } from '../../domain/premium/plans';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import { selectEntitlement } from '../../store/premium/premiumSelectors';

const MANAGEMENT_URL_BY_STORE: Record<Store, string> = {
  appStore: 'https://apps.apple.com/account/subscriptions',
  playStore: 'https://play.google.com/store/account/subscriptions',
};

/** Returns the action that opens the store in which the user subscribed, or null without a subscription. */
export function useManageSubscription(): Action | null {
  const { t } = useTranslation();
  const { device } = useServices();
  const showToast = useToast();
  const store = useAppSelector((state) => selectEntitlement(state)?.store);
  if (!store) return null;
  return {
    label: t('premium.manage'),
    onPress: () =>
      device
        .openUrl(MANAGEMENT_URL_BY_STORE[store])
        .catch(() => showToast({ message: t('errors.storeUnavailable') })),
  };
}
