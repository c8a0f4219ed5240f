import { useTranslation } from 'react-i18next';

import { NoticeCard } from '../../components/NoticeCard';
import { Sheet } from '../../components/overlays/Sheet';
import { Text } from '../../components/Text';
import type { Advice } from '../../domain/schedule/advice';
import { getAdviceTopic, TOPIC_APPEARANCE } from './adviceTopic';
import { FullScheduleCountdown } from './FullScheduleCountdown';
import { RangeExplanation } from './RangeExplanation';
import { SettlingTips } from './SettlingTips';
import { SleepyCues } from './SleepyCues';

export function AdviceSheet({ advice, onClose }: { advice: Advice; onClose: () => void }) {
  const { t } = useTranslation();
  const topic = getAdviceTopic(advice);
  const audience = advice.ageGroup === 'older' ? 'older' : 'newborn';
  // Wake windows do not apply at night, when the baby should go straight back to sleep.
  const isDaytime = advice.phase !== 'night' && advice.state.type !== 'nightSleep';

  return (
    <Sheet title={t('advice.sheetTitle')} onRequestClose={onClose}>
      <NoticeCard
        {...TOPIC_APPEARANCE[topic]}
        title={t(`advice.topic.${topic}.summary`)}
        message={t(`advice.topic.${topic}.detail`)}
      />
      {isDaytime && <SleepyCues audience={audience} />}
      <SettlingTips audience={audience} />
      {isDaytime && <RangeExplanation advice={advice} />}
      <FullScheduleCountdown onNavigate={onClose} />
      <Text variant="caption" color="textSecondary">
        {t('reason.caveat')}
      </Text>
    </Sheet>
  );
}
