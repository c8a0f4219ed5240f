import { useLockedContent } from './useLockedContent';
import { EmptyState } from '../../components/EmptyState';
import type { PremiumFeature } from '../../domain/premium/access';

/** Fills a screen's body in place of a locked feature. */
export function LockedState({ feature }: { feature: PremiumFeature }) {
  return <EmptyState {...useLockedContent(feature)} />;
}
