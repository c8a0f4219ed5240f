import fc from 'fast-check';

import { closeEmulatorClients } from '../support/emulatorClient';
import { createEmulatorBackend, waitUntil } from './emulatorBackend';
import { expectConvergence } from './expectConvergence';
import { runSchedule, scheduleArbitrary } from './faultSchedule';

const MAX_PAUSE_MS = 100;
const ATTEMPT_TIMEOUT_MS = 20_000;
const MAX_ATTEMPT_COUNT = 6;
const TEST_TIMEOUT_MS = 240_000;

/**
 * Under load the emulator corrupts gRPC frames, which can leave a listener's stream open and silent.
 * Returning to the foreground replaces the stream but keeps the cursors, so it hides no missed write.
 */
async function waitForConvergence(run, attemptCount = 1) {
  try {
    await waitUntil(() => expectConvergence(run), { timeoutMs: ATTEMPT_TIMEOUT_MS });
  } catch (error) {
    if (attemptCount === MAX_ATTEMPT_COUNT) throw error;
    for (const device of run.devices) device.getServices().device.setIsForeground(true);
    await waitForConvergence(run, attemptCount + 1);
  }
}

afterAll(closeEmulatorClients);

it.each(fc.sample(scheduleArbitrary, { seed: 2, numRuns: 3 }))(
  'converges with no entry lost or duplicated in fault schedule %#',
  async (schedule) => {
    const backend = await createEmulatorBackend();

    const run = await runSchedule(backend, schedule, ({ pauseMs }) =>
      backend.advanceTime(Math.min(pauseMs, MAX_PAUSE_MS)),
    );

    await waitForConvergence(run).finally(() => Promise.all(run.devices.map((device) => device.closeApp())));
  },
  TEST_TIMEOUT_MS,
);
