import { listDatesUntil } from '../../domain/amount/calendarDays';
import type { Baby } from '../../domain/baby/baby';
import { suggestNapCount, type NapCountSuggestion } from '../../domain/growth/napCount';
import { findStageChange, findUpcomingNapDrop } from '../../domain/growth/stage';
import { createPlanContext } from '../../domain/schedule/planContext';
import type { CalendarDate } from '../../domain/time/calendar';
import { selectUserSettings } from '../account/accountSelectors';
import { selectIsNoticeDismissed } from '../account/accountSlice';
import { selectFinishedDaysInput } from '../amount/amountSelectors';
import { selectBabyArgument } from '../babies/babySelectors';
import { selectPlanInput } from '../schedule/scheduleSelectors';
import { createBabySelector } from '../selectorCreators';
import type { RootState } from '../types';

const SUGGESTION_SNOOZE_DAYS = 14;

/** Returns the date of the schedule day, which changes in the morning and not at midnight. */
export const selectScheduleDate = createBabySelector(
  [selectPlanInput],
  (input) => createPlanContext(input).day.date,
);

const selectAcknowledgedMinWeeks = (state: RootState, baby: Baby) =>
  selectUserSettings(state).acknowledgedStages[baby.id];

/** Returns everything that changed since the stage that this caregiver last acknowledged. */
export const selectUnacknowledgedStageChange = createBabySelector(
  [selectBabyArgument, selectAcknowledgedMinWeeks, selectScheduleDate],
  (baby, minWeeks, date) => (minWeeks === undefined ? null : findStageChange(baby, minWeeks, date)),
);

export const selectUpcomingNapDrop = createBabySelector(
  [selectBabyArgument, selectScheduleDate],
  findUpcomingNapDrop,
);

const selectLogBasedSuggestion = createBabySelector(
  [selectFinishedDaysInput, selectScheduleDate],
  suggestNapCount,
);

export const getSuggestionNoticeId = (baby: Baby, date: CalendarDate) => `napCount:${baby.id}:${date}`;

const selectSnoozeNoticeIds = createBabySelector([selectBabyArgument, selectScheduleDate], (baby, lastDate) =>
  listDatesUntil(lastDate, SUGGESTION_SNOOZE_DAYS).map((date) => getSuggestionNoticeId(baby, date)),
);

/** Returns null for 14 days after the owner chose a nap count or declined a suggestion. */
export function selectNapCountSuggestion(state: RootState, baby: Baby): NapCountSuggestion | null {
  const isSnoozed = selectSnoozeNoticeIds(state, baby).some((id) => selectIsNoticeDismissed(state, id));
  return isSnoozed ? null : selectLogBasedSuggestion(state, baby);
}
