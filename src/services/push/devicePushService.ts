import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { notificationDataSchema } from '../../domain/reminders/notification';
import type { FirebaseClient } from '../firebase/firebaseClient';
import { getPermissionStatus } from '../notifications/expoNotificationService';
import { createDeviceRegistry } from './deviceRegistry';
import { createMessageDispatcher } from './messageDispatcher';
import type { PushService } from './pushService';

const PUSH_TASK_NAME = 'receive-push';

/** Call it in the entry's module scope: a background launch needs the task defined, and renders nothing. */
export function createDevicePushService(client: FirebaseClient): PushService {
  const registry = createDeviceRegistry(client, Platform.OS === 'ios' ? 'ios' : 'android');
  const { addHandler, dispatchMessage } = createMessageDispatcher();

  defineTask<Notifications.NotificationTaskPayload>(PUSH_TASK_NAME, async ({ data: payload }) => {
    if ('actionIdentifier' in payload || !payload.data.dataString)
      return Notifications.BackgroundNotificationTaskResult.NoData;
    await dispatchMessage(notificationDataSchema.parse(JSON.parse(payload.data.dataString)));
    return Notifications.BackgroundNotificationTaskResult.NewData;
  });
  Notifications.registerTaskAsync(PUSH_TASK_NAME).catch(console.warn);
  // The system can replace the token while the app runs.
  Notifications.addPushTokenListener(({ data: token }) => registry.saveToken(token).catch(console.warn));

  return {
    async register() {
      if ((await getPermissionStatus()) !== 'granted') return 'denied';
      const { data: token } = await Notifications.getDevicePushTokenAsync();
      await registry.saveToken(token);
      return 'registered';
    },
    onMessage: addHandler,
    async unregister() {
      await Promise.allSettled([registry.removeToken(), Notifications.unregisterForNotificationsAsync()]);
    },
  };
}
