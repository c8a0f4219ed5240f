import { DEFAULT_USER_SETTINGS, type UserProfile } from '../../domain/account/user';
import { combineSubscriptions, type Unsubscribe } from '../../services/subscription';
import { selectPendingSettings, selectProfile, selectUserSettings } from '../account/accountSelectors';
import { acknowledgeUserSettings, receiveProfile, updateUserSettings } from '../account/accountSlice';
import { observeStore } from '../observeStore';
import { selectLanguage } from '../preferences/preferenceSelectors';
import { selectSessionUser } from '../runtime/runtimeSlice';
import type { SessionContext } from '../types';
import { getRetryDelayMs, subscribeWithRetry } from './retry';

function subscribeToProfile({ store, services, userId }: SessionContext): Unsubscribe {
  async function createMissingProfile() {
    const state = store.getState();
    const user = selectSessionUser(state);
    // A profile that was seen before and is now missing belongs to an account that is being deleted.
    if (!user || selectProfile(state)) return;
    const locale = selectLanguage(state);
    await services.profile.createProfile({
      ...DEFAULT_USER_SETTINGS,
      ...user,
      locale,
      createdAt: services.clock.getNow(),
    });
  }

  return subscribeWithRetry<UserProfile>(
    ({ onValue, onError }) =>
      services.profile.subscribeToProfile(userId, {
        onValue: (profile) => (profile ? onValue(profile) : createMissingProfile().catch(onError)),
        onError,
      }),
    (profile) => store.dispatch(receiveProfile(profile)),
  );
}

function startSettingsUpload({ store, services, userId }: SessionContext): Unsubscribe {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isActive = true;

  async function uploadSettings(failureCount: number) {
    clearTimeout(retryTimer);
    const changes = selectPendingSettings(store.getState());
    if (!changes) return;
    try {
      await services.profile.updateSettings(userId, changes);
      if (isActive && changes === selectPendingSettings(store.getState()))
        store.dispatch(acknowledgeUserSettings());
    } catch {
      if (isActive)
        retryTimer = setTimeout(() => uploadSettings(failureCount + 1), getRetryDelayMs(failureCount));
    }
  }

  const unsubscribe = observeStore(store, selectPendingSettings, () => uploadSettings(0));
  return () => {
    isActive = false;
    clearTimeout(retryTimer);
    unsubscribe();
  };
}

/** The server needs the app's language to word push messages. */
function startLanguageUpload({ store }: SessionContext): Unsubscribe {
  return observeStore(
    store,
    (state) => selectProfile(state) && selectLanguage(state),
    (locale) => {
      if (locale && locale !== selectUserSettings(store.getState()).locale)
        store.dispatch(updateUserSettings({ locale }));
    },
  );
}

/** Creates the user's profile on first sign-in, follows it, and uploads changed settings. */
export function startProfileSync(context: SessionContext): Unsubscribe {
  return combineSubscriptions([
    subscribeToProfile(context),
    startSettingsUpload(context),
    startLanguageUpload(context),
  ]);
}
