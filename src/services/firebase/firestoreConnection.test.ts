import { setImmediate as waitForNextTask } from 'node:timers/promises';

import { getDocsFromServer } from 'firebase/firestore';

import { createFirestoreConnection } from './firestoreConnection';

jest.mock('firebase/firestore', () => ({ getDocsFromServer: jest.fn(), queryEqual: Object.is }));

async function getPeakConcurrency(queries) {
  let runningCount = 0;
  let peakCount = 0;
  getDocsFromServer.mockImplementation(async () => {
    peakCount = Math.max(peakCount, ++runningCount);
    await waitForNextTask();
    runningCount--;
    return { docs: [], metadata: { hasPendingWrites: false } };
  });
  await Promise.all(queries.map(createFirestoreConnection({}).fetchDocuments));
  return peakCount;
}

it('runs equal queries in turn, so that they share no SDK view', async () => {
  expect(await getPeakConcurrency(['sleep', 'sleep', 'sleep'])).toBe(1);
});

it('runs different queries concurrently', async () => {
  expect(await getPeakConcurrency(['sleep', 'feeding', 'diaper'])).toBe(3);
});
