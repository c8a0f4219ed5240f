import type { Plan } from '../../domain/premium/plans';
import type { BillingResult, BillingService } from '../../services/billing/billingService';
import { requireConnection } from '../runtime/runtimeThunks';
import type { AppThunk } from '../types';
import { receiveEntitlement } from './premiumSlice';

export type BillingThunk = AppThunk<Promise<BillingResult['outcome']>>;

function runBillingAction(action: (billing: BillingService) => Promise<BillingResult>): BillingThunk {
  return async (dispatch, _getState, { billing, clock }) => {
    dispatch(requireConnection());
    const result = await action(billing);
    if (result.outcome === 'active')
      dispatch(receiveEntitlement({ entitlement: result.entitlement, now: clock.getNow() }));
    return result.outcome;
  };
}

export const purchasePlan = (plan: Plan) => runBillingAction((billing) => billing.purchase(plan));

export const restorePurchases = () => runBillingAction((billing) => billing.restore());
