import fc from 'fast-check';

import { closeEmulatorClients } from '../support/emulatorClient';
import { waitUntil } from '../support/waitUntil';
import { createEmulatorBackend } from './emulatorBackend';
import { expectConvergence } from './expectConvergence';
import { runSchedule, scheduleArbitrary } from './faultSchedule';

const MAX_PAUSE_MS = 100;
const CONVERGENCE_TIMEOUT_MS = 150_000;
const TEST_TIMEOUT_MS = 240_000;

afterAll(closeEmulatorClients);

it.each(fc.sample(scheduleArbitrary, { seed: 2, numRuns: 3 }))(
  'converges with no entry lost or duplicated in fault schedule %#',
  async (schedule) => {
    const backend = await createEmulatorBackend();

    const run = await runSchedule(backend, schedule, ({ pauseMs }) =>
      backend.advanceTime(Math.min(pauseMs, MAX_PAUSE_MS)),
    );

    await waitUntil(() => expectConvergence(run), { timeoutMs: CONVERGENCE_TIMEOUT_MS }).finally(() =>
      Promise.all(run.devices.map((device) => device.closeApp())),
    );
  },
  TEST_TIMEOUT_MS,
);
