import type { Baby, Membership } from '../../domain/baby/baby';
import type { Invite } from '../../domain/sharing/invite';
import type { Observer, Unsubscribe } from '../subscription';

export type MemberKey = Pick<Membership, 'babyId' | 'userId'>;

export interface SharingService {
  /** Reports the invites that are neither used nor revoked, including expired ones. Requires the owner. */
  subscribeToInvites(babyId: string, observer: Observer<Invite[]>): Unsubscribe;
  createInvite(babyId: string, requestId: string): Promise<Invite>;
  revokeInvite(invite: Pick<Invite, 'babyId' | 'code'>, requestId: string): Promise<void>;
  joinWithCode(code: string, requestId: string): Promise<Baby>;
  revokeMember(member: MemberKey, requestId: string): Promise<void>;
  transferBaby(newOwner: MemberKey, requestId: string): Promise<void>;
  leaveBaby(babyId: string, requestId: string): Promise<void>;
}
