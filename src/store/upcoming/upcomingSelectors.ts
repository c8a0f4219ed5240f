import { getAverageWake } from '../../domain/upcoming/averageWake';
import { listUpcomingDays } from '../../domain/upcoming/upcomingDay';
import { selectBabyArgument } from '../babies/babySelectors';
import { selectSleeps } from '../events/eventSelectors';
import { selectScheduleDate } from '../growth/growthSelectors';
import { createBabySelector } from '../selectorCreators';

export const selectUpcomingDays = createBabySelector(
  [selectBabyArgument, selectScheduleDate],
  listUpcomingDays,
);

export const selectAverageWake = createBabySelector(
  [selectBabyArgument, selectSleeps, selectScheduleDate],
  getAverageWake,
);
