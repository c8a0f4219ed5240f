import { getI18n } from '../../i18n/i18n';
import { combineSubscriptions, type Unsubscribe } from '../../services/subscription';
import { observeStore } from '../observeStore';
import { selectLanguage } from '../preferences/preferenceSelectors';
import { selectIsOnline } from '../runtime/runtimeSlice';
import type { RootState, SessionContext } from '../types';
import { selectCanNotify } from './notificationsSlice';
import { refreshPermissions } from './permissions';
import { startReminderScheduling } from './startReminderScheduling';

function startChannelNaming({ store, services }: SessionContext): Unsubscribe {
  return observeStore(store, selectLanguage, (language) => {
    const { t } = getI18n(language);
    services.notifications
      .configureChannels((channel) => t(`notifications.channel.${channel}`))
      .catch(console.warn);
  });
}

/** The user can change a permission in the system settings while the app is in the background. */
function startPermissionTracking({ store, services }: SessionContext): Unsubscribe {
  const updatePermissions = () => void store.dispatch(refreshPermissions()).catch(console.warn);
  updatePermissions();
  return services.device.subscribeToAppState((isForeground) => isForeground && updatePermissions());
}

const selectCanRegister = (state: RootState) => selectCanNotify(state) && selectIsOnline(state);

/** Each return to the foreground registers again, which repairs a failed or removed registration. */
function startPushRegistration({ store, services }: SessionContext): Unsubscribe {
  function registerDevice() {
    if (selectCanRegister(store.getState())) services.push.register().catch(console.warn);
  }
  return combineSubscriptions([
    observeStore(store, selectCanRegister, registerDevice),
    services.device.subscribeToAppState((isForeground) => isForeground && registerDevice()),
  ]);
}

export function startNotifications(context: SessionContext): Unsubscribe {
  return combineSubscriptions([
    startChannelNaming(context),
    startPermissionTracking(context),
    startPushRegistration(context),
    startReminderScheduling(context),
  ]);
}
