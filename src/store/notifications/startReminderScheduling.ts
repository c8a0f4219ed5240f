import { debounce } from 'es-toolkit/function';
import { shallowEqual } from 'react-redux';

import { MINUTE_MS } from '../../domain/time/duration';
import { combineSubscriptions, type Unsubscribe } from '../../services/subscription';
import { selectUserSettings } from '../account/accountSelectors';
import { selectBabies } from '../babies/babySelectors';
import { selectIsLogLoaded, selectSleepEvents } from '../events/eventSelectors';
import { selectLanguage, selectUses24HourClock } from '../preferences/preferenceSelectors';
import { selectHasFeature } from '../premium/premiumSelectors';
import { selectNow } from '../runtime/runtimeSlice';
import type { RootState, SessionContext } from '../types';
import { selectNotificationPermissions } from './notificationsSlice';
import { fetchRecentSleeps, scheduleReminders } from './reminderThunks';

/** Keeps the work out of the tap that changed the plan. */
const DEBOUNCE_MS = 500;

/** An overdue or running nap moves the plan every minute. Reminders follow the clock only this often. */
const CLOCK_INTERVAL_MS = 15 * MINUTE_MS;

/** Returns the values that reminders depend on, without planning anything. */
function selectDependencies(state: RootState): unknown[] {
  const { remindersEnabled, reminderLeadMin } = selectUserSettings(state);
  return [
    remindersEnabled,
    reminderLeadMin,
    selectNotificationPermissions(state),
    selectLanguage(state),
    selectUses24HourClock(state),
    Math.floor(selectNow(state) / CLOCK_INTERVAL_MS),
    ...selectBabies(state).flatMap((baby) => [
      baby,
      selectSleepEvents(state, baby),
      selectIsLogLoaded(state, baby),
      selectHasFeature(state, baby, 'fullSchedule'),
    ]),
  ];
}

/** Replaces the pending reminders whenever the plan changes. They stay pending after it stops. */
export function startReminderScheduling({ store, services }: SessionContext): Unsubscribe {
  let dependencies: unknown[] = [];
  let isActive = true;
  const requestUpdate = debounce(updateReminders, DEBOUNCE_MS);

  async function updateReminders(): Promise<void> {
    requestUpdate.cancel();
    if (isActive) await store.dispatch(scheduleReminders()).catch(console.warn);
  }

  function handleStateChange() {
    const previous = dependencies;
    dependencies = selectDependencies(store.getState());
    if (!shallowEqual(previous, dependencies)) requestUpdate();
  }

  requestUpdate();
  return combineSubscriptions([
    store.subscribe(handleStateChange),
    // Timers stop in the background, so a debounced update would not run.
    services.device.subscribeToAppState((isForeground) => {
      if (!isForeground) void updateReminders();
    }),
    services.push.onMessage(async () => {
      await store.dispatch(fetchRecentSleeps());
      await updateReminders();
    }),
    () => {
      isActive = false;
      requestUpdate.cancel();
    },
  ]);
}
