import { useBaby, useBabySelector } from '../../../hooks/useBaby';
import { feedingGuidanceNotice } from '../../advice/feedingGuidanceNotice';
import { napCountNotices, stageChangeNotice } from '../../growth/growthNotices';
import { articleNotices } from '../../learn/articleNotices';
import { reminderNotices } from '../../notifications/reminderNotices';
import { personalizationNotices } from '../../personalization/personalizationNotices';
import { trialEndingNotice } from '../../premium/trialEndingNotice';
import { syncNotices } from '../../sync/syncNotices';
import { forgottenTimerNotice, lastWakeNotice, morningWakeNotice, unloggedSleepNotice } from './logNotices';
import { longNapNotice, overdueNapNotice } from './napNotices';
import type { Notice } from './notice';
import { timeZoneNotice } from './timeZoneNotice';

/** Most urgent first. */
const NOTICES: Notice[] = [
  feedingGuidanceNotice,
  ...syncNotices,
  forgottenTimerNotice,
  morningWakeNotice,
  longNapNotice,
  overdueNapNotice,
  timeZoneNotice,
  stageChangeNotice,
  unloggedSleepNotice,
  lastWakeNotice,
  trialEndingNotice,
  // Personalized mode also adapts the nap count, so its offer comes first.
  ...personalizationNotices,
  ...napCountNotices,
  ...reminderNotices,
  ...articleNotices,
];

export function TodayNotice() {
  const { id: babyId } = useBaby();
  const notice = useBabySelector((state, baby) =>
    NOTICES.find(({ selectIsActive }) => selectIsActive(state, baby)),
  );
  return notice ? <notice.Card key={babyId} /> : null;
}
