import { SECOND_MS } from '../../domain/time/duration';
import { combineSubscriptions, type Unsubscribe } from '../../services/subscription';
import { observeStore } from '../observeStore';
import { selectIsOnline } from '../runtime/runtimeSlice';
import type { RootState, SessionContext } from '../types';
import { subscribeWithRetry } from './retry';
import { selectWaitingRevisions } from './syncSelectors';
import { setIsDisconnected, setIsOutboxStalled } from './syncStatusSlice';

/** A normal reconnection or write takes less than this, so neither shows the app as offline. */
const RESPONSE_TIMEOUT_MS = 4 * SECOND_MS;
/** Long enough for a slow network to connect between two resets. */
const RESET_INTERVAL_MS = 20 * SECOND_MS;

function monitorListeners({ store, services, userId }: SessionContext): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function handleConnection(isConnected: boolean) {
    clearTimeout(timer);
    if (isConnected) store.dispatch(setIsDisconnected(false));
    else timer = setTimeout(() => store.dispatch(setIsDisconnected(true)), RESPONSE_TIMEOUT_MS);
  }

  // On a dead connection the SDK reports nothing until Auth has timed out.
  handleConnection(false);
  return combineSubscriptions([
    subscribeWithRetry(
      (observer) => services.events.subscribeToConnection(userId, observer),
      handleConnection,
    ),
    () => clearTimeout(timer),
  ]);
}

function monitorOutbox({ store }: SessionContext): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const selectOldestSentId = (state: RootState) =>
    selectIsOnline(state) ? selectWaitingRevisions(state)[0]?.id : undefined;

  return combineSubscriptions([
    observeStore(store, selectOldestSentId, (eventId) => {
      clearTimeout(timer);
      if (eventId) timer = setTimeout(() => store.dispatch(setIsOutboxStalled(true)), RESPONSE_TIMEOUT_MS);
      if (store.getState().syncStatus.isOutboxStalled) store.dispatch(setIsOutboxStalled(false));
    }),
    () => clearTimeout(timer),
  ]);
}

/** Cuts the SDK's backoff short: on reconnect, on foreground, and regularly while the server is unreachable. */
function startReconnection({ store, services }: SessionContext): Unsubscribe {
  const resetConnection = () => void services.events.resetConnection();
  const selectIsServerUnreachable = (state: RootState) =>
    selectIsOnline(state) && state.syncStatus.isDisconnected;
  const selectIsOutboxStalled = (state: RootState) => state.syncStatus.isOutboxStalled;
  let wasOnline = true;
  let interval: ReturnType<typeof setInterval> | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  /** Replaces a stream that died silently. `delayMs` doubles, so that a slow upload can finish. */
  function scheduleReset(delayMs: number) {
    timer = setTimeout(() => {
      resetConnection();
      scheduleReset(2 * delayMs);
    }, delayMs);
  }

  return combineSubscriptions([
    observeStore(store, selectIsOnline, (isOnline) => {
      if (isOnline && !wasOnline) resetConnection();
      wasOnline = isOnline;
    }),
    services.device.subscribeToAppState((isForeground) => {
      if (isForeground) resetConnection();
    }),
    observeStore(store, selectIsServerUnreachable, (isUnreachable) => {
      clearInterval(interval);
      if (isUnreachable) interval = setInterval(resetConnection, RESET_INTERVAL_MS);
    }),
    observeStore(store, selectIsOutboxStalled, (isStalled) => {
      clearTimeout(timer);
      if (isStalled) scheduleReset(RESET_INTERVAL_MS);
    }),
    () => clearInterval(interval),
    () => clearTimeout(timer),
  ]);
}

/** Keeps `syncStatus` current, and restores the connection to the server. */
export function startConnectionMonitor(context: SessionContext): Unsubscribe {
  return combineSubscriptions([
    monitorListeners(context),
    monitorOutbox(context),
    startReconnection(context),
  ]);
}
