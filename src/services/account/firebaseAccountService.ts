import { EmailAuthProvider, reauthenticateWithCredential, reload } from 'firebase/auth';

import { AppError } from '../../domain/errors';
import { callFunction, type FirebaseClient } from '../firebase/firebaseClient';
import { rethrowAsAppError } from '../firebase/firebaseErrors';
import type { AccountService } from './accountService';

export function createFirebaseAccountService(client: FirebaseClient): AccountService {
  const { auth } = client;
  return {
    deleteBaby: (babyId, requestId) => callFunction(client, 'deleteBaby', { babyId, requestId }),

    async confirmPassword(password) {
      await auth.authStateReady();
      const user = auth.currentUser;
      if (!user?.email) throw new AppError('unauthenticated', 'auth.currentUser has no e-mail address');
      // Signs the user out if an earlier deletion succeeded and only its response was lost.
      await reload(user).catch(rethrowAsAppError);
      const credential = EmailAuthProvider.credential(user.email, password);
      await reauthenticateWithCredential(user, credential).catch(rethrowAsAppError);
    },

    deleteAccount: (requestId) => callFunction(client, 'deleteAccount', { requestId }),
  };
}
