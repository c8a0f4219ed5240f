import { NOTIFICATION_CHANNELS, type NotificationData } from '../../../src/domain/reminders/notification';
import type {
  NotificationPermissions,
  NotificationService,
  ScheduledNotification,
} from '../../../src/services/notifications/notificationService';

interface SystemState extends NotificationPermissions {
  /** What the user chooses in the permission prompt. */
  promptAnswer: NotificationPermissions['status'];
  channelNames: string[];
  scheduled: readonly ScheduledNotification[];
}

export function createFakeNotificationService() {
  const system: SystemState = {
    status: 'granted',
    canScheduleExactAlarms: true,
    promptAnswer: 'granted',
    channelNames: [],
    scheduled: [],
  };
  const unreportedTaps: NotificationData[] = [];
  let tapListener: ((data: NotificationData) => void) | null = null;

  const service: NotificationService = {
    getPermissions: async () => ({
      status: system.status,
      canScheduleExactAlarms: system.canScheduleExactAlarms,
    }),
    requestPermission: async () => void (system.status = system.promptAnswer),
    requestExactAlarms: async () => void (system.canScheduleExactAlarms = true),
    configureChannels: async (getName) => void (system.channelNames = NOTIFICATION_CHANNELS.map(getName)),
    replaceScheduled: async (notifications) => void (system.scheduled = notifications),
    dismissDelivered: async () => {},
    subscribeToTaps(listener) {
      tapListener = listener;
      unreportedTaps.splice(0).forEach(listener);
      return () => void (tapListener = null);
    },
  };

  function tapNotification(babyId: string) {
    if (tapListener) tapListener({ babyId });
    else unreportedTaps.push({ babyId });
  }

  return { ...service, system, tapNotification };
}
