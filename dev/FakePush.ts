import { randomUUID } from 'expo-crypto';
import { scheduleNotificationAsync } from 'expo-notifications';
import { onSnapshot, type DocumentSnapshot } from 'firebase/firestore';
import { Platform } from 'react-native';

import type { NotificationContent } from '../src/domain/reminders/notification';
import type { FirebaseClient } from '../src/services/firebase/firebaseClient';
import { getPermissionStatus, toContentInput } from '../src/services/notifications/expoNotificationService';
import { createDeviceRegistry } from '../src/services/push/deviceRegistry';
import { createMessageDispatcher } from '../src/services/push/messageDispatcher';
import type { PushService } from '../src/services/push/pushService';
import type { Unsubscribe } from '../src/services/subscription';
import { getPreviewPermissionStatus } from './browser/browserNotificationService';
import type { FakeDelivery } from './functions/push';

const browserSystem = {
  getPermissionStatus: getPreviewPermissionStatus,
  showMessage: async ({ title, body }: NotificationContent) => console.info(`Push: ${title}. ${body}`),
};

const phoneSystem = {
  getPermissionStatus,
  showMessage: (message: NotificationContent) =>
    scheduleNotificationAsync({ content: toContentInput(message), trigger: { channelId: message.channel } }),
};

/** Registers a random token, and delivers what the dev functions entry writes to its device document. */
export function createFakePush(client: FirebaseClient): PushService {
  const system = Platform.OS === 'web' ? browserSystem : phoneSystem;
  const registry = createDeviceRegistry(client, Platform.OS === 'ios' ? 'ios' : 'android');
  const { addHandler, dispatchMessage } = createMessageDispatcher();
  const token = `fake-${randomUUID()}`;
  const deliveredIds = new Set<string>();
  let unsubscribe: Unsubscribe | undefined;

  async function deliverMessages(device: DocumentSnapshot) {
    const deliveries: FakeDelivery[] = device.get('deliveries') ?? [];
    for (const { id, message } of deliveries) {
      if (deliveredIds.has(id)) continue;
      deliveredIds.add(id);
      await system.showMessage(message);
      await dispatchMessage(message.data).catch(console.warn);
    }
  }

  return {
    async register() {
      if ((await system.getPermissionStatus()) !== 'granted') return 'denied';
      const reference = await registry.saveToken(token);
      unsubscribe?.();
      if (reference) unsubscribe = onSnapshot(reference, deliverMessages, console.warn);
      return 'registered';
    },
    onMessage: addHandler,
    async unregister() {
      unsubscribe?.();
      await registry.removeToken();
    },
  };
}
