import { test } from '@playwright/test';

import {
  createLastNight,
  getTimeToday,
  openFamily,
  pressButton,
  pressTab,
  updatePreviewSettings,
} from '../support/browser';
import { captureScreen } from '../support/screenshot';

test('notifications: permission states', async ({ page }) => {
  await openFamily(page, {
    now: getTimeToday('08:00'),
    events: [createLastNight()],
    preview: { notificationPermission: 'undetermined', canScheduleExactAlarms: false },
  });
  await captureScreen(page, 'notifications-today-permission', { isFullHeight: true });

  await pressButton(page, 'Allow notifications');
  await captureScreen(page, 'notifications-today-exact-alarms');

  await pressTab(page, 'More');
  await pressButton(page, /^Settings/);
  await captureScreen(page, 'notifications-settings-exact-alarms');

  await pressButton(page, 'Open the setting');
  await captureScreen(page, 'notifications-settings');

  await updatePreviewSettings(page, { notificationPermission: 'denied' });
  await captureScreen(page, 'notifications-settings-denied');
});
