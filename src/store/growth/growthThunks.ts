import type { Baby } from '../../domain/baby/baby';
import type { NapCountOption } from '../../domain/growth/napCount';
import type { StageChange } from '../../domain/growth/stage';
import { dismissNotice, updateUserSettings } from '../account/accountSlice';
import { updateBaby } from '../babies/babyThunks';
import type { AppThunk } from '../types';
import { getSuggestionNoticeId, selectScheduleDate } from './growthSelectors';

export function acknowledgeStageChange(baby: Baby, change: StageChange) {
  return updateUserSettings({ acknowledgedStages: { [baby.id]: change.after.minWeeks } });
}

export function snoozeNapCountSuggestion(baby: Baby): AppThunk {
  return (dispatch, getState) => {
    dispatch(dismissNotice(getSuggestionNoticeId(baby, selectScheduleDate(getState(), baby))));
  };
}

export function chooseNapCount(baby: Baby, option: NapCountOption): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(updateBaby(baby.id, { napCountOverride: option.override }));
    // The log still shows the previous count and would suggest undoing the choice.
    dispatch(snoozeNapCountSuggestion(baby));
  };
}
