import { createFakeServices } from '../../../tests/support/fakes/fakeServices';
import { MEMBER } from '../../../tests/support/fixtures';
import { flushPromises, openTestSession } from '../../../tests/support/session';
import { AppError } from '../../domain/errors';
import { selectRevokedBabyNames } from '../babies/babySelectors';
import { leaveBaby } from './sharingThunks';

async function openMemberSession() {
  const services = createFakeServices({ user: MEMBER });
  const { store } = await openTestSession(services);
  const { server } = services;
  const initialMemberships = server.memberships;
  async function publishMemberships(memberships) {
    server.memberships = memberships;
    server.publishChanges();
    await flushPromises();
  }
  return {
    leaveRequest: jest.spyOn(services.sharing, 'leaveBaby'),
    attemptLeave: () => Promise.allSettled([store.dispatch(leaveBaby('baby', 'request'))]),
    removeMembership: () => publishMemberships([]),
    restoreMembership: () => publishMemberships(initialMemberships),
    getRevokedNames: () => selectRevokedBabyNames(store.getState()),
  };
}

it('reports no revocation when the snapshot precedes the response', async () => {
  const { leaveRequest, attemptLeave, removeMembership, getRevokedNames } = await openMemberSession();
  leaveRequest.mockImplementation(removeMembership);

  await attemptLeave();

  expect(getRevokedNames()).toEqual([]);
});

it.each([
  ['offline', []],
  ['ownerCannotLeave', ['Mila']],
] as const)('after the error %s, reports a later removal as %j', async (code, expected) => {
  const { leaveRequest, attemptLeave, removeMembership, getRevokedNames } = await openMemberSession();
  leaveRequest.mockRejectedValue(new AppError(code, 'scripted failure'));
  await attemptLeave();

  await removeMembership();

  expect(getRevokedNames()).toEqual(expected);
});

it('reports a revocation after leaving and joining again', async () => {
  const { attemptLeave, removeMembership, restoreMembership, getRevokedNames } = await openMemberSession();
  await attemptLeave();
  await restoreMembership();

  await removeMembership();

  expect(getRevokedNames()).toEqual(['Mila']);
});
