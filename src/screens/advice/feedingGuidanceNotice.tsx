import { useTranslation } from 'react-i18next';

import { EVENT_APPEARANCE } from '../../components/eventAppearance';
import { NoticeCard } from '../../components/NoticeCard';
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
  return schedule.type === 'advice' && schedule.shouldShowFeedingGuidance ? schedule : null;
}, FeedingGuidanceCard);
