import { doc, setDoc } from 'firebase/firestore';

import type { FirebaseClient } from '../firebase/firebaseClient';
import { rethrowAsAppError } from '../firebase/firebaseErrors';
import { subscribeToDocument } from '../firebase/serverSnapshots';
import type { ProfileService } from './profileService';

export function createFirestoreProfileService({ firestore }: FirebaseClient): ProfileService {
  const getReference = (userId: string) => doc(firestore, 'users', userId);
  return {
    subscribeToProfile: (userId, observer) => subscribeToDocument(getReference(userId), observer),
    createProfile: (profile) => setDoc(getReference(profile.id), profile).catch(rethrowAsAppError),
    updateSettings: (userId, changes) =>
      setDoc(getReference(userId), changes, { merge: true }).catch(rethrowAsAppError),
  };
}
