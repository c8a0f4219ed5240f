import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  updateProfile,
  type User,
} from 'firebase/auth';

import type { SessionUser } from '../../domain/account/user';
import { MAX_NAME_LENGTH } from '../../domain/validation';
import type { FirebaseClient } from '../firebase/firebaseClient';
import { rethrowAsAppError, toAppError } from '../firebase/firebaseErrors';
import type { AuthService } from './authService';

export function createFirebaseAuthService({ auth }: FirebaseClient): AuthService {
  // Auth reports a new user before `updateProfile` has stored their name.
  let signUpDisplayName: string | null = null;

  function toSessionUser(user: User): SessionUser {
    const email = user.email ?? '';
    const emailName = email.slice(0, Math.min(email.indexOf('@'), MAX_NAME_LENGTH));
    return { id: user.uid, email, displayName: user.displayName ?? signUpDisplayName ?? emailName };
  }

  return {
    subscribeToUser: (listener) => onAuthStateChanged(auth, (user) => listener(user && toSessionUser(user))),

    async signIn({ email, password }) {
      signUpDisplayName = null;
      await signInWithEmailAndPassword(auth, email, password).catch(rethrowAsAppError);
    },

    async signUp({ displayName, email, password }) {
      signUpDisplayName = displayName;
      const { user } = await createUserWithEmailAndPassword(auth, email, password).catch(rethrowAsAppError);
      await updateProfile(user, { displayName }).catch(rethrowAsAppError);
    },

    async sendPasswordReset(email, language) {
      auth.languageCode = language;
      try {
        await sendPasswordResetEmail(auth, email);
      } catch (error) {
        // An unknown address succeeds, so that the form does not reveal which addresses have accounts.
        if (toAppError(error).code !== 'wrongCredentials') rethrowAsAppError(error);
      }
    },

    signOut: () => signOut(auth),
  };
}
