import { selectBabies } from '../babies/babySelectors';
import { requestRemoval } from '../babies/babyThunks';
import { unregisterDevice } from '../notifications/unregisterDevice';
import { markAccountDeleted } from '../runtime/runtimeSlice';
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

    dispatch(markAccountDeleted());
    await dispatch(signOut());
  };
}
