import { selectBabyArgument } from '../../../store/babies/babySelectors';
import { selectSleeps } from '../../../store/events/eventSelectors';
import { selectNow } from '../../../store/runtime/runtimeSlice';
import { selectIsEveningNapRunning } from '../../../store/schedule/promptSelectors';
import { selectSchedule } from '../../../store/schedule/scheduleSelectors';
import { createBabySelector } from '../../../store/selectorCreators';

/** All that the timeline shows. Its rows take this as a prop, because a store subscription cannot be deferred. */
export const selectTimelineData = createBabySelector(
  [selectBabyArgument, selectSleeps, selectNow, selectSchedule, selectIsEveningNapRunning],
  (settings, sleeps, now, schedule, isEveningNapRunning) => ({
    settings,
    sleeps,
    now,
    schedule,
    isEveningNapRunning,
  }),
);

export type TimelineData = ReturnType<typeof selectTimelineData>;
