import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { DEFAULT_USER_SETTINGS } from '../../src/domain/account/user';
import { createBaby } from '../support/fixtures';
import { createMembership, findAllowedActors, isAllowed, resetDatabase } from './rulesEnvironment';

const OWNER = ['owner'];
const CAREGIVERS = ['member', 'owner'];

const createProfile = (id) => ({
  ...DEFAULT_USER_SETTINGS,
  id,
  email: `${id}@example.com`,
  displayName: 'Alex',
  createdAt: 0,
});
const device = { token: 'token', platform: 'ios', updatedAt: 0 };
const invite = { babyId: 'baby', createdBy: 'owner', expiresAt: 0, usedBy: null, revoked: false };
const entitlement = { userId: 'owner', status: 'trial', plan: null, trialEndsAt: 0, expiresAt: null };
const SERVER_COLLECTIONS = ['requests', 'joinAttempts', 'sleepTransitions', 'purchases', 'billingAccounts'];

/** Per collection: a stored document, a valid new one, a valid change, and who may do what. Others may not. */
const COLLECTIONS = [
  {
    path: 'users',
    stored: ['owner', createProfile('owner')],
    created: ['member', createProfile('member')],
    changes: { reminderLeadMin: 30 },
    allowed: { get: OWNER, create: ['member'], update: OWNER },
  },
  {
    path: 'users/owner/devices',
    stored: ['phone', device],
    created: ['tablet', device],
    changes: { token: 'renewed' },
    allowed: { get: OWNER, list: OWNER, create: OWNER, update: OWNER, delete: OWNER },
  },
  {
    path: 'babies',
    stored: ['baby', createBaby()],
    created: ['twin', createBaby({ id: 'twin' })],
    changes: { name: 'Noah', wakeTime: '06:30', napCountOverride: { naps: 3, ageRuleNaps: 4 } },
    allowed: { get: CAREGIVERS, update: OWNER },
  },
  {
    path: 'memberships',
    stored: ['baby_member', createMembership('baby', 'member', 'member')],
    created: ['baby_revoked', createMembership('baby', 'revoked', 'member')],
    changes: { role: 'owner' },
    allowed: { get: CAREGIVERS },
  },
  {
    path: 'invites',
    stored: ['ABC234', invite],
    created: ['XYZ789', invite],
    changes: { expiresAt: 1 },
    allowed: { get: OWNER },
  },
  {
    path: 'entitlements',
    stored: ['owner', entitlement],
    created: ['member', { ...entitlement, userId: 'member' }],
    changes: { status: 'active' },
    allowed: { get: OWNER },
  },
  ...SERVER_COLLECTIONS.map((path) => ({
    path,
    stored: ['owner', { userId: 'owner' }],
    created: ['member', { userId: 'member' }],
    changes: { userId: 'member' },
    allowed: {},
  })),
];

const storedDocuments = Object.fromEntries(
  COLLECTIONS.map(({ path, stored: [id, data] }) => [`${path}/${id}`, data]),
);

beforeEach(() => resetDatabase(storedDocuments));

describe.each(COLLECTIONS)('$path', ({ path, stored: [id], created: [newId, newData], changes, allowed }) => {
  const requests = {
    get: (database) => getDoc(doc(database, path, id)),
    list: (database) => getDocs(collection(database, path)),
    create: (database) => setDoc(doc(database, path, newId), newData),
    update: (database) => updateDoc(doc(database, path, id), changes),
    delete: (database) => deleteDoc(doc(database, path, id)),
  };

  it.each(Object.keys(requests).map((operation) => [operation, allowed[operation] ?? []]))(
    'allows %s for %j',
    async (operation, expected) => {
      expect(await findAllowedActors(requests[operation])).toEqual(expected);
    },
  );
});

it.each([
  ['memberships', 'babyId', 'baby', CAREGIVERS],
  ['memberships', 'userId', 'member', ['member']],
  ['memberships', 'userId', 'revoked', ['revoked']],
  ['invites', 'babyId', 'baby', OWNER],
])('allows a query of %s where %s is %s for %j', async (path, field, value, expected) => {
  const sendQuery = (database) => getDocs(query(collection(database, path), where(field, '==', value)));

  expect(await findAllowedActors(sendQuery)).toEqual(expected);
});

it.each(['devices', 'sleep', 'feeding', 'diaper'])('refuses a collection group query of %s', async (id) => {
  expect(await findAllowedActors((database) => getDocs(collectionGroup(database, id)))).toEqual([]);
});

it.each([
  ['babies/baby', { ownerId: 'member' }],
  ['babies/baby', { premiumExpiresAt: 4_000_000_000_000 }],
  ['babies/baby', { deletedAt: 1 }],
  ['babies/baby', { name: '' }],
  ['babies/baby', { name: 'x'.repeat(41) }],
  ['babies/baby', { birthDate: '2026-13-01' }],
  ['babies/baby', { wakeTime: '24:00' }],
  ['babies/baby', { timeZoneChangedAt: 'today' }],
  ['babies/baby', { napCountOverride: { naps: 7, ageRuleNaps: 4 } }],
  ['users/owner', { role: 'admin' }],
  ['users/owner', { premiumExpiresAt: 4_000_000_000_000 }],
  ['users/owner', { email: 'member@example.com' }],
  ['users/owner', { reminderLeadMin: 4 }],
  ['users/owner', { reminderLeadMin: 31 }],
  ['users/owner/devices/phone', { platform: 'web' }],
])('refuses the owner’s update of %s with %j', async (path, changes) => {
  expect(await isAllowed('owner', (database) => updateDoc(doc(database, path), changes))).toBe(false);
});

it('allows the owner to change the time zone and record when', async () => {
  const changes = { timeZone: 'America/Los_Angeles', timeZoneChangedAt: 1000 };

  expect(await isAllowed('owner', (database) => updateDoc(doc(database, 'babies/baby'), changes))).toBe(true);
});

it('refuses a new profile with another account’s address', async () => {
  const profile = { ...createProfile('member'), email: 'owner@example.com' };

  expect(await isAllowed('member', (database) => setDoc(doc(database, 'users/member'), profile))).toBe(false);
});
