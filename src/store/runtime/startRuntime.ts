import { isEqual } from 'es-toolkit/predicate';

import { MINUTE_MS } from '../../domain/time/duration';
import type { Services } from '../../services/services';
import type { Unsubscribe } from '../../services/subscription';
import type { AppStore } from '../types';
import { selectDeviceLocale, setDeviceLocale, setIsOnline, setNow } from './runtimeSlice';

/** Keeps the time, locale and connectivity in the store current. */
export function startRuntime(store: AppStore, { clock, device, network }: Services): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function updateNow() {
    const now = clock.getNow();
    store.dispatch(setNow(now));
    clearTimeout(timer);
    timer = setTimeout(updateNow, MINUTE_MS - (now % MINUTE_MS));
  }
  updateNow();

  // Timers stop in the background, and the user may have changed the system's zone or language there.
  const unsubscribeFromAppState = device.subscribeToAppState((isForeground) => {
    if (!isForeground) return;
    updateNow();
    const locale = device.getLocale();
    if (!isEqual(locale, selectDeviceLocale(store.getState()))) store.dispatch(setDeviceLocale(locale));
  });
  const unsubscribeFromNetwork = network.subscribeToConnectivity((isOnline) =>
    store.dispatch(setIsOnline(isOnline)),
  );

  return () => {
    clearTimeout(timer);
    unsubscribeFromAppState();
    unsubscribeFromNetwork();
  };
}
