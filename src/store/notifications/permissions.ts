import { selectUserSettings } from '../account/accountSelectors';
import type { AppThunk, RootState } from '../types';
import { receivePermissions, selectNotificationPermissions } from './notificationsSlice';

export type PermissionIssue = 'undetermined' | 'denied' | 'inexactAlarms';

/** Returns what keeps notifications from arriving on time, or null when nothing does. */
export function selectPermissionIssue(state: RootState): PermissionIssue | null {
  const permissions = selectNotificationPermissions(state);
  if (!permissions) return null;
  if (permissions.status !== 'granted') return permissions.status;
  return selectUserSettings(state).remindersEnabled && !permissions.canScheduleExactAlarms
    ? 'inexactAlarms'
    : null;
}

export function refreshPermissions(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { notifications }) => {
    dispatch(receivePermissions(await notifications.getPermissions()));
  };
}

/** Shows the system prompt or setting in which the user can resolve `issue`. */
export function requestPermission(issue: PermissionIssue): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device, notifications }) => {
    if (issue === 'undetermined') await notifications.requestPermission();
    else if (issue === 'inexactAlarms') await notifications.requestExactAlarms();
    else await device.openSystemSettings();
    await dispatch(refreshPermissions());
  };
}
