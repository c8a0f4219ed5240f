import { test } from '@playwright/test';

import {
  createLastNight,
  getTimeToday,
  openFamily,
  openFromMore,
  pressButton,
  updatePreviewSettings,
} from '../support/browser';
import { captureFullScreen, captureScreen } from '../support/screenshot';

test('notifications: permission states', async ({ page }) => {
  await openFamily(page, {
    now: getTimeToday('08:00'),
    events: [createLastNight()],
    preview: { notificationPermission: 'undetermined', canScheduleExactAlarms: false },
  });
  await captureFullScreen(page, 'notifications-today-permission');

  await pressButton(page, 'Allow notifications');
  await captureScreen(page, 'notifications-today-exact-alarms');

  await openFromMore(page, /^Settings/);
  await captureScreen(page, 'notifications-settings-exact-alarms');

  await pressButton(page, 'Open the setting');
  await captureScreen(page, 'notifications-settings');

  await updatePreviewSettings(page, { notificationPermission: 'denied' });
  await captureScreen(page, 'notifications-settings-denied');
});
