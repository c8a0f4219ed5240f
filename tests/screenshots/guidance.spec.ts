import { expect, test, type Page } from '@playwright/test';

import { createSleepContent } from '../../src/domain/events/event';
import { addDays } from '../../src/domain/time/calendar';
import {
  createLastNight,
  createSleepToday,
  getTimeToday,
  LONG_NAME,
  openFamily,
  pressButton,
  setAppTime,
  TODAY,
} from '../support/browser';
import { captureFullScreen, captureScreen } from '../support/screenshot';

async function capturePushedScreen(page: Page, button: string | RegExp, name: string) {
  await pressButton(page, button);
  await captureFullScreen(page, name);
  await pressButton(page, 'Back');
}

test('guidance: newborn', async ({ page }) => {
  await openFamily(page, {
    ageWeeks: 6,
    now: getTimeToday('10:22'),
    events: [
      createSleepToday('08:40', '09:50'),
      { type: 'diaper', kind: 'both', time: getTimeToday('09:52'), note: null },
      {
        type: 'feeding',
        kind: 'breastLeft',
        time: getTimeToday('09:57'),
        durationMin: 14,
        amountMl: null,
        note: null,
      },
    ],
  });
  await captureFullScreen(page, 'advice-before');
  await pressButton(page, /Watch for yawns/);
  await captureFullScreen(page, 'advice-sheet');
  await pressButton(page, 'Close');
  await setAppTime(page, getTimeToday('10:55'));
  await captureScreen(page, 'advice-during');
  await setAppTime(page, getTimeToday('11:40'));
  await captureScreen(page, 'advice-past');
  await capturePushedScreen(page, 'Upcoming days', 'upcoming-rhythm');
});

test('guidance: newborn night', async ({ page }) => {
  const events = [createSleepContent(getTimeToday('22:00', -1), null)];
  await openFamily(page, { ageWeeks: 2, now: getTimeToday('02:05'), events });
  await captureScreen(page, 'advice-feeding');
  await pressButton(page, /^Woke up/);
  await setAppTime(page, getTimeToday('02:20'));
  await captureScreen(page, 'advice-night');
});

test('guidance: preterm with nothing logged', async ({ page }) => {
  await openFamily(page, { ageWeeks: 2, baby: { dueDate: addDays(TODAY, 28) } });
  await captureScreen(page, 'advice-preterm');
  await capturePushedScreen(page, /^Sleep, last 24/, 'amount-empty');
  await capturePushedScreen(page, /^Full schedule from/, 'age-guide-preterm');
  await setAppTime(page, getTimeToday('23:00'));
  await captureScreen(page, 'advice-night-unlogged');
});

test('guidance: 13 weeks', async ({ page }) => {
  const baby = { name: LONG_NAME };
  await openFamily(page, { ageWeeks: 13, now: getTimeToday('19:00', -1), baby });
  await capturePushedScreen(page, 'Upcoming days', 'upcoming-stage-change');
  await setAppTime(page, getTimeToday('07:30'));
  await captureFullScreen(page, 'growth-full-schedule');
});

test('guidance: nap drop', async ({ page }) => {
  await openFamily(page, { baby: { birthDate: addDays(TODAY, -21 * 7 - 3) }, sampleDays: 6 });
  await captureScreen(page, 'growth-nap-drop-notice');
  await capturePushedScreen(page, 'Age guide', 'age-guide');
  await capturePushedScreen(page, /^Sleep, last 24/, 'amount-on-target');
  await capturePushedScreen(page, 'Upcoming days', 'upcoming');
  await setAppTime(page, getTimeToday('07:30', 4));
  await captureFullScreen(page, 'growth-nap-drop');
});

test('guidance: short days', async ({ page }) => {
  const events = [-8, -7, -6, -5, -4, -3, -2, -1].flatMap((offset) => [
    createSleepContent(getTimeToday('12:30', offset), getTimeToday('14:00', offset)),
    createSleepContent(
      getTimeToday('20:45', offset),
      getTimeToday(offset % 3 ? '05:45' : '07:00', offset + 1),
    ),
  ]);
  await openFamily(page, { ageWeeks: 56, now: getTimeToday('08:10'), events });
  await captureScreen(page, 'usual-times-offer');
  await expect(async () => {
    await pressButton(page, 'Not now');
    await expect(page.getByText('Time for 1 nap a day?')).toBeVisible({ timeout: 2000 });
  }).toPass();
  await captureScreen(page, 'growth-suggestion');
  await pressButton(page, /^Sleep, last 24/);
  await captureFullScreen(page, 'amount-under');
  await setAppTime(page, getTimeToday('15:00'));
  await captureFullScreen(page, 'amount-gap');
});

test('guidance: long naps', async ({ page }) => {
  const naps = [createSleepToday('08:30', '11:00'), createSleepToday('12:15', '15:00')];
  await openFamily(page, { now: getTimeToday('15:20'), events: [createLastNight(), ...naps] });
  await captureScreen(page, 'amount-card-day-sleep');
  await capturePushedScreen(page, /^Sleep, last 24/, 'amount-over');
});

test('guidance: free tier', async ({ page }) => {
  const baby = { premiumExpiresAt: null };
  await openFamily(page, { ageWeeks: 40, now: getTimeToday('08:30'), events: [createLastNight()], baby });
  await captureScreen(page, 'advice-free-tier');
  await pressButton(page, /Watch for yawns/);
  await captureFullScreen(page, 'advice-sheet-free-tier');
});
