import type { PropsWithChildren } from 'react';

import type { PremiumFeature } from '../../domain/premium/access';
import { useHasFeature } from '../../hooks/useHasFeature';
import { PremiumScreen } from './PremiumScreen';

/** Shows the Premium screen in place of a whole screen until `feature` is available. */
export function PremiumGate({ feature, children }: PropsWithChildren<{ feature: PremiumFeature }>) {
  return useHasFeature(feature) ? children : <PremiumScreen />;
}
