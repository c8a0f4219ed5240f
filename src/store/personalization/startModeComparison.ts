import type { Baby } from '../../domain/baby/baby';
import {
  getMedianErrors,
  getReplayWakes,
  replayWake,
  type ModeErrors,
} from '../../domain/personalization/modeComparison';
import { SECOND_MS } from '../../domain/time/duration';
import { combineSubscriptions, type Unsubscribe } from '../../services/subscription';
import { selectActiveBaby } from '../babies/babySelectors';
import { selectSleeps } from '../events/eventSelectors';
import { observeStore } from '../observeStore';
import { selectPlanInput } from '../schedule/scheduleSelectors';
import type { RootState, SessionContext } from '../types';
import { setModeErrors } from './personalizationSlice';

const START_DELAY_MS = SECOND_MS;

function selectActiveSleeps(state: RootState) {
  const baby = selectActiveBaby(state);
  return baby && selectSleeps(state, baby);
}

/** Replays both modes on the active baby's last week, one wake per task so that no tap waits for it. */
export function startModeComparison({ store }: SessionContext): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function compareModes(baby: Baby) {
    const input = selectPlanInput(store.getState(), baby);
    const wakes = getReplayWakes(input);
    const errors: ModeErrors[] = [];

    function replayNextWake() {
      const wake = wakes[errors.length];
      if (wake) {
        errors.push(replayWake(input, wake));
        timer = setTimeout(replayNextWake);
      } else {
        store.dispatch(setModeErrors({ babyId: baby.id, errors: getMedianErrors(errors) }));
      }
    }
    replayNextWake();
  }

  function scheduleComparison() {
    clearTimeout(timer);
    const baby = selectActiveBaby(store.getState());
    if (baby) timer = setTimeout(() => compareModes(baby), START_DELAY_MS);
  }

  return combineSubscriptions([
    observeStore(store, selectActiveBaby, scheduleComparison),
    observeStore(store, selectActiveSleeps, scheduleComparison),
    () => clearTimeout(timer),
  ]);
}
