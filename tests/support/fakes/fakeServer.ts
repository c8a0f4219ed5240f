import type { UserProfile } from '../../../src/domain/account/user';
import type { Baby, Membership } from '../../../src/domain/baby/baby';
import type { BabyEvent } from '../../../src/domain/events/event';
import type { Observer } from '../../../src/services/subscription';

export type FakeServer = ReturnType<typeof createFakeServer>;

/** In-memory server data for store and screen tests. Rules and functions are tested on the emulators. */
export function createFakeServer() {
  const listeners = new Set<() => void>();
  return {
    profiles: new Map<string, UserProfile>(),
    babies: new Map<string, Baby>(),
    memberships: [] as Membership[],
    /** Every accepted write, oldest first. */
    revisions: [] as BabyEvent[],

    /** Sends the current data to every subscriber. Call it after changing the data. */
    publishChanges: () => [...listeners].forEach((listener) => listener()),

    subscribeToValue<T>(readValue: () => T, observer: Observer<T>) {
      const listener = () =>
        void Promise.resolve().then(() => listeners.has(listener) && observer.onValue(readValue()));
      listeners.add(listener);
      listener();
      return () => void listeners.delete(listener);
    },
  };
}
