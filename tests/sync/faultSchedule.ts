import { hash } from 'node:crypto';

import fc from 'fast-check';

import { createSleepContent } from '../../src/domain/events/event';
import { addMinutes, HOUR_MS, MINUTE_MS } from '../../src/domain/time/duration';
import { selectDiapers, selectFeedings, selectSleeps } from '../../src/store/events/eventSelectors';
import { applyEventChanges } from '../../src/store/events/eventThunks';
import { saveSleep } from '../../src/store/events/sleepThunks';
import { createTestDevice, type Backend, type TestDevice } from './testDevice';

const SLEEP_SLOT_COUNT = 2;

/** Each logged event has a unique marker as its note. A merged sleep has one line per marker. */
export const getMarkers = ({ note }: { note: string | null }) => note?.split('\n') ?? [];

export interface FaultRun {
  backend: Backend;
  devices: TestDevice[];
  startTime: number;
  loggedMarkers: string[];
  /** The markers that were visible in an entry when a user deleted it. */
  deletedMarkers: string[];
}

/** `variant` is a random integer that selects the operation's target and values. */
type Operation = (run: FaultRun, device: TestDevice, variant: number) => unknown;

function createMarker({ loggedMarkers }: FaultRun): string {
  const marker = `marker-${loggedMarkers.length}`;
  loggedMarkers.push(marker);
  return marker;
}

const pickItem = <T>(items: T[], variant: number): T | undefined => items[variant % items.length];

const pickCareEvent = (device: TestDevice, variant: number) =>
  pickItem([...device.select(selectDiapers), ...device.select(selectFeedings)], variant);

const OPERATIONS = {
  logDiaper: (run, device) =>
    device.logEvent({ type: 'diaper', time: run.startTime, kind: 'wet', note: createMarker(run) }),
  logFeeding: (run, device, amountMl) =>
    device.logEvent({
      type: 'feeding',
      time: run.startTime,
      kind: 'bottle',
      amountMl,
      durationMin: null,
      note: createMarker(run),
    }),
  /** All sleeps of one slot overlap, and a quarter of them are open. */
  logSleep(run, device, variant) {
    const slotStart = run.startTime - (1 + (variant % SLEEP_SLOT_COUNT)) * 2 * HOUR_MS;
    const start = addMinutes(slotStart, variant % 19);
    const end = variant < 25 ? null : addMinutes(start, 30);
    return device.logEvent({ ...createSleepContent(start, end), note: createMarker(run) });
  },
  editCareEvent(run, device, variant) {
    const event = pickCareEvent(device, variant);
    return event && device.editEvent(event, { time: addMinutes(run.startTime, -variant) });
  },
  /** Saving a sleep with several source events merges them. */
  saveSleep({ backend }, device, variant) {
    const sleep = pickItem(device.select(selectSleeps), variant);
    if (!sleep) return;
    const end = addMinutes(sleep.start, 30 + (variant % 23));
    device.getStore().dispatch(saveSleep(backend.baby, { ...sleep, end }, [sleep]));
  },
  deleteEntry({ backend, deletedMarkers }, device, variant) {
    const entry =
      variant < 30 ? pickItem(device.select(selectSleeps), variant) : pickCareEvent(device, variant);
    if (!entry) return;
    deletedMarkers.push(...getMarkers(entry));
    const events = 'sourceEvents' in entry ? entry.sourceEvents : [entry];
    const changes = events.map((previous) => ({ operation: 'delete' as const, previous }));
    device.getStore().dispatch(applyEventChanges(backend.baby.id, changes));
  },
  goOffline: (_run, device) => device.setIsOnline(false),
  disconnectServer: (_run, device) => device.disconnectServer(),
  goOnline: (_run, device) => device.setIsOnline(true),
  restartApp: (_run, device) => device.restartApp(),
  enterForeground: (_run, device) => device.getServices().device.setIsForeground(true),
  loseAcknowledgement: (_run, device) => device.faults.lostAcknowledgementCount++,
} satisfies Record<string, Operation>;

type OperationName = keyof typeof OPERATIONS;

// Sleeps are listed twice, because concurrent merges need several of them.
const OPERATION_NAMES = [...Object.keys(OPERATIONS), 'logSleep', 'saveSleep'] as OperationName[];

const stepArbitrary = fc.record({
  operation: fc.constantFrom(...OPERATION_NAMES),
  deviceIndex: fc.nat(2),
  variant: fc.nat(99),
  pauseMs: fc.constantFrom(0, 20, 400, 5000, 40_000),
  commitMs: fc.constantFrom(0, 50, 3000, 20_000),
  triggerMs: fc.constantFrom(0, 500, 45_000),
});

const clockOffsetArbitrary = fc.integer({ min: -10 * MINUTE_MS, max: 10 * MINUTE_MS });

export const scheduleArbitrary = fc.noBias(
  fc.record({
    idSeed: fc.nat(),
    clockOffsetsMs: fc.tuple(clockOffsetArbitrary, clockOffsetArbitrary, clockOffsetArbitrary),
    steps: fc.array(stepArbitrary, { minLength: 40, maxLength: 80, size: 'max' }),
  }),
);

type Schedule = typeof scheduleArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Runs `schedule` on three devices, two of them the owner's, and then brings all of them online. */
export async function runSchedule(
  backend: Backend,
  { idSeed, clockOffsetsMs, steps }: Schedule,
  applyTiming: (step: Schedule['steps'][number]) => Promise<void>,
): Promise<FaultRun> {
  let idCount = 0;
  const createId = () => hash('sha1', `${idSeed}:${idCount++}`);
  const run: FaultRun = {
    backend,
    devices: [],
    startTime: Date.now(),
    loggedMarkers: [],
    deletedMarkers: [],
  };
  for (const [index, user] of [backend.owner, backend.owner, backend.member].entries()) {
    run.devices.push(
      await createTestDevice(backend, user, { createId, clockOffsetMs: clockOffsetsMs[index] }),
    );
  }

  for (const step of steps) {
    await applyTiming(step);
    await OPERATIONS[step.operation](run, run.devices[step.deviceIndex], step.variant);
  }
  for (const device of run.devices) await device.setIsOnline(true);
  return run;
}
