import { randomUUID } from 'node:crypto';

import { FieldValue } from 'firebase-admin/firestore';

import { findRegistrations } from '../../functions/src/push/devices';
import type { PushSender } from '../../functions/src/push/pushSender';
import { defineSleepTrigger } from '../../functions/src/push/sleepTrigger';
import type { NotificationContent } from '../../src/domain/reminders/notification';

export interface FakeDelivery {
  id: string;
  message: NotificationContent;
}

/** Appends the message to the device's document, which `dev/FakePush` follows. */
const sendFakePush: PushSender = async (token, message) => {
  const [registration] = await findRegistrations(token);
  const delivery: FakeDelivery = { id: randomUUID(), message };
  await registration?.ref.update({ deliveries: FieldValue.arrayUnion(delivery) });
  return 'sent';
};

export const notifyCaregivers = defineSleepTrigger({ ios: sendFakePush, android: sendFakePush });
