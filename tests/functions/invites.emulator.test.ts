import { Timestamp } from 'firebase-admin/firestore';

import { getInvites } from '../../functions/src/common/database';
import { getJoinAttempts } from '../../functions/src/sharing/joinAttempts';
import { DAY_MS, HOUR_MS } from '../../src/domain/time/duration';
import { closeEmulatorClients, createSignedInClient } from '../support/emulatorClient';
import { createOwnerAndBaby, createSharedBaby, readRoles, seedMembers } from '../support/emulatorFamily';

/** No generated code contains a zero. */
const UNKNOWN_CODE = '000000';

async function createOpenInvite() {
  const [{ owner, baby }, guest] = await Promise.all([createOwnerAndBaby(), createSignedInClient()]);
  const invite = await owner.sharing.createInvite(baby.id, 'invite');
  return { owner, baby, guest, invite, code: invite.code };
}

const createGuests = (length) => Promise.all(Array.from({ length }, () => createSignedInClient()));

/** Resolves to `joined` or to the error code. */
const attemptJoin = (guest, code, requestId = 'join') =>
  guest.sharing.joinWithCode(code, requestId).then(
    () => 'joined',
    (error) => error.code,
  );

const seedFailures = (guest, failureCount, windowEnd = Date.now() + HOUR_MS) =>
  getJoinAttempts()
    .doc(guest.user.id)
    .set({ failureCount, expiresAt: Timestamp.fromMillis(windowEnd) });

afterAll(closeEmulatorClients);

describe('createInvite', () => {
  it('returns six characters without look-alikes', async () => {
    const { code } = await createOpenInvite();

    expect(code).toMatch(/^[2-9ACDEFHJKMNPQRTVWXY]{6}$/);
  });

  it('makes the code valid for 7 days', async () => {
    const { invite } = await createOpenInvite();

    expect((invite.expiresAt - Date.now()) / DAY_MS).toBeCloseTo(7);
  });

  it('returns the same code for a retried request', async () => {
    const { owner, baby, code } = await createOpenInvite();

    expect(await owner.sharing.createInvite(baby.id, 'invite')).toMatchObject({ code });
  });

  it('rejects a member', async () => {
    const { member, baby } = await createSharedBaby();

    await expect(member.sharing.createInvite(baby.id, 'invite')).rejects.toMatchObject({
      code: 'ownerRequired',
    });
  });

  it('rejects an owner whose Premium has ended', async () => {
    const { owner, baby } = await createOwnerAndBaby({ premiumExpiresAt: Date.now() - 1 });

    await expect(owner.sharing.createInvite(baby.id, 'invite')).rejects.toMatchObject({
      code: 'premiumRequired',
    });
  });

  it('rejects a baby with six members', async () => {
    const { owner, baby } = await createOwnerAndBaby();
    await seedMembers(baby, 5);

    await expect(owner.sharing.createInvite(baby.id, 'invite')).rejects.toMatchObject({
      code: 'memberLimitReached',
    });
  });
});

describe('revokeInvite', () => {
  it('removes the code from the owner’s list', async () => {
    const { owner, baby, invite } = await createOpenInvite();
    const remainingInvite = await owner.sharing.createInvite(baby.id, 'second-invite');

    await owner.sharing.revokeInvite(invite, 'revoke');

    const invites = await new Promise((onValue, onError) =>
      owner.sharing.subscribeToInvites(baby.id, { onValue, onError }),
    );
    expect(invites).toEqual([remainingInvite]);
  });

  it('rejects the owner of another baby', async () => {
    const { code } = await createOpenInvite();
    const { owner, baby } = await createOwnerAndBaby();

    await expect(owner.sharing.revokeInvite({ babyId: baby.id, code }, 'revoke')).rejects.toMatchObject({
      code: 'codeUnknown',
    });
  });

  it('reports a code that was used first', async () => {
    const { owner, guest, invite } = await createOpenInvite();
    await attemptJoin(guest, invite.code);

    await expect(owner.sharing.revokeInvite(invite, 'revoke')).rejects.toMatchObject({ code: 'codeUsed' });
  });
});

