import { collection, query, where } from 'firebase/firestore';

import { callFunction, type FirebaseClient } from '../firebase/firebaseClient';
import { subscribeToQuery } from '../firebase/serverSnapshots';
import type { SharingService } from './sharingService';

export function createFirebaseSharingService(client: FirebaseClient): SharingService {
  const queryInvites = (babyId: string) =>
    query(
      collection(client.firestore, 'invites'),
      where('babyId', '==', babyId),
      where('usedBy', '==', null),
      where('revoked', '==', false),
    );

  return {
    subscribeToInvites: (babyId, observer) => subscribeToQuery(queryInvites(babyId), observer),
    createInvite: (babyId, requestId) => callFunction(client, 'createInvite', { babyId, requestId }),
    revokeInvite: ({ babyId, code }, requestId) =>
      callFunction(client, 'revokeInvite', { babyId, code, requestId }),
    joinWithCode: (code, requestId) => callFunction(client, 'joinWithCode', { code, requestId }),
    revokeMember: ({ babyId, userId }, requestId) =>
      callFunction(client, 'revokeMember', { babyId, memberId: userId, requestId }),
    transferBaby: ({ babyId, userId }, requestId) =>
      callFunction(client, 'transferBaby', { babyId, memberId: userId, requestId }),
    leaveBaby: (babyId, requestId) => callFunction(client, 'leaveBaby', { babyId, requestId }),
  };
}
