import type { Baby } from '../../domain/baby/baby';
import type { Invite } from '../../domain/sharing/invite';
import type { MemberKey, SharingService } from '../../services/sharing/sharingService';
import { receiveBaby, removeBaby, setActiveBaby } from '../babies/babiesSlice';
import { requestRemoval } from '../babies/babyThunks';
import { requireConnection } from '../runtime/runtimeThunks';
import type { AppThunk } from '../types';

function callSharingService<T>(sendRequest: (sharing: SharingService) => Promise<T>): AppThunk<Promise<T>> {
  return async (dispatch, _getState, { sharing }) => {
    dispatch(requireConnection());
    return sendRequest(sharing);
  };
}

export const createInvite = (babyId: string, requestId: string) =>
  callSharingService((sharing) => sharing.createInvite(babyId, requestId));

export const revokeInvite = (invite: Invite, requestId: string) =>
  callSharingService((sharing) => sharing.revokeInvite(invite, requestId));

export const revokeMember = (member: MemberKey, requestId: string) =>
  callSharingService((sharing) => sharing.revokeMember(member, requestId));

export const transferBaby = (newOwner: MemberKey, requestId: string) =>
  callSharingService((sharing) => sharing.transferBaby(newOwner, requestId));

export function joinWithCode(code: string, requestId: string): AppThunk<Promise<Baby>> {
  return async (dispatch) => {
    const baby = await dispatch(callSharingService((sharing) => sharing.joinWithCode(code, requestId)));
    dispatch(receiveBaby(baby));
    dispatch(setActiveBaby(baby.id));
    return baby;
  };
}

export function leaveBaby(babyId: string, requestId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { sharing }) => {
    await dispatch(requestRemoval([babyId], () => sharing.leaveBaby(babyId, requestId)));
    dispatch(removeBaby({ babyId, isRevoked: false }));
  };
}
