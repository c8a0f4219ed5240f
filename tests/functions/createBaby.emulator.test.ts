import { getEntitlements, getMemberships } from '../../functions/src/common/database';
import { DEFAULT_DAY_SETTINGS } from '../../src/domain/baby/baby';
import { addDays } from '../../src/domain/time/calendar';
import { DAY_MS } from '../../src/domain/time/duration';
import { getCalendarDate } from '../../src/domain/time/zonedTime';
import { closeEmulatorClients, createEmulatorClient, createSignedInClient } from '../support/emulatorClient';

const today = getCalendarDate(Date.now(), 'UTC');
const input = {
  ...DEFAULT_DAY_SETTINGS,
  name: 'Mila',
  birthDate: addDays(today, -140),
  dueDate: null,
  timeZone: 'UTC',
};

const readMemberships = async (userId) =>
  (await getMemberships().where('userId', '==', userId).get()).docs.map((document) => document.data());
const readEntitlement = async (userId) => (await getEntitlements().doc(userId).get()).data();

afterAll(closeEmulatorClients);

it('makes the caller the owner', async () => {
  const { babies, user } = await createSignedInClient();

  const baby = await babies.createBaby(input, 'request-1');

  expect(await readMemberships(user.id)).toMatchObject([
    { babyId: baby.id, role: 'owner', displayName: 'Alex' },
  ]);
});

it('starts a 30-day trial with the first baby', async () => {
  const { babies, user } = await createSignedInClient();

  const baby = await babies.createBaby(input, 'request-1');

  expect(await readEntitlement(user.id)).toMatchObject({
    status: 'trial',
    trialEndsAt: baby.createdAt + 30 * DAY_MS,
  });
});

it('starts no second trial with a second baby', async () => {
  const { babies } = await createSignedInClient();
  const first = await babies.createBaby(input, 'request-1');

  const second = await babies.createBaby(input, 'request-2');

  expect(second.premiumExpiresAt).toBe(first.premiumExpiresAt);
});

it('covers a subscriber’s first baby until 3 days after the renewal date', async () => {
  const { babies, user } = await createSignedInClient();
  await getEntitlements()
    .doc(user.id)
    .set({
      userId: user.id,
      status: 'active',
      plan: 'm12',
      trialEndsAt: null,
      expiresAt: Date.parse('2045-04-01'),
      renewalStatus: 'on',
    });

  const baby = await babies.createBaby(input, 'request-1');

  expect(baby.premiumExpiresAt).toBe(Date.parse('2045-04-04'));
});

it('creates one baby for a retried request', async () => {
  const { babies, user } = await createSignedInClient();

  await babies.createBaby(input, 'request-1');
  await babies.createBaby(input, 'request-1');

  expect(await readMemberships(user.id)).toHaveLength(1);
});

it('ignores server-owned fields in the input', async () => {
  const { babies, user } = await createSignedInClient();

  const baby = await babies.createBaby({ ...input, ownerId: 'other', premiumExpiresAt: 4e12 }, 'request-1');

  expect(baby).toMatchObject({ ownerId: user.id, premiumExpiresAt: baby.createdAt + 30 * DAY_MS });
});

it('rejects a birth date in the future', async () => {
  const { babies } = await createSignedInClient();

  await expect(
    babies.createBaby({ ...input, birthDate: addDays(today, 2) }, 'request-1'),
  ).rejects.toMatchObject({ code: 'invalidInput' });
});

it('rejects a signed-out caller', async () => {
  await expect(createEmulatorClient().babies.createBaby(input, 'request-1')).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});
