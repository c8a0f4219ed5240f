import { difference, orderBy, sortBy, uniq, uniqBy } from 'es-toolkit/array';

import type { BabyEvent } from '../../src/domain/events/event';
import {
  selectDiapers,
  selectFeedings,
  selectOutboxEntries,
  selectSleepEvents,
  selectSleeps,
} from '../../src/store/events/eventSelectors';
import { getMarkers, type FaultRun } from './faultSchedule';
import type { TestDevice } from './testDevice';

const sortById = (events: BabyEvent[]) => sortBy(events, ['id']);
const getCareEvents = (device: TestDevice) => [
  ...device.select(selectDiapers),
  ...device.select(selectFeedings),
];

/** Applies the conflict rule to everything that was ever queued, without the code under test. */
function getExpectedRevisions(devices: TestDevice[]): BabyEvent[] {
  const revisions = devices.flatMap((device) => [...device.queuedRevisions]);
  const latestFirst = orderBy(revisions, ['deleted', 'updatedAt', 'revisionId'], ['desc']);
  return sortById(uniqBy(latestFirst, ({ id }) => id));
}

/** Checks that the server and every device hold the same log, in which no entry is lost or duplicated. */
export async function expectConvergence({ backend, devices, loggedMarkers, deletedMarkers }: FaultRun) {
  const serverRevisions = sortById(await backend.readRevisions());
  expect(serverRevisions).toEqual(getExpectedRevisions(devices));

  for (const device of devices) {
    expect(device.select(selectOutboxEntries)).toEqual([]);
    expect(sortById([...device.select(selectSleepEvents), ...getCareEvents(device)])).toEqual(
      serverRevisions.filter(({ deleted }) => !deleted),
    );

    const visibleMarkers = [...device.select(selectSleeps), ...getCareEvents(device)].flatMap(getMarkers);
    const lostMarkers = difference(loggedMarkers, [...visibleMarkers, ...deletedMarkers]);
    expect(lostMarkers).toEqual([]);
    expect(visibleMarkers).toEqual(uniq(visibleMarkers));
  }
}
