import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { NotificationTarget } from '../../../../contracts/notifications/models';
import type { NotificationPress } from '../../../services/device/notifier';
import { getNotificationTarget } from './notificationData';

interface NotificationsState {
  /** The target of the latest press, until navigation has opened it. */
  pressedTarget: NotificationTarget | null;
}

const initialState: NotificationsState = { pressedTarget: null };

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    notificationPressed(state, { payload }: PayloadAction<NotificationPress>) {
      state.pressedTarget = getNotificationTarget(payload.data);
    },
    pressedTargetOpened(state) {
      state.pressedTarget = null;
    },
  },
  selectors: { selectPressedTarget: state => state.pressedTarget },
});

export const { notificationPressed, pressedTargetOpened } = notificationsSlice.actions;
export const { selectPressedTarget } = notificationsSlice.selectors;
