import { EmptyState } from '../../components/EmptyState';
import type { PremiumFeature } from '../../domain/premium/access';
import { useLockedContent } from './useLockedContent';

/** Fills a screen's body in place of a locked feature. */
export function LockedState({ feature }: { feature: PremiumFeature }) {
  return <EmptyState {...useLockedContent(feature)} />;
}
