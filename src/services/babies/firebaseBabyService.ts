import { collection, doc, query, runTransaction, where } from 'firebase/firestore';

import { getErrorCode } from '../../domain/errors';
import { callFunction, type FirebaseClient } from '../firebase/firebaseClient';
import { rethrowAsAppError } from '../firebase/firebaseErrors';
import { subscribeToDocument, subscribeToQuery } from '../firebase/serverSnapshots';
import type { BabyService } from './babyService';

export function createFirebaseBabyService(client: FirebaseClient): BabyService {
  const { firestore } = client;
  const queryMemberships = (field: 'userId' | 'babyId', id: string) =>
    query(collection(firestore, 'memberships'), where(field, '==', id));
  const denialListeners = new Set<() => void>();

  return {
    // A denial can arrive without the snapshot that lacks the membership, so it restarts this listener.
    subscribeToMemberships(userId, observer) {
      const startListener = () => subscribeToQuery(queryMemberships('userId', userId), observer);
      let stopListener = startListener();
      function restartListener() {
        stopListener();
        stopListener = startListener();
      }

      denialListeners.add(restartListener);
      return () => {
        denialListeners.delete(restartListener);
        stopListener();
      };
    },

    subscribeToMembers: (babyId, { onValue, onError }) =>
      subscribeToQuery(queryMemberships('babyId', babyId), {
        onValue,
        onError(error) {
          if (getErrorCode(error) === 'permissionDenied') denialListeners.forEach((listener) => listener());
          onError(error);
        },
      }),

    subscribeToBaby: (babyId, observer) => subscribeToDocument(doc(firestore, 'babies', babyId), observer),
    createBaby: (input, requestId) => callFunction(client, 'createBaby', { ...input, requestId }),

    // Offline, a transaction rejects, whereas `updateDoc` stays pending and is lost on restart.
    updateBaby: (babyId, changes) =>
      runTransaction(firestore, async (transaction) => {
        transaction.update(doc(firestore, 'babies', babyId), changes);
      }).catch(rethrowAsAppError),
  };
}
