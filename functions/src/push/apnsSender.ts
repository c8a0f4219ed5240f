import type { Provider, ProviderOptions } from '@parse/node-apn';

import appConfig from '../../../app.json';
import { PUSH_LIFETIME_MS } from '../../../src/domain/push/sleepTransition';
import { SECOND_MS } from '../../../src/domain/time/duration';
import type { PushSender } from './pushSender';

const UNREGISTERED_STATUS = 410;

export function createApnsSender(getOptions: () => ProviderOptions): PushSender {
  // APNs throttles a server that reconnects or signs a new token for each message.
  let provider: Provider | undefined;

  return async (token, { title, body, channel, data }) => {
    // Every function loads this bundle at its cold start, and only this one needs the library.
    const apn = await import('@parse/node-apn');
    provider ??= new apn.Provider(getOptions());
    const notification = new apn.Notification({
      topic: appConfig.expo.ios.bundleIdentifier,
      pushType: 'alert',
      expiry: Math.floor((Date.now() + PUSH_LIFETIME_MS) / SECOND_MS),
      collapseId: data.babyId,
      threadId: data.babyId,
      alert: { title, body },
      sound: channel === 'silent' ? undefined : 'default',
      contentAvailable: true,
      // expo-notifications reads custom data under `body`.
      payload: { body: data },
    });

    const [failure] = (await provider.send(notification, encodeURIComponent(token))).failed;
    if (!failure) return 'sent';
    // `BadDeviceToken` is not final: APNs also returns it for a valid token of its other environment.
    if (failure.status === UNREGISTERED_STATUS) return 'unregistered';
    throw failure.error ?? new Error(`APNs returned status ${failure.status}: ${failure.response?.reason}`);
  };
}
