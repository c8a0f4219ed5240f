import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { getDevicesPath, type PushDevice } from '../../../src/domain/push/device';
import type { NotificationContent } from '../../../src/domain/reminders/notification';
import { getCollection, getDatabase } from '../common/database';
import type { PushSenders } from './pushSender';

const MAX_DEVICES_PER_USER = 10;

/** Returns every account's document for `token`, the last written first. */
export async function findRegistrations(token: string): Promise<QueryDocumentSnapshot[]> {
  const { docs } = await getDatabase().collectionGroup('devices').where('token', '==', token).get();
  return docs.sort((first, second) => second.updateTime.toMillis() - first.updateTime.toMillis());
}

async function sendToDevice(
  device: QueryDocumentSnapshot<PushDevice>,
  message: NotificationContent,
  senders: PushSenders,
): Promise<void> {
  const { token, platform } = device.data();
  // An offline sign-out leaves its document behind, so a token belongs to the account that registered it last.
  const [current, ...superseded] = await findRegistrations(token);
  await Promise.all(superseded.map(({ ref }) => ref.delete()));
  if (current?.ref.path !== device.ref.path) return;
  if ((await senders[platform](token, message)) === 'unregistered') await device.ref.delete();
}

/** Sends `message` to the user's most recently used devices. A failure on one does not affect the others. */
export async function sendToUser(userId: string, message: NotificationContent, senders: PushSenders) {
  const devices = await getCollection<PushDevice>(getDevicesPath(userId))
    .orderBy('updatedAt', 'desc')
    .limit(MAX_DEVICES_PER_USER)
    .get();
  await Promise.all(
    devices.docs.map((device) =>
      sendToDevice(device, message, senders).catch((error: unknown) =>
        logger.error(`Push to user ${userId} on platform ${device.data().platform} failed`, error),
      ),
    ),
  );
}
