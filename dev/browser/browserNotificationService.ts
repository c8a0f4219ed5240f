import type { NotificationService } from '../../src/services/notifications/notificationService';

export function createBrowserNotificationService(): NotificationService {
  return {};
}
