import { deleteDoc, doc, setDoc, type DocumentReference } from 'firebase/firestore';

import { getDevicesPath, type PushDevice } from '../../domain/push/device';
import type { FirebaseClient } from '../firebase/firebaseClient';

interface Registration {
  userId: string;
  reference: DocumentReference;
}

/** Keeps this device's document under the signed-in user. */
export function createDeviceRegistry({ auth, firestore }: FirebaseClient, platform: PushDevice['platform']) {
  let registration: Registration | null = null;

  return {
    /** Returns the device's document, or null when nobody is signed in. */
    async saveToken(token: string): Promise<DocumentReference | null> {
      await auth.authStateReady();
      const userId = auth.currentUser?.uid;
      if (!userId) return null;
      const reference = doc(firestore, getDevicesPath(userId), encodeURIComponent(token));
      registration = { userId, reference };
      await setDoc(reference, { token, platform, updatedAt: Date.now() } satisfies PushDevice);
      return reference;
    },

    async removeToken(): Promise<void> {
      if (registration && registration.userId === auth.currentUser?.uid)
        await deleteDoc(registration.reference);
    },
  };
}
