import { collection, doc, query, runTransaction, where } from 'firebase/firestore';

import { callFunction, type FirebaseClient } from '../firebase/firebaseClient';
import { rethrowAsAppError } from '../firebase/firebaseErrors';
import { subscribeToDocument, subscribeToQuery } from '../firebase/serverSnapshots';
import type { BabyService } from './babyService';

export function createFirebaseBabyService(client: FirebaseClient): BabyService {
  const { firestore } = client;
  const queryMemberships = (field: 'userId' | 'babyId', id: string) =>
    query(collection(firestore, 'memberships'), where(field, '==', id));

  return {
    subscribeToMemberships: (userId, observer) =>
      subscribeToQuery(queryMemberships('userId', userId), observer),
    subscribeToMembers: (babyId, observer) => subscribeToQuery(queryMemberships('babyId', babyId), observer),
    subscribeToBaby: (babyId, observer) => subscribeToDocument(doc(firestore, 'babies', babyId), observer),
    createBaby: (input, requestId) => callFunction(client, 'createBaby', { ...input, requestId }),

    // Offline, a transaction rejects, whereas `updateDoc` stays pending and is lost on restart.
    updateBaby: (babyId, changes) =>
      runTransaction(firestore, async (transaction) => {
        transaction.update(doc(firestore, 'babies', babyId), changes);
      }).catch(rethrowAsAppError),
  };
}
