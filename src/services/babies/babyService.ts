import type { Baby, BabyProfile, Membership } from '../../domain/baby/baby';
import type { BabyInput } from '../../domain/baby/babySchema';
import type { Observer, Unsubscribe } from '../subscription';

export interface BabyService {
  subscribeToMemberships(userId: string, observer: Observer<Membership[]>): Unsubscribe;
  subscribeToMembers(babyId: string, observer: Observer<Membership[]>): Unsubscribe;
  subscribeToBaby(babyId: string, observer: Observer<Baby | null>): Unsubscribe;
  createBaby(input: BabyInput, requestId: string): Promise<Baby>;
  /** Rejects without a connection; the change is not queued. */
  updateBaby(babyId: string, changes: Partial<BabyProfile>): Promise<void>;
}
