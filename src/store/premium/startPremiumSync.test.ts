import { createFakeServices } from '../../../tests/support/fakes/fakeServices';
import { createBaby, parseTime } from '../../../tests/support/fixtures';
import { flushPromises, openTestSession } from '../../../tests/support/session';
import { selectEntitlement, selectHasFeature } from './premiumSelectors';

const hasPremium = ({ store }, baby = createBaby()) => selectHasFeature(store.getState(), baby, 'upcoming');

async function advanceTo({ clock, device }, time) {
  clock.setNow(parseTime(time));
  device.setIsForeground(true);
  await flushPromises();
}

/** Opens a session whose entitlement is confirmed at 12:00 on 9 January, and then makes the server unreachable. */
async function openDisconnectedSession() {
  const services = createFakeServices({ now: '12:00' });
  const session = await openTestSession(services);
  const getEntitlement = jest
    .spyOn(services.billing, 'getEntitlement')
    .mockRejectedValue(new Error('offline'));
  jest.spyOn(services.billing, 'subscribeToEntitlement').mockReturnValue(() => {});
  return { services, session, getEntitlement };
}

async function restartAt(services, session, time) {
  await session.close();
  services.clock.setNow(parseTime(time));
  return openTestSession(services);
}

it.each([
  ['2027-01-12T12:00', true],
  ['2027-01-12T12:01', false],
])('after a failed check at %s, access is %s', async (time, expected) => {
  const { services, session } = await openDisconnectedSession();

  await advanceTo(services, time);

  expect(hasPremium(session)).toBe(expected);
});

it('does not renew the allowance on a restart', async () => {
  const { services, session } = await openDisconnectedSession();

  expect(hasPremium(await restartAt(services, session, '2027-01-13T12:00'))).toBe(false);
});

it('keeps Premium on a cold start after a week, until the check has failed', async () => {
  const { services, session, getEntitlement } = await openDisconnectedSession();
  getEntitlement.mockReturnValue(new Promise(() => {}));

  expect(hasPremium(await restartAt(services, session, '2027-01-16T12:00'))).toBe(true);
});

it('unlocks when the connection returns', async () => {
  const { services, session, getEntitlement } = await openDisconnectedSession();
  services.network.setIsOnline(false);
  await advanceTo(services, '2027-01-16T12:00');

  getEntitlement.mockRestore();
  services.network.setIsOnline(true);
  await flushPromises();

  expect(hasPremium(session)).toBe(true);
});

it('counts the allowance from the last check, although no snapshot arrived', async () => {
  const services = createFakeServices({ now: '12:00' });
  const session = await openTestSession(services);
  await advanceTo(services, '2027-01-20T12:00');

  jest.spyOn(services.billing, 'getEntitlement').mockRejectedValue(new Error('offline'));
  await advanceTo(services, '2027-01-22T12:00');

  expect(hasPremium(session)).toBe(true);
});

it('ends a trial on the server’s clock when the phone’s clock is behind', async () => {
  const baby = createBaby({ premiumExpiresAt: parseTime('2027-01-20T12:00') });
  const services = createFakeServices({ babies: [baby] });
  const { entitlement } = await services.billing.getEntitlement();
  jest
    .spyOn(services.billing, 'getEntitlement')
    .mockResolvedValue({ entitlement, serverTime: parseTime('2027-01-21T12:00') });

  expect(hasPremium(await openTestSession(services), baby)).toBe(false);
});

it('keeps a snapshot that overtook a check', async () => {
  const services = createFakeServices();
  const staleCheck = await services.billing.getEntitlement();
  let sendReply;
  jest
    .spyOn(services.billing, 'getEntitlement')
    .mockReturnValue(new Promise((resolve) => (sendReply = resolve)));
  const { store } = await openTestSession(services);
  services.billing.setSubscription({ expiresAt: parseTime('2027-04-09T12:00') });
  await flushPromises();

  sendReply(staleCheck);
  await flushPromises();

  expect(selectEntitlement(store.getState()).status).toBe('active');
});

it('retries a failed purchase sync when the connection returns', async () => {
  const services = createFakeServices();
  const syncPurchases = jest
    .spyOn(services.billing, 'syncPurchases')
    .mockRejectedValueOnce(new Error('offline'));
  services.network.setIsOnline(false);
  await openTestSession(services);

  services.network.setIsOnline(true);

  expect(syncPurchases).toHaveBeenCalledTimes(2);
});
