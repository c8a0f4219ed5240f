import { test } from '@playwright/test';

import { seedBaby } from '../../dev/seed/seedDatabase';
import { createSleepContent } from '../../src/domain/events/event';
import {
  createLastNight,
  createSleepToday,
  getTimeToday,
  LONG_NAME,
  openFamily,
  pressButton,
  pressTab,
  type FamilyOptions,
} from '../support/browser';
import { captureFullScreen, captureScreen } from '../support/screenshot';

const morning = [createLastNight(), createSleepToday('08:30', '09:25'), createSleepToday('11:06', '11:36')];
const shortNaps = ['08', '10', '12', '14'].map((hour) => createSleepToday(`${hour}:25`, `${hour}:55`));

const STATES: Record<string, FamilyOptions> = {
  napping: { now: getTimeToday('13:52'), events: [...morning, createSleepToday('13:18', null)] },
  'consider-waking': { now: getTimeToday('15:25'), events: [...morning, createSleepToday('13:18', null)] },
  overdue: { now: getTimeToday('14:25'), events: morning },
  'toddler-overdue': { ageWeeks: 110, now: getTimeToday('14:25'), events: [createLastNight()] },
  'bedtime-next': { now: getTimeToday('18:20'), sampleDays: 2 },
  'extra-nap': { now: getTimeToday('15:30'), events: [createLastNight(), ...shortNaps] },
  'evening-nap': {
    now: getTimeToday('18:20'),
    events: [...morning, createSleepToday('14:50', '15:55'), createSleepToday('18:05', null)],
  },
  night: { now: getTimeToday('22:14'), sampleDays: 2 },
  'night-waking': { now: getTimeToday('02:12'), events: [createLastNight('02:00')] },
  'up-for-the-day': { now: getTimeToday('06:15'), events: [createLastNight('04:30')] },
  'nothing-logged': { baby: { name: LONG_NAME } },
  'unlogged-sleep': { now: getTimeToday('16:40'), events: morning },
  'forgotten-timer': { events: [createSleepContent(getTimeToday('14:00', -1), null)] },
  'trial-ending': { events: morning, baby: { premiumExpiresAt: getTimeToday('12:00', 2) } },
  'time-zone': { sampleDays: 2, baby: { timeZone: 'Europe/Berlin' } },
};

for (const [name, options] of Object.entries(STATES)) {
  test(`today: ${name}`, async ({ page }) => {
    await openFamily(page, options);
    await captureScreen(page, `today-${name}`);
  });
}

test('today: plan', async ({ page }) => {
  const { owner, baby } = await openFamily(page, { sampleDays: 2 });
  await captureScreen(page, 'today-plan');
  await captureFullScreen(page, 'today-timeline');

  await pressButton(page, /awake|earlier/);
  await captureScreen(page, 'today-reason');
  await pressButton(page, 'Close');

  await seedBaby(owner, { name: LONG_NAME, birthDate: baby.birthDate, createdAt: baby.createdAt + 1 });
  await pressButton(page, /^Mila/);
  await captureScreen(page, 'today-switcher');
  await page.getByRole('radio', { name: LONG_NAME }).click();
  await captureScreen(page, 'today-twins');

  await pressTab(page, 'Insights');
  await captureScreen(page, 'insights-twins');
  await pressTab(page, 'History');
  await captureScreen(page, 'history-twins');

  await pressButton(page, /^History/);
  await pressButton(page, 'Add a baby');
  await captureScreen(page, 'add-baby');
});