describe('joinWithCode', () => {
  it('adds the caller as a member', async () => {
    const { owner, baby, guest, code } = await createOpenInvite();

    await attemptJoin(guest, code);

    expect(await readRoles(baby)).toEqual({ [owner.user.id]: 'owner', [guest.user.id]: 'member' });
  });

  it('accepts lower case and spaces', async () => {
    const { guest, code } = await createOpenInvite();

    expect(await attemptJoin(guest, [...code.toLowerCase()].join(' '))).toBe('joined');
  });

  it('succeeds again for a retried request', async () => {
    const { guest, code } = await createOpenInvite();
    await attemptJoin(guest, code);

    expect(await attemptJoin(guest, code)).toBe('joined');
  });

  it('does not treat another code as a retry', async () => {
    const { guest, code } = await createOpenInvite();
    await attemptJoin(guest, code);

    expect(await attemptJoin(guest, UNKNOWN_CODE)).toBe('codeUnknown');
  });

  it('rejects a used code in a new request from the same account', async () => {
    const { guest, code } = await createOpenInvite();
    await attemptJoin(guest, code);

    expect(await attemptJoin(guest, code, 'second-join')).toBe('codeUsed');
  });

  it('rejects an expired code', async () => {
    const { guest, code } = await createOpenInvite();
    await getInvites()
      .doc(code)
      .update({ expiresAt: Date.now() - 1 });

    expect(await attemptJoin(guest, code)).toBe('codeExpired');
  });

  it('rejects a revoked code', async () => {
    const { owner, guest, invite } = await createOpenInvite();
    await owner.sharing.revokeInvite(invite, 'revoke');

    expect(await attemptJoin(guest, invite.code)).toBe('codeRevoked');
  });

  it('rejects an existing member without using up the code', async () => {
    const { owner, guest, code } = await createOpenInvite();

    expect([await attemptJoin(owner, code), await attemptJoin(guest, code)]).toEqual([
      'alreadyMember',
      'joined',
    ]);
  });
});

describe('concurrent joins', () => {
  it('admit exactly one of ten accounts with the same code', async () => {
    const { baby, code } = await createOpenInvite();
    const guests = await createGuests(10);

    const outcomes = await Promise.all(guests.map((guest) => attemptJoin(guest, code)));

    expect(outcomes.sort()).toEqual([...Array(9).fill('codeUsed'), 'joined']);
    expect(Object.keys(await readRoles(baby))).toHaveLength(2);
  });

  it('never add a seventh member', async () => {
    const { owner, baby } = await createOwnerAndBaby();
    await seedMembers(baby, 4);
    const guests = await createGuests(4);
    const codes: string[] = [];
    for (const { user } of guests) codes.push((await owner.sharing.createInvite(baby.id, user.id)).code);

    const outcomes = await Promise.all(guests.map((guest, index) => attemptJoin(guest, codes[index])));

    expect(outcomes.sort()).toEqual(['joined', ...Array(3).fill('memberLimitReached')]);
    expect(Object.keys(await readRoles(baby))).toHaveLength(6);
  });
});

describe('the rate limit', () => {
  it('rejects a valid code after ten failures', async () => {
    const { guest, code } = await createOpenInvite();
    for (let index = 0; index < 10; index++) await attemptJoin(guest, UNKNOWN_CODE);

    expect(await attemptJoin(guest, code)).toBe('tooManyAttempts');
  });

  it('counts concurrent attempts', async () => {
    const guest = await createSignedInClient();
    await seedFailures(guest, 9);

    const outcomes = await Promise.all(['first', 'second'].map((id) => attemptJoin(guest, UNKNOWN_CODE, id)));

    expect(outcomes.sort()).toEqual(['codeUnknown', 'tooManyAttempts']);
  });

  it('is unchanged by a successful join', async () => {
    const { guest, code } = await createOpenInvite();
    await seedFailures(guest, 9);

    await guest.sharing.joinWithCode(code, 'join');

    expect((await getJoinAttempts().doc(guest.user.id).get()).data()?.failureCount).toBe(9);
  });

  it('ends with its window', async () => {
    const { guest, code } = await createOpenInvite();
    await seedFailures(guest, 10, Date.now() - 1);

    expect(await attemptJoin(guest, code)).toBe('joined');
  });
});
