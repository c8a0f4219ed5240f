import type { App } from 'firebase-admin/app';
import { FirebaseMessagingError, getMessaging } from 'firebase-admin/messaging';

import { PUSH_LIFETIME_MS } from '../../../src/domain/push/sleepTransition';
import type { PushSender } from './pushSender';

/**
 * Sends data messages with the keys that expo-notifications displays. A message with a `notification` block
 * would be displayed by FCM itself, without starting the app's background task.
 */
export function createFcmSender(getApp: () => App): PushSender {
  return async (token, { title, body, channel, data }) => {
    try {
      await getMessaging(getApp()).send({
        token,
        data: { title, message: body, channelId: channel, tag: data.babyId, body: JSON.stringify(data) },
        android: { priority: 'high', ttl: PUSH_LIFETIME_MS, collapseKey: data.babyId },
      });
      return 'sent';
    } catch (error) {
      if (error instanceof FirebaseMessagingError && error.hasCode('registration-token-not-registered'))
        return 'unregistered';
      throw error;
    }
  };
}
