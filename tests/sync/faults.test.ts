import fc from 'fast-check';

import { MINUTE_MS } from '../../src/domain/time/duration';
import { expectConvergence } from './expectConvergence';
import { runSchedule, scheduleArbitrary } from './faultSchedule';
import { createSimulatedBackend } from './simulatedBackend';

const SCHEDULE_COUNT = Number(process.env.FAULT_SCHEDULE_COUNT ?? 30);
const SEED = Number(process.env.FAULT_SEED ?? 1);
const TIMEOUT_PER_SCHEDULE_MS = 10_000;

it(
  `converges with no entry lost or duplicated in ${SCHEDULE_COUNT} fault schedules`,
  () =>
    fc.assert(
      fc.asyncProperty(scheduleArbitrary, async (schedule) => {
        const backend = createSimulatedBackend();
        const run = await runSchedule(backend, schedule, ({ pauseMs, commitMs, triggerMs }) => {
          Object.assign(backend.database.delays, { commitMs, triggerMs });
          return backend.advanceTime(pauseMs);
        });
        await backend.advanceTime(3 * MINUTE_MS);

        await expectConvergence(run);
      }),
      { seed: SEED, numRuns: SCHEDULE_COUNT, endOnFailure: true },
    ),
  SCHEDULE_COUNT * TIMEOUT_PER_SCHEDULE_MS,
);
