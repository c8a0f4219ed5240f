import type { Entitlement } from '../../domain/premium/entitlement';
import { HOUR_MS } from '../../domain/time/duration';
import { combineSubscriptions, type Unsubscribe } from '../../services/subscription';
import { observeStore } from '../observeStore';
import { selectIsOnline, selectNow } from '../runtime/runtimeSlice';
import { subscribeWithRetry } from '../sync/retry';
import type { AppStore, RootState, SessionContext } from '../types';
import { selectEntitlement } from './premiumSelectors';
import { receiveEntitlement, recordFailedCheck } from './premiumSlice';

const selectHourIndex = (state: RootState) => Math.floor(selectNow(state) / HOUR_MS);

/** Runs `task` on each `requestRun`, one run at a time. After a failure it retries every minute and on reconnect. */
function createRetryingTask(store: AppStore, task: () => Promise<void>) {
  let isDue = false;
  let isRunning = false;

  async function runIfDue() {
    if (isRunning) return;
    isRunning = true;
    try {
      while (isDue) {
        isDue = false;
        await task();
      }
    } catch {
      isDue = true;
    } finally {
      isRunning = false;
    }
  }

  return {
    requestRun() {
      isDue = true;
      void runIfDue();
    },
    stopRetries: combineSubscriptions([
      observeStore(store, selectNow, runIfDue),
      observeStore(store, selectIsOnline, runIfDue),
    ]),
  };
}

async function checkEntitlement({ store, services: { billing, clock } }: SessionContext) {
  const previous = selectEntitlement(store.getState());
  // A request that the system suspends for days must not count as a failure of today.
  const startedAt = clock.getNow();
  try {
    const { entitlement: fetched, serverTime } = await billing.getEntitlement();
    // A snapshot that arrived during the request may be newer than the reply.
    const current = selectEntitlement(store.getState());
    const entitlement = current === previous ? fetched : current;
    store.dispatch(receiveEntitlement({ entitlement, serverTime, now: clock.getNow() }));
  } catch (error) {
    store.dispatch(recordFailedCheck(startedAt));
    throw error;
  }
}

/** Follows the entitlement, confirms it every hour, and sends the server purchases that completed unattended. */
export function startPremiumSync(context: SessionContext): Unsubscribe {
  const { store, services, userId } = context;
  const { billing, clock, device } = services;
  const entitlementCheck = createRetryingTask(store, () => checkEntitlement(context));
  const purchaseSync = createRetryingTask(store, () => billing.syncPurchases(userId));
  purchaseSync.requestRun();

  return combineSubscriptions([
    subscribeWithRetry<Entitlement | null>(
      (observer) => billing.subscribeToEntitlement(userId, observer),
      (entitlement) => store.dispatch(receiveEntitlement({ entitlement, now: clock.getNow() })),
    ),
    observeStore(store, selectHourIndex, entitlementCheck.requestRun),
    billing.subscribeToPurchaseChanges(purchaseSync.requestRun),
    device.subscribeToAppState((isForeground) => isForeground && purchaseSync.requestRun()),
    entitlementCheck.stopRetries,
    purchaseSync.stopRetries,
  ]);
}
