import { once } from 'es-toolkit/function';

import type { SessionUser } from '../../domain/account/user';
import type { Services } from '../../services/services';
import { createAppStore } from '../createAppStore';
import { startSignedOutCleanup } from '../notifications/signedOutCleanup';
import { startPersistence } from '../persistence/startPersistence';
import { startRuntime } from '../runtime/startRuntime';
import type { AppStore } from '../types';
import { startSessionProcesses } from './sessionProcesses';

export interface Session {
  user: SessionUser | null;
  store: AppStore;
  /** Stops every background process and writes out pending state. */
  close(): Promise<void>;
}

/**
 * Loads the user's stored state, without waiting for the network, and starts syncing.
 * A user must have one open session at most, because a second would overwrite the first one's outbox row.
 */
export async function openSession(services: Services, user: SessionUser | null): Promise<Session> {
  const store = createAppStore(services, user);
  const stopPersistence = await startPersistence(store, services, user?.id ?? null);
  const stopRuntime = startRuntime(store, services);
  const stopProcesses = user
    ? startSessionProcesses({ store, services, userId: user.id })
    : startSignedOutCleanup(store, services);

  const close = once(() => {
    stopProcesses();
    stopRuntime();
    return stopPersistence();
  });
  return { user, store, close };
}
