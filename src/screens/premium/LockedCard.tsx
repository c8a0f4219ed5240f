import { NoticeCard } from '../../components/NoticeCard';
import type { PremiumFeature } from '../../domain/premium/access';
import { useLockedContent } from './useLockedContent';

/** Stands among free content where a locked feature would continue. */
export function LockedCard({ feature }: { feature: PremiumFeature }) {
  const { action, ...content } = useLockedContent(feature);
  return <NoticeCard {...content} tone="nap" actions={[action]} />;
}
