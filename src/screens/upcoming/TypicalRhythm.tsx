import { useTranslation } from 'react-i18next';

import { NoticeCard } from '../../components/NoticeCard';
import type { AgeRule } from '../../domain/age/ageRule';
import { FullScheduleCountdown } from '../advice/FullScheduleCountdown';
import { StageHero } from '../growth/StageHero';

/** Replaces the timeline on dates under 13 weeks. */
export function TypicalRhythm({ rule }: { rule: AgeRule }) {
  const { t } = useTranslation();
  return (
    <>
      <StageHero label={t('upcoming.rhythm.label')} headline={t('upcoming.rhythm.headline')} rule={rule} />
      <NoticeCard
        icon="baby-carriage"
        tone="diaper"
        title={t('upcoming.outing.title')}
        message={t('upcoming.outing.newborn')}
      />
      <FullScheduleCountdown />
    </>
  );
}
