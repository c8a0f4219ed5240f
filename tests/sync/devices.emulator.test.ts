import { getMembershipReference } from '../../functions/src/common/membership';
import { createSleepContent } from '../../src/domain/events/event';
import { HOUR_MS, SECOND_MS } from '../../src/domain/time/duration';
import { selectHasNoBaby } from '../../src/store/babies/babySelectors';
import {
  selectIsLogLoaded,
  selectRunningSleep,
  selectSleepEvents,
} from '../../src/store/events/eventSelectors';
import { toggleSleep } from '../../src/store/events/sleepThunks';
import { closeEmulatorClients } from '../support/emulatorClient';
import { waitUntil } from '../support/waitUntil';
import { createEmulatorBackend } from './emulatorBackend';
import { createTestDevice } from './testDevice';

afterAll(closeEmulatorClients);

it('lets an offline member end the sleep that the owner started', async () => {
  const backend = await createEmulatorBackend();
  const ownerPhone = await createTestDevice(backend, backend.owner);
  const memberPhone = await createTestDevice(backend, backend.member);
  try {
    await ownerPhone.logEvent(createSleepContent(Date.now() - HOUR_MS, null));
    await waitUntil(() => expect(memberPhone.select(selectRunningSleep)).toBeDefined());

    await memberPhone.setIsOnline(false);
    memberPhone.getStore().dispatch(toggleSleep(backend.baby));
    await memberPhone.restartApp();
    await memberPhone.setIsOnline(true);

    await waitUntil(() =>
      expect(ownerPhone.select(selectSleepEvents)).toMatchObject([
        { end: expect.any(Number), loggedBy: backend.owner.id, updatedBy: backend.member.id },
      ]),
    );
  } finally {
    await Promise.all([ownerPhone.closeApp(), memberPhone.closeApp()]);
  }
});

it('wipes the baby from a member who is revoked while the app is open', async () => {
  const backend = await createEmulatorBackend();
  const memberPhone = await createTestDevice(backend, backend.member);
  try {
    await waitUntil(() => expect(memberPhone.select(selectIsLogLoaded)).toBe(true));
    // A listener that is still starting would bring a new snapshot by itself.
    await backend.advanceTime(2 * SECOND_MS);

    await getMembershipReference(backend.baby.id, backend.member.id).delete();

    await waitUntil(() => expect(memberPhone.select(selectHasNoBaby)).toBe(true));
  } finally {
    await memberPhone.closeApp();
  }
});
