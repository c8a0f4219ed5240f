import type { UserProfile, UserSettings } from '../../domain/account/user';
import type { Observer, Unsubscribe } from '../subscription';

export interface ProfileService {
  subscribeToProfile(userId: string, observer: Observer<UserProfile | null>): Unsubscribe;
  createProfile(profile: UserProfile): Promise<void>;
  /** Merges `changes` into the profile, entry by entry for `acknowledgedStages`. */
  updateSettings(userId: string, changes: Partial<UserSettings>): Promise<void>;
}
