import type { Credentials } from '../../domain/account/credentialsSchema';
import type { SessionUser } from '../../domain/account/user';
import type { Unsubscribe } from '../subscription';

export interface AuthService {
  /** The first call can take a minute on a dead connection. */
  subscribeToUser(listener: (user: SessionUser | null) => void): Unsubscribe;
  signIn(credentials: Pick<Credentials, 'email' | 'password'>): Promise<void>;
  signUp(credentials: Credentials): Promise<void>;
  sendPasswordReset(email: string, language: string): Promise<void>;
  signOut(): Promise<void>;
}
