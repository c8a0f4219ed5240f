import { once } from 'es-toolkit/function';

import { openSession, type Session } from './openSession';
import type { SessionUser } from '../../domain/account/user';
import type { KeyValueStorage, Services } from '../../services/services';

export interface SharedSession extends Session {
  /** Closes the session unless another caller still holds it. `close` ends it for all of them. */
  release(): Promise<void>;
}

interface SessionEntry {
  session: Promise<Session>;
  referenceCount: number;
}

const entriesByStorage = new WeakMap<KeyValueStorage, Map<string | undefined, SessionEntry>>();

/**
 * Returns the open session of `user`, or opens one. The screens and a background task run in one JavaScript
 * runtime, and a second store would write its own outbox over the first one's.
 */
export async function acquireSession(services: Services, user: SessionUser | null): Promise<SharedSession> {
  const entriesByUserId = entriesByStorage.get(services.storage) ?? new Map();
  entriesByStorage.set(services.storage, entriesByUserId);
  const entry: SessionEntry = entriesByUserId.get(user?.id) ?? {
    session: openSession(services, user),
    referenceCount: 0,
  };
  entriesByUserId.set(user?.id, entry);
  entry.referenceCount++;
  const session = await entry.session;

  function close() {
    if (entriesByUserId.get(user?.id) === entry) entriesByUserId.delete(user?.id);
    return session.close();
  }
  const release = once(async () => {
    entry.referenceCount--;
    if (entry.referenceCount === 0) await close();
  });
  return { ...session, close, release };
}
