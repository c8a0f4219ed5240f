import { remove } from 'es-toolkit/array';

import { AppError } from '../../src/domain/errors';
import { MINUTE_MS, SECOND_MS } from '../../src/domain/time/duration';
import { receiveBaby } from '../../src/store/babies/babiesSlice';
import { selectBabies } from '../../src/store/babies/babySelectors';
import { createBaby, createEvent, MEMBER } from '../support/fixtures';
import { createDiaper, createFamily, getDiaperNotes } from './simulatedBackend';

const events = [createEvent(createDiaper('11:00', 'private note'))];
const readStoredText = (phone) => [...phone.getServices().storage.rows.values()].join();

async function revokeMember({ server, advanceTime }) {
  remove(server.memberships, ({ userId }) => userId === MEMBER.id);
  server.publishChanges();
  await advanceTime(MINUTE_MS);
}

it('wipes the cached and queued events of a revoked member at their next sync', async () => {
  const family = await createFamily({ events });
  await family.memberPhone.setIsOnline(false);
  await family.memberPhone.logEvent(createDiaper('12:00', 'private note'));
  await revokeMember(family);

  await family.memberPhone.setIsOnline(true);
  await family.advanceTime(SECOND_MS);

  expect(family.memberPhone.select(selectBabies)).toEqual([]);
  expect(readStoredText(family.memberPhone)).not.toContain('private note');
});

it('stores nothing when an acknowledgement arrives after the wipe', async () => {
  const family = await createFamily();
  family.database.delays.commitMs = SECOND_MS;
  await family.memberPhone.logEvent(createDiaper('12:00', 'private note'));

  await revokeMember(family);

  expect(readStoredText(family.memberPhone)).not.toContain('private note');
});

it('wipes a baby that a callable returned but no membership ever lists', async () => {
  const { memberPhone, advanceTime } = await createFamily();

  memberPhone.getStore().dispatch(receiveBaby(createBaby({ id: 'revoked-at-once' })));
  await advanceTime(0);

  expect(memberPhone.select(selectBabies)).toMatchObject([{ id: 'baby' }]);
});

it('keeps the log when a listener is denied while the membership stands', async () => {
  const { memberPhone, advanceTime } = await createFamily({ events });
  const services = memberPhone.getServices();
  jest.spyOn(services.events, 'subscribeToChanges').mockImplementation((_collection, _cursor, observer) => {
    observer.onError(new AppError('permissionDenied', 'permission-denied'));
    return () => {};
  });

  services.device.setIsForeground(true);
  await advanceTime(MINUTE_MS);

  expect(getDiaperNotes(memberPhone)).toEqual(['private note']);
});
