import type { NotificationService } from './notificationService';

export function createExpoNotificationService(): NotificationService {
  return {};
}
