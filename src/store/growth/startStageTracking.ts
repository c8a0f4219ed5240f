import { reconcileAcknowledgedStage } from '../../domain/growth/stage';
import { getScheduleDayAt } from '../../domain/schedule/scheduleDay';
import type { Unsubscribe } from '../../services/subscription';
import { selectProfile, selectUserSettings } from '../account/accountSelectors';
import { updateUserSettings } from '../account/accountSlice';
import { selectBabies } from '../babies/babySelectors';
import { observeStore } from '../observeStore';
import { selectNow } from '../runtime/runtimeSlice';
import { createBabySelector } from '../selectorCreators';
import type { SessionContext } from '../types';

const selectStageUpdates = createBabySelector(
  [selectBabies, selectUserSettings, selectNow],
  (babies, { acknowledgedStages }, now) => {
    const entries = babies.flatMap((baby) => {
      const storedMinWeeks = acknowledgedStages[baby.id];
      const minWeeks = reconcileAcknowledgedStage(baby, storedMinWeeks, getScheduleDayAt(baby, now).date);
      return minWeeks === storedMinWeeks ? [] : [[baby.id, minWeeks] as const];
    });
    return entries.length > 0 ? Object.fromEntries(entries) : null;
  },
);

/** Keeps `acknowledgedStages` in step with added, joined and corrected babies. */
export function startStageTracking({ store }: SessionContext): Unsubscribe {
  return observeStore(
    store,
    // Until the profile has loaded, every baby would look new and a pending card would be overwritten.
    (state) => selectProfile(state) && selectStageUpdates(state),
    (acknowledgedStages) => {
      if (acknowledgedStages) store.dispatch(updateUserSettings({ acknowledgedStages }));
    },
  );
}
