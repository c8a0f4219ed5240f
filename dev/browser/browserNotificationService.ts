import type { NotificationService } from '../../src/services/notifications/notificationService';
import { PREVIEW_SETTINGS_KEY, readPreviewSettings, type PreviewSettings } from './previewSettings';

async function writePreviewSettings(changes: PreviewSettings) {
  localStorage.setItem(PREVIEW_SETTINGS_KEY, JSON.stringify({ ...readPreviewSettings(), ...changes }));
}

export async function getPreviewPermissionStatus() {
  return readPreviewSettings().notificationPermission ?? 'granted';
}

/** Grants every permission on request, and lists the pending reminders in the console. */
export function createBrowserNotificationService(): NotificationService {
  return {
    getPermissions: async () => ({
      status: await getPreviewPermissionStatus(),
      canScheduleExactAlarms: readPreviewSettings().canScheduleExactAlarms ?? true,
    }),
    requestPermission: () => writePreviewSettings({ notificationPermission: 'granted' }),
    requestExactAlarms: () => writePreviewSettings({ canScheduleExactAlarms: true }),
    configureChannels: async () => {},
    async replaceScheduled(notifications) {
      const lines = notifications.map(({ fireAt, title }) => `${new Date(fireAt).toISOString()} ${title}`);
      console.debug([`Pending reminders: ${lines.length}`, ...lines].join('\n'));
    },
    dismissDelivered: async () => {},
    subscribeToTaps: () => () => {},
  };
}
