import { addDays } from '../../src/domain/time/calendar';
import { DAY_MS } from '../../src/domain/time/duration';
import { getCalendarDate } from '../../src/domain/time/zonedTime';
import { createSampleLog } from './sampleLog';
import { seedBaby, seedEvents, seedMembership, seedUser } from './seedDatabase';
import { TEST_LOGINS } from './testLogins';

const LOGGED_DAYS = 30;
const BABIES = [
  { name: 'Mila', ageDays: 20 * 7 + 2 },
  { name: 'Noah', ageDays: 6 * 7 + 1 },
  { name: 'Iris', ageDays: 435 },
];

export async function seedSampleFamily(now: number, timeZone: string): Promise<void> {
  const owner = await seedUser(TEST_LOGINS.owner);
  const member = await seedUser(TEST_LOGINS.member);
  await seedUser(TEST_LOGINS.newUser);

  for (const [index, { name, ageDays }] of BABIES.entries()) {
    const birthDate = addDays(getCalendarDate(now, timeZone), -ageDays);
    const baby = await seedBaby(owner, {
      name,
      birthDate,
      timeZone,
      createdAt: now - LOGGED_DAYS * DAY_MS + index,
    });
    const log = createSampleLog(baby, now, LOGGED_DAYS);
    await seedMembership(baby, member);
    await seedEvents(
      baby,
      log.filter(({ type }) => type !== 'diaper'),
    );
    await seedEvents(
      baby,
      log.filter(({ type }) => type === 'diaper'),
      member.id,
    );
  }
}
