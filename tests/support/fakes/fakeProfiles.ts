import type { BabyService } from '../../../src/services/babies/babyService';
import type { ProfileService } from '../../../src/services/profile/profileService';
import { mergeSettings } from '../../../src/store/account/accountSlice';
import { createBaby } from '../fixtures';
import type { FakeServer } from './fakeServer';

export function createFakeProfile(server: FakeServer): ProfileService {
  return {
    subscribeToProfile: (userId, observer) =>
      server.subscribeToValue(() => server.profiles.get(userId) ?? null, observer),
    async createProfile(profile) {
      server.profiles.set(profile.id, profile);
      server.publishChanges();
    },
    async updateSettings(userId, changes) {
      const profile = server.profiles.get(userId);
      if (!profile) throw new Error(`user ${userId} has no profile`);
      server.profiles.set(userId, mergeSettings(profile, changes));
      server.publishChanges();
    },
  };
}

export function createFakeBabies(server: FakeServer, getUserId: () => string): BabyService {
  return {
    subscribeToMemberships: (userId, observer) =>
      server.subscribeToValue(
        () => server.memberships.filter((membership) => membership.userId === userId),
        observer,
      ),
    subscribeToMembers: (babyId, observer) =>
      server.subscribeToValue(
        () => server.memberships.filter((membership) => membership.babyId === babyId),
        observer,
      ),
    subscribeToBaby: (babyId, observer) =>
      server.subscribeToValue(() => server.babies.get(babyId) ?? null, observer),
    async createBaby(input, requestId) {
      const baby = createBaby({ ...input, id: requestId, ownerId: getUserId() });
      server.babies.set(baby.id, baby);
      server.memberships.push({
        babyId: baby.id,
        userId: baby.ownerId,
        role: 'owner',
        displayName: 'Alex',
        joinedAt: baby.createdAt,
      });
      server.publishChanges();
      return baby;
    },
    async updateBaby(babyId, changes) {
      server.babies.set(babyId, createBaby({ ...server.babies.get(babyId), ...changes }));
      server.publishChanges();
    },
  };
}
