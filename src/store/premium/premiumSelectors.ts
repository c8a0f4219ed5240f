import type { Baby } from '../../domain/baby/baby';
import { hasFeature, type AccessInput, type PremiumFeature } from '../../domain/premium/access';
import { getPremiumStatus, type PremiumStatus } from '../../domain/premium/premiumStatus';
import { selectNow } from '../runtime/runtimeSlice';
import type { RootState } from '../types';

export const selectEntitlement = (state: RootState) => state.premium.entitlement;

function selectAccessInput(state: RootState, baby: Baby): AccessInput {
  const { entitlement, hasAllowanceExpired, serverTime } = state.premium;
  // Setting the phone's clock back must not extend a trial.
  return { baby, entitlement, hasAllowanceExpired, now: Math.max(selectNow(state), serverTime) };
}

export function selectHasFeature(state: RootState, baby: Baby, feature: PremiumFeature): boolean {
  return hasFeature(feature, selectAccessInput(state, baby));
}

/** Returns a new object on every call; compare results with `shallowEqual`. */
export function selectPremiumStatus(state: RootState, baby: Baby): PremiumStatus {
  return getPremiumStatus(selectAccessInput(state, baby));
}
