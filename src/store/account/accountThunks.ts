import { selectBabies } from '../babies/babySelectors';
import { requestRemoval } from '../babies/babyThunks';
import { selectOutboxEntries } from '../events/eventSelectors';
import { dequeueRevision } from '../events/outboxSlice';
import { unregisterDevice } from '../notifications/unregisterDevice';
import { requireConnection } from '../runtime/runtimeThunks';
import type { AppThunk } from '../types';

export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { auth }) => {
    // The rules let only a signed-in user remove their push token.
    await dispatch(unregisterDevice());
    await auth.signOut();
  };
}

export function deleteAccount(password: string, requestId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { account }) => {
    dispatch(requireConnection());
    await account.confirmPassword(password);
    const babyIds = selectBabies(getState()).map((baby) => baby.id);
    await dispatch(requestRemoval(babyIds, () => account.deleteAccount(requestId)));

    // Signing out wipes the user's local data, except for an outbox that has entries.
    for (const { revision } of selectOutboxEntries(getState())) dispatch(dequeueRevision(revision));
    await dispatch(signOut());
  };
}
