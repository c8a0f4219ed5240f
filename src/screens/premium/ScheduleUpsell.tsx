import { NoticeCard } from '../../components/NoticeCard';
import { isNewbornRule } from '../../domain/age/ageRule';
import { useBabySelector } from '../../hooks/useBaby';
import { useHasFeature } from '../../hooks/useHasFeature';
import { selectSchedule } from '../../store/schedule/scheduleSelectors';
import { useLockedContent } from './useLockedContent';

/** The only mention of Premium on Today: a link, shown when Premium would replace the advice with a plan. */
export function ScheduleUpsell() {
  const { action, ...content } = useLockedContent('fullSchedule');
  const hasFullSchedule = useHasFeature('fullSchedule');
  const isNewborn = useBabySelector((state, baby) => isNewbornRule(selectSchedule(state, baby).rule));
  if (hasFullSchedule || isNewborn) return null;
  return <NoticeCard {...content} tone="nap" onPress={action.onPress} />;
}
