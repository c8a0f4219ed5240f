import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { MONTH_COUNT_BY_PLAN } from '../../domain/premium/plans';
import { useAppSelector } from '../../hooks/useStore';
import { selectEntitlement } from '../../store/premium/premiumSelectors';
import { useManageSubscription } from './useManageSubscription';

export function SubscriptionDetails() {
  const { t } = useTranslation();
  const { plan, store } = useAppSelector(selectEntitlement) ?? {};
  const manageAction = useManageSubscription();
  if (!plan || !store || !manageAction) return null;
  return (
    <>
      <ListGroup>
        <ListRow
          title={t('premium.plan.label')}
          value={t('format.months', { count: MONTH_COUNT_BY_PLAN[plan] })}
        />
        <ListRow title={t('premium.billedBy')} value={t(`premium.store.${store}`)} />
      </ListGroup>
      <Button {...manageAction} icon="open-in-new" />
    </>
  );
}
