import { useTranslation } from 'react-i18next';

import { EVENT_APPEARANCE } from '../../components/eventAppearance';
import { NoticeCard } from '../../components/NoticeCard';
import { hasRecentFeeding } from '../../domain/schedule/recentFeeding';
import { selectFeedings } from '../../store/events/eventSelectors';
import { selectNow } from '../../store/runtime/runtimeSlice';
import { selectSchedule } from '../../store/schedule/scheduleSelectors';
import { defineNotice } from '../today/notices/notice';

function FeedingGuidanceCard() {
  const { t } = useTranslation();
  return (
    <NoticeCard
      {...EVENT_APPEARANCE.bottle}
      title={t('advice.feeding.title')}
      message={t('advice.feeding.message')}
    />
  );
}

export const feedingGuidanceNotice = defineNotice((state, baby) => {
  const schedule = selectSchedule(state, baby);
  if (schedule.type !== 'advice' || !schedule.shouldShowFeedingGuidance) return null;
  // A feeding can be logged while the sleep timer keeps running.
  return hasRecentFeeding(selectFeedings(state, baby), selectNow(state)) ? null : schedule;
}, FeedingGuidanceCard);
