import { AppError } from '../../../src/domain/errors';
import { INVITE_CODE_ALPHABET, INVITE_VALIDITY_DAYS, type Invite } from '../../../src/domain/sharing/invite';
import { DAY_MS } from '../../../src/domain/time/duration';
import type { MemberKey, SharingService } from '../../../src/services/sharing/sharingService';
import { createBaby } from '../fixtures';
import type { FakeContext } from './fakeServices';

/** Issues the codes K7MQ42, K7MQ43 and so on. */
export function createFakeSharingService({ server, auth, clock, getUserId }: FakeContext): SharingService {
  const invites = new Map<string, Invite>();

  function updateInvite(code: string, changes: Partial<Invite>): Invite {
    const invite = invites.get(code);
    if (!invite) throw new AppError('codeUnknown', `invite ${code} does not exist`);
    invites.set(code, { ...invite, ...changes });
    server.publishChanges();
    return invite;
  }

  async function deleteMembership({ babyId, userId }: MemberKey) {
    server.memberships = server.memberships.filter(
      (member) => member.babyId !== babyId || member.userId !== userId,
    );
    server.publishChanges();
  }

  return {
    subscribeToInvites: (babyId, observer) =>
      server.subscribeToValue(
        () =>
          [...invites.values()].filter(
            (invite) => invite.babyId === babyId && !invite.usedBy && !invite.revoked,
          ),
        observer,
      ),
    async createInvite(babyId) {
      const invite = {
        code: `K7MQ4${INVITE_CODE_ALPHABET.charAt(invites.size)}`,
        babyId,
        createdBy: getUserId(),
        expiresAt: clock.getNow() + INVITE_VALIDITY_DAYS * DAY_MS,
        usedBy: null,
        revoked: false,
      };
      invites.set(invite.code, invite);
      server.publishChanges();
      return invite;
    },
    revokeInvite: async ({ code }) => void updateInvite(code, { revoked: true }),
    async joinWithCode(code) {
      const userId = getUserId();
      const { babyId } = updateInvite(code, { usedBy: userId });
      const displayName = auth.getUser()?.displayName ?? '';
      server.memberships.push({ babyId, userId, role: 'member', displayName, joinedAt: clock.getNow() });
      server.publishChanges();
      return createBaby(server.babies.get(babyId));
    },
    revokeMember: deleteMembership,
    async transferBaby({ babyId, userId }) {
      server.babies.set(babyId, createBaby({ ...server.babies.get(babyId), ownerId: userId }));
      server.memberships = server.memberships.map((member) => {
        const role = member.userId === userId ? 'owner' : 'member';
        return member.babyId === babyId ? { ...member, role } : member;
      });
      server.publishChanges();
    },
    leaveBaby: (babyId) => deleteMembership({ babyId, userId: getUserId() }),
  };
}
