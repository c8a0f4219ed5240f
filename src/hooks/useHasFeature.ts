import type { PremiumFeature } from '../domain/premium/access';
import { selectHasFeature } from '../store/premium/premiumSelectors';
import { useBabySelector } from './useBaby';

export function useHasFeature(feature: PremiumFeature): boolean {
  return useBabySelector((state, baby) => selectHasFeature(state, baby, feature));
}
