import { setImmediate as waitForNextTask } from 'node:timers/promises';

import { openSession, type Session } from '../../src/store/session/openSession';
import type { FakeServices } from './fakes/fakeServices';

const openSessions: Session[] = [];

afterEach(() => Promise.all(openSessions.splice(0).map((session) => session.close())));

/** Waits until the fake server's pending replies have been delivered. */
export const flushPromises = () => waitForNextTask();

/** Opens the real store and sync code on `services`, and closes the session after the test. */
export async function openTestSession(services: FakeServices): Promise<Session> {
  const session = await openSession(services, services.auth.getUser());
  openSessions.push(session);
  await flushPromises();
  return session;
}
