import type { SessionUser } from '../../../src/domain/account/user';
import type { AuthService } from '../../../src/services/auth/authService';
import { OWNER } from '../fixtures';
import { createEmitter } from './fakePhone';

export function createFakeAuth(initialUser: SessionUser | null) {
  const user = createEmitter(initialUser);
  const service: AuthService = {
    subscribeToUser(listener) {
      listener(user.getValue());
      return user.subscribeToChanges(listener);
    },
    signIn: async () => user.setValue(OWNER),
    signUp: async ({ email, displayName }) => user.setValue({ id: 'new-user', email, displayName }),
    sendPasswordReset: async () => {},
    signOut: async () => user.setValue(null),
  };
  return { ...service, getUser: user.getValue, setUser: user.setValue };
}
