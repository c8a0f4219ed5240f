import type { Baby } from '../../domain/baby/baby';
import { isProgressCurrent, SUGGESTED_STEPS, type WindDownStep } from '../../domain/windDown/windDown';
import { selectSleeps } from '../events/eventSelectors';
import { selectNow } from '../runtime/runtimeSlice';
import type { RootState } from '../types';

const NO_STEP_IDS: string[] = [];

export function selectWindDownSteps(state: RootState, baby: Baby): WindDownStep[] {
  return state.windDown.stepsByBabyId[baby.id] ?? SUGGESTED_STEPS;
}

export function selectCheckedStepIds(state: RootState, baby: Baby): string[] {
  const progress = state.windDown.progressByBabyId[baby.id];
  const isCurrent =
    progress && isProgressCurrent(progress, selectSleeps(state, baby).at(-1), selectNow(state));
  return isCurrent ? progress.checkedStepIds : NO_STEP_IDS;
}
