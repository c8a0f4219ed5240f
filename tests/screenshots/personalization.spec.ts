import { expect, test } from '@playwright/test';

import { createSleepContent } from '../../src/domain/events/event';
import { getTimeToday, openFamily, pressButton } from '../support/browser';
import { captureScreen } from '../support/screenshot';

const NAP_HOURS = [
  ['09', '10'],
  ['12', '14'],
  ['16', '17'],
];

test('personalization', async ({ page }) => {
  const events = [10, 32, 18, 25, 12, 38, 21, 15, 29].flatMap((minute, index, minutes) => {
    const dayOffset = index - minutes.length;
    const getTime = (hour: string) => getTimeToday(`${hour}:${minute}`, dayOffset);
    return [
      ...NAP_HOURS.map(([start, end]) =>
        createSleepContent(getTime(start), getTimeToday(`${end}:05`, dayOffset)),
      ),
      createSleepContent(getTime('19'), getTimeToday('07:00', dayOffset + 1)),
    ];
  });
  await openFamily(page, { ageWeeks: 15, now: getTimeToday('08:00'), events });
  await expect(page.getByRole('button', { name: 'Personalize' })).toBeVisible();
  await captureScreen(page, 'personalized-offer');

  await pressButton(page, 'Personalize');
  await pressButton(page, /^Learned/);
  await captureScreen(page, 'personalized-reason');
});
