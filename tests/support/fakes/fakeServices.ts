import type { SessionUser } from '../../../src/domain/account/user';
import type { Baby } from '../../../src/domain/baby/baby';
import type { BabyEvent } from '../../../src/domain/events/event';
import type { DeviceLocale } from '../../../src/services/device/deviceService';
import { createBaby, MEMBER, OWNER, parseTime } from '../fixtures';
import { createFakeAccountService } from './fakeAccountService';
import { createFakeAuth } from './fakeAuth';
import { createFakeBillingService } from './fakeBillingService';
import { createFakeEventImportService } from './fakeEventImportService';
import { createFakeEvents } from './fakeEvents';
import { createFakeFileService } from './fakeFileService';
import { createFakeNotificationService } from './fakeNotificationService';
import { createFakePhone } from './fakePhone';
import { createFakeBabies, createFakeProfile } from './fakeProfiles';
import { createFakePushService } from './fakePushService';
import { createFakeServer } from './fakeServer';
import { createFakeSharingService } from './fakeSharingService';

export interface Scenario {
  now?: string;
  /** Null starts signed out. */
  user?: SessionUser | null;
  babies?: Baby[];
  /** The caregivers of every baby. */
  members?: SessionUser[];
  events?: BabyEvent[];
  locale?: Partial<DeviceLocale>;
}

export interface FakeContext {
  server: ReturnType<typeof createFakeServer>;
  auth: ReturnType<typeof createFakeAuth>;
  clock: { getNow(): number };
  getUserId(): string;
}

export type FakeServices = ReturnType<typeof createFakeServices>;

export function createFakeServices({
  now = '12:48',
  user = OWNER,
  babies = [createBaby()],
  members = [OWNER, MEMBER],
  events = [],
  locale,
}: Scenario = {}) {
  const server = createFakeServer();
  server.revisions = [...events];
  for (const baby of babies) {
    server.babies.set(baby.id, baby);
    for (const { id: userId, displayName } of members) {
      server.memberships.push({
        babyId: baby.id,
        userId,
        role: userId === baby.ownerId ? 'owner' : 'member',
        displayName,
        joinedAt: baby.createdAt,
      });
    }
  }
  const auth = createFakeAuth(user);
  const phone = createFakePhone(parseTime(now), locale);
  const getUserId = () => auth.getUser()?.id ?? '';
  const context = { server, auth, clock: phone.clock, getUserId };

  return {
    ...phone,
    server,
    auth,
    babies: createFakeBabies(server, getUserId),
    events: createFakeEvents(server),
    profile: createFakeProfile(server),
    files: createFakeFileService(),
    notifications: createFakeNotificationService(),
    push: createFakePushService(context),
    billing: createFakeBillingService(context),
    eventImport: createFakeEventImportService(context),
    account: createFakeAccountService(context),
    sharing: createFakeSharingService(context),
  };
}
