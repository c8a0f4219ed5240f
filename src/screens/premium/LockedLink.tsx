import { NoticeCard } from '../../components/NoticeCard';
import type { PremiumFeature } from '../../domain/premium/access';
import { useLockedContent } from './useLockedContent';

/** A `LockedCard` without the button, for screens that have another primary action. */
export function LockedLink({ feature, message }: { feature: PremiumFeature; message?: string }) {
  const { action, ...content } = useLockedContent(feature);
  return <NoticeCard {...content} message={message ?? content.message} tone="nap" onPress={action.onPress} />;
}
