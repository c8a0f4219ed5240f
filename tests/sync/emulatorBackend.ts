import { setTimeout as delay } from 'node:timers/promises';

import { disableNetwork, terminate } from 'firebase/firestore';

import { seedBaby, seedMembership, seedUser } from '../../dev/seed/seedDatabase';
import { getRevisions } from '../../functions/src/common/database';
import type { SessionUser } from '../../src/domain/account/user';
import { EVENT_TYPES } from '../../src/domain/events/event';
import { addDays } from '../../src/domain/time/calendar';
import { getCalendarDate } from '../../src/domain/time/zonedTime';
import { createSignedInClient } from '../support/emulatorClient';
import type { Backend, Connection } from './testDevice';

async function connectToEmulators(user: SessionUser): Promise<Connection> {
  const { client, babies, events, profile } = await createSignedInClient(user);
  let isConnected = true;
  let lastReset = Promise.resolve();

  // During a simulated outage a reset is skipped, because it would end the outage.
  function resetConnection() {
    if (isConnected) lastReset = events.resetConnection();
    return lastReset;
  }

  return {
    services: { babies, profile, events: { ...events, resetConnection } },
    async setIsConnected(value) {
      if (value === isConnected) return;
      isConnected = value;
      await (isConnected ? resetConnection() : lastReset.then(() => disableNetwork(client.firestore)));
    },
    terminate: () => lastReset.then(() => terminate(client.firestore)),
  };
}

/** Seeds a new family on the emulators, which run the real rules and triggers. */
export async function createEmulatorBackend(): Promise<Backend> {
  const owner = await seedUser({ displayName: 'Alex' });
  const member = await seedUser({ displayName: 'Sam' });
  const birthDate = addDays(getCalendarDate(Date.now(), 'UTC'), -140);
  const baby = await seedBaby(owner, { name: 'Mila', birthDate });
  await seedMembership(baby, member);

  async function readRevisions() {
    const snapshots = await Promise.all(EVENT_TYPES.map((type) => getRevisions(baby.id, type).get()));
    return snapshots
      .flatMap((snapshot) => snapshot.docs.map((document) => document.data()))
      .map(({ syncedAt, ...revision }) => revision);
  }
  return { baby, owner, member, readRevisions, connect: connectToEmulators, advanceTime: delay };
}
