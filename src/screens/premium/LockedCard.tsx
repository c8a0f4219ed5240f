import { NoticeCard } from '../../components/NoticeCard';
import type { PremiumFeature } from '../../domain/premium/access';
import { useLockedContent } from './useLockedContent';

/** Replaces the locked part of a screen that also has free content. */
export function LockedCard({ feature }: { feature: PremiumFeature }) {
  const { action, ...content } = useLockedContent(feature);
  return <NoticeCard {...content} tone="nap" actions={[action]} />;
}
