import type { Baby } from '../../domain/baby/baby';
import { hasFeature, type PremiumFeature } from '../../domain/premium/access';
import { selectNow } from '../runtime/runtimeSlice';
import type { RootState } from '../types';

export function selectHasFeature(state: RootState, baby: Baby, feature: PremiumFeature): boolean {
  return hasFeature(feature, baby, selectNow(state));
}
