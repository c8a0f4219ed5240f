import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useToast } from '../../components/overlays/ToastProvider';
import type { Plan } from '../../domain/premium/plans';
import { useRequest } from '../../hooks/useRequest';
import { useAppDispatch } from '../../hooks/useStore';
import type { IncompleteOutcome } from '../../services/billing/billingService';
import { purchasePlan, restorePurchases, type BillingThunk } from '../../store/premium/premiumThunks';

type Operation = 'purchase' | 'restore';

/** Runs one purchase or restore at a time, and keeps how the last one ended. */
export function useCheckout() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { runRequest, isPending, errorMessage } = useRequest();
  const [operation, setOperation] = useState<Operation | null>(null);
  const [outcome, setOutcome] = useState<IncompleteOutcome | null>(null);

  function runOperation(nextOperation: Operation, thunk: BillingThunk) {
    return runRequest(async () => {
      setOperation(nextOperation);
      setOutcome(null);
      const nextOutcome = await dispatch(thunk);
      if (nextOutcome === 'active') return showToast({ message: t(`premium.success.${nextOperation}`) });
      setOutcome(nextOutcome);
      AccessibilityInfo.announceForAccessibility(t(`premium.outcome.${nextOutcome}.title`));
    });
  }

  return {
    runningOperation: isPending ? operation : null,
    outcome,
    errorMessage,
    startPurchase: (plan: Plan) => runOperation('purchase', purchasePlan(plan)),
    startRestore: () => runOperation('restore', restorePurchases()),
  };
}
