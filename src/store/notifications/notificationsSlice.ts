import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isEqual } from 'es-toolkit/predicate';

import type { NotificationPermissions } from '../../services/notifications/notificationService';

interface NotificationsState {
  /** Null until the system has reported them. */
  permissions: NotificationPermissions | null;
}

const initialState: NotificationsState = { permissions: null };

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    receivePermissions(state, { payload: permissions }: PayloadAction<NotificationPermissions>) {
      if (!isEqual(state.permissions, permissions)) state.permissions = permissions;
    },
  },
  selectors: {
    selectNotificationPermissions: (state) => state.permissions,
    selectCanNotify: (state) => state.permissions?.status === 'granted',
  },
});

export const { receivePermissions } = notificationsSlice.actions;
export const { selectNotificationPermissions, selectCanNotify } = notificationsSlice.selectors;
