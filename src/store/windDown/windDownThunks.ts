import type { Baby } from '../../domain/baby/baby';
import { selectSleeps } from '../events/eventSelectors';
import { selectNow } from '../runtime/runtimeSlice';
import type { AppThunk } from '../types';
import { setWindDownProgress } from './windDownSlice';

export function setCheckedStepIds(baby: Baby, checkedStepIds: string[]): AppThunk {
  return (dispatch, getState) => {
    const lastSleepId = selectSleeps(getState(), baby).at(-1)?.id ?? null;
    const progress = { checkedStepIds, updatedAt: selectNow(getState()), lastSleepId };
    dispatch(setWindDownProgress({ babyId: baby.id, progress }));
  };
}
