import type { SessionUser } from '../../src/domain/account/user';
import type { Baby } from '../../src/domain/baby/baby';
import { AppError } from '../../src/domain/errors';
import type { BabyEvent, EventContent } from '../../src/domain/events/event';
import type { EventChange } from '../../src/domain/events/revision';
import type { Services } from '../../src/services/services';
import { selectOutboxEntries } from '../../src/store/events/eventSelectors';
import { applyEventChanges } from '../../src/store/events/eventThunks';
import { observeStore } from '../../src/store/observeStore';
import { openSession } from '../../src/store/session/openSession';
import type { RootState } from '../../src/store/types';
import { createFakeServices } from '../support/fakes/fakeServices';

/** One app process's link to the server. */
export interface Connection {
  services: Pick<Services, 'babies' | 'events' | 'profile'>;
  setIsConnected(isConnected: boolean): Promise<void>;
  /** Ends the process's requests, so that its unsent writes never arrive. */
  terminate(): Promise<void>;
}

/** A server with one baby and two caregivers: simulated, or the emulators. */
export interface Backend {
  baby: Baby;
  owner: SessionUser;
  member: SessionUser;
  connect(user: SessionUser): Promise<Connection>;
  readRevisions(): Promise<BabyEvent[]>;
  advanceTime(durationMs: number): Promise<void>;
}

interface DeviceOptions {
  clockOffsetMs?: number;
  createId?: () => string;
}

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;

/** A phone that runs the real store and sync code against `backend`. */
export async function createTestDevice(backend: Backend, user: SessionUser, options: DeviceOptions = {}) {
  const { baby } = backend;
  const faults = { clockOffsetMs: options.clockOffsetMs ?? 0, lostAcknowledgementCount: 0 };
  const queuedRevisions = new Set<BabyEvent>();
  let link = { hasNetwork: true, isConnected: true };

  async function launchApp(rows: Map<string, string>) {
    const connection = await backend.connect(user);
    const phone = createFakeServices({ user, babies: [baby] });
    rows.forEach((value, key) => phone.storage.rows.set(key, value));
    phone.device.createId = options.createId ?? phone.device.createId;
    phone.network.setIsOnline(link.hasNetwork);
    await connection.setIsConnected(link.isConnected);

    async function writeRevision(revision: BabyEvent) {
      await connection.services.events.writeRevision(revision);
      if (faults.lostAcknowledgementCount === 0) return;
      faults.lostAcknowledgementCount--;
      throw new AppError('offline', `acknowledgement of revision ${revision.revisionId} was lost`);
    }
    const services = {
      ...phone,
      ...connection.services,
      events: { ...connection.services.events, writeRevision },
      clock: { getNow: () => Date.now() + faults.clockOffsetMs },
    };
    const session = await openSession(services, user);
    observeStore(session.store, selectOutboxEntries, (entries) =>
      entries.forEach(({ revision }) => queuedRevisions.add(revision)),
    );
    await backend.advanceTime(0);
    return { connection, services, session };
  }
  let app = await launchApp(new Map());

  async function closeApp() {
    await app.session.close();
    await app.connection.terminate();
  }

  async function setLink(newLink: typeof link) {
    link = newLink;
    const change = app.connection.setIsConnected(link.isConnected);
    app.services.network.setIsOnline(link.hasNetwork);
    await change;
    await backend.advanceTime(0);
  }

  async function applyChange(change: EventChange) {
    app.session.store.dispatch(applyEventChanges(baby.id, [change]));
    await backend.advanceTime(0);
  }

  return {
    faults,
    /** Every revision that has been in this device's outbox. */
    queuedRevisions,
    getServices: () => app.services,
    getStore: () => app.session.store,
    select: <T>(selector: (state: RootState, baby: Baby) => T) =>
      selector(app.session.store.getState(), baby),
    logEvent: (content: EventContent) => applyChange({ operation: 'create', content }),
    editEvent: <Event extends BabyEvent>(previous: Event, fields: Partial<Event>) =>
      applyChange({ operation: 'update', previous, content: { ...previous, ...fields } }),
    deleteEvent: (previous: BabyEvent) => applyChange({ operation: 'delete', previous }),
    setIsOnline: (isOnline: boolean) => setLink({ hasNetwork: isOnline, isConnected: isOnline }),
    /** The phone still reports a network. */
    disconnectServer: () => setLink({ hasNetwork: true, isConnected: false }),
    closeApp,

    /** Ends the process without a final write, and starts a new one on the rows stored so far. */
    async restartApp() {
      // redux-persist takes one timer tick per field, and the outbox has two.
      await backend.advanceTime(5);
      await backend.advanceTime(5);
      const rows = new Map(app.services.storage.rows);
      await closeApp();
      app = await launchApp(rows);
    },
  };
}
