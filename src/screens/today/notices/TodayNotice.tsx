import { forgottenTimerNotice, lastWakeNotice, morningWakeNotice, unloggedSleepNotice } from './logNotices';
import { longNapNotice, overdueNapNotice } from './napNotices';
import type { Notice } from './notice';
import { timeZoneNotice } from './timeZoneNotice';
import { useBaby, useBabySelector } from '../../../hooks/useBaby';
import { feedingGuidanceNotice } from '../../advice/feedingGuidanceNotice';

/** Most urgent first. */
const NOTICES: Notice[] = [
  feedingGuidanceNotice,
  forgottenTimerNotice,
  morningWakeNotice,
  longNapNotice,
  overdueNapNotice,
  timeZoneNotice,
  unloggedSleepNotice,
  lastWakeNotice,
];

export function TodayNotice() {
  const { id: babyId } = useBaby();
  const notice = useBabySelector((state, baby) =>
    NOTICES.find(({ selectIsActive }) => selectIsActive(state, baby)),
  );
  return notice ? <notice.Card key={babyId} /> : null;
}
