import * as Notifications from 'expo-notifications';

import {
  NOTIFICATION_CHANNELS,
  notificationDataSchema,
  type NotificationChannel,
  type NotificationContent,
} from '../../domain/reminders/notification';
import type {
  NotificationPermissions,
  NotificationService,
  ScheduledNotification,
} from './notificationService';

const CHANNEL_IMPORTANCE: Record<NotificationChannel, Notifications.AndroidImportance> = {
  reminders: Notifications.AndroidImportance.HIGH,
  caregivers: Notifications.AndroidImportance.DEFAULT,
  silent: Notifications.AndroidImportance.LOW,
};

export async function getPermissionStatus(): Promise<NotificationPermissions['status']> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  // From Android 13, the `status` field is `denied` even before the first prompt.
  return canAskAgain ? 'undetermined' : 'denied';
}

export function toContentInput({ title, body, channel, data }: NotificationContent) {
  return { title, body, data, sound: channel !== 'silent', threadIdentifier: data.babyId };
}

/** Replaces a pending notification that has the same id. */
function scheduleNotification(notification: ScheduledNotification): Promise<string> {
  return Notifications.scheduleNotificationAsync({
    identifier: notification.id,
    content: toContentInput(notification),
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: notification.fireAt,
      channelId: notification.channel,
    },
  });
}

async function replacePending(notifications: readonly ScheduledNotification[]): Promise<void> {
  const expectedIds = new Set(notifications.map(({ id }) => id));
  const pending = await Notifications.getAllScheduledNotificationsAsync();
  const staleIds = pending.map(({ identifier }) => identifier).filter((id) => !expectedIds.has(id));
  await Promise.all(staleIds.map((id) => Notifications.cancelScheduledNotificationAsync(id)));
  // One that is already due has fired or is about to, and iOS rejects a date in the past.
  await Promise.all(notifications.filter(({ fireAt }) => fireAt > Date.now()).map(scheduleNotification));
}

export function createExpoNotificationService(): NotificationService {
  let lastReplacement = Promise.resolve();

  // In the foreground too, each notification's content or channel decides whether it has a sound.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermissions: async () => ({
      status: await getPermissionStatus(),
      canScheduleExactAlarms: (await Notifications.getExactAlarmPermissionsAsync()).granted,
    }),

    async requestPermission() {
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },

    async requestExactAlarms() {
      await Notifications.requestExactAlarmPermissionsAsync();
    },

    async configureChannels(getChannelName) {
      for (const channel of NOTIFICATION_CHANNELS) {
        await Notifications.setNotificationChannelAsync(channel, {
          name: getChannelName(channel),
          importance: CHANNEL_IMPORTANCE[channel],
        });
      }
    },

    replaceScheduled(notifications) {
      lastReplacement = Promise.allSettled([lastReplacement]).then(() => replacePending(notifications));
      return lastReplacement;
    },

    dismissDelivered: Notifications.dismissAllNotificationsAsync,

    subscribeToTaps(listener) {
      function handleResponse({ notification }: Notifications.NotificationResponse) {
        Notifications.clearLastNotificationResponse();
        const { data } = notificationDataSchema.safeParse(notification.request.content.data);
        if (data) listener(data);
      }

      const lastResponse = Notifications.getLastNotificationResponse();
      if (lastResponse) handleResponse(lastResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
