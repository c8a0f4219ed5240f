import type { SessionUser } from '../../src/domain/account/user';
import type { BabyEvent, DiaperContent } from '../../src/domain/events/event';
import { selectDiapers, selectSleeps } from '../../src/store/events/eventSelectors';
import { createFakeServices } from '../support/fakes/fakeServices';
import { createBaby, formatTime, MEMBER, OWNER, parseTime } from '../support/fixtures';
import { createSimulatedConnection } from './simulatedConnection';
import { createSimulatedDatabase } from './simulatedDatabase';
import { createTestDevice, type TestDevice } from './testDevice';

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

/** Creates an in-memory server on Jest's fake timers, with its clock at `now`. */
export function createSimulatedBackend(now = '12:00') {
  jest.useFakeTimers({ now: parseTime(now) });
  const { server } = createFakeServices();
  const database = createSimulatedDatabase(server.publishChanges);
  const usage = { readCount: 0 };
  return {
    server,
    database,
    usage,
    baby: createBaby(),
    owner: OWNER,
    member: MEMBER,
    connect: async (user: SessionUser) => createSimulatedConnection({ server, database, usage }, user.id),
    readRevisions: async () => database.readRevisions(),
    advanceTime: (durationMs: number) => jest.advanceTimersByTimeAsync(durationMs),
  };
}

/** Returns a simulated server that holds `events`, and the synced phones of its owner and member. */
export async function createFamily({ now, events = [] }: { now?: string; events?: BabyEvent[] } = {}) {
  const backend = createSimulatedBackend(now);
  backend.database.seedRevisions(events);
  const ownerPhone = await createTestDevice(backend, OWNER);
  const memberPhone = await createTestDevice(backend, MEMBER);

  async function setBothOnline(isOnline: boolean) {
    await ownerPhone.setIsOnline(isOnline);
    await memberPhone.setIsOnline(isOnline);
  }
  return { ...backend, backend, ownerPhone, memberPhone, setBothOnline };
}

export const setTime = (time: string) => jest.setSystemTime(parseTime(time));

export function createDiaper(time: string, note: string | null = null): DiaperContent {
  return { type: 'diaper', time: parseTime(time), kind: 'wet', note };
}

export const getDiaperNotes = (device: TestDevice) => device.select(selectDiapers).map(({ note }) => note);

export const getSleepTimes = (device: TestDevice) =>
  device.select(selectSleeps).map(({ start, end }) => [formatTime(start), formatTime(end)]);
