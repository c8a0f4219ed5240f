import { noop } from 'es-toolkit/function';

import type { SessionUser } from '../../domain/account/user';
import type { Services } from '../../services/services';
import { selectOutboxEntries } from '../events/eventSelectors';
import { selectHasStorageFailure } from '../runtime/runtimeSlice';
import type { RootState } from '../types';
import { openSession, type Session } from './openSession';
import { readStoredUser, removeUserData, writeStoredUser } from './sessionStorage';

/** Unsent events are sent when the same user signs in again. A row that failed to load may hold some. */
function selectShouldKeepOutbox(state: RootState): boolean {
  if (state.runtime.isAccountDeleted) return false;
  return selectOutboxEntries(state).length > 0 || selectHasStorageFailure(state);
}

/**
 * Reports a new session whenever the signed-in user changes, and returns a function that ends the last one.
 * The first session opens from the stored user, because Auth can take a minute on a dead connection.
 */
export function startSessions(services: Services, listener: (session: Session) => void): () => Promise<void> {
  const { auth, storage } = services;
  let session: Session | undefined;

  async function endSession({ user, store, close }: Session) {
    await close();
    if (user)
      await removeUserData(storage, user.id, { shouldKeepOutbox: selectShouldKeepOutbox(store.getState()) });
  }

  async function switchUser(user: SessionUser | null) {
    if (session && session.user?.id === user?.id) return;
    // The stored user changes last, so that an interrupted wipe is repeated at the next start.
    // A storage failure must not block signing in or out.
    if (session) await endSession(session).catch(noop);
    await writeStoredUser(storage, user).catch(noop);
    session = await openSession(services, user);
    listener(session);
  }

  let transitions = readStoredUser(storage).then((user) => (user ? switchUser(user) : undefined));
  const unsubscribe = auth.subscribeToUser((user) => {
    transitions = transitions.then(() => switchUser(user));
  });

  return async () => {
    unsubscribe();
    await transitions;
    await session?.close();
  };
}
